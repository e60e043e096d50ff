import { expect, test } from 'vitest';
import { testShop } from './support';

test("another customer's jobs and bookings are not on Home", async () => {
  const shop = await testShop();
  const other = await shop.customer();
  await shop.startedJob(other);
  await shop.book(other);
  const customer = await shop.customer();
  expect(await customer.call('GET /home')).toEqual({ activeJobs: [], nextBooking: null, nextTrackDay: null });
});

test('the next booking is the soonest that is still to come', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const bookIn = async (days: number) =>
    shop.book(customer, { slotId: (await shop.slot({ start: shop.inDays(days) })).id });
  const [later, cancelled, soon] = [await bookIn(9), await bookIn(3), await bookIn(5)];
  await customer.call('PATCH /bookings/:id/cancel', { params: { id: cancelled.id } });
  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params: { id: soon.id } });
  expect((await customer.call('GET /home')).nextBooking).toMatchObject({
    id: soon.id,
    status: 'confirmed',
    start: soon.start,
  });

  shop.clock.set(shop.inDays(6));
  expect((await customer.call('GET /home')).nextBooking?.id).toBe(later.id);
});

test('every running job is listed with its latest update', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  await shop.completedJob(customer);
  const first = await shop.startedJob(customer);
  const second = await shop.startedJob(customer);
  for (const text of ['On the lift', 'On the dyno']) {
    await shop.staff.call('POST /staff/jobs/:id/updates', { params: { id: first.jobId }, body: { text } });
  }
  expect((await customer.call('GET /home')).activeJobs).toMatchObject([
    { id: second.jobId, latestUpdate: null },
    { id: first.jobId, serviceName: 'Stage 1', latestUpdate: { text: 'On the dyno' } },
  ]);
});

test('the next track day is the soonest', async () => {
  const shop = await testShop();
  for (const days of [20, 10, 30]) {
    const body = {
      title: `In ${days}`,
      circuit: 'Imola',
      date: shop.inDays(days),
      placesTotal: 9,
      priceCents: 100,
    };
    await shop.staff.call('POST /staff/track-days', { body });
  }
  expect((await shop.staff.call('GET /home')).nextTrackDay).toMatchObject({ title: 'In 10', placesLeft: 9 });
});
