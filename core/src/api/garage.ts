import { z } from 'zod';
import { buildSheetSchema, newPartSchema, partSchema } from './buildSheet';
import { carSchema } from './cars';
import type { RouteTable } from './contract';
import { dueDoneSchema, dueItemSchema, newDueItemSchema } from './dueItems';
import { day, id, odometerKm, pageOf, pageQuery, sharedCode } from './fields';
import { entrySchema } from './serviceBook';

export const HAND_OVER_HOURS = 48;
export const HAND_OVER_CODE_LENGTH = 10;

const powerPointSchema = z.object({
  /** Null for the first point, which is the car as it left the factory. */
  jobId: z.string().nullable(),
  title: z.string(),
  date: z.string().nullable(),
  hp: z.number(),
  torqueNm: z.number().nullable(),
});
export type PowerPoint = z.infer<typeof powerPointSchema>;

const carProfileSchema = z.object({
  car: carSchema,
  power: z.array(powerPointSchema),
  build: buildSheetSchema,
  /** The most pressing first. */
  due: z.array(dueItemSchema),
  /** The newest of its service book. */
  entries: z.array(entrySchema),
});
export type CarProfile = z.infer<typeof carProfileSchema>;

const readingSchema = z.object({
  /** For a job or an entry, the id of its service book entry. */
  id: z.string(),
  source: z.enum(['job', 'entry', 'reading']),
  date: z.string(),
  odometerKm: z.number(),
  title: z.string().nullable(),
  jobId: z.string().nullable(),
});
export type OdometerReading = z.infer<typeof readingSchema>;

export const newReadingSchema = z.object({ date: day, odometerKm });

export const claimSchema = z.object({
  code: sharedCode.refine(
    (code) => code.length === HAND_OVER_CODE_LENGTH,
    `A hand-over code has ${HAND_OVER_CODE_LENGTH} letters and digits`,
  ),
});

export const garageRoutes = {
  'GET /cars/:id/profile': {
    summary: 'A car with its power history, build sheet, due items and newest entries',
    response: carProfileSchema,
  },
  'GET /car-profiles': {
    summary: 'The profile of each car in the garage',
    query: pageQuery,
    response: pageOf(carProfileSchema),
  },

  'POST /cars/:id/parts': {
    summary: "Add an owner's part to the build sheet",
    body: newPartSchema,
    response: partSchema,
  },
  'PUT /cars/:id/parts/:partId': {
    summary: "Replace an owner's part",
    body: newPartSchema,
    response: partSchema,
  },
  'DELETE /cars/:id/parts/:partId': { summary: "Remove an owner's part" },

  'GET /cars/:id/odometer': {
    summary: 'Mileage from jobs, entries and readings, newest first',
    query: pageQuery,
    response: pageOf(readingSchema),
  },
  'GET /cars/:id/odometer/check': {
    summary: 'The reading, if any, that would make this one out of order. `entryId` is an entry to leave out',
    query: z.object({
      date: day,
      odometerKm: z.coerce.number<number>('Give the mileage in km').pipe(odometerKm),
      entryId: id.optional(),
    }),
    response: z.object({ contradiction: readingSchema.nullable() }),
  },
  'POST /cars/:id/odometer': {
    summary: 'Note a reading. It replaces an earlier one of the same day',
    body: newReadingSchema,
    response: carSchema,
  },
  'DELETE /cars/:id/odometer/:readingId': { summary: 'Remove a reading' },

  'POST /cars/:id/due-items': { summary: 'Add a due item', body: newDueItemSchema, response: dueItemSchema },
  'PUT /cars/:id/due-items/:itemId': {
    summary: 'Replace a due item',
    body: newDueItemSchema,
    response: dueItemSchema,
  },
  'POST /cars/:id/due-items/:itemId/done': {
    summary: 'Mark a due item as done. One that repeats comes back as `next`',
    body: dueDoneSchema,
    response: z.object({ next: dueItemSchema.nullable() }),
    status: 200,
  },
  'DELETE /cars/:id/due-items/:itemId': { summary: 'Remove a due item' },

  'GET /cars/:id/hand-over': {
    summary: "When the car's hand-over code expires. Null with no live code",
    response: z.object({ expiresAt: z.string().nullable() }),
  },
  'POST /cars/:id/hand-over': {
    summary: 'Make a one-time hand-over code, which replaces any earlier one',
    response: z.object({ code: z.string(), expiresAt: z.string() }),
  },
  'DELETE /cars/:id/hand-over': { summary: 'Withdraw the hand-over code' },
  'POST /hand-overs': {
    summary: "Take over a car with its seller's code",
    body: claimSchema,
    response: carSchema,
  },
} satisfies RouteTable;
