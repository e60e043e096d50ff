import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@tuning/core/api/fields';
import type { Quote, QuoteStatus, StaffQuote } from '@tuning/core/api/quotes';
import { MINUTE_MS } from '@tuning/core/timeLimits';
import { call } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useQuotes(): PagedQuery<Page<Quote>> {
  return usePagedQuery({
    queryKey: ['quotes'],
    fetchPage: (cursor) => call('GET /quotes', { query: { cursor } }),
  });
}

export function useQuote(id: string): UseQueryResult<Quote> {
  return useQuery({ queryKey: ['quotes', id], queryFn: () => call('GET /quotes/:id', { params: { id } }) });
}

export function useQuoteInbox(status: QuoteStatus): PagedQuery<Page<StaffQuote>> {
  return usePagedQuery({
    queryKey: ['staff', 'quotes', status],
    fetchPage: (cursor) => call('GET /staff/quotes', { query: { status, cursor } }),
    // Keeps the times waited true.
    refetchInterval: MINUTE_MS,
  });
}

export function useStaffQuote(id: string): UseQueryResult<StaffQuote> {
  return useQuery({
    queryKey: ['staff', 'quote', id],
    queryFn: () => call('GET /staff/quotes/:id', { params: { id } }),
  });
}
