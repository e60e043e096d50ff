import { createVideoPlayer } from 'expo-video';
import type { LocalFile } from '../localFile';
import { compressPhoto } from './photo';

/** An early frame of a video, or undefined when the device cannot decode one. */
export async function posterFrame(uri: string): Promise<LocalFile | undefined> {
  const player = createVideoPlayer(null);
  try {
    // iOS gives no frames until the video has loaded.
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([0.1], { maxWidth: 1280, maxHeight: 1280 });
    return frame && (await compressPhoto(frame, frame));
  } catch {
    return undefined;
  } finally {
    player.release();
  }
}
