import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SCHEMA_VERSION } from '../../src/database/migrate';
import { everyFile } from '../support/everyFile';
import { everyRow } from '../support/everyRow';
import { ledgerFaults } from '../support/ledgerCheck';
import { signUp } from '../support/shop';
import { MARK, setFullScene } from '../support/sweep/scene';
import { TEST_NOW } from '../support/testServer';
import { prepareBookingLoad } from './support/bookingLoad';
import { overHttp } from './support/overHttp';
import { scratchDir } from './support/program';
import { createSite, DATABASES, type Site } from './support/site';

const RELEASES = join(import.meta.dirname, '../fixtures/releases');
const succeeded = { code: 0, output: expect.stringContaining('rows') };
const refused = (reason: string) => ({ code: 1, output: expect.stringContaining(reason) });

async function backUp(site: Site) {
  const file = join(scratchDir(), 'backup.tar.gz');
  expect(await site.run(['backup', file])).toEqual(succeeded);
  return file;
}

async function restoredFrom(file: string, kind: (typeof DATABASES)[number]) {
  const site = await createSite(kind);
  expect(await site.run(['restore', file])).toEqual(succeeded);
  return site;
}

async function contentsOf(site: Site) {
  const kind = site.env.DATABASE_URL ? 'postgres' : 'sqlite';
  const files = Object.entries(everyFile(site.env.DATA_DIR)).filter(
    ([path]) => !path.startsWith('workshop.sqlite'),
  );
  return { rows: await site.inspect((db) => everyRow({ db, kind })), files: Object.fromEntries(files) };
}

test('every row and file comes back, from SQLite to PostgreSQL and back again', async () => {
  const original = await createSite('sqlite');
  const { owner } = await original.prepare(setFullScene);
  const contents = await contentsOf(original);
  const file = await backUp(original);
  expect(statSync(file).mode & 0o077).toBe(0);
  const moved = await restoredFrom(file, 'postgres');
  expect(await contentsOf(moved)).toEqual(contents);
  expect(await contentsOf(await restoredFrom(await backUp(moved), 'sqlite'))).toEqual(contents);

  const { items } = await overHttp(await moved.serve(), owner).call('GET /quotes');
  expect((await fetch(items[0]!.photoUrls[0]!)).status).toBe(200);
});

test.for(DATABASES)('a backup made under booking load on %s is one consistent moment', async (kind) => {
  const site = await createSite(kind);
  const load = await prepareBookingLoad(site);
  await load.runOn(await site.serve(), 50);
  const file = await backUp(site);
  const { bookings } = await load.stopAndCheck();
  await (
    await restoredFrom(file, kind)
  ).inspect(async (db) => {
    expect(await ledgerFaults(db)).toEqual([]);
    const saved = await db.selectFrom('bookings').select('id').where('creditsAppliedCents', '=', 1).execute();
    expect(saved.length).toBeGreaterThan(0);
    expect(saved.length).toBeLessThan(bookings);
  });
});

test('nothing is overwritten, and a damaged backup leaves nothing behind', async () => {
  const site = await createSite('postgres');
  const elsewhere = { DATA_DIR: scratchDir() };
  expect(await site.run(['backup', join(elsewhere.DATA_DIR, 'none')])).toEqual(refused('holds no workshop'));
  await site.prepare((shop) => shop.customer());
  const file = await backUp(site);
  expect(await site.run(['backup', file])).toEqual(refused('exists already'));
  expect(await site.run(['restore', file])).toEqual(refused('Set DATA_DIR to an empty folder'));
  expect(await site.run(['restore', file], elsewhere)).toEqual(refused('DATABASE_URL is not empty'));
  writeFileSync(file, readFileSync(file).subarray(0, -100));
  expect(await site.run(['restore', file], { ...elsewhere, DATABASE_URL: '' })).toEqual(
    refused('is damaged'),
  );
  expect(readdirSync(elsewhere.DATA_DIR)).toEqual([]);
});

test('this schema has its fixture: `npm run make:fixture` makes it', () => {
  expect(existsSync(join(RELEASES, `schema-${SCHEMA_VERSION}.tar.gz`))).toBe(true);
});

test.for(readdirSync(RELEASES).flatMap((name) => DATABASES.map((kind) => [name, kind] as const)))(
  'the data in %s restores, migrates and works on %s',
  async ([name, kind]) => {
    const site = await restoredFrom(join(RELEASES, name), kind);
    await site.prepare(async (shop) => {
      const owner = await signUp(shop, `${MARK}@example.com`);
      expect(owner.user).toMatchObject({ walletCents: 2000, lifetimeSpendCents: 48_000 });
      const car = (await owner.call('GET /cars')).items.find(({ currentHp }) => currentHp === 310)!;
      expect((await owner.call('GET /cars/:id/service-book', { params: car })).totals.count).toBe(3);
      expect(await shop.book(owner, { carId: car.id, creditsAppliedCents: 2000 })).toMatchObject({
        status: 'requested',
      });
      expect(await ledgerFaults(shop.db)).toEqual([]);
    }, TEST_NOW);
  },
);
