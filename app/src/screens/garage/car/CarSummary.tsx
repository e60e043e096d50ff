import type { Car } from '@tuning/core/api/cars';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PhotoViewer } from '../../../components/media/PhotoViewer';
import { Notice } from '../../../components/Notice';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { CarCover } from '../CarCover';
import { CarIdentity } from '../CarIdentity';
import { useNextBooking } from '../useNextBooking';

export function CarSummary({ car }: { car: Car }): ReactElement {
  const [viewing, setViewing] = useState(false);
  const { photos } = car;
  const [cover] = photos;
  return (
    <Card flush>
      {cover && (
        <Tappable label={t('garage.car.photos', { count: photos.length })} onPress={() => setViewing(true)}>
          <CarCover photo={cover} size="full" />
          {photos.length > 1 && (
            <View className="absolute right-3 top-3 flex-row items-center gap-1 rounded-chip bg-black/70 px-2.5 py-1">
              <Icon name="images" size={12} tone="white" />
              <Text variant="badge" tone="white">
                {photos.length}
              </Text>
            </View>
          )}
        </Tappable>
      )}
      <CarIdentity large car={car} />
      {cover && viewing && (
        <PhotoViewer photos={photos} firstId={cover.id} onClose={() => setViewing(false)} />
      )}
    </Card>
  );
}

/** Where the car is: booked, in the workshop, archived or handed over. */
export function CarStatus({ car }: { car: Car }): ReactElement | undefined {
  const booking = useNextBooking(car);
  if (car.state === 'active') return booking && <Notice {...booking} />;
  return <Notice tone="info" icon="archive" message={t(`garage.car.${car.state}Note`)} />;
}
