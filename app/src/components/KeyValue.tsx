import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TextTone } from '../theme/tones';
import { Text } from './Text';

interface KeyValueProps {
  label: string;
  value: string;
  tone?: TextTone;
  /** The line that matters most, such as a total. */
  strong?: boolean;
}

export function KeyValue({ label, value, tone, strong }: KeyValueProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text variant={strong ? 'title' : 'body'} tone={strong ? 'neutral' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text variant={strong ? 'subject' : 'strong'} tone={tone} className="shrink grow text-right">
        {value}
      </Text>
    </View>
  );
}
