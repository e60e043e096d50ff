import type { BookEntry, BookFilter, BookPage, BookYear } from '@tuning/core/api/serviceBook';
import { foldText } from '@tuning/core/text';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../context';
import { bit } from '../database/columns';
import { contains } from '../database/contains';
import { readPage } from '../database/paging';
import type { Tables } from '../database/types';
import { toEntry, withReceipts } from './rows';
import { BY_WORKSHOP, COST, YEAR } from './totals';

/** The first page fills a screen quickly; whoever reads on gets more at a time. */
const FIRST_PAGE = 20;
const LATER_PAGES = 100;

type Entries = SelectQueryBuilder<Tables, 'bookEntries', object>;

function matching({ db }: Context, carId: string, { search = '', kind, source }: BookFilter): Entries {
  let entries = db.selectFrom('bookEntries').where('carId', '=', carId);
  if (kind) entries = entries.where('kind', '=', kind);
  if (source) entries = entries.where('jobId', source === 'owner' ? 'is' : 'is not', null);
  for (const word of foldText(search).split(' ').filter(Boolean)) {
    entries = entries.where(contains('searchText', word));
  }
  return entries;
}

function countedYears(entries: Entries): Promise<BookYear[]> {
  return entries
    .select(({ fn }) => [
      YEAR.as('year'),
      fn.countAll<number>().as('count'),
      COST.as('costCents'),
      fn.sum<number>(BY_WORKSHOP).as('workshopCount'),
    ])
    .groupBy(YEAR)
    .orderBy(YEAR, 'desc')
    .execute();
}

export function keptYears({ db }: Context, carId: string, { kind, source }: BookFilter): Promise<BookYear[]> {
  let totals = db.selectFrom('bookTotals').where('carId', '=', carId);
  if (kind) totals = totals.where('kind', '=', kind);
  if (source) totals = totals.where('byWorkshop', '=', bit(source === 'workshop'));
  return totals
    .select(({ fn }) => [
      'year',
      fn.sum<number>('count').as('count'),
      COST.as('costCents'),
      sql<number>`sum("count" * "byWorkshop")`.as('workshopCount'),
    ])
    .groupBy('year')
    .orderBy('year', 'desc')
    .execute();
}

export async function readBookPage(
  context: Context,
  carId: string,
  { cursor, ...filter }: BookFilter & { cursor?: string },
): Promise<BookPage> {
  const entries = matching(context, carId, filter);
  const size = cursor ? LATER_PAGES : FIRST_PAGE;
  const page = await readPage(entries.selectAll(), {
    by: ['date', 'id'],
    types: ['text', 'text'],
    direction: 'desc',
    cursor,
    size,
  });

  const years = await (filter.search ? countedYears(entries) : keptYears(context, carId, filter));
  const sumOf = (figure: 'count' | 'costCents'): number => years.reduce((sum, year) => sum + year[figure], 0);
  return {
    items: await withReceipts(context, page.items),
    nextCursor: page.nextCursor,
    totals: { count: sumOf('count'), costCents: sumOf('costCents') },
    years,
  };
}

/** Every entry, newest first, without receipts. */
export async function readWholeBook(context: Context, carId: string): Promise<BookEntry[]> {
  const rows = await matching(context, carId, {})
    .selectAll()
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => toEntry(row));
}
