import { expect, test } from 'vitest';
import { testShop } from './support';

async function confirmedFor(start: string) {
  const shop = await testShop();
  const customer = await shop.customer();
  const booking = await shop.book(customer, { slotId: (await shop.slot({ start })).id });
  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params: booking });
  async function remindersAt(now: string) {
    shop.clock.set(now);
    await Promise.all([shop.runTasks(), shop.runTasks()]);
    const { items } = await customer.call('GET /notices');
    return items.filter(({ kind }) => kind === 'reminder').map(({ title }) => title);
  }
  return { shop, customer, booking, remindersAt };
}

test('the reminder goes out once, on the morning before, by notice and mail', async () => {
  const { shop, remindersAt } = await confirmedFor('2027-03-04T15:00:00+01:00');
  expect(await remindersAt('2027-03-02T20:00:00+01:00')).toEqual([]);
  expect(await remindersAt('2027-03-03T07:59:59+01:00')).toEqual([]);
  expect(await remindersAt('2027-03-03T08:00:00+01:00')).toEqual(['Your booking is tomorrow']);
  expect(await remindersAt('2027-03-04T09:00:00+01:00')).toHaveLength(1);
  const mailed = shop.mails.filter(({ subject }) => subject.startsWith('Your booking is'));
  expect(mailed).toMatchObject([{ text: expect.stringContaining('Thu 4 Mar, 15:00') }]);
});

test('after downtime it catches up, but not at night', async () => {
  const { remindersAt } = await confirmedFor('2027-03-04T15:00:00+01:00');
  expect(await remindersAt('2027-03-03T23:30:00+01:00')).toEqual([]);
  expect(await remindersAt('2027-03-04T08:05:00+01:00')).toEqual(['Your booking is today']);
});

test('a move earns a new reminder', async () => {
  const { shop, booking, remindersAt } = await confirmedFor('2027-03-02T15:00:00+01:00');
  expect(await remindersAt('2027-03-01T11:00:00+01:00')).toHaveLength(1);
  const slotId = (await shop.slot({ start: '2027-03-09T09:00:00+01:00' })).id;
  await shop.staff.call('PATCH /staff/bookings/:id/move', { params: booking, body: { slotId } });
  expect(await remindersAt('2027-03-08T09:00:00+01:00')).toHaveLength(2);
});

test('there is none for a booking that has begun, was made the same day, or was cancelled', async () => {
  const begun = await confirmedFor('2027-03-04T09:00:00+01:00');
  expect(await begun.remindersAt('2027-03-04T09:30:00+01:00')).toEqual([]);
  const sameDay = await confirmedFor('2027-03-01T16:00:00+01:00');
  expect(await sameDay.remindersAt('2027-03-01T10:05:00+01:00')).toEqual([]);
  const cancelled = await confirmedFor('2027-03-04T09:00:00+01:00');
  await cancelled.customer.call('PATCH /bookings/:id/cancel', { params: cancelled.booking });
  expect(await cancelled.remindersAt('2027-03-03T09:00:00+01:00')).toEqual([]);
});
