import type { DayRange, HitBooking } from '@tuning/core/api/closures';
import type { Slot } from '@tuning/core/api/slots';
import { addDays, dayOfInstant } from '@tuning/core/days';
import { formatMoment } from '@tuning/core/format';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { t } from '../../../i18n';
import { toast } from '../../../store/toast';
import { BookingSummary } from '../booking/BookingSummary';
import { SlotSheet } from '../booking/SlotSheet';
import { FieldRow } from '../FieldRow';

interface HitBookingCardProps {
  booking: HitBooking;
  closing: DayRange;
  /** Where it will move to, or null to cancel it. */
  target: Slot | null;
  onChange: (target: Slot | null) => void;
}

export function HitBookingCard({ booking, closing, target, onChange }: HitBookingCardProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const named = (action: string): { label: string; spokenLabel: string } => ({
    label: action,
    spokenLabel: t('staff.action', { action, subject: booking.carPlate }),
  });

  function pick(slot: Slot): void {
    const day = dayOfInstant(slot.start);
    if (day >= closing.from && day <= closing.to)
      return toast(t('staff.closures.insideClosure'), { tone: 'bad' });
    onChange(slot);
    setPicking(false);
  }

  return (
    <Card>
      <BookingSummary booking={booking}>
        {target ? (
          <Badge
            tone="info"
            icon="exchange-alt"
            label={t('staff.closures.willMove', { time: formatMoment(target.start) })}
          />
        ) : (
          <Badge tone="bad" icon="times" label={t('staff.closures.willCancel')} />
        )}
      </BookingSummary>
      <FieldRow>
        <Button
          small
          variant="secondary"
          {...named(t('staff.closures.otherSlot'))}
          onPress={() => setPicking(true)}
        />
        {target && (
          <Button
            small
            variant="danger"
            {...named(t('staff.closures.cancelInstead'))}
            onPress={() => onChange(null)}
          />
        )}
      </FieldRow>
      {picking && (
        <SlotSheet
          title={t('staff.booking.move')}
          initialDay={target ? dayOfInstant(target.start) : addDays(closing.to, 1)}
          selectedId={target?.id}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
