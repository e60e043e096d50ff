import type { Job } from '@tuning/core/api/jobs';
import { type Price, priceWork } from '@tuning/core/pricing';
import { titleOf } from '../bookings/queries';
import type { Context } from '../context';
import type { BookingRow } from '../database/tables/bookings';
import type { JobRow } from '../database/tables/jobs';
import { found } from '../http/errors';

export async function getJob({ db }: Context, id: string): Promise<JobRow> {
  return found(await db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst(), 'Job');
}

export function billOf(job: JobRow, { discountPct }: BookingRow): Price | null {
  if (job.workCents === null) return null;
  return priceWork({
    workCents: job.workCents,
    discountPct,
    referralCents: job.referralDiscountCents ?? 0,
    creditsCents: job.creditsUsedCents ?? 0,
  });
}

export function toJob({ zone }: Context, job: JobRow, booking: BookingRow): Job {
  return {
    ...job,
    title: titleOf(booking),
    bill: billOf(job, booking),
    startedAt: zone.iso(job.startedAt),
    completedAt: zone.isoOrNull(job.completedAt),
  };
}
