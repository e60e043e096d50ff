import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { TextTone } from '../theme/tones';
import { cx } from '../utils/cx';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  tone?: TextTone;
  inset?: boolean;
}

export function StatTile({ label, value, tone, inset }: StatTileProps): ReactElement {
  return (
    <View
      accessible
      className={cx(
        'min-w-[4.75rem] shrink grow items-center justify-center gap-0.5 rounded-card border border-line px-2 py-3',
        inset ? 'bg-inset' : 'bg-panel',
      )}
    >
      <Text variant="title" tone={tone} className="text-center">
        {value}
      </Text>
      <Text variant="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}

/** Lays tiles side by side, and wraps them when the text is large or the screen narrow. */
export function TileRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
