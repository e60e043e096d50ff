import type { Media } from '@tuning/core/api/media';
import { DAY_MS } from '@tuning/core/timeLimits';
import type { Context } from '../context';
import type { UploadRow } from '../database/tables/media';
import { sameSecret } from '../secrets';
import { fullName, thumbName } from './files';

const signatureOf = ({ keyedHash }: Context, name: string, expires: string): string =>
  keyedHash('media', `${name}:${expires}`);

/** Good for one to two days, and the same all day, so that caches can keep the file. */
function signedAddress(context: Context, name: string): string {
  const expires = String(((Math.floor(context.now / DAY_MS) + 2) * DAY_MS) / 1000);
  return `${context.origin}/media/${name}?expires=${expires}&signature=${signatureOf(context, name, expires)}`;
}

export function isSigned(context: Context, name: string, { expires = '', signature = '' }): boolean {
  return sameSecret(signature, signatureOf(context, name, expires)) && Number(expires) * 1000 > context.now;
}

export function toMedia(context: Context, upload: Pick<UploadRow, 'id' | 'kind' | 'extension'>): Media {
  return {
    id: upload.id,
    kind: upload.kind,
    url: signedAddress(context, fullName(upload)),
    thumbUrl: signedAddress(context, thumbName(upload)),
  };
}

/** The upload that an address names. Its signature may have run out while a draft waited. */
export function uploadIdOf(address: string): string {
  return /\/media\/([\da-f-]{36})\./.exec(address)?.[1] ?? '';
}
