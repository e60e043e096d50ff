import { fixedColours, type Palette } from './tokens';

/** What a colour means. Parts take a tone, never a colour value. */
export type Tone = 'neutral' | 'accent' | 'good' | 'bad' | 'info' | 'live';
export type TextTone = Tone | 'muted' | 'onAccent' | 'white' | 'night' | 'gold';

export const textClass: Record<TextTone, string> = {
  neutral: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent-ink',
  good: 'text-good-ink',
  bad: 'text-bad-ink',
  info: 'text-info',
  live: 'text-live',
  onAccent: 'text-on-accent',
  white: 'text-white',
  night: 'text-night',
  gold: 'text-gold',
};

export const tintClass: Record<Tone, string> = {
  neutral: 'bg-muted/15',
  accent: 'bg-accent/15',
  good: 'bg-good/10',
  bad: 'bg-bad/10',
  info: 'bg-info/10',
  live: 'bg-live/10',
};

export const outlineClass: Record<Tone, string> = {
  neutral: 'border-line',
  accent: 'border-accent',
  good: 'border-good/60',
  bad: 'border-bad/60',
  info: 'border-info/60',
  live: 'border-live/60',
};

export function toneColour(palette: Palette, tone: TextTone): string {
  return { ...palette, ...fixedColours, neutral: palette.ink, onAccent: palette['on-accent'] }[tone];
}
