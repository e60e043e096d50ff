import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '../utils/cx';
import type { ChoiceProps } from './Chip';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Switches between a few views of one screen. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-card border border-line bg-panel"
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="grow basis-[4.5rem] rounded-card p-1"
          >
            <View
              className={cx(
                'grow items-center justify-center rounded-[9px] px-2 py-1',
                selected && 'bg-accent/15',
              )}
            >
              <Text variant="strong" tone={selected ? 'accent' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
