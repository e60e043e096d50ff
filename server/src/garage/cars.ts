import type { Car } from '@tuning/core/api/cars';
import type { Media } from '@tuning/core/api/media';
import { OPEN_STATUSES } from '@tuning/core/bookingStates';
import type { Context } from '../context';
import type { CarRow } from '../database/tables/garage';
import { conflict, found } from '../http/errors';
import { attachmentsOf } from '../media/attachments';

/** What the workshop calls a car. The nickname is the owner's own affair. */
export const makeAndModel = ({ make, model }: Pick<CarRow, 'make' | 'model'>): string => `${make} ${model}`;

export async function getCar({ db }: Context, id: string, ownerId: string): Promise<CarRow> {
  const query = db.selectFrom('cars').selectAll().where('id', '=', id).where('ownerId', '=', ownerId);
  return found(await query.executeTakeFirst(), 'Car');
}

/** A car that can be booked or quoted for. */
export async function getActiveCar(context: Context, id: string, ownerId: string): Promise<CarRow> {
  const car = await getCar(context, id, ownerId);
  if (car.state !== 'active') throw conflict('car_not_active', 'This car is no longer in the garage');
  return car;
}

export async function refuseOpenBooking({ db }: Context, carId: string): Promise<void> {
  const open = db
    .selectFrom('bookings')
    .select('id')
    .where('carId', '=', carId)
    .where('status', 'in', OPEN_STATUSES);
  if (await open.limit(1).executeTakeFirst()) {
    throw conflict('open_booking', 'This car has an open booking. Cancel it or wait until the job is done');
  }
}

export function toCar({ zone }: Context, row: CarRow, photos: Media[]): Car {
  return {
    ...row,
    name: row.nickname ?? makeAndModel(row),
    isDefault: row.isDefault === 1,
    photos,
    createdAt: zone.iso(row.createdAt),
  };
}

export async function showCar(context: Context, row: CarRow): Promise<Car> {
  return toCar(context, row, await attachmentsOf(context, 'carId', row.id));
}
