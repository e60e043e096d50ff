import { createFirstSchema } from './migrations/first';
import type { Db } from './types';

/** Append only: a released migration never changes. */
const MIGRATIONS: ((db: Db) => Promise<void>)[] = [createFirstSchema];

export const SCHEMA_VERSION = MIGRATIONS.length;

/**
 * Runs inside one write, so a crash leaves the old schema whole and processes can start together.
 * Kysely's own migrator uses no transaction on SQLite.
 */
export async function migrate(db: Db, upTo = SCHEMA_VERSION): Promise<void> {
  await db.schema
    .createTable('schemaVersions')
    .ifNotExists()
    .addColumn('version', 'integer', (column) => column.primaryKey())
    .execute();
  const applied = await db.selectFrom('schemaVersions').select('version').execute();
  if (applied.length > SCHEMA_VERSION) {
    throw new Error('This database was written by a newer release. Install that release to open it.');
  }
  for (const [index, migration] of MIGRATIONS.slice(0, upTo).entries()) {
    if (index < applied.length) continue;
    await migration(db);
    await db
      .insertInto('schemaVersions')
      .values({ version: index + 1 })
      .execute();
  }
}
