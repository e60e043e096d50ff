import type { ReactElement } from 'react';
import { FieldFrame } from './FieldFrame';
import { MomentInput, type MomentInputProps } from './MomentInput';

/** Holds a plain `YYYY-MM-DD`. */
export function DateField(props: Omit<MomentInputProps, 'mode'>): ReactElement {
  return (
    <FieldFrame {...props}>
      <MomentInput mode="date" {...props} />
    </FieldFrame>
  );
}

/** Holds `HH:mm`. */
export function TimeField(props: Omit<MomentInputProps, 'mode' | 'min' | 'max'>): ReactElement {
  return (
    <FieldFrame {...props}>
      <MomentInput mode="time" {...props} />
    </FieldFrame>
  );
}
