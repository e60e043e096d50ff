import {
  EURO_SIGN,
  namesOtherCurrency,
  NOT_EUROS,
  type Reading,
  readMoney,
  readWholeNumber,
} from '@tuning/core/typed';

/** "ALL" is Albania's, but in a header it is a word. */
const CURRENCY_CODES = new Set(
  Intl.supportedValuesOf('currency').filter((code) => !['EUR', 'ALL'].includes(code)),
);
const LONG_FRACTION = /^\d+([.,])\d{3,}$/;
const SCIENTIFIC = /^\d([.,]\d+)?e[-+]?\d{1,2}$/i;

const withoutSign = (cell: string): string => cell.replace(EURO_SIGN, '').trim();

function headerIsForeign(header: string): boolean {
  const words = header.toUpperCase().split(/[^A-Z]+/);
  return namesOtherCurrency(header.replaceAll('_', ' ')) || words.some((word) => CURRENCY_CODES.has(word));
}

/** `1200.000` and `8.4034` cannot be thousands, so in their column `39.250` is not either. */
function markOfLongFractions(cells: string[]): string | undefined {
  return cells
    .map((cell) => LONG_FRACTION.exec(withoutSign(cell)))
    .find((match) => match && !/^[1-9]\d{0,2}[.,]\d{3}$/.test(match[0]))?.[1];
}

/** A formula's result is saved with all its digits, which nobody could type into a form. */
function readComputed(cell: string, decimalMark: string | undefined): Reading<number> {
  const text = withoutSign(cell);
  const isFraction = decimalMark !== undefined && LONG_FRACTION.exec(text)?.[1] === decimalMark;
  if (!isFraction && !SCIENTIFIC.test(text)) return readMoney(cell);
  // The second step keeps 1.005 from becoming 100.49999 cents.
  return { ok: true, value: Math.round(Number((Number(text.replace(',', '.')) * 100).toPrecision(12))) };
}

/** Reads one cell of a cost column, in cents. `currency` is the row's own, where the file has a column for it. */
export type CostReader = (cell: string, currency: string) => Reading<number>;

export function costReader(header: string, cells: string[]): CostReader {
  const inCents = /(\b|_|cost)cents?\b/.test(header);
  const foreignHeader = headerIsForeign(header);
  const decimalMark = markOfLongFractions(cells);
  return (cell, currency) => {
    const foreign = currency ? withoutSign(currency) !== '' : foreignHeader && !EURO_SIGN.test(cell);
    if (foreign) return NOT_EUROS;
    return inCents ? readWholeNumber(cell) : readComputed(cell, decimalMark);
  };
}
