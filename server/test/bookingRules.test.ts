import { expect, test } from 'vitest';
import { testShop } from './support';
import type { Account, Shop } from './support/shop';

async function order(shop: Shop, customer: Account, slot?: Parameters<Shop['slot']>[0]) {
  return {
    carId: (await shop.car(customer)).id,
    priceItemId: (await shop.service()).id,
    slotId: (await shop.slot(slot)).id,
  };
}

async function placesTaken(shop: Shop, date = '2027-03-04') {
  return (await shop.staff.call('GET /slots', { query: { date } })).items.map(({ booked }) => booked);
}

async function creditedCustomer(shop: Shop) {
  const customer = await shop.customer();
  await shop.earnCredits(customer);
  return customer;
}

const ledgerOf = async (customer: Account) =>
  (await customer.call('GET /wallet')).items.map(({ type, amountCents }) => [type, amountCents]);

test('a slot must be more than two hours ahead', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const atNoon = await customer.send('POST /bookings', {
    body: await order(shop, customer, { start: shop.inDays(0, '12:00') }),
  });
  const after = await customer.send('POST /bookings', {
    body: await order(shop, customer, { start: shop.inDays(0, '12:01') }),
  });
  expect([atNoon.body.code, after.body.status]).toEqual(['slot_too_soon', 'requested']);
  const { items } = await customer.call('GET /slots', { query: { date: '2027-03-01' } });
  expect(items).toMatchObject([
    { booked: 0, bookable: false },
    { booked: 1, bookable: true },
  ]);
});

test('the 24 hours for cancelling and moving are elapsed time, across a clock change too', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const start = '2027-03-28T09:00:00+02:00';
  const [early, late] = [
    await shop.book(customer, await order(shop, customer, { start })),
    await shop.book(customer, await order(shop, customer, { start })),
  ];
  const { id: slotId } = await shop.slot({ start: '2027-04-01T09:00:00+02:00' });
  expect(early.cancelDeadline).toBe('2027-03-27T08:00:00+01:00');

  shop.clock.set('2027-03-27T07:59:59+01:00');
  expect((await customer.call('PATCH /bookings/:id/cancel', { params: early })).status).toBe('cancelled');
  shop.clock.set('2027-03-27T08:00:00+01:00');
  expect((await customer.send('PATCH /bookings/:id/cancel', { params: late })).body.code).toBe('too_late');
  expect(
    (await customer.send('PATCH /bookings/:id/reschedule', { params: late, body: { slotId } })).body.code,
  ).toBe('too_late');
  const noShow = await shop.staff.call('PATCH /staff/bookings/:id/cancel', {
    params: late,
    body: { reason: 'No-show' },
  });
  expect(noShow).toMatchObject({ status: 'cancelled', cancelReason: 'No-show' });
});

test('a slot at 00:30 is listed under its local day only, whatever offset it was given in', async () => {
  const shop = await testShop();
  expect((await shop.slot({ start: '2027-03-04T23:30:00Z' })).start).toBe('2027-03-05T00:30:00+01:00');
  expect([await placesTaken(shop, '2027-03-04'), await placesTaken(shop, '2027-03-05')]).toEqual([[], [0]]);
});

test('terms freeze at booking, and a price that changed since the summary needs confirming again', async () => {
  const shop = await testShop();
  const customer = await creditedCustomer(shop);
  await shop.completedJob(customer, { workCents: 200_000 });
  const wanted = {
    ...(await order(shop, customer)),
    creditsAppliedCents: 3000,
    shown: { workCents: 50_000, discountPct: 5 },
  };
  const booking = await shop.book(customer, wanted);
  expect(booking.price).toMatchObject({
    tierDiscountCents: 2500,
    finalAmountCents: 47_500,
    dueCents: 44_500,
  });

  await shop.staff.call('PATCH /staff/price-items/:id', {
    params: { id: wanted.priceItemId },
    body: { name: 'Remap', priceFromCents: 60_000 },
  });
  await shop.completedJob(customer, { workCents: 500_000 });
  expect(await customer.call('GET /bookings/:id', { params: booking })).toMatchObject({
    serviceName: 'Stage 1',
    discountPct: 5,
    price: booking.price,
  });
  const stale = await customer.send('POST /bookings', { body: { ...wanted, creditsAppliedCents: 0 } });
  expect([stale.status, stale.body.message]).toEqual([
    409,
    'The price is now 540 €. Check it and confirm again',
  ]);
});

test('credits beyond the balance or the total are refused, and take no place', async () => {
  const shop = await testShop();
  const customer = await creditedCustomer(shop);
  const wanted = await order(shop, customer, { start: shop.inDays(5) });
  const cheap = await shop.service({ priceFromCents: 2000 });
  for (const body of [
    { ...wanted, creditsAppliedCents: 3001 },
    { ...wanted, priceItemId: cheap.id, creditsAppliedCents: 2001 },
  ]) {
    const refused = await customer.send('POST /bookings', { body });
    expect([refused.status, Object.keys(refused.body.fields)]).toEqual([422, ['creditsAppliedCents']]);
  }
  expect([await placesTaken(shop, '2027-03-06'), (await customer.me()).walletCents]).toEqual([[0], 3000]);
});

test('cancels and rejections that race return the credits once', async () => {
  const shop = await testShop();
  const customer = await creditedCustomer(shop);
  const params = await shop.book(customer, { creditsAppliedCents: 3000 });
  const answers = await Promise.all(
    [1, 2, 3].flatMap(() => [
      customer.send('PATCH /bookings/:id/cancel', { params }),
      shop.staff.send('PATCH /staff/bookings/:id/reject', { params, body: { reason: 'No parts' } }),
    ]),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  expect(await ledgerOf(customer)).toEqual([
    ['reversal', 3000],
    ['spend', -3000],
    ['referral_earn', 3000],
  ]);
});

test('50 customers after one place: one booking, and 49 wallets untouched', async () => {
  const shop = await testShop();
  const { id: priceItemId } = await shop.service();
  const { id: slotId } = await shop.slot({ capacity: 1, start: shop.inDays(5) });
  const racers = await Promise.all(
    Array.from({ length: 50 }, async () => {
      const customer = await creditedCustomer(shop);
      return {
        customer,
        body: { carId: (await shop.car(customer)).id, priceItemId, slotId, creditsAppliedCents: 1000 },
      };
    }),
  );
  const answers = await Promise.all(
    racers.map(({ customer, body }) => customer.send('POST /bookings', { body })),
  );
  expect(answers.filter(({ status }) => status === 201)).toHaveLength(1);
  expect(
    answers.filter(({ status, body }) => status === 409 && body.message === 'Slot just filled'),
  ).toHaveLength(49);
  const wallets = await Promise.all(racers.map(async ({ customer }) => (await customer.me()).walletCents));
  expect(wallets).toEqual(answers.map(({ status }) => (status === 201 ? 2000 : 3000)));
  expect(await placesTaken(shop, '2027-03-06')).toEqual([1]);
});

test('two staff confirming at once make one change, one notice and one mail', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const params = await shop.book(customer);
  const answers = await Promise.all(
    [1, 2].map(() => shop.staff.send('PATCH /staff/bookings/:id/confirm', { params })),
  );
  await shop.runTasks();
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await customer.call('GET /notices')).items).toMatchObject([{ title: 'Booking confirmed' }]);
  expect(shop.mails.filter(({ subject }) => subject === 'Booking confirmed')).toMatchObject([
    { to: customer.user.email },
  ]);
});

test('a write sent again under its key happens once, for that account and route only', async () => {
  const shop = await testShop();
  const [customer, other] = [await shop.customer(), await shop.customer()];
  const headers = { 'idempotency-key': 'the-same-key' };
  const body = await order(shop, customer);
  const [first, again] = await Promise.all(
    [1, 2].map(() => customer.send('POST /bookings', { body, headers })),
  );
  expect([again!.status, again!.body]).toEqual([201, first!.body]);
  expect((await customer.send('POST /bookings', { body: { ...body, note: 'More' }, headers })).status).toBe(
    422,
  );
  const theirs = await other.call('POST /bookings', {
    body: { ...body, carId: (await shop.car(other)).id },
    headers,
  });
  expect(theirs.userId).toBe(other.user.id);
  for (let sent = 0; sent < 2; sent += 1)
    expect((await customer.send('PATCH /bookings/:id/cancel', { params: first!.body, headers })).status).toBe(
      200,
    );
  expect(await placesTaken(shop)).toEqual([1]);
});

test('a refused write does not use up its key', async () => {
  const shop = await testShop();
  const [holder, customer] = [await shop.customer(), await shop.customer()];
  const sent = { body: await order(shop, customer, { capacity: 1 }), headers: { 'idempotency-key': 'key' } };
  const held = await shop.book(holder, { slotId: sent.body.slotId });
  expect((await customer.send('POST /bookings', sent)).status).toBe(409);
  await holder.call('PATCH /bookings/:id/cancel', { params: held });
  expect((await customer.send('POST /bookings', sent)).status).toBe(201);
});

test('a car holds one place in a slot, and has one job in progress', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const body = await order(shop, customer);
  await shop.startedJob(customer, body);
  expect((await customer.send('POST /bookings', { body })).body.code).toBe('car_in_slot');
  const params = await shop.book(customer, { carId: body.carId });
  expect((await customer.send('PATCH /bookings/:id/reschedule', { params, body })).body.code).toBe(
    'car_in_slot',
  );
  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params });
  expect((await shop.staff.send('PATCH /staff/bookings/:id/start', { params })).body.code).toBe(
    'car_in_progress',
  );
  expect((await customer.call('GET /bookings/:id', { params })).status).toBe('confirmed');
});

test('rescheduling keeps price and credits and asks again; a full slot leaves the old place', async () => {
  const shop = await testShop();
  const customer = await creditedCustomer(shop);
  const params = await shop.book(customer, {
    ...(await order(shop, customer, { start: shop.inDays(5) })),
    creditsAppliedCents: 3000,
  });
  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params });
  const [full, free] = [
    await shop.slot({ start: shop.inDays(5, '10:00'), capacity: 1 }),
    await shop.slot({ start: shop.inDays(5, '11:00') }),
  ];
  await shop.book(await shop.customer(), { slotId: full.id });

  expect(
    (await customer.send('PATCH /bookings/:id/reschedule', { params, body: { slotId: full.id } })).body
      .message,
  ).toBe('Slot just filled');
  expect(await placesTaken(shop, '2027-03-06')).toEqual([1, 1, 0]);
  const moved = await customer.call('PATCH /bookings/:id/reschedule', { params, body: { slotId: free.id } });
  expect(moved).toMatchObject({ status: 'requested', start: free.start, price: params.price });
  expect(await placesTaken(shop, '2027-03-06')).toEqual([0, 1, 1]);
  const { history } = await customer.call('GET /bookings/:id', { params });
  expect(history.map(({ kind, by }) => `${by} ${kind}`)).toEqual([
    'customer requested',
    'staff confirmed',
    'customer moved',
  ]);
});

test('a request still unanswered when its day ends is rejected, and its credits return', async () => {
  const shop = await testShop();
  const customer = await creditedCustomer(shop);
  const params = await shop.book(customer, { creditsAppliedCents: 3000 });
  for (const [now, status] of [
    ['2027-03-04T23:59:59+01:00', 'requested'],
    ['2027-03-05T00:00:00+01:00', 'rejected'],
  ] as const) {
    shop.clock.set(now);
    await shop.runTasks();
    expect((await customer.call('GET /bookings/:id', { params })).status).toBe(status);
  }
  expect((await customer.me()).walletCents).toBe(3000);
});

test("an invitee's first completed job takes the 20 €, returns spare credits and pays the referrer, once", async () => {
  const shop = await testShop();
  const referrer = await shop.customer();
  const invitee = await shop.customer({ referralCode: referrer.user.referralCode });
  await shop.earnCredits(invitee);
  const first = await shop.completedJob(invitee, { workCents: 4000 }, { creditsAppliedCents: 3000 });
  const second = await shop.completedJob(invitee, { workCents: 4000, creditsUsedCents: 1000 });
  expect(first.bill).toMatchObject({
    referralDiscountCents: 2000,
    finalAmountCents: 2000,
    creditsCents: 2000,
    dueCents: 0,
  });
  expect(second.bill).toMatchObject({ referralDiscountCents: 0, creditsCents: 1000, dueCents: 3000 });
  expect(await ledgerOf(invitee)).toEqual([
    ['spend', -1000],
    ['reversal', 1000],
    ['spend', -3000],
    ['referral_earn', 3000],
  ]);
  expect(await ledgerOf(referrer)).toEqual([['referral_earn', 3000]]);
});

test('the database itself refuses a negative balance', async () => {
  const shop = await testShop();
  await expect(shop.db.updateTable('users').set({ walletCents: -1 }).execute()).rejects.toThrow(
    /check constraint/i,
  );
});

test('a long list comes in pages that miss and repeat nothing', async () => {
  const shop = await testShop();
  const customer = await shop.customer();
  const { carId, priceItemId } = await order(shop, customer);
  const ids = [];
  for (let count = 0; count < 55; count += 1)
    ids.push((await shop.book(customer, { carId, priceItemId })).id);
  const first = await customer.call('GET /bookings', { query: { when: 'upcoming' } });
  const second = await customer.call('GET /bookings', {
    query: { when: 'upcoming', cursor: first.nextCursor! },
  });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
  expect((await customer.send('GET /bookings', { query: { cursor: 'nonsense' } })).status).toBe(422);
});
