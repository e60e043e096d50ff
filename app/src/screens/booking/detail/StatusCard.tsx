import type { Booking } from '@tuning/core/api/bookings';
import { formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { statusLooks } from '../../../components/booking/looks';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n';

function meaningOf({
  status,
  rejectReason,
  cancelReason,
  creditsAppliedCents,
  billedCents,
}: Booking): string {
  if (status === 'completed') return t('booking.detail.billed', { amount: formatMoney(billedCents ?? 0) });
  const reason = rejectReason ?? cancelReason;
  const meaning = reason ? t('booking.detail.reason', { reason }) : t(`booking.detail.meaning.${status}`);
  const refunded = creditsAppliedCents > 0 && (status === 'rejected' || status === 'cancelled');
  return refunded
    ? `${meaning}\n${t('booking.detail.refunded', { amount: formatMoney(creditsAppliedCents) })}`
    : meaning;
}

/** The status, and what it means for the customer. */
export function StatusCard({ booking }: { booking: Booking }): ReactElement {
  const { status } = booking;
  return (
    <Notice {...statusLooks[status]} title={t(`booking.status.${status}`)} message={meaningOf(booking)} />
  );
}
