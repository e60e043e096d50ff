import { sql } from 'kysely';
import type { Services } from '../context';
import { removeFiles } from '../media/files';

/**
 * SQLite's log holds earlier versions of pages, erased text included, until it is emptied. That cannot
 * happen while a backup reads, and waiting would stall the server, so a scheduled task tries again.
 */
export async function emptyWriteAheadLog({ database }: Services): Promise<void> {
  if (database.kind !== 'sqlite') return;
  await database.db.connection().execute(async (db) => {
    const [usual] = (await sql<{ timeout: number }>`pragma busy_timeout`.execute(db)).rows;
    await sql`pragma busy_timeout = 0`.execute(db);
    await sql`pragma wal_checkpoint(truncate)`
      .execute(db)
      .finally(() => sql`pragma busy_timeout = ${sql.lit(usual?.timeout ?? 0)}`.execute(db));
  });
}

/** Files go before their rows, so after a crash the sweep of unused uploads still finds what is left. */
export async function eraseFromDisk(services: Services, ids: string[]): Promise<void> {
  await removeFiles(services.config, ids);
  if (ids.length > 0)
    await services.database.write((db) => db.deleteFrom('uploads').where('id', 'in', ids).execute());
  await emptyWriteAheadLog(services);
}
