import type { ReactElement } from 'react';
import { View } from 'react-native';
import { glow, gradients } from '../theme/tokens';
import { cx } from '../utils/cx';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface HeroAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export interface HeroProps {
  gradient?: 'blue' | 'violet';
  icon: IconName;
  /** A short capitalised line above the title. */
  eyebrow?: string;
  title: string;
  subtitle?: string;
  onPress?: () => void;
  actions?: HeroAction[];
}

export function Hero({
  gradient = 'blue',
  icon,
  eyebrow,
  title,
  subtitle,
  onPress,
  actions,
}: HeroProps): ReactElement {
  const look = 'flex-row items-center gap-3.5 rounded-hero p-[18px]';
  const content = (
    <>
      <View className="h-14 w-14 items-center justify-center rounded-full bg-white/15">
        <Icon name={icon} size={24} tone="white" />
      </View>
      <View className="flex-1 gap-0.5">
        {eyebrow ? (
          <Text variant="label" tone="white">
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="hero" tone="white">
          {title}
        </Text>
        {subtitle ? (
          <Text tone="white" numberOfLines={onPress && 3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View className="rounded-hero" style={{ boxShadow: glow(gradients[gradient][0]) }}>
      <Gradient name={gradient} className="rounded-hero">
        {onPress ? (
          <Tappable onPress={onPress} className={look}>
            {content}
            <Icon name="chevron-right" tone="white" />
          </Tappable>
        ) : (
          <View className={look}>{content}</View>
        )}
        {actions && (
          <View className="flex-row flex-wrap border-t border-white/20">
            {actions.map((action, index) => (
              <Tappable
                key={action.label}
                onPress={action.onPress}
                className={cx(
                  'grow basis-[5rem] items-center gap-1 px-1 py-2.5',
                  index > 0 && 'border-l border-white/20',
                )}
              >
                <Icon name={action.icon} size={14} tone="white" />
                <Text variant="badge" tone="white" className="text-center">
                  {action.label}
                </Text>
              </Tappable>
            ))}
          </View>
        )}
      </Gradient>
    </View>
  );
}
