import { applyAction } from '../bookings/changes';
import type { Actor } from '../bookings/history';
import { type BookingWithJob, titleOf } from '../bookings/queries';
import type { Context } from '../context';
import { newId } from '../database/columns';
import { getCar } from '../garage/cars';
import { conflict, found } from '../http/errors';
import { notify } from '../notices/notify';

export async function startJob(
  context: Context,
  booking: BookingWithJob,
  actor: Actor,
): Promise<BookingWithJob> {
  const started = await applyAction(context, booking, 'start', actor);
  const car = await getCar(context, found(booking.carId, 'Car'), booking.userId);
  const job = await context.db
    .insertInto('jobs')
    .values({
      id: newId(),
      bookingId: booking.id,
      carId: car.id,
      status: 'in_progress',
      hpBefore: car.currentHp,
      startedAt: context.now,
    })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!job)
    throw conflict('car_in_progress', 'This car already has a job in progress. Complete that one first');
  await notify(context, booking.userId, {
    kind: 'job',
    title: titleOf(booking),
    body: 'Work has started.',
    link: `/jobs/${job.id}`,
  });
  return { ...started, jobId: job.id };
}
