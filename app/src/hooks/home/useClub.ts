import type { RouteResponse } from '@tuning/core/api/routes';
import { call } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useWallet(): PagedQuery<RouteResponse<'GET /wallet'>> {
  return usePagedQuery({
    queryKey: ['wallet'],
    fetchPage: (cursor) => call('GET /wallet', { query: { cursor } }),
  });
}

export function useReferrals(): PagedQuery<RouteResponse<'GET /referrals'>> {
  return usePagedQuery({
    queryKey: ['referrals'],
    fetchPage: (cursor) => call('GET /referrals', { query: { cursor } }),
  });
}
