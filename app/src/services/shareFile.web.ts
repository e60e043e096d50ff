import { fileTypes, type FileKind } from './fileTypes';

export async function shareFile(name: string, kind: FileKind, content: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: fileTypes[kind].mimeType }));
  link.download = name;
  link.click();
  // Safari reads the address only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
