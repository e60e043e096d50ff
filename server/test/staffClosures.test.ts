import { expect, test } from 'vitest';
import { testShop } from './support';
import { ledgerFaults } from './support/ledgerCheck';
import { periods, setUpWorkshop, slotAt, slotsOn } from './support/workshop';

const range = { from: '2027-03-03', to: '2027-03-04' };
const reason = 'Dyno service';

async function shopWithTwoHit() {
  const shop = await testShop();
  const [anna, ben] = [await shop.customer(), await shop.customer()];
  await shop.earnCredits(ben);
  await setUpWorkshop(shop, { placesPerSlot: 1 });
  const first = await shop.book(anna, { slotId: (await slotAt(shop, '2027-03-03T10:00')).id });
  const second = await shop.book(ben, {
    slotId: (await slotAt(shop, '2027-03-04T10:00')).id,
    creditsAppliedCents: 3000,
  });
  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params: first });
  return { shop, anna, ben, first, second };
}

test('the preview lists the bookings hit, each with a place of its own, and changes nothing', async () => {
  const { shop, first, second } = await shopWithTwoHit();
  const { items } = await shop.staff.call('GET /staff/closures/preview', { query: range });
  expect(items).toMatchObject([
    { id: first.id, suggestedSlot: { start: '2027-03-05T10:00:00+01:00' } },
    { id: second.id, suggestedSlot: { start: '2027-03-05T09:00:00+01:00' } },
  ]);
  expect((await slotAt(shop, '2027-03-03T09:00')).bookable).toBe(true);
});

test('closing moves or cancels each booking, tells its customer why, and stops new ones until reopening', async () => {
  const { shop, anna, ben, first, second } = await shopWithTwoHit();
  const extra = await shop.slot({ start: '2027-03-03T19:00:00+01:00' });
  const friday = await slotAt(shop, '2027-03-05T10:00');
  const bookings = [
    { id: first.id, slotId: friday.id },
    { id: second.id, slotId: null },
  ];
  await shop.staff.call('POST /staff/closures', { body: { ...range, reason, bookings } });
  await shop.runTasks();

  expect(await anna.call('GET /bookings/:id', { params: first })).toMatchObject({
    status: 'confirmed',
    start: friday.start,
  });
  expect(await ben.call('GET /bookings/:id', { params: second })).toMatchObject({
    status: 'cancelled',
    cancelReason: expect.stringContaining(reason),
  });
  expect((await ben.me()).walletCents).toBe(3000);
  for (const customer of [anna, ben]) {
    expect((await customer.call('GET /notices')).items[0]!.body).toContain(reason);
    expect(shop.mails.findLast(({ to }) => to === customer.user.email)!.text).toContain(reason);
  }
  expect(await slotsOn(shop, range.from)).toMatchObject([{ id: extra.id, bookable: false }]);
  await expect(shop.book(anna, { slotId: extra.id })).rejects.toThrow('slot_closed');
  expect((await shop.staff.call('GET /staff/closures')).items).toEqual([{ ...range, reason }]);
  expect((await shop.nobody.call('GET /workshop')).closedDays).toEqual([range.from, range.to]);
  expect(await ledgerFaults(shop.db)).toEqual([]);

  await shop.staff.call('DELETE /staff/closures', { query: { from: range.from, to: range.from } });
  expect((await slotsOn(shop, range.from)).map(({ bookable }) => bookable)).toEqual(Array(9).fill(true));
  expect((await shop.staff.call('GET /staff/closures')).items).toEqual([
    { from: range.to, to: range.to, reason },
  ]);
});

test('an undecided booking, or a move that cannot be made, leaves the days open and the bookings alone', async () => {
  const { shop, anna, first, second } = await shopWithTwoHit();
  const [friday, closing] = [
    (await slotAt(shop, '2027-03-05T10:00')).id,
    (await slotAt(shop, '2027-03-04T15:00')).id,
  ];
  const close = async (...slotIds: string[]) => {
    const bookings = slotIds.map((slotId, index) => ({ id: [first, second][index]!.id, slotId }));
    return (await shop.staff.send('POST /staff/closures', { body: { ...range, reason, bookings } })).body
      .code;
  };
  expect([await close(friday), await close(friday, friday), await close(friday, closing)]).toEqual([
    'bookings_hit',
    'slot_full',
    'slot_closed',
  ]);
  expect((await shop.staff.call('GET /staff/closures')).items).toEqual([]);
  expect((await anna.call('GET /bookings/:id', { params: first })).start).toBe(first.start);
  expect((await slotAt(shop, '2027-03-03T09:00')).bookable).toBe(true);
});

test('"ready by" counts through opening hours, and skips a closed day', async () => {
  const shop = await testShop();
  await setUpWorkshop(shop);
  const customer = await shop.customer();
  const priceItemId = (await shop.service({ durationHours: 16 })).id;
  const params = await shop.book(customer, {
    priceItemId,
    slotId: (await slotAt(shop, '2027-03-08T09:00')).id,
  });
  expect((await customer.call('GET /bookings/:id', { params })).readyBy).toBe('2027-03-09T18:00');
  await shop.staff.call('POST /staff/closures', { body: { from: '2027-03-09', to: '2027-03-09', reason } });
  expect((await customer.call('GET /bookings/:id', { params })).readyBy).toBe('2027-03-10T18:00');
});

test.each([
  ['2027-02-28', '2027-03-02', 'from'],
  ['2027-03-05', '2027-03-04', 'to'],
  ['2027-03-05', '2027-06-05', 'to'],
])('closing %s to %s is refused at "%s"', async (from, to, field) => {
  const shop = await testShop();
  const { status, body } = await shop.staff.send('POST /staff/closures', { body: { from, to, reason } });
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('those waiting for a full day hear of a new place, and of a closure', async () => {
  const shop = await testShop();
  const day = '2027-03-03';
  await setUpWorkshop(shop, { hours: periods([3], ['09:00', '10:00']), placesPerSlot: 1 });
  const [early, waiting] = [await shop.customer(), await shop.customer()];
  const slot = await slotAt(shop, `${day}T09:00`);
  const { id } = await shop.book(early, { slotId: slot.id });
  await waiting.call('POST /waitlist', { body: { day } });

  await shop.staff.call('PATCH /staff/workshop', { body: { placesPerSlot: 2 } });
  await shop.staff.call('POST /staff/closures', {
    body: { from: day, to: day, reason, bookings: [{ id, slotId: null }] },
  });
  expect((await waiting.call('GET /notices')).items).toMatchObject([
    { body: expect.stringContaining(reason) },
    { title: 'A place is free', link: expect.stringContaining(slot.id) },
  ]);
});
