import {
  type Closure,
  type DayRange,
  type HitBooking,
  MAX_CLOSURE_BOOKINGS,
  type NewClosure,
} from '@tuning/core/api/closures';
import type { StaffBooking } from '@tuning/core/api/staffBookings';
import { UPCOMING_STATUSES } from '@tuning/core/bookingStates';
import { addDays, daysBetween } from '@tuning/core/days';
import { formatWeekday } from '@tuning/core/format';
import { dropBooking, moveBooking } from '../bookings/changes';
import { asStaff } from '../bookings/history';
import { getBooking } from '../bookings/queries';
import type { Context, UserContext } from '../context';
import type { Bit } from '../database/columns';
import { conflict, invalid } from '../http/errors';
import { notify } from '../notices/notify';
import { offerPlaces } from '../slots/offerPlaces';
import { slotsBetween } from '../slots/slots';
import { syncWeeklySlots } from '../slots/weekly';
import { listForStaff } from './queue';
import { suggestPlaces } from './suggestPlaces';

/** Days in a row with one reason are one closure. */
export async function listClosures({ db, zone, now }: Context): Promise<Closure[]> {
  const days = await db
    .selectFrom('closedDays')
    .selectAll()
    .where('day', '>=', zone.dayOf(now))
    .orderBy('day')
    .execute();
  const closures: Closure[] = [];
  for (const { day, reason } of days) {
    const last = closures.at(-1);
    if (last?.reason === reason && addDays(last.to, 1) === day) last.to = day;
    else closures.push({ from: day, to: day, reason });
  }
  return closures;
}

async function bookingsHit(context: Context, { from, to }: DayRange): Promise<StaffBooking[]> {
  const { zone, now } = context;
  if (from < zone.dayOf(now)) throw invalid('from', 'Choose today or a later day');
  const { items, nextCursor } = await listForStaff(context, {
    statuses: UPCOMING_STATUSES,
    starting: { from: zone.startOf(from), until: zone.endOf(to) },
    direction: 'asc',
    size: MAX_CLOSURE_BOOKINGS,
  });
  if (nextCursor)
    throw invalid('to', `These days hold more than ${MAX_CLOSURE_BOOKINGS} bookings. Close fewer at a time`);
  return items;
}

export async function previewClosure(context: Context, range: DayRange): Promise<HitBooking[]> {
  return suggestPlaces(context, await bookingsHit(context, range), addDays(range.to, 1));
}

function markSlots({ db, zone }: Context, { from, to }: DayRange, closed: Bit): Promise<unknown> {
  return db
    .updateTable('slots')
    .set({ closed })
    .where('start', '>=', zone.startOf(from))
    .where('start', '<', zone.endOf(to))
    .execute();
}

async function endWaitingLists(context: Context, { from, to, reason }: NewClosure): Promise<void> {
  const waiting = await context.db
    .deleteFrom('waitlistEntries')
    .where('day', '>=', from)
    .where('day', '<=', to)
    .returning(['userId', 'day'])
    .execute();
  for (const { userId, day } of waiting) {
    const body = `The workshop is closed on ${formatWeekday(day)}, so no place will come free. Reason: ${reason}`;
    await notify(context, userId, {
      kind: 'waitlist',
      title: 'Please choose another day',
      body,
      link: '/book',
    });
  }
}

/** All or nothing: a booking that staff have not decided on, or a move that fails, leaves the days open. */
export async function closeDays(context: UserContext, closure: NewClosure): Promise<Closure> {
  const { from, to, reason, bookings = [] } = closure;
  const hit = await bookingsHit(context, closure);
  const decisions = new Map(bookings.map(({ id, slotId }) => [id, slotId]));
  if (!hit.every(({ id }) => decisions.has(id))) {
    throw conflict(
      'bookings_hit',
      'These days hold a booking that is neither moved nor cancelled. Check the list again',
    );
  }

  const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => ({
    day: addDays(from, offset),
    reason,
  }));
  await context.db
    .insertInto('closedDays')
    .values(days)
    .onConflict((clash) => clash.column('day').doUpdateSet({ reason }))
    .execute();
  await markSlots(context, closure, 1);
  await endWaitingLists(context, closure);

  const actor = asStaff(context.user);
  const told = `The workshop is closed (${reason})`;
  for (const { id } of hit) {
    const booking = await getBooking(context, id);
    const slotId = decisions.get(id);
    if (slotId) await moveBooking(context, { ...booking, reason: told }, slotId, actor);
    else await dropBooking(context, booking, 'cancel', actor, told);
  }
  await syncWeeklySlots(context);
  return { from, to, reason };
}

export async function reopenDays(context: Context, { from, to }: DayRange): Promise<void> {
  const { db, zone } = context;
  const reopened = await db
    .deleteFrom('closedDays')
    .where('day', '>=', from)
    .where('day', '<=', to)
    .returning('day')
    .execute();
  for (const { day } of reopened) await markSlots(context, { from: day, to: day }, 0);
  await syncWeeklySlots(context);
  await offerPlaces(context, await slotsBetween(context, zone.startOf(from), zone.endOf(to)));
}
