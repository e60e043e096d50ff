import type { Customer } from '@tuning/core/api/customers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import { openPhone } from '../../../services/otherApps';
import { toast } from '../../../store/toast';
import { nameOrFormer } from '../labels';

export function CustomerLines({ customer }: { customer: Customer }): ReactElement {
  const name = nameOrFormer(customer.name);
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Avatar name={name} tier={customer.tier} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="title" className="shrink">
            {name}
          </Text>
          {customer.tier !== 'standard' && (
            <Badge tone="accent" icon="crown" label={t(`common.tiers.${customer.tier}`)} />
          )}
          {!customer.registered && customer.name !== '' && <Badge label={t('staff.customer.noAccount')} />}
        </View>
        {customer.phone !== null && <Text>{customer.phone}</Text>}
        {customer.email !== null && <Text variant="secondary">{customer.email}</Text>}
      </View>
    </View>
  );
}

async function callCustomer(phone: string): Promise<void> {
  if (!(await openPhone(phone))) toast(t('booking.cannotCall', { phone }), { tone: 'info' });
}

/** Who it is and how to reach them. With `linked` it opens their page. */
export function CustomerCard({ customer, linked }: { customer: Customer; linked?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { id, name, phone } = customer;
  const lines = <CustomerLines customer={customer} />;
  return (
    <Card className="flex-row items-center">
      {linked && name !== '' ? (
        <Tappable
          className="flex-1 rounded-card"
          onPress={() => navigation.navigate('StaffCustomer', { customerId: id })}
        >
          {lines}
        </Tappable>
      ) : (
        <View className="flex-1">{lines}</View>
      )}
      {phone !== null && (
        <IconButton
          icon="phone-alt"
          tone="good"
          className="bg-good/10"
          label={t('staff.customer.call', { name })}
          onPress={() => callCustomer(phone)}
        />
      )}
    </Card>
  );
}
