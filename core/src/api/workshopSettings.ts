import { z } from 'zod';
import { minutesOf, type OpeningPeriod } from '../openingHours';
import type { RouteTable } from './contract';
import { optionalText, phone, text, timeOfDay, wholeNumber } from './fields';
import { newPriceItemSchema } from './priceItems';
import { slotCapacity } from './slots';

const MAX_PERIODS = 42;
const MAX_STARTER_ITEMS = 50;

const periodSchema = z
  .object({ weekday: wholeNumber(1, 7), from: timeOfDay, to: timeOfDay })
  .refine(({ from, to }) => from < to, 'Closing time must be after opening time');

const overlap = (a: OpeningPeriod, b: OpeningPeriod): boolean =>
  a !== b && a.weekday === b.weekday && a.from < b.to && b.from < a.to;

const weeklyHours = z
  .array(periodSchema, 'Send a list of opening periods')
  .max(MAX_PERIODS, { error: `Use at most ${MAX_PERIODS} opening periods a week`, abort: true })
  .refine((all) => !all.some((a) => all.some((b) => overlap(a, b))), 'Two periods overlap on the same day');

const SLOT_RANGE = 'Enter a slot length from 15 minutes to 12 hours';

const workshopSettingsSchema = z.object({
  name: text(60),
  address: optionalText(200),
  phone,
  hours: weeklyHours,
  /** The length of a drop-off window. */
  slotHours: z.number(SLOT_RANGE).min(0.25, SLOT_RANGE).max(12, SLOT_RANGE),
  placesPerSlot: slotCapacity,
  /** How many cars are worked on at once. Times opening hours, it gives the hours available. */
  bays: wholeNumber(1, 1000),
});
export type WorkshopSettings = z.output<typeof workshopSettingsSchema>;

export const setUpSchema = workshopSettingsSchema.extend({
  priceItems: z.array(newPriceItemSchema).max(MAX_STARTER_ITEMS).optional(),
});
export type SetUp = z.output<typeof setUpSchema>;

/** Hours too short for any slot are surely a slip, since nobody could book. */
export function holdsASlot({ hours, slotHours }: Pick<WorkshopSettings, 'hours' | 'slotHours'>): boolean {
  return (
    hours.length === 0 || hours.some(({ from, to }) => minutesOf(to) - minutesOf(from) >= slotHours * 60)
  );
}

const savedSettingsSchema = z.object({
  name: z.string(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  hours: z.array(z.object({ weekday: z.number(), from: z.string(), to: z.string() })),
  slotHours: z.number(),
  placesPerSlot: z.number(),
  bays: z.number(),
});
export type SavedSettings = z.infer<typeof savedSettingsSchema>;

export const workshopSettingsRoutes = {
  'POST /staff/set-up': {
    summary: 'First-run set-up: details, weekly hours and a first price list',
    body: setUpSchema,
    response: savedSettingsSchema,
  },
  'GET /staff/workshop': {
    summary: "The workshop's settings. Null before set-up",
    response: z.object({ settings: savedSettingsSchema.nullable() }),
  },
  'PATCH /staff/workshop': {
    summary: 'Edit details or weekly hours. Slots follow, and booked ones stay',
    body: workshopSettingsSchema.partial(),
    response: savedSettingsSchema,
  },
} satisfies RouteTable;
