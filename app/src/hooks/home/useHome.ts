import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Home } from '@tuning/core/api/home';
import { call } from '../../api/client';

export function useHome(): UseQueryResult<Home> {
  return useQuery({ queryKey: ['home'], queryFn: () => call('GET /home') });
}
