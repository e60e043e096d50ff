import { z } from 'zod';
import { DUE_STATES } from '../due';
import { day, id, odometerKm, text, wholeNumber } from './fields';

export const MAX_DUE_ITEMS = 50;

export const dueItemSchema = z.object({
  id: z.string(),
  carId: z.string(),
  title: z.string(),
  source: z.enum(['workshop', 'owner']),
  dueDate: z.string().nullable(),
  dueKm: z.number().nullable(),
  repeatMonths: z.number().nullable(),
  repeatKm: z.number().nullable(),
  state: z.enum(DUE_STATES),
  daysLeft: z.number().nullable(),
  kmLeft: z.number().nullable(),
  /** The parameters of the Book screen. */
  booking: z.object({ carId: z.string(), priceItemId: z.string().optional() }),
});
export type DueItem = z.infer<typeof dueItemSchema>;

export const newDueItemSchema = z
  .object({
    title: text(60),
    dueDate: day.nullish(),
    dueKm: odometerKm.nullish(),
    repeatMonths: wholeNumber(1, 120).nullish(),
    repeatKm: wholeNumber(100, 500_000, ' km').nullish(),
    /** The service that its booking opens with. */
    priceItemId: id.nullish(),
  })
  .superRefine(({ dueDate, dueKm, repeatMonths, repeatKm }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (!dueDate && dueKm == null) refuse('dueDate', 'Give a date, a mileage or both');
    else if (repeatMonths && !dueDate) refuse('dueDate', 'Give the first date, as it repeats by months');
    else if (repeatKm && dueKm == null) refuse('dueKm', 'Give the first mileage, as it repeats by distance');
  });
export type NewDueItem = z.output<typeof newDueItemSchema>;

/** What staff add with a job. */
export const newDueItemsSchema = z
  .array(newDueItemSchema, 'Send a list of due items')
  .max(10, 'Add at most 10 due items at once');

export const dueDoneSchema = z.object({ date: day.optional(), odometerKm: odometerKm.nullish() });
