import { expect, test } from 'vitest';
import { testShop } from './support';

test('a booking runs from request to a completed job that changes the car and the spend', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const car = await shop.car(customer, { odometerKm: 64_000 });
  const job = await shop.completedJob(
    customer,
    { workCents: 60_000, hpAfter: 307, odometerKm: 64_250 },
    { carId: car.id },
  );

  expect(job).toMatchObject({
    title: 'Stage 1 · Volkswagen Golf GTI',
    hpBefore: 245,
    hpAfter: 307,
    finalAmountCents: 60_000,
  });
  expect(await customer.call('GET /cars/:id', { params: car })).toMatchObject({
    currentHp: 307,
    stage: 1,
    odometerKm: 64_250,
  });
  expect(await customer.me()).toMatchObject({ lifetimeSpendCents: 60_000, tier: 'standard' });
  const { items } = await customer.call('GET /bookings', { query: { when: 'past' } });
  expect(items).toMatchObject([
    { status: 'completed', jobId: job.id, billedCents: 60_000, start: '2027-03-04T09:00:00+01:00' },
  ]);
});

test('the OpenAPI document describes bodies, answers and who may call', async () => {
  const shop = await testShop();
  const { paths } = (await shop.app.inject('/openapi.json')).json();
  const { requestBody, responses, security } = paths['/bookings'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['carId', 'priceItemId', 'slotId']);
  expect(responses[201].content['application/json'].schema.properties).toHaveProperty('price');
  expect(security).toEqual([{ session: [] }]);
  expect(paths['/health'].get.security).toEqual([]);
  expect(paths['/bookings/{id}'].get.parameters).toMatchObject([{ name: 'id', in: 'path' }]);
});
