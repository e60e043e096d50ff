import { DAY_MS } from '@tuning/core/timeLimits';
import { expect, test } from 'vitest';
import { testShop } from './support';
import type { Account } from './support/shop';

const DAY = '2027-03-04';

async function fullDay() {
  const shop = await testShop();
  const [holder, waiter] = [await shop.customer(), await shop.customer()];
  const slot = await shop.slot({ capacity: 2 });
  const first = await shop.book(holder, { slotId: slot.id });
  const second = await shop.book(holder, { slotId: slot.id });
  const cancel = ({ id }: { id: string }) => holder.call('PATCH /bookings/:id/cancel', { params: { id } });
  return { shop, holder, waiter, slot, first, second, cancel };
}

const entriesOf = async (account: Account) => (await account.call('GET /waitlist')).items;
const offersTo = async (account: Account) =>
  (await account.call('GET /notices')).items.filter(({ kind }) => kind === 'waitlist');

test('when a place frees, those waiting get a notice and a mail that lead straight to it', async () => {
  const { shop, waiter, slot, first, cancel } = await fullDay();
  const car = await shop.car(waiter);
  await waiter.call('POST /waitlist', { body: { day: DAY, carId: car.id, priceItemId: first.priceItemId } });
  expect(await entriesOf(waiter)).toMatchObject([{ day: DAY, freeSlot: null }]);

  await cancel(first);
  await shop.runTasks();
  const link = `/book?day=${DAY}&slotId=${slot.id}&carId=${car.id}&priceItemId=${first.priceItemId}`;
  expect(await offersTo(waiter)).toMatchObject([{ title: 'A place is free', link }]);
  expect(shop.mails.filter(({ subject }) => subject === 'A place is free')).toMatchObject([
    { to: waiter.user.email },
  ]);
  expect(await entriesOf(waiter)).toMatchObject([{ freeSlot: { id: slot.id } }]);
});

test('they are not told again while that place is free, but are once it was taken and another frees', async () => {
  const { shop, holder, waiter, slot, first, second, cancel } = await fullDay();
  await waiter.call('POST /waitlist', { body: { day: DAY } });
  await cancel(first);
  await cancel(second);
  expect(await offersTo(waiter)).toHaveLength(1);

  await shop.book(holder, { slotId: slot.id });
  await cancel(await shop.book(holder, { slotId: slot.id }));
  expect(await offersTo(waiter)).toHaveLength(2);
});

test('a slot that staff add is offered too', async () => {
  const { shop, waiter } = await fullDay();
  await waiter.call('POST /waitlist', { body: { day: DAY } });
  await shop.slot({ start: shop.inDays(4) });
  expect(await offersTo(waiter)).toEqual([]);
  await shop.slot({ start: shop.inDays(3, '15:00') });
  expect(await offersTo(waiter)).toMatchObject([{ body: expect.stringContaining('Thu 4 Mar, 15:00') }]);
});

test('waiting ends with a booking on that day, or a move to it, and not with one on another day', async () => {
  const { shop, waiter, slot, first, second, cancel } = await fullDay();
  const mover = await shop.customer();
  for (const account of [waiter, mover]) await account.call('POST /waitlist', { body: { day: DAY } });
  const elsewhere = await shop.book(mover, { slotId: (await shop.slot({ start: shop.inDays(5) })).id });
  await cancel(first);
  await cancel(second);

  await shop.book(waiter, { slotId: slot.id });
  expect(await entriesOf(waiter)).toEqual([]);
  expect(await entriesOf(mover)).toHaveLength(1);
  await mover.call('PATCH /bookings/:id/reschedule', { params: elsewhere, body: { slotId: slot.id } });
  expect(await entriesOf(mover)).toEqual([]);
});

test('waiting ends when the day has passed', async () => {
  const { shop, waiter } = await fullDay();
  await waiter.call('POST /waitlist', { body: { day: DAY } });
  shop.clock.advance(4 * DAY_MS);
  expect(await entriesOf(waiter)).toEqual([]);
  await shop.runTasks();
  expect(await shop.db.selectFrom('waitlistEntries').selectAll().execute()).toEqual([]);
});

test('joining twice is one entry, and only its owner can end it', async () => {
  const { holder, waiter, first, cancel } = await fullDay();
  const entry = await waiter.call('POST /waitlist', { body: { day: DAY } });
  expect(await waiter.call('POST /waitlist', { body: { day: DAY } })).toEqual(entry);

  expect((await holder.send('DELETE /waitlist/:id', { params: entry })).status).toBe(404);
  expect((await waiter.send('DELETE /waitlist/:id', { params: entry })).status).toBe(204);
  await cancel(first);
  expect(await offersTo(waiter)).toEqual([]);
});

test("only a full day can be waited for, and only with one's own car", async () => {
  const { shop, waiter, first } = await fullDay();
  await shop.slot({ start: shop.inDays(4) });
  const refusal = async (day: string, carId?: string) => {
    const { status, body } = await waiter.send('POST /waitlist', { body: { day, carId } });
    return [status, body.code];
  };
  expect(await refusal('2027-03-05')).toEqual([409, 'day_free']);
  expect(await refusal('2027-03-06')).toEqual([409, 'day_closed']);
  expect(await refusal('2027-02-26')).toEqual([409, 'day_past']);
  expect(await refusal('2027-02-30')).toEqual([422, 'invalid']);
  expect(await refusal(DAY, first.carId!)).toEqual([404, 'not_found']);
});
