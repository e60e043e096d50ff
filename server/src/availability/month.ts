import type { Availability, CalendarDay, DayState } from '@tuning/core/api/availability';
import type { Day } from '@tuning/core/days';
import { daysOf, type Month, monthOf } from '@tuning/core/months';
import { BOOKING_NOTICE_MS } from '@tuning/core/timeLimits';
import type { SelectQueryBuilder } from 'kysely';
import type { Slot } from '@tuning/core/api/slots';
import type { Context } from '../context';
import type { Millis } from '../database/columns';
import type { SlotRow } from '../database/tables/workshop';
import type { Tables } from '../database/types';
import { toSlot } from '../slots/slots';

/** The earliest start that can still be booked. Staff may use any slot of today. */
function earliestStart({ zone, now }: Context, forStaff: boolean): Millis {
  return forStaff ? zone.startOf(zone.dayOf(now)) : now + BOOKING_NOTICE_MS + 1;
}

function slotsFrom({ db }: Context, from: Millis): SelectQueryBuilder<Tables, 'slots', SlotRow> {
  return db.selectFrom('slots').selectAll().where('start', '>=', from).where('closed', '=', 0);
}

/** For a slot that is known to be open and not too soon. */
function toOffer(context: Context, row: SlotRow): Slot {
  return { ...toSlot(context, row), bookable: row.booked < row.capacity };
}

function stateOf(slots: Slot[], over: boolean): DayState {
  if (slots.length === 0) return over ? 'past' : 'closed';
  return slots.some(({ bookable }) => bookable) ? 'free' : 'full';
}

/** Each of `days`, which come in order, with the slots that are not too soon to book. One query. */
export async function readDays(context: Context, days: Day[], forStaff = false): Promise<CalendarDay[]> {
  const { zone, now } = context;
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return [];
  const rows = await slotsFrom(context, Math.max(zone.startOf(first), earliestStart(context, forStaff)))
    .where('start', '<', zone.endOf(last))
    .orderBy('start')
    .orderBy('id')
    .execute();
  const slotsByDay = new Map(days.map((day): [Day, Slot[]] => [day, []]));
  for (const row of rows) slotsByDay.get(zone.dayOf(row.start))?.push(toOffer(context, row));
  const today = zone.dayOf(now);
  return [...slotsByDay].map(([day, slots]) => ({ day, slots, state: stateOf(slots, day <= today) }));
}

export async function readMonth(
  context: Context,
  wanted: Month | undefined,
  forStaff: boolean,
): Promise<Availability> {
  const { zone, now } = context;
  const ahead = slotsFrom(context, earliestStart(context, forStaff)).limit(1);
  const free = await ahead
    .whereRef('booked', '<', 'capacity')
    .orderBy('start')
    .orderBy('id')
    .executeTakeFirst();
  const last = await ahead.orderBy('start', 'desc').executeTakeFirst();
  const today = zone.dayOf(now);
  const month = wanted ?? monthOf(free ? zone.dayOf(free.start) : today);
  return {
    month,
    today,
    days: await readDays(context, daysOf(month), forStaff),
    soonest: free ? toOffer(context, free) : null,
    lastDay: last ? zone.dayOf(last.start) : null,
  };
}
