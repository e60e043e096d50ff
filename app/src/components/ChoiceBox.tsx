import type { ReactElement } from 'react';
import { t } from '../i18n';
import { cx } from '../utils/cx';
import { inputBox } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChoiceBoxProps {
  label: string;
  /** Empty while nothing is chosen. */
  shown: string;
  placeholder?: string;
  icon: IconName;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function ChoiceBox({ label, shown, placeholder, icon, error, ...tap }: ChoiceBoxProps): ReactElement {
  const value = shown || placeholder || t('common.picker.choose');
  return (
    <Tappable
      label={t('common.picker.chosen', { label, value })}
      className={cx(inputBox(error), 'grow flex-row items-center gap-2 py-3')}
      {...tap}
    >
      <Text variant="input" tone={shown ? 'neutral' : 'muted'} className="flex-1">
        {value}
      </Text>
      <Icon name={icon} size={13} tone="muted" />
    </Tappable>
  );
}
