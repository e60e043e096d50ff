import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tones';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-narrow items-center gap-2 self-center px-4 py-10">
      <IconDisc name={icon} size={72} tone={tone} />
      <Text variant="hero" heading={2} className="mt-2 max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 min-w-44 max-w-full" {...action} />}
    </View>
  );
}
