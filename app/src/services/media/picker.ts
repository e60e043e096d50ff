import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

export type MediaSource = 'camera' | 'videoCamera' | 'library';

export interface PickedMedia {
  kind: 'photo' | 'video';
  uri: string;
  width: number;
  height: number;
  mimeType?: string;
  bytes?: number;
  /** 0 for a photo, and for a video whose length the device cannot read. */
  seconds: number;
}

export type PickProblem = 'denied' | 'unavailable' | 'unsupported';
export type PickResult = { picked: PickedMedia[] } | { problem: PickProblem };

interface PickOptions {
  limit: number;
  /** Videos are offered only when this is given. */
  maxVideoSeconds?: number;
}

function describe(asset: ImagePicker.ImagePickerAsset): PickedMedia {
  const { type, uri, width, height, mimeType, fileSize, duration } = asset;
  const seconds = (duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000);
  return {
    kind: type === 'video' ? 'video' : 'photo',
    uri,
    width,
    height,
    mimeType,
    bytes: fileSize,
    seconds: Number.isFinite(seconds) ? seconds : 0,
  };
}

function launch(
  source: MediaSource,
  { limit, maxVideoSeconds }: PickOptions,
): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
  const video = {
    videoMaxDuration: maxVideoSeconds,
    // An iPhone's own HEVC does not play on many Android phones and browsers.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  };
  if (source === 'videoCamera') return ImagePicker.launchCameraAsync({ mediaTypes: ['videos'], ...video });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: maxVideoSeconds ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    ...video,
  });
}

/** Opens the camera or the library. Only the camera needs a permission: the library is the system's picker. */
export async function pickMedia(source: MediaSource, options: PickOptions): Promise<PickResult> {
  if (source !== 'library' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { problem: 'denied' };
  }
  try {
    const picked = ((await launch(source, options)).assets ?? []).map(describe);
    // A browser's chooser lets the user step around its filter.
    if (!options.maxVideoSeconds && picked.some(({ kind }) => kind === 'video'))
      return { problem: 'unsupported' };
    return { picked };
  } catch (error) {
    if (/permission/i.test(String(error))) return { problem: 'denied' };
    return { problem: source === 'library' ? 'unsupported' : 'unavailable' };
  }
}
