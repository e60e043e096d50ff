import type { RouteBody } from '@tuning/core/api/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testShop } from './support';
import { ledgerFaults } from './support/ledgerCheck';
import { uploadPhoto } from './support/media';
import type { Shop } from './support/shop';

type Change = Partial<RouteBody<'PATCH /staff/jobs/:id/correct'>>;

const correct = (shop: Shop, id: string, change: Change) =>
  shop.staff.send('PATCH /staff/jobs/:id/correct', {
    params: { id },
    body: { reason: 'Typing slip', ...change },
  });

test('spend, wallet, book and power follow, the reason is kept, and the tier stays', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  await shop.earnCredits(customer);
  const job = await shop.completedJob(
    customer,
    { workCents: 250_000, hpAfter: 2800 },
    { creditsAppliedCents: 3000 },
  );
  const { cursor } = await customer.call('GET /updates');

  const { body } = await correct(shop, job.id, { workCents: 2500, hpAfter: 280 });
  expect(body).toMatchObject({
    completedAt: job.completedAt,
    bill: { finalAmountCents: 2500, creditsCents: 2500, dueCents: 0 },
  });
  expect(body.corrections).toMatchObject([
    {
      reason: 'Typing slip',
      authorName: 'Test Mechanic',
      changes: [
        { figure: 'finalAmountCents', from: 250_000, to: 2500 },
        { figure: 'creditsUsedCents', from: 3000, to: 2500 },
        { figure: 'hpAfter', from: 2800, to: 280 },
      ],
    },
  ]);
  expect(await customer.me()).toMatchObject({ lifetimeSpendCents: 2500, walletCents: 500, tier: 'gold' });
  const params = { id: job.carId! };
  expect(await customer.call('GET /cars/:id/profile', { params })).toMatchObject({
    car: { currentHp: 280 },
    power: [{ hp: 245 }, { hp: 280 }],
  });
  expect((await customer.call('GET /cars/:id/service-book', { params })).totals).toMatchObject({
    count: 1,
    costCents: 2500,
  });
  expect((await customer.call('GET /updates', { query: { since: cursor } })).items).toMatchObject([
    { body: 'The workshop corrected this job: Typing slip' },
  ]);
});

test('what is left out stays, and null clears', async () => {
  const shop = await testShop();
  const lines = [{ kind: 'labour' as const, description: 'Map', amountCents: 50_000 }];
  const photoUrls = [(await uploadPhoto(shop.staff)).url];
  const job = await shop.completedJob(await shop.customer(), {
    torqueNm: 400,
    advice: 'Use 98',
    workDone: 'Map',
    lines,
    photoUrls,
  });
  const { body } = await correct(shop, job.id, { torqueNm: null });
  expect(body).toEqual({ ...job, torqueNm: null, corrections: [expect.anything()] });
});

test('no reason, lines that no longer add up, credits that are not there, and a running job are refused', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const job = await shop.completedJob(customer, {
    lines: [{ kind: 'part', description: 'Intake', amountCents: 50_000 }],
  });
  const refused = async (change: Change) => Object.keys((await correct(shop, job.id, change)).body.fields);
  expect(await refused({ reason: ' ' })).toEqual(['reason']);
  expect(await refused({ workCents: 40_000 })).toEqual(['lines']);
  expect(await refused({ creditsUsedCents: 1 })).toEqual(['creditsUsedCents']);
  expect(await shop.staff.call('GET /jobs/:id', { params: { id: job.id } })).toEqual(job);
  expect((await correct(shop, (await shop.startedJob(customer)).jobId, { hpAfter: 250 })).status).toBe(409);
});

test("only the next job's starting power follows, across a hand-over too", async () => {
  const shop = await testShop();
  const [seller, buyer] = [await shop.customer(), await shop.customer()];
  const carId = (await shop.car(seller)).id;
  const first = await shop.completedJob(seller, { hpAfter: 280 }, { carId });
  const second = await shop.completedJob(seller, { hpAfter: 320 }, { carId });
  const { code } = await seller.call('POST /cars/:id/hand-over', { params: { id: carId } });
  const bought = await buyer.call('POST /hand-overs', { body: { code } });
  const third = await shop.startedJob(buyer, { carId: bought.id });
  const startingPowers = () =>
    Promise.all(
      [first.id, second.id, third.jobId].map(
        async (id) => (await shop.staff.call('GET /jobs/:id', { params: { id } })).hpBefore,
      ),
    );

  await correct(shop, first.id, { hpAfter: 290 });
  expect(await startingPowers()).toEqual([245, 290, 320]);
  await correct(shop, second.id, { hpAfter: 330, workCents: 70_000 });
  expect(await startingPowers()).toEqual([245, 290, 330]);
  const params = { id: bought.id };
  expect((await buyer.call('GET /cars/:id', { params })).currentHp).toBe(330);
  expect((await buyer.call('GET /cars/:id/service-book', { params })).totals.costCents).toBe(0);
});

test('a wrong power that later checks only copied follows too, as far as the next measured one', async () => {
  const shop = await testShop();
  const [seller, buyer] = [await shop.customer(), await shop.customer()];
  const carId = (await shop.car(seller)).id;
  const tune = await shop.completedJob(seller, { hpAfter: 2800 }, { carId });
  const check = await shop.completedJob(seller, { hpAfter: 2800 }, { carId });
  const { code } = await seller.call('POST /cars/:id/hand-over', { params: { id: carId } });
  const bought = (await buyer.call('POST /hand-overs', { body: { code } })).id;
  const reset = await shop.completedJob(buyer, { hpAfter: 2800 }, { carId: bought });
  const chart = async () => {
    const { car, power } = await buyer.call('GET /cars/:id/profile', { params: { id: bought } });
    expect(car.currentHp).toBe(power.at(-1)!.hp);
    return power.map(({ hp }) => hp);
  };

  await correct(shop, tune.id, { hpAfter: 280, reason: "The seller's own affair" });
  expect(await chart()).toEqual([245, 280, 280, 280]);
  expect((await seller.call('GET /cars/:id', { params: { id: carId } })).currentHp).toBe(280);
  const followed = await buyer.call('GET /jobs/:id', { params: { id: reset.id } });
  expect(followed).toMatchObject({
    hpBefore: 280,
    corrections: [{ changes: [{ figure: 'hpAfter', from: 2800, to: 280 }] }],
  });
  expect(JSON.stringify(followed)).not.toContain('affair');

  // A figure that staff entered stays, even once an earlier one has happened to equal it.
  await correct(shop, check.id, { hpAfter: 290 });
  await correct(shop, tune.id, { hpAfter: 290 });
  await correct(shop, tune.id, { hpAfter: 285 });
  expect(await chart()).toEqual([245, 285, 290, 290]);
});

test('any run of corrections keeps wallet, spend, tier and power right', async () => {
  const shop = await testShop();
  const change = fc.record({
    workCents: fc.option(fc.oneof(fc.nat(5000), fc.nat(400_000)), { nil: undefined }),
    creditsUsedCents: fc.option(fc.nat(4000), { nil: undefined }),
    hpAfter: fc.option(fc.integer({ min: 100, max: 600 }), { nil: undefined }),
  });
  const steps = fc.array(fc.tuple(fc.constantFrom(0, 1), change), { minLength: 3, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(steps, async (corrections) => {
      const referrer = await shop.customer();
      const customer = await shop.customer({ referralCode: referrer.user.referralCode });
      await shop.earnCredits(customer);
      const wanted = { carId: (await shop.car(customer)).id, creditsAppliedCents: 1000 };
      const ids = [
        (await shop.completedJob(customer, {}, wanted)).id,
        (await shop.completedJob(customer, {}, wanted)).id,
      ];

      // The rules again, in plain sums. The first job holds the invitee's 20 €.
      const model = [2000, 0].map((referral) => ({
        referral,
        work: 50_000,
        final: 50_000 - referral,
        credits: 1000,
        hp: 300,
      }));
      const total = (figure: 'final' | 'credits') => model[0]![figure] + model[1]![figure];
      let highestSpend = total('final');
      let secondKeptPower = true;
      for (const [index, given] of corrections) {
        const job = model[index]!;
        const work = given.workCents ?? job.work;
        const final = Math.max(0, work - job.referral);
        const credits = given.creditsUsedCents ?? Math.min(job.credits, final);
        const allowed = credits <= final && total('credits') - job.credits + credits <= 3000;
        expect((await correct(shop, ids[index]!, given)).status).toBe(allowed ? 200 : 422);
        const hp = allowed ? (given.hpAfter ?? job.hp) : job.hp;
        if (index === 1 && hp !== job.hp) secondKeptPower = hp === model[0]!.hp;
        if (allowed) Object.assign(job, { work, final, credits, hp });
        if (secondKeptPower) model[1]!.hp = model[0]!.hp;

        highestSpend = Math.max(highestSpend, total('final'));
        expect(await customer.me()).toMatchObject({
          lifetimeSpendCents: total('final'),
          walletCents: 3000 - total('credits'),
          tier: highestSpend >= 600_000 ? 'black' : highestSpend >= 200_000 ? 'gold' : 'standard',
        });
      }
      expect((await referrer.me()).walletCents).toBe(3000);
      expect((await customer.call('GET /jobs/:id', { params: { id: ids[1]! } })).hpBefore).toBe(model[0]!.hp);
      expect((await customer.call('GET /cars/:id', { params: { id: wanted.carId } })).currentHp).toBe(
        model[1]!.hp,
      );
    }),
    { seed: 20270301, numRuns: 20 },
  );
  expect(await ledgerFaults(shop.db)).toEqual([]);
});
