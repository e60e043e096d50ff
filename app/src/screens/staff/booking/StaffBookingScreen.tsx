import type { StaffBookingDetail } from '@tuning/core/api/staffBookings';
import { allowsAction, isOpen } from '@tuning/core/bookingStates';
import { formatHours, formatMoment, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingHistory } from '../../../components/booking/BookingHistory';
import { BookingStatusBadge } from '../../../components/booking/BookingStatusBadge';
import { categoryIcons } from '../../../components/booking/looks';
import { WorkshopTimeNote } from '../../../components/booking/WorkshopTimeNote';
import { Card, SectionCard } from '../../../components/Card';
import { BuildSheetView } from '../../../components/garage/BuildSheetView';
import { IconDisc } from '../../../components/Icon';
import { KeyValue } from '../../../components/KeyValue';
import { LinkRow } from '../../../components/LinkRow';
import { MediaStrip } from '../../../components/media/MediaStrip';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useStaffBooking } from '../../../hooks/staff/useDiary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { CustomerCard } from '../customers/CustomerCard';
import { dotted } from '../labels';
import { BookingChanges } from './BookingChanges';
import { NextSteps } from './NextSteps';

interface PartProps {
  booking: StaffBookingDetail;
}

function Heading({ booking }: PartProps): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-3 pb-1">
        <IconDisc name={categoryIcons[booking.category]} size={48} />
        <View className="flex-1 gap-1">
          <Text variant="subject" heading={2}>
            {booking.serviceName}
          </Text>
          <BookingStatusBadge status={booking.status} />
        </View>
      </View>
      <KeyValue label={t('staff.newBooking.car')} value={dotted(booking.carName, booking.carPlate)} />
      <KeyValue label={t('staff.booking.dropOff')} value={formatMoment(booking.start)} />
      <KeyValue label={t('staff.booking.work')} value={formatHours(booking.durationHours)} />
      {booking.readyBy !== null && isOpen(booking.status) && (
        <KeyValue label={t('staff.booking.readyBy')} value={formatMoment(booking.readyBy)} />
      )}
      {booking.billedCents !== null && (
        <KeyValue label={t('staff.booking.billed')} value={formatMoney(booking.billedCents)} />
      )}
      <WorkshopTimeNote at={booking.start} />
    </Card>
  );
}

function CarSection({ booking }: PartProps): ReactElement | null {
  const car = booking.customer.cars.find(({ id }) => id === booking.carId);
  if (!booking.build) return null;
  return (
    <SectionCard
      title={booking.carName}
      action={
        car && (
          <Text variant="secondary">{t('staff.customer.car', { year: car.year, hp: car.currentHp })}</Text>
        )
      }
    >
      <BuildSheetView build={booking.build} />
    </SectionCard>
  );
}

function Details({ booking }: PartProps): ReactElement {
  const navigation = useAppNavigation();
  const { jobId, note, photos } = booking;
  return (
    <>
      <Heading booking={booking} />
      <CustomerCard customer={booking.customer} linked />
      {jobId !== null && (
        <LinkRow
          icon="tools"
          tone="live"
          title={t('staff.booking.openJob')}
          onPress={() => navigation.navigate('Job', { jobId })}
        />
      )}
      {(note !== null || photos.length > 0) && (
        <SectionCard title={t('staff.booking.note')}>
          {note !== null && <Text selectable>{note}</Text>}
          {photos.length > 0 && <MediaStrip media={photos} />}
        </SectionCard>
      )}
      {allowsAction(booking.status, 'move') && <BookingChanges booking={booking} />}
      <CarSection booking={booking} />
      {isOpen(booking.status) && (
        <SectionCard title={t('staff.booking.price')}>
          <PriceBreakdown price={booking.price} discountPct={booking.discountPct} />
        </SectionCard>
      )}
      <BookingHistory history={booking.history} forStaff />
    </>
  );
}

export function StaffBookingScreen({ route }: ScreenProps<'StaffBooking'>): ReactElement {
  const query = useStaffBooking(route.params.bookingId);
  const open = query.data && isOpen(query.data.status) ? query.data : undefined;
  return (
    <Screen
      title={t('staff.booking.title')}
      onRefresh={query.refetch}
      footer={open && <NextSteps booking={open} />}
    >
      <QueryView query={query}>{(booking) => <Details booking={booking} />}</QueryView>
    </Screen>
  );
}
