import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStates';
import { bookingDetailSchema, bookingSchema, newBookingSchema } from './bookings';
import { buildSheetSchema } from './buildSheet';
import type { RouteTable } from './contract';
import { customerSchema } from './customers';
import { choice, flag, id, pageOf, pageQuery, text } from './fields';

export const staffBookingSchema = bookingSchema.extend({
  customerName: z.string(),
  customerPhone: z.string().nullable(),
});
export type StaffBooking = z.infer<typeof staffBookingSchema>;

const staffBookingDetailSchema = bookingDetailSchema.extend({
  customer: customerSchema,
  /** Null once the car is deleted. */
  build: buildSheetSchema.nullable(),
});
export type StaffBookingDetail = z.infer<typeof staffBookingDetailSchema>;

export const reasonSchema = z.object({ reason: text(500) });

export const counterBookingSchema = newBookingSchema
  .pick({ carId: true, priceItemId: true, slotId: true, note: true })
  .extend({ customerId: id });

/** With `warn`, a change that would over-fill a day is not made, and answers 409 `day_overfull`. */
const warnQuery = z.object({ warn: flag.optional() });

export const staffBookingRoutes = {
  'GET /staff/bookings': {
    summary: "The queue: open bookings soonest first, those of one status, or all of one customer's",
    query: pageQuery.extend({ status: choice(BOOKING_STATUSES).optional(), customerId: id.optional() }),
    response: pageOf(staffBookingSchema),
  },
  'POST /staff/bookings': {
    summary: 'Book for a customer or a caller. It is confirmed from the start',
    query: warnQuery,
    body: counterBookingSchema,
    response: bookingSchema,
  },
  'GET /staff/bookings/:id': {
    summary: 'One booking, with its customer and who did what',
    response: staffBookingDetailSchema,
  },
  'PATCH /staff/bookings/:id/confirm': {
    summary: 'Confirm a request',
    query: warnQuery,
    response: bookingSchema,
  },
  'PATCH /staff/bookings/:id/reject': {
    summary: 'Reject a request',
    body: reasonSchema,
    response: bookingSchema,
  },
  'PATCH /staff/bookings/:id/start': { summary: 'Start the job', response: bookingSchema },
  'PATCH /staff/bookings/:id/cancel': {
    summary: 'Cancel at any time',
    body: reasonSchema,
    response: bookingSchema,
  },
  'PATCH /staff/bookings/:id/move': {
    summary: 'Move to another slot, keeping the status',
    query: warnQuery,
    body: z.object({ slotId: id }),
    response: bookingSchema,
  },
} satisfies RouteTable;
