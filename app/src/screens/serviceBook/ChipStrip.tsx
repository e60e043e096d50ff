import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ChipGroup, type ChoiceProps } from '../../components/Chip';

/** One choice among chips that scroll sideways, from edge to edge, where wrapping would push the list down. */
export function ChipStrip<Value extends string>(choice: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="px-4"
    >
      <ChipGroup {...choice} />
    </ScrollView>
  );
}
