import type { Car } from '@tuning/core/api/cars';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCarProfile } from '../../hooks/garage/useCarProfile';
import { useCars } from '../../hooks/garage/useCars';
import { selectCar } from '../../hooks/garage/useSelectedCar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { BookList } from './BookList';
import { ChipStrip } from './ChipStrip';
import { ShareSheet } from './ShareSheet';

function CarSwitch({ car, onSwitch }: { car: Car; onSwitch: (carId: string) => void }): ReactElement | null {
  const cars = useCars().data ?? [];
  if (car.state !== 'active' || cars.length < 2) return null;
  const hasNamesake = ({ id, name }: Car): boolean =>
    cars.some((other) => other.id !== id && other.name === name);
  const options = cars.map((one) => ({
    value: one.id,
    label: hasNamesake(one) ? `${one.name} · ${one.plate}` : one.name,
  }));
  return <ChipStrip label={t('serviceBook.car')} options={options} value={car.id} onChange={onSwitch} />;
}

function BookActions({ car }: { car: Car }): ReactElement {
  const navigation = useAppNavigation();
  const [sharing, setSharing] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {car.state === 'active' && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('serviceBook.entry.add')}
          onPress={() => navigation.navigate('EntryForm', { carId: car.id })}
          className="grow basis-32"
        />
      )}
      <Button
        icon="share-alt"
        label={t('serviceBook.share.open')}
        onPress={() => setSharing(true)}
        className="grow basis-32"
      />
      {sharing && <ShareSheet car={car} onClose={() => setSharing(false)} />}
    </View>
  );
}

export function ServiceBookScreen({ route, navigation }: ScreenProps<'ServiceBook'>): ReactElement {
  const { carId } = route.params;
  const profile = useCarProfile(carId);
  const listed = useCars().data?.find(({ id }) => id === carId);
  const car = listed ?? profile.data?.car;

  const switchCar = (id: string): void => {
    selectCar(id);
    navigation.setParams({ carId: id });
  };

  return (
    <Screen
      title={t('serviceBook.title')}
      scroll={!car}
      actions={
        car?.state === 'active' && (
          <IconButton
            icon="file-import"
            label={t('serviceBook.import.title')}
            onPress={() => navigation.navigate('ImportBook', { carId })}
          />
        )
      }
      footer={car && <BookActions car={car} />}
    >
      {car ? (
        <BookList key={car.id} car={car} above={<CarSwitch car={car} onSwitch={switchCar} />} />
      ) : (
        <QueryView query={profile}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
