import type { NewCar } from '@tuning/core/api/cars';
import { plateKey } from '@tuning/core/text';
import { indexCustomer } from '../accounts/searchKeys';
import type { Context } from '../context';
import { newId } from '../database/columns';
import type { CarRow } from '../database/tables/garage';
import { invalid, Refusal } from '../http/errors';
import { makeAndModel } from './cars';
import { keepOneDefault } from './defaultCar';
import { noteReading } from './odometer';
import { refuseFutureDay } from './pastDays';
import { refreshCar } from './refreshCar';

type CarDetails = Omit<NewCar, 'photoUrls'>;

export async function refuseSecondPlate(
  { db }: Context,
  { id, ownerId, plate }: Pick<CarRow, 'id' | 'ownerId' | 'plate'>,
): Promise<void> {
  const twin = await db
    .selectFrom('cars')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('plateKey', '=', plateKey(plate))
    .where('state', '=', 'active')
    .where('id', '!=', id)
    .executeTakeFirst();
  if (!twin) return;
  const message = 'A car with this plate is already in the garage';
  throw new Refusal(409, 'plate_taken', message, { plate: message });
}

function refuseFutureCar(context: Context, { year, purchaseDate }: Partial<NewCar>): void {
  const nextYear = Number(context.zone.dayOf(context.now).slice(0, 4)) + 1;
  if (year !== undefined && year > nextYear) throw invalid('year', `Enter a year up to ${nextYear}`);
  refuseFutureDay(context, 'purchaseDate', purchaseDate);
}

function refreshWithReading(context: Context, id: string, odometerKm?: number | null): Promise<CarRow> {
  if (odometerKm == null) return refreshCar(context, id);
  return noteReading(context, id, { date: context.zone.dayOf(context.now), odometerKm });
}

export async function addCar(context: Context, ownerId: string, details: CarDetails): Promise<CarRow> {
  const id = newId();
  refuseFutureCar(context, details);
  await refuseSecondPlate(context, { id, ownerId, plate: details.plate });
  await context.db
    .insertInto('cars')
    .values({
      ...details,
      id,
      ownerId,
      state: 'active',
      plateKey: plateKey(details.plate),
      currentHp: details.stockHp,
      stage: 0,
      isDefault: 0,
      createdAt: context.now,
    })
    .execute();
  await keepOneDefault(context, ownerId);
  await indexCustomer(context.db, ownerId);
  return refreshWithReading(context, id, details.odometerKm);
}

export async function editCar(context: Context, car: CarRow, wanted: Partial<CarDetails>): Promise<CarRow> {
  const { db } = context;
  const { odometerKm, ...changes } = wanted;
  const { plate = car.plate } = changes;
  refuseFutureCar(context, changes);
  await refuseSecondPlate(context, { ...car, plate });
  await db
    .updateTable('cars')
    .set({ ...changes, plateKey: plateKey(plate) })
    .where('id', '=', car.id)
    .execute();
  if (plate !== car.plate) await indexCustomer(db, car.ownerId);
  const edited = await refreshWithReading(context, car.id, odometerKm === car.odometerKm ? null : odometerKm);
  await db
    .updateTable('bookings')
    .set({ carName: makeAndModel(edited), carPlate: plate })
    .where('carId', '=', car.id)
    .execute();
  return edited;
}
