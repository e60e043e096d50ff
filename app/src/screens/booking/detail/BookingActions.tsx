import type { Booking } from '@tuning/core/api/bookings';
import { isOpen } from '@tuning/core/bookingStates';
import { formatMoment, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOnline } from '../../../hooks/useOnline';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { confirm } from '../../../store/confirm';
import { toast, toastError } from '../../../store/toast';
import { BookAgainButton } from '../BookAgainButton';

const HALF = 'grow basis-[8.5rem]';

function CancelButton({ booking }: { booking: Booking }): ReactElement {
  const { id, serviceName, start, creditsAppliedCents, changeable } = booking;
  const cancel = useWrite('PATCH /bookings/:id/cancel', {
    onSuccess: () => toast(t('booking.cancel.done')),
    onError: toastError,
  });

  async function askAndCancel(): Promise<void> {
    const agreed = await confirm({
      title: t('booking.cancel.title'),
      message: t(creditsAppliedCents > 0 ? 'booking.cancel.messageWithCredits' : 'booking.cancel.message', {
        service: serviceName,
        time: formatMoment(start),
        amount: formatMoney(creditsAppliedCents),
      }),
      confirmLabel: t('booking.cancel.confirm'),
      cancelLabel: t('booking.cancel.keep'),
      danger: true,
    });
    if (agreed) cancel.mutate({ params: { id } });
  }

  return (
    <Button
      variant="danger"
      write="quiet"
      className={HALF}
      label={t('booking.cancel.button')}
      loading={cancel.isPending}
      disabled={!changeable}
      onPress={askAndCancel}
    />
  );
}

export function BookingActions({ booking }: { booking: Booking }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const { id, jobId, status, changeable } = booking;
  const open = isOpen(status);
  const upcoming = open && !jobId;
  const obstacle =
    upcoming && !changeable ? t('booking.detail.tooLate') : !online && t('common.offline.write');

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        {upcoming && <CancelButton booking={booking} />}
        {upcoming && (
          <Button
            variant="secondary"
            write="quiet"
            className={HALF}
            label={t('booking.reschedule.title')}
            disabled={!changeable}
            onPress={() => navigation.navigate('Reschedule', { bookingId: id })}
          />
        )}
        {jobId && (
          <Button
            variant={open ? 'primary' : 'secondary'}
            className={HALF}
            label={t(open ? 'booking.detail.follow' : 'booking.detail.viewJob')}
            onPress={() => navigation.navigate('Job', { jobId })}
          />
        )}
        {!open && <BookAgainButton write="quiet" className={HALF} booking={booking} />}
      </View>
      {obstacle && status !== 'in_progress' ? (
        <Text variant="secondary" className="text-center">
          {obstacle}
        </Text>
      ) : null}
    </>
  );
}
