import type { ReactElement } from 'react';
import { ChipGroup, type ChoiceProps } from './Chip';
import { FieldFrame, type FieldLabels } from './FieldFrame';

/** One of a few, as labelled chips. */
export function ChipField<Value extends string>(props: ChoiceProps<Value> & FieldLabels): ReactElement {
  return (
    <FieldFrame {...props}>
      <ChipGroup {...props} />
    </FieldFrame>
  );
}
