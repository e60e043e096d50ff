import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { DatabaseLocation } from '../database/open';
import { openPostgres } from '../database/postgres';
import { openSqlite } from '../database/sqlite';
import type { Db, Engine } from '../database/types';
import { incomingDir } from '../media/files';
import type { Storage } from './format';

/** One connection of its own, with no migration run. Closing it rolls back whatever is not committed. */
export async function withConnection<Result>(
  location: DatabaseLocation,
  work: (db: Db, kind: Engine['kind']) => Promise<Result>,
): Promise<Result> {
  const { db, kind } = 'url' in location ? openPostgres(location.url) : openSqlite(location.file);
  return db
    .connection()
    .execute((connection) => work(connection, kind))
    .finally(() => db.destroy());
}

/** A folder on the media's own disk. If the command is killed, the server's tidying removes it. */
export async function withStaging<Result>(
  storage: Storage,
  work: (dir: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(incomingDir(storage), { recursive: true });
  const dir = await mkdtemp(join(incomingDir(storage), 'backup-'));
  return work(dir).finally(() => rm(dir, { recursive: true, force: true }));
}
