import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { t } from '../../i18n';
import type { MediaSource } from '../../services/media/picker';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const icons: Record<MediaSource, IconName> = { library: 'images', camera: 'camera', videoCamera: 'video' };

interface SourceButtonsProps {
  videos: boolean;
  single: boolean;
  disabled: boolean;
  onChoose: (source: MediaSource) => void;
}

/** The dashed boxes that open the library and the camera. */
export function SourceButtons({ videos, single, disabled, onChoose }: SourceButtonsProps): ReactElement {
  const cameras: MediaSource[] = videos ? ['camera', 'videoCamera'] : ['camera'];
  // A phone's browser offers the camera in its own file chooser.
  const sources: MediaSource[] = Platform.OS === 'web' ? ['library'] : [...cameras, 'library'];
  const photosLabel = single ? t('media.add.onePhoto') : t('media.add.library');
  const libraryLabel = videos ? t('media.add.withVideos') : photosLabel;

  return (
    <View className="flex-row flex-wrap gap-2">
      {sources.map((source) => (
        <Tappable
          key={source}
          disabled={disabled}
          onPress={() => onChoose(source)}
          className="grow basis-[6rem] items-center justify-center gap-1.5 rounded-card border border-dashed border-muted/60 bg-inset px-2 py-4"
        >
          <Icon name={icons[source]} size={20} tone="accent" />
          <Text variant="strong" className="text-center">
            {source === 'library' ? libraryLabel : t(`media.add.${source}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
