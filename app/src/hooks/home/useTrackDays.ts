import { useQuery, useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@tuning/core/api/fields';
import type { InterestedCustomer, TrackDay } from '@tuning/core/api/trackDays';
import { call } from '../../api/client';
import { toastError } from '../../store/toast';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useWrite } from '../useWrite';

const LIST_KEY = ['track-days'];
const keyOf = (id: string): string[] => ['track-day', id];

export function useTrackDays(): PagedQuery<Page<TrackDay>> {
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor) => call('GET /track-days', { query: { cursor } }),
  });
}

/** Starts from the list's copy, so that it opens at once, and offline too. */
export function useTrackDay(id: string): UseQueryResult<TrackDay> {
  const client = useQueryClient();
  return useQuery({
    queryKey: keyOf(id),
    queryFn: () => call('GET /track-days/:id', { params: { id } }),
    initialData: () =>
      client
        .getQueryData<InfiniteData<Page<TrackDay>>>(LIST_KEY)
        ?.pages.flatMap((page) => page.items)
        .find((listed) => listed.id === id),
    initialDataUpdatedAt: 0,
  });
}

export function useInterest({ id, interested }: TrackDay): { toggle: () => void; saving: boolean } {
  const client = useQueryClient();
  const options = {
    onSuccess: (answer: TrackDay) => client.setQueryData(keyOf(id), answer),
    onError: toastError,
  };
  const register = useWrite('PUT /track-days/:id/interest', options);
  const withdraw = useWrite('DELETE /track-days/:id/interest', options);
  return {
    toggle: () => (interested ? withdraw : register).mutate({ params: { id } }),
    saving: register.isPending || withdraw.isPending,
  };
}

export function useAllTrackDays(): PagedQuery<Page<TrackDay>> {
  return usePagedQuery({
    queryKey: ['staff', 'track-days'],
    fetchPage: (cursor) => call('GET /staff/track-days', { query: { cursor } }),
  });
}

export function useInterestedCustomers(id: string): PagedQuery<Page<InterestedCustomer>> {
  return usePagedQuery({
    queryKey: ['staff', 'track-days', id, 'interested'],
    fetchPage: (cursor) =>
      call('GET /staff/track-days/:id/interested', { params: { id }, query: { cursor } }),
    meta: { persist: false },
  });
}
