import type { Booking } from '@tuning/core/api/bookings';
import { formatMoment } from '@tuning/core/format';
import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '../../../components/Button';
import { askIfOverfull } from '../../../hooks/staff/askIfOverfull';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { haptics } from '../../../services/haptics';
import { toast, toastError } from '../../../store/toast';
import { FieldRow } from '../FieldRow';
import { dotted } from '../labels';
import { ReasonDialog } from './ReasonDialog';

interface NextStepsProps {
  booking: Booking;
  /** In a list, where each button must say which booking it is for. */
  inList?: boolean;
}

/** What moves an open booking on: confirm or reject, then start, then update or complete. */
export function NextSteps({ booking, inList = false }: NextStepsProps): ReactElement {
  const { status, jobId } = booking;
  const params = { id: booking.id };
  const navigation = useAppNavigation();
  const [rejecting, setRejecting] = useState(false);
  const confirm = useWrite('PATCH /staff/bookings/:id/confirm', {
    onSuccess: ({ start }) => {
      haptics.success();
      toast(t('staff.booking.confirmed', { time: formatMoment(start) }));
    },
  });
  const start = useWrite('PATCH /staff/bookings/:id/start', {
    onSuccess: () => toast(t('staff.booking.started')),
    onError: toastError,
  });

  const step = (
    name: 'confirm' | 'reject' | 'start' | 'postUpdate' | 'complete',
    props: Omit<ButtonProps, 'label'>,
  ): ReactElement => {
    const action = t(`staff.booking.${name}`);
    const subject = dotted(booking.serviceName, booking.carPlate);
    return (
      <Button
        small={inList}
        label={action}
        spokenLabel={inList ? t('staff.action', { action, subject }) : action}
        {...props}
      />
    );
  };

  return (
    <>
      <FieldRow>
        {status === 'requested' &&
          step('reject', { variant: 'secondary', write: 'quiet', onPress: () => setRejecting(true) })}
        {status === 'requested' &&
          step('confirm', {
            icon: 'check',
            write: true,
            loading: confirm.isPending,
            onPress: () =>
              void askIfOverfull((query) => confirm.mutateAsync({ params, query })).catch(toastError),
          })}
        {status === 'confirmed' &&
          step('start', {
            icon: 'play',
            variant: inList ? 'secondary' : 'primary',
            write: true,
            loading: start.isPending,
            onPress: () => start.mutate({ params }),
          })}
        {jobId !== null &&
          step('postUpdate', {
            icon: 'camera',
            variant: 'secondary',
            onPress: () => navigation.navigate('PostUpdate', { jobId }),
          })}
        {jobId !== null &&
          step('complete', {
            icon: 'flag-checkered',
            onPress: () => navigation.navigate('CompleteJob', { jobId }),
          })}
      </FieldRow>
      {rejecting && (
        <ReasonDialog action="reject" bookingId={booking.id} onClose={() => setRejecting(false)} />
      )}
    </>
  );
}
