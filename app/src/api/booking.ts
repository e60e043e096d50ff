import type { Availability } from '@tuning/core/api/availability';
import type { Page } from '@tuning/core/api/fields';
import type { PriceItem } from '@tuning/core/api/priceItems';
import type { Month } from '@tuning/core/months';
import { call } from './client';

interface Query<Data> {
  queryKey: unknown[];
  queryFn: () => Promise<Data>;
  meta?: { persist: boolean };
}

/** For a short list that is searched or chosen from, and so is needed whole. */
export async function everyPage<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

export const priceListQuery: Query<PriceItem[]> = {
  queryKey: ['price-list'],
  queryFn: () => everyPage((cursor) => call('GET /price-items', { query: { cursor } })),
};

export function availabilityQuery(month?: Month, forStaff = false): Query<Availability> {
  const route = forStaff ? 'GET /staff/availability' : 'GET /availability';
  return {
    queryKey: [route, month],
    queryFn: () => call(route, { query: { month } }),
    // Yesterday's free places would only mislead.
    meta: { persist: false },
  };
}
