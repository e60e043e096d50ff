import { getUser } from '../accounts/users';
import { getBooking } from '../bookings/queries';
import type { Context, UserContext } from '../context';
import { findRow } from '../database/rows';
import type { BookingRow } from '../database/tables/bookings';
import type { JobRow } from '../database/tables/jobs';
import { makeAndModel } from '../garage/cars';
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
  return found(await findRow(db, 'jobs', id), 'Job');
}

export async function getJobWithBooking(context: Context, id: string): Promise<JobWithBooking> {
  const job = await getJob(context, id);
  return { job, booking: await getBooking(context, job.bookingId) };
}

/** Its customer has deleted their account, so it keeps figures and takes no text or pictures. */
export async function isAnonymous(context: Context, booking: BookingRow): Promise<boolean> {
  return (await getUser(context, booking.userId)).deletedAt !== null;
}

/** For its customer, for staff, and for a later owner of the car. Anyone else gets a 404. */
export async function getReadableJob(context: UserContext, id: string): Promise<ReadableJob> {
  const { db, user } = context;
  const { job, booking } = await getJobWithBooking(context, id);
  if (booking.userId === user.id || user.isStaff) return { job, booking, inheritedIn: null };
  const entry = await db
    .selectFrom('bookEntries')
    .innerJoin('cars', 'cars.id', 'bookEntries.carId')
    .select(['carId', 'make', 'model'])
    .where('jobId', '=', id)
    .where('inherited', '=', 1)
    .where('ownerId', '=', user.id)
    .executeTakeFirst();
  const car = found(entry, 'Job');
  // The booking's name for the car goes when the seller deletes their account.
  return { job, booking: { ...booking, carName: makeAndModel(car) }, inheritedIn: car.carId };
}
