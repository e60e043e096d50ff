import type { Area } from '../area';
import { bit, newId } from '../database/columns';
import { mapPage, readPage } from '../database/paging';
import { getPriceItem, toPriceItem } from './priceItems';

/** The app searches the whole list offline, so one page should hold it. */
const PRICE_LIST_PAGE = 200;

export const priceList: Area = {
  routes(api) {
    api.handle('GET /price-items', async ({ db }, { query: { cursor } }) => {
      const listed = db.selectFrom('priceItems').selectAll().where('active', '=', 1);
      const page = await readPage(listed, {
        by: ['id'],
        types: ['text'],
        direction: 'asc',
        cursor,
        size: PRICE_LIST_PAGE,
      });
      return mapPage(page, toPriceItem);
    });

    api.write('POST /staff/price-items', async ({ db }, { body }) => {
      const row = await db
        .insertInto('priceItems')
        .values({ ...body, id: newId(), bookable: bit(body.bookable), active: bit(body.active) })
        .returningAll()
        .executeTakeFirstOrThrow();
      return toPriceItem(row);
    });

    api.write('PATCH /staff/price-items/:id', async (context, { params, body }) => {
      const { id, ...edited } = { ...toPriceItem(await getPriceItem(context, params.id)), ...body };
      const row = await context.db
        .updateTable('priceItems')
        .set({ ...edited, bookable: bit(edited.bookable), active: bit(edited.active) })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      return toPriceItem(row);
    });
  },
};
