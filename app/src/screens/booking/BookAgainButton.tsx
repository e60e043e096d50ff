import type { Booking } from '@tuning/core/api/bookings';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';

/** Leads to a summary with the same service and car, in the soonest slot. */
export function BookAgainButton({
  booking,
  ...look
}: Partial<ButtonProps> & { booking: Booking }): ReactElement {
  const openTab = useOpenTab();
  const { priceItemId, carId, quoteId, status } = booking;
  // A quote is open again once its booking is cancelled or rejected, and is used up by a job.
  const openQuoteId = (status !== 'completed' && quoteId) || undefined;
  return (
    <Button
      write
      icon="redo-alt"
      label={t('booking.detail.again')}
      onPress={() =>
        openTab('Book', { priceItemId, carId: carId ?? undefined, quoteId: openQuoteId, soonest: true })
      }
      {...look}
    />
  );
}
