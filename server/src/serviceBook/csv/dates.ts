import type { DateOrder } from '@tuning/core/api/serviceBook';
import type { Day } from '@tuning/core/days';
import { foldText } from '@tuning/core/text';
import { DAY_MS } from '@tuning/core/timeLimits';

/** The day that a cell means if the day comes first, and if the month does. Null where there is no such day. */
export interface DateReadings extends Record<DateOrder, Day | null> {
  dotted: boolean;
}

const LONGEST_DATE = 60;
const TIME = /(?:t|,? (?:at )?)\d{1,2}:\d\d.*$/;
/** `Thu 23/09/2021`. A month's name is never followed by three numbers. */
const WEEKDAY = /^[a-z]+[.,]* (?=\d+[-/.]\d+[-/.]\d)/;
const YEAR_FIRST = /^(\d{4})(?:[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})|(\d\d)(\d\d))\.?$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d\d)\.?$/;
/** A date cell that lost its format counts days from here. */
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const MONTH_NAMES = ['en', 'de', 'it', 'fr', 'es', 'nl', 'pt'].flatMap((language) => {
  const names = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => ({
    name: foldText(names.format(Date.UTC(2000, index))),
    month: index + 1,
  }));
});

function monthNamed(word: string): number | undefined {
  // Excel's German and Dutch March are not the start of its name.
  if (word === 'mrz' || word === 'mrt') return 3;
  return word.length < 3 ? undefined : MONTH_NAMES.find(({ name }) => name.startsWith(word))?.month;
}

function dayFrom(year: number, month: number, day: number): Day | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : null;
}

/** A history lies in the past, so `98` is 1998. */
function fullYear(digits: string, thisYear: number): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return 2000 + year > thisYear + 1 ? 1900 + year : 2000 + year;
}

/** `23 Sep 2021`, `23-Sep-21`, `Thursday, September 23rd, 2021` or `2021 Sep 23`. */
function readWithMonthName(text: string, thisYear: number): Day | null {
  // The last name wins, since "mar" before it may be a Tuesday.
  const month = text
    .match(/[a-z]+/g)
    ?.map(monthNamed)
    .findLast(Boolean);
  const [first, second, third] = text.match(/\d+/g) ?? [];
  if (!month || !first || !second || third) return null;
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  return dayFrom(fullYear(year, thisYear), month, Number(day));
}

function readUnambiguous(text: string, thisYear: number): Day | null {
  const [, year, month, day, packedMonth, packedDay] = YEAR_FIRST.exec(text) ?? [];
  if (year) return dayFrom(Number(year), Number(month ?? packedMonth), Number(day ?? packedDay));
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return new Date(SPREADSHEET_EPOCH + parseInt(text) * DAY_MS).toISOString().slice(0, 10);
  }
  return readWithMonthName(text, thisYear);
}

export function readDate(cell: string, thisYear: number): DateReadings {
  const text = cell.length > LONGEST_DATE ? '' : foldText(cell).replace(TIME, '').replace(WEEKDAY, '');
  const [, first, second, digits] = YEAR_LAST.exec(text) ?? [];
  if (!digits) {
    const day = readUnambiguous(text, thisYear);
    return { dmy: day, mdy: day, dotted: false };
  }
  const year = fullYear(digits, thisYear);
  const dmy = dayFrom(year, Number(second), Number(first));
  return { dmy, mdy: dayFrom(year, Number(first), Number(second)), dotted: text.includes('.') };
}

export const isAmbiguous = ({ dmy, mdy }: DateReadings): boolean =>
  dmy !== null && mdy !== null && dmy !== mdy;

/** The order that a file's own dates show. No country writes the month first with dots. */
export function orderShownBy(dates: DateReadings[]): DateOrder | undefined {
  const dayFirst = dates.some(({ dmy, mdy }) => dmy && !mdy);
  const monthFirst = dates.some(({ dmy, mdy }) => mdy && !dmy);
  if (dayFirst !== monthFirst) return dayFirst ? 'dmy' : 'mdy';
  return !monthFirst && dates.filter(isAmbiguous).every(({ dotted }) => dotted) ? 'dmy' : undefined;
}
