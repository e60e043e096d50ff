import { z } from 'zod';
import { daysBetween } from '../days';
import type { RouteTable } from './contract';
import { day, id, pageOf, text } from './fields';
import { slotSchema } from './slots';
import { staffBookingSchema } from './staffBookings';

const MAX_CLOSURE_DAYS = 92;
export const MAX_CLOSURE_BOOKINGS = 500;

const dayRangeSchema = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot be before the first' });

export const closableRangeSchema = dayRangeSchema.refine(
  ({ from, to }) => !(daysBetween(from, to) >= MAX_CLOSURE_DAYS),
  {
    path: ['to'],
    error: `Close at most ${MAX_CLOSURE_DAYS} days at a time`,
  },
);
export type DayRange = z.output<typeof dayRangeSchema>;

export const newClosureSchema = closableRangeSchema.safeExtend({
  /** Customers whose booking is hit read it. */
  reason: text(200),
  /** Every booking that the closure hits: moved to `slotId`, or cancelled when that is null. */
  bookings: z
    .array(z.object({ id, slotId: id.nullable() }))
    .max(MAX_CLOSURE_BOOKINGS)
    .optional(),
});
export type NewClosure = z.output<typeof newClosureSchema>;

const closureSchema = z.object({ from: z.string(), to: z.string(), reason: z.string().nullable() });
export type Closure = z.infer<typeof closureSchema>;

const hitBookingSchema = staffBookingSchema.extend({
  /** A free place after the closure that is offered to no other booking in this list. */
  suggestedSlot: slotSchema.nullable(),
});
export type HitBooking = z.infer<typeof hitBookingSchema>;

export const closureRoutes = {
  'GET /staff/closures': { summary: 'Closures from today on', response: pageOf(closureSchema) },
  'GET /staff/closures/preview': {
    summary: 'The bookings that closing these days would hit',
    query: closableRangeSchema,
    response: pageOf(hitBookingSchema),
  },
  'POST /staff/closures': {
    summary: 'Close a day or a range, and move or cancel its bookings',
    body: newClosureSchema,
    response: closureSchema,
  },
  'DELETE /staff/closures': { summary: 'Reopen these days', query: dayRangeSchema },
} satisfies RouteTable;
