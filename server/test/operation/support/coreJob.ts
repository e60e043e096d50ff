import { DAY_MS } from '@tuning/core/timeLimits';
import { expect } from 'vitest';
import type { Client } from '../../support/client';
import { uploadPhoto } from '../../support/media';

/** From an empty garage to a job in the service book, with a photo on the way. */
export async function runCoreJob(customer: Client, staff: Client) {
  const item = await staff.call('POST /staff/price-items', {
    body: {
      name: 'Trial tune',
      category: 'stage1',
      priceFromCents: 50_000,
      durationHours: 4,
      bookable: true,
      active: true,
    },
  });
  const start = new Date(Date.now() + 3 * DAY_MS).toISOString();
  const slot = await staff.call('POST /staff/slots', { body: { start, durationHours: 1, capacity: 1 } });
  const car = await customer.call('POST /cars', {
    body: { make: 'Audi', model: 'S3', year: 2021, plate: 'ZX 987 QW', fuel: 'petrol', stockHp: 310 },
  });
  const photo = await uploadPhoto(customer);
  const params = await customer.call('POST /bookings', {
    body: {
      carId: car.id,
      priceItemId: item.id,
      slotId: slot.id,
      note: 'It rattles when cold',
      photoUrls: [photo.url],
    },
  });
  await staff.call('PATCH /staff/bookings/:id/confirm', { params });
  const { jobId } = await staff.call('PATCH /staff/bookings/:id/start', { params });
  await staff.call('PATCH /staff/jobs/:id/complete', {
    params: { id: jobId! },
    body: { workCents: 50_000, hpAfter: 370 },
  });

  expect(await customer.call('GET /cars/:id', { params: car })).toMatchObject({ currentHp: 370 });
  expect((await customer.call('GET /cars/:id/service-book', { params: car })).items).toMatchObject([
    { jobId, costCents: 50_000 },
  ]);
  expect((await fetch(photo.thumbUrl)).headers.get('content-type')).toBe('image/jpeg');
  return { car, photo };
}
