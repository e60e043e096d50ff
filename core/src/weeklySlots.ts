import type { Day } from './days';
import { minutesOf, type OpeningCalendar, periodsOn, timeOf } from './openingHours';

/** How far ahead weekly hours make slots. */
export const SLOT_HORIZON_DAYS = 90;

/** The `HH:mm` of each whole slot that fits in the day's opening hours. */
export function slotTimesOn(day: Day, calendar: OpeningCalendar, slotHours: number): string[] {
  const length = Math.round(slotHours * 60);
  return periodsOn(day, calendar).flatMap(({ from, to }) => {
    const count = Math.floor((minutesOf(to) - minutesOf(from)) / length);
    return Array.from({ length: count }, (_, index) => timeOf(minutesOf(from) + index * length));
  });
}
