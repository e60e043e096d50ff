import type { Media } from '@tuning/core/api/media';
import type { Input } from '../form/inputs';

/** A form field that holds stored photos, and reads as the `photoUrls` of a request. */
export function photosInput(initial: Media[] = []): Input<Media[], string[]> {
  return { initial, read: (photos) => ({ ok: true, value: photos.map(({ url }) => url) }) };
}
