import type { RouteBody } from '@tuning/core/api/routes';
import { DAY_MS, MINUTE_MS } from '@tuning/core/timeLimits';
import { expect, test } from 'vitest';
import { testShop } from './support';
import { testVideo, uploadPhoto } from './support/media';

const description = 'A downpipe and a map to suit it';

async function pendingQuote() {
  const shop = await testShop();
  const customer = await shop.customer();
  const carId = (await shop.car(customer)).id;
  const photoUrls = [(await uploadPhoto(customer)).url, (await uploadPhoto(customer)).url];
  const ask = (change: Partial<RouteBody<'POST /quotes'>> = {}) =>
    customer.send('POST /quotes', { body: { carId, description, photoUrls, ...change } });
  const params = { id: (await ask()).body.id as string };
  const priceItemId = (await shop.service()).id;
  const reply = (change: Partial<RouteBody<'PATCH /staff/quotes/:id/reply'>> = {}) =>
    shop.staff.send('PATCH /staff/quotes/:id/reply', {
      params,
      body: { priceCents: 90_000, durationHours: 6, priceItemId, ...change },
    });
  const read = () => customer.call('GET /quotes/:id', { params });
  return { shop, customer, carId, priceItemId, photoUrls, params, ask, reply, read };
}

test('a new quote is pending, with its photos, and staff are told', async () => {
  const { shop, customer, photoUrls, params } = await pendingQuote();
  expect((await customer.call('GET /quotes')).items).toMatchObject([
    { status: 'pending', description, photoUrls, carName: 'Volkswagen Golf GTI', priceCents: null },
  ]);
  expect((await shop.staff.call('GET /notices')).items).toMatchObject([
    { title: 'New quote request', link: `/staff/quotes/${params.id}` },
  ]);
});

test('it takes 20 to 2,000 characters once trimmed, and 1 to 8 photos', async () => {
  const { customer, ask, photoUrls } = await pendingQuote();
  const video = await customer.call('POST /uploads', { files: { file: await testVideo() } });
  for (const text of ['Ten chars.', `${'x'.repeat(19)}   `, 'x'.repeat(2001)]) {
    expect(Object.keys((await ask({ description: text })).body.fields)).toEqual(['description']);
  }
  for (const urls of [[], Array(9).fill(photoUrls[0]), [video.url]]) {
    expect(Object.keys((await ask({ photoUrls: urls })).body.fields)).toEqual(['photoUrls']);
  }
  expect((await customer.call('GET /quotes')).items).toHaveLength(1);
  for (const length of [20, 2000]) expect((await ask({ description: 'x'.repeat(length) })).status).toBe(201);
});

test("another customer's quote, car or photo is a 404, and the inbox is for staff", async () => {
  const { shop, ask, reply, params } = await pendingQuote();
  const other = await shop.customer();
  await reply();
  expect((await other.send('GET /quotes/:id', { params })).status).toBe(404);
  expect((await other.send('PATCH /quotes/:id/decline', { params })).status).toBe(404);
  expect((await other.call('GET /quotes')).items).toEqual([]);
  expect((await ask({ carId: (await shop.car(other)).id })).status).toBe(404);
  expect((await ask({ photoUrls: [(await uploadPhoto(other)).url] })).status).toBe(404);
  expect((await other.send('GET /staff/quotes')).status).toBe(403);
});

test('the inbox is oldest first, with the time waited', async () => {
  const { shop, ask, reply, params } = await pendingQuote();
  shop.clock.advance(90 * MINUTE_MS);
  const later = (await ask()).body.id;
  shop.clock.advance(5 * MINUTE_MS);
  expect((await shop.staff.call('GET /staff/quotes')).items).toMatchObject([
    { ...params, waitedMinutes: 95, customerName: 'Test Customer', carHp: 245 },
    { id: later, waitedMinutes: 5 },
  ]);
  await reply();
  expect((await shop.staff.call('GET /staff/quotes')).items).toMatchObject([{ id: later }]);
  expect((await shop.staff.call('GET /staff/quotes', { query: { status: 'answered' } })).items).toMatchObject(
    [params],
  );
});

test('a reply pushes "Your quote is ready" and mails it, once, unless it is revised on purpose', async () => {
  const { shop, customer, reply, read } = await pendingQuote();
  expect((await Promise.all([reply(), reply()])).map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await read()).toMatchObject({
    status: 'answered',
    priceCents: 90_000,
    durationHours: 6,
    serviceName: 'Stage 1',
  });
  expect((await customer.call('GET /notices')).items).toMatchObject([{ title: 'Your quote is ready' }]);
  await shop.runTasks();
  expect(shop.mails.filter(({ subject }) => subject === 'Your quote is ready')).toMatchObject([
    { to: customer.user.email, text: expect.stringContaining('900 €, about 6 h') },
  ]);

  await reply({ priceCents: 95_000, revise: true });
  expect((await read()).priceCents).toBe(95_000);
  expect((await customer.call('GET /notices')).items[0]?.title).toBe('Your quote has changed');
});

test('a reply names a service that can be booked', async () => {
  const { shop, reply, read } = await pendingQuote();
  const { body } = await reply({ priceItemId: (await shop.service({ bookable: false })).id });
  expect([Object.keys(body.fields), (await read()).status]).toEqual([['priceItemId'], 'pending']);
});

test('a booked quote names its booking and is fixed, until that booking is cancelled', async () => {
  const { shop, customer, carId, priceItemId, params, reply, read } = await pendingQuote();
  await reply();
  const booking = await shop.book(customer, { carId, priceItemId, quoteId: params.id });
  expect(await read()).toMatchObject({ status: 'accepted', bookingId: booking.id });
  expect((await reply({ revise: true })).status).toBe(409);
  expect((await customer.send('PATCH /quotes/:id/decline', { params })).status).toBe(409);
  await customer.call('PATCH /bookings/:id/cancel', { params: { id: booking.id } });
  expect(await read()).toMatchObject({ status: 'answered', bookingId: null });
});

test('only an answered quote is declined, and then it cannot be booked', async () => {
  const { shop, customer, carId, priceItemId, params, reply } = await pendingQuote();
  expect((await customer.send('PATCH /quotes/:id/decline', { params })).status).toBe(409);
  await reply();
  expect((await customer.call('PATCH /quotes/:id/decline', { params })).status).toBe('declined');
  await expect(shop.book(customer, { carId, priceItemId, quoteId: params.id })).rejects.toThrow('409');
});

test('after 30 days with no reply it is expired, before the task has run too, and the customer is told once', async () => {
  const { shop, customer, ask, reply, read } = await pendingQuote();
  const answered = { id: (await ask()).body.id };
  const body = { priceCents: 100, durationHours: 1, priceItemId: (await shop.service()).id };
  await shop.staff.call('PATCH /staff/quotes/:id/reply', { params: answered, body });
  // Both are used on the way, or their sessions would run out too.
  for (const step of [15 * DAY_MS, 15 * DAY_MS - 1]) {
    shop.clock.advance(step);
    await shop.runTasks();
    expect([(await read()).status, (await shop.staff.call('GET /staff/quotes')).items.length]).toEqual([
      'pending',
      1,
    ]);
  }

  shop.clock.advance(1);
  expect([(await read()).status, (await reply()).status]).toEqual(['expired', 409]);
  expect((await shop.staff.call('GET /staff/quotes')).items).toEqual([]);
  await shop.runTasks();
  await shop.runTasks();
  expect(
    (await customer.call('GET /notices')).items.filter(({ title }) => title.includes('expired')),
  ).toHaveLength(1);
  expect((await customer.call('GET /quotes/:id', { params: answered })).status).toBe('answered');
});
