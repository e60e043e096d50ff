import type { Slot } from '@tuning/core/api/slots';
import { cancelDeadline, leavesBookingNotice } from '@tuning/core/timeLimits';
import type { Context } from '../context';
import type { Millis } from '../database/columns';
import { prepared } from '../database/prepared';
import { findRow } from '../database/rows';
import type { SlotRow } from '../database/tables/workshop';
import { found } from '../http/errors';

export function isBookable(slot: SlotRow, now: Millis): boolean {
  return !slot.closed && slot.booked < slot.capacity && leavesBookingNotice(slot.start, now);
}

export function toSlot({ zone, now }: Context, row: SlotRow): Slot {
  return {
    id: row.id,
    start: zone.iso(row.start),
    durationHours: row.durationHours,
    capacity: row.capacity,
    booked: row.booked,
    closed: row.closed === 1,
    bookable: isBookable(row, now),
    cancelDeadline: zone.iso(cancelDeadline(row.start)),
  };
}

export async function getSlot({ db }: Context, id: string): Promise<SlotRow> {
  return found(await findRow(db, 'slots', id), 'Slot');
}

const selectBetween = prepared<{ from: Millis; until: Millis }, SlotRow>((db, value) =>
  db
    .selectFrom('slots')
    .selectAll()
    .where('start', '>=', value('from'))
    .where('start', '<', value('until'))
    .orderBy('start'),
);

/** Slots that start at `from` or later and before `until`, earliest first. */
export async function slotsBetween({ db }: Context, from: Millis, until: Millis): Promise<SlotRow[]> {
  return (await selectBetween(db, { from, until })).rows;
}
