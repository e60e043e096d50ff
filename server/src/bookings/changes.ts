import { allowsAction, type BookingAction, type BookingStatus } from '@tuning/core/bookingStates';
import { formatMoment } from '@tuning/core/format';
import { leavesCancelNotice } from '@tuning/core/timeLimits';
import { postToWallet } from '../club/wallet';
import type { Context } from '../context';
import type { BookingRow } from '../database/tables/bookings';
import { conflict } from '../http/errors';
import { releasePlace, takePlace } from '../slots/places';
import { endWaiting } from '../waitlist/entries';
import { announce } from './announce';
import { refuseCarInSlot } from './create';
import { type Actor, recordEvent, SYSTEM } from './history';
import { type BookingWithJob, selectBookings } from './queries';

const OUTCOMES = {
  confirm: 'confirmed',
  reject: 'rejected',
  cancel: 'cancelled',
  start: 'in_progress',
  complete: 'completed',
} as const satisfies Partial<Record<BookingAction, BookingStatus>>;

function refuseUnlessAllowed(
  { now }: Context,
  booking: BookingRow,
  action: BookingAction,
  actor: Actor,
): void {
  if (!allowsAction(booking.status, action)) {
    throw conflict(
      'wrong_status',
      `You cannot ${action} a booking that is ${booking.status.replace('_', ' ')}`,
    );
  }
  if (actor.by === 'customer' && !leavesCancelNotice(booking.start, now)) {
    throw conflict(
      'too_late',
      'A booking can be changed only more than 24 hours ahead. Please call the workshop',
    );
  }
}

async function save(
  { db }: Context,
  booking: BookingWithJob,
  changes: Partial<BookingRow>,
): Promise<BookingWithJob> {
  await db.updateTable('bookings').set(changes).where('id', '=', booking.id).execute();
  return { ...booking, ...changes };
}

/** The one place where a booking's status changes by an action. */
export async function applyAction(
  context: Context,
  booking: BookingWithJob,
  action: keyof typeof OUTCOMES,
  actor: Actor,
  reason: string | null = null,
): Promise<BookingWithJob> {
  refuseUnlessAllowed(context, booking, action, actor);
  await recordEvent(context, booking.id, OUTCOMES[action], actor, reason);
  return save(context, booking, { status: OUTCOMES[action], reason });
}

export async function confirmBooking(
  context: Context,
  booking: BookingWithJob,
  actor: Actor,
): Promise<BookingWithJob> {
  const confirmed = await applyAction(context, booking, 'confirm', actor);
  await announce(context, confirmed, 'confirmed', actor);
  return confirmed;
}

/** Cancels or rejects, and gives back the place, the credits and the quote. */
export async function dropBooking(
  context: Context,
  booking: BookingWithJob,
  action: 'cancel' | 'reject',
  actor: Actor,
  reason: string | null = null,
): Promise<BookingWithJob> {
  const dropped = await applyAction(context, booking, action, actor, reason);
  const { id: refId, userId, creditsAppliedCents: amountCents, quoteId } = booking;
  await releasePlace(context, booking.slotId);
  await postToWallet(context, { userId, type: 'reversal', amountCents, refId });
  if (quoteId)
    await context.db.updateTable('quotes').set({ status: 'answered' }).where('id', '=', quoteId).execute();
  await announce(context, dropped, OUTCOMES[action], actor);
  return dropped;
}

/** Keeps price and credits. A customer's move needs confirming again; a move by staff keeps the status. */
export async function moveBooking(
  context: Context,
  booking: BookingWithJob,
  slotId: string,
  actor: Actor,
): Promise<BookingWithJob> {
  refuseUnlessAllowed(context, booking, 'move', actor);
  await refuseCarInSlot(context, booking.carId, slotId);
  const { start } = await takePlace(context, slotId, actor.by === 'staff');
  const status = actor.by === 'customer' ? 'requested' : booking.status;
  const moved = await save(context, booking, { slotId, start, status, remindedAt: null });
  await endWaiting(context, booking.userId, start);
  await releasePlace(context, booking.slotId);
  await recordEvent(context, booking.id, 'moved', actor, formatMoment(context.zone.iso(booking.start)));
  await announce(context, moved, 'moved', actor);
  return moved;
}

export async function rejectUnansweredRequests(context: Context): Promise<void> {
  const { zone, now } = context;
  const overdue = await selectBookings(context)
    .where('bookings.status', '=', 'requested')
    .where('start', '<', zone.startOf(zone.dayOf(now)))
    .execute();
  for (const booking of overdue) {
    await dropBooking(context, booking, 'reject', SYSTEM, 'The workshop did not answer in time');
  }
}
