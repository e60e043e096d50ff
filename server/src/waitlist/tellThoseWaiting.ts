import { formatMoment } from '@tuning/core/format';
import { readDays } from '../availability/month';
import type { Context } from '../context';
import type { WaitlistRow } from '../database/tables/bookings';
import type { SlotRow } from '../database/tables/workshop';
import { notifyAndMail } from '../notices/notify';
import { isBookable } from '../slots/slots';

function linkTo(slotId: string, { day, carId, priceItemId }: WaitlistRow): string {
  const known = { day, slotId, ...(carId && { carId }), ...(priceItemId && { priceItemId }) };
  return `/book?${new URLSearchParams(known)}`;
}

/** Call it whenever a slot gains a free place. Whoever was told of a place that is still free is not told again. */
export async function tellThoseWaiting(context: Context, slot: SlotRow): Promise<void> {
  const { db, zone, now } = context;
  if (!isBookable(slot, now)) return;
  const day = zone.dayOf(slot.start);
  const waiting = await db.selectFrom('waitlistEntries').selectAll().where('day', '=', day).execute();
  if (waiting.length === 0) return;

  const wasFull = slot.capacity - slot.booked === 1;
  const freeBefore = (await readDays(context, [day]))
    .flatMap(({ slots }) => slots)
    .filter(({ id, bookable }) => bookable && !(id === slot.id && wasFull));
  const untold = waiting.filter(({ offeredSlotId }) => !freeBefore.some(({ id }) => id === offeredSlotId));

  for (const entry of untold) {
    await db
      .updateTable('waitlistEntries')
      .set({ offeredSlotId: slot.id })
      .where('id', '=', entry.id)
      .execute();
    await notifyAndMail(context, entry.userId, {
      kind: 'waitlist',
      title: 'A place is free',
      body: `${formatMoment(zone.iso(slot.start))} has a free place. The first to book gets it.`,
      link: linkTo(slot.id, entry),
    });
  }
}
