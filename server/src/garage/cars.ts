import { OPEN_STATUSES } from '@tuning/core/bookingStates';
import type { Context } from '../context';
import { findRow } from '../database/rows';
import type { CarRow } from '../database/tables/garage';
import { conflict, found } from '../http/errors';

/** What the workshop calls a car. The nickname is the owner's own affair. */
export const makeAndModel = ({ make, model }: Pick<CarRow, 'make' | 'model'>): string => `${make} ${model}`;

export const ownersNameFor = (car: Pick<CarRow, 'make' | 'model' | 'nickname'>): string =>
  car.nickname ?? makeAndModel(car);

export async function getCar({ db }: Context, id: string, ownerId: string): Promise<CarRow> {
  const car = await findRow(db, 'cars', id);
  return found(car?.ownerId === ownerId ? car : null, 'Car');
}

/** A car that can be changed, booked or quoted for. */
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
