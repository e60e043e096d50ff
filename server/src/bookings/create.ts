import type { NewBooking } from '@tuning/core/api/bookings';
import { PLACE_HOLDING_STATUSES } from '@tuning/core/bookingStates';
import { formatMoney } from '@tuning/core/format';
import { priceWork } from '@tuning/core/pricing';
import { TIER_TERMS } from '@tuning/core/tiers';
import { holdCredits } from '../club/wallet';
import type { Context, UserContext } from '../context';
import { newId } from '../database/columns';
import { insertRow } from '../database/rows';
import type { UserRow } from '../database/tables/accounts';
import type { BookingRow } from '../database/tables/bookings';
import { together } from '../database/together';
import { getActiveCar, makeAndModel } from '../garage/cars';
import { conflict, found, invalid, Refusal } from '../http/errors';
import { setAttachments } from '../media/attachments';
import { getBookableItem } from '../priceList/priceItems';
import { takePlace } from '../slots/places';
import { endWaiting } from '../waitlist/entries';
import { announce } from './announce';
import { type Actor, recordEvent } from './history';
import type { BookingWithJob } from './queries';

type Terms = Pick<BookingRow, 'serviceName' | 'category' | 'workCents' | 'durationHours' | 'discountPct'>;

const carAlreadyInSlot = (): Refusal => conflict('car_in_slot', 'This car is already booked in that slot');

export async function refuseCarInSlot({ db }: Context, carId: string | null, slotId: string): Promise<void> {
  const held = await db
    .selectFrom('bookings')
    .select('id')
    .where('carId', '=', carId)
    .where('slotId', '=', slotId)
    .where('status', 'in', PLACE_HOLDING_STATUSES)
    .executeTakeFirst();
  if (held) throw carAlreadyInSlot();
}

async function acceptQuote(
  { db }: Context,
  customer: UserRow,
  quoteId: string,
  { carId, priceItemId }: NewBooking,
): Promise<Pick<Terms, 'workCents' | 'durationHours'>> {
  const own = db.selectFrom('quotes').selectAll().where('id', '=', quoteId).where('userId', '=', customer.id);
  const quote = found(await own.executeTakeFirst(), 'Quote');
  if (quote.status !== 'answered' || quote.priceCents === null || quote.durationHours === null) {
    throw conflict('quote_not_open', `This quote is ${quote.status}, so it cannot be booked`);
  }
  if (quote.carId !== carId) throw invalid('carId', 'This quote is for another car');
  if (quote.priceItemId !== priceItemId) throw invalid('priceItemId', 'This quote is for another service');
  await db.updateTable('quotes').set({ status: 'accepted' }).where('id', '=', quoteId).execute();
  return { workCents: quote.priceCents, durationHours: quote.durationHours };
}

async function freezeTerms(context: Context, customer: UserRow, wanted: NewBooking): Promise<Terms> {
  const item = await getBookableItem(context, wanted.priceItemId);
  const work = wanted.quoteId
    ? await acceptQuote(context, customer, wanted.quoteId, wanted)
    : { workCents: item.priceFromCents, durationHours: item.durationHours };
  const terms = {
    ...work,
    serviceName: item.name,
    category: item.category,
    discountPct: TIER_TERMS[customer.tier].discountPct,
  };

  const total = priceWork(terms).finalAmountCents;
  const { shown = terms, creditsAppliedCents = 0 } = wanted;
  if (shown.workCents !== terms.workCents || shown.discountPct !== terms.discountPct) {
    throw conflict('price_changed', `The price is now ${formatMoney(total)}. Check it and confirm again`);
  }
  if (creditsAppliedCents > total) {
    throw invalid('creditsAppliedCents', `Credits cannot exceed the total of ${formatMoney(total)}`);
  }
  return terms;
}

async function insertBooking({ db }: Context, booking: BookingRow): Promise<void> {
  if (!(await insertRow(db, 'bookings', booking, { unlessTaken: true }))) throw carAlreadyInSlot();
}

/** Takes the place, the credits and the quote together. What staff book is confirmed from the start. */
export async function createBooking(
  context: UserContext,
  customer: UserRow,
  wanted: NewBooking,
  actor: Actor,
): Promise<BookingWithJob> {
  const { carId, priceItemId, creditsAppliedCents = 0, quoteId = null, note = null, photoUrls = [] } = wanted;
  const byStaff = actor.by === 'staff';
  const status = byStaff ? 'confirmed' : 'requested';
  const [car, terms, slot] = await together([
    getActiveCar(context, carId, customer.id),
    freezeTerms(context, customer, wanted),
    takePlace(context, wanted.slotId, byStaff),
  ]).catch(async (error: unknown) => {
    // Told only that the slot is full, whoever holds its last place would go and book a second one.
    if (error instanceof Refusal && error.code === 'slot_full')
      await refuseCarInSlot(context, carId, wanted.slotId);
    throw error;
  });
  const booking: BookingRow = {
    ...terms,
    id: newId(),
    userId: customer.id,
    carId,
    carName: makeAndModel(car),
    carPlate: car.plate,
    priceItemId,
    creditsAppliedCents,
    slotId: slot.id,
    start: slot.start,
    status,
    reason: null,
    quoteId,
    note,
    remindedAt: null,
    createdAt: context.now,
  };
  const { id } = booking;
  // Statements run in the order sent: the booking is there for its event, and the event for the calendar file.
  await together([
    insertBooking(context, booking),
    holdCredits(context, {
      customer,
      bookingId: id,
      heldCents: 0,
      wantedCents: creditsAppliedCents,
      field: 'creditsAppliedCents',
    }),
    photoUrls.length > 0 &&
      setAttachments(context, { subject: 'bookingId', id, urls: photoUrls, field: 'photoUrls' }),
    endWaiting(context, customer.id, slot.start),
    recordEvent(context, id, status, actor),
    announce(context, booking, status, actor, customer),
  ]);
  return { ...booking, jobId: null, billedCents: null };
}
