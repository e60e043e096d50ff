import type { RouteBody } from '@tuning/core/api/routes';
import { expect, test } from 'vitest';
import { testShop } from './support';
import type { Shop } from './support/shop';

const details = {
  title: 'Spring open pit',
  circuit: 'Monza',
  date: '2027-03-29T09:00',
  placesTotal: 2,
  priceCents: 29_000,
};

const addTrackDay = (shop: Shop, changes: Partial<RouteBody<'POST /staff/track-days'>> = {}) =>
  shop.staff.call('POST /staff/track-days', { body: { ...details, ...changes } });

test("a date is read on the workshop's clock unless it has an offset", async () => {
  const shop = await testShop();
  expect((await addTrackDay(shop)).date).toBe('2027-03-29T09:00:00+02:00');
  expect((await addTrackDay(shop, { date: '2027-03-26T09:00' })).date).toBe('2027-03-26T09:00:00+01:00');
  expect((await addTrackDay(shop, { date: '2027-03-29T07:00:00Z' })).date).toBe('2027-03-29T09:00:00+02:00');
});

test.each([
  { date: '2027-02-30T09:00' },
  { date: '2027-03-29T' },
  { date: '2027-02-28T09:00' },
  { placesTotal: 0 },
  { title: ' ' },
])('%o is refused at its field', async (fault) => {
  const shop = await testShop();
  const { status, body } = await shop.staff.send('POST /staff/track-days', {
    body: { ...details, ...fault },
  });
  expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(fault)]);
});

test('places left is the total less those interested, at least 0, and names nobody', async () => {
  const shop = await testShop();
  const params = { id: (await addTrackDay(shop)).id };
  const customers = [await shop.customer(), await shop.customer(), await shop.customer()];
  const left = [];
  for (const customer of [customers[0]!, ...customers]) {
    left.push((await customer.call('PUT /track-days/:id/interest', { params })).placesLeft);
  }
  expect(left).toEqual([1, 1, 0, 0]);

  const withdrawn = await customers[0]!.call('DELETE /track-days/:id/interest', { params });
  expect(withdrawn).toMatchObject({ interested: false, interestedCount: 2, placesLeft: 0 });
  const list = await customers[1]!.call('GET /track-days');
  expect(list.items).toMatchObject([{ interested: true }]);
  expect(JSON.stringify(list)).not.toContain(customers[2]!.user.id);
});

test('only staff see who is interested, in the order that they said so', async () => {
  const shop = await testShop();
  const params = { id: (await addTrackDay(shop)).id };
  const second = await shop.customer({ name: 'Second' });
  const first = await shop.customer({ name: 'First' });
  await first.call('PUT /track-days/:id/interest', { params });
  shop.clock.advance(1000);
  await second.call('PUT /track-days/:id/interest', { params });

  const { items } = await shop.staff.call('GET /staff/track-days/:id/interested', { params });
  expect(items).toMatchObject([{ name: 'First', email: first.user.email }, { name: 'Second' }]);
  expect((await first.send('GET /staff/track-days/:id/interested', { params })).status).toBe(403);
});

test('a track day is listed until its day ends, and then takes no interest', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const later = await addTrackDay(shop);
  const { id } = await addTrackDay(shop, { date: '2027-03-02T09:00' });
  const listed = async () => (await customer.call('GET /track-days')).items.map((item) => item.id);

  shop.clock.set('2027-03-02T23:59:59+01:00');
  expect(await listed()).toEqual([id, later.id]);
  shop.clock.set('2027-03-03T00:00:00+01:00');
  expect(await listed()).toEqual([later.id]);
  expect((await customer.send('PUT /track-days/:id/interest', { params: { id } })).status).toBe(409);
  expect((await shop.staff.call('GET /staff/track-days')).items.map((item) => item.over)).toEqual([
    false,
    true,
  ]);
  const renamed = await shop.staff.call('PATCH /staff/track-days/:id', {
    params: { id },
    body: { title: 'Done' },
  });
  expect(renamed.title).toBe('Done');
});

test('an edit keeps what it does not name, and a deleted track day is gone', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const added = await addTrackDay(shop, { description: 'Bring a helmet' });
  const params = { id: added.id };
  expect(await shop.staff.call('PATCH /staff/track-days/:id', { params, body: { priceCents: 0 } })).toEqual({
    ...added,
    priceCents: 0,
  });

  await customer.call('PUT /track-days/:id/interest', { params });
  await shop.staff.call('DELETE /staff/track-days/:id', { params });
  expect((await customer.send('GET /track-days/:id', { params })).status).toBe(404);
  expect((await customer.send('PUT /track-days/:id/interest', { params })).status).toBe(404);
});
