import type { BookingDetail } from '@tuning/core/api/bookings';
import { isOpen } from '@tuning/core/bookingStates';
import type { ReactElement } from 'react';
import { hasStatus } from '../../api/errors';
import { BookingHistory } from '../../components/booking/BookingHistory';
import { WorkshopTimeNote } from '../../components/booking/WorkshopTimeNote';
import { SectionCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/LinkRow';
import { MediaStrip } from '../../components/media/MediaStrip';
import { PriceBreakdown } from '../../components/PriceBreakdown';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAvailability } from '../../hooks/booking/useAvailability';
import { useBooking, useListedBooking } from '../../hooks/booking/useBookings';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { CancelDeadline } from './CancelDeadline';
import { BookingActions } from './detail/BookingActions';
import { BookingHero } from './detail/BookingHero';
import { StatusCard } from './detail/StatusCard';
import { estimateLines } from './estimateLines';

function Details({ booking }: { booking: BookingDetail }): ReactElement {
  const { status, note, photos } = booking;
  const [estimate, estimateBasis] = estimateLines(booking.readyBy, booking.durationHours);
  return (
    <>
      <BookingHero booking={booking} />
      <StatusCard booking={booking} />
      {isOpen(status) && (
        <>
          <WorkshopTimeNote at={booking.start} />
          <Group>
            <LinkRow
              variant="row"
              icon="flag-checkered"
              tone="info"
              title={estimate}
              subtitle={estimateBasis}
            />
            {booking.changeable && <CancelDeadline at={booking.cancelDeadline} />}
          </Group>
          <SectionCard title={t('booking.summary.price')}>
            <PriceBreakdown
              price={booking.price}
              discountPct={booking.discountPct}
              workLabel={t(booking.quoteId ? 'booking.summary.quoted' : 'booking.summary.from')}
            />
            <Text variant="secondary">{t('booking.summary.indicative')}</Text>
          </SectionCard>
        </>
      )}
      {(note !== null || photos.length > 0) && (
        <SectionCard title={t('booking.summary.forWorkshop')}>
          {note ? <Text selectable>{note}</Text> : null}
          <MediaStrip media={photos} />
        </SectionCard>
      )}
      {booking.history.length > 0 && <BookingHistory history={booking.history} />}
    </>
  );
}

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactElement {
  const { bookingId } = route.params;
  const { data, error, refetch } = useBooking(bookingId);
  const listed = useListedBooking(bookingId);
  const query = { data: data ?? (error && error.kind !== 'http' ? listed : undefined), error, refetch };
  // Fetched ahead for Reschedule and "Book again".
  useAvailability();
  const booking = hasStatus(query.error, 404) ? undefined : query.data;
  return (
    <Screen
      title={t('booking.detail.title')}
      onRefresh={query.refetch}
      footer={booking && <BookingActions booking={booking} />}
    >
      <QueryView query={query}>{(loaded) => <Details booking={loaded} />}</QueryView>
    </Screen>
  );
}
