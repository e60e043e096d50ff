import type { NewWaitlistEntry } from '@tuning/core/api/waitlist';
import type { ReactElement } from 'react';
import { SlotPicker } from '../../../components/booking/SlotPicker';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow';
import { useLeaveWaitlist, useWaitlist } from '../../../hooks/booking/useWaitlist';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { chooseSlot, useBookingDraft } from '../../../store/bookingDraft';
import { toastError } from '../../../store/toast';

function WaitlistOffer(wanted: NewWaitlistEntry): ReactElement {
  const waitlist = useWaitlist();
  const entry = waitlist.data?.find(({ day }) => day === wanted.day);
  const join = useWrite('POST /waitlist', { onSuccess: () => waitlist.refetch(), onError: toastError });
  const leave = useLeaveWaitlist();
  return (
    <Card outline={entry ? 'good' : 'neutral'} className="pt-1">
      <LinkRow
        variant="bare"
        icon={entry ? 'check' : 'bell'}
        tone={entry ? 'good' : 'accent'}
        title={t(entry ? 'booking.waitlist.joined' : 'booking.waitlist.dayFull')}
        subtitle={t('booking.waitlist.promise')}
      />
      <Button
        small
        write
        variant={entry ? 'secondary' : 'primary'}
        label={t(entry ? 'booking.waitlist.leave' : 'booking.waitlist.join')}
        loading={join.isPending || leave.isPending}
        onPress={() => (entry ? leave.mutate({ params: { id: entry.id } }) : join.mutate({ body: wanted }))}
      />
    </Card>
  );
}

interface TimeStepProps {
  flow: BookingFlow;
  onSlotsOutOfView: () => void;
}

export function TimeStep({ flow: { service, car, slot }, onSlotsOutOfView }: TimeStepProps): ReactElement {
  const day = useBookingDraft((draft) => draft.day);
  return (
    <SlotPicker
      key={day}
      initialDay={day}
      selectedId={slot?.id}
      onPick={chooseSlot}
      onSlotsOutOfView={onSlotsOutOfView}
      whenFull={(fullDay) => <WaitlistOffer day={fullDay} carId={car?.id} priceItemId={service?.id} />}
    />
  );
}
