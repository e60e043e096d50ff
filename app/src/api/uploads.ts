import type { Media } from '@tuning/core/api/media';
import { isVideoTooLong, MAX_VIDEO_BYTES } from '@tuning/core/mediaLimits';
import type { LocalFile } from '../services/localFile';
import { compressPhoto } from '../services/media/photo';
import type { PickedMedia } from '../services/media/picker';
import { posterFrame } from '../services/media/poster';
import { call, type CallOptions } from './client';

/** Why a file cannot be sent at all, so that trying again would not help. */
export type UnusableReason = 'unreadablePhoto' | 'videoTooLong' | 'videoTooLarge';

export class UnusableFile extends Error {
  constructor(readonly reason: UnusableReason) {
    super(reason);
  }
}

async function prepare(picked: PickedMedia): Promise<Record<string, LocalFile>> {
  if (picked.kind === 'photo') {
    const file = await compressPhoto(picked.uri, picked).catch(() => {
      throw new UnusableFile('unreadablePhoto');
    });
    return { file };
  }
  if (isVideoTooLong(picked.seconds)) throw new UnusableFile('videoTooLong');
  if ((picked.bytes ?? 0) > MAX_VIDEO_BYTES) throw new UnusableFile('videoTooLarge');
  const file = { uri: picked.uri, name: 'video', mimeType: picked.mimeType ?? 'video/mp4' };
  const poster = await posterFrame(picked.uri);
  return poster ? { poster, file } : { file };
}

export async function uploadMedia(picked: PickedMedia, options: CallOptions): Promise<Media> {
  return call('POST /uploads', { files: await prepare(picked) }, options);
}
