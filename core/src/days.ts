import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A plain `YYYY-MM-DD`. It belongs to no zone and never shifts. */
export type Day = string;

export function formatDayAs(day: Day, pattern: string): string {
  return dayjs.utc(day).format(pattern);
}

export function addDays(day: Day, count: number): Day {
  return dayjs.utc(day).add(count, 'day').format('YYYY-MM-DD');
}

/** 31 January plus one month is the last day of February. */
export function addMonths(day: Day, count: number): Day {
  return dayjs.utc(day).add(count, 'month').format('YYYY-MM-DD');
}

export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return dayjs.utc(day).day() || 7;
}

/** The workshop's day of an instant that carries the workshop's offset. */
export function dayOfInstant(instant: string): Day {
  return instant.slice(0, 10);
}
