import { HOUR_MS } from '@tuning/core/timeLimits';
import { expect, test } from 'vitest';
import type { Account } from './support/shop';
import { ownerWithCar } from './support/garage';

async function carOnOffer() {
  const scene = await ownerWithCar({ odometerKm: 60_000 });
  const offer = async () =>
    (
      await scene.owner.call('POST /cars/:id/hand-over', {
        params: scene.params,
        headers: { 'idempotency-key': 'offer' },
      })
    ).code;
  return { ...scene, offer, buyer: await scene.shop.customer(), code: await offer() };
}

const claim = (buyer: Account, code: string, headers = {}) =>
  buyer.send('POST /hand-overs', { body: { code }, headers });

test('the buyer gets the car, its build and its history, and the spend stays with the seller', async () => {
  const { shop, owner, car, params, buyer, code, profile } = await carOnOffer();
  await owner.call('POST /cars/:id/parts', { params, body: { name: 'Coilovers' } });
  await owner.call('POST /cars/:id/service-book', {
    params,
    body: { date: '2026-05-01', title: 'Tyres', costCents: 60_000 },
  });
  const job = await shop.completedJob(
    owner,
    { odometerKm: 60_100, build: { mapVersion: 'v1', fittedParts: ['Intake'] } },
    { carId: car.id },
  );

  const { status, body: bought } = await claim(buyer, ` ${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase());
  expect(status).toBe(201);
  const theirs = { params: { id: bought.id } };
  await buyer.call('PATCH /cars/:id', { ...theirs, body: { colour: 'Blue' } });
  expect(await buyer.call('GET /cars/:id/profile', theirs)).toMatchObject({
    car: { plate: car.plate, currentHp: 300, odometerKm: 60_100, isDefault: true },
    power: [{ hp: 245 }, { hp: 300, jobId: job.id }],
    build: {
      stage: 1,
      mapVersion: 'v1',
      parts: [
        { name: 'Coilovers', source: 'previous' },
        { name: 'Intake', source: 'workshop' },
      ],
    },
  });
  expect((await buyer.call('GET /cars/:id/service-book', theirs)).totals).toEqual({ count: 2, costCents: 0 });
  expect(await buyer.call('GET /jobs/:id', { params: { id: job.id } })).toMatchObject({
    hpAfter: 300,
    bill: null,
  });
  expect([(await owner.me()).lifetimeSpendCents, (await buyer.me()).lifetimeSpendCents]).toEqual([50_000, 0]);

  expect((await owner.call('GET /cars')).items).toEqual([]);
  expect((await profile()).car.state).toBe('sold');
  expect((await owner.call('GET /notices')).items[0]?.title).toBe('Volkswagen Golf GTI was handed over');
  expect((await owner.send('PATCH /cars/:id/restore', { params })).status).toBe(409);
  expect((await owner.send('POST /cars/:id/hand-over', { params })).status).toBe(409);

  await owner.call('DELETE /cars/:id', { params });
  await owner.call('DELETE /me');
  expect((await buyer.call('GET /cars/:id/profile', theirs)).power).toHaveLength(2);
});

test('of ten people with one code, one gets the car', async () => {
  const { shop, code } = await carOnOffer();
  const buyers = await Promise.all(Array.from({ length: 10 }, () => shop.customer()));
  const answers = await Promise.all(buyers.map((buyer) => claim(buyer, code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(422)]);
});

test('a claim that is sent again gives the same car', async () => {
  const { buyer, code } = await carOnOffer();
  const first = await claim(buyer, code, { 'idempotency-key': 'claim' });
  expect((await claim(buyer, code, { 'idempotency-key': 'claim' })).body).toEqual(first.body);
  expect((await buyer.call('GET /cars')).items).toHaveLength(1);
});

test('a code ends when it expires, is replaced or withdrawn, or its car is archived', async () => {
  const { shop, owner, params, buyer, code, offer } = await carOnOffer();
  expect(await owner.call('GET /cars/:id/hand-over', { params })).toEqual({
    expiresAt: '2027-03-03T10:00:00+01:00',
  });
  shop.clock.advance(48 * HOUR_MS);
  expect(await owner.call('GET /cars/:id/hand-over', { params })).toEqual({ expiresAt: null });
  expect((await claim(buyer, code)).status).toBe(422);

  const endings = [
    offer,
    () => owner.call('DELETE /cars/:id/hand-over', { params }),
    () => owner.call('PATCH /cars/:id/archive', { params }),
  ];
  for (const end of endings) {
    const ended = await offer();
    await end();
    expect((await claim(buyer, ended)).status).toBe(422);
  }
});

test('five wrong codes stop even the right one, for an hour', async () => {
  const { shop, buyer, code } = await carOnOffer();
  const guesses = await Promise.all(Array.from({ length: 8 }, () => claim(buyer, 'ABCDEFGHJK')));
  expect(guesses.map(({ status }) => status).sort()).toEqual([422, 422, 422, 422, 422, 429, 429, 429]);
  expect((await claim(buyer, code)).status).toBe(429);
  shop.clock.advance(HOUR_MS);
  expect((await claim(buyer, code)).status).toBe(201);
});

test('a refused claim changes nothing, and the code still works', async () => {
  const { shop, owner, car, buyer, code } = await carOnOffer();
  expect((await claim(owner, code)).body.message).toContain('your own car');

  const booking = await shop.book(owner, { carId: car.id });
  expect((await claim(buyer, code)).body.code).toBe('open_booking');
  await owner.call('PATCH /bookings/:id/cancel', { params: { id: booking.id } });

  const twin = await shop.car(buyer, { plate: car.plate });
  expect((await claim(buyer, code)).body.code).toBe('plate_taken');
  expect((await owner.call('GET /cars')).items).toHaveLength(1);
  await buyer.call('DELETE /cars/:id', { params: { id: twin.id } });
  expect((await claim(buyer, code)).status).toBe(201);
});

test('no table holds the code', async () => {
  const { shop, buyer, code } = await carOnOffer();
  const tables = await shop.db.introspection.getTables();
  const everything = async () =>
    JSON.stringify(
      await Promise.all(
        tables.map(({ name }) =>
          shop.db
            .selectFrom(name as 'cars')
            .selectAll()
            .execute(),
        ),
      ),
    );
  expect(await everything()).toContain('codeHash');
  expect(await everything()).not.toContain(code);
  await claim(buyer, code, { 'idempotency-key': 'claim' });
  expect(await everything()).not.toContain(code);
});
