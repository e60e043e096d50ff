import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, inject, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/database/open';
import { findRow } from '../../src/database/rows';
import type { Db } from '../../src/database/types';
import { createPostgresDatabase } from '../support/postgres';

const GIVE_UP_MS = 3000;

/** A new database, reached through a relay whose open connections can go silent without closing. */
async function relayedDatabase(cluster: string, giveUpMs?: number) {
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
  const database = await openDatabase({ url: Object.assign(new URL(url), { port }).href }, giveUpMs);
  onTestFinished(async () => {
    for (const socket of sockets) socket.destroy();
    await database.close();
    relay.close();
  });
  return { ...database, url, goSilent: () => sockets.forEach((socket) => socket.unpipe()) };
}

test('a connection that goes silent does not hold up every later read', async () => {
  const { db, goSilent } = await relayedDatabase(inject('postgresUrl')!);
  const isAnswered = () => Promise.race([findRow(db, 'users', 'nobody').then(() => true), sleep(200)]);
  goSilent();
  await expect.poll(isAnswered, { timeout: 10_000 }).toBe(true);
});

const closeDay = (day: string) => (db: Db) => db.insertInto('closedDays').values({ day }).execute();

test('a read on a connection that goes silent fails, and does not wait for ever', async () => {
  const { db, goSilent } = await relayedDatabase(inject('postgresUrl')!, GIVE_UP_MS);
  goSilent();
  await expect(findRow(db, 'users', 'nobody')).rejects.toThrow('Connection terminated');
});

test('a write whose connection goes silent fails whole, and every process writes on', async () => {
  const { db, write, url, goSilent } = await relayedDatabase(inject('postgresUrl')!, GIVE_UP_MS);
  const otherProcess = await openDatabase({ url: url.href }, GIVE_UP_MS);
  onTestFinished(otherProcess.close);

  let waitingForLock;
  const lost = write(async (db) => {
    await closeDay('2027-05-01')(db);
    goSilent();
    waitingForLock = otherProcess.write(closeDay('2027-05-02'));
  });
  await expect(lost).rejects.toThrow('Connection terminated');
  await waitingForLock;
  await write(closeDay('2027-05-03'));
  expect(await db.selectFrom('closedDays').select('day').orderBy('day').execute()).toEqual([
    { day: '2027-05-02' },
    { day: '2027-05-03' },
  ]);
});
