import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { outlineClass, type Tone } from '../theme/tones';
import { cx } from '../utils/cx';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card a button; it must then hold no other control. */
  onPress?: () => void;
  label?: string;
  outline?: Tone;
  /** A card inside another. */
  inset?: boolean;
  /** No padding, for content that reaches the edges. */
  flush?: boolean;
  className?: string;
}

export function Card({
  onPress,
  label,
  outline = 'neutral',
  inset,
  flush,
  className,
  children,
}: CardProps): ReactElement {
  const look = cx(
    'rounded-card border',
    inset ? 'bg-inset' : 'bg-panel',
    outlineClass[outline],
    flush ? 'overflow-hidden' : 'gap-2 p-3.5',
    className,
  );
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Tappable label={label} onPress={onPress} className={look}>
      {children}
    </Tappable>
  );
}

interface SectionCardProps extends PropsWithChildren {
  title: string;
  /** At the right of the heading: a badge or a small button. */
  action?: ReactNode;
}

export function SectionCard({ title, action, children }: SectionCardProps): ReactElement {
  return (
    <View className="gap-3 rounded-section border border-line bg-panel p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink flex-row items-center gap-2">
          <View className="h-4 w-1 rounded-full bg-accent" />
          <Text variant="title" heading={2} className="shrink">
            {title}
          </Text>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
