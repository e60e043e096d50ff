import { apiOrigin } from './origin';

/** A stored file's signed address, made absolute for the image and video views. */
export function mediaUrl(address: string): string {
  return address.startsWith('/') ? apiOrigin() + address : address;
}
