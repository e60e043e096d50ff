import { describe, expect, test } from 'vitest';
import { ownerWithCar } from './support/garage';
import { uploadPhoto } from './support/media';

const GOLF = { make: 'Volkswagen', model: 'Golf GTI', year: 2020, fuel: 'petrol', stockHp: 245 } as const;

describe('adding and editing', () => {
  test('extras and photos are kept, a subset edits, and null clears', async () => {
    const { shop, owner } = await ownerWithCar();
    const photos = [await uploadPhoto(owner), await uploadPhoto(owner)];
    const extras = {
      nickname: 'Weekend',
      engine: '2.0 TSI',
      gearbox: 'manual',
      colour: 'Red',
      stockTorqueNm: 370,
      purchaseDate: '2024-02-29',
      notes: 'Spare key at home',
    } as const;
    const car = await shop.car(owner, {
      ...extras,
      vin: 'wvw zzz-au zlw 123456',
      photoUrls: photos.map(({ url }) => url),
    });
    expect(car).toMatchObject({ ...extras, name: 'Weekend', vin: 'WVWZZZAUZLW123456' });
    expect(car.photos.map(({ id }) => id)).toEqual(photos.map(({ id }) => id));

    const edited = await owner.call('PATCH /cars/:id', { params: { id: car.id }, body: { nickname: null } });
    expect(edited).toEqual({ ...car, nickname: null, name: 'Volkswagen Golf GTI' });
  });

  test.each([
    [{ vin: 'WVWZZZAUZLW12345' }, 'vin'],
    [{ vin: 'WVWZZZAUZLW12345O' }, 'vin'],
    [{ year: 2029 }, 'year'],
    [{ stockHp: 0 }, 'stockHp'],
    [{ plate: ' - ' }, 'plate'],
    [{ purchaseDate: '2027-03-02' }, 'purchaseDate'],
  ])('%o is refused by name', async (wrong, field) => {
    const { owner } = await ownerWithCar();
    const { status, body } = await owner.send('POST /cars', { body: { ...GOLF, plate: 'ZZ 1', ...wrong } });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  test('one plate is in a garage once, however it is written, and other garages learn nothing', async () => {
    const { shop, owner } = await ownerWithCar({ plate: 'ab 123-cd' });
    const twin = await owner.send('POST /cars', { body: { ...GOLF, plate: 'AB123CD' } });
    expect([twin.status, twin.body.code]).toEqual([409, 'plate_taken']);

    const second = await shop.car(owner, { plate: 'TÖL-A 12' });
    expect(second.plate).toBe('TÖL-A 12');
    const renamed = await owner.send('PATCH /cars/:id', {
      params: { id: second.id },
      body: { plate: 'AB123CD' },
    });
    expect(renamed.status).toBe(409);

    const neighbour = await shop.customer();
    const theirs = await shop.car(neighbour, { plate: 'AB123CD' });
    expect((await neighbour.call('GET /cars')).items).toEqual([theirs]);
  });

  test("another customer's upload is a 404, and no car is made", async () => {
    const { shop, owner } = await ownerWithCar();
    const { url } = await uploadPhoto(await shop.customer());
    expect(
      (await owner.send('POST /cars', { body: { ...GOLF, plate: 'ZZ 1', photoUrls: [url] } })).status,
    ).toBe(404);
    expect((await owner.call('GET /cars')).items).toHaveLength(1);
  });
});

describe('power', () => {
  test('is stock, then each completed job; a loss counts, and stock moves only the first point', async () => {
    const { shop, owner, car, params, profile } = await ownerWithCar({ stockTorqueNm: 370 });
    await owner.call('PATCH /cars/:id', { params, body: { stockHp: 240 } });
    expect((await profile()).car.currentHp).toBe(240);

    const first = await shop.completedJob(owner, { hpAfter: 300, torqueNm: 450 }, { carId: car.id });
    const second = await shop.completedJob(owner, { hpAfter: 290 }, { carId: car.id });
    expect([first.hpBefore, second.hpBefore]).toEqual([240, 300]);
    await shop.startedJob(owner, { carId: car.id });
    await owner.call('PATCH /cars/:id', { params, body: { stockHp: 250 } });

    const { power, car: after } = await profile();
    expect(after.currentHp).toBe(290);
    expect(power.map(({ jobId, hp, torqueNm }) => [jobId, hp, torqueNm])).toEqual([
      [null, 250, 370],
      [first.id, 300, 450],
      [second.id, 290, null],
    ]);
  });

  test("an owner's entry changes no power, spend or tier", async () => {
    const { owner, params, profile } = await ownerWithCar();
    await owner.call('POST /cars/:id/service-book', {
      params,
      body: { date: '2027-02-01', title: 'Stage 3', costCents: 900_000 },
    });
    expect(await profile()).toMatchObject({
      car: { currentHp: 245, stage: 0 },
      power: [{ hp: 245 }],
      entries: [{ title: 'Stage 3' }],
    });
    expect(await owner.me()).toMatchObject({ lifetimeSpendCents: 0, tier: 'standard' });
  });
});

describe('the garage', () => {
  test('a card has the live job, else the soonest open booking', async () => {
    const { shop, owner, car, profile } = await ownerWithCar();
    const bookIn = async (days: number) =>
      shop.book(owner, { carId: car.id, slotId: (await shop.slot({ start: shop.inDays(days) })).id });
    await bookIn(9);
    const soonest = await bookIn(2);
    expect((await profile()).car.nextBooking).toMatchObject({
      id: soonest.id,
      start: soonest.start,
      jobId: null,
    });
    const { jobId } = await shop.startedJob(owner, { carId: car.id });
    expect((await profile()).car.nextBooking).toMatchObject({ status: 'in_progress', jobId });
  });

  test('there is always one default car', async () => {
    const { shop, owner, car } = await ownerWithCar();
    const [second, third] = [await shop.car(owner), await shop.car(owner)];
    const defaults = async () =>
      (await owner.call('GET /cars')).items.filter(({ isDefault }) => isDefault).map(({ id }) => id);
    expect(await defaults()).toEqual([car.id]);
    await owner.call('PATCH /cars/:id/default', { params: { id: third.id } });
    expect(await defaults()).toEqual([third.id]);
    await owner.call('PATCH /cars/:id/archive', { params: { id: third.id } });
    await owner.call('DELETE /cars/:id', { params: { id: car.id } });
    await owner.call('PATCH /cars/:id/restore', { params: { id: third.id } });
    expect(await defaults()).toEqual([second.id]);
  });

  test('profiles come in pages, each as its own route gives it', async () => {
    const { shop, owner, car, profile } = await ownerWithCar();
    await shop.completedJob(owner, {}, { carId: car.id });
    for (let count = 0; count < 20; count += 1) await shop.car(owner);
    const first = await owner.call('GET /car-profiles');
    const rest = await owner.call('GET /car-profiles', { query: { cursor: first.nextCursor! } });
    expect([first.items.length, rest.items.length, rest.nextCursor]).toEqual([20, 1, null]);
    expect(first.items[0]).toEqual(await profile());
  });
});

describe('leaving the garage', () => {
  test('an open booking blocks deleting, archiving and handing over', async () => {
    const { shop, owner, car, params } = await ownerWithCar();
    const booking = await shop.book(owner, { carId: car.id });
    for (const route of [
      'DELETE /cars/:id',
      'PATCH /cars/:id/archive',
      'POST /cars/:id/hand-over',
    ] as const) {
      expect(await owner.send(route, { params })).toMatchObject({
        status: 409,
        body: { code: 'open_booking' },
      });
    }
    await owner.call('PATCH /bookings/:id/cancel', { params: { id: booking.id } });
    expect((await owner.send('DELETE /cars/:id', { params })).status).toBe(204);
  });

  test("deleting keeps the workshop's jobs and the lifetime spend", async () => {
    const { shop, owner, car, params } = await ownerWithCar();
    const job = await shop.completedJob(owner, {}, { carId: car.id });
    await owner.call('DELETE /cars/:id', { params });
    expect((await owner.send('GET /cars/:id', { params })).status).toBe(404);
    expect(await shop.staff.call('GET /jobs/:id', { params: { id: job.id } })).toMatchObject({
      finalAmountCents: 50_000,
    });
    expect((await owner.me()).lifetimeSpendCents).toBe(50_000);
  });

  test('an archived car keeps its history, cannot be booked, and frees its plate', async () => {
    const { shop, owner, car, params, profile } = await ownerWithCar();
    await shop.completedJob(owner, {}, { carId: car.id });
    await owner.call('PATCH /cars/:id/archive', { params });
    expect((await owner.call('GET /cars')).items).toEqual([]);
    expect((await owner.call('GET /cars', { query: { archived: true } })).items).toMatchObject([
      { state: 'archived' },
    ]);
    expect((await profile()).power).toHaveLength(2);
    await expect(shop.book(owner, { carId: car.id })).rejects.toThrow('car_not_active');

    const successor = await shop.car(owner, { plate: car.plate });
    expect((await owner.send('PATCH /cars/:id/restore', { params })).body.code).toBe('plate_taken');
    await owner.call('DELETE /cars/:id', { params: { id: successor.id } });
    expect(await owner.call('PATCH /cars/:id/restore', { params })).toMatchObject({
      state: 'active',
      isDefault: true,
    });
  });
});
