import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accessOf, type RouteKey } from '@tuning/core/api/routes';
import { expect, inject, onTestFinished, test } from 'vitest';
import { testShop } from './support';
import { everyFile } from './support/everyFile';
import { everyRow } from './support/everyRow';
import { ledgerFaults } from './support/ledgerCheck';
import { uploadPhoto } from './support/media';
import { ROUTE_KEYS, shapeOf, takesText } from './support/sweep/samples';
import { MARK, MARKS, setFullScene } from './support/sweep/scene';

/** What these routes take describes the workshop, or is a code or a caller who has no account to delete. */
const NOT_ABOUT_AN_ACCOUNT =
  /\/staff\/(price-items|track-days|set-up|workshop|closures|slots|team|customers(\/:id)?$)|\/auth\/link|\/hand-overs/;

async function shopOnDisk() {
  const dataDir = mkdtempSync(join(tmpdir(), 'tuning-deletion-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const onSqlite = inject('postgresUrl') ? {} : { location: { file: join(dataDir, 'workshop.sqlite') } };
  return { dataDir, shop: await testShop({ config: { dataDir }, ...onSqlite }) };
}

test('no table, database file or media file keeps anything that was typed or sent about the account', async () => {
  const { shop, dataDir } = await shopOnDisk();
  const { owner, known, used } = await setFullScene(shop);
  const notText = { ...known, slotId: '', jobId: '' };
  const missed = (key: RouteKey) =>
    accessOf(key) !== 'public' && takesText(shapeOf(key, 'body'), notText) && !used.has(key);
  expect(
    ROUTE_KEYS.filter((key) => missed(key) && !NOT_ABOUT_AN_ACCOUNT.test(key)),
    'routes that the scene must use',
  ).toEqual([]);

  const markedRows = async () =>
    Object.entries(await everyRow(shop.services.database)).flatMap(([table, rows]) =>
      rows.filter((row) => MARKS.test(row)).map((row) => `${table} ${row}`),
    );
  expect((await markedRows()).length).toBeGreaterThan(50);
  expect(Object.keys(everyFile(join(dataDir, 'media'))).length).toBeGreaterThan(20);

  await owner.call('DELETE /me');
  expect(await markedRows()).toEqual([]);
  const files = Object.entries(everyFile(dataDir));
  expect(
    files.filter(([path, content]) => path.startsWith('media') || MARKS.test(content)).map(([path]) => path),
  ).toEqual([]);
  expect((await owner.send('GET /me')).status).toBe(401);
});

test('upcoming bookings are cancelled, credits forfeited, totals kept, and a running job can be completed', async () => {
  const shop = await testShop();
  const { owner, booking, job, runningJob } = await setFullScene(shop);
  await owner.call('DELETE /me');

  const statuses = await shop.db
    .selectFrom('bookings')
    .select('status')
    .where('userId', '=', owner.user.id)
    .execute();
  expect(statuses.map(({ status }) => status).sort()).toEqual([
    'cancelled',
    'cancelled',
    'cancelled',
    'completed',
    'in_progress',
    'rejected',
  ]);
  expect((await shop.staff.call('GET /notices')).items[0]?.body).toContain(
    'The customer deleted their account',
  );
  expect(await shop.staff.call('GET /staff/bookings/:id', { params: booking })).toMatchObject({
    carName: 'Deleted car',
    note: null,
  });
  expect(await shop.staff.call('GET /jobs/:id', { params: job })).toMatchObject({
    finalAmountCents: 48_000,
    updates: [],
  });
  await shop.staff.call('PATCH /staff/jobs/:id/complete', {
    params: runningJob,
    body: { workCents: 10_000, hpAfter: 320 },
  });
  expect(await ledgerFaults(shop.db)).toEqual([]);
  await shop.runTasks();
  expect(
    shop.mails.filter(({ to, subject }) => to.includes(MARK) && !subject.includes('sign-in code')),
  ).toEqual([]);
});

test("what staff write on a deleted account's job afterwards is not kept", async () => {
  const shop = await testShop();
  const leaver = await shop.customer();
  const params = { id: (await shop.startedJob(leaver)).jobId };
  await leaver.call('DELETE /me');
  const headers = { 'idempotency-key': 'first' };
  const report = {
    workDone: MARK,
    advice: MARK,
    lines: [{ kind: 'part' as const, description: MARK, amountCents: 100 }],
    photoUrls: [(await uploadPhoto(shop.staff)).url],
  };
  expect(
    await shop.staff.send('POST /staff/jobs/:id/updates', { params, body: { text: MARK } }),
  ).toMatchObject({ status: 409, body: { code: 'account_deleted' } });
  await shop.staff.call('PATCH /staff/jobs/:id/complete', {
    params,
    headers,
    body: { ...report, workCents: 100, hpAfter: 300 },
  });
  const job = await shop.staff.call('PATCH /staff/jobs/:id/correct', {
    params,
    headers,
    body: { ...report, hpAfter: 310, reason: MARK },
  });
  expect(job).toMatchObject({ finalAmountCents: 100, hpAfter: 310, photos: [] });
  expect(JSON.stringify(await everyRow(shop.services.database))).not.toMatch(MARKS);
});

test("a buyer keeps the car's name on its earlier jobs, and no copy of the seller's text", async () => {
  const shop = await testShop();
  const [seller, buyer] = [await shop.customer(), await shop.customer()];
  const { id, carId } = await shop.completedJob(seller, { workDone: MARK });
  const { code } = await seller.call('POST /cars/:id/hand-over', { params: { id: carId! } });
  await buyer.call('POST /hand-overs', { body: { code } });
  await shop.staff.call('PATCH /staff/jobs/:id/correct', { params: { id }, body: { reason: MARK } });
  await seller.call('DELETE /me');
  expect((await buyer.call('GET /jobs/:id', { params: { id } })).title).toBe('Stage 1 · Volkswagen Golf GTI');
  expect(JSON.stringify(await everyRow(shop.services.database))).not.toMatch(MARKS);
});

test('the same address starts afresh, and earns no second referral', async () => {
  const shop = await testShop();
  const [inviter, leaver] = [await shop.customer(), await shop.customer()];
  await leaver.call('DELETE /me');
  const { email } = leaver.user;
  await expect(shop.customer({ email, referralCode: inviter.user.referralCode })).rejects.toThrow(
    'has been one before',
  );
  await expect(shop.customer({ referralCode: leaver.user.referralCode })).rejects.toThrow(
    'No customer has this code',
  );
  expect((await shop.customer({ email })).user.id).not.toBe(leaver.user.id);
});

test("the last staff member cannot leave; one who can leaves their work on customers' jobs", async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const params = { id: (await shop.startedJob(customer)).jobId };
  const photo = await uploadPhoto(shop.staff);
  await shop.staff.call('POST /staff/jobs/:id/updates', {
    params,
    body: { text: 'On the dyno', media: [photo] },
  });
  expect(await shop.staff.send('DELETE /me')).toMatchObject({ status: 409, body: { code: 'last_staff' } });

  await shop.staff.call('POST /staff/team', { body: { email: (await shop.customer()).user.email } });
  await shop.staff.call('DELETE /me');
  expect((await customer.call('GET /jobs/:id', { params })).updates).toMatchObject([
    { text: 'On the dyno', media: [{ id: photo.id }] },
  ]);
  expect((await shop.app.inject(photo.url)).statusCode).toBe(200);
});
