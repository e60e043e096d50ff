import type { LocalFile } from './localFile';

export async function toFormData(files: Record<string, LocalFile>): Promise<FormData> {
  const form = new FormData();
  for (const [part, { uri, name }] of Object.entries(files)) {
    form.append(part, await (await fetch(uri)).blob(), name);
  }
  return form;
}
