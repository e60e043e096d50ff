import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './localFile';

/**
 * Lets the user choose one file, or resolves to null. Any type is offered, since Android labels a CSV
 * file in many ways and the server judges by content.
 */
export async function pickDocument(): Promise<LocalFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    size: asset.size,
    mimeType: asset.mimeType || 'application/octet-stream',
  };
}
