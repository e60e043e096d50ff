import type { BookEntry } from '@tuning/core/api/serviceBook';
import { sql } from 'kysely';
import type { Context } from '../context';
import { byCar } from '../garage/byCar';
import { withReceipts } from './rows';

const SHOWN = 3;

/** The newest few entries of many cars in one query, as a look-up by car id. */
export async function readLatestEntries(
  context: Context,
  carIds: string[],
): Promise<(carId: string) => BookEntry[]> {
  const { db } = context;
  const ranked = db
    .selectFrom('bookEntries')
    .select([
      'id',
      sql<number>`row_number() over (partition by "carId" order by "date" desc, "id" desc)`.as('rank'),
    ])
    .where('carId', 'in', carIds);
  const rows = await db
    .selectFrom(ranked.as('ranked'))
    .innerJoin('bookEntries', 'bookEntries.id', 'ranked.id')
    .selectAll('bookEntries')
    .where('rank', '<=', SHOWN)
    .orderBy('rank')
    .execute();
  return byCar(await withReceipts(context, rows));
}
