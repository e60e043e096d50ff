import type { Booking } from '@tuning/core/api/bookings';
import type { Slot } from '@tuning/core/api/slots';
import { dayOfInstant } from '@tuning/core/days';
import { formatMoment } from '@tuning/core/format';
import { useState, type ReactElement } from 'react';
import { Group } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import { askIfOverfull } from '../../../hooks/staff/askIfOverfull';
import { useOverview } from '../../../hooks/staff/useDiary';
import { useOnline } from '../../../hooks/useOnline';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { confirm } from '../../../store/confirm';
import { toast, toastError } from '../../../store/toast';
import { ReasonDialog } from './ReasonDialog';
import { SlotSheet } from './SlotSheet';

/** Move, cancel, and once its time has come, no-show. */
export function BookingChanges({ booking }: { booking: Booking }): ReactElement {
  const params = { id: booking.id };
  const [open, setOpen] = useState<'move' | 'cancel'>();
  const close = (): void => setOpen(undefined);
  const now = useOverview().data?.now;
  const due = now !== undefined && Date.parse(now) >= Date.parse(booking.start);
  const row = { variant: 'row', disabled: !useOnline() } as const;
  const move = useWrite('PATCH /staff/bookings/:id/move', {
    onSuccess: ({ start }) => {
      close();
      toast(t('staff.booking.moved', { time: formatMoment(start) }));
    },
  });
  const cancel = useWrite('PATCH /staff/bookings/:id/cancel', {
    onSuccess: () => toast(t('staff.reason.cancel.done')),
    onError: toastError,
  });

  async function moveTo(slot: Slot): Promise<void> {
    const agreed = await confirm({
      title: t('staff.booking.moveQuestion'),
      message: t('staff.booking.moveDetail', {
        from: formatMoment(booking.start),
        to: formatMoment(slot.start),
      }),
      confirmLabel: t('staff.booking.moveConfirm'),
    });
    if (agreed)
      await askIfOverfull((query) => move.mutateAsync({ params, query, body: { slotId: slot.id } })).catch(
        toastError,
      );
  }

  async function markNoShow(): Promise<void> {
    const agreed = await confirm({
      title: t('staff.booking.noShowReason'),
      message: t('staff.booking.noShowQuestion'),
      confirmLabel: t('staff.booking.noShow'),
      cancelLabel: t('staff.booking.keep'),
      danger: true,
    });
    if (agreed) cancel.mutate({ params, body: { reason: t('staff.booking.noShowReason') } });
  }

  return (
    <>
      <Group>
        <LinkRow
          {...row}
          icon="exchange-alt"
          tone="info"
          title={t('staff.booking.move')}
          onPress={() => setOpen('move')}
        />
        {due && (
          <LinkRow
            {...row}
            icon="user-slash"
            tone="bad"
            title={t('staff.booking.noShow')}
            onPress={markNoShow}
          />
        )}
        <LinkRow
          {...row}
          icon="times"
          tone="bad"
          title={t('staff.booking.cancel')}
          onPress={() => setOpen('cancel')}
        />
      </Group>
      {open === 'move' && (
        <SlotSheet
          title={t('staff.booking.move')}
          currentId={booking.slotId}
          initialDay={dayOfInstant(booking.start)}
          onPick={moveTo}
          onClose={close}
        />
      )}
      {open === 'cancel' && <ReasonDialog action="cancel" bookingId={booking.id} onClose={close} />}
    </>
  );
}
