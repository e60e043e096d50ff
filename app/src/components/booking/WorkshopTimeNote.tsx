import { differsFromDeviceTime } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWorkshop } from '../../hooks/useWorkshop';
import { t } from '../../i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** `America/New_York` is `New York`. */
const placeOf = (timeZone: string): string => timeZone.replace(/^.*\//, '').replace(/_/g, ' ');

/** Says whose clock the times are on, when the device's reads otherwise at that instant. */
export function WorkshopTimeNote({ at }: { at: string | undefined }): ReactElement | null {
  const timeZone = useWorkshop().data?.timeZone;
  if (!at || !timeZone || !differsFromDeviceTime(at)) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="globe-europe" size={12} tone="info" />
      <Text variant="secondary" tone="info" className="shrink">
        {t('booking.workshopTime', { place: placeOf(timeZone) })}
      </Text>
    </View>
  );
}
