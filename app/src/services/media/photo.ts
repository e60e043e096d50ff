import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile } from '../localFile';

/** Enough to read a receipt or a dyno sheet, at well under 10 MB. */
const LONGEST_SIDE = 2048;
const QUALITY = 0.8;

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** Encodes a picture as a JPEG of modest size, which also converts HEIC. */
export async function compressPhoto(
  source: Source,
  { width, height }: { width: number; height: number },
): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (Math.max(width, height) > LONGEST_SIDE) {
      context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    }
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
      .finally(() => image.release());
    return { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
  } finally {
    context.release();
  }
}
