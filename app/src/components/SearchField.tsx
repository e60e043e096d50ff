import type { ReactElement, Ref } from 'react';
import { TextInput, View } from 'react-native';
import { t } from '../i18n';
import { usePalette } from '../theme/useTheme';
import { cx } from '../utils/cx';
import { inputBox } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  autoFocus,
  ref,
}: SearchFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="justify-center">
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        className={cx(inputBox(), 'py-3 pl-10 pr-11 text-input text-ink focus:border-accent')}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" size={14} tone="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="times-circle"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          className="absolute right-0.5"
        />
      )}
    </View>
  );
}
