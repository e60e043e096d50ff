import type { CompletionTerms } from '@tuning/core/api/jobs';
import { addDays } from '@tuning/core/days';
import { STAGE_OF_CATEGORY } from '@tuning/core/entryKinds';
import type { Mileage } from '@tuning/core/odometer';
import { getUser } from '../accounts/users';
import type { Context } from '../context';
import { readBuildSheet } from '../garage/buildSheet';
import { findContradiction } from '../garage/odometer';
import { getJob, getJobWithBooking } from './access';
import { billingTerms } from './settle';

export async function completionTerms(context: Context, id: string): Promise<CompletionTerms> {
  const { job, booking } = await getJobWithBooking(context, id);
  const terms = billingTerms({ job, booking }, await getUser(context, booking.userId));
  const car = await context.db
    .selectFrom('cars')
    .select(['id', 'odometerKm'])
    .where('id', '=', job.carId)
    .where('state', '=', 'active')
    .executeTakeFirst();
  if (!car) return { ...terms, build: null, lastOdometerKm: null };

  const build = await readBuildSheet(context, car.id);
  const newStage = job.status === 'in_progress' ? STAGE_OF_CATEGORY[booking.category] : undefined;
  return { ...terms, build: { ...build, stage: newStage ?? build.stage }, lastOdometerKm: car.odometerKm };
}

export async function contradictionTo(
  context: Context,
  id: string,
  odometerKm: number,
): Promise<Mileage | null> {
  const { zone, now } = context;
  const { carId, completedAt } = await getJob(context, id);
  if (carId === null) return null;
  // A job that ends now comes after every reading so far, today's too.
  const date = completedAt === null ? addDays(zone.dayOf(now), 1) : zone.dayOf(completedAt);
  return findContradiction(context, carId, { date, odometerKm });
}
