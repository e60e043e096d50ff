import type { SampleAccount } from '@tuning/core/api/workshop';
import type { Config } from './config';
import type { Millis } from './database/columns';
import type { Database } from './database/open';
import type { UserRow } from './database/tables/accounts';
import type { Db } from './database/types';
import type { Mailer } from './mail/mailer';
import type { KeyedHash } from './secrets';
import type { Zone } from './time/zone';

export type Clock = () => Millis;

/** What a server is made from. */
export interface Services {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  zone: Zone;
  keyedHash: KeyedHash;
  /** Null on a real server. */
  demo: { accounts: SampleAccount[] } | null;
}

/** What an operation works with. Inside a write, `db` is that write's transaction. */
export interface Context {
  db: Db;
  now: Millis;
  zone: Zone;
  config: Config;
  keyedHash: KeyedHash;
  /** The address that media links start with. */
  origin: string;
}

export interface UserContext extends Context {
  user: UserRow;
}

export function contextOf(
  { database, clock, zone, config, keyedHash }: Services,
  origin = config.publicUrl ?? '',
  db = database.db,
): Context {
  return { db, now: clock(), zone, config, keyedHash, origin };
}

/** Runs an operation as one transaction. Do no mail, file or network work inside it. */
export function writeWith<Result>(
  services: Services,
  operation: (context: Context) => Promise<Result>,
  origin?: string,
): Promise<Result> {
  return services.database.write((db) => operation(contextOf(services, origin, db)));
}
