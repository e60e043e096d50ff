import { addDays, addMonths, type Day, daysBetween } from './days';

/** A plain `YYYY-MM`. */
export type Month = string;

export function monthOf(dayOrInstant: string): Month {
  return dayOrInstant.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function shiftMonth(month: Month, count: number): Month {
  return monthOf(addMonths(firstDayOf(month), count));
}

export function daysOf(month: Month): Day[] {
  const first = firstDayOf(month);
  return Array.from({ length: daysBetween(first, addMonths(first, 1)) }, (_, index) => addDays(first, index));
}
