import { leavesBookingNotice } from '@tuning/core/timeLimits';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { SlotRow } from '../database/tables/workshop';
import { conflict } from '../http/errors';
import { tellThoseWaiting } from '../waitlist/tellThoseWaiting';
import { getSlot } from './slots';

/** Staff may book a caller into any slot of today; customers need two hours' notice. */
function refuseTooLate({ now, zone }: Context, slot: SlotRow, byStaff: boolean): void {
  if (byStaff ? zone.dayOf(slot.start) >= zone.dayOf(now) : leavesBookingNotice(slot.start, now)) return;
  throw conflict(
    'slot_too_soon',
    byStaff ? 'That day is over' : 'A slot must be booked more than 2 hours ahead',
  );
}

const countOneMore = prepared<{ slotId: string }, SlotRow>((db, value) =>
  db
    .updateTable('slots')
    .set((column) => ({ booked: column('booked', '+', 1) }))
    .where('id', '=', value('slotId'))
    .whereRef('booked', '<', 'capacity')
    .returningAll(),
);

export async function takePlace(context: Context, slotId: string, byStaff: boolean): Promise<SlotRow> {
  const [taken] = (await countOneMore(context.db, { slotId })).rows;
  const slot = taken ?? (await getSlot(context, slotId));
  if (slot.closed) throw conflict('slot_closed', 'The workshop is closed at that time');
  refuseTooLate(context, slot, byStaff);
  if (!taken) throw conflict('slot_full', 'Slot just filled');
  return taken;
}

export async function releasePlace(context: Context, slotId: string | null): Promise<void> {
  if (slotId === null) return;
  const slot = await context.db
    .updateTable('slots')
    .set((column) => ({ booked: column('booked', '-', 1) }))
    .where('id', '=', slotId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellThoseWaiting(context, slot);
}
