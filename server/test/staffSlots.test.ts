import { DAY_MS } from '@tuning/core/timeLimits';
import { describe, expect, test } from 'vitest';
import { testShop } from './support';
import type { Shop } from './support/shop';
import { periods, setUpWorkshop, slotAt, slotsOn, WEEKDAYS } from './support/workshop';

const timesOn = async (shop: Shop, day: string) =>
  (await slotsOn(shop, day)).map(({ start }) => start.slice(11, 16));
const edit = (shop: Shop, body: object) => shop.staff.call('PATCH /staff/workshop', { body });

describe('set-up', () => {
  test('a new workshop has no slots, and set-up makes them bookable with a price list', async () => {
    const shop = await testShop();
    await shop.runTasks();
    expect(await slotsOn(shop, '2027-03-02')).toEqual([]);
    expect(await shop.staff.call('GET /staff/workshop')).toEqual({ settings: null });
    expect((await shop.staff.send('PATCH /staff/workshop', { body: { bays: 3 } })).status).toBe(409);

    const item = {
      name: 'Check',
      category: 'check',
      priceFromCents: 6000,
      durationHours: 1,
      bookable: true,
      active: true,
    } as const;
    await setUpWorkshop(shop, { address: 'Via Roma 1', priceItems: [item] });
    expect(await shop.nobody.call('GET /workshop')).toMatchObject({
      setUp: true,
      name: 'Test Tuning',
      address: 'Via Roma 1',
    });
    expect(await timesOn(shop, '2027-03-02')).toEqual([
      '09:00',
      '10:00',
      '11:00',
      '12:00',
      '14:00',
      '15:00',
      '16:00',
      '17:00',
    ]);
    expect(await timesOn(shop, '2027-03-06')).toEqual([]);

    const customer = await shop.customer();
    const { items } = await customer.call('GET /price-items');
    const booking = await shop.book(customer, {
      priceItemId: items[0]!.id,
      slotId: (await slotAt(shop, '2027-03-02T09:00')).id,
    });
    expect(booking).toMatchObject({ status: 'requested', serviceName: 'Check' });
    await expect(setUpWorkshop(shop)).rejects.toThrow('already_set_up');
    expect(await edit(shop, { bays: 3 })).toMatchObject({ bays: 3, address: 'Via Roma 1', slotHours: 1 });
  });

  test.each([
    [{ hours: periods([1], ['13:00', '09:00']) }, 'after opening time'],
    [{ hours: periods([1], ['09:00', '13:00'], ['12:00', '15:00']) }, 'overlap'],
    [{ hours: periods([1], ['09:00', '10:00']), slotHours: 2 }, 'long enough'],
    [{ slotHours: 0.1 }, '15 minutes'],
    [{ name: ' ' }, 'required'],
  ])('refuses %j', async (settings, message) => {
    const shop = await testShop();
    await expect(setUpWorkshop(shop, settings)).rejects.toThrow(new RegExp(`422.*${message}`));
    expect((await shop.nobody.call('GET /workshop')).setUp).toBe(false);
  });
});

describe('weekly slots', () => {
  test('09:00 in Rome is 08:00Z before the clock change and 07:00Z after it', async () => {
    const shop = await testShop();
    await setUpWorkshop(shop);
    expect(new Date((await slotAt(shop, '2027-03-26T09:00')).start).toISOString()).toBe(
      '2027-03-26T08:00:00.000Z',
    );
    expect(new Date((await slotAt(shop, '2027-03-29T09:00')).start).toISOString()).toBe(
      '2027-03-29T07:00:00.000Z',
    );
  });

  test('a slot at 00:30 is under its local day only, and the hour that a clock change skips has none', async () => {
    const shop = await testShop();
    await setUpWorkshop(shop, { hours: periods([7], ['00:30', '04:30']) });
    expect(await timesOn(shop, '2027-03-20')).toEqual([]);
    expect(await timesOn(shop, '2027-03-21')).toEqual(['00:30', '01:30', '02:30', '03:30']);
    expect(await timesOn(shop, '2027-03-28')).toEqual(['00:30', '01:30', '03:30']);
  });

  test('they reach 90 days ahead, and catch up after downtime', async () => {
    const shop = await testShop();
    await setUpWorkshop(shop, { hours: periods([...WEEKDAYS, 6, 7], ['09:00', '10:00']) });
    expect([await timesOn(shop, '2027-05-30'), await timesOn(shop, '2027-05-31')]).toEqual([['09:00'], []]);
    shop.clock.advance(10 * DAY_MS);
    await shop.runTasks();
    await shop.runTasks();
    const days = ['2027-05-31', '2027-06-09', '2027-06-10'];
    expect(await Promise.all(days.map((day) => timesOn(shop, day)))).toEqual([['09:00'], ['09:00'], []]);
  });

  test('one that staff removed or edited never comes back, through new hours and a closure', async () => {
    const shop = await testShop();
    const hours = periods(WEEKDAYS, ['09:00', '13:00']);
    await setUpWorkshop(shop, { hours });
    await shop.staff.call('DELETE /staff/slots/:id', { params: await slotAt(shop, '2027-03-03T09:00') });
    await shop.staff.call('PATCH /staff/slots/:id', {
      params: await slotAt(shop, '2027-03-03T10:00'),
      body: { start: '2027-03-03T10:30' },
    });
    await shop.staff.call('PATCH /staff/slots/:id', {
      params: await slotAt(shop, '2027-03-03T11:00'),
      body: { capacity: 5 },
    });

    await edit(shop, { hours: [] });
    await edit(shop, { hours, placesPerSlot: 3 });
    const range = { from: '2027-03-03', to: '2027-03-03' };
    await shop.staff.call('POST /staff/closures', { body: { ...range, reason: 'Stocktaking' } });
    await shop.staff.call('DELETE /staff/closures', { query: range });
    await shop.runTasks();
    expect(await slotsOn(shop, '2027-03-03')).toMatchObject([
      { start: '2027-03-03T10:30:00+01:00', capacity: 2, bookable: true },
      { start: '2027-03-03T11:00:00+01:00', capacity: 5, bookable: true },
      { start: '2027-03-03T12:00:00+01:00', capacity: 3, bookable: true },
    ]);
  });

  test('a booked one outlives its hours, closed to new bookings, until its booking goes', async () => {
    const shop = await testShop();
    await setUpWorkshop(shop);
    const slot = await slotAt(shop, '2027-03-03T09:00');
    const customer = await shop.customer();
    const booking = await shop.book(customer, { slotId: slot.id });
    await edit(shop, { hours: periods(WEEKDAYS, ['14:00', '16:00']) });

    expect(await timesOn(shop, '2027-03-03')).toEqual(['09:00', '14:00', '15:00']);
    expect(await slotAt(shop, '2027-03-03T09:00')).toMatchObject({
      id: slot.id,
      booked: 1,
      closed: true,
      bookable: false,
    });
    await expect(shop.book(customer, { slotId: slot.id })).rejects.toThrow('slot_closed');
    await customer.call('PATCH /bookings/:id/cancel', { params: booking });
    await shop.runTasks();
    expect(await timesOn(shop, '2027-03-03')).toEqual(['14:00', '15:00']);
  });

  test('fewer places never go below what is booked', async () => {
    const shop = await testShop();
    await setUpWorkshop(shop, { placesPerSlot: 3 });
    const customer = await shop.customer();
    const slotId = (await slotAt(shop, '2027-03-03T09:00')).id;
    await shop.book(customer, { slotId });
    await shop.book(customer, { slotId });
    await edit(shop, { placesPerSlot: 1 });
    expect((await slotsOn(shop, '2027-03-03')).slice(0, 2)).toMatchObject([
      { capacity: 2, bookable: false },
      { capacity: 1 },
    ]);
  });
});

describe('single slots', () => {
  test('go at any future time: before set-up, outside the hours, or over another', async () => {
    const shop = await testShop();
    await shop.slot({ start: '2027-03-02T09:00:00+01:00' });
    await setUpWorkshop(shop, { hours: periods([2], ['09:00', '10:00']) });
    await shop.slot({ start: '2027-03-02T21:00:00Z' });
    await shop.runTasks();
    expect(await timesOn(shop, '2027-03-02')).toEqual(['09:00', '09:00', '22:00']);
    await expect(shop.slot({ start: '2027-03-01T10:00:00+01:00' })).rejects.toThrow('in the future');
  });

  test('at 10:00:00, one at 12:00 is not bookable and one at 12:01 is', async () => {
    const shop = await testShop();
    expect((await shop.slot({ start: '2027-03-01T12:00:00+01:00' })).bookable).toBe(false);
    expect((await shop.slot({ start: '2027-03-01T12:01:00+01:00' })).bookable).toBe(true);
  });

  test('with bookings cannot be deleted, moved or shrunk until those are gone', async () => {
    const shop = await testShop();
    const params = await shop.slot({ capacity: 3 });
    const customer = await shop.customer();
    const bookings = [
      await shop.book(customer, { slotId: params.id }),
      await shop.book(customer, { slotId: params.id }),
    ];
    const change = async (body: object) =>
      (await shop.staff.send('PATCH /staff/slots/:id', { params, body })).status;

    expect((await shop.staff.send('DELETE /staff/slots/:id', { params })).status).toBe(409);
    expect([await change({ start: shop.inDays(4) }), await change({ capacity: 1 })]).toEqual([409, 409]);
    expect(await change({ capacity: 2, start: params.start })).toBe(200);
    for (const booking of bookings) await customer.call('PATCH /bookings/:id/cancel', { params: booking });
    expect(await change({ start: shop.inDays(4), capacity: 1 })).toBe(200);
    expect((await shop.staff.send('DELETE /staff/slots/:id', { params })).status).toBe(204);
    expect(await customer.call('GET /bookings/:id', { params: bookings[0]! })).toMatchObject({
      slotId: null,
      start: params.start,
    });
  });
});

test('a price item that was ever booked is deactivated, and any other is deleted', async () => {
  const shop = await testShop();
  const [used, unused] = [await shop.service(), await shop.service({ name: 'Stage 2' })];
  const customer = await shop.customer();
  await customer.call('PATCH /bookings/:id/cancel', {
    params: await shop.book(customer, { priceItemId: used.id }),
  });

  expect(await shop.staff.call('DELETE /staff/price-items/:id', { params: used })).toEqual({
    deleted: false,
  });
  expect(await shop.staff.call('DELETE /staff/price-items/:id', { params: unused })).toEqual({
    deleted: true,
  });
  expect((await customer.call('GET /price-items')).items).toEqual([]);
  expect((await shop.staff.call('GET /staff/price-items')).items).toMatchObject([
    { id: used.id, active: false },
  ]);
  await expect(shop.book(customer, { priceItemId: used.id })).rejects.toThrow('not_bookable');
});
