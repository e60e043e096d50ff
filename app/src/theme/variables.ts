import { colourVariable, palettes, type ThemeName } from './tokens';

const channels = (hex: string): string =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');

/** A theme as the CSS variables that Tailwind's colour classes read. */
export function themeVariables(theme: ThemeName): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palettes[theme]).map(([name, hex]) => [colourVariable(name), channels(hex)]),
  );
}
