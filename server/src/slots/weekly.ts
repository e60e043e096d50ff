import { addDays } from '@tuning/core/days';
import type { OpeningCalendar } from '@tuning/core/openingHours';
import { SLOT_HORIZON_DAYS, slotTimesOn } from '@tuning/core/weeklySlots';
import type { Context } from '../context';
import { inBatches } from '../database/batches';
import { bit, type Millis, newId } from '../database/columns';
import type { SlotRow } from '../database/tables/workshop';
import { readProfile, readSettings } from '../workshop/profile';
import { offerPlaces } from './offerPlaces';

/** Weekly slots are known by their wall clock, `YYYY-MM-DDTHH:mm`, so a clock change moves none. */
const wallClockOf = ({ zone }: Context, at: Millis): string => zone.iso(at).slice(0, 16);

/** Takes a slot out of the weekly pattern for good, once staff edit or remove it. */
export async function exemptFromWeekly(context: Context, slot: SlotRow): Promise<void> {
  if (slot.origin !== 'weekly') return;
  await context.db
    .insertInto('slotExceptions')
    .values({ wallClock: wallClockOf(context, slot.start) })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

async function wantedWallClocks(
  context: Context,
  calendar: OpeningCalendar,
  slotHours: number,
): Promise<Set<string>> {
  const { db, zone, now } = context;
  const today = zone.dayOf(now);
  const days = Array.from({ length: SLOT_HORIZON_DAYS + 1 }, (_, offset) => addDays(today, offset));
  const wanted = new Set(
    days.flatMap((day) => slotTimesOn(day, calendar, slotHours).map((time) => `${day}T${time}`)),
  );
  await db.deleteFrom('slotExceptions').where('wallClock', '<', today).execute();
  for (const { wallClock } of await db.selectFrom('slotExceptions').selectAll().execute())
    wanted.delete(wallClock);
  return wanted;
}

/**
 * Brings future weekly slots in line with the hours and closures. A slot that no longer fits is removed,
 * unless it has bookings: then it stays for them, closed to new ones.
 */
export async function syncWeeklySlots(context: Context): Promise<void> {
  const { db, zone, now } = context;
  const settings = await readSettings(context);
  if (!settings) return;
  const { slotHours, placesPerSlot } = settings;
  const missing = await wantedWallClocks(context, await readProfile(context), slotHours);
  const existing = await db
    .selectFrom('slots')
    .selectAll()
    .where('start', '>=', zone.startOf(zone.dayOf(now)))
    .where('origin', '=', 'weekly')
    .execute();

  const unwanted: string[] = [];
  const changed: SlotRow[] = [];
  for (const slot of existing) {
    const wanted = missing.delete(wallClockOf(context, slot.start));
    if (slot.start <= now) continue;
    const closed = bit(!wanted);
    const capacity = Math.max(placesPerSlot, slot.booked);
    const durationHours = wanted ? slotHours : slot.durationHours;
    if (!wanted && slot.booked === 0) unwanted.push(slot.id);
    else if (closed !== slot.closed || capacity !== slot.capacity || durationHours !== slot.durationHours) {
      changed.push({ ...slot, closed, capacity, durationHours });
    }
  }

  for (const wallClock of missing) {
    const start = zone.at(wallClock.slice(0, 10), wallClock.slice(11));
    const skippedByClockChange = wallClockOf(context, start) !== wallClock;
    if (start <= now || skippedByClockChange) continue;
    changed.push({
      id: newId(),
      start,
      durationHours: slotHours,
      capacity: placesPerSlot,
      booked: 0,
      closed: 0,
      origin: 'weekly',
    });
  }

  await inBatches(unwanted, (ids) => db.deleteFrom('slots').where('id', 'in', ids).execute());
  await inBatches(changed, (rows) =>
    db
      .insertInto('slots')
      .values(rows)
      .onConflict((clash) =>
        clash.column('id').doUpdateSet(({ ref }) => ({
          closed: ref('excluded.closed'),
          capacity: ref('excluded.capacity'),
          durationHours: ref('excluded.durationHours'),
        })),
      )
      .execute(),
  );
  await offerPlaces(context, changed);
}
