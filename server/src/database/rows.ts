import { type Compilable, type Insertable, type Selectable, sql } from 'kysely';
import { type Placehold, type Prepared, prepared } from './prepared';
import type { Db, Tables } from './types';

type Values = Record<string, unknown>;
type TableWithIds = {
  [Table in keyof Tables]: Tables[Table] extends { id: string } ? Table : never;
}[keyof Tables];

const statements = new Map<string, Prepared<Values, unknown>>();

function statementFor(
  key: string,
  build: (db: Db, value: Placehold<Values>) => Compilable,
): Prepared<Values, unknown> {
  const statement = statements.get(key) ?? prepared(build);
  statements.set(key, statement);
  return statement;
}

export async function findRow<Table extends TableWithIds>(
  db: Db,
  table: Table,
  id: string,
): Promise<Selectable<Tables[Table]> | undefined> {
  const find = statementFor(`find ${table}`, (current, value) => ({
    compile: () => sql`select * from ${sql.id(table)} where id = ${value('id')}`.compile(current),
  }));
  return (await find(db, { id })).rows[0] as Selectable<Tables[Table]> | undefined;
}

/** With `unlessTaken`, a clash with a unique index inserts nothing and gives false. */
export async function insertRow<Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Required<Insertable<Tables[Table]>>,
  { unlessTaken = false } = {},
): Promise<boolean> {
  const columns = Object.keys(row);
  const insert = statementFor(`insert ${table} ${columns.join()} ${unlessTaken}`, (current, value) =>
    current
      .insertInto<keyof Tables>(table)
      .values(Object.fromEntries(columns.map((column) => [column, value(column)])))
      .$if(unlessTaken, (query) => query.onConflict((clash) => clash.doNothing())),
  );
  return Boolean((await insert(db, row)).numAffectedRows);
}
