import type { Car } from '@tuning/core/api/cars';
import type { BookEntry } from '@tuning/core/api/serviceBook';
import { formatDate, formatKm, formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { KeyValue } from '../../components/KeyValue';
import { MediaStrip } from '../../components/media/MediaStrip';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { confirm } from '../../store/confirm';
import { toast, toastError } from '../../store/toast';
import { kindIcons, sourceLook } from './entryLooks';

interface EntrySheetProps {
  car: Pick<Car, 'id' | 'state'>;
  entry: BookEntry;
  onClose: () => void;
}

function Actions({ car, entry, onClose }: EntrySheetProps): ReactElement {
  const navigation = useAppNavigation();
  const removal = useWrite('DELETE /cars/:id/service-book/:entryId', {
    onSuccess: () => {
      onClose();
      toast(t('serviceBook.entry.deleted'));
    },
    onError: toastError,
  });

  const edit = (): void => {
    onClose();
    navigation.navigate('EntryForm', { carId: car.id, entryId: entry.id });
  };
  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('serviceBook.entry.deleteTitle'),
      message: t('serviceBook.entry.deleteMessage', { title: entry.title }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) removal.mutate({ params: { id: car.id, entryId: entry.id } });
  };

  return (
    <View className="gap-2">
      {!entry.inherited && (
        <Button write="quiet" icon="pen" label={t('serviceBook.entry.edit')} onPress={edit} />
      )}
      <Button
        write
        variant="danger"
        icon="trash"
        label={t('common.delete')}
        loading={removal.isPending}
        onPress={remove}
      />
    </View>
  );
}

/** An owner's entry in full. The workshop's entries open their job instead. */
export function EntrySheet(props: EntrySheetProps): ReactElement {
  const { car, entry, onClose } = props;
  const { title, kind, date, odometerKm, costCents, place, notes, photos } = entry;
  return (
    <Sheet title={title} onClose={onClose} footer={car.state === 'active' && <Actions {...props} />}>
      <View className="flex-row flex-wrap gap-2">
        <Badge {...sourceLook(entry)} />
        <Badge label={t(`serviceBook.kinds.${kind}`)} icon={kindIcons[kind]} />
      </View>
      <Card inset>
        <KeyValue label={t('serviceBook.entry.date')} value={formatDate(date)} />
        {odometerKm !== null && (
          <KeyValue label={t('serviceBook.entry.mileage')} value={formatKm(odometerKm)} />
        )}
        {place !== null && <KeyValue label={t('serviceBook.entry.place')} value={place} />}
        {costCents !== null && (
          <KeyValue label={t('serviceBook.entry.cost')} value={formatMoney(costCents)} />
        )}
      </Card>
      {notes !== null && (
        <View className="gap-1">
          <Text variant="label">{t('serviceBook.entry.notes')}</Text>
          <Text selectable>{notes}</Text>
        </View>
      )}
      {photos.length > 0 && <Text variant="label">{t('serviceBook.entry.receipts')}</Text>}
      <MediaStrip media={photos} />
    </Sheet>
  );
}
