import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tintClass, type Tone } from '../theme/tones';
import { cx } from '../utils/cx';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    // The outer row keeps the badge as narrow as its text in a column, and centred in a row.
    <View className="max-w-full flex-row items-center">
      <View className={cx('shrink flex-row items-center gap-1 rounded-badge px-2 py-[3px]', tintClass[tone])}>
        {icon && <Icon name={icon} size={10} tone={tone} />}
        <Text variant="badge" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
