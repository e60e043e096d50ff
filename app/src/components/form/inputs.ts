import { formatMoney } from '@tuning/core/format';
import {
  readDecimal,
  readHours,
  readMoney,
  readOdometer,
  readPower,
  readTorque,
  readWholeNumber,
  type Reading,
} from '@tuning/core/typed';
import { t } from '../../i18n';
import type { FieldProps } from '../Field';

/** One field of a form: what it holds at first, and how that is read into the request. */
export interface Input<Held = unknown, Value = unknown> {
  initial: Held;
  read(held: Held): Reading<Value>;
  /** Keypad, unit and the like, for the text field that shows it. */
  look?(held: Held): Partial<FieldProps>;
}

type Initial<Value> = Value | null | undefined;
type NumberInput = (initial?: Initial<number>) => Input<string, number | null>;

function value<Held>(initial: Held): Input<Held, Held> {
  return { initial, read: (held) => ({ ok: true, value: held }) };
}

function textInput(look: Partial<FieldProps>): (initial?: Initial<string>) => Input<string, string> {
  return (initial) => ({ ...value(initial ?? ''), look: () => look });
}

function numberInput(
  read: (typed: string) => Reading<number>,
  look: (typed: string) => Partial<FieldProps>,
  show: (initial: number) => string = String,
): NumberInput {
  return (initial) => ({
    initial: initial == null ? '' : show(initial),
    read: (typed) => (typed.trim() === '' ? { ok: true, value: null } : read(typed)),
    look,
  });
}

const inEuros = (cents: number): string => (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);

// Three decimals would be read back as thousands.
const twoDecimals = (number: number): string => String(Number(number.toFixed(2)));

/** `1.234` could mean two amounts, so anything but plain digits is shown as it was read. */
function moneyLook(typed: string): Partial<FieldProps> {
  const cents = readMoney(typed);
  const echo = cents.ok && /\D/.test(typed.trim());
  return {
    inputMode: 'decimal',
    unit: '€',
    ...(echo && { hint: t('common.form.readAs', { value: formatMoney(cents.value) }) }),
  };
}

function powerLook(typed: string): Partial<FieldProps> {
  const hp = readPower(typed);
  const converted = hp.ok && /kw|ps|cv/i.test(typed);
  return {
    inputMode: 'numeric',
    unit: 'hp',
    ...(converted && { hint: t('common.form.readAs', { value: `${hp.value} hp` }) }),
  };
}

export const input = {
  /** Anything that is not typed: a choice, a switch, a date, attachments. */
  value,
  text: textInput({}),
  email: textInput({ inputMode: 'email', autoCapitalize: 'none', autoCorrect: false }),
  phone: textInput({ inputMode: 'tel' }),
  /** A plate, a VIN or a code. */
  capitals: textInput({ autoCapitalize: 'characters', autoCorrect: false }),
  /** Typed in euros, held in cents. */
  money: numberInput(readMoney, moneyLook, inEuros),
  whole: numberInput(readWholeNumber, () => ({ inputMode: 'numeric' })),
  decimal: numberInput(readDecimal, () => ({ inputMode: 'decimal' }), twoDecimals),
  power: numberInput(readPower, powerLook),
  torque: numberInput(readTorque, () => ({ inputMode: 'numeric', unit: 'Nm' })),
  odometer: numberInput(readOdometer, () => ({ inputMode: 'numeric', unit: 'km' })),
  hours: numberInput(readHours, () => ({ inputMode: 'decimal', unit: 'h' }), twoDecimals),
};
