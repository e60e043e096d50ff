import { DAY_MS } from '@tuning/core/timeLimits';
import { expect, test } from 'vitest';
import { ownerWithCar } from './support/garage';

async function carAt60000() {
  const scene = await ownerWithCar({ odometerKm: 60_000 });
  async function notices() {
    await Promise.all([scene.shop.runTasks(), scene.shop.runTasks()]);
    return (await scene.owner.call('GET /notices')).items.filter(({ kind }) => kind === 'garage');
  }
  return { ...scene, notices };
}

test('the nearest by date or distance is on the car, with what its booking opens with', async () => {
  const { shop, owner, car, params, profile } = await carAt60000();
  const service = await shop.service();
  await owner.call('POST /cars/:id/due-items', {
    params,
    body: { title: 'Insurance', dueDate: '2027-04-01' },
  });
  await owner.call('POST /cars/:id/due-items', {
    params,
    body: { title: 'Oil', dueDate: '2028-01-01', dueKm: 60_300, priceItemId: service.id },
  });
  expect((await profile()).due.map(({ title }) => title)).toEqual(['Oil', 'Insurance']);
  expect((await profile()).car.nextDue).toMatchObject({
    state: 'soon',
    kmLeft: 300,
    booking: { carId: car.id, priceItemId: service.id },
  });

  await shop.staff.call('PATCH /staff/price-items/:id', {
    params: { id: service.id },
    body: { bookable: false },
  });
  expect((await profile()).car.nextDue?.booking).toEqual({ carId: car.id });
});

test.each([
  [{}, 'dueDate'],
  [{ dueKm: 70_000, repeatMonths: 12 }, 'dueDate'],
  [{ dueDate: '2027-06-01', repeatKm: 15_000 }, 'dueKm'],
  [{ dueDate: '2027-06-01', priceItemId: 'none' }, 'priceItemId'],
])('%o is refused by name', async (limits, field) => {
  const { owner, params } = await carAt60000();
  const { status, body } = await owner.send('POST /cars/:id/due-items', {
    params,
    body: { title: 'Oil', ...limits },
  });
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('a date is announced once, 14 days ahead, and again only when it moves', async () => {
  const { shop, owner, car, params, notices } = await carAt60000();
  const item = await owner.call('POST /cars/:id/due-items', {
    params,
    body: { title: 'Inspection', dueDate: '2027-03-16' },
  });
  const edit = (dueDate: string) =>
    owner.call('PUT /cars/:id/due-items/:itemId', {
      params: { ...params, itemId: item.id },
      body: { title: 'MOT', dueDate },
    });
  expect(await notices()).toEqual([]);

  shop.clock.advance(DAY_MS);
  expect(await notices()).toMatchObject([
    {
      title: 'Inspection · Volkswagen Golf GTI',
      body: expect.stringContaining('14 days left'),
      link: `/book?carId=${car.id}`,
    },
  ]);
  await edit('2027-03-16');
  expect(await notices()).toHaveLength(1);
  await edit('2027-03-10');
  expect(await notices()).toHaveLength(2);
});

test('a distance is announced, and a repeat comes round again after it is done', async () => {
  const { owner, params, notices, profile } = await carAt60000();
  const oil = { title: 'Oil', dueDate: '2028-01-01', dueKm: 61_000, repeatMonths: 12, repeatKm: 15_000 };
  const item = await owner.call('POST /cars/:id/due-items', { params, body: oil });
  const drive = (odometerKm: number) =>
    owner.call('POST /cars/:id/odometer', { params, body: { date: '2027-03-01', odometerKm } });
  await drive(60_499);
  expect(await notices()).toHaveLength(0);
  await drive(60_500);
  expect(await notices()).toHaveLength(1);

  const { next } = await owner.call('POST /cars/:id/due-items/:itemId/done', {
    params: { ...params, itemId: item.id },
    body: { odometerKm: 60_800 },
  });
  expect(next).toMatchObject({ dueDate: '2028-03-01', dueKm: 75_800, state: 'later' });
  expect((await profile()).car.odometerKm).toBe(60_800);
  await drive(76_000);
  expect((await notices())[0]?.body).toContain('200 km overdue');
});

test('one that does not repeat goes when it is done', async () => {
  const { owner, params, profile } = await carAt60000();
  const item = await owner.call('POST /cars/:id/due-items', {
    params,
    body: { title: 'Tyres', dueDate: '2027-03-05' },
  });
  expect(
    await owner.call('POST /cars/:id/due-items/:itemId/done', {
      params: { ...params, itemId: item.id },
      body: {},
    }),
  ).toEqual({ next: null });
  expect((await profile()).due).toEqual([]);
});

test('an archived car is silent until it is restored', async () => {
  const { owner, params, notices } = await carAt60000();
  await owner.call('POST /cars/:id/due-items', { params, body: { title: 'Oil', dueDate: '2027-03-05' } });
  await owner.call('PATCH /cars/:id/archive', { params });
  expect(await notices()).toHaveLength(0);
  await owner.call('PATCH /cars/:id/restore', { params });
  expect(await notices()).toHaveLength(1);
});

test("staff's item opens a check, and replaces their earlier one of that title", async () => {
  const { shop, owner, car, profile } = await carAt60000();
  const check = await shop.service({ name: 'Health check', category: 'check' });
  for (const dueKm of [61_000, 62_000]) {
    await shop.completedJob(owner, { dueItems: [{ title: 'Check after tune', dueKm }] }, { carId: car.id });
  }
  expect((await profile()).due).toMatchObject([
    { source: 'workshop', dueKm: 62_000, booking: { priceItemId: check.id } },
  ]);
});
