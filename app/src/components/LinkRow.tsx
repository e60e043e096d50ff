import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tones';
import { cx } from '../utils/cx';
import { Icon, IconDisc, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface LinkRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** At the right, before the chevron: a badge, an amount or a switch. */
  trailing?: ReactNode;
  /** Without it the row only shows, and has no chevron. */
  onPress?: () => void;
  disabled?: boolean;
  /** `card` stands alone, `row` goes in a Group, `bare` goes in a card that is already padded. */
  variant?: keyof typeof frames;
}

const frames = {
  card: 'rounded-section border border-line bg-panel p-3.5',
  row: 'px-3.5 py-2.5',
  bare: 'py-2.5',
};

export function LinkRow(props: LinkRowProps): ReactElement {
  const { title, subtitle, icon, tone, trailing, onPress, disabled, variant = 'card', children } = props;
  const look = cx('flex-row items-center gap-3', frames[variant]);
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={tone} size={variant === 'card' ? 40 : 34} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-[7rem] gap-0.5">
          <Text variant="row">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {children}
        </View>
        {trailing ? <View className="max-w-full">{trailing}</View> : null}
      </View>
    </>
  );
  if (!onPress) return <View className={look}>{content}</View>;
  return (
    <Tappable onPress={onPress} disabled={disabled} className={look}>
      {content}
      <Icon name="chevron-right" size={12} tone="muted" />
    </Tappable>
  );
}
