import { addDays, type Day } from '@tuning/core/days';
import { timeOf } from '@tuning/core/openingHours';
import { DAY_MS, MINUTE_MS } from '@tuning/core/timeLimits';
import { DateTime, IANAZone } from 'luxon';
import type { Millis } from '../database/columns';

const KEPT_DAYS = 50_000;

function remembering<Key, Value>(find: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= KEPT_DAYS) known.clear();
      value = find(key);
      known.set(key, value);
    }
    return value;
  };
}

/** Asking Intl for an offset costs more than a query, and the answer changes twice a year. */
class RememberingZone extends IANAZone {
  private readonly offsetOnDay = remembering((dayNumber: number) => super.offset(dayNumber * DAY_MS));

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

export function createZone(name: string): Zone {
  const zone = new RememberingZone(name);

  const offsetText = remembering((offset: number) => `${offset < 0 ? '-' : '+'}${timeOf(Math.abs(offset))}`);

  function iso(at: Millis): string {
    const offset = Math.round(zone.offset(at));
    return new Date(at + offset * MINUTE_MS).toISOString().slice(0, 19) + offsetText(offset);
  }

  const at = (day: Day, time: string): Millis => DateTime.fromISO(`${day}T${time}`, { zone }).toMillis();

  return {
    name,
    iso,
    isoOrNull: (instant) => (instant === null ? null : iso(instant)),
    dayOf: (instant) => iso(instant).slice(0, 10),
    at,
    startOf: remembering((day) => at(day, '00:00')),
    endOf: remembering((day) => at(addDays(day, 1), '00:00')),
  };
}
