import { sql } from 'kysely';
import type { Context } from '../context';
import type { Bit } from '../database/columns';

export const YEAR = sql<string>`substr("date", 1, 4)`;
export const BY_WORKSHOP = sql<Bit>`case when "jobId" is null then 0 else 1 end`;
export const COST = sql<number>`coalesce(sum("costCents"), 0)`;

/** Keeps a book's sums, so that opening a long book costs no more than opening a short one. */
export async function recountBook({ db }: Context, carId: string): Promise<void> {
  const sums = db
    .selectFrom('bookEntries')
    .select(({ fn }) => [
      'carId',
      YEAR.as('year'),
      'kind',
      BY_WORKSHOP.as('byWorkshop'),
      fn.countAll().as('count'),
      COST.as('costCents'),
    ])
    .where('carId', '=', carId)
    .groupBy(['carId', YEAR, 'kind', BY_WORKSHOP]);
  await db.deleteFrom('bookTotals').where('carId', '=', carId).execute();
  await db
    .insertInto('bookTotals')
    .columns(['carId', 'year', 'kind', 'byWorkshop', 'count', 'costCents'])
    .expression(sums)
    .execute();
}
