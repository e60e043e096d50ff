import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PriceItem } from '@tuning/core/api/priceItems';
import { priceListQuery } from '../../api/booking';

export function usePriceList(): UseQueryResult<PriceItem[]> {
  return useQuery(priceListQuery);
}

/** Loads the price list without drawing it, so that it is there offline even if it was never opened. */
export function usePriceListAhead(): void {
  useQuery({ ...priceListQuery, notifyOnChangeProps: [] });
}
