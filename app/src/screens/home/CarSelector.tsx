import type { Car } from '@tuning/core/api/cars';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import type { Loadable } from '../../components/QueryView';
import { Bone } from '../../components/Skeleton';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { selectCar } from '../../hooks/garage/useSelectedCar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';

const ROW = 'min-h-12 flex-row items-center gap-2.5 px-3.5 py-2';

function CarName({ car }: { car: Car }): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="row" className="shrink">
        {car.name}
      </Text>
      <Text variant="secondary">{car.plate}</Text>
    </View>
  );
}

interface CarSelectorProps {
  selected: Car | undefined;
  cars: Loadable<Car[]>;
}

/** Unfolds in place, so that Home needs no sheet. */
export function CarSelector({ selected, cars }: CarSelectorProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const choose = (carId: string): void => {
    selectCar(carId);
    setOpen(false);
  };
  const add = (): void => {
    setOpen(false);
    navigation.navigate('CarForm');
  };

  if (!cars.data) return cars.error ? null : <Bone className="h-12" />;
  if (!selected)
    return (
      <LinkRow icon="plus" title={t('home.car.none')} subtitle={t('home.car.noneDetail')} onPress={add} />
    );

  return (
    <Card flush>
      <Tappable
        label={t('home.car.selected', { name: selected.name, plate: selected.plate })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className={ROW}
      >
        <Icon name="car-side" tone="accent" />
        <CarName car={selected} />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={12} tone="muted" />
      </Tappable>
      {open && (
        <View className="border-t border-line bg-inset">
          <View role="radiogroup" aria-label={t('home.car.choose')}>
            {cars.data.map((car) => (
              <Tappable
                key={car.id}
                role="radio"
                aria-checked={car === selected}
                onPress={() => choose(car.id)}
                className={ROW}
              >
                <Icon
                  name={car === selected ? 'check' : 'car-side'}
                  tone={car === selected ? 'accent' : 'muted'}
                />
                <CarName car={car} />
              </Tappable>
            ))}
          </View>
          <Tappable onPress={add} className={ROW}>
            <Icon name="plus" tone="accent" />
            <Text variant="row" tone="accent">
              {t('home.car.add')}
            </Text>
          </Tappable>
        </View>
      )}
    </Card>
  );
}
