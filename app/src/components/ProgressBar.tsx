import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toneColour, type Tone } from '../theme/tones';
import { usePalette } from '../theme/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'accent' }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.floor(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: toneColour(palette, tone) }}
      />
    </View>
  );
}
