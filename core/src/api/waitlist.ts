import { z } from 'zod';
import type { RouteTable } from './contract';
import { day, id, pageOf, pageQuery } from './fields';
import { slotSchema } from './slots';

const waitlistEntrySchema = z.object({
  id: z.string(),
  day: z.string(),
  carId: z.string().nullable(),
  priceItemId: z.string().nullable(),
  /** The day's first slot that can be booked now. */
  freeSlot: slotSchema.nullable(),
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

const newWaitlistEntrySchema = z.object({ day, carId: id.optional(), priceItemId: id.optional() });
export type NewWaitlistEntry = z.output<typeof newWaitlistEntrySchema>;

export const waitlistRoutes = {
  'GET /waitlist': {
    summary: 'The days that the customer is waiting for, soonest first',
    query: pageQuery,
    response: pageOf(waitlistEntrySchema),
  },
  'POST /waitlist': {
    summary: 'Wait for a place on a full day. The car and service go into the link that offers one',
    body: newWaitlistEntrySchema,
    response: waitlistEntrySchema,
  },
  'DELETE /waitlist/:id': { summary: 'Stop waiting' },
} satisfies RouteTable;
