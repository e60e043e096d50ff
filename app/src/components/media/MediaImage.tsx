import type { Media } from '@tuning/core/api/media';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mediaUrl } from '../../api/mediaUrl';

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
  return (
    <Image
      source={{ uri: mediaUrl(full ? media.url : media.thumbUrl), cacheKey }}
      recyclingKey={cacheKey}
      accessibilityLabel={label}
      accessible={label !== ''}
      contentFit={contentFit}
      draggable={false}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
