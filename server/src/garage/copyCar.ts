import { foldText } from '@tuning/core/text';
import { indexCustomer } from '../accounts/searchKeys';
import type { Context } from '../context';
import { inBatches } from '../database/batches';
import { newId } from '../database/columns';
import { recountBook } from '../serviceBook/totals';
import { keepOneDefault } from './defaultCar';
import { refuseSecondPlate } from './editCars';

// Each copy names the columns that it takes, so that a column added later stays with the seller.

async function copyParts({ db }: Context, fromId: string, carId: string): Promise<void> {
  const parts = await db
    .selectFrom('carParts')
    .select(['name', 'source', 'fittedOn'])
    .where('carId', '=', fromId)
    .orderBy('id')
    .execute();
  await inBatches(parts, (batch) =>
    db
      .insertInto('carParts')
      .values(
        batch.map((part) => ({
          ...part,
          id: newId(),
          carId,
          source: part.source === 'workshop' ? part.source : 'previous',
        })),
      )
      .execute(),
  );
}

async function copyHistory({ db, now }: Context, fromId: string, carId: string): Promise<void> {
  const entries = await db
    .selectFrom('bookEntries')
    .select(['id', 'jobId', 'date', 'kind', 'title', 'odometerKm'])
    .where('carId', '=', fromId)
    .execute();
  const readings = await db
    .selectFrom('odometerReadings')
    .select(['id', 'date', 'odometerKm'])
    .where('carId', '=', fromId)
    .execute();
  // Within one day, the order of the ids says which mileage is the latest.
  for (const row of [...entries, ...readings].sort((a, b) => (a.id < b.id ? -1 : 1))) row.id = newId();

  await inBatches(entries, (batch) =>
    db
      .insertInto('bookEntries')
      .values(
        batch.map((entry) => ({
          ...entry,
          carId,
          inherited: 1,
          searchText: foldText(entry.title),
          createdAt: now,
        })),
      )
      .execute(),
  );
  await inBatches(readings, (batch) =>
    db
      .insertInto('odometerReadings')
      .values(batch.map((reading) => ({ ...reading, carId })))
      .execute(),
  );
}

/** Gives the buyer the car, its build sheet and its history, with nothing that is the seller's. Gives the new car's id. */
export async function copyCar(context: Context, fromId: string, buyerId: string): Promise<string> {
  const { db, now } = context;
  const facts = await db
    .selectFrom('cars')
    .select(['make', 'model', 'year', 'plate', 'plateKey', 'vin', 'fuel', 'engine', 'gearbox', 'colour'])
    .select(['stockHp', 'stockTorqueNm', 'currentHp', 'stage', 'mapVersion', 'requiredFuel', 'odometerKm'])
    .where('id', '=', fromId)
    .executeTakeFirstOrThrow();
  const car = { ...facts, id: newId(), ownerId: buyerId };
  await refuseSecondPlate(context, car);
  await db
    .insertInto('cars')
    .values({ ...car, state: 'active', isDefault: 0, createdAt: now })
    .execute();
  await copyParts(context, fromId, car.id);
  await copyHistory(context, fromId, car.id);
  await recountBook(context, car.id);
  await keepOneDefault(context, buyerId);
  await indexCustomer(db, buyerId);
  return car.id;
}
