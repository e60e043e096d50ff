import type { Completion, Job } from '@tuning/core/api/jobs';
import { KIND_OF_CATEGORY, STAGE_OF_CATEGORY } from '@tuning/core/entryKinds';
import { formatMoney } from '@tuning/core/format';
import { foldText } from '@tuning/core/text';
import { applyAction } from '../bookings/changes';
import { asStaff } from '../bookings/history';
import { getBooking, titleOf } from '../bookings/queries';
import type { Context, UserContext } from '../context';
import { newId } from '../database/columns';
import type { BookingRow } from '../database/tables/bookings';
import type { JobRow } from '../database/tables/jobs';
import { refreshCar } from '../garage/refreshCar';
import { notifyAndMail } from '../notices/notify';
import { getJob, toJob } from './queries';
import { settleBill } from './settle';

async function writeIntoHistory(context: Context, job: JobRow, booking: BookingRow): Promise<void> {
  const { db, zone, now } = context;
  const { carId } = job;
  // The customer deleted their account while the job ran.
  if (carId === null) return;
  await db
    .insertInto('bookEntries')
    .values({
      id: newId(),
      carId,
      jobId: job.id,
      inherited: 0,
      date: zone.dayOf(now),
      kind: KIND_OF_CATEGORY[booking.category],
      title: booking.serviceName,
      odometerKm: job.odometerKm,
      costCents: job.finalAmountCents,
      searchText: foldText(booking.serviceName),
      createdAt: now,
    })
    .execute();
  const stage = STAGE_OF_CATEGORY[booking.category];
  if (stage) await db.updateTable('cars').set({ stage }).where('id', '=', carId).execute();
  await refreshCar(context, carId);
}

export async function completeJob(context: UserContext, id: string, completion: Completion): Promise<Job> {
  const running = await getJob(context, id);
  const booking = await applyAction(
    context,
    await getBooking(context, running.bookingId),
    'complete',
    asStaff(context.user),
  );
  const bill = await settleBill(context, running, booking, completion);
  const job = await context.db
    .updateTable('jobs')
    .set({
      status: 'completed',
      hpAfter: completion.hpAfter,
      odometerKm: completion.odometerKm,
      completedAt: context.now,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await writeIntoHistory(context, job, booking);
  await notifyAndMail(context, booking.userId, {
    kind: 'job',
    title: titleOf(booking),
    body: `Your car is ready. Due at the workshop: ${formatMoney(bill.dueCents)}.`,
    link: `/jobs/${id}`,
  });
  return toJob(context, job, booking);
}
