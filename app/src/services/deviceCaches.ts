import { Image } from 'expo-image';
import { clearSharedFiles } from './shareFile';

/** Removes the photos and exported files that an account left on the phone. */
export async function wipeDeviceCaches(): Promise<void> {
  clearSharedFiles();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
