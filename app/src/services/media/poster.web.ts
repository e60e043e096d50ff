import type { LocalFile } from '../localFile';

const GIVE_UP_MS = 5_000;

/** An early frame of a video, or undefined when the browser cannot decode one. */
export async function posterFrame(uri: string): Promise<LocalFile | undefined> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, src: uri });
  const decoded = await new Promise<boolean>((resolve) => {
    video.onloadedmetadata = () => (video.currentTime = 0.1);
    video.onseeked = () => resolve(video.videoWidth > 0);
    video.onerror = () => resolve(false);
    setTimeout(resolve, GIVE_UP_MS, false);
  });
  if (!decoded) return undefined;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const frame = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.8));
  return frame ? { uri: URL.createObjectURL(frame), name: 'poster.jpg', mimeType: 'image/jpeg' } : undefined;
}
