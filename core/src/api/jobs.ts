import { z } from 'zod';
import { priceSchema } from './bookings';
import type { RouteTable } from './contract';
import { cents, horsepower, odometerKm } from './fields';

export const jobSchema = z.object({
  id: z.string(),
  bookingId: z.string().nullable(),
  carId: z.string().nullable(),
  /** The service and the car. */
  title: z.string(),
  status: z.enum(['in_progress', 'completed']),
  hpBefore: z.number(),
  hpAfter: z.number().nullable(),
  odometerKm: z.number().nullable(),
  finalAmountCents: z.number().nullable(),
  bill: priceSchema.nullable(),
  startedAt: z.string(),
  completedAt: z.string().nullable(),
});
export type Job = z.infer<typeof jobSchema>;

export const completionSchema = z.object({
  workCents: cents,
  hpAfter: horsepower,
  creditsUsedCents: cents.optional(),
  odometerKm: odometerKm.nullish(),
});
export type Completion = z.output<typeof completionSchema>;

export const jobRoutes = {
  'GET /jobs/:id': { summary: 'One job', response: jobSchema },
  'PATCH /staff/jobs/:id/complete': {
    summary: 'Complete a job and bill it',
    body: completionSchema,
    response: jobSchema,
  },
} satisfies RouteTable;
