import { z } from 'zod';
import { BOOKING_STATUSES } from '../bookingStates';
import type { RouteTable } from './contract';
import { day } from './fields';

/** A day lists this many jobs at most. Its totals count them all. */
export const MAX_BOARD_JOBS = 100;

const boardJobSchema = z.object({
  bookingId: z.string(),
  status: z.enum(BOOKING_STATUSES),
  serviceName: z.string(),
  carName: z.string(),
  carPlate: z.string(),
  customerName: z.string(),
  /** The day's share of the work, on the workshop's clock. `until` is null if none falls on this day. */
  from: z.string(),
  until: z.string().nullable(),
  hours: z.number(),
  /** Day `part` of `parts`. */
  part: z.number(),
  parts: z.number(),
  /** It is still running today, after its planned hours ran out. */
  overrun: z.boolean(),
});
export type BoardJob = z.infer<typeof boardJobSchema>;

const boardDaySchema = z.object({
  day: z.string(),
  closed: z.boolean(),
  /** Opening hours times bays. */
  availableHours: z.number(),
  /** Confirmed, running and completed work. */
  bookedHours: z.number(),
  /** What unanswered requests would add. */
  requestedHours: z.number(),
  jobCount: z.number(),
  jobs: z.array(boardJobSchema),
});
export type BoardDay = z.infer<typeof boardDaySchema>;

const DAYS_RANGE = 'Ask for 1 to 14 days';

export const boardRoutes = {
  'GET /staff/board': {
    summary: 'Jobs laid through opening hours, with hours booked against hours available',
    query: z.object({
      from: day,
      days: z.coerce
        .number<number>(DAYS_RANGE)
        .int(DAYS_RANGE)
        .min(1, DAYS_RANGE)
        .max(14, DAYS_RANGE)
        .default(7),
    }),
    response: z.object({ days: z.array(boardDaySchema) }),
  },
} satisfies RouteTable;
