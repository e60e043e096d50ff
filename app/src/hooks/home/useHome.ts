import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Home } from '@tuning/core/api/home';
import { call } from '../../api/client';

export const homeQuery = queryOptions({ queryKey: ['home'], queryFn: () => call('GET /home') });

export function useHome(): UseQueryResult<Home> {
  return useQuery(homeQuery);
}
