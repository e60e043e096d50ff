import { randomUUID } from 'node:crypto';
import type { RouteKey, RouteResponse } from '@tuning/core/api/routes';
import type { Client, Sent } from '../client';
import { uploadPhoto } from '../media';
import type { Shop } from '../shop';
import { sampleOf, shapeOf } from './samples';

/** In every text that the scene writes about its customer. The phone and the VIN cannot hold it. */
export const MARK = 'zqxmark';
export const PHONE = '+39 5550199871';
export const MARKS = new RegExp(`${MARK}|5550199871|WVWZZZ1KZAW987654`, 'i');

export const FILES: Partial<Record<RouteKey, string>> = {
  'POST /cars/:id/service-book/import': `Date,Title,Notes\n2025-05-01,${MARK},${MARK}\n`,
  'PUT /staff/jobs/:id/dyno/:run': 'RPM,Power (hp)\n2000,100\n3000,160\n4000,220\n5000,260\n6000,280\n',
};

/** A customer who has used every part of the app, through the real routes and under idempotency keys. */
export async function setFullScene(shop: Shop) {
  const { staff } = shop;
  const email = `${MARK}@example.com`;
  const inviter = await shop.customer();
  const owner = await shop.customer({ email, name: MARK, referralCode: inviter.user.referralCode });
  await shop.earnCredits(owner);
  const used = new Set<RouteKey>(['POST /auth/register']);
  const priceItemId = (await shop.service()).id;
  const day = shop.inDays(4).slice(0, 10);
  /** Fields that take something other than free text, by name. */
  const known: Record<string, unknown> = {
    priceItemId,
    day,
    email,
    phone: PHONE,
    vin: 'WVWZZZ1KZAW987654',
    year: 2020,
    dueDate: day,
    start: shop.inDays(6),
    workCents: 50_000,
    amountCents: 50_000,
    hpAfter: 300,
    quoteId: undefined,
    customerId: owner.user.id,
  };

  /** Sends every field that the route takes, with the mark in each text, and a new photo where one can go. */
  async function fill<K extends RouteKey>(
    client: Client,
    key: K,
    params = {},
    given = {},
  ): Promise<RouteResponse<K>> {
    used.add(key);
    const shape = shapeOf(key, 'body');
    const takesPhoto = ['photoUrls', 'media'].some(
      (field) => shape?.properties?.[field] && !(field in given),
    );
    const { url } = takesPhoto ? await uploadPhoto(client) : { url: '' };
    const body = shape && sampleOf(shape, { ...known, url, photoUrls: [url], ...given }, MARK);
    const files = FILES[key] && { file: FILES[key] };
    return client.call(key, {
      params,
      body,
      files,
      headers: { 'idempotency-key': randomUUID() },
    } as unknown as Sent<K>);
  }
  const newSlot = async (days = 3) => ({ slotId: (await shop.slot({ start: shop.inDays(days) })).id });
  const book = async (given = {}) => fill(owner, 'POST /bookings', {}, { ...(await newSlot()), ...given });
  async function startJob() {
    const booking = await book();
    await fill(staff, 'PATCH /staff/bookings/:id/confirm', booking);
    const job = { id: (await fill(staff, 'PATCH /staff/bookings/:id/start', booking)).jobId! };
    await fill(staff, 'POST /staff/jobs/:id/updates', job);
    return job;
  }

  await fill(owner, 'PATCH /me');
  const car = await fill(owner, 'POST /cars');
  known.carId = car.id;
  await fill(owner, 'PATCH /cars/:id', car);
  const spareCar = await fill(staff, 'POST /staff/customers/:id/cars', owner.user, { plate: `${MARK}2` });
  const onCar = async (table: 'carParts' | 'dueItems' | 'odometerReadings') =>
    (await shop.db.selectFrom(table).select('id').where('carId', '=', car.id).executeTakeFirstOrThrow()).id;
  await fill(owner, 'POST /cars/:id/parts', car);
  await fill(owner, 'POST /cars/:id/due-items', car, { title: `${MARK} oil` });
  const entryId = (await fill(owner, 'POST /cars/:id/service-book', car)).id;
  const parts = {
    partId: await onCar('carParts'),
    itemId: await onCar('dueItems'),
    readingId: await onCar('odometerReadings'),
    entryId,
  };
  await fill(owner, 'PUT /cars/:id/parts/:partId', { ...car, ...parts });
  await fill(owner, 'PUT /cars/:id/due-items/:itemId', { ...car, ...parts }, { title: `${MARK} oil` });
  await fill(owner, 'PATCH /cars/:id/service-book/:entryId', { ...car, ...parts });
  await fill(owner, 'POST /cars/:id/service-book/import', car);
  await fill(owner, 'POST /cars/:id/hand-over', spareCar);

  const job = await startJob();
  await fill(staff, 'PATCH /staff/jobs/:id/complete', job);
  await fill(staff, 'PATCH /staff/jobs/:id/correct', job, { hpAfter: 310, photoUrls: undefined });
  await fill(staff, 'PUT /staff/jobs/:id/dyno/:run', { ...job, run: 'after' });
  await fill(owner, 'POST /reviews', {}, { jobId: job.id });
  const runningJob = await startJob();
  const quote = await fill(owner, 'POST /quotes');
  await fill(staff, 'PATCH /staff/quotes/:id/reply', quote, { priceCents: 90_000, revise: false });
  await fill(staff, 'PATCH /staff/bookings/:id/reject', await book());
  await fill(staff, 'PATCH /staff/bookings/:id/cancel', await book());
  await fill(staff, 'POST /staff/bookings', {}, await newSlot(1));
  const booking = await book({ creditsAppliedCents: 1000 });
  const closed = shop.inDays(9).slice(0, 10);
  await shop.book(inviter, { slotId: (await shop.slot({ start: shop.inDays(4), capacity: 1 })).id });
  const waiting = await fill(owner, 'POST /waitlist');
  await staff.call('POST /staff/closures', { body: { from: closed, to: closed, reason: 'Stocktaking' } });
  const trackDay = await staff.call('POST /staff/track-days', {
    body: {
      title: 'Spring day',
      circuit: 'Monza',
      date: shop.inDays(30),
      placesTotal: 10,
      priceCents: 20_000,
    },
  });
  await fill(owner, 'PUT /track-days/:id/interest', trackDay);
  const photo = await uploadPhoto(owner);

  return {
    owner,
    inviter,
    known,
    used,
    car,
    parts,
    job,
    runningJob,
    quote,
    booking,
    waiting,
    trackDay,
    photo,
  };
}

export type Scene = Awaited<ReturnType<typeof setFullScene>>;
