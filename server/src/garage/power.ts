import type { PowerPoint } from '@tuning/core/api/garage';
import type { Context } from '../context';
import type { CarRow } from '../database/tables/garage';
import { byCar } from './byCar';

export async function readPowerHistories(
  { db }: Context,
  carIds: string[],
): Promise<(car: CarRow) => PowerPoint[]> {
  const jobsOf = byCar(
    await db
      .selectFrom('bookEntries')
      .innerJoin('jobs', 'jobs.id', 'bookEntries.jobId')
      .select(['bookEntries.carId', 'jobId', 'title', 'date', 'jobs.hpAfter as hp', 'jobs.torqueNm'])
      .where('bookEntries.carId', 'in', carIds)
      .where('jobs.hpAfter', 'is not', null)
      .$narrowType<{ hp: number }>()
      .orderBy('jobs.completedAt')
      .orderBy('jobs.id')
      .execute(),
  );
  return (car) => [
    { jobId: null, title: 'Stock', date: null, hp: car.stockHp, torqueNm: car.stockTorqueNm },
    ...jobsOf(car.id),
  ];
}

/** Stock, then each completed job, earlier owners' included. */
export async function readPowerHistory(context: Context, car: CarRow): Promise<PowerPoint[]> {
  return (await readPowerHistories(context, [car.id]))(car);
}
