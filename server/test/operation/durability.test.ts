import { cpSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/database/open';
import { ledgerFaults } from '../support/ledgerCheck';
import { testPhoto, testVideo } from '../support/media';
import { startPostgres } from '../support/postgres';
import { prepareBookingLoad } from './support/bookingLoad';
import { overHttp } from './support/overHttp';
import { PATIENTLY, scratchDir } from './support/program';
import { createSite, DATABASES, FULL_SIZE } from './support/site';

const KILLS = FULL_SIZE ? 50 : 3;
const RESTARTS = FULL_SIZE ? 10 : 1;

test.for(DATABASES)(
  `${KILLS} hard kills under booking load lose and repeat nothing on %s`,
  async (kind, { annotate }) => {
    const site = await createSite(kind);
    const load = await prepareBookingLoad(site);
    for (let kill = 0; kill < KILLS; kill += 1) {
      const server = await site.serve();
      await load.runOn(server, 20 + ((kill * 37) % 100));
      await server.signal('SIGKILL');
    }
    await load.runOn(await site.serve(), 10);
    const figures = await load.stopAndCheck();
    expect(figures.resent).toBeGreaterThanOrEqual(KILLS);
    await annotate(JSON.stringify(figures));
  },
);

test(`one server rides out PostgreSQL crashing ${RESTARTS} times under booking load`, async ({
  annotate,
}) => {
  const cluster = await startPostgres({ durable: true });
  onTestFinished(cluster.stop);
  const site = await createSite('postgres', { cluster: cluster.url });
  const load = await prepareBookingLoad(site);
  const server = await site.serve();
  for (let restart = 0; restart < RESTARTS; restart += 1) {
    await load.runOn(server, 60);
    cluster.crashAndRestart();
  }
  await load.runOn(server, 60);
  await annotate(JSON.stringify(await load.stopAndCheck()));
  expect(await overHttp(server).call('GET /health')).toEqual({ status: 'ok' });
});

test('with the mail server down, bookings go on and their mail follows later, once', async () => {
  const site = await createSite('sqlite');
  const load = await prepareBookingLoad(site);
  const scene = await site.prepare(async (shop) => {
    await shop.runTasks();
    return {
      staff: shop.staff,
      booking: await shop.book(await shop.customer({ email: 'waiting@example.com' })),
    };
  });
  await site.mail.stop();
  const server = await site.serve();
  await overHttp(server, scene.staff).call('PATCH /staff/bookings/:id/confirm', { params: scene.booking });
  await load.runOn(server, FULL_SIZE ? 500 : 10);
  await load.stopAndCheck();
  const signIn = await overHttp(server).send('POST /auth/email/request', {
    body: { email: 'new@example.com' },
  });
  expect(signIn).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
  await expect.poll(server.output, PATIENTLY).toContain('scheduled work failed');
  await server.signal('SIGTERM');

  await site.mail.start();
  // In place of waiting a minute for the next try.
  await site.inspect((db) => db.updateTable('outbox').set({ nextTryAt: 0 }).execute());
  await site.serve();
  await expect
    .poll(() => site.inspect((db) => db.selectFrom('outbox').select('id').execute()), { timeout: 240_000 })
    .toEqual([]);
  expect(site.mail.subjectsTo('waiting@example.com')).toEqual(['Booking confirmed']);
});

test('an upload that cannot be written fails alone, and leaves nothing behind', async () => {
  const site = await createSite('sqlite');
  const staff = await site.prepare(async (shop) => shop.staff);
  const server = await site.serve({}, ['bash', '-c', 'ulimit -f 4096 && exec "$@"', 'limited']);
  const client = overHttp(server, staff);

  const refused = await client.send('POST /uploads', {
    files: { file: await testVideo({ bytesPerFrame: 4_000_000 }) },
  });
  expect(refused.status).toBeGreaterThanOrEqual(500);
  expect(readdirSync(join(site.env.DATA_DIR, 'incoming'))).toEqual([]);
  await client.call('POST /uploads', { files: { file: await testPhoto() } });
  expect(readdirSync(join(site.env.DATA_DIR, 'media'))).toHaveLength(2);
});

// A disk that really fills needs a mount of its own, and so Linux: it is defined only for `npm run stress`.
if (FULL_SIZE) {
  test('a full disk refuses uploads and bookings with a 507, and all is well once there is room', async () => {
    const site = await createSite('sqlite');
    const { staff, customer, body } = await site.prepare(async (shop) => {
      const customer = await shop.customer();
      await shop.earnCredits(customer);
      const ids = {
        carId: (await shop.car(customer)).id,
        priceItemId: (await shop.service()).id,
        slotId: (await shop.slot()).id,
      };
      return { staff: shop.staff, customer, body: { ...ids, creditsAppliedCents: 1000 } };
    });
    const disk = scratchDir();
    const mount = `mount -t tmpfs -o size=16m tmpfs ${disk} && cp -r ${site.env.DATA_DIR}/. ${disk} && exec "$@"`;
    const server = await site.serve({ DATA_DIR: disk }, [
      'unshare',
      '--map-root-user',
      '--mount',
      'sh',
      '-c',
      mount,
      'mounted',
    ]);
    const inside = `/proc/${server.child.pid}/root${disk}`;
    const storageFull = { status: 507, body: { code: 'storage_full' } };

    const file = await testVideo({ bytesPerFrame: 15_000_000 });
    expect(await overHttp(server, staff).send('POST /uploads', { files: { file } })).toMatchObject(
      storageFull,
    );
    expect(readdirSync(join(inside, 'incoming'))).toEqual([]);

    expect(() => writeFileSync(join(inside, 'filler'), file)).toThrow('ENOSPC');
    const client = overHttp(server, customer);
    expect(await client.send('POST /bookings', { body })).toMatchObject(storageFull);
    expect(await client.call('GET /me')).toMatchObject({ walletCents: 3000 });

    rmSync(join(inside, 'filler'));
    await client.call('POST /uploads', { files: { file: await testPhoto() } });
    await client.call('POST /bookings', { body });
    expect(await client.call('GET /me')).toMatchObject({ walletCents: 2000 });
    const copy = scratchDir();
    for (const name of ['workshop.sqlite', 'workshop.sqlite-wal'])
      cpSync(join(inside, name), join(copy, name));
    const database = await openDatabase({ file: join(copy, 'workshop.sqlite') });
    expect(await ledgerFaults(database.db).finally(database.close)).toEqual([]);
  });
}
