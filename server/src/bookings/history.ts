import type { BookingEvent, BookingEventKind } from '@tuning/core/api/bookings';
import type { Context } from '../context';
import { newId } from '../database/columns';
import { insertRow } from '../database/rows';
import type { BookingEventRow } from '../database/tables/bookings';

/** Who changes a booking. It decides which limits apply, and who is told. */
export type Actor = Pick<BookingEventRow, 'by' | 'actorId'>;

export const asCustomer = ({ id }: { id: string }): Actor => ({ by: 'customer', actorId: id });
export const asStaff = ({ id }: { id: string }): Actor => ({ by: 'staff', actorId: id });
export const SYSTEM: Actor = { by: 'system', actorId: null };

export async function recordEvent(
  { db, now }: Context,
  bookingId: string,
  kind: BookingEventKind,
  actor: Actor,
  detail: string | null = null,
): Promise<void> {
  await insertRow(db, 'bookingEvents', { id: newId(), bookingId, kind, ...actor, detail, createdAt: now });
}

export async function historyOf(
  { db, zone }: Context,
  bookingId: string,
  forStaff: boolean,
): Promise<BookingEvent[]> {
  const rows = await db
    .selectFrom('bookingEvents')
    .leftJoin('users', 'users.id', 'bookingEvents.actorId')
    .selectAll('bookingEvents')
    .select('users.name')
    .where('bookingId', '=', bookingId)
    .orderBy('bookingEvents.createdAt')
    .orderBy('bookingEvents.id')
    .execute();
  return rows.map((row) => ({
    ...row,
    byName: (forStaff && row.by === 'staff' && row.name) || null,
    createdAt: zone.iso(row.createdAt),
  }));
}
