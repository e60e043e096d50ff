import type { Booking, BookingDetail } from '@tuning/core/api/bookings';
import { allowsAction } from '@tuning/core/bookingStates';
import { readyBy } from '@tuning/core/openingHours';
import { priceWork } from '@tuning/core/pricing';
import { cancelDeadline, leavesCancelNotice } from '@tuning/core/timeLimits';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { BookingRow } from '../database/tables/bookings';
import type { JobRow } from '../database/tables/jobs';
import type { Tables } from '../database/types';
import { found } from '../http/errors';
import { attachmentsOf } from '../media/attachments';
import { readProfile } from '../workshop/profile';
import { historyOf } from './history';

export interface BookingWithJob extends BookingRow {
  jobId: string | null;
  billedCents: number | null;
}

type BookingQuery = SelectQueryBuilder<
  Omit<Tables, 'jobs'> & { jobs: Nullable<JobRow> },
  'bookings' | 'jobs',
  BookingWithJob
>;

export function selectBookings({ db }: Context): BookingQuery {
  return db
    .selectFrom('bookings')
    .leftJoin('jobs', 'jobs.bookingId', 'bookings.id')
    .selectAll('bookings')
    .select(['jobs.id as jobId', 'jobs.finalAmountCents as billedCents']);
}

/** Any customer's booking: for staff, and for the server's own work. */
export async function getBooking(context: Context, id: string): Promise<BookingWithJob> {
  return found(await selectBookings(context).where('bookings.id', '=', id).executeTakeFirst(), 'Booking');
}

export async function getOwnBooking(context: Context, id: string, userId: string): Promise<BookingWithJob> {
  const booking = await getBooking(context, id);
  return found(booking.userId === userId ? booking : null, 'Booking');
}

/** A job's title: its service and its car. */
export const titleOf = ({ serviceName, carName }: Pick<BookingRow, 'serviceName' | 'carName'>): string =>
  `${serviceName} · ${carName}`;

export function toBooking({ zone, now }: Context, row: BookingWithJob): Booking {
  const { workCents, discountPct, creditsAppliedCents: creditsCents } = row;
  return {
    ...row,
    start: zone.iso(row.start),
    rejectReason: row.status === 'rejected' ? row.reason : null,
    cancelReason: row.status === 'cancelled' ? row.reason : null,
    price: priceWork({ workCents, discountPct, creditsCents }),
    cancelDeadline: zone.iso(cancelDeadline(row.start)),
    changeable: allowsAction(row.status, 'cancel') && leavesCancelNotice(row.start, now),
    createdAt: zone.iso(row.createdAt),
  };
}

export async function toBookingDetail(
  context: Context,
  row: BookingWithJob,
  forStaff: boolean,
): Promise<BookingDetail> {
  const booking = toBooking(context, row);
  return {
    ...booking,
    readyBy: readyBy(booking.start, row.durationHours, await readProfile(context)),
    photos: await attachmentsOf(context, 'bookingId', row.id),
    history: await historyOf(context, row.id, forStaff),
  };
}
