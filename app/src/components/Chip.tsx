import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '../utils/cx';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given, the chip is a radio (a checkbox with `multiple`); left out, it is a button. */
  selected?: boolean;
  multiple?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  selected,
  multiple,
  disabled,
  spokenLabel,
}: ChipProps): ReactElement {
  const choiceRole = multiple ? 'checkbox' : 'radio';
  return (
    <Tappable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      label={spokenLabel ?? label}
      disabled={disabled}
      onPress={onPress}
      className="max-w-full justify-center rounded-chip py-1"
    >
      <View
        className={cx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-chip border px-3.5 py-1',
          selected ? 'border-accent bg-accent' : 'border-line bg-panel',
        )}
      >
        {icon && <Icon name={icon} size={12} tone={selected ? 'onAccent' : 'accent'} />}
        <Text variant="strong" tone={selected ? 'onAccent' : 'neutral'} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value extends string> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | '' | undefined;
  onChange: (value: Value) => void;
}

/** One choice among chips that wrap. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
