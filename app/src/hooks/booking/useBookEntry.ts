import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { Availability } from '@tuning/core/api/availability';
import { dayOfInstant } from '@tuning/core/days';
import { monthOf } from '@tuning/core/months';
import { useCallback, useLayoutEffect } from 'react';
import { availabilityQuery } from '../../api/booking';
import { queryClient } from '../../api/queryClient';
import { t } from '../../i18n';
import type { ScreenProps, TabRoutes } from '../../navigation/types';
import { choose, editDraft, loseSlot, useBookingDraft, type BookingDraft } from '../../store/bookingDraft';

type BookParams = NonNullable<TabRoutes['Book']>;

function timeFrom({ day, slotId, soonest }: BookParams): BookingDraft {
  if (slotId) return { day, slot: undefined, seeking: { slotId } };
  if (!soonest) return day ? { day, slot: undefined, seeking: undefined } : {};
  // The soonest that is already known shows at once; looking it up corrects it if need be.
  const known = queryClient.getQueryData<Availability>(availabilityQuery().queryKey);
  return { day: undefined, slot: known?.soonest ?? undefined, seeking: {} };
}

function fillIn(params: BookParams): void {
  const draft = useBookingDraft.getState();
  const { carId = draft.carId, priceItemId = draft.priceItemId } = params;
  const sameWork = carId === draft.carId && priceItemId === draft.priceItemId;
  const quoteId = params.quoteId ?? (sameWork ? draft.quoteId : undefined);
  choose({ carId, priceItemId, quoteId, ...timeFrom(params) });
}

/** Looks up the time that a link asked for, or checks that the one in the draft is still free. */
export async function checkTime(): Promise<void> {
  const { day, slot, seeking, unanswered } = useBookingDraft.getState();
  if (unanswered || !(slot || seeking)) return;
  const query = availabilityQuery(day && monthOf(day));
  const month = await queryClient.fetchQuery({ ...query, staleTime: 0 }).catch(() => undefined);
  const latest = useBookingDraft.getState();
  if (latest.unanswered || latest.slot !== slot || latest.seeking !== seeking) return;
  if (!month) return editDraft({ seeking: undefined });

  const wantedId = seeking ? seeking.slotId : slot?.id;
  const slots = month.days.flatMap((calendarDay) => calendarDay.slots);
  const found = wantedId ? slots.find(({ id }) => id === wantedId) : month.soonest;
  if (found?.bookable) editDraft({ slot: found, day: dayOfInstant(found.start), seeking: undefined });
  else loseSlot(wantedId && t(found ? 'booking.flow.slotFilled' : 'booking.flow.slotGone'));
}

/** Takes what a link already knows into the draft, once, and leaves the rest of the draft as it is. */
export function useBookEntry(params: TabRoutes['Book']): void {
  const navigation = useNavigation<ScreenProps<'Book'>['navigation']>();

  useLayoutEffect(() => {
    if (!params || !Object.values(params).some(Boolean)) return;
    if (!useBookingDraft.getState().unanswered) fillIn(params);
    navigation.replaceParams({});
    void checkTime();
  }, [navigation, params]);

  useFocusEffect(useCallback(() => void checkTime(), []));
}
