import { z } from 'zod';
import type { RouteTable } from './contract';
import { day, durationHours, pageOf, wholeNumber } from './fields';
import { moment } from './moment';

export const slotSchema = z.object({
  id: z.string(),
  start: z.string(),
  durationHours: z.number(),
  capacity: z.number(),
  booked: z.number(),
  /** It takes no new bookings: its day is closed, or the weekly hours no longer hold it. */
  closed: z.boolean(),
  bookable: z.boolean(),
  /** From this moment on, a booking in the slot can no longer be cancelled by the customer. */
  cancelDeadline: z.string(),
});
export type Slot = z.infer<typeof slotSchema>;

export const slotCapacity = wholeNumber(1, 100_000);
export const newSlotSchema = z.object({ start: moment, durationHours, capacity: slotCapacity });
export type NewSlot = z.output<typeof newSlotSchema>;

export const slotRoutes = {
  'GET /slots': {
    summary: "All of one day's slots",
    query: z.object({ date: day }),
    response: pageOf(slotSchema),
  },
  'POST /staff/slots': { summary: 'Add a single slot', body: newSlotSchema, response: slotSchema },
  'PATCH /staff/slots/:id': {
    summary: 'Edit a slot. One with bookings cannot move or shrink below them',
    body: newSlotSchema.partial(),
    response: slotSchema,
  },
  'DELETE /staff/slots/:id': { summary: 'Delete a slot that has no bookings' },
} satisfies RouteTable;
