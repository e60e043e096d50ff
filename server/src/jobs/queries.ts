import type { Correction, Job, JobLine } from '@tuning/core/api/jobs';
import { type Price, priceWork } from '@tuning/core/pricing';
import { titleOf } from '../bookings/queries';
import type { Context, UserContext } from '../context';
import type { BookingRow } from '../database/tables/bookings';
import type { JobRow } from '../database/tables/jobs';
import { attachmentsOf } from '../media/attachments';
import { reviewOf } from '../reviews/reviews';
import { getReadableJob, type ReadableJob } from './access';
import { updatesOf } from './updates';

export const linesOf = ({ lines }: JobRow): JobLine[] => JSON.parse(lines ?? '[]') as JobLine[];

function billOf(job: JobRow, { discountPct }: BookingRow): Price | null {
  if (job.workCents === null) return null;
  return priceWork({
    workCents: job.workCents,
    discountPct,
    referralCents: job.referralDiscountCents ?? 0,
    creditsCents: job.creditsUsedCents ?? 0,
  });
}

async function correctionsOf({ db, zone }: Context, jobId: string): Promise<Correction[]> {
  const rows = await db
    .selectFrom('jobCorrections')
    .innerJoin('users', 'users.id', 'jobCorrections.authorId')
    .selectAll('jobCorrections')
    .select('users.name as authorName')
    .where('jobId', '=', jobId)
    .orderBy('jobCorrections.createdAt')
    .orderBy('jobCorrections.id')
    .execute();
  return rows.map((row) => ({
    ...row,
    changes: JSON.parse(row.changes) as Correction['changes'],
    createdAt: zone.iso(row.createdAt),
  }));
}

/** Names each field that it gives, so that a new column never reaches a later owner by accident. */
function reducedJob({ zone }: Context, { job, booking, inheritedIn }: ReadableJob): Job {
  const { id, status, hpBefore, hpAfter, torqueNm, odometerKm, workDone } = job;
  return {
    id,
    status,
    hpBefore,
    hpAfter,
    torqueNm,
    odometerKm,
    workDone,
    title: titleOf(booking),
    serviceName: booking.serviceName,
    carName: booking.carName,
    carId: inheritedIn,
    completedAt: zone.isoOrNull(job.completedAt),
    reduced: true,
    bookingId: null,
    advice: null,
    photos: [],
    lines: [],
    discountPct: null,
    finalAmountCents: null,
    bill: null,
    updates: [],
    corrections: [],
    review: null,
    reviewable: false,
    startedAt: null,
  };
}

export async function showJob(context: UserContext, id: string): Promise<Job> {
  const readable = await getReadableJob(context, id);
  const reduced = reducedJob(context, readable);
  if (readable.inheritedIn) return reduced;

  const { job, booking } = readable;
  const review = await reviewOf(context, id);
  return {
    ...reduced,
    reduced: false,
    bookingId: booking.id,
    carId: job.carId,
    advice: job.advice,
    photos: await attachmentsOf(context, 'jobId', id),
    lines: linesOf(job),
    discountPct: booking.discountPct,
    finalAmountCents: job.finalAmountCents,
    bill: billOf(job, booking),
    updates: await updatesOf(context, id),
    corrections: await correctionsOf(context, id),
    review,
    reviewable: job.status === 'completed' && !review && booking.userId === context.user.id,
    startedAt: context.zone.iso(job.startedAt),
  };
}
