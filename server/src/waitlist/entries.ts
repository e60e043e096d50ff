import type { NewWaitlistEntry, WaitlistEntry } from '@tuning/core/api/waitlist';
import { readDays } from '../availability/month';
import type { Context, UserContext } from '../context';
import { type Millis, newId } from '../database/columns';
import { prepared } from '../database/prepared';
import type { WaitlistRow } from '../database/tables/bookings';
import { getActiveCar } from '../garage/cars';
import { conflict } from '../http/errors';
import { getPriceItem } from '../priceList/priceItems';

const deleteEntry = prepared<{ day: string; userId: string }, unknown>((db, value) =>
  db.deleteFrom('waitlistEntries').where('day', '=', value('day')).where('userId', '=', value('userId')),
);

const WHY_NOT = {
  free: 'This day has a free place, so you can book it now',
  closed: 'The workshop has no slots on this day',
  past: 'It is too late to book this day',
};

/** Joining again for the same day replaces the car and service. */
export async function joinWaitlist(context: UserContext, wanted: NewWaitlistEntry): Promise<WaitlistEntry> {
  const { db, user, now } = context;
  const { day, carId = null, priceItemId = null } = wanted;
  if (carId) await getActiveCar(context, carId, user.id);
  if (priceItemId) await getPriceItem(context, priceItemId);
  const [{ state } = { state: 'closed' as const }] = await readDays(context, [day]);
  if (state !== 'full') throw conflict(`day_${state}`, WHY_NOT[state]);

  const choices = { carId, priceItemId, offeredSlotId: null };
  const row = await db
    .insertInto('waitlistEntries')
    .values({ ...choices, id: newId(), userId: user.id, day, createdAt: now })
    .onConflict((clash) => clash.columns(['day', 'userId']).doUpdateSet(choices))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...row, freeSlot: null };
}

export async function withFreeSlots(context: Context, rows: WaitlistRow[]): Promise<WaitlistEntry[]> {
  const days = await readDays(
    context,
    rows.map(({ day }) => day),
  );
  return rows.map((row, index) => ({
    ...row,
    freeSlot: days[index]?.slots.find(({ bookable }) => bookable) ?? null,
  }));
}

/** A customer who has a place on a day waits for it no longer. */
export async function endWaiting({ db, zone }: Context, userId: string, start: Millis): Promise<void> {
  await deleteEntry(db, { day: zone.dayOf(start), userId });
}

export async function forgetPastDays({ db, zone, now }: Context): Promise<void> {
  await db.deleteFrom('waitlistEntries').where('day', '<', zone.dayOf(now)).execute();
}
