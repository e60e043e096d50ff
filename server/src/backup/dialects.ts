import { sql } from 'kysely';
import type { Db, Engine } from '../database/types';

export type Row = Record<string, unknown>;

/** What copying a whole database needs, and the two databases spell differently. */
interface Dialect {
  /** Starts a transaction that sees one moment throughout, and holds up no writer. */
  beginSnapshot: string[];
  beginLoad: string[];
  /** Lists `name` and `column` for every stored column of every table. */
  listColumns: string;
  readRows: (db: Db, table: string) => AsyncIterable<Row>;
  /** Lets tables load in any order. The function given back checks every reference. */
  suspendReferences: (db: Db) => Promise<() => Promise<void>>;
}

export async function runAll(db: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

const sqlite: Dialect = {
  beginSnapshot: ['begin'],
  beginLoad: ['pragma foreign_keys = off', 'begin immediate'],
  listColumns: `
    select t.name, c.name as "column" from pragma_table_list t, pragma_table_info(t.name) c
    where t.schema = 'main' and t.type = 'table' and t.name not glob 'sqlite_*' order by t.name, c.cid`,
  readRows: (db, table) => db.selectFrom(sql.table(table).as('saved')).selectAll().stream(),
  // They are off already, since SQLite cannot switch them inside a transaction.
  suspendReferences: async (db) => async () => {
    const [broken] = (await sql<{ table: string }>`pragma foreign_key_check`.execute(db)).rows;
    if (broken) throw new Error(`a row of ${broken.table} refers to a row that is missing`);
  },
};

const postgres: Dialect = {
  beginSnapshot: ['begin isolation level repeatable read read only'],
  beginLoad: ['begin'],
  listColumns: `
    select table_name as name, column_name as "column"
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    order by table_name, ordinal_position`,
  async *readRows(db, table) {
    await sql`declare saved no scroll cursor for select * from ${sql.table(table)}`.execute(db);
    for (;;) {
      const { rows } = await sql<Row>`fetch 5000 from saved`.execute(db);
      if (rows.length === 0) break;
      yield* rows;
    }
    await sql`close saved`.execute(db);
  },
  async suspendReferences(db) {
    const { rows } = await sql<{ lift: string; restore: string }>`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
      from pg_constraint
      where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))`.execute(db);
    await runAll(
      db,
      rows.map(({ lift }) => lift),
    );
    return () =>
      runAll(
        db,
        rows.map(({ restore }) => restore),
      );
  },
};

export const dialects: Record<Engine['kind'], Dialect> = { sqlite, postgres };

/** Asks the database itself, so that a table added later cannot be missed. */
export async function listTables(
  db: Db,
  kind: Engine['kind'],
): Promise<{ name: string; columns: string[] }[]> {
  const { rows } = await sql.raw<{ name: string; column: string }>(dialects[kind].listColumns).execute(db);
  return [...new Set(rows.map(({ name }) => name))].map((name) => ({
    name,
    columns: rows.filter((row) => row.name === name).map(({ column }) => column),
  }));
}
