import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BoardDay } from '@tuning/core/api/board';
import type { Page } from '@tuning/core/api/fields';
import type { RouteQuery } from '@tuning/core/api/routes';
import type { Overview } from '@tuning/core/api/staff';
import type { StaffBooking, StaffBookingDetail } from '@tuning/core/api/staffBookings';
import type { Day } from '@tuning/core/days';
import { call } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

/** A notice refreshes these at once. A colleague's changes send none, so they are polled for too. */
const refetchInterval = 30_000;

export function useOverview(): UseQueryResult<Overview> {
  return useQuery({
    queryKey: ['staff', 'overview'],
    queryFn: () => call('GET /staff/overview'),
    refetchInterval,
  });
}

export function useStaffBookings(filter: RouteQuery<'GET /staff/bookings'>): PagedQuery<Page<StaffBooking>> {
  return usePagedQuery({
    queryKey: ['staff', 'bookings', filter],
    fetchPage: (cursor) => call('GET /staff/bookings', { query: { ...filter, cursor } }),
    refetchInterval,
  });
}

export function useStaffBooking(id: string): UseQueryResult<StaffBookingDetail> {
  return useQuery({
    queryKey: ['staff', 'booking', id],
    queryFn: () => call('GET /staff/bookings/:id', { params: { id } }),
  });
}

export function useBoard(from: Day, days: number): UseQueryResult<BoardDay[]> {
  return useQuery({
    queryKey: ['staff', 'board', from, days],
    queryFn: async () => (await call('GET /staff/board', { query: { from, days } })).days,
    refetchInterval,
  });
}
