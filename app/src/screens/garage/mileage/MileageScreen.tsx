import type { Car } from '@tuning/core/api/cars';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useMileageHistory } from '../../../hooks/garage/useGarageLists';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { WithProfile } from '../WithProfile';
import { MileageChart } from './MileageChart';
import { ReadingDialog } from './ReadingDialog';
import { ReadingRow } from './ReadingRow';

function Mileage({ car }: { car: Car }): ReactElement {
  const history = useMileageHistory(car.id);
  const [adding, setAdding] = useState(false);
  const readings = history.data?.items ?? [];
  return (
    <Screen
      title={t('garage.odometer.title')}
      scroll={false}
      footer={
        car.state === 'active' && (
          <Button write icon="road" label={t('garage.odometer.update')} onPress={() => setAdding(true)} />
        )
      }
    >
      <PagedList
        query={history}
        header={<MileageChart name={car.name} readings={readings} />}
        renderItem={(reading, index) => (
          <ReadingRow car={car} reading={reading} before={readings[index + 1]} />
        )}
        empty={
          <EmptyState
            icon="road"
            title={t('garage.odometer.emptyTitle')}
            message={t('garage.odometer.emptyMessage')}
          />
        }
      />
      {adding && <ReadingDialog car={car} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

export function MileageScreen({ route }: ScreenProps<'Mileage'>): ReactElement {
  return (
    <WithProfile carId={route.params.carId} title={t('garage.odometer.title')}>
      {({ car }) => <Mileage car={car} />}
    </WithProfile>
  );
}
