import { addDays, type Day } from '@tuning/core/days';
import { timeOf } from '@tuning/core/openingHours';
import { DAY_MS, MINUTE_MS } from '@tuning/core/timeLimits';
import { DateTime, IANAZone } from 'luxon';
import type { Millis } from '../database/columns';

const KEPT_OFFSETS = 50_000;

/** Asking Intl for an offset costs more than a query, and the answer changes twice a year. */
class RememberingZone extends IANAZone {
  private readonly offsetsAtDayStart = new Map<number, number>();

  private offsetOnDay(dayNumber: number): number {
    let offset = this.offsetsAtDayStart.get(dayNumber);
    if (offset === undefined) {
      if (this.offsetsAtDayStart.size >= KEPT_OFFSETS) this.offsetsAtDayStart.clear();
      offset = super.offset(dayNumber * DAY_MS);
      this.offsetsAtDayStart.set(dayNumber, offset);
    }
    return offset;
  }

  override offset(at: Millis): number {
    const dayNumber = Math.floor(at / DAY_MS);
    const offset = this.offsetOnDay(dayNumber);
    return offset === this.offsetOnDay(dayNumber + 1) ? offset : super.offset(at);
  }
}

/** The workshop's time zone: it defines a day, and every time that is shown. */
export interface Zone {
  name: string;
  /** `2027-03-29T09:00:00+02:00` */
  iso: (at: Millis) => string;
  isoOrNull: (at: Millis | null) => string | null;
  dayOf: (at: Millis) => Day;
  /** The instant of a wall-clock `HH:mm`. One that a clock change skips comes out an hour later. */
  at: (day: Day, time: string) => Millis;
  startOf: (day: Day) => Millis;
  /** The first instant of the next day. */
  endOf: (day: Day) => Millis;
}

export function isZoneName(name: string): boolean {
  return IANAZone.isValidZone(name);
}

export function createZone(name: string): Zone {
  const zone = new RememberingZone(name);

  function iso(at: Millis): string {
    const offset = Math.round(zone.offset(at));
    const wallClock = new Date(at + offset * MINUTE_MS).toISOString().slice(0, 19);
    return `${wallClock}${offset < 0 ? '-' : '+'}${timeOf(Math.abs(offset))}`;
  }

  const at = (day: Day, time: string): Millis => DateTime.fromISO(`${day}T${time}`, { zone }).toMillis();

  return {
    name,
    iso,
    isoOrNull: (instant) => (instant === null ? null : iso(instant)),
    dayOf: (instant) => iso(instant).slice(0, 10),
    at,
    startOf: (day) => at(day, '00:00'),
    endOf: (day) => at(addDays(day, 1), '00:00'),
  };
}
