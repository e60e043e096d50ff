import type { Availability } from '@tuning/core/api/availability';
import type { PriceItem } from '@tuning/core/api/priceItems';
import type { Month } from '@tuning/core/months';
import { call } from './client';
import { everyPage } from './everyPage';

interface Query<Data> {
  queryKey: unknown[];
  queryFn: () => Promise<Data>;
  meta?: { persist: boolean };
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
