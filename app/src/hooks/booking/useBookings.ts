import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Booking, BookingDetail } from '@tuning/core/api/bookings';
import type { Page } from '@tuning/core/api/fields';
import { call } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useBookings(when: 'upcoming' | 'past'): PagedQuery<Page<Booking>> {
  return usePagedQuery({
    queryKey: ['bookings', when],
    fetchPage: (cursor) => call('GET /bookings', { query: { when, cursor } }),
  });
}

export function useBooking(id: string): UseQueryResult<BookingDetail> {
  return useQuery({
    queryKey: ['booking', id],
    queryFn: () => call('GET /bookings/:id', { params: { id } }),
  });
}

/** What the newest stored list knows of a booking, to read while the server cannot be reached. */
export function useListedBooking(id: string): BookingDetail | undefined {
  const client = useQueryClient();
  const loadedAt = (key: QueryKey): number => client.getQueryState(key)?.dataUpdatedAt ?? 0;
  const listed = client
    .getQueriesData<InfiniteData<Page<Booking>>>({ queryKey: ['bookings'] })
    .sort(([a], [b]) => loadedAt(b) - loadedAt(a))
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((booking) => booking.id === id);
  return listed && { ...listed, readyBy: null, photos: [], history: [] };
}
