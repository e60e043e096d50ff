import type { HitBooking } from '@tuning/core/api/closures';
import type { StaffBooking } from '@tuning/core/api/staffBookings';
import { OPEN_STATUSES } from '@tuning/core/bookingStates';
import { addDays, type Day, dayOfInstant } from '@tuning/core/days';
import { formatTime } from '@tuning/core/format';
import type { Context } from '../context';
import { slotsBetween, toSlot } from '../slots/slots';

const SEARCH_DAYS = 28;

/** Gives each booking a place on the first day from `first` that has one, at its own time of day if that is free. */
export async function suggestPlaces(
  context: Context,
  bookings: StaffBooking[],
  first: Day,
): Promise<HitBooking[]> {
  const { db, zone } = context;
  const from = zone.startOf(first);
  const until = zone.startOf(addDays(first, SEARCH_DAYS));
  const slots = (await slotsBetween(context, from, until)).map((row) => toSlot(context, row));
  const placesLeft = new Map(slots.map((slot) => [slot.id, slot.bookable ? slot.capacity - slot.booked : 0]));
  const held = await db
    .selectFrom('bookings')
    .select(['carId', 'slotId'])
    .where('status', 'in', OPEN_STATUSES)
    .where('start', '>=', from)
    .where('start', '<', until)
    .execute();
  const carsInSlots = new Set(held.map(({ carId, slotId }) => `${carId} ${slotId}`));

  return bookings.map((booking) => {
    const free = slots.filter(({ id }) => placesLeft.get(id) && !carsInSlots.has(`${booking.carId} ${id}`));
    const [earliest] = free;
    if (!earliest) return { ...booking, suggestedSlot: null };
    const sameTime = `${dayOfInstant(earliest.start)}T${formatTime(booking.start)}`;
    const suggestedSlot = free.find(({ start }) => start.startsWith(sameTime)) ?? earliest;
    placesLeft.set(suggestedSlot.id, (placesLeft.get(suggestedSlot.id) ?? 0) - 1);
    carsInSlots.add(`${booking.carId} ${suggestedSlot.id}`);
    return { ...booking, suggestedSlot };
  });
}
