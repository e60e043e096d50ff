import type { Slot } from '@tuning/core/api/slots';
import { cancelDeadline, leavesBookingNotice } from '@tuning/core/timeLimits';
import type { Context } from '../context';
import type { Millis } from '../database/columns';
import type { SlotRow } from '../database/tables/workshop';
import { found } from '../http/errors';

export function isBookable(slot: SlotRow, now: Millis): boolean {
  return !slot.closed && slot.booked < slot.capacity && leavesBookingNotice(slot.start, now);
}

export function toSlot({ zone, now }: Context, row: SlotRow): Slot {
  return {
    ...row,
    start: zone.iso(row.start),
    closed: row.closed === 1,
    bookable: isBookable(row, now),
    cancelDeadline: zone.iso(cancelDeadline(row.start)),
  };
}

export async function getSlot({ db }: Context, id: string): Promise<SlotRow> {
  return found(await db.selectFrom('slots').selectAll().where('id', '=', id).executeTakeFirst(), 'Slot');
}

/** Slots that start at `from` or later and before `until`, earliest first. */
export function slotsBetween({ db }: Context, from: Millis, until: Millis): Promise<SlotRow[]> {
  return db
    .selectFrom('slots')
    .selectAll()
    .where('start', '>=', from)
    .where('start', '<', until)
    .orderBy('start')
    .execute();
}
