import Sqlite from 'better-sqlite3';
import { Kysely, type SqliteDatabase, SqliteDialect, type SqliteStatement } from 'kysely';
import type { Engine, Tables } from './types';

const KEPT_STATEMENTS = 1000;

type Guard = <Result>(run: () => Result) => Result;

/** Kysely prepares each statement anew, which costs more than running most of ours. */
function reusingStatements(sqlite: Sqlite.Database, guard: Guard): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  function prepare(source: string): SqliteStatement {
    const statement = sqlite.prepare(source);
    const guarded: SqliteStatement = {
      reader: statement.reader,
      all: (parameters) => guard(() => statement.all(parameters)),
      run: (parameters) => guard(() => statement.run(parameters)),
      iterate: (parameters) => statement.iterate(parameters),
    };
    if (statements.size >= KEPT_STATEMENTS) statements.clear();
    statements.set(source, guarded);
    return guarded;
  }
  return { close: () => sqlite.close(), prepare: (source) => statements.get(source) ?? prepare(source) };
}

export function openSqlite(file: string): Engine {
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  sqlite.pragma('journal_mode = WAL');
  // A WAL database opens with NORMAL, which can lose acknowledged writes in a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Erased personal text must not linger in free pages.
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('temp_store = MEMORY');

  // On a full disk SQLite undoes the whole transaction, and would commit each later statement by itself.
  let held: { undoneBy?: unknown } | undefined;
  const guard: Guard = (run) => {
    if (!held) return run();
    if (held.undoneBy) throw held.undoneBy;
    try {
      return run();
    } catch (error) {
      if (!sqlite.inTransaction) held.undoneBy = error;
      throw error;
    }
  };

  const database = reusingStatements(sqlite, guard);
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  return {
    kind: 'sqlite',
    db,
    beginWrite: 'begin immediate',
    withConnection: (work) =>
      db.connection().execute((connection) => {
        held = {};
        return work(connection).finally(() => (held = undefined));
      }),
  };
}
