import type { Context } from '../context';
import type { SlotRow } from '../database/tables/workshop';
import { tellThoseWaiting } from '../waitlist/tellThoseWaiting';
import { isBookable } from './slots';

/** Tells each day's waiting list of the first of these slots that can be booked. */
export async function offerPlaces(context: Context, slots: SlotRow[]): Promise<void> {
  const latestFirst = slots.filter((slot) => isBookable(slot, context.now)).sort((a, b) => b.start - a.start);
  const firstOfDay = new Map(latestFirst.map((slot) => [context.zone.dayOf(slot.start), slot]));
  for (const slot of firstOfDay.values()) await tellThoseWaiting(context, slot);
}
