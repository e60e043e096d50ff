import { useQuery } from '@tanstack/react-query';
import { call } from '../../api/client';
import { t } from '../../i18n';
import { toast, toastError } from '../../store/toast';
import { useWrite } from '../useWrite';

interface HandOver {
  /** Known only on the screen that made it, as the server keeps no copy. */
  code: string | undefined;
  /** Set while a code is out. */
  expiresAt: string | undefined;
  making: boolean;
  make: () => void;
  withdraw: () => void;
}

export function useHandOver(id: string): HandOver {
  const input = { params: { id } };
  const live = useQuery({
    queryKey: ['handOver', id],
    queryFn: () => call('GET /cars/:id/hand-over', input),
    meta: { persist: false },
  });
  const offer = useWrite('POST /cars/:id/hand-over', { onError: toastError });
  const withdrawal = useWrite('DELETE /cars/:id/hand-over', {
    onError: toastError,
    onSuccess: () => {
      offer.reset();
      toast(t('garage.handOver.withdrawn'));
    },
  });
  return {
    code: offer.data?.code,
    expiresAt: offer.data?.expiresAt ?? live.data?.expiresAt ?? undefined,
    making: offer.isPending,
    make: () => offer.mutate(input),
    withdraw: () => withdrawal.mutate(input),
  };
}
