import type { Customer } from '@tuning/core/api/customers';
import { formatMoney } from '@tuning/core/format';
import { useState, type ReactElement } from 'react';
import { BookingStatusBadge } from '../../../components/booking/BookingStatusBadge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Group, GroupLabel } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { LinkRow } from '../../../components/LinkRow';
import { PagedList } from '../../../components/PagedList';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { StatTile, TileRow } from '../../../components/StatTile';
import { Text } from '../../../components/Text';
import { useCustomer } from '../../../hooks/staff/useCustomers';
import { useStaffBookings } from '../../../hooks/staff/useDiary';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { BookingSummary } from '../booking/BookingSummary';
import { dotted } from '../labels';
import { CallerDialog } from './CallerDialog';
import { CustomerCard } from './CustomerCard';

function Profile({ customer }: { customer: Customer }): ReactElement {
  return (
    <>
      <CustomerCard customer={customer} />
      <TileRow>
        <StatTile
          label={t('staff.customer.spend')}
          value={formatMoney(customer.lifetimeSpendCents)}
          tone="accent"
        />
        <StatTile label={t('staff.customer.credits')} value={formatMoney(customer.walletCents)} />
      </TileRow>
      {customer.cars.length > 0 && (
        <Group>
          {customer.cars.map(({ id, name, plate, year, currentHp: hp }) => (
            <LinkRow
              key={id}
              variant="row"
              icon="car-side"
              title={name}
              subtitle={dotted(plate, t('staff.customer.car', { year, hp }))}
            />
          ))}
        </Group>
      )}
      <GroupLabel>{t('staff.customer.bookings')}</GroupLabel>
    </>
  );
}

export function CustomerScreen({ route, navigation }: ScreenProps<'StaffCustomer'>): ReactElement {
  const { customerId } = route.params;
  const query = useCustomer(customerId);
  const bookings = useStaffBookings({ customerId });
  const [editing, setEditing] = useState(false);
  const customer = query.data;

  return (
    <Screen
      title={t('staff.customer.title')}
      scroll={false}
      actions={
        customer?.registered === false && (
          <IconButton write icon="pen" label={t('staff.caller.edit')} onPress={() => setEditing(true)} />
        )
      }
      footer={
        customer && (
          <Button
            icon="calendar-plus"
            label={t('staff.newBooking.title')}
            onPress={() => navigation.navigate('StaffNewBooking', { customerId })}
          />
        )
      }
    >
      <PagedList
        query={bookings}
        header={<QueryView query={query}>{(loaded) => <Profile customer={loaded} />}</QueryView>}
        empty={customer && <Text tone="muted">{t('staff.customer.noBookings')}</Text>}
        renderItem={(booking) => (
          <Card>
            <BookingSummary booking={booking}>
              <BookingStatusBadge status={booking.status} />
            </BookingSummary>
          </Card>
        )}
      />
      {editing && <CallerDialog caller={customer} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
