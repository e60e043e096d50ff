import type { OpeningPeriod } from '@tuning/core/openingHours';

/** The same hours on several days: how people say their opening hours, and so how they are edited. */
export interface Shift {
  weekdays: number[];
  from: string;
  to: string;
}

export function toPeriods(shifts: Shift[]): OpeningPeriod[] {
  return shifts.flatMap(({ weekdays, from, to }) => weekdays.map((weekday) => ({ weekday, from, to })));
}

export function toShifts(periods: OpeningPeriod[]): Shift[] {
  const shifts: Shift[] = [];
  for (const { weekday, from, to } of periods) {
    const same = shifts.find((shift) => shift.from === from && shift.to === to);
    if (same) same.weekdays.push(weekday);
    else shifts.push({ weekdays: [weekday], from, to });
  }
  return shifts;
}
