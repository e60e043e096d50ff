import { daysBetween } from '@tuning/core/days';
import { shareByDay } from '@tuning/core/dayShares';
import { formatHours, formatWeekday } from '@tuning/core/format';
import type { Context } from '../context';
import type { BookingRow } from '../database/tables/bookings';
import { conflict } from '../http/errors';
import { readProfile } from '../workshop/profile';
import { readBoard } from './board';

/** Call it after the change, inside its write: the refusal undoes the change. */
export async function refuseOverfullDay(context: Context, booking: BookingRow): Promise<void> {
  const calendar = await readProfile(context);
  if (booking.status !== 'confirmed' || calendar.hours.length === 0) return;
  const shares = shareByDay(context.zone.iso(booking.start), booking.durationHours, calendar);
  const workDays = shares.filter(({ hours }) => hours > 0).map(({ day }) => day);
  const [first] = workDays;
  if (first === undefined) return;
  const board = await readBoard(context, first, daysBetween(first, workDays.at(-1) ?? first) + 1);
  const over = board.find(
    ({ day, bookedHours, availableHours }) => workDays.includes(day) && bookedHours > availableHours,
  );
  if (!over) return;
  const load = `${formatHours(over.bookedHours)} of work for ${formatHours(over.availableHours)} available`;
  throw conflict('day_overfull', `${formatWeekday(over.day)} would have ${load}.`);
}
