import { createBackup } from '../backup/createBackup';
import type { Manifest } from '../backup/format';
import { restoreBackup } from '../backup/restoreBackup';
import { failAs } from './failure';
import { type Environment, readSettings, storageSettings } from './settings';
import { storageOf } from './storage';

function contentsOf({ tables, mediaFiles }: Manifest): string {
  const rows = tables.reduce((sum, table) => sum + table.rows, 0);
  return `${rows} rows in ${tables.length} tables, and ${mediaFiles} media files`;
}

export async function backup(env: Environment, file: string): Promise<void> {
  const storage = storageOf(readSettings(storageSettings, env));
  const manifest = await createBackup(storage, file).catch(failAs('No backup was made'));
  console.log(`Saved ${contentsOf(manifest)}, to ${file}`);
}

export async function restore(env: Environment, file: string): Promise<void> {
  const storage = storageOf(readSettings(storageSettings, env));
  const manifest = await restoreBackup(storage, file).catch(failAs('Nothing was restored'));
  console.log(`Restored ${contentsOf(manifest)}, as they were at ${manifest.createdAt}`);
}
