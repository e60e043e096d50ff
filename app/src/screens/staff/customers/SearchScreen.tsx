import type { Customer } from '@tuning/core/api/customers';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useCustomerSearch } from '../../../hooks/staff/useCustomers';
import { useSettled } from '../../../hooks/useSettled';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { dotted } from '../labels';
import { CallerDialog } from './CallerDialog';
import { CustomerLines } from './CustomerCard';

const SHORTEST_SEARCH = 2;
const LONGEST_SEARCH = 80;

function Results({ text, onOpen }: { text: string; onOpen: (customer: Customer) => void }): ReactElement {
  return (
    <PagedList
      query={useCustomerSearch(text)}
      empty={
        <EmptyState
          icon="user-slash"
          title={t('staff.search.noneTitle')}
          message={t('staff.search.noneMessage')}
        />
      }
      renderItem={(customer) => (
        <Card onPress={() => onOpen(customer)}>
          <CustomerLines customer={customer} />
          {customer.cars.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5">
              {customer.cars.map((car) => (
                <Badge key={car.id} icon="car-side" tone="info" label={dotted(car.plate, car.name)} />
              ))}
            </View>
          )}
        </Card>
      )}
    />
  );
}

export function SearchScreen({ route, navigation }: ScreenProps<'StaffSearch'>): ReactElement {
  const toBook = route.params?.to === 'book';
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const text = useSettled(typed.trim().slice(0, LONGEST_SEARCH));
  const book = ({ id }: Customer): void => navigation.replace('StaffNewBooking', { customerId: id });
  const show = ({ id }: Customer): void => navigation.navigate('StaffCustomer', { customerId: id });

  return (
    <Screen
      title={t(toBook ? 'staff.newBooking.title' : 'staff.search.title')}
      scroll={false}
      top={<SearchField label={t('staff.search.field')} value={typed} onChangeText={setTyped} autoFocus />}
      footer={
        <Button
          icon="user-plus"
          variant={toBook ? 'primary' : 'secondary'}
          label={t('staff.caller.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      {text.length < SHORTEST_SEARCH ? (
        <EmptyState
          icon="search"
          title={t('staff.search.startTitle')}
          message={t('staff.search.startMessage')}
        />
      ) : (
        <Results text={text} onOpen={toBook ? book : show} />
      )}
      {adding && <CallerDialog onSaved={book} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
