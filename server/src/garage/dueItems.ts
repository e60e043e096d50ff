import { type DueItem, MAX_DUE_ITEMS, type NewDueItem } from '@tuning/core/api/dueItems';
import { byUrgency, dueStanding } from '@tuning/core/due';
import type { Context } from '../context';
import { newId } from '../database/columns';
import type { DueItemRow } from '../database/tables/garage';
import { conflict, found, invalid } from '../http/errors';
import { byCar } from './byCar';

type Details = Omit<DueItemRow, 'id' | 'carId' | 'source' | 'noticedAt'>;

/** The due items of one or more cars, the most pressing first. A car out of the garage has none. */
export async function readDueItems(
  { db, zone, now }: Context,
  carIds: string[],
): Promise<(carId: string) => DueItem[]> {
  const rows = await db
    .selectFrom('dueItems')
    .innerJoin('cars', 'cars.id', 'dueItems.carId')
    .leftJoin('priceItems', 'priceItems.id', 'dueItems.priceItemId')
    .selectAll('dueItems')
    .select(['cars.odometerKm', 'cars.state', 'priceItems.active', 'priceItems.bookable'])
    .where('dueItems.carId', 'in', carIds)
    .orderBy('dueItems.id')
    .execute();
  const today = zone.dayOf(now);
  const items = rows
    .filter(({ state }) => state === 'active')
    .map((row) => ({
      ...row,
      ...dueStanding(row, today, row.odometerKm),
      booking: {
        carId: row.carId,
        ...(row.priceItemId && row.active && row.bookable ? { priceItemId: row.priceItemId } : {}),
      },
    }));
  return byCar(items.sort(byUrgency));
}

export async function getDueItem(context: Context, carId: string, id: string): Promise<DueItem> {
  const items = (await readDueItems(context, [carId]))(carId);
  return found(
    items.find((item) => item.id === id),
    'Due item',
  );
}

/** An item with no service named opens the cheapest check, where that is what the workshop asked for. */
async function readDetails(
  { db }: Context,
  source: DueItem['source'],
): Promise<(item: NewDueItem) => Details> {
  const services = await db
    .selectFrom('priceItems')
    .select(['id', 'category'])
    .where('active', '=', 1)
    .where('bookable', '=', 1)
    .orderBy('priceFromCents')
    .execute();
  const usual = source === 'workshop' ? services.find(({ category }) => category === 'check')?.id : undefined;
  return ({ title, dueDate = null, dueKm = null, repeatMonths = null, repeatKm = null, priceItemId }) => {
    if (priceItemId && !services.some(({ id }) => id === priceItemId))
      throw invalid('priceItemId', 'Choose a service that can be booked');
    return { title, dueDate, dueKm, repeatMonths, repeatKm, priceItemId: priceItemId ?? usual ?? null };
  };
}

/** Gives the new items' ids. The workshop's item replaces its earlier one of the same title. */
export async function addDueItems(
  context: Context,
  carId: string,
  items: NewDueItem[],
  source: DueItem['source'],
): Promise<string[]> {
  const { db } = context;
  if (items.length === 0) return [];
  if (source === 'workshop') {
    await db
      .deleteFrom('dueItems')
      .where('carId', '=', carId)
      .where('source', '=', source)
      .where(
        'title',
        'in',
        items.map(({ title }) => title),
      )
      .execute();
  } else {
    const held = await db.selectFrom('dueItems').select('id').where('carId', '=', carId).execute();
    if (held.length + items.length > MAX_DUE_ITEMS)
      throw conflict('too_many_due_items', `A car has at most ${MAX_DUE_ITEMS} due items. Remove one first`);
  }
  const detailsOf = await readDetails(context, source);
  const rows = items.map((item) => ({ ...detailsOf(item), id: newId(), carId, source }));
  await db.insertInto('dueItems').values(rows).execute();
  return rows.map(({ id }) => id);
}

export async function replaceDueItem(context: Context, item: DueItem, wanted: NewDueItem): Promise<void> {
  const details = (await readDetails(context, 'owner'))(wanted);
  const moved = details.dueDate !== item.dueDate || details.dueKm !== item.dueKm;
  await context.db
    .updateTable('dueItems')
    .set({ ...details, ...(moved && { noticedAt: null }) })
    .where('id', '=', item.id)
    .execute();
}
