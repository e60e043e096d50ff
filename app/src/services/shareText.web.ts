import { copyText } from './clipboard';
import type { ShareOutcome } from './shareText';

/** Most desktop browsers have no share sheet; there the text is copied. */
export async function shareText(message: string): Promise<ShareOutcome> {
  if (!navigator.share) return (await copyText(message)) ? 'copied' : 'dismissed';
  return navigator.share({ text: message }).then(
    () => 'shared',
    () => 'dismissed',
  );
}
