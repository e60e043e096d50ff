import type { Car } from '@tuning/core/api/cars';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAppNavigation, useOpenTab } from '../../../hooks/useAppNavigation';
import { useOnline } from '../../../hooks/useOnline';
import { t } from '../../../i18n';
import { ReadingDialog } from '../mileage/ReadingDialog';

const tile = { small: true, variant: 'secondary', className: 'grow basis-[8.5rem] min-w-[40%]' } as const;

export function QuickActions({ car }: { car: Car }): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const online = useOnline();
  const [reading, setReading] = useState(false);
  const ofCar = { carId: car.id };
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          {...tile}
          write="quiet"
          variant="primary"
          icon="calendar-plus"
          label={t('garage.car.book')}
          onPress={() => openTab('Book', ofCar)}
        />
        <Button
          {...tile}
          write="quiet"
          icon="road"
          label={t('garage.odometer.update')}
          onPress={() => setReading(true)}
        />
        <Button
          {...tile}
          icon="book-open"
          label={t('garage.car.serviceBook')}
          onPress={() => navigation.navigate('ServiceBook', ofCar)}
        />
        <Button
          {...tile}
          write="quiet"
          icon="comment-dots"
          label={t('garage.car.quote')}
          onPress={() => navigation.navigate('NewQuote', ofCar)}
        />
      </View>
      {!online && (
        <Text variant="secondary" className="text-center">
          {t('common.offline.write')}
        </Text>
      )}
      {reading && <ReadingDialog car={car} onClose={() => setReading(false)} />}
    </View>
  );
}
