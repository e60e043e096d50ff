import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { WaitlistEntry } from '@tuning/core/api/waitlist';
import { call } from '../../api/client';
import { everyPage } from '../../api/everyPage';
import { t } from '../../i18n';
import { toast, toastError } from '../../store/toast';
import { useWrite, type Write } from '../useWrite';

export function useWaitlist(): UseQueryResult<WaitlistEntry[]> {
  return useQuery({
    queryKey: ['waitlist'],
    queryFn: () => everyPage((cursor) => call('GET /waitlist', { query: { cursor } })),
  });
}

export function useLeaveWaitlist(): Write<'DELETE /waitlist/:id'> {
  return useWrite('DELETE /waitlist/:id', {
    onSuccess: () => toast(t('booking.waitlist.left')),
    onError: toastError,
  });
}
