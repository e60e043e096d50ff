import { migrate } from './migrate';
import type { Db, Engine } from './types';
import { createWriteQueue, type Write } from './writeQueue';

export interface Database {
  kind: Engine['kind'];
  /** For reading. Inside `write`, use only the handle that it passes: this one would wait for ever. */
  db: Db;
  write: Write;
  close: () => Promise<void>;
}

/** A PostgreSQL address, or a SQLite file (`:memory:` for none). */
export type DatabaseLocation = { url: string } | { file: string };

const GIVE_UP_MS = 30_000;

export async function openDatabase(location: DatabaseLocation, giveUpMs = GIVE_UP_MS): Promise<Database> {
  const engine =
    'url' in location
      ? (await import('./postgres')).openPostgres(location.url)
      : (await import('./sqlite')).openSqlite(location.file);
  const { write, drained } = createWriteQueue(engine);
  const close = (): Promise<void> => drained().then(() => engine.db.destroy());
  await write(migrate).catch((error: unknown) => close().then(() => Promise.reject(error)));
  // Only now, since a migration may rightly take longer.
  engine.dropSilentConnections?.(giveUpMs);
  return { kind: engine.kind, db: engine.db, write, close };
}
