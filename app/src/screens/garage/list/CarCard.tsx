import type { Car } from '@tuning/core/api/cars';
import { formatDue } from '@tuning/core/dueText';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAppNavigation, useOpenTab } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import { CarCover } from '../CarCover';
import { CarIdentity } from '../CarIdentity';
import { dueTones } from '../due/dueLooks';
import { useNextBooking, type CarNews } from '../useNextBooking';

function NewsLine({ title, message, icon, tone, onPress }: CarNews): ReactElement {
  return (
    <Tappable onPress={onPress} className="flex-row items-center gap-2.5">
      <IconDisc name={icon} tone={tone} size={30} />
      <View className="flex-1">
        <Text variant="badge" tone={tone}>
          {title}
        </Text>
        <Text variant="secondary" tone="neutral">
          {message}
        </Text>
      </View>
    </Tappable>
  );
}

function CardFoot({ car, onOpen }: { car: Car; onOpen: () => void }): ReactElement {
  const openTab = useOpenTab();
  const { nextDue } = car;
  const due: CarNews | null = nextDue && {
    title: formatDue(nextDue),
    message: nextDue.title,
    icon: 'bell',
    tone: dueTones[nextDue.state],
    onPress: onOpen,
  };
  const news = useNextBooking(car) ?? due;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 border-t border-line bg-inset py-2 pl-4 pr-2.5">
      <View className="shrink grow basis-[9rem]">
        {news ? <NewsLine {...news} /> : <Text variant="secondary">{t('garage.list.noBooking')}</Text>}
      </View>
      <Button
        small
        write="quiet"
        variant={car.isDefault ? 'primary' : 'secondary'}
        icon="calendar-plus"
        label={t('garage.list.book')}
        spokenLabel={t('garage.list.bookCar', { name: car.name })}
        onPress={() => openTab('Book', { carId: car.id })}
      />
    </View>
  );
}

export function CarCard({ car }: { car: Car }): ReactElement {
  const navigation = useAppNavigation();
  const open = (): void => navigation.navigate('Car', { carId: car.id });
  const [cover] = car.photos;
  return (
    <Card flush outline={car.isDefault ? 'accent' : 'neutral'}>
      <Tappable onPress={open}>
        {cover && <CarCover photo={cover} size="thumb" />}
        <CarIdentity car={car} />
      </Tappable>
      {car.state === 'active' && <CardFoot car={car} onOpen={open} />}
    </Card>
  );
}
