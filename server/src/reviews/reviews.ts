import type { Page } from '@tuning/core/api/fields';
import type { NewReview, Review, StaffReview } from '@tuning/core/api/reviews';
import { titleOf } from '../bookings/queries';
import type { Context, UserContext } from '../context';
import { newId } from '../database/columns';
import { mapPage, readPage } from '../database/paging';
import type { ReviewRow } from '../database/tables/jobs';
import { conflict, notFound } from '../http/errors';
import { getJobWithBooking } from '../jobs/access';

const toReview = ({ zone }: Context, row: ReviewRow): Review => ({
  ...row,
  createdAt: zone.iso(row.createdAt),
});

export async function reviewOf(context: Context, jobId: string): Promise<Review | null> {
  const row = await context.db
    .selectFrom('reviews')
    .selectAll()
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  return row ? toReview(context, row) : null;
}

export async function leaveReview(
  context: UserContext,
  { jobId, stars, text = null }: NewReview,
): Promise<Review> {
  const { db, user, now } = context;
  const { job, booking } = await getJobWithBooking(context, jobId);
  if (booking.userId !== user.id) throw notFound('Job');
  if (job.status !== 'completed')
    throw conflict('job_not_completed', 'A job can be reviewed once it is completed');
  if (await reviewOf(context, jobId))
    throw conflict('already_reviewed', 'You have reviewed this job already');
  const review = { id: newId(), userId: user.id, jobId, stars, text, createdAt: now };
  await db.insertInto('reviews').values(review).execute();
  return toReview(context, review);
}

export async function listReviews(context: Context, cursor?: string): Promise<Page<StaffReview>> {
  const query = context.db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .innerJoin('jobs', 'jobs.id', 'reviews.jobId')
    .innerJoin('bookings', 'bookings.id', 'jobs.bookingId')
    .selectAll('reviews')
    .select(['users.name as customerName', 'bookings.serviceName', 'bookings.carName']);
  const page = await readPage(query, { by: ['reviews.createdAt', 'reviews.id'], direction: 'desc', cursor });
  return mapPage(page, (row) => ({
    ...toReview(context, row),
    customerName: row.customerName,
    jobTitle: titleOf(row),
  }));
}
