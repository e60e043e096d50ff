import type { Availability } from '@tuning/core/api/availability';
import { expect, test } from 'vitest';
import { testShop } from './support';

const dayIn = ({ days }: Availability, wanted: string) => days.find(({ day }) => day === wanted)!;

test('one request marks free, full, closed and past days, and carries their slots', async () => {
  const shop = await testShop({ now: '2027-03-02T10:00:00+01:00' });
  const customer = await shop.customer();
  const full = await shop.slot({ start: '2027-03-03T09:00:00+01:00', capacity: 1 });
  const free = await shop.slot({ start: '2027-03-05T09:00:00+01:00', capacity: 2 });
  await shop.book(customer, { slotId: full.id });
  await shop.book(customer, { slotId: free.id });

  const month = await customer.call('GET /availability');
  expect(month).toMatchObject({
    month: '2027-03',
    today: '2027-03-02',
    lastDay: '2027-03-05',
    soonest: { id: free.id },
  });
  expect(month.days).toHaveLength(31);
  expect(month.days.slice(0, 6).map(({ state }) => state)).toEqual([
    'past',
    'past',
    'full',
    'closed',
    'free',
    'closed',
  ]);
  expect(dayIn(month, '2027-03-03').slots).toMatchObject([{ id: full.id, bookable: false }]);
  expect(dayIn(month, '2027-03-05').slots).toMatchObject([{ capacity: 2, booked: 1, bookable: true }]);
});

test('it opens on a later month when the soonest slot lies there, and names that slot from any month', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  await shop.book(customer, { slotId: (await shop.slot({ capacity: 1 })).id });
  const inMay = await shop.slot({ start: '2027-05-10T09:00:00+02:00' });

  expect(await customer.call('GET /availability')).toMatchObject({
    month: '2027-05',
    soonest: { id: inMay.id },
  });
  const march = await customer.call('GET /availability', { query: { month: '2027-03' } });
  expect(march).toMatchObject({ month: '2027-03', soonest: { start: '2027-05-10T09:00:00+02:00' } });
});

test('at 10:00 a customer is offered 12:01 but not 12:00, and staff any slot of today', async () => {
  const shop = await testShop({ now: '2027-03-01T07:00:00+01:00' });
  for (const time of ['08:00', '12:00', '12:01']) await shop.slot({ start: shop.inDays(0, time) });
  shop.clock.set('2027-03-01T10:00:00+01:00');
  const offered = (month: Availability) =>
    dayIn(month, '2027-03-01').slots.map(({ start, bookable }) => [start.slice(11, 16), bookable]);

  const customer = await shop.customer();
  expect(offered(await customer.call('GET /availability'))).toEqual([['12:01', true]]);
  expect(offered(await shop.staff.call('GET /staff/availability'))).toEqual([
    ['08:00', true],
    ['12:00', true],
    ['12:01', true],
  ]);
  expect((await customer.send('GET /staff/availability')).status).toBe(403);
});

test('a slot at 00:30 on the first belongs to its local day and month only', async () => {
  const shop = await testShop();
  const slot = await shop.slot({ start: '2027-03-31T22:30:00Z' });
  const slotsIn = async (month: string) =>
    (await shop.staff.call('GET /availability', { query: { month } })).days.filter(
      ({ slots }) => slots.length > 0,
    );

  expect(await slotsIn('2027-03')).toEqual([]);
  expect(await slotsIn('2027-04')).toMatchObject([{ day: '2027-04-01', slots: [{ id: slot.id }] }]);
});

test('a workshop with no slots has no soonest, and a bad month is named', async () => {
  const shop = await testShop();
  expect(await shop.staff.call('GET /availability')).toMatchObject({
    month: '2027-03',
    soonest: null,
    lastDay: null,
  });
  for (const month of ['2027-13', '2027-3', '0000-01', 'March']) {
    const { status, body } = await shop.staff.send('GET /availability', { query: { month } });
    expect([status, body.fields]).toEqual([422, { month: 'Enter a month as YYYY-MM' }]);
  }
});

test('a day that staff close is offered to nobody', async () => {
  const shop = await testShop();
  await shop.slot({ start: shop.inDays(3) });
  const friday = await shop.slot({ start: shop.inDays(4) });
  await shop.staff.call('POST /staff/closures', {
    body: { from: '2027-03-04', to: '2027-03-04', reason: 'Training' },
  });

  for (const route of ['GET /availability', 'GET /staff/availability'] as const) {
    const month = await shop.staff.call(route);
    expect(dayIn(month, '2027-03-04')).toMatchObject({ state: 'closed', slots: [] });
    expect(month.soonest).toMatchObject({ id: friday.id });
  }
});
