import { getBooking } from '../bookings/queries';
import type { Context, UserContext } from '../context';
import type { BookingRow } from '../database/tables/bookings';
import type { JobRow } from '../database/tables/jobs';
import { found } from '../http/errors';

export interface JobWithBooking {
  job: JobRow;
  booking: BookingRow;
}

export interface ReadableJob extends JobWithBooking {
  /** Set for a later owner: their car, whose book lists the job. */
  inheritedIn: string | null;
}

/** Any customer's job: for staff, and for the server's own work. */
export async function getJob({ db }: Context, id: string): Promise<JobRow> {
  return found(await db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst(), 'Job');
}

export async function getJobWithBooking(context: Context, id: string): Promise<JobWithBooking> {
  const job = await getJob(context, id);
  return { job, booking: await getBooking(context, job.bookingId) };
}

/** For its customer, for staff, and for a later owner of the car. Anyone else gets a 404. */
export async function getReadableJob(context: UserContext, id: string): Promise<ReadableJob> {
  const { db, user } = context;
  const { job, booking } = await getJobWithBooking(context, id);
  if (booking.userId === user.id || user.isStaff) return { job, booking, inheritedIn: null };
  const entry = await db
    .selectFrom('bookEntries')
    .innerJoin('cars', 'cars.id', 'bookEntries.carId')
    .select('carId')
    .where('jobId', '=', id)
    .where('inherited', '=', 1)
    .where('ownerId', '=', user.id)
    .executeTakeFirst();
  return { job, booking, inheritedIn: found(entry, 'Job').carId };
}
