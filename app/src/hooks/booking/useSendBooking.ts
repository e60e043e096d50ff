import type { RouteBody } from '@tuning/core/api/routes';
import { isRefusal, type ApiError } from '../../api/errors';
import { refreshQueries } from '../../api/queryClient';
import { haptics } from '../../services/haptics';
import { randomId } from '../../services/randomId';
import { clearDraft, editDraft, loseSlot, useBookingDraft } from '../../store/bookingDraft';
import { useAppNavigation, useOpenTab } from '../useAppNavigation';
import { useWrite } from '../useWrite';
import { checkTime } from './useBookEntry';

function takeRefusal({ code, status, message }: ApiError): void {
  editDraft({ unanswered: undefined, problem: message });
  if (code.includes('slot')) loseSlot(message);
  if (code === 'quote_not_open') editDraft({ quoteId: undefined });
  // A conflict refreshes everything by itself. Any other refusal also means that the summary was out of date.
  if (status === 409) return;
  refreshQueries();
  void checkTime();
}

interface SendBooking {
  send: (body: RouteBody<'POST /bookings'>) => void;
  sending: boolean;
}

export function useSendBooking(): SendBooking {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const write = useWrite('POST /bookings', {
    idempotencyKey: () => useBookingDraft.getState().requestKey,
    onSuccess({ id }) {
      haptics.success();
      // Going back from the new booking leads to Home, which shows it, and not to an empty first step.
      openTab('Home');
      navigation.navigate('Booking', { bookingId: id });
      clearDraft();
    },
    onError(error) {
      haptics.failure();
      if (isRefusal(error)) takeRefusal(error);
    },
  });
  return {
    sending: write.isPending,
    send(body) {
      const { unanswered, requestKey } = useBookingDraft.getState();
      editDraft({ unanswered: body, requestKey: unanswered ? requestKey : randomId(), problem: undefined });
      write.mutate({ body });
    },
  };
}
