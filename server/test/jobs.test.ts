import { MAX_UPDATES_PER_JOB } from '@tuning/core/api/jobs';
import { previewBill } from '@tuning/core/jobBill';
import { DAY_MS } from '@tuning/core/timeLimits';
import { describe, expect, test } from 'vitest';
import { testShop } from './support';
import { ledgerFaults } from './support/ledgerCheck';
import { testVideo, uploadPhoto } from './support/media';

async function runningJob() {
  const shop = await testShop();
  const customer = await shop.customer();
  const car = await shop.car(customer, { odometerKm: 64_250 });
  const { jobId } = await shop.startedJob(customer, { carId: car.id });
  return { shop, customer, car, params: { id: jobId } };
}

describe('updates', () => {
  test("an update with a photo and a video reaches the timeline, and notifies with the job's title", async () => {
    const { shop, customer, params } = await runningJob();
    const { cursor } = await customer.call('GET /updates');
    const photo = await uploadPhoto(shop.staff);
    const video = await shop.staff.call('POST /uploads', { files: { file: await testVideo() } });
    await shop.staff.call('POST /staff/jobs/:id/updates', {
      params,
      body: { text: ' On the dyno ', media: [photo, video] },
    });
    await shop.staff.call('POST /staff/jobs/:id/updates', { params, body: { text: 'Map written' } });

    expect((await customer.call('GET /jobs/:id', { params })).updates).toMatchObject([
      {
        text: 'On the dyno',
        authorName: 'Test Mechanic',
        media: [photo, video],
        createdAt: '2027-03-01T10:00:00+01:00',
      },
      { text: 'Map written', media: [] },
    ]);
    expect((await customer.call('GET /updates', { query: { since: cursor } })).items).toMatchObject([
      { title: 'Stage 1 · Volkswagen Golf GTI', body: 'On the dyno', link: `/jobs/${params.id}` },
      { body: 'Map written' },
    ]);
  });

  test("empty text, another account's upload, a customer and a completed job are refused", async () => {
    const { shop, customer, params } = await runningJob();
    const route = 'POST /staff/jobs/:id/updates';
    const body = { text: 'Hello' };
    const foreign = await uploadPhoto(await shop.customer());
    expect((await shop.staff.send(route, { params, body: { text: '  ' } })).status).toBe(422);
    expect((await shop.staff.send(route, { params, body: { ...body, media: [foreign] } })).status).toBe(404);
    expect((await customer.send(route, { params, body })).status).toBe(403);
    await shop.staff.call('PATCH /staff/jobs/:id/complete', {
      params,
      body: { workCents: 100, hpAfter: 245 },
    });
    expect((await shop.staff.send(route, { params, body })).status).toBe(409);
    expect((await customer.call('GET /jobs/:id', { params })).updates).toEqual([]);
  });

  test('a job takes a limited number', async () => {
    const { shop, params } = await runningJob();
    const post = () => shop.staff.send('POST /staff/jobs/:id/updates', { params, body: { text: 'More' } });
    const answers = await Promise.all(Array.from({ length: MAX_UPDATES_PER_JOB + 1 }, post));
    expect(answers.filter(({ status }) => status !== 201)).toMatchObject([
      { body: { code: 'too_many_updates' } },
    ]);
  });
});

describe('completion', () => {
  const lines = [
    { kind: 'part', description: 'Downpipe', amountCents: 42_000 },
    { kind: 'labour', description: 'Fitting and map', amountCents: 18_000 },
  ] as const;

  test('every detail reaches the job, the book, the build sheet and the due items', async () => {
    const { shop, customer, car, params } = await runningJob();
    const photo = await uploadPhoto(shop.staff);
    const details = {
      hpAfter: 310,
      torqueNm: 450,
      odometerKm: 64_900,
      workDone: 'New map',
      advice: 'Use 98',
      lines: [...lines],
    };
    await shop.staff.call('PATCH /staff/jobs/:id/complete', {
      params,
      body: {
        ...details,
        workCents: 60_000,
        photoUrls: [photo.url],
        build: { mapVersion: 'v2', fittedParts: ['Downpipe'] },
        dueItems: [{ title: 'Check the plugs', dueKm: 75_000 }],
      },
    });

    expect(await customer.call('GET /jobs/:id', { params })).toMatchObject({
      ...details,
      status: 'completed',
      hpBefore: 245,
      photos: [photo],
      bill: { dueCents: 60_000 },
      reviewable: true,
    });
    const ofCar = { params: { id: car.id } };
    expect(await customer.call('GET /cars/:id/profile', ofCar)).toMatchObject({
      car: { currentHp: 310, odometerKm: 64_900 },
      build: { stage: 1, mapVersion: 'v2', parts: [{ name: 'Downpipe', source: 'workshop' }] },
      due: [{ title: 'Check the plugs', source: 'workshop' }],
    });
    expect((await customer.call('GET /cars/:id/service-book', ofCar)).items).toMatchObject([
      { source: 'workshop', jobId: params.id, costCents: 60_000, odometerKm: 64_900, notes: 'New map' },
    ]);
  });

  test('lines that do not add up, and no power, are refused and change nothing', async () => {
    const { shop, customer, params } = await runningJob();
    const route = 'PATCH /staff/jobs/:id/complete';
    const uneven = await shop.staff.send(route, {
      params,
      body: { workCents: 50_000, hpAfter: 300, lines: [...lines] },
    });
    expect(uneven.body.fields).toEqual({ lines: 'The lines add up to 600 €, but the work price is 500 €' });
    const powerless = await shop.staff.send(route, { params, body: { workCents: 50_000, hpAfter: 0 } });
    expect(Object.keys(powerless.body.fields)).toEqual(['hpAfter']);
    expect(await customer.call('GET /jobs/:id', { params })).toMatchObject({
      status: 'in_progress',
      bill: null,
    });
  });

  test('the terms preview the very bill and tier that completion stores', async () => {
    const shop = await testShop();
    const referrer = await shop.customer();
    const invitee = await shop.customer({ referralCode: referrer.user.referralCode });
    await shop.earnCredits(invitee);
    const params = { id: (await shop.startedJob(invitee, { creditsAppliedCents: 1000 })).jobId };
    const terms = await shop.staff.call('GET /staff/jobs/:id/terms', { params });
    expect(terms).toMatchObject({
      bookedWorkCents: 50_000,
      referralCents: 2000,
      heldCreditsCents: 1000,
      walletCents: 2000,
      build: { stage: 1 },
    });
    expect((await invitee.send('GET /staff/jobs/:id/terms', { params })).status).toBe(403);

    const job = await shop.staff.call('PATCH /staff/jobs/:id/complete', {
      params,
      body: { workCents: 202_000, hpAfter: 300 },
    });
    expect(previewBill(terms, 202_000)).toEqual({
      bill: job.bill,
      lifetimeSpendCents: 200_000,
      tier: 'gold',
    });
    expect(await invitee.me()).toMatchObject({ lifetimeSpendCents: 200_000, tier: 'gold' });
  });

  test("a mileage below today's reading, or above a later one, is named", async () => {
    const { shop, customer, car, params } = await runningJob();
    const check = async (odometerKm: number) =>
      (await shop.staff.call('GET /staff/jobs/:id/odometer-check', { params, query: { odometerKm } }))
        .contradiction;
    expect([await check(6425), await check(64_250)]).toEqual([
      { date: '2027-03-01', odometerKm: 64_250 },
      null,
    ]);

    await shop.staff.call('PATCH /staff/jobs/:id/complete', {
      params,
      body: { workCents: 100, hpAfter: 245 },
    });
    shop.clock.advance(2 * DAY_MS);
    await customer.call('POST /cars/:id/odometer', {
      params: { id: car.id },
      body: { date: '2027-03-03', odometerKm: 65_000 },
    });
    expect(await check(70_000)).toEqual({ date: '2027-03-03', odometerKm: 65_000 });
  });

  test('a running job of a deleted account is completed and is corrected', async () => {
    const { shop, customer, params } = await runningJob();
    await customer.call('DELETE /me');
    expect(await shop.staff.call('GET /staff/jobs/:id/terms', { params })).toMatchObject({ build: null });
    const body = { workCents: 50_000, hpAfter: 300, build: { mapVersion: 'v1' } };
    expect(await shop.staff.call('PATCH /staff/jobs/:id/complete', { params, body })).toMatchObject({
      carId: null,
      finalAmountCents: 50_000,
    });
    await shop.staff.call('PATCH /staff/jobs/:id/correct', {
      params,
      body: { workCents: 40_000, hpAfter: 290, reason: 'Typing slip' },
    });
    expect(await ledgerFaults(shop.db)).toEqual([]);
  });
});

test('a later owner sees date, work, mileage and power and nothing else, and a stranger sees nothing', async () => {
  const { shop, customer: seller, car, params } = await runningJob();
  const photoUrls = [(await uploadPhoto(shop.staff)).url];
  await shop.staff.call('POST /staff/jobs/:id/updates', { params, body: { text: 'For the seller' } });
  const result = { hpAfter: 310, torqueNm: 450, odometerKm: 64_900, workDone: 'New map' };
  const lines = [{ kind: 'labour' as const, description: 'Map', amountCents: 50_000 }];
  await shop.staff.call('PATCH /staff/jobs/:id/complete', {
    params,
    body: { ...result, workCents: 50_000, advice: 'Private', lines, photoUrls },
  });
  await shop.staff.call('PATCH /staff/jobs/:id/correct', { params, body: { reason: 'For the seller' } });
  await seller.call('POST /reviews', { body: { jobId: params.id, stars: 5 } });

  const buyer = await shop.customer();
  expect((await buyer.send('GET /jobs/:id', { params })).status).toBe(404);
  const { code } = await seller.call('POST /cars/:id/hand-over', { params: { id: car.id } });
  const bought = await buyer.call('POST /hand-overs', { body: { code } });

  const seen = Object.entries(await buyer.call('GET /jobs/:id', { params }));
  expect(
    Object.fromEntries(seen.filter(([, value]) => (Array.isArray(value) ? value.length : value))),
  ).toEqual({
    ...result,
    id: params.id,
    reduced: true,
    carId: bought.id,
    status: 'completed',
    hpBefore: 245,
    title: 'Stage 1 · Volkswagen Golf GTI',
    serviceName: 'Stage 1',
    carName: 'Volkswagen Golf GTI',
    completedAt: '2027-03-01T10:00:00+01:00',
  });
  expect((await buyer.send('POST /reviews', { body: { jobId: params.id, stars: 1 } })).status).toBe(404);
  expect((await seller.call('GET /jobs/:id', { params })).bill).toMatchObject({ dueCents: 50_000 });
});

describe('reviews', () => {
  test('one per completed job, which staff then read', async () => {
    const { shop, customer, params } = await runningJob();
    const review = () =>
      customer.send('POST /reviews', { body: { jobId: params.id, stars: 4, text: ' Pulls hard ' } });
    expect((await review()).body.code).toBe('job_not_completed');
    await shop.staff.call('PATCH /staff/jobs/:id/complete', {
      params,
      body: { workCents: 100, hpAfter: 245 },
    });
    expect((await shop.staff.call('GET /jobs/:id', { params })).reviewable).toBe(false);

    expect((await Promise.all([review(), review()])).map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await customer.call('GET /jobs/:id', { params })).toMatchObject({
      reviewable: false,
      review: { stars: 4 },
    });
    expect((await shop.staff.call('GET /staff/reviews')).items).toMatchObject([
      {
        stars: 4,
        text: 'Pulls hard',
        customerName: 'Test Customer',
        jobTitle: 'Stage 1 · Volkswagen Golf GTI',
      },
    ]);
    expect((await customer.send('GET /staff/reviews')).status).toBe(403);
  });

  test('1 to 5 whole stars and at most 1,000 characters', async () => {
    const shop = await testShop();
    const customer = await shop.customer();
    const jobId = (await shop.completedJob(customer)).id;
    const statusOf = async (stars: number, text?: string) =>
      (await customer.send('POST /reviews', { body: { jobId, stars, text } })).status;
    expect([
      await statusOf(0),
      await statusOf(6),
      await statusOf(4.5),
      await statusOf(5, 'x'.repeat(1001)),
    ]).toEqual([422, 422, 422, 422]);
    expect(await statusOf(1, '🏁'.repeat(1000))).toBe(201);
  });
});
