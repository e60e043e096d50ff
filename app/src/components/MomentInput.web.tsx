import type { ReactElement } from 'react';
import { cx } from '../utils/cx';
import { inputBox } from './FieldFrame';
import type { MomentInputProps } from './MomentInput';

export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  error,
}: MomentInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={error !== undefined}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      className={cx(inputBox(error), 'w-full min-w-0 text-input text-ink')}
    />
  );
}
