import type { Car } from '@tuning/core/api/cars';
import type { OdometerReading } from '@tuning/core/api/garage';
import { formatDate, formatKm } from '@tuning/core/format';
import { contradictingReading } from '@tuning/core/odometer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { LinkRow } from '../../../components/LinkRow';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toastError } from '../../../store/toast';
import { confirmRemoval } from '../confirmRemoval';

const looks = {
  job: { icon: 'wrench', tone: 'accent' },
  entry: { icon: 'book-open', tone: 'info' },
  reading: { icon: 'road', tone: 'neutral' },
} as const;

interface ReadingRowProps {
  car: Car;
  reading: OdometerReading;
  before: OdometerReading | undefined;
}

function Distance({ reading, before }: Omit<ReadingRowProps, 'car'>): ReactElement | null {
  if (!before) return null;
  if (contradictingReading(reading, [before]))
    return <Badge tone="bad" label={t('garage.odometer.outOfOrder')} />;
  const driven = reading.odometerKm - before.odometerKm;
  return driven > 0 ? <Text variant="secondary">{`+${formatKm(driven)}`}</Text> : null;
}

export function ReadingRow({ car, reading, before }: ReadingRowProps): ReactElement {
  const navigation = useAppNavigation();
  const removal = useWrite('DELETE /cars/:id/odometer/:readingId', { onError: toastError });
  const { source, jobId } = reading;
  const shown = { km: formatKm(reading.odometerKm), date: formatDate(reading.date) };

  async function remove(): Promise<void> {
    const agreed = await confirmRemoval(
      t('garage.odometer.remove'),
      t('garage.odometer.removeQuestion', shown),
    );
    if (agreed) removal.mutate({ params: { id: car.id, readingId: reading.id } });
  }

  return (
    <LinkRow
      {...looks[source]}
      title={shown.km}
      subtitle={`${shown.date} · ${reading.title ?? t('garage.odometer.reading')}`}
      onPress={jobId ? () => navigation.navigate('Job', { jobId }) : undefined}
      trailing={
        <View className="flex-row items-center gap-1">
          <Distance reading={reading} before={before} />
          {source === 'reading' && car.state === 'active' && (
            <IconButton
              write
              icon="times"
              tone="muted"
              className="-my-1 -mr-3"
              label={t('garage.odometer.removeReading', shown)}
              onPress={remove}
            />
          )}
        </View>
      }
    />
  );
}
