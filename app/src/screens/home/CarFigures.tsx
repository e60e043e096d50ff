import type { Car } from '@tuning/core/api/cars';
import { formatChange, formatKm, formatNumber } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import type { Tone } from '../../theme/tones';
import { cx } from '../../utils/cx';

export function CarFigures({ car }: { car: Car }): ReactElement {
  const navigation = useAppNavigation();
  const gain = car.currentHp - car.stockHp;
  const figures: { label: string; value: string; tone?: Tone }[] = [
    { label: t('home.car.power'), value: t('home.car.hp', { value: formatNumber(car.currentHp) }) },
    {
      label: t('home.car.gain'),
      value: t('home.car.hp', { value: formatChange(gain) }),
      tone: gain > 0 ? 'good' : 'neutral',
    },
    {
      label: t('home.car.mileage'),
      value: car.odometerKm === null ? t('home.car.unknown') : formatKm(car.odometerKm),
    },
  ];
  return (
    <Card
      flush
      onPress={() => navigation.navigate('Car', { carId: car.id })}
      className="flex-row flex-wrap gap-y-3 py-3"
    >
      {figures.map(({ label, value, tone }, index) => (
        <View
          key={label}
          className={cx('grow basis-[5.5rem] items-center gap-0.5', index > 0 && 'border-l border-line')}
        >
          <Text variant="label">{label}</Text>
          <Text variant="title" tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
