import type { Socket } from 'node:net';
import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { statementName } from './prepared';
import type { Db, Engine, Tables } from './types';

const WRITE_LOCK = 7_486_464;
/** A connection can die without closing, so reads stop joining one that has been silent this long. */
const SILENT_MS = 1000;

const ignore = (): void => undefined;

function openPool(url: string): pg.Pool {
  const types = new pg.TypeOverrides();
  // Times, counts and sums all fit in a double.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000, pipeline: true });
  // A dropped connection fails its own query, and the pool replaces it. Unheard, it would end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}

function dropWhenSilent(client: pg.PoolClient, afterMs: number): void {
  const socket = client.connection.stream as Socket;
  if (socket.timeout) return;
  socket.setTimeout(afterMs, () => socket.destroy());
  // PostgreSQL gives up first, which frees the write lock before those who wait for it give up too.
  client.query(`set idle_in_transaction_session_timeout = ${Math.round(afterMs / 2)}`).catch(ignore);
}

/** Statements that are sent before `flush` runs share one packet, and so one round trip. */
function send(
  client: pg.PoolClient,
  text: string,
  values: unknown[],
  flush: (uncork: () => void) => unknown,
): Promise<pg.QueryResult> {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    flush(() => stream.uncork());
  }
  return client.query({ name: statementName(text), text, values });
}

// Kysely's type also has `query` take a cursor, which only streamed results use.
const asKyselyClient = (
  query: (text: string, values: unknown[]) => Promise<unknown>,
  release: PostgresPoolClient['release'],
): PostgresPoolClient => ({ query: query as unknown as PostgresPoolClient['query'], release });

const kyselyOver = (pool: PostgresPool): Db => new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

/** Prepared reads are short, so all that are under way queue on one connection. */
function shareConnection(pool: pg.Pool): (text: string, values: unknown[]) => Promise<pg.QueryResult> {
  let current: { client: Promise<pg.PoolClient>; users: number; heardAt: number } | undefined;
  return async (text, values) => {
    const now = performance.now();
    if (current && now - current.heardAt > SILENT_MS) current = undefined;
    const shared = (current ??= { client: pool.connect(), users: 0, heardAt: now });
    shared.users += 1;
    try {
      return await send(await shared.client, text, values, setImmediate);
    } catch (error) {
      if (current === shared) current = undefined;
      throw error;
    } finally {
      shared.heardAt = performance.now();
      shared.users -= 1;
      if (shared.users === 0) {
        if (current === shared) current = undefined;
        shared.client.then((client) => client.release(), ignore);
      }
    }
  };
}

export function openPostgres(url: string): Engine {
  const pool = openPool(url);
  const sendShared = shareConnection(pool);

  /** Any other statement may begin a transaction, so it takes a connection and keeps it. */
  async function connect(): Promise<PostgresPoolClient> {
    let own: pg.PoolClient | undefined;
    return asKyselyClient(
      async (text, values) => {
        if (!own && statementName(text)) return sendShared(text, values);
        own ??= await pool.connect();
        return own.query(text, values);
      },
      (destroy) => own?.release(destroy),
    );
  }

  return {
    kind: 'postgres',
    db: kyselyOver({ connect, end: () => pool.end() }),
    beginWrite: `begin; select pg_advisory_xact_lock(${WRITE_LOCK})`,
    // Kysely's own `connection()` would wait for each answer before it sent the next statement.
    async withConnection(work) {
      const client = await pool.connect();
      const held = asKyselyClient((text, values) => send(client, text, values, process.nextTick), ignore);
      const db = kyselyOver({ connect: async () => held, end: async () => undefined });
      return work(db).finally(() => client.release());
    },
    dropSilentConnections: (afterMs) => pool.on('acquire', (client) => dropWhenSilent(client, afterMs)),
  };
}
