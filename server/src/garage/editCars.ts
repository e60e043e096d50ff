import type { NewCar } from '@tuning/core/api/cars';
import { plateKey } from '@tuning/core/text';
import type { Context } from '../context';
import { bit, newId } from '../database/columns';
import type { CarRow } from '../database/tables/garage';
import { Refusal } from '../http/errors';
import { makeAndModel } from './cars';
import { refreshCar } from './refreshCar';

function activeCarsOf({ db }: Context, ownerId: string): Promise<Pick<CarRow, 'id' | 'plateKey'>[]> {
  return db
    .selectFrom('cars')
    .select(['id', 'plateKey'])
    .where('ownerId', '=', ownerId)
    .where('state', '=', 'active')
    .execute();
}

function refuseSecondPlate(others: Pick<CarRow, 'plateKey'>[], plate: string): void {
  if (!others.some((car) => car.plateKey === plateKey(plate))) return;
  const message = 'A car with this plate is already in the garage';
  throw new Refusal(409, 'plate_taken', message, { plate: message });
}

async function noteReading(
  { db, zone, now }: Context,
  carId: string,
  odometerKm?: number | null,
): Promise<void> {
  if (odometerKm == null) return;
  await db
    .insertInto('odometerReadings')
    .values({ id: newId(), carId, date: zone.dayOf(now), odometerKm })
    .execute();
}

export async function addCar(context: Context, ownerId: string, details: NewCar): Promise<CarRow> {
  const others = await activeCarsOf(context, ownerId);
  refuseSecondPlate(others, details.plate);
  const id = newId();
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
      isDefault: bit(others.length === 0),
      createdAt: context.now,
    })
    .execute();
  await noteReading(context, id, details.odometerKm);
  return refreshCar(context, id);
}

export async function editCar(context: Context, car: CarRow, changes: Partial<NewCar>): Promise<CarRow> {
  const { db } = context;
  const { plate = car.plate } = changes;
  refuseSecondPlate(
    (await activeCarsOf(context, car.ownerId)).filter(({ id }) => id !== car.id),
    plate,
  );
  await db
    .updateTable('cars')
    .set({ ...changes, plateKey: plateKey(plate) })
    .where('id', '=', car.id)
    .execute();
  if (changes.odometerKm !== car.odometerKm) await noteReading(context, car.id, changes.odometerKm);
  const edited = await refreshCar(context, car.id);
  await db
    .updateTable('bookings')
    .set({ carName: makeAndModel(edited), carPlate: plate })
    .where('carId', '=', car.id)
    .execute();
  return edited;
}
