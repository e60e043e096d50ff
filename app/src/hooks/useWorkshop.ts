import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Workshop } from '@tuning/core/api/workshop';
import { call } from '../api/client';

export const WORKSHOP_KEY = 'workshop';

/** The workshop's public details. It needs no session. */
export function useWorkshop(): UseQueryResult<Workshop> {
  return useQuery({ queryKey: [WORKSHOP_KEY], queryFn: () => call('GET /workshop'), staleTime: 60_000 });
}
