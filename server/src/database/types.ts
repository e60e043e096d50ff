import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { BookingTables } from './tables/bookings';
import type { ClubTables } from './tables/club';
import type { GarageTables } from './tables/garage';
import type { JobTables } from './tables/jobs';
import type { MediaTables } from './tables/media';
import type { MessageTables } from './tables/messages';
import type { ProviderTables } from './tables/providers';
import type { ServiceBookTables } from './tables/serviceBook';
import type { WorkshopTables } from './tables/workshop';

export interface Tables
  extends
    AccountTables,
    ProviderTables,
    WorkshopTables,
    GarageTables,
    BookingTables,
    JobTables,
    ServiceBookTables,
    ClubTables,
    MediaTables,
    MessageTables {
  schemaVersions: { version: number };
}

export type Db = Kysely<Tables>;

/** What differs between SQLite and PostgreSQL. Everything above it is shared. */
export interface Engine {
  kind: 'sqlite' | 'postgres';
  db: Db;
  /** Starts a transaction that no other writer, in any process, runs beside. */
  beginWrite: string;
  /** Every statement of `work` runs on one connection, in the order that it is sent. */
  withConnection: <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;
  /** From now on, a connection that says nothing for this long is dropped, and its statements fail. */
  dropSilentConnections?: (afterMs: number) => void;
}
