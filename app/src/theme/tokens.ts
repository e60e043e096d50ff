/** The one source of the look. Tailwind's config, gluestack's config and drawn parts all read it. */

const dark = {
  page: '#0D1527',
  panel: '#1A2744',
  inset: '#162035',
  line: '#2D3F63',
  ink: '#E2E8F0',
  muted: '#94A3B8',
  accent: '#D97706',
  'on-accent': '#0D1527',
  good: '#22C55E',
  bad: '#F87171',
  info: '#38BDF8',
  live: '#C4B5FD',
  // Small text in these colours keeps a contrast of 4.5 on their own tints.
  'accent-ink': '#F59E0B',
  'good-ink': '#34D372',
  'bad-ink': '#FA8A8A',
};

export type ColourName = keyof typeof dark;
export type Palette = Record<ColourName, string>;
export type ThemeName = 'dark' | 'light';

const light: Palette = {
  page: '#F4F4F5',
  panel: '#FFFFFF',
  inset: '#FAFAFA',
  line: '#E5E7EB',
  ink: '#111827',
  muted: '#5B6270',
  accent: '#B45309',
  'on-accent': '#FFFFFF',
  good: '#15803D',
  bad: '#B91C1C',
  info: '#0369A1',
  live: '#6D28D9',
  'accent-ink': '#9A4607',
  'good-ink': '#166534',
  'bad-ink': '#B01A1A',
};

export const palettes: Record<ThemeName, Palette> = { dark, light };

/** For what lies on a gradient or a photo, and so is the same in both themes. */
export const fixedColours = { white: '#FFFFFF', black: '#000000', night: '#0D1527', gold: '#FCD34D' };

export const gradients = {
  blue: ['#2563EB', '#1E3A8A'],
  violet: ['#7C3AED', '#4C1D95'],
  amber: ['#FCD34D', '#D97706'],
  slate: ['#475569', '#1E293B'],
  carbon: ['#27272A', '#09090B'],
} as const;

export type GradientName = keyof typeof gradients;

/** Font size and line height. */
export const typeScale = {
  wordmark: [30, 36],
  subject: [20, 26],
  hero: [18, 24],
  title: [16, 22],
  input: [15, 20],
  row: [14, 20],
  body: [13, 19],
  secondary: [12, 17],
  label: [11, 15],
  tab: [10, 14],
} as const;

export const radii = { badge: 6, input: 10, card: 12, section: 14, tile: 16, hero: 18, chip: 20 };

export const maxWidths = { narrow: 480, form: 720, list: 1024 };

export const colourVariable = (name: string): string => `--color-${name}`;

/** The coloured light under the hero and the round button, as a `boxShadow`. */
export const glow = (colour: string): string => `0 4px 14px ${colour}59`;
