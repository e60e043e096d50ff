import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { t } from '../i18n';
import { matchesSearch } from '../utils/search';
import type { Option } from './Chip';
import { ChoiceBox } from './ChoiceBox';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { Ruled } from './Group';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SEARCH_FROM = 8;

interface PickerOption extends Option {
  detail?: string;
}

interface Choices {
  label: string;
  options: readonly PickerOption[];
  value: string;
  onChange: (value: string) => void;
  /** Offers what was typed as a choice too. */
  allowCustom?: boolean;
}

export function PickerSheet({
  label,
  options,
  value,
  onChange,
  allowCustom,
  onClose,
}: Choices & { onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');
  const searchField = useRef<TextInput>(null);
  const text = search.trim();
  const searchable = allowCustom || options.length >= SEARCH_FROM;
  const found = options.filter((option) => matchesSearch(`${option.label} ${option.detail ?? ''}`, text));
  const exact = found.find((option) => option.label.toLowerCase() === text.toLowerCase());
  if (allowCustom && text && !exact)
    found.push({ value: text, label: t('common.picker.useTyped', { text }), icon: 'pen' });

  const focusSearch = (): void => {
    // A browser would scroll the sheet out of place, having not yet drawn it where it stops.
    const field: { focus: (options: FocusOptions) => void } | null = searchField.current;
    field?.focus({ preventScroll: true });
  };

  const choose = (option: PickerOption | undefined): void => {
    if (!option) return;
    onChange(option.value);
    onClose();
  };

  return (
    <Sheet
      title={label}
      tall={searchable}
      onOpened={allowCustom ? focusSearch : undefined}
      onClose={onClose}
      top={
        searchable && (
          <SearchField
            ref={searchField}
            label={t('common.search')}
            value={search}
            onChangeText={setSearch}
            onSubmit={() => text && choose(exact ?? found[0])}
          />
        )
      }
    >
      <Ruled>
        {found.map((option) => (
          <Tappable
            key={option.value}
            onPress={() => choose(option)}
            className="min-h-12 flex-row items-center gap-3 py-2"
          >
            {option.icon && <Icon name={option.icon} size={14} tone="accent" />}
            <View className="flex-1">
              <Text variant="input" tone={option.value === value ? 'accent' : 'neutral'}>
                {option.label}
              </Text>
              {option.detail ? <Text variant="secondary">{option.detail}</Text> : null}
            </View>
            {option.value === value && <Icon name="check" size={14} tone="accent" />}
          </Tappable>
        ))}
      </Ruled>
      {found.length === 0 && (
        <Text tone="muted" className="py-6 text-center">
          {text
            ? t('common.picker.noMatch', { text })
            : t(allowCustom ? 'common.picker.typeOne' : 'common.picker.none')}
        </Text>
      )}
    </Sheet>
  );
}

interface PickerFieldProps extends Choices, FieldLabels {
  placeholder?: string;
  disabled?: boolean;
}

/** One of many, chosen in a sheet. A long list can be searched. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { label, options, value, placeholder, error, disabled, allowCustom } = props;
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? (allowCustom ? value : '');
  return (
    <FieldFrame {...props}>
      <ChoiceBox
        {...{ label, shown, placeholder, error, disabled }}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && <PickerSheet {...props} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}
