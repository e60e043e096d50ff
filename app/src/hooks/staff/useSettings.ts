import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Closure, DayRange, HitBooking } from '@tuning/core/api/closures';
import type { PriceItem } from '@tuning/core/api/priceItems';
import type { Slot } from '@tuning/core/api/slots';
import type { TeamMember } from '@tuning/core/api/staff';
import type { SavedSettings } from '@tuning/core/api/workshopSettings';
import type { Day } from '@tuning/core/days';
import { everyPage } from '../../api/everyPage';
import { call } from '../../api/client';

/** Null before set-up. */
export function useSettings(): UseQueryResult<SavedSettings | null> {
  return useQuery({
    queryKey: ['staff', 'settings'],
    queryFn: async () => (await call('GET /staff/workshop')).settings,
  });
}

export function useAllPriceItems(): UseQueryResult<PriceItem[]> {
  return useQuery({
    queryKey: ['staff', 'price-items'],
    queryFn: () => everyPage((cursor) => call('GET /staff/price-items', { query: { cursor } })),
  });
}

export function useSlotsOn(date: Day): UseQueryResult<Slot[]> {
  return useQuery({
    queryKey: ['staff', 'slots', date],
    queryFn: async () => (await call('GET /slots', { query: { date } })).items,
    meta: { persist: false },
  });
}

export function useClosures(): UseQueryResult<Closure[]> {
  return useQuery({
    queryKey: ['staff', 'closures'],
    queryFn: async () => (await call('GET /staff/closures')).items,
  });
}

export function useClosurePreview(range: DayRange, enabled: boolean): UseQueryResult<HitBooking[]> {
  return useQuery({
    queryKey: ['staff', 'closure-preview', range],
    queryFn: async () => (await call('GET /staff/closures/preview', { query: range })).items,
    enabled,
    staleTime: 0,
    meta: { persist: false },
  });
}

export function useTeam(): UseQueryResult<TeamMember[]> {
  return useQuery({
    queryKey: ['staff', 'team'],
    queryFn: () => everyPage((cursor) => call('GET /staff/team', { query: { cursor } })),
  });
}
