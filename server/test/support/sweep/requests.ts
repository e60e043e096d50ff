import type { RouteKey } from '@tuning/core/api/routes';
import type { Sent } from '../client';
import { sampleOf, shapeOf, specOf } from './samples';
import { FILES, type Scene } from './scene';

/** The record that `:id` names, by the path's segment before it. */
function recordOf(
  key: RouteKey,
  { owner, car, job, quote, booking, waiting, trackDay, photo, known }: Scene,
) {
  const ids: Record<string, unknown> = {
    cars: car.id,
    bookings: booking.id,
    jobs: job.id,
    quotes: quote.id,
    uploads: photo.id,
    waitlist: waiting.id,
    'track-days': trackDay.id,
    slots: booking.slotId,
    'price-items': known.priceItemId,
    customers: owner.user.id,
    team: owner.user.id,
  };
  const kind = /([\w-]+)\/:id/.exec(key)?.[1];
  if (kind && !ids[kind])
    throw new Error(`Add a record for ${key} to the scene, so that the sweeps reach it`);
  return kind && ids[kind];
}

/** A well-formed request to any route, which names the records of the scene's customer unless `given` names others. */
export function requestFor(key: RouteKey, scene: Scene, given: Record<string, unknown> = {}) {
  const { known, parts, photo, job, quote, booking } = scene;
  const values = {
    ...known,
    ...parts,
    email: 'someone@example.com',
    phone: null,
    vin: null,
    jobId: job.id,
    quoteId: quote.id,
    slotId: booking.slotId,
    url: photo.url,
    photoUrls: [photo.url],
    ...given,
  };
  const [body, query] = (['body', 'query'] as const).map((part) => {
    const shape = shapeOf(key, part);
    return shape && (sampleOf(shape, values, 'sample') as Record<string, unknown>);
  });
  const params = {
    ...parts,
    id: recordOf(key, scene),
    run: 'after',
    name: new URL(photo.url).pathname.split('/').at(-1),
    ...given,
  };
  const files = specOf(key).multipart && { file: FILES[key] ?? 'not a photo' };
  return { params, query, body, files };
}

export const asSent = (request: object) => request as Sent<RouteKey>;
