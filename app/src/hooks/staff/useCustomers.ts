import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Customer } from '@tuning/core/api/customers';
import type { Page } from '@tuning/core/api/fields';
import { call } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useCustomerSearch(q: string): PagedQuery<Page<Customer>> {
  return usePagedQuery({
    queryKey: ['staff', 'search', q],
    fetchPage: (cursor) => call('GET /staff/customers', { query: { q, cursor } }),
    keepPrevious: true,
    meta: { persist: false },
  });
}

export function useCustomer(id: string): UseQueryResult<Customer> {
  return useQuery({
    queryKey: ['staff', 'customer', id],
    queryFn: () => call('GET /staff/customers/:id', { params: { id } }),
  });
}
