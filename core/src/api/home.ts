import { z } from 'zod';
import { bookingSchema } from './bookings';
import type { RouteTable } from './contract';
import { trackDaySchema } from './trackDays';

const activeJobSchema = z.object({
  id: z.string(),
  carId: z.string().nullable(),
  carName: z.string(),
  serviceName: z.string(),
  startedAt: z.string(),
  latestUpdate: z.object({ text: z.string(), createdAt: z.string() }).nullable(),
});
export type ActiveJob = z.infer<typeof activeJobSchema>;

const homeSchema = z.object({
  /** Newest first. */
  activeJobs: z.array(activeJobSchema),
  /** The soonest that is requested or confirmed. */
  nextBooking: bookingSchema
    .pick({ id: true, serviceName: true, carName: true, start: true, status: true })
    .nullable(),
  nextTrackDay: trackDaySchema.nullable(),
});
export type Home = z.infer<typeof homeSchema>;

export const homeRoutes = {
  'GET /home': { summary: 'Active jobs, the next booking and the next track day', response: homeSchema },
} satisfies RouteTable;
