import { existsSync } from 'node:fs';
import { chmod, mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { extract } from 'tar';
import { migrate, SCHEMA_VERSION } from '../database/migrate';
import type { Db, Engine } from '../database/types';
import { mediaDir } from '../media/files';
import { SECRET_FILE } from '../secrets';
import { withConnection, withStaging } from './workspace';
import { dialects, listTables, runAll } from './dialects';
import {
  type Manifest,
  MANIFEST_FILE,
  manifestSchema,
  type SavedTable,
  type Storage,
  tableFile,
} from './format';

/** Well under both databases' limits on one statement. */
const VALUES_PER_INSERT = 5000;

/** A freshly formatted disk has this folder and nothing else. */
const contentsOf = async (dataDir: string): Promise<string[]> =>
  (await readdir(dataDir)).filter((name) => name !== 'lost+found');

async function unpack(file: string, staging: string): Promise<Manifest> {
  try {
    // In one go, so that nothing is still being written when a failure is cleaned up.
    extract({
      sync: true,
      file,
      cwd: staging,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
    });
    const manifest = manifestSchema.parse(JSON.parse(await readFile(join(staging, MANIFEST_FILE), 'utf8')));
    const media = await readdir(mediaDir({ dataDir: staging }));
    if (media.length !== manifest.mediaFiles) throw new Error('media files are missing');
    return manifest;
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code === 'ENOSPC') throw cause;
    throw new Error(`${file} is damaged, or is not a backup of a workshop`, { cause });
  }
}

async function loadTable(db: Db, { name, columns, rows }: SavedTable, staging: string): Promise<void> {
  const into = sql`insert into ${sql.table(name)} (${sql.join(columns.map((column) => sql.ref(column)))})`;
  const batch: unknown[][] = [];
  const flush = (): Promise<unknown> =>
    sql`${into} values ${sql.join(batch.splice(0).map((row) => sql`(${sql.join(row)})`))}`.execute(db);

  // A migration may have put first rows in, and the backup holds those too.
  await sql`delete from ${sql.table(name)}`.execute(db);
  let count = 0;
  for await (const line of (await open(join(staging, tableFile(name)))).readLines()) {
    count += 1;
    if (batch.push(JSON.parse(line) as unknown[]) * columns.length >= VALUES_PER_INSERT) await flush();
  }
  if (batch.length > 0) await flush();
  if (count !== rows) throw new Error(`the backup holds ${count} of the ${rows} rows of ${name}`);
}

/** Builds the schema as it was when the backup was made. The server migrates it from there as it starts. */
async function loadDatabase(
  db: Db,
  kind: Engine['kind'],
  manifest: Manifest,
  staging: string,
): Promise<void> {
  if (manifest.schemaVersion > SCHEMA_VERSION) {
    throw new Error('this backup is from a newer release. Install that release to restore it');
  }
  if ((await listTables(db, kind)).length > 0) throw new Error('the database at DATABASE_URL is not empty');
  await migrate(db, manifest.schemaVersion);
  const checkReferences = await dialects[kind].suspendReferences(db);
  for (const table of manifest.tables) await loadTable(db, table, staging);
  await checkReferences();
}

function load(storage: Storage, file: string): Promise<Manifest> {
  return withStaging(storage, async (staging) => {
    const manifest = await unpack(file, staging);
    await withConnection(storage.location, async (db, kind) => {
      await runAll(db, dialects[kind].beginLoad);
      await loadDatabase(db, kind, manifest, staging);
      await chmod(join(staging, SECRET_FILE), 0o600);
      await rename(join(staging, SECRET_FILE), join(storage.dataDir, SECRET_FILE));
      await rename(mediaDir({ dataDir: staging }), mediaDir(storage));
      await runAll(db, ['analyze', 'commit']);
    });
    return manifest;
  });
}

/** All or nothing: after a failure, the data folder and the database are as empty as before. */
export async function restoreBackup(storage: Storage, file: string): Promise<Manifest> {
  const { dataDir } = storage;
  if (!existsSync(file)) throw new Error(`${file} does not exist`);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if ((await contentsOf(dataDir)).length > 0) {
    throw new Error(`${dataDir} is not empty. Set DATA_DIR to an empty folder`);
  }
  try {
    return await load(storage, file);
  } catch (error) {
    for (const name of await contentsOf(dataDir)) await rm(join(dataDir, name), { recursive: true });
    throw error;
  }
}
