import type { Context } from '../context';
import type { CarRow } from '../database/tables/garage';
import { recountBook } from '../serviceBook/totals';

/** Works out a car's power, mileage and book totals from its history. Call it after anything in that history changes. */
export async function refreshCar(context: Context, carId: string): Promise<CarRow> {
  const { db } = context;
  await recountBook(context, carId);
  const latestJob = await db
    .selectFrom('bookEntries')
    .innerJoin('jobs', 'jobs.id', 'bookEntries.jobId')
    .select('jobs.hpAfter')
    .where('bookEntries.carId', '=', carId)
    .orderBy('jobs.completedAt', 'desc')
    .orderBy('jobs.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  const latestReading = await db
    .selectFrom('bookEntries')
    .select(['date', 'id', 'odometerKm'])
    .where('carId', '=', carId)
    .where('odometerKm', 'is not', null)
    .unionAll(
      db.selectFrom('odometerReadings').select(['date', 'id', 'odometerKm']).where('carId', '=', carId),
    )
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return db
    .updateTable('cars')
    .set((column) => ({
      currentHp: latestJob?.hpAfter ?? column.ref('stockHp'),
      odometerKm: latestReading?.odometerKm ?? null,
    }))
    .where('id', '=', carId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
