import type { Media } from '@tuning/core/api/media';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

const frame =
  'h-[88px] w-[88px] items-center justify-center overflow-hidden rounded-input border border-line bg-inset';

interface MediaStripProps {
  media: Media[];
  /** Gives each thumbnail a remove button. */
  onRemove?: (item: Media) => void;
}

/** Thumbnails. A photo opens full screen; a video shows its poster frame. */
export function MediaStrip({ media, onRemove }: MediaStripProps): ReactElement | null {
  const [opened, setOpened] = useState<Media>();
  if (media.length === 0) return null;
  const photos = media.filter(({ kind }) => kind === 'photo');

  return (
    <View className="flex-row flex-wrap gap-2">
      {media.map((item, index) => {
        const name = t(`media.item.${item.kind}`, { number: index + 1 });
        return (
          <View key={item.id}>
            {item.kind === 'photo' ? (
              <Tappable
                label={t('media.open', { item: name })}
                onPress={() => setOpened(item)}
                className={frame}
              >
                <MediaImage media={item} label={name} />
              </Tappable>
            ) : (
              <View className={frame}>
                <MediaImage media={item} label={name} />
                <View className="rounded-full bg-black/60 p-2">
                  <Icon name="video" size={14} tone="white" />
                </View>
              </View>
            )}
            {onRemove && (
              <Tappable
                label={t('media.remove', { item: name })}
                onPress={() => onRemove(item)}
                className="absolute right-0 top-0 items-end p-1"
              >
                <View className="h-6 w-6 items-center justify-center rounded-full bg-black/70">
                  <Icon name="times" size={11} tone="white" />
                </View>
              </Tappable>
            )}
          </View>
        );
      })}
      {opened && <PhotoViewer photos={photos} firstId={opened.id} onClose={() => setOpened(undefined)} />}
    </View>
  );
}
