import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStates';
import type { Price } from '../pricing';
import type { RouteTable } from './contract';
import {
  cents,
  choice,
  id,
  omittable,
  optionalText,
  pageOf,
  pageQuery,
  uploadUrls,
  wholeNumber,
} from './fields';
import { mediaSchema } from './media';
import { PRICE_CATEGORIES } from './priceItems';

export const priceSchema = z.object({
  workCents: z.number(),
  tierDiscountCents: z.number(),
  referralDiscountCents: z.number(),
  finalAmountCents: z.number(),
  creditsCents: z.number(),
  dueCents: z.number(),
}) satisfies z.ZodType<Price>;

export const bookingSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** Null once the car is deleted; its name and plate stay. */
  carId: z.string().nullable(),
  carName: z.string(),
  carPlate: z.string(),
  priceItemId: z.string(),
  serviceName: z.string(),
  category: z.enum(PRICE_CATEGORIES),
  durationHours: z.number(),
  /** Null once a slot that the booking gave up is deleted. */
  slotId: z.string().nullable(),
  start: z.string(),
  status: z.enum(BOOKING_STATUSES),
  rejectReason: z.string().nullable(),
  cancelReason: z.string().nullable(),
  discountPct: z.number(),
  creditsAppliedCents: z.number(),
  price: priceSchema,
  quoteId: z.string().nullable(),
  note: z.string().nullable(),
  cancelDeadline: z.string(),
  /** Whether the customer can still cancel or reschedule. */
  changeable: z.boolean(),
  jobId: z.string().nullable(),
  /** What the job came to, once it is completed. */
  billedCents: z.number().nullable(),
  createdAt: z.string(),
});
export type Booking = z.infer<typeof bookingSchema>;

const BOOKING_EVENT_KINDS = [...BOOKING_STATUSES, 'moved'] as const;
export type BookingEventKind = (typeof BOOKING_EVENT_KINDS)[number];

const bookingEventSchema = z.object({
  id: z.string(),
  kind: z.enum(BOOKING_EVENT_KINDS),
  by: z.enum(['customer', 'staff', 'system']),
  /** The staff member's name. Only staff are told. */
  byName: z.string().nullable(),
  /** The reason, or for a move the time that was given up. */
  detail: z.string().nullable(),
  createdAt: z.string(),
});
export type BookingEvent = z.infer<typeof bookingEventSchema>;

export const bookingDetailSchema = bookingSchema.extend({
  /** The workshop's wall clock, `YYYY-MM-DDTHH:mm`. Null with no opening hours. */
  readyBy: z.string().nullable(),
  photos: z.array(mediaSchema),
  history: z.array(bookingEventSchema),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;

export const MAX_NOTE_LENGTH = 1000;

export const newBookingSchema = z.object({
  carId: id,
  priceItemId: id,
  slotId: id,
  creditsAppliedCents: omittable(cents),
  quoteId: id.nullish(),
  note: optionalText(MAX_NOTE_LENGTH),
  photoUrls: uploadUrls().optional(),
  /** The terms that the summary showed. If they have changed since, the answer is 409 `price_changed`. */
  shown: z.object({ workCents: cents, discountPct: wholeNumber(0, 100) }).optional(),
});
export type NewBooking = z.output<typeof newBookingSchema>;

export const bookingRoutes = {
  'GET /bookings': {
    summary: "The customer's bookings: upcoming ones soonest first, otherwise latest first",
    query: pageQuery.extend({ when: choice(['upcoming', 'past']).optional() }),
    response: pageOf(bookingSchema),
  },
  'POST /bookings': { summary: 'Request a booking', body: newBookingSchema, response: bookingSchema },
  'GET /bookings/:id': { summary: 'One booking, with its history', response: bookingDetailSchema },
  'GET /bookings/:id/calendar.ics': {
    summary: 'The drop-off as a calendar event. A later copy updates an earlier one',
    file: 'text/calendar',
  },
  'PATCH /bookings/:id/cancel': {
    summary: 'Cancel, more than 24 h before the slot',
    response: bookingSchema,
  },
  'PATCH /bookings/:id/reschedule': {
    summary: 'Move to another slot, more than 24 h before the present one',
    body: z.object({ slotId: id }),
    response: bookingSchema,
  },
} satisfies RouteTable;
