import { type PowerUnit, toHp } from './power';

/** What a typed value was read as, or why it could not be. */
export type Reading<T> = { ok: true; value: T } | { ok: false; message: string };

const accept = <T>(value: T): Reading<T> => ({ ok: true, value });
const refuse = (message: string): Reading<never> => ({ ok: false, message });

const LONGEST_NUMBER = 40;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Splits a number in any common spelling into its whole and decimal digits.
 * Three digits after a lone mark are thousands: `1.234` and `1,234` are both 1234.
 */
function splitNumber(typed: string): { whole: number; decimals: string } | null {
  const text = typed.trim();
  if (text.length > LONGEST_NUMBER || !/\d/.test(text)) return null;
  const grouped = GROUPED.exec(text);
  const plain = PLAIN.exec(text);
  const [digits, decimals = ''] = grouped ? [grouped[1], grouped[3]] : [plain?.[1], plain?.[2]];
  if (digits === undefined) return null;
  const whole = Number(digits.replace(/\D/g, ''));
  return whole < 1e12 ? { whole, decimals } : null;
}

export function readDecimal(typed: string): Reading<number> {
  const parts = splitNumber(typed);
  return parts ? accept(Number(`${parts.whole}.${parts.decimals}0`)) : refuse('Enter a number');
}

export function readWholeNumber(typed: string): Reading<number> {
  const number = readDecimal(typed);
  return number.ok && Number.isInteger(number.value) ? number : refuse('Enter a whole number');
}

export const EURO_SIGN = /^(€|¤|euros?|eur)|(€|¤|euros?|eur)$/i;
const OTHER_CURRENCY =
  /[$£¥₹₽₺₴₩₫]|\b(usd|gbp|chf|pln|czk|sek|nok|dkk|huf|ron|cad|aud|jpy|kr|ft|lei|dollars?|pounds?|francs?)\b|zł|kč|\bkc\b/i;

export const NOT_EUROS = refuse('This amount is not in euros');

export const namesOtherCurrency = (text: string): boolean => OTHER_CURRENCY.test(text);

/** Euros as people type them, in cents. */
export function readMoney(typed: string): Reading<number> {
  if (namesOtherCurrency(typed)) return NOT_EUROS;
  // Between digits, as in the French "39€25", the sign is the decimal mark.
  const text = typed
    .trim()
    .replace(/(\d) ?€ ?(\d\d)$/, '$1,$2')
    .replace(EURO_SIGN, '')
    .trim();
  if (/^[-−(]/.test(text)) return refuse('An amount cannot be negative');
  // Shops write whole amounts as "450,-".
  const parts = splitNumber(text.replace(/[.,][-–]{1,2}$/, ''));
  if (!parts) return refuse('Enter an amount such as 450 or 572.69');
  if (/[1-9]/.test(parts.decimals.slice(2))) return refuse('An amount has at most two decimals');
  return accept(parts.whole * 100 + Number(parts.decimals.slice(0, 2).padEnd(2, '0')));
}

function readWithUnit(typed: string, units: RegExp, hint: string): Reading<number> {
  const number = readDecimal(typed.trim().replace(units, ''));
  return number.ok ? number : refuse(hint);
}

function rounded(number: Reading<number>, convert: (value: number) => number = Number): Reading<number> {
  return number.ok ? accept(Math.round(convert(number.value))) : number;
}

const POWER_UNITS: readonly PowerUnit[] = ['hp', 'kw', 'ps', 'cv'];

/** Whole hp. A unit in the text wins over `assumedUnit`. */
export function readPower(typed: string, assumedUnit: PowerUnit = 'hp'): Reading<number> {
  const unit = POWER_UNITS.find((name) => typed.trim().toLowerCase().endsWith(name)) ?? assumedUnit;
  const number = readWithUnit(typed, /(b?hp|kw|ps|cv)$/i, 'Enter the power, such as 310 or 228 kW');
  return rounded(number, (value) => toHp(value, unit));
}

export function readTorque(typed: string): Reading<number> {
  return rounded(readWithUnit(typed, /nm$/i, 'Enter the torque in Nm, such as 400'));
}

export function readOdometer(typed: string): Reading<number> {
  return rounded(readWithUnit(typed, /kms?$/i, 'Enter the mileage in km, such as 64,250'));
}

/** `1,5`, `1.5 h`, `1:30` or `90 min`, in hours. */
export function readHours(typed: string): Reading<number> {
  const clock = /^(\d{1,3})[:h] ?([0-5]\d)$/i.exec(typed.trim());
  if (clock) return accept(Number(clock[1]) + Number(clock[2]) / 60);
  const number = readWithUnit(typed, /(hours?|hrs?|h|min)$/i, 'Enter the hours, such as 2 or 1.5');
  return number.ok && /min$/i.test(typed.trim()) ? accept(number.value / 60) : number;
}
