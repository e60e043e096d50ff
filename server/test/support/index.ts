import { inject, onTestFinished } from 'vitest';
import { createPostgresDatabase } from './postgres';
import { openShop } from './shop';
import type { TestServerOptions } from './testServer';

/** A shop for one Vitest test, on the database of the project that runs it. */
export async function testShop(options: TestServerOptions = {}) {
  const cluster = inject('postgresUrl');
  const location = cluster ? { url: await createPostgresDatabase(cluster) } : undefined;
  const shop = await openShop({ location, ...options });
  onTestFinished(() => shop.close());
  return shop;
}
