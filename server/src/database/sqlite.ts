import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Engine, Tables } from './types';

const KEPT_STATEMENTS = 1000;

/** Kysely prepares each statement anew, which costs more than running most of ours. */
function reuseStatements(sqlite: Sqlite.Database): void {
  const prepare = sqlite.prepare.bind(sqlite);
  const statements = new Map<string, Sqlite.Statement>();
  sqlite.prepare = ((source: string): Sqlite.Statement => {
    const known = statements.get(source);
    if (known) return known;
    if (statements.size >= KEPT_STATEMENTS) statements.clear();
    const statement = prepare(source);
    statements.set(source, statement);
    return statement;
  }) as Sqlite.Database['prepare'];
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
  reuseStatements(sqlite);
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: sqlite }) });
  return {
    kind: 'sqlite',
    db,
    beginWrite: 'begin immediate',
    withConnection: (work) => db.connection().execute(work),
  };
}
