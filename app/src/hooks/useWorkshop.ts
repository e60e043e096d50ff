import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Workshop } from '@tuning/core/api/workshop';
import { call } from '../api/client';

export const WORKSHOP_KEY = 'workshop';

export const workshopQuery = queryOptions({
  queryKey: [WORKSHOP_KEY],
  queryFn: () => call('GET /workshop'),
  staleTime: 60_000,
});

/** The workshop's public details. It needs no session. */
export function useWorkshop(): UseQueryResult<Workshop> {
  return useQuery(workshopQuery);
}
