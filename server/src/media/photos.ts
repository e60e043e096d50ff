import { writeFile } from 'node:fs/promises';
import { MAX_PHOTO_PIXELS } from '@tuning/core/mediaLimits';
import type { Sharp } from 'sharp';
import { tooLarge, wrongFile } from '../http/errors';

const FULL_EDGE = 4096;
const THUMB_EDGE = 480;

// Its middle is empty, since the app draws its play button there.
const FILM_FRAME = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="270">
  <rect width="480" height="270" fill="#2D3F63"/>
  <path d="M0 20h480M0 250h480" stroke="#0D1527" stroke-width="40"/>
  <path d="M8 20h480M8 250h480" stroke="#475569" stroke-width="16" stroke-dasharray="24 16"/>
</svg>`;

function damaged(): never {
  throw wrongFile('This photo is damaged and cannot be read');
}

async function open(source: string | Buffer, edge: number): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // Each file is read once, so a cache would only hold memory and deleted files.
  sharp.cache(false);
  const image = sharp(source, { limitInputPixels: false, failOn: 'truncated' });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw tooLarge(`A photo can have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`);
  }
  return image.autoOrient().resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

// sharp leaves all metadata out. It encodes to memory, so that a full disk is not taken for a damaged photo.
async function save(image: Sharp, path: string): Promise<void> {
  await writeFile(path, await image.toBuffer().catch(damaged));
}

export async function writePhoto(source: string, format: 'jpg' | 'png', path: string): Promise<void> {
  const image = await open(source, FULL_EDGE);
  await save(format === 'png' ? image.png() : image.jpeg({ quality: 85 }), path);
}

/** With no source it draws a film frame, for a video that came without a poster. */
export async function writeThumbnail(source: string | undefined, path: string): Promise<void> {
  const image = await open(source ?? Buffer.from(FILM_FRAME), THUMB_EDGE);
  await save(image.flatten({ background: 'white' }).jpeg({ quality: 75 }), path);
}
