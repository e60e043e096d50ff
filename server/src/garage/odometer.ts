import type { Page } from '@tuning/core/api/fields';
import type { OdometerReading } from '@tuning/core/api/garage';
import { contradictingReading, type Mileage } from '@tuning/core/odometer';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../context';
import { newId } from '../database/columns';
import { readPage } from '../database/paging';
import type { CarRow } from '../database/tables/garage';
import type { Tables } from '../database/types';
import { refreshCar } from './refreshCar';

type Readings = SelectQueryBuilder<Tables & { readings: OdometerReading }, 'readings', OdometerReading>;
type Source = OdometerReading['source'];

function readingsOf({ db }: Context, carId: string): Readings {
  const inEntries = db
    .selectFrom('bookEntries')
    .select([
      'id',
      'date',
      'odometerKm',
      'jobId',
      sql<string | null>`title`.as('title'),
      sql<Source>`case when "jobId" is null then 'entry' else 'job' end`.as('source'),
    ])
    .where('carId', '=', carId)
    .where('odometerKm', 'is not', null)
    .$narrowType<{ odometerKm: number }>();
  const alone = db
    .selectFrom('odometerReadings')
    .select([
      'id',
      'date',
      'odometerKm',
      sql<null>`null`.as('jobId'),
      sql<null>`null`.as('title'),
      sql<Source>`'reading'`.as('source'),
    ])
    .where('carId', '=', carId);
  return db.selectFrom(inEntries.unionAll(alone).as('readings')).selectAll();
}

export function readOdometerPage(
  context: Context,
  carId: string,
  cursor: string | undefined,
): Promise<Page<OdometerReading>> {
  return readPage(readingsOf(context, carId), {
    by: ['date', 'id'],
    types: ['text', 'text'],
    direction: 'desc',
    cursor,
  });
}

/** Only its two neighbours are asked, so that one old slip does not put every later reading in doubt. */
export async function findContradiction(
  context: Context,
  carId: string,
  reading: Mileage,
  ownId = '',
): Promise<OdometerReading | null> {
  const others = readingsOf(context, carId).where('id', '!=', ownId).limit(1);
  const neighbours = [
    ...(await others
      .where('date', '<', reading.date)
      .orderBy('date', 'desc')
      .orderBy('id', 'desc')
      .execute()),
    ...(await others.where('date', '>', reading.date).orderBy('date').orderBy('id').execute()),
  ];
  return contradictingReading(reading, neighbours) ?? null;
}

/** A second reading on one day corrects the first. */
export async function noteReading(
  context: Context,
  carId: string,
  { date, odometerKm }: Mileage,
): Promise<CarRow> {
  const { db } = context;
  await db.deleteFrom('odometerReadings').where('carId', '=', carId).where('date', '=', date).execute();
  await db.insertInto('odometerReadings').values({ id: newId(), carId, date, odometerKm }).execute();
  return refreshCar(context, carId);
}
