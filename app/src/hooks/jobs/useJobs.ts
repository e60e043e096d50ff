import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@tuning/core/api/fields';
import type { CompletionTerms, Job } from '@tuning/core/api/jobs';
import type { StaffReview } from '@tuning/core/api/reviews';
import { call } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useJob(id: string): UseQueryResult<Job> {
  return useQuery({ queryKey: ['jobs', id], queryFn: () => call('GET /jobs/:id', { params: { id } }) });
}

export interface JobToComplete {
  job: Job;
  terms: CompletionTerms;
}

/** Never from a cache: a form that starts from old figures would write them back. */
export function useJobToComplete(id: string): UseQueryResult<JobToComplete> {
  return useQuery({
    queryKey: ['jobs', id, 'completion'],
    gcTime: 0,
    meta: { persist: false },
    queryFn: async () => {
      const [job, terms] = await Promise.all([
        call('GET /jobs/:id', { params: { id } }),
        call('GET /staff/jobs/:id/terms', { params: { id } }),
      ]);
      return { job, terms };
    },
  });
}

export function useReviews(): PagedQuery<Page<StaffReview>> {
  return usePagedQuery({
    queryKey: ['staff', 'reviews'],
    fetchPage: (cursor) => call('GET /staff/reviews', { query: { cursor } }),
  });
}
