import type { Media } from '@tuning/core/api/media';
import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { MediaImage } from './MediaImage';
import { ZoomArea } from './ZoomArea';

interface PhotoViewerProps {
  photos: Media[];
  firstId: string;
  onClose: () => void;
}

/** Photos on the whole screen, one at a time. Mount it to open it. */
export function PhotoViewer({ photos, firstId, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [shownId, setShownId] = useState(firstId);
  const index = photos.findIndex(({ id }) => id === shownId);
  const photo = photos[index];
  const step = (by: number): void => setShownId(photos[index + by]?.id ?? shownId);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('media.viewer.title')}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <IconButton
          icon="times"
          tone="white"
          label={t('common.close')}
          onPress={onClose}
          className="m-2 self-end"
        />
        {photo && (
          <ZoomArea key={photo.id} onSwipe={step}>
            <MediaImage
              media={photo}
              size="full"
              contentFit="contain"
              label={t('media.item.photo', { number: index + 1 })}
            />
          </ZoomArea>
        )}
        <View className="min-h-16 flex-row items-center justify-center gap-6">
          {photos.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                tone="white"
                label={t('media.viewer.previous')}
                disabled={index === 0}
                onPress={() => step(-1)}
              />
              <Text variant="row" tone="white" aria-live="polite">
                {t('media.count', { used: index + 1, max: photos.length })}
              </Text>
              <IconButton
                icon="chevron-right"
                tone="white"
                label={t('media.viewer.next')}
                disabled={index === photos.length - 1}
                onPress={() => step(1)}
              />
            </>
          )}
        </View>
      </View>
    </Modal>
  );
}
