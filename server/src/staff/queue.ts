import type { Page } from '@tuning/core/api/fields';
import type { Parsed } from '@tuning/core/api/routes';
import type { Overview } from '@tuning/core/api/staff';
import type { StaffBooking } from '@tuning/core/api/staffBookings';
import { type BookingStatus, isOpen, OPEN_STATUSES } from '@tuning/core/bookingStates';
import { sql } from 'kysely';
import { selectBookings, toBooking } from '../bookings/queries';
import type { Context } from '../context';
import type { Millis } from '../database/columns';
import { mapPage, readPage } from '../database/paging';
import { findWorkshop } from '../workshop/profile';

interface Listing {
  statuses?: readonly BookingStatus[];
  customerId?: string;
  starting?: { from: Millis; until: Millis };
  direction: 'asc' | 'desc';
  cursor?: string;
  size?: number;
}

export async function listForStaff(context: Context, listing: Listing): Promise<Page<StaffBooking>> {
  const { statuses, customerId, starting, direction, cursor, size } = listing;
  let query = selectBookings(context)
    .innerJoin('users', 'users.id', 'bookings.userId')
    .select(['users.name as customerName', 'users.phone as customerPhone']);
  // As literals, or neither database could tell that the index of open bookings applies.
  if (statuses)
    query = query.where(
      'bookings.status',
      'in',
      statuses.map((status) => sql.lit(status)),
    );
  if (customerId) query = query.where('bookings.userId', '=', customerId);
  if (starting) query = query.where('start', '>=', starting.from).where('start', '<', starting.until);
  const page = await readPage(query, { by: ['start', 'bookings.id'], direction, cursor, size });
  return mapPage(page, (row) => ({ ...row, ...toBooking(context, row) }));
}

export function readQueue(
  context: Context,
  { status, customerId, cursor }: Parsed<'GET /staff/bookings', 'query'>,
): Promise<Page<StaffBooking>> {
  const byDefault = customerId ? undefined : OPEN_STATUSES;
  const statuses = status ? [status] : byDefault;
  return listForStaff(context, {
    statuses,
    customerId,
    cursor,
    direction: statuses?.every(isOpen) ? 'asc' : 'desc',
  });
}

export async function readOverview(context: Context): Promise<Overview> {
  const { db, zone, now } = context;
  const count = db.fn.countAll<number>().as('count');
  const open = await db
    .selectFrom('bookings')
    .select(['status', count])
    .where('status', 'in', OPEN_STATUSES)
    .groupBy('status')
    .execute();
  const quotes = await db
    .selectFrom('quotes')
    .select(count)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  const countOf = (status: BookingStatus): number => open.find((row) => row.status === status)?.count ?? 0;
  return {
    setUp: (await findWorkshop(context)) !== undefined,
    now: zone.iso(now),
    requested: countOf('requested'),
    confirmed: countOf('confirmed'),
    in_progress: countOf('in_progress'),
    pendingQuotes: quotes.count,
  };
}
