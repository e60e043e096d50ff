import type { Booking } from '@tuning/core/api/bookings';
import { isOpen } from '@tuning/core/bookingStates';
import { formatDate, formatMoment, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingStatusBadge } from '../../components/booking/BookingStatusBadge';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { BookAgainButton } from './BookAgainButton';

export function BookingCard({ booking }: { booking: Booking }): ReactElement {
  const navigation = useAppNavigation();
  const { id, start, status, serviceName, carName } = booking;
  const open = isOpen(status);
  const cents = open ? booking.price.dueCents : booking.billedCents;
  return (
    <Card flush>
      <Tappable
        onPress={() => navigation.navigate('Booking', { bookingId: id })}
        className="flex-row items-center gap-3 rounded-card p-3.5"
      >
        <DateTile at={start} tone={open ? 'accent' : 'neutral'} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="title" className="shrink">
              {serviceName}
            </Text>
            {cents !== null && (
              <Text variant="row" tone="accent">
                {formatMoney(cents)}
              </Text>
            )}
          </View>
          <Text tone="muted">{carName}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text tone="muted">{open ? formatMoment(start) : formatDate(start)}</Text>
            <BookingStatusBadge status={status} />
          </View>
        </View>
        <Icon name="chevron-right" size={12} tone="muted" />
      </Tappable>
      {!open && (
        <BookAgainButton
          small
          write="quiet"
          variant="ghost"
          className="border-t border-line"
          booking={booking}
          spokenLabel={t('booking.list.again', { service: serviceName, car: carName })}
        />
      )}
    </Card>
  );
}
