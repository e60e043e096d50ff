import type { BookingEvent, BookingEventKind } from '@tuning/core/api/bookings';
import type { PriceCategory } from '@tuning/core/api/priceItems';
import type { BookingStatus } from '@tuning/core/bookingStates';
import type { Day } from '@tuning/core/days';
import type { Millis } from '../columns';

export interface QuoteRow {
  id: string;
  userId: string;
  carId: string;
  description: string;
  status: 'pending' | 'answered' | 'accepted' | 'declined' | 'expired';
  priceItemId: string | null;
  priceCents: number | null;
  durationHours: number | null;
  answeredAt: Millis | null;
  createdAt: Millis;
}

/** Holds its own copy of the car's name, the service's terms and the slot's start, so it outlives them. */
export interface BookingRow {
  id: string;
  userId: string;
  carId: string | null;
  carName: string;
  carPlate: string;
  priceItemId: string;
  serviceName: string;
  category: PriceCategory;
  workCents: number;
  durationHours: number;
  discountPct: number;
  creditsAppliedCents: number;
  slotId: string | null;
  start: Millis;
  status: BookingStatus;
  /** Why it was rejected or cancelled. */
  reason: string | null;
  quoteId: string | null;
  note: string | null;
  remindedAt: Millis | null;
  createdAt: Millis;
}

export interface BookingEventRow {
  id: string;
  bookingId: string;
  kind: BookingEventKind;
  by: BookingEvent['by'];
  actorId: string | null;
  detail: string | null;
  createdAt: Millis;
}

export interface WaitlistRow {
  id: string;
  userId: string;
  day: Day;
  carId: string | null;
  priceItemId: string | null;
  /** The slot that the customer was last told of. */
  offeredSlotId: string | null;
  createdAt: Millis;
}

export interface BookingTables {
  quotes: QuoteRow;
  bookings: BookingRow;
  bookingEvents: BookingEventRow;
  waitlistEntries: WaitlistRow;
}
