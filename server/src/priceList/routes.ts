import type { Page } from '@tuning/core/api/fields';
import type { PriceItem } from '@tuning/core/api/priceItems';
import type { Area } from '../area';
import type { Context } from '../context';
import { mapPage, readPage } from '../database/paging';
import { addPriceItem, editPriceItem, removePriceItem, toPriceItem } from './priceItems';

/** The app searches the whole list offline, so one page should hold it. */
const PRICE_LIST_PAGE = 200;

async function listItems(
  { db }: Context,
  which: 'active' | 'all',
  cursor?: string,
): Promise<Page<PriceItem>> {
  const listed = db
    .selectFrom('priceItems')
    .selectAll()
    .$if(which === 'active', (all) => all.where('active', '=', 1));
  const page = await readPage(listed, {
    by: ['id'],
    types: ['text'],
    direction: 'asc',
    cursor,
    size: PRICE_LIST_PAGE,
  });
  return mapPage(page, toPriceItem);
}

export const priceList: Area = {
  routes(api) {
    api.handle('GET /price-items', (context, { query }) => listItems(context, 'active', query.cursor));
    api.handle('GET /staff/price-items', (context, { query }) => listItems(context, 'all', query.cursor));

    api.write('POST /staff/price-items', async (context, { body }) =>
      toPriceItem(await addPriceItem(context, body)),
    );

    api.write('PATCH /staff/price-items/:id', async (context, { params, body }) =>
      toPriceItem(await editPriceItem(context, params.id, body)),
    );

    api.write('DELETE /staff/price-items/:id', async (context, { params }) => ({
      deleted: await removePriceItem(context, params.id),
    }));
  },
};
