import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { cx } from '../utils/cx';
import { Text } from './Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  className?: string;
}

interface FieldFrameProps extends FieldLabels, PropsWithChildren {
  /** The id that the control names as its description. */
  noteId?: string;
  /** At the right of the label, such as a character count. */
  aside?: string;
}

/** The box that every kind of input is drawn in. */
export const inputBox = (error?: string): string =>
  cx('min-h-12 rounded-input border bg-panel px-3.5', error ? 'border-bad' : 'border-line');

/** A label above any control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  optional,
  aside,
  noteId,
  className,
  children,
}: FieldFrameProps): ReactElement {
  const note = error ?? hint;
  return (
    <View className={cx('gap-1.5', className)}>
      <View className="flex-row flex-wrap items-end justify-between gap-x-2">
        <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
          <Text tone="muted" className="shrink">
            {label}
          </Text>
          {optional && <Text variant="secondary">{t('common.optional')}</Text>}
        </View>
        {aside ? <Text variant="secondary">{aside}</Text> : null}
      </View>
      {children}
      {note ? (
        <Text
          key={error ? 'error' : 'hint'}
          id={noteId}
          variant="secondary"
          tone={error ? 'bad' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
