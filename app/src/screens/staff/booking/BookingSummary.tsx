import type { StaffBooking } from '@tuning/core/api/staffBookings';
import { dayOfInstant, formatDayAs } from '@tuning/core/days';
import { formatHours, formatMoney, formatTime } from '@tuning/core/format';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { statusLooks } from '../../../components/booking/looks';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useToday';
import { tintClass } from '../../../theme/tones';
import { cx } from '../../../utils/cx';
import { dotted, nameOrFormer } from '../labels';

/** When, what, which car and whose. It opens the booking. */
export function BookingSummary({
  booking,
  children,
}: PropsWithChildren<{ booking: StaffBooking }>): ReactElement {
  const navigation = useAppNavigation();
  const { tone } = statusLooks[booking.status];
  const day = dayOfInstant(booking.start);
  const year = formatDayAs(day, 'YYYY');
  const inEarlierYear = year < formatDayAs(useToday(), 'YYYY');
  return (
    <Tappable
      onPress={() => navigation.navigate('StaffBooking', { bookingId: booking.id })}
      className="flex-row items-center gap-3 rounded-card"
    >
      <View className={cx('min-w-[4rem] items-center rounded-input px-1.5 py-1.5', tintClass[tone])}>
        <Text variant="label" tone={tone}>
          {formatDayAs(day, 'ddd')}
        </Text>
        <Text variant="row">{formatDayAs(day, 'D MMM')}</Text>
        <Text variant="secondary" tone="neutral">
          {inEarlierYear ? year : formatTime(booking.start)}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="title">{booking.serviceName}</Text>
        <Text>{dotted(booking.carName, booking.carPlate)}</Text>
        <Text variant="secondary">
          {dotted(
            nameOrFormer(booking.customerName),
            formatHours(booking.durationHours),
            formatMoney(booking.billedCents ?? booking.price.finalAmountCents),
          )}
        </Text>
        {children}
      </View>
      <Icon name="chevron-right" size={12} tone="muted" />
    </Tappable>
  );
}
