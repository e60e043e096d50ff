import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Engine, Tables } from './types';

const WRITE_LOCK = 7_486_464;

export function openPostgres(url: string): Engine {
  const types = new pg.TypeOverrides();
  // Times, counts and sums all fit in a double.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query, and the pool replaces it. Unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return {
    kind: 'postgres',
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
    beginWrite: `begin; select pg_advisory_xact_lock(${WRITE_LOCK})`,
  };
}
