import { execFileSync } from 'node:child_process';
import type { RouteBody, RouteQuery } from '@tuning/core/api/routes';
import { addDays } from '@tuning/core/days';
import { expect, test } from 'vitest';
import { testShop } from './support';
import { uploadPhoto } from './support/media';

const IMPORT = 'POST /cars/:id/service-book/import';

async function openBook() {
  const shop = await testShop();
  const owner = await shop.customer();
  const params = { id: (await shop.car(owner)).id };
  return {
    shop,
    owner,
    params,
    add: (body: Partial<RouteBody<'POST /cars/:id/service-book'>>) =>
      owner.call('POST /cars/:id/service-book', {
        params,
        body: { date: '2026-05-01', title: 'Oil', ...body },
      }),
    read: (query?: RouteQuery<'GET /cars/:id/service-book'>, id = params.id) =>
      owner.call('GET /cars/:id/service-book', { params: { id }, query }),
    importFile: (file: string | Buffer, query?: RouteQuery<typeof IMPORT>, id = params.id) =>
      owner.send(IMPORT, { params: { id }, query, files: { file } }),
    job: () =>
      shop.completedJob(owner, { odometerKm: 60_000, workDone: 'Remap on the dyno' }, { carId: params.id }),
  };
}

const manyRows = (count: number) =>
  [
    'Date,Title,Cost',
    ...Array.from({ length: count }, (_, index) => `${addDays('2026-12-31', -index)},Entry ${index},10`),
  ].join('\n');

test('pages run newest first, and totals and search cover the whole history', async () => {
  const { read, importFile, job } = await openBook();
  await importFile(manyRows(400));
  const { id: jobId } = await job();
  const first = await read();
  expect(first.items[0]).toMatchObject({
    source: 'workshop',
    date: '2027-03-01',
    title: 'Stage 1',
    odometerKm: 60_000,
    costCents: 50_000,
    jobId,
  });
  expect(first.totals).toEqual({ count: 401, costCents: 450_000 });
  expect(first.years).toEqual([
    { year: '2027', count: 1, costCents: 50_000, workshopCount: 1 },
    { year: '2026', count: 365, costCents: 365_000, workshopCount: 0 },
    { year: '2025', count: 35, costCents: 35_000, workshopCount: 0 },
  ]);

  const dates = first.items.map(({ date }) => date);
  for (let cursor = first.nextCursor; cursor;) {
    const page = await read({ cursor });
    dates.push(...page.items.map(({ date }) => date));
    cursor = page.nextCursor;
  }
  expect(dates).toEqual([...new Set(dates)].sort().reverse());
  expect(dates).toHaveLength(401);

  expect((await read({ search: '399 ÉNTRY' })).totals).toEqual({ count: 1, costCents: 1000 });
  expect((await read({ search: 'remap' })).items).toMatchObject([{ jobId }]);
  expect((await read({ search: '%' })).items).toEqual([]);
  expect((await read({ source: 'owner' })).totals.count).toBe(400);
  expect(await read({ kind: 'tuning' })).toMatchObject({ items: [{ jobId }], totals: { count: 1 } });
});

test("an owner's entry is edited and deleted, and moves the mileage but not power, spend or tier", async () => {
  const { owner, params, add, read } = await openBook();
  const photo = await uploadPhoto(owner);
  const later = await add({
    date: '2026-01-11',
    odometerKm: 50_123,
    costCents: 900_000,
    photoUrls: [photo.url],
  });
  await add({ date: '2026-01-10', odometerKm: 50_122 });
  expect(await owner.call('GET /cars/:id', { params })).toMatchObject({ odometerKm: 50_123, currentHp: 245 });
  expect(await owner.me()).toMatchObject({ lifetimeSpendCents: 0, tier: 'standard' });

  const entry = { params: { ...params, entryId: later.id } };
  await owner.call('PATCH /cars/:id/service-book/:entryId', {
    ...entry,
    body: { place: 'Garage Müller', costCents: 100 },
  });
  expect((await read({ search: 'muller oil' })).items).toMatchObject([{ photos: [{ id: photo.id }] }]);
  expect((await read()).totals).toEqual({ count: 2, costCents: 100 });
  await owner.call('DELETE /cars/:id/service-book/:entryId', entry);
  expect((await read()).totals).toEqual({ count: 1, costCents: 0 });
  expect((await owner.call('GET /cars/:id', { params })).odometerKm).toBe(50_122);
  await expect(add({ date: '2027-03-02' })).rejects.toThrow(/422.*future/);
});

test("the workshop's entries cannot be changed, and a buyer's book holds none of the seller's costs", async () => {
  const { shop, owner, params, add, read, job } = await openBook();
  await job();
  await add({ costCents: 12_345, notes: 'private' });
  const workshops = { ...params, entryId: (await read()).items[0]!.id };
  expect((await owner.send('DELETE /cars/:id/service-book/:entryId', { params: workshops })).status).toBe(
    409,
  );

  const buyer = await shop.customer();
  expect((await buyer.send('GET /cars/:id/service-book', { params })).status).toBe(404);
  const { code } = await owner.call('POST /cars/:id/hand-over', { params });
  const bought = { id: (await buyer.call('POST /hand-overs', { body: { code } })).id };
  const book = await buyer.call('GET /cars/:id/service-book', { params: bought });
  expect(book.totals).toEqual({ count: 2, costCents: 0 });
  expect((await buyer.send('GET /cars/:id/service-book.csv', { params: bought })).body).not.toMatch(
    /123\.45|500\.00|private/,
  );
  const inherited = { ...bought, entryId: book.items[1]!.id };
  expect(
    (await buyer.send('PATCH /cars/:id/service-book/:entryId', { params: inherited, body: { costCents: 1 } }))
      .status,
  ).toBe(409);
});

test('a preview saves nothing, twin rows are two entries, and the same file again adds none', async () => {
  const { read, importFile } = await openBook();
  const file = 'Date,Title\n03/04/2026,Wash\n03/04/2026,Wash\n,No date';
  expect(await importFile(file)).toMatchObject({ status: 422, body: { code: 'date_order_needed' } });
  expect((await importFile(file, { dateOrder: 'mdy', preview: true })).body).toMatchObject({
    items: [{ date: '2026-03-04', source: 'owner' }, { date: '2026-03-04' }],
    skipped: [{ row: 4, reason: 'It has no date' }],
  });
  expect((await read()).totals.count).toBe(0);
  await importFile(file, { dateOrder: 'dmy' });
  expect((await importFile(file, { dateOrder: 'dmy' })).body).toMatchObject({ items: [], duplicates: 2 });
  expect((await read()).items).toMatchObject([{ date: '2026-04-03' }, { date: '2026-04-03' }]);
});

test('a file adds nothing again after its entries were edited, corrected or handed over', async () => {
  const { shop, owner, params, read, importFile, job } = await openBook();
  const file = 'Date,Title,Cost\n2026-04-03,Wash,10\n2026-04-03,Wash,10';
  await importFile(file);
  const entry = { ...params, entryId: (await read()).items[0]!.id };
  const edit = (body: { title?: string; costCents?: number }) =>
    owner.call('PATCH /cars/:id/service-book/:entryId', { params: entry, body });
  const exported = async () => (await owner.send('GET /cars/:id/service-book.csv', { params })).bytes;
  await edit({ title: 'Wash and wax' });
  const { id } = await job();
  const midway = await exported();
  await edit({ costCents: 2500 });
  await shop.staff.call('PATCH /staff/jobs/:id/correct', {
    params: { id },
    body: { reason: 'Slip', workCents: 40_000, odometerKm: 61_000 },
  });
  expect((await importFile(file)).body).toMatchObject({ items: [], duplicates: 2 });
  expect((await importFile(midway)).body).toMatchObject({ items: [], duplicates: 3 });
  const withThird = await importFile(`${file}\n2026-04-03,Wash,10`, { preview: true });
  expect(withThird.body).toMatchObject({ items: [{ title: 'Wash' }], duplicates: 2 });

  const buyer = await shop.customer();
  const { code } = await owner.call('POST /cars/:id/hand-over', { params });
  const bought = { id: (await buyer.call('POST /hand-overs', { body: { code } })).id };
  expect(await buyer.call(IMPORT, { params: bought, files: { file: await exported() } })).toMatchObject({
    items: [],
    duplicates: 3,
  });
});

test('an export runs no formula, adds nothing to its own car, and loses nothing in another', async () => {
  const { shop, owner, params, add, read, importFile, job } = await openBook();
  await job();
  for (const [index, title] of ['=1+1', "'=kept", '@x;-2', 'Λάδι, "18" rims'].entries()) {
    await add({
      date: `2026-03-0${index + 1}`,
      title,
      odometerKm: 1234,
      costCents: index * 123_450,
      notes: '+a\n-b',
    });
  }
  const { body: csv, bytes } = await owner.send('GET /cars/:id/service-book.csv', { params });
  expect(csv).not.toMatch(/[,;\n]"?[=+\-@]/);
  expect((await importFile(bytes)).body).toEqual({ items: [], skipped: [], duplicates: 5 });

  const other = await shop.car(owner);
  await importFile(bytes, {}, other.id);
  const facts = async (id: string) =>
    (await read({}, id)).items.map(({ date, title, kind, odometerKm, costCents, notes }) => ({
      date,
      title,
      kind,
      odometerKm,
      costCents,
      notes,
    }));
  expect(await facts(other.id)).toEqual(await facts(params.id));
});

test('an import takes 10,000 rows, and refuses more, or more than 5 MB', async () => {
  const { read, importFile } = await openBook();
  expect((await importFile(manyRows(10_001))).status).toBe(413);
  expect((await importFile(Buffer.alloc(5 * 1024 * 1024 + 1, 'a'))).status).toBe(413);
  await importFile(manyRows(10_000));
  expect((await read()).totals.count).toBe(10_000);
});

test('the PDF marks workshop entries, prints other scripts, and has prices only on request', async () => {
  const { owner, params, add, importFile, job } = await openBook();
  await job();
  await add({ title: 'Révision Αλλαγή Замена', notes: 'private' });
  await importFile(manyRows(198));
  const textOf = async (prices?: boolean) => {
    const { bytes } = await owner.send('GET /cars/:id/service-book.pdf', { params, query: { prices } });
    return execFileSync('pdftotext', ['-', '-'], { input: bytes, encoding: 'utf8' });
  };
  const text = await textOf();
  for (const part of [
    'Golf GTI',
    '300 hp',
    'Build sheet',
    'Remap on the dyno',
    'Révision Αλλαγή Замена',
    'Entry 197',
  ])
    expect(text).toContain(part);
  expect(text.match(/✔ Workshop record/g)).toHaveLength(1);
  expect(text).not.toMatch(/€|private/);
  expect(await textOf(true)).toContain('2,480 € in all');
});

test('staff attach, replace and remove dyno runs, which the owner and a later owner read', async () => {
  const { shop, owner, params, job } = await openBook();
  const { id } = await job();
  const attach = (run: string, file: string, query = {}) =>
    shop.staff.send('PUT /staff/jobs/:id/dyno/:run', { params: { id, run }, query, files: { file } });
  expect((await attach('before', 'RPM,Power\n4000,150')).body).toMatchObject({ code: 'units_needed' });
  await attach('before', 'RPM,Power\n4000,150', { powerUnit: 'hp' });
  await attach('after', 'RPM,hp\n4000,1');
  await attach('after', 'RPM,Power (kW)\n4000,150');
  expect((await attach('during', 'RPM,hp\n4000,1')).status).toBe(404);
  const runs = await owner.call('GET /jobs/:id/dyno', { params: { id } });
  expect(runs).toMatchObject({
    before: { peakHp: 150 },
    after: { peakHp: 201, peakTorqueNm: 358, peakHpRpm: 4000 },
  });

  const buyer = await shop.customer();
  expect((await buyer.send('GET /jobs/:id/dyno', { params: { id } })).status).toBe(404);
  const { code } = await owner.call('POST /cars/:id/hand-over', { params });
  await buyer.call('POST /hand-overs', { body: { code } });
  await shop.staff.call('DELETE /staff/jobs/:id/dyno/:run', { params: { id, run: 'before' } });
  expect(await buyer.call('GET /jobs/:id/dyno', { params: { id } })).toEqual({ ...runs, before: null });
});
