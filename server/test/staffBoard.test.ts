import { expect, test } from 'vitest';
import { testShop } from './support';
import { setUpWorkshop, slotAt } from './support/workshop';

async function oneBayShop() {
  const shop = await testShop();
  await setUpWorkshop(shop, { bays: 1 });
  const customer = await shop.customer({ name: 'Anna Test' });
  const request = async (wallClock: string, durationHours: number) =>
    shop.book(customer, {
      priceItemId: (await shop.service({ durationHours })).id,
      slotId: (await slotAt(shop, wallClock)).id,
    });
  const confirm = (params: { id: string }, warn?: true) =>
    shop.staff.send('PATCH /staff/bookings/:id/confirm', { params, query: { warn } });
  const board = async (from: string, days?: number) =>
    (await shop.staff.call('GET /staff/board', { query: { from, days } })).days;
  return { shop, customer, request, confirm, board };
}

test('a long job runs over the weekend into the next week, and requests are counted apart', async () => {
  const { request, confirm, board } = await oneBayShop();
  await confirm(await request('2027-03-04T15:00', 21));
  await request('2027-03-05T09:00', 1.5);

  expect(
    (await board('2027-03-01')).map((day) => [day.bookedHours, day.requestedHours, day.availableHours]),
  ).toEqual([
    [0, 0, 8],
    [0, 0, 8],
    [0, 0, 8],
    [3, 0, 8],
    [8, 1.5, 8],
    [0, 0, 0],
    [0, 0, 0],
  ]);
  expect((await board('2027-03-08', 3)).map(({ jobs }) => jobs)).toMatchObject([
    [{ customerName: 'Anna Test', from: '09:00', until: '18:00', hours: 8, part: 3, parts: 4 }],
    [{ from: '09:00', until: '11:00', hours: 2, part: 4, parts: 4 }],
    [],
  ]);
  expect(await board('2027-03-09', 1)).toMatchObject([{ bookedHours: 2 }]);
});

test('a job started early counts from its start, and a cancelled or early finished one frees its hours', async () => {
  const { shop, customer, request, confirm, board } = await oneBayShop();
  await customer.call('PATCH /bookings/:id/cancel', { params: await request('2027-03-03T09:00', 4) });
  const params = await request('2027-03-02T09:00', 9);
  await confirm(params);
  const { jobId } = await shop.staff.call('PATCH /staff/bookings/:id/start', { params });
  const hours = async () => (await board('2027-03-01', 3)).map(({ bookedHours }) => bookedHours);
  expect(await hours()).toEqual([7, 2, 0]);

  shop.clock.set('2027-03-02T17:00:00+01:00');
  await shop.staff.call('PATCH /staff/jobs/:id/complete', {
    params: { id: jobId! },
    body: { workCents: 100, hpAfter: 300 },
  });
  expect(await hours()).toEqual([0, 8, 0]);
});

test('with no opening hours, a job is shown whole on its day and nothing is over-full', async () => {
  const shop = await testShop();
  const params = await shop.book(await shop.customer());
  await shop.staff.call('PATCH /staff/bookings/:id/confirm', { params, query: { warn: true } });
  const { days } = await shop.staff.call('GET /staff/board', { query: { from: '2027-03-04', days: 1 } });
  expect(days).toMatchObject([{ availableHours: 0, bookedHours: 4, jobs: [{ from: '09:00', until: null }] }]);
});

test('confirming or moving warns of an over-full day and changes nothing, until staff insist', async () => {
  const { shop, customer, request, confirm } = await oneBayShop();
  expect((await confirm(await request('2027-03-04T09:00', 8), true)).status).toBe(200);
  const spillsOver = await request('2027-03-03T17:00', 2);

  const { status, body } = await confirm(spillsOver, true);
  expect([status, body]).toEqual([
    409,
    { code: 'day_overfull', message: 'Thu 4 Mar would have 9 h of work for 8 h available.' },
  ]);
  expect((await customer.call('GET /bookings/:id', { params: spillsOver })).history).toHaveLength(1);
  expect((await confirm(spillsOver)).body.status).toBe('confirmed');

  const move = async (wallClock: string) =>
    shop.staff.send('PATCH /staff/bookings/:id/move', {
      params: spillsOver,
      query: { warn: true },
      body: { slotId: (await slotAt(shop, wallClock)).id },
    });
  expect([(await move('2027-03-04T14:00')).status, (await move('2027-03-05T14:00')).status]).toEqual([
    409, 200,
  ]);
});

test('the queue and its counts follow each change, and the history names who made it', async () => {
  const { shop, customer, request, confirm } = await oneBayShop();
  const [later, sooner] = [await request('2027-03-04T09:00', 1), await request('2027-03-03T09:00', 1)];
  await confirm(later);
  expect((await shop.staff.call('GET /staff/bookings')).items.map(({ id }) => id)).toEqual([
    sooner.id,
    later.id,
  ]);
  expect(await shop.staff.call('GET /staff/overview')).toMatchObject({
    requested: 1,
    confirmed: 1,
    in_progress: 0,
    pendingQuotes: 0,
  });

  await shop.staff.call('PATCH /staff/bookings/:id/cancel', { params: later, body: { reason: 'No-show' } });
  expect(await shop.staff.call('GET /staff/bookings/:id', { params: later })).toMatchObject({
    customer: { name: 'Anna Test', email: customer.user.email },
    history: [
      { by: 'customer' },
      { kind: 'confirmed', byName: 'Test Mechanic' },
      { kind: 'cancelled', byName: 'Test Mechanic', detail: 'No-show' },
    ],
  });
  const all = await shop.staff.call('GET /staff/bookings', { query: { customerId: customer.user.id } });
  expect(all.items.map(({ status }) => status)).toEqual(['cancelled', 'requested']);
});

test("a job that outlasts its planned hours stays on today's board", async () => {
  const { shop, customer, board } = await oneBayShop();
  await shop.startedJob(customer);
  shop.clock.set('2027-03-03T10:00:00+01:00');
  expect((await board('2027-03-01', 4)).map(({ jobs }) => jobs)).toMatchObject([
    [{ hours: 4, overrun: false }],
    [],
    [{ hours: 0, overrun: true }],
    [],
  ]);
});
