import type { Media } from '@tuning/core/api/media';
import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mediaUrl } from '../../api/mediaUrl';
import { useOnline } from '../../hooks/useOnline';
import { Icon } from '../Icon';

interface MediaImageProps extends Pick<ImageProps, 'contentFit' | 'style'> {
  media: Media;
  /** A video always shows its poster frame. */
  size?: 'thumb' | 'full';
  /** Without it the picture is decoration. */
  label?: string;
}

/** A stored picture that fills its parent. It is cached by id, since its signed address keeps changing. */
export function MediaImage({
  media,
  size = 'thumb',
  label = '',
  contentFit = 'cover',
  style,
}: MediaImageProps): ReactElement {
  const full = size === 'full' && media.kind === 'photo';
  const cacheKey = `${media.id}-${full ? 'full' : 'thumb'}`;
  const uri = mediaUrl(full ? media.url : media.thumbUrl);
  // A picture that failed is tried again with a new address, or when the connection returns.
  const attempt = `${useOnline()} ${uri}`;
  const [failed, setFailed] = useState<string>();

  if (failed === attempt) {
    if (full) return <MediaImage {...{ media, label, contentFit, style }} />;
    return (
      <View aria-hidden className="absolute inset-0 items-center justify-center">
        <Icon name="image" size={28} tone="muted" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri, cacheKey }}
      onError={() => setFailed(attempt)}
      onLoad={() => setFailed(undefined)}
      recyclingKey={cacheKey}
      accessibilityLabel={label}
      accessible={label !== ''}
      contentFit={contentFit}
      draggable={false}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
