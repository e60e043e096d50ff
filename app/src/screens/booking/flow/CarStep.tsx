import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon, IconDisc } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import { haptics } from '../../../services/haptics';
import { choose } from '../../../store/bookingDraft';
import { stageName } from '../../../utils/carText';

export function CarStep({
  flow: { cars, car: chosen, service, quote },
}: {
  flow: BookingFlow;
}): ReactElement {
  const navigation = useAppNavigation();
  const addCar = {
    label: t('booking.car.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('CarForm', { returnTo: 'Book' }),
  } as const;

  function pick(carId: string): void {
    haptics.select();
    choose({ carId, priceItemId: service?.id, quoteId: carId === quote?.carId ? quote.id : undefined });
  }

  if (!cars.data?.length) {
    return (
      <EmptyState
        icon="car"
        title={t('booking.car.noneTitle')}
        message={t('booking.car.noneMessage')}
        action={addCar}
      />
    );
  }
  return (
    <>
      {cars.data.map((car) => (
        <Card
          key={car.id}
          outline={car.id === chosen?.id ? 'accent' : 'neutral'}
          onPress={() => pick(car.id)}
        >
          <View className="flex-row items-center gap-3">
            <IconDisc name="car" />
            <View className="flex-1 gap-1">
              <Text variant="title">{car.name}</Text>
              <View className="flex-row flex-wrap items-center gap-1.5">
                <Badge tone={car.stage > 0 ? 'accent' : 'neutral'} label={stageName(car.stage)} />
                <Text variant="secondary">
                  {t('booking.car.line', { plate: car.plate, hp: car.currentHp })}
                </Text>
              </View>
            </View>
            {car.id === chosen?.id && <Icon name="check-circle" size={18} tone="accent" />}
          </View>
        </Card>
      ))}
      <Button variant="secondary" {...addCar} />
    </>
  );
}
