import type { RouteKey } from '@tuning/core/api/routes';
import type { FileKind } from '../services/fileTypes';
import { shareFile } from '../services/shareFile';
import { request, type CallInput } from './client';

/** Fetches a file in the current session, then offers it in the share sheet, or saves it in a browser. */
export async function downloadAndShare<K extends RouteKey>(
  route: K,
  input: CallInput<K>,
  { name, kind }: { name: string; kind: FileKind },
): Promise<void> {
  const content = await request<ArrayBuffer>(route, input, { responseType: 'arraybuffer' });
  const safeName = name.replace(/[\s\\/:*?"<>|%#]+/g, '-');
  await shareFile(`${safeName}.${kind}`, kind, content);
}
