import type { RouteResponse } from '@tuning/core/api/routes';
import { call } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useArchivedCars(): PagedQuery<RouteResponse<'GET /cars'>> {
  return usePagedQuery({
    queryKey: ['archivedCars'],
    fetchPage: (cursor) => call('GET /cars', { query: { cursor, archived: true } }),
  });
}

export function useMileageHistory(id: string): PagedQuery<RouteResponse<'GET /cars/:id/odometer'>> {
  return usePagedQuery({
    queryKey: ['mileage', id],
    fetchPage: (cursor) => call('GET /cars/:id/odometer', { params: { id }, query: { cursor } }),
  });
}
