import { addDays } from '@tuning/core/days';
import { formatTime } from '@tuning/core/format';
import type { Context } from '../context';
import { notifyAndMail } from '../notices/notify';
import { describeBooking } from './announce';

const CIVIL_HOURS = { from: '08:00', until: '21:00' };
/** Keeps one round short; the next takes the rest. */
const BATCH = 200;

/** Reminds of tomorrow's confirmed bookings, and of those of today that downtime left out. */
export async function sendReminders(context: Context): Promise<void> {
  const { db, zone, now } = context;
  const time = formatTime(zone.iso(now));
  if (time < CIVIL_HOURS.from || time >= CIVIL_HOURS.until) return;

  const today = zone.dayOf(now);
  const due = await db
    .selectFrom('bookings')
    .selectAll()
    .where('status', '=', 'confirmed')
    .where('start', '>', now)
    .where('start', '<', zone.endOf(addDays(today, 1)))
    .where('remindedAt', 'is', null)
    // What was booked today for today needs no reminder.
    .where((where) => where('start', '>=', zone.endOf(today)).or('createdAt', '<', zone.startOf(today)))
    .orderBy('start')
    .limit(BATCH)
    .execute();

  for (const booking of due) {
    await db.updateTable('bookings').set({ remindedAt: now }).where('id', '=', booking.id).execute();
    await notifyAndMail(context, booking.userId, {
      kind: 'reminder',
      title: `Your booking is ${zone.dayOf(booking.start) === today ? 'today' : 'tomorrow'}`,
      body: describeBooking(context, booking),
      link: `/bookings/${booking.id}`,
    });
  }
}
