import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CarProfile } from '@tuning/core/api/garage';
import { call } from '../../api/client';
import { profileKey } from '../../api/garage';

export function useCarProfile(id: string): UseQueryResult<CarProfile> {
  return useQuery({
    queryKey: profileKey(id),
    queryFn: () => call('GET /cars/:id/profile', { params: { id } }),
    // What was stored ahead may be older than it looks.
    staleTime: 0,
  });
}
