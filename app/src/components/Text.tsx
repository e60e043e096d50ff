import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textClass, type TextTone } from '../theme/tones';
import { cx } from '../utils/cx';

const variantClass = {
  wordmark: 'text-wordmark font-extrabold',
  subject: 'text-subject font-extrabold',
  hero: 'text-hero font-extrabold',
  title: 'text-title font-bold',
  input: 'text-input',
  row: 'text-row font-bold',
  body: 'text-body',
  strong: 'text-body font-bold',
  secondary: 'text-secondary',
  badge: 'text-label font-bold',
  label: 'text-label font-bold uppercase tracking-wider',
  tab: 'text-tab font-bold',
};

export type TextVariant = keyof typeof variantClass;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `secondary` and `label` are muted unless told otherwise. */
  tone?: TextTone;
  /** Makes it a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone, heading, className, ...props }: TextProps): ReactElement {
  const usualTone = variant === 'secondary' || variant === 'label' ? 'muted' : 'neutral';
  return (
    <NativeText
      className={cx(variantClass[variant], textClass[tone ?? usualTone], className)}
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
    />
  );
}
