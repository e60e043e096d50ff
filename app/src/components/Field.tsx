import { useId, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { t } from '../i18n';
import { usePalette } from '../theme/useTheme';
import { cx } from '../utils/cx';
import { FieldFrame, inputBox, type FieldLabels } from './FieldFrame';
import { Text } from './Text';

export interface FieldProps extends FieldLabels, Omit<TextInputProps, 'className'> {
  /** Shown inside the box, at the right: `€`, `hp`, `km`. */
  unit?: string;
  /** Shows a count. Unlike `maxLength`, it never cuts pasted text short. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  optional,
  className,
  unit,
  limit,
  ...input
}: FieldProps): ReactElement {
  const palette = usePalette();
  const noteId = useId();
  const note = error ?? hint;
  const length = input.value?.trim().length ?? 0;
  const aside = limit && length > 0 ? t('common.form.counter', { length, limit }) : undefined;

  return (
    <FieldFrame {...{ label, hint, error, optional, className, aside, noteId }}>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={cx(
            inputBox(error),
            'py-3 text-input text-ink',
            error === undefined && 'focus:border-accent',
            input.multiline && 'min-h-28',
            unit && 'pr-[3rem]',
          )}
          {...input}
        />
        {unit ? (
          <Text aria-hidden tone="muted" className="pointer-events-none absolute right-3.5">
            {unit}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}
