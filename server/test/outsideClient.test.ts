import { expect, test } from 'vitest';
import { testShop } from './support';

test('null and an empty cursor count as left out', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  await shop.earnCredits(customer);
  expect((await shop.book(customer, { creditsAppliedCents: null })).creditsAppliedCents).toBe(0);
  const params = { id: (await shop.startedJob(customer, { creditsAppliedCents: 3000 })).jobId };
  await shop.staff.call('POST /staff/jobs/:id/updates', {
    params,
    body: { text: 'On the dyno', media: null },
  });
  const body = { workCents: 50_000, hpAfter: 300, creditsUsedCents: null };
  expect((await shop.staff.call('PATCH /staff/jobs/:id/complete', { params, body })).bill?.creditsCents).toBe(
    3000,
  );
  expect(await customer.call('GET /updates', { query: { since: '' } })).toEqual(
    await customer.call('GET /updates'),
  );
});

test("a booked slot's start, sent back as it was answered, is no move", async () => {
  const shop = await testShop();
  const { id, start } = await shop.slot({ start: '2027-03-04T08:00:00.731Z' });
  await shop.book(await shop.customer(), { slotId: id });
  const edited = await shop.staff.call('PATCH /staff/slots/:id', {
    params: { id },
    body: { start, capacity: 5 },
  });
  expect(edited).toMatchObject({ start: '2027-03-04T09:00:00+01:00', capacity: 5 });
});

test('whoever holds the last place is told so, and a stranger learns nothing of the car', async () => {
  const shop = await testShop();
  const [holder, other] = [await shop.customer(), await shop.customer()];
  const slotId = (await shop.slot({ capacity: 1 })).id;
  const { carId, priceItemId } = await shop.book(holder, { slotId });
  const body = { carId: carId!, priceItemId, slotId };
  expect(await holder.send('POST /bookings', { body })).toMatchObject({
    status: 409,
    body: { code: 'car_in_slot' },
  });
  expect((await other.send('POST /bookings', { body })).status).toBe(404);
});
