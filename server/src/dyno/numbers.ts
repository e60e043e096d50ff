import { readDecimal } from '@tuning/core/typed';
import { quoted, type Row, unreadable } from '../csv/readTable';

const LONGEST_CELL = 60;
const NO_VALUE = /^([-–—]*|n\/?a|nan)$/i;
const SCIENTIFIC = /^\d+([.,]\d+)?e[-+]?\d{1,2}$/i;
const NUMBER_AND_UNIT = /^([-−+]?)([\d.,\s'’]+(?:e[-+]?\d+)?)([^\d/]*)$/i;
const ONE_MARK = /^\d+([.,])(\d+)$/;

export interface Measure {
  value: number;
  /** What follows the number in its cell, such as `kW`. */
  suffix: string;
}

function split(cell: string): { negative: boolean; digits: string; suffix: string } | null {
  const [, sign, digits, suffix = ''] = (cell.length <= LONGEST_CELL && NUMBER_AND_UNIT.exec(cell)) || [];
  return digits ? { negative: sign === '-' || sign === '−', digits: digits.trim(), suffix } : null;
}

export const isNumber = (cell = ''): boolean => split(cell) !== null;

/**
 * People mean thousands by `4.000`, but a dyno prints `150.125` for a fraction. One column has one
 * habit, so a mark is decimal once any value shows that it cannot be thousands.
 */
function decimalMarkOf(numbers: string[], max: number): string | undefined {
  return numbers
    .map((digits) => ONE_MARK.exec(digits))
    .find((match) => match && (match[2]?.length !== 3 || Number(match[0].replace(/\D/, '')) > max))?.[1];
}

/** One column's values, row by row. An empty cell is null. */
export function readMeasures(rows: Row[], index: number, max: number): (Measure | null)[] {
  const decimalMark = decimalMarkOf(
    rows.map(({ cells }) => split(cells[index] ?? '')?.digits ?? ''),
    max,
  );
  return rows.map(({ number, cells }) => {
    const cell = cells[index] ?? '';
    if (NO_VALUE.test(cell)) return null;
    const { negative = false, digits = '', suffix = '' } = split(cell) ?? {};
    const isDecimal =
      SCIENTIFIC.test(digits) || (decimalMark !== undefined && ONE_MARK.exec(digits)?.[1] === decimalMark);
    const reading = readDecimal(digits);
    const value = isDecimal ? Number(digits.replace(',', '.')) : reading.ok ? reading.value : null;
    if (value === null) throw unreadable(`Row ${number}: ${quoted(cell)} is not a number`);
    return { value: negative ? -value : value, suffix };
  });
}
