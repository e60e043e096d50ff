import { addDays, type Day, dayOfInstant, weekdayOf } from './days';
import { formatTime } from './format';

/** `weekday` is 1 for Monday to 7 for Sunday; times are `HH:mm` on the workshop's clock. */
export interface OpeningPeriod {
  weekday: number;
  from: string;
  to: string;
}

export interface OpeningCalendar {
  hours: readonly OpeningPeriod[];
  closedDays: readonly Day[];
}

/** The part of a job that falls in one opening period. */
export interface WorkStretch {
  day: Day;
  minutes: number;
  until: string;
}

const LONGEST_JOB_DAYS = 366;

export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function timeOf(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function periodsOn(day: Day, { hours, closedDays }: OpeningCalendar): OpeningPeriod[] {
  if (closedDays.includes(day)) return [];
  const weekday = weekdayOf(day);
  return hours.filter((period) => period.weekday === weekday).sort((a, b) => a.from.localeCompare(b.from));
}

/** Lays a job's hours through opening hours. Empty when they cannot hold it within a year. */
export function spreadWork(start: string, durationHours: number, calendar: OpeningCalendar): WorkStretch[] {
  if (calendar.hours.length === 0) return [];
  const stretches: WorkStretch[] = [];
  let remaining = Math.round(durationHours * 60);
  for (let offset = 0; offset < LONGEST_JOB_DAYS; offset += 1) {
    const day = addDays(dayOfInstant(start), offset);
    const earliest = offset === 0 ? minutesOf(formatTime(start)) : 0;
    for (const period of periodsOn(day, calendar)) {
      const from = Math.max(minutesOf(period.from), earliest);
      const minutes = Math.min(minutesOf(period.to) - from, remaining);
      if (minutes <= 0) continue;
      stretches.push({ day, minutes, until: timeOf(from + minutes) });
      remaining -= minutes;
      if (remaining === 0) return stretches;
    }
  }
  return [];
}

/** The wall-clock `YYYY-MM-DDTHH:mm` at which the job should be done, or null with no opening hours. */
export function readyBy(start: string, durationHours: number, calendar: OpeningCalendar): string | null {
  const last = spreadWork(start, durationHours, calendar).at(-1);
  return last ? `${last.day}T${last.until}` : null;
}
