import { z } from 'zod';
import type { RouteTable } from './contract';
import { slotSchema } from './slots';

/** `full` has slots that could still be booked but for their places; `past` is too late for any. */
const DAY_STATES = ['free', 'full', 'closed', 'past'] as const;
export type DayState = (typeof DAY_STATES)[number];

const calendarDaySchema = z.object({
  day: z.string(),
  state: z.enum(DAY_STATES),
  /** Without those that it is too late to book. */
  slots: z.array(slotSchema),
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;

const availabilitySchema = z.object({
  month: z.string(),
  /** The workshop's today. */
  today: z.string(),
  days: z.array(calendarDaySchema),
  /** The first slot that can be booked, whichever month it is in. */
  soonest: slotSchema.nullable(),
  /** The last day that has a slot. Null when none is left to come. */
  lastDay: z.string().nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;

const MONTH_HINT = 'Enter a month as YYYY-MM';
const monthQuery = z.object({
  month: z
    .string(MONTH_HINT)
    .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, MONTH_HINT)
    .optional(),
});

export const availabilityRoutes = {
  'GET /availability': {
    summary: "A month's days and slots. Without `month`, the month of the soonest free slot",
    query: monthQuery,
    response: availabilitySchema,
  },
  'GET /staff/availability': {
    summary: 'The same for staff, who may use any slot of today',
    query: monthQuery,
    response: availabilitySchema,
  },
} satisfies RouteTable;
