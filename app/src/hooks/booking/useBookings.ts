import { useQuery, type UseQueryResult } from '@tanstack/react-query';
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
