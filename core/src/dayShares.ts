import { type Day, dayOfInstant } from './days';
import { formatTime } from './format';
import { minutesOf, type OpeningCalendar, periodsOn, spreadWork, timeOf } from './openingHours';

/** One day's share of a job: day `part` of `parts`. `until` is null on a day that the car only arrives. */
export interface DayShare {
  day: Day;
  from: string;
  until: string | null;
  hours: number;
  part: number;
  parts: number;
}

export function openHoursOn(day: Day, calendar: OpeningCalendar): number {
  return (
    periodsOn(day, calendar).reduce((sum, { from, to }) => sum + minutesOf(to) - minutesOf(from), 0) / 60
  );
}

/** A job day by day, always from the day that the car arrives. With no opening hours it all counts on that day. */
export function shareByDay(start: string, durationHours: number, calendar: OpeningCalendar): DayShare[] {
  const stretches = spreadWork(start, durationHours, calendar);
  const arrival = { from: formatTime(start), until: null, hours: stretches.length > 0 ? 0 : durationHours };
  const days = new Map<Day, Pick<DayShare, 'from' | 'until' | 'hours'>>([[dayOfInstant(start), arrival]]);
  for (const { day, minutes, until } of stretches) {
    const { from, hours } = days.get(day) ?? { from: timeOf(minutesOf(until) - minutes), hours: 0 };
    days.set(day, { from, until, hours: hours + minutes / 60 });
  }
  return [...days].map(([day, { from, until, hours }], index) => ({
    day,
    from,
    until,
    hours,
    part: index + 1,
    parts: days.size,
  }));
}
