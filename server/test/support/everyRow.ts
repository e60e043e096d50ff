import { sql } from 'kysely';
import { listTables } from '../../src/backup/dialects';
import type { Database } from '../../src/database/open';

/** Each table's rows as sorted JSON, the same from either database. */
export async function everyRow({ db, kind }: Pick<Database, 'db' | 'kind'>) {
  const tables: Record<string, string[]> = {};
  for (const { name } of await listTables(db, kind)) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}
