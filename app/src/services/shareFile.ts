import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileTypes, type FileKind } from './fileTypes';

export async function shareFile(name: string, kind: FileKind, content: ArrayBuffer): Promise<void> {
  // The receiving app may read a file after the sheet closes, so each is kept until the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, fileTypes[kind]);
}
