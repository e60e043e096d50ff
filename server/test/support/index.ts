import { inject, onTestFinished } from 'vitest';
import { createPostgresDatabase, emptyPostgresDatabase } from './postgres';
import { openShop } from './shop';
import type { TestServerOptions } from './testServer';

/** Emptying a database is much quicker than making one, and leaves the cluster less to remove. */
const spareDatabases: string[] = [];

/** A shop for one Vitest test, on the database of the project that runs it. */
export async function testShop(options: TestServerOptions = {}) {
  const cluster = inject('postgresUrl');
  const location = cluster
    ? { url: spareDatabases.pop() ?? (await createPostgresDatabase(cluster)) }
    : undefined;
  const shop = await openShop({ location, ...options });
  onTestFinished(async () => {
    await shop.close();
    if (!location) return;
    await emptyPostgresDatabase(location.url);
    spareDatabases.push(location.url);
  });
  return shop;
}
