import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BookEntry, BookFilter, BookPage } from '@tuning/core/api/serviceBook';
import { call } from '../../api/client';
import { useCarProfile } from '../garage/useCarProfile';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { excerptOf, filterSavedBook, isFiltered, useSavedBook } from './savedBook';

interface ServiceBook {
  /** What the filter lets through. */
  list: Pick<
    PagedQuery<BookPage>,
    'data' | 'error' | 'loadMore' | 'isFetchingNextPage' | 'isFetchNextPageError'
  > & {
    refetch: () => unknown;
  };
  /** The totals of the whole book. */
  whole: Pick<BookPage, 'totals' | 'years'> | undefined;
  /** Set while the list comes from a saved copy that stops short of the oldest entries: how many it holds. */
  savedOnly: number | undefined;
}

export function useServiceBook(id: string, filter: BookFilter): ServiceBook {
  const unfiltered = !isFiltered(filter);
  const saved = useSavedBook(id);
  const live = usePagedQuery({
    queryKey: ['serviceBook', id, filter],
    fetchPage: (cursor) =>
      call('GET /cars/:id/service-book', { params: { id }, query: { ...filter, cursor } }),
    keepPrevious: true,
    meta: { persist: false },
  });
  const cutOff = live.error !== null && live.error.kind !== 'http';
  // A book that was never opened on this device still has the few entries that came with its car.
  const newest = useCarProfile(id).data?.entries ?? [];
  const copy = saved.data ?? (cutOff && newest.length > 0 ? excerptOf(newest) : undefined);
  const savedReachesFurther =
    cutOff && unfiltered && (saved.data?.items.length ?? 0) > (live.data?.items.length ?? 0);
  const standIn = (!live.data || savedReachesFurther) && copy ? filterSavedBook(copy, filter) : undefined;
  return {
    list: {
      ...live,
      data: standIn ?? live.data,
      isFetchNextPageError: live.isFetchNextPageError && !standIn,
      refetch: () => Promise.all([live.refetch(), saved.refetch()]),
    },
    whole: unfiltered && !live.isPlaceholderData ? (live.data ?? saved.data) : saved.data,
    savedOnly: standIn && cutOff && (standIn.nextCursor || !saved.data) ? copy?.items.length : undefined,
  };
}

export function useEntry(id: string, entryId: string): UseQueryResult<BookEntry> {
  return useQuery({
    queryKey: ['bookEntry', id, entryId],
    queryFn: () => call('GET /cars/:id/service-book/:entryId', { params: { id, entryId } }),
    // A form takes its values once, so it must never start from an older copy.
    gcTime: 0,
    meta: { persist: false },
  });
}
