import type { Slot } from '@tuning/core/api/slots';
import { dayOfInstant } from '@tuning/core/days';
import { formatMoment } from '@tuning/core/format';
import { leavesCancelNotice } from '@tuning/core/timeLimits';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { isRefusal } from '../../api/errors';
import { SlotPicker } from '../../components/booking/SlotPicker';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBooking } from '../../hooks/booking/useBookings';
import { useServerNow } from '../../hooks/booking/useServerNow';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { toast } from '../../store/toast';

export function RescheduleScreen({ route, navigation }: ScreenProps<'Reschedule'>): ReactElement {
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const now = useServerNow();
  const [slot, setSlot] = useState<Slot>();
  const scroll = useRef<ScrollView>(null);
  const move = useWrite('PATCH /bookings/:id/reschedule', {
    onSuccess({ start }) {
      toast(t('booking.reschedule.done', { time: formatMoment(start) }));
      navigation.popTo('Booking', { bookingId });
    },
    onError: (error) => isRefusal(error) && setSlot(undefined),
  });
  const final = slot && !leavesCancelNotice(Date.parse(slot.start), now);

  function pick(picked: Slot): void {
    move.reset();
    setSlot(picked);
  }

  const footer = query.data?.changeable && (
    <>
      {move.error && (
        <Notice
          tone="bad"
          title={isRefusal(move.error) ? t('booking.reschedule.kept') : undefined}
          message={move.error.message}
        />
      )}
      {final && <Notice icon="lock" message={t('booking.summary.final')} />}
      <Button
        write
        label={
          slot
            ? t('booking.reschedule.moveTo', { time: formatMoment(slot.start) })
            : t('booking.reschedule.choose')
        }
        disabled={!slot}
        loading={move.isPending}
        onPress={() => slot && move.mutate({ params: { id: bookingId }, body: { slotId: slot.id } })}
      />
    </>
  );

  return (
    <Screen title={t('booking.reschedule.title')} footer={footer} scrollRef={scroll}>
      <QueryView query={query}>
        {({ changeable, serviceName, start, slotId }) =>
          changeable ? (
            <>
              <Text tone="muted">
                {t('booking.reschedule.terms', { service: serviceName, time: formatMoment(start) })}
              </Text>
              <SlotPicker
                initialDay={dayOfInstant(start)}
                currentId={slotId}
                selectedId={slot?.id}
                onPick={pick}
                onSlotsOutOfView={() => scroll.current?.scrollToEnd()}
              />
            </>
          ) : (
            <EmptyState
              icon="lock"
              title={t('booking.reschedule.closed')}
              message={t('booking.detail.tooLate')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
