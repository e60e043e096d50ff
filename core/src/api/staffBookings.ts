import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStates';
import { bookingSchema } from './bookings';
import type { RouteTable } from './contract';
import { choice, id, pageOf, pageQuery, text } from './fields';

export const staffBookingSchema = bookingSchema.extend({
  customerName: z.string(),
  customerPhone: z.string().nullable(),
});
export type StaffBooking = z.infer<typeof staffBookingSchema>;

export const reasonSchema = z.object({ reason: text(500) });

export const staffBookingRoutes = {
  'GET /staff/bookings': {
    summary: 'The queue: open bookings soonest first, or those of one status',
    query: pageQuery.extend({ status: choice(BOOKING_STATUSES).optional() }),
    response: pageOf(staffBookingSchema),
  },
  'PATCH /staff/bookings/:id/confirm': { summary: 'Confirm a request', response: bookingSchema },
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
    body: z.object({ slotId: id }),
    response: bookingSchema,
  },
} satisfies RouteTable;
