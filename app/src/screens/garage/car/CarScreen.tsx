import type { CarProfile } from '@tuning/core/api/garage';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useCarProfile } from '../../../hooks/garage/useCarProfile';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { RecentEntries } from '../../serviceBook/RecentEntries';
import { DueSection } from '../due/DueSection';
import { BuildSection } from './BuildSection';
import { CarDetails } from './CarDetails';
import { CarStatus, CarSummary } from './CarSummary';
import { ManageCar } from './ManageCar';
import { PowerSection } from './PowerSection';
import { QuickActions } from './QuickActions';

function Sections({ car, power, build, due, entries }: CarProfile): ReactElement {
  const inGarage = car.state === 'active';
  return (
    <>
      <CarSummary car={car} />
      <CarStatus car={car} />
      {inGarage && <QuickActions car={car} />}
      <PowerSection points={power} />
      {inGarage && <DueSection car={car} items={due} />}
      <BuildSection car={car} build={build} />
      <RecentEntries car={car} entries={entries} />
      <CarDetails car={car} />
      <ManageCar car={car} />
    </>
  );
}

export function CarScreen({ route, navigation }: ScreenProps<'Car'>): ReactElement {
  const { carId } = route.params;
  const query = useCarProfile(carId);
  const car = query.data?.car;
  return (
    <Screen
      title={car?.name ?? t('garage.car.title')}
      onRefresh={query.refetch}
      actions={
        car?.state === 'active' && (
          <IconButton
            icon="pen"
            tone="accent"
            label={t('garage.car.edit')}
            onPress={() => navigation.navigate('CarForm', { carId })}
          />
        )
      }
    >
      <QueryView query={query}>{(profile) => <Sections key={carId} {...profile} />}</QueryView>
    </Screen>
  );
}
