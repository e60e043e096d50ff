import { formatMoment } from '@tuning/core/format';
import type { Context } from '../context';
import type { SlotRow } from '../database/tables/workshop';
import { notifyAndMail } from '../notices/notify';
import { isBookable } from '../slots/slots';

/** Call it whenever a slot gains a free place. */
export async function tellThoseWaiting(context: Context, slot: SlotRow): Promise<void> {
  const { db, zone, now } = context;
  if (!isBookable(slot, now)) return;
  const day = zone.dayOf(slot.start);
  const waiting = await db.deleteFrom('waitlistEntries').where('day', '=', day).returning('userId').execute();
  for (const { userId } of waiting) {
    await notifyAndMail(context, userId, {
      kind: 'waitlist',
      title: 'A place is free',
      body: `${formatMoment(zone.iso(slot.start))} has a free place. The first to book gets it.`,
      link: `/book?day=${day}&slotId=${slot.id}`,
    });
  }
}
