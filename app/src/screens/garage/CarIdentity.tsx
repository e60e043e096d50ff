import type { Car } from '@tuning/core/api/cars';
import { formatKm } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { PlateTag } from '../../components/garage/PlateTag';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { carSubtitle, hpChange, stageName } from '../../utils/carText';
import { CarOutline } from './CarCover';

function CarBadges({ car }: { car: Car }): ReactElement {
  const gain = car.currentHp - car.stockHp;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {car.state !== 'active' && <Badge icon="archive" tone="info" label={t(`garage.state.${car.state}`)} />}
      <Badge icon="gas-pump" label={t(`garage.fuel.${car.fuel}`)} />
      <Badge icon="microchip" tone={car.stage > 0 ? 'accent' : 'neutral'} label={stageName(car.stage)} />
      {gain !== 0 && <Badge icon="bolt" tone={gain > 0 ? 'good' : 'bad'} label={hpChange(gain)} />}
    </View>
  );
}

/** Name, power, badges, plate and mileage: the top of a garage card, and of the car's own screen. */
export function CarIdentity({ car, large }: { car: Car; large?: boolean }): ReactElement {
  const hasPhoto = car.photos.length > 0;
  return (
    <View className={hasPhoto ? 'gap-2.5 px-4 pb-3.5' : 'gap-2.5 px-4 py-3.5'}>
      {!hasPhoto && <CarOutline />}
      <View className="flex-row flex-wrap items-start justify-between gap-x-3">
        <View className="shrink grow basis-[9rem] gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Text variant={large ? 'subject' : 'hero'} className="shrink">
              {car.name}
            </Text>
            {car.isDefault && (
              <View role="img" aria-label={t('garage.list.default')}>
                <Icon name="star" size={13} tone="accent" />
              </View>
            )}
          </View>
          <Text tone="muted">{carSubtitle(car)}</Text>
        </View>
        <Text variant="wordmark" tone={car.currentHp > car.stockHp ? 'accent' : 'neutral'}>
          {car.currentHp}
          <Text variant="strong" tone="muted">{` ${t('garage.units.hp')}`}</Text>
        </Text>
      </View>
      <CarBadges car={car} />
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <PlateTag plate={car.plate} />
        {car.odometerKm !== null && (
          <View className="flex-row items-center gap-1">
            <Icon name="road" size={12} tone="muted" />
            <Text variant="strong">{formatKm(car.odometerKm)}</Text>
          </View>
        )}
      </View>
    </View>
  );
}
