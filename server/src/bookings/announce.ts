import { formatMoment } from '@tuning/core/format';
import { getUser } from '../accounts/users';
import type { Context } from '../context';
import type { UserRow } from '../database/tables/accounts';
import type { BookingRow } from '../database/tables/bookings';
import { notifyAndMail, notifyStaff } from '../notices/notify';
import { calendarFileOf } from './calendarFile';
import type { Actor } from './history';
import { titleOf } from './queries';

const TITLES = {
  requested: 'New booking request',
  confirmed: 'Booking confirmed',
  rejected: 'Booking rejected',
  cancelled: 'Booking cancelled',
  moved: 'Booking moved',
};

export function describeBooking({ zone }: Context, booking: BookingRow): string {
  return `${titleOf(booking)}, ${formatMoment(zone.iso(booking.start))}`;
}

/** Staff hear of what a customer does. The customer hears of everything but their own request. */
export async function announce(
  context: Context,
  booking: BookingRow,
  change: keyof typeof TITLES,
  actor: Actor,
  customer?: UserRow,
): Promise<void> {
  const message = { kind: 'booking', title: TITLES[change] } as const;
  const summary = describeBooking(context, booking);
  if (actor.by === 'customer') {
    const { name } = customer ?? (await getUser(context, booking.userId));
    const link = `/staff/bookings/${booking.id}`;
    await notifyStaff(context, booking.userId, { ...message, body: `${name}: ${summary}`, link });
    if (change === 'requested') return;
  }
  const body = booking.reason ? `${summary}. Reason: ${booking.reason}` : summary;
  const notice = { ...message, body, link: `/bookings/${booking.id}` };
  await notifyAndMail(context, booking.userId, notice, [await calendarFileOf(context, booking)]);
}
