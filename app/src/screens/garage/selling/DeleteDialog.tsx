import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

interface DeleteDialogProps {
  name: string;
  onDelete: () => void;
  /** Left out for a car that is already out of the garage. */
  onArchive: (() => void) | undefined;
  onClose: () => void;
}

export function DeleteDialog({ name, onDelete, onArchive, onClose }: DeleteDialogProps): ReactElement {
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Dialog
      title={t('garage.remove.title', { name })}
      onClose={onClose}
      footer={
        <View className="gap-2">
          {onArchive && (
            <Button
              write="quiet"
              icon="archive"
              label={t('garage.remove.archiveInstead')}
              onPress={closeAnd(onArchive)}
            />
          )}
          <Button write variant="danger" label={t('garage.remove.confirm')} onPress={closeAnd(onDelete)} />
        </View>
      }
    >
      <Text>{t('garage.remove.goes')}</Text>
      <Text tone="muted">{t('garage.remove.stays')}</Text>
      {onArchive && <Text variant="strong">{t('garage.remove.suggestion')}</Text>}
    </Dialog>
  );
}
