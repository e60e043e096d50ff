import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { outlineClass, type Tone } from '../theme/tones';
import { cx } from '../utils/cx';
import { Button } from './Button';
import { Icon, IconDisc, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

const usualIcon: Partial<Record<Tone, IconName>> = { bad: 'exclamation-triangle', good: 'check' };

interface NoticeProps {
  message: string;
  /** A short capitalised line above the message. */
  title?: string;
  /** `bad` is announced at once by screen readers. */
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon,
  onPress,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const look = 'shrink grow basis-[11rem] flex-row items-center gap-3 rounded-section px-3 py-2.5';
  const content = (
    <>
      <IconDisc name={icon ?? usualIcon[tone] ?? 'info'} tone={tone} size={32} />
      <View className="flex-1">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'strong' : 'body'} role={tone === 'bad' && !onPress ? 'alert' : undefined}>
          {message}
        </Text>
      </View>
    </>
  );
  return (
    <View
      className={cx(
        'flex-row flex-wrap items-center justify-end rounded-section border bg-panel',
        outlineClass[tone],
      )}
    >
      {onPress ? (
        <Tappable onPress={onPress} className={look}>
          {content}
          {!onDismiss && <Icon name="chevron-right" size={12} tone="muted" />}
        </Tappable>
      ) : (
        <View className={look}>{content}</View>
      )}
      {action && <Button small variant="ghost" {...action} />}
      {onDismiss && <IconButton icon="times" tone="muted" label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
}
