import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, inject, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/database/open';
import { findRow } from '../../src/database/rows';
import { createPostgresDatabase } from '../support/postgres';

/** A new database, reached through a relay whose open connections can go silent without closing. */
async function relayedDatabase(cluster: string) {
  const url = new URL(await createPostgresDatabase(cluster));
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(Number(url.port), url.hostname);
    sockets.push(near, far);
    near.on('error', () => far.destroy()).pipe(far);
    far.on('error', () => near.destroy()).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address() as AddressInfo;
  const database = await openDatabase({ url: Object.assign(new URL(url), { port }).href });
  onTestFinished(async () => {
    for (const socket of sockets) socket.destroy();
    await database.close();
    relay.close();
  });
  return { db: database.db, goSilent: () => sockets.forEach((socket) => socket.unpipe()) };
}

test('a connection that goes silent does not hold up every later read', async () => {
  const { db, goSilent } = await relayedDatabase(inject('postgresUrl')!);
  const isAnswered = () => Promise.race([findRow(db, 'users', 'nobody').then(() => true), sleep(200)]);
  goSilent();
  await expect.poll(isAnswered, { timeout: 10_000 }).toBe(true);
});
