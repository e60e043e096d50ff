import type { LocalFile } from './localFile';

export async function toFormData(files: Record<string, LocalFile>): Promise<FormData> {
  const form = new FormData();
  for (const [part, { uri, name, mimeType }] of Object.entries(files)) {
    // React Native streams such a part from disk; the DOM's types know only blobs.
    form.append(part, { uri, name, type: mimeType } as unknown as Blob);
  }
  return form;
}
