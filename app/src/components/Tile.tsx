import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '../utils/cx';
import { Gradient } from './Gradient';
import type { HeroAction } from './Hero';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const looks = {
  amber: { tone: 'night', iconTone: 'night', disc: 'bg-white/40', rule: 'border-night/15' },
  slate: { tone: 'white', iconTone: 'gold', disc: 'bg-gold/15', rule: 'border-white/15' },
} as const;

interface TileProps {
  gradient: keyof typeof looks;
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** A second, smaller action along the foot. */
  action?: HeroAction;
}

export function Tile({ gradient, icon, title, subtitle, onPress, action }: TileProps): ReactElement {
  const { tone, iconTone, disc, rule } = looks[gradient];
  return (
    <Gradient name={gradient} className="shrink grow basis-[8.5rem] rounded-tile">
      <Tappable onPress={onPress} className="grow gap-0.5 rounded-tile p-3">
        <View className={cx('mb-1.5 h-9 w-9 items-center justify-center rounded-full', disc)}>
          <Icon name={icon} size={15} tone={iconTone} />
        </View>
        <Text variant="title" tone={tone}>
          {title}
        </Text>
        <Text variant="secondary" tone={tone}>
          {subtitle}
        </Text>
      </Tappable>
      {action && (
        <Tappable
          onPress={action.onPress}
          className={cx('flex-row items-center gap-1.5 border-t px-3', rule)}
        >
          <Icon name={action.icon} size={11} tone={tone} />
          <Text variant="badge" tone={tone} className="shrink">
            {action.label}
          </Text>
        </Tappable>
      )}
    </Gradient>
  );
}
