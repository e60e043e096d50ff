import type { Day } from './days';

export interface Mileage {
  date: Day;
  odometerKm: number;
}

/**
 * The first of `others` that makes a reading out of order: more km on an earlier day, or fewer on a later one.
 * Readings of one day have no order.
 */
export function contradictingReading<Other extends Mileage>(
  reading: Mileage,
  others: readonly Other[],
): Other | undefined {
  return others.find(
    ({ date, odometerKm }) =>
      (date < reading.date && odometerKm > reading.odometerKm) ||
      (date > reading.date && odometerKm < reading.odometerKm),
  );
}
