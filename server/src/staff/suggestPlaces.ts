import type { HitBooking } from '@tuning/core/api/closures';
import type { StaffBooking } from '@tuning/core/api/staffBookings';
import { OPEN_STATUSES } from '@tuning/core/bookingStates';
import { addDays, type Day } from '@tuning/core/days';
import { formatTime } from '@tuning/core/format';
import type { Context } from '../context';
import type { SlotRow } from '../database/tables/workshop';
import { isBookable, slotsBetween, toSlot } from '../slots/slots';

const SEARCH_DAYS = 28;

/** Gives each booking a place on the first day from `first` that has one, at its own time of day if that is free. */
export async function suggestPlaces(
  context: Context,
  bookings: StaffBooking[],
  first: Day,
): Promise<HitBooking[]> {
  const carIds = bookings.flatMap(({ carId }) => carId ?? []);
  if (carIds.length === 0) return bookings.map((booking) => ({ ...booking, suggestedSlot: null }));
  const { db, zone, now } = context;
  const rows = await slotsBetween(context, zone.startOf(first), zone.startOf(addDays(first, SEARCH_DAYS)));
  const slots = rows.filter((row) => isBookable(row, now));
  const placesLeft = new Map(slots.map((slot) => [slot.id, slot.capacity - slot.booked]));
  const held = await db
    .selectFrom('bookings')
    .select(['carId', 'slotId'])
    .where('carId', 'in', carIds)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  const carsInSlots = new Set(held.map(({ carId, slotId }) => `${carId} ${slotId}`));

  return bookings.map((booking) => {
    const isFree = ({ id }: SlotRow): boolean =>
      placesLeft.get(id) !== 0 && !carsInSlots.has(`${booking.carId} ${id}`);
    const earliest = slots.find(isFree);
    if (!earliest) return { ...booking, suggestedSlot: null };
    const sameTime = zone.at(zone.dayOf(earliest.start), formatTime(booking.start));
    const slot = slots.find((row) => row.start === sameTime && isFree(row)) ?? earliest;
    placesLeft.set(slot.id, (placesLeft.get(slot.id) ?? 0) - 1);
    carsInSlots.add(`${booking.carId} ${slot.id}`);
    return { ...booking, suggestedSlot: toSlot(context, slot) };
  });
}
