import type { Car } from '@tuning/core/api/cars';
import type { DueItem } from '@tuning/core/api/dueItems';
import { OPEN_STATUSES } from '@tuning/core/bookingStates';
import type { Context } from '../context';
import type { CarRow } from '../database/tables/garage';
import { readAttachments } from '../media/attachments';
import { byCar } from './byCar';
import { ownersNameFor } from './cars';
import { readDueItems } from './dueItems';

async function readNextBookings(
  { db, zone }: Context,
  carIds: string[],
): Promise<(carId: string) => Car['nextBooking']> {
  const openOf = byCar(
    await db
      .selectFrom('bookings')
      .leftJoin('jobs', 'jobs.bookingId', 'bookings.id')
      .select([
        'bookings.id',
        'bookings.carId',
        'bookings.status',
        'serviceName',
        'start',
        'jobs.id as jobId',
      ])
      .where('bookings.carId', 'in', carIds)
      .where('bookings.status', 'in', OPEN_STATUSES)
      .execute(),
  );
  return (carId) => {
    const open = openOf(carId).sort((a, b) => a.start - b.start);
    const next = open.find(({ status }) => status === 'in_progress') ?? open[0];
    return next ? { ...next, start: zone.iso(next.start) } : null;
  };
}

/** Reads what one or more cars show beside their own rows, in a fixed number of queries. */
export async function readCarViews(
  context: Context,
  rows: readonly CarRow[],
): Promise<{ toCar: (row: CarRow) => Car; dueOf: (carId: string) => DueItem[] }> {
  const ids = rows.map(({ id }) => id);
  const photosOf = await readAttachments(context, 'carId', ids);
  const nextBookingOf = await readNextBookings(context, ids);
  const dueOf = await readDueItems(context, ids);
  return {
    dueOf,
    toCar: (row) => ({
      ...row,
      name: ownersNameFor(row),
      isDefault: row.isDefault === 1,
      photos: photosOf(row.id),
      nextBooking: nextBookingOf(row.id),
      nextDue: dueOf(row.id)[0] ?? null,
      createdAt: context.zone.iso(row.createdAt),
    }),
  };
}

export async function showCars(context: Context, rows: readonly CarRow[]): Promise<Car[]> {
  return rows.length === 0 ? [] : rows.map((await readCarViews(context, rows)).toCar);
}

export async function showCar(context: Context, row: CarRow): Promise<Car> {
  return (await readCarViews(context, [row])).toCar(row);
}
