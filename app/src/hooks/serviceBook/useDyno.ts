import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Dyno } from '@tuning/core/api/dyno';
import { call } from '../../api/client';

export function useDyno(id: string): UseQueryResult<Dyno> {
  return useQuery({ queryKey: ['dyno', id], queryFn: () => call('GET /jobs/:id/dyno', { params: { id } }) });
}
