import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '../utils/cx';
import { Text } from './Text';

const ringClass = { standard: 'border-muted/60', gold: 'border-gold', black: 'border-ink' };

interface AvatarProps {
  name: string;
  tier: keyof typeof ringClass;
  large?: boolean;
}

/** The first letter of a name, in a ring of the tier's colour. */
export function Avatar({ name, tier, large }: AvatarProps): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className={cx(
        'rounded-full border-2',
        ringClass[tier],
        large ? 'h-[84px] w-[84px] p-1' : 'h-10 w-10 p-0.5',
      )}
    >
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-accent">
        <Text variant={large ? 'wordmark' : 'row'} tone="onAccent" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      </View>
    </View>
  );
}
