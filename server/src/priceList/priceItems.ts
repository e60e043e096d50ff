import type { NewPriceItem, PriceItem } from '@tuning/core/api/priceItems';
import type { Context } from '../context';
import { bit, newId } from '../database/columns';
import { findRow } from '../database/rows';
import type { PriceItemRow } from '../database/tables/workshop';
import { conflict, found } from '../http/errors';

export function toPriceItem(row: PriceItemRow): PriceItem {
  return { ...row, bookable: row.bookable === 1, active: row.active === 1 };
}

export async function getPriceItem({ db }: Context, id: string): Promise<PriceItemRow> {
  return found(await findRow(db, 'priceItems', id), 'Service');
}

export async function getBookableItem(context: Context, id: string): Promise<PriceItemRow> {
  const item = await getPriceItem(context, id);
  if (!item.active || !item.bookable)
    throw conflict('not_bookable', `${item.name} cannot be booked at present`);
  return item;
}

export function addPriceItem({ db }: Context, item: NewPriceItem): Promise<PriceItemRow> {
  return db
    .insertInto('priceItems')
    .values({ ...item, id: newId(), bookable: bit(item.bookable), active: bit(item.active) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function editPriceItem(
  context: Context,
  id: string,
  changes: Partial<NewPriceItem>,
): Promise<PriceItemRow> {
  const edited = { ...toPriceItem(await getPriceItem(context, id)), ...changes };
  const row = { ...edited, bookable: bit(edited.bookable), active: bit(edited.active) };
  await context.db.updateTable('priceItems').set(row).where('id', '=', id).execute();
  return row;
}

/** An item that a booking or a quote ever named is only taken off the list. Says whether it was deleted. */
export async function removePriceItem(context: Context, id: string): Promise<boolean> {
  const { db } = context;
  await editPriceItem(context, id, { active: false });
  const inUse = await db
    .selectFrom('quotes')
    .select('id')
    .where('priceItemId', '=', id)
    .unionAll(db.selectFrom('bookings').select('id').where('priceItemId', '=', id))
    .limit(1)
    .executeTakeFirst();
  if (!inUse) await db.deleteFrom('priceItems').where('id', '=', id).execute();
  return !inUse;
}
