import { z } from 'zod';
import { day, id, optionalText, text, wholeNumber } from './fields';

export const MAX_PARTS = 100;

/** `previous`: an earlier owner added it. */
const PART_SOURCES = ['workshop', 'owner', 'previous'] as const;

export const partSchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(PART_SOURCES),
  fittedOn: z.string().nullable(),
});
export type Part = z.infer<typeof partSchema>;

export const buildSheetSchema = z.object({
  /** 0 for a stock car. */
  stage: z.number(),
  mapVersion: z.string().nullable(),
  requiredFuel: z.string().nullable(),
  parts: z.array(partSchema),
});
export type BuildSheet = z.infer<typeof buildSheetSchema>;

const partName = text(80);
const TOO_MANY = `A build sheet holds at most ${MAX_PARTS} parts`;

export const newPartSchema = z.object({ name: partName, fittedOn: day.nullish() });
export type NewPart = z.output<typeof newPartSchema>;

/** What staff change with a job. What is left out stays as it is. */
export const buildUpdateSchema = z.object({
  stage: wholeNumber(0, 3).optional(),
  mapVersion: optionalText(40),
  requiredFuel: optionalText(40),
  fittedParts: z.array(partName, 'Send a list of part names').max(MAX_PARTS, TOO_MANY).optional(),
  removedPartIds: z.array(id, 'Send a list of part ids').max(MAX_PARTS, TOO_MANY).optional(),
});
export type BuildUpdate = z.output<typeof buildUpdateSchema>;
