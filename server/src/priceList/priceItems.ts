import type { PriceItem } from '@tuning/core/api/priceItems';
import type { Context } from '../context';
import type { PriceItemRow } from '../database/tables/workshop';
import { conflict, found } from '../http/errors';

export function toPriceItem(row: PriceItemRow): PriceItem {
  return { ...row, bookable: row.bookable === 1, active: row.active === 1 };
}

export async function getPriceItem({ db }: Context, id: string): Promise<PriceItemRow> {
  return found(
    await db.selectFrom('priceItems').selectAll().where('id', '=', id).executeTakeFirst(),
    'Service',
  );
}

export async function getBookableItem(context: Context, id: string): Promise<PriceItemRow> {
  const item = await getPriceItem(context, id);
  if (!item.active || !item.bookable)
    throw conflict('not_bookable', `${item.name} cannot be booked at present`);
  return item;
}
