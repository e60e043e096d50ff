import { describe, expect, test } from 'vitest';
import { ownerWithCar } from './support/garage';

describe('the build sheet', () => {
  test("staff update it with a job, and an owner changes only the owner's parts", async () => {
    const { shop, owner, car, params, profile } = await ownerWithCar();
    const own = await owner.call('POST /cars/:id/parts', { params, body: { name: 'Coilovers' } });
    const build = {
      stage: 2,
      mapVersion: 'v2.1',
      requiredFuel: '98 RON',
      fittedParts: ['Downpipe', 'Intake'],
    };
    await shop.completedJob(owner, { build }, { carId: car.id });
    const [, downpipe, intake] = (await profile()).build.parts;
    await shop.completedJob(owner, { build: { stage: 2, removedPartIds: [intake!.id] } }, { carId: car.id });

    await owner.call('PUT /cars/:id/parts/:partId', {
      params: { ...params, partId: own.id },
      body: { name: 'Springs' },
    });
    expect(
      (await owner.send('DELETE /cars/:id/parts/:partId', { params: { ...params, partId: downpipe!.id } }))
        .status,
    ).toBe(403);
    expect((await profile()).build).toMatchObject({
      stage: 2,
      mapVersion: 'v2.1',
      requiredFuel: '98 RON',
      parts: [
        { name: 'Springs', source: 'owner' },
        { name: 'Downpipe', source: 'workshop', fittedOn: '2027-03-01' },
      ],
    });
  });
});

describe('mileage', () => {
  test('11 January at 50,123 km, then 10 January at 50,122 km, leaves 50,123 km', async () => {
    const { owner, params, profile } = await ownerWithCar();
    await owner.call('POST /cars/:id/service-book', {
      params,
      body: { date: '2027-01-11', title: 'Oil', odometerKm: 50_123 },
    });
    await owner.call('POST /cars/:id/service-book', {
      params,
      body: { date: '2027-01-10', title: 'Tyres', odometerKm: 50_122 },
    });
    expect((await profile()).car.odometerKm).toBe(50_123);
  });

  test('the history joins jobs, entries and readings; one out of order is named, and still saved', async () => {
    const { shop, owner, car, params, profile } = await ownerWithCar();
    const entry = await owner.call('POST /cars/:id/service-book', {
      params,
      body: { date: '2027-01-11', title: 'Oil', odometerKm: 50_000 },
    });
    await shop.completedJob(owner, { odometerKm: 52_000 }, { carId: car.id });
    const check = async (odometerKm: number, entryId?: string) =>
      (
        await owner.call('GET /cars/:id/odometer/check', {
          params,
          query: { date: '2027-02-01', odometerKm, entryId },
        })
      ).contradiction?.source;
    expect([
      await check(49_000),
      await check(51_000),
      await check(53_000),
      await check(49_000, entry.id),
    ]).toEqual(['entry', undefined, 'job', undefined]);

    for (const odometerKm of [530_000, 53_000])
      await owner.call('POST /cars/:id/odometer', { params, body: { date: '2027-02-01', odometerKm } });
    const { items } = await owner.call('GET /cars/:id/odometer', { params });
    expect(items.map(({ source, odometerKm }) => [source, odometerKm])).toEqual([
      ['job', 52_000],
      ['reading', 53_000],
      ['entry', 50_000],
    ]);
    expect((await profile()).car.odometerKm).toBe(52_000);
  });

  test('removing the latest reading brings back the one before', async () => {
    const { owner, params, profile } = await ownerWithCar({ odometerKm: 640_250 });
    await owner.call('POST /cars/:id/odometer', { params, body: { date: '2027-02-01', odometerKm: 64_000 } });
    const [slip] = (await owner.call('GET /cars/:id/odometer', { params })).items;
    await owner.call('DELETE /cars/:id/odometer/:readingId', { params: { ...params, readingId: slip!.id } });
    expect((await profile()).car.odometerKm).toBe(64_000);
  });
});
