import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create } from 'tar';
import { mediaDir } from '../media/files';
import { SECRET_FILE } from '../secrets';
import { withConnection, withStaging } from './workspace';
import { dialects, listTables, type Row, runAll } from './dialects';
import {
  FORMAT,
  type Manifest,
  MANIFEST_FILE,
  type SavedTable,
  type Storage,
  tableFile,
  TABLES_DIR,
} from './format';

const CHUNK_CHARACTERS = 1 << 16;

async function saveRows(source: AsyncIterable<Row>, columns: string[], file: string): Promise<number> {
  let count = 0;
  await pipeline(async function* () {
    let chunk = '';
    for await (const row of source) {
      count += 1;
      chunk += `${JSON.stringify(columns.map((column) => row[column]))}\n`;
      if (chunk.length < CHUNK_CHARACTERS) continue;
      yield chunk;
      chunk = '';
    }
    yield chunk;
  }, createWriteStream(file));
  return count;
}

/** Media files never change, so a hard link holds one as it is, even if the server then removes it. */
async function holdMedia(storage: Storage, staging: string): Promise<number> {
  const [source, target] = [mediaDir(storage), mediaDir({ dataDir: staging })];
  await mkdir(target);
  for (const name of existsSync(source) ? await readdir(source) : []) {
    await link(join(source, name), join(target, name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
  return (await readdir(target)).length;
}

function stage(storage: Storage, staging: string): Promise<Manifest> {
  return withConnection(storage.location, async (db, kind) => {
    await runAll(db, dialects[kind].beginSnapshot);
    const createdAt = new Date().toISOString();
    const versions = await db.selectFrom('schemaVersions').select('version').execute();
    // After the snapshot's first read: a file is on disk before any row names it.
    const mediaFiles = await holdMedia(storage, staging);
    await mkdir(join(staging, TABLES_DIR));
    const tables: SavedTable[] = [];
    for (const { name, columns } of await listTables(db, kind)) {
      const rows = await saveRows(dialects[kind].readRows(db, name), columns, join(staging, tableFile(name)));
      tables.push({ name, columns, rows });
    }
    return { format: FORMAT, createdAt, schemaVersion: versions.length, tables, mediaFiles };
  });
}

/** The file appears under its name only once it is whole and on disk. */
async function pack(staging: string, file: string): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  try {
    const archive = create(
      { cwd: staging, gzip: { level: 1 }, portable: true, strict: true },
      await readdir(staging),
    );
    await pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Saves one moment of a workshop, whose server may be running. */
export async function createBackup(storage: Storage, file: string): Promise<Manifest> {
  const { dataDir, location } = storage;
  const secret = join(dataDir, SECRET_FILE);
  if (!existsSync(secret) || ('file' in location && !existsSync(location.file))) {
    throw new Error(`${dataDir} holds no workshop. Set DATA_DIR and DATABASE_URL as the server has them`);
  }
  if (existsSync(file)) throw new Error(`${file} exists already`);
  return withStaging(storage, async (staging) => {
    const manifest = await stage(storage, staging);
    await copyFile(secret, join(staging, SECRET_FILE));
    await writeFile(join(staging, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
    await pack(staging, file);
    return manifest;
  });
}
