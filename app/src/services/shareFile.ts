import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileTypes, type FileKind } from './fileTypes';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

export function clearSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

export async function shareFile(name: string, kind: FileKind, content: ArrayBuffer): Promise<void> {
  // The receiving app may read a file after the sheet closes, so each is kept until the next share.
  clearSharedFiles();
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, fileTypes[kind]);
}
