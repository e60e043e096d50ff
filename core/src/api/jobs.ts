import { z } from 'zod';
import { LINE_KINDS, linesMismatch, MAX_LINES } from '../jobLines';
import { TIERS } from '../tiers';
import { priceSchema } from './bookings';
import { buildSheetSchema, buildUpdateSchema } from './buildSheet';
import type { RouteTable } from './contract';
import { newDueItemsSchema } from './dueItems';
import {
  cents,
  choice,
  horsepower,
  MAX_PHOTOS,
  odometerKm,
  omittable,
  optionalText,
  text,
  torqueNm,
  uploadUrls,
} from './fields';
import { mediaSchema } from './media';
import { reviewSchema } from './reviews';

export const MAX_UPDATE_LENGTH = 2000;
export const MAX_REPORT_LENGTH = 2000;
export const MAX_REASON_LENGTH = 500;
export const MAX_UPDATES_PER_JOB = 200;

const jobUpdateSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  media: z.array(mediaSchema),
  createdAt: z.string(),
});
export type JobUpdate = z.infer<typeof jobUpdateSchema>;

export const newJobUpdateSchema = z.object({
  text: text(MAX_UPDATE_LENGTH),
  media: omittable(
    z
      .array(z.object({ url: text(600) }), 'Send a list of uploads, each with its url')
      .max(MAX_PHOTOS, `Attach at most ${MAX_PHOTOS} files`),
  ),
});
export type NewJobUpdate = z.output<typeof newJobUpdateSchema>;

export const jobLineSchema = z.object({
  kind: choice(LINE_KINDS),
  description: text(120),
  amountCents: cents,
});
export type JobLine = z.output<typeof jobLineSchema>;

/** The figures whose old and new values a correction keeps. */
export const CORRECTED_FIGURES = [
  'finalAmountCents',
  'creditsUsedCents',
  'hpAfter',
  'torqueNm',
  'odometerKm',
] as const;

const correctionSchema = z.object({
  id: z.string(),
  reason: z.string(),
  authorName: z.string(),
  changes: z.array(
    z.object({ figure: z.enum(CORRECTED_FIGURES), from: z.number().nullable(), to: z.number().nullable() }),
  ),
  createdAt: z.string(),
});
export type Correction = z.infer<typeof correctionSchema>;

const jobSchema = z.object({
  id: z.string(),
  /** For a later owner of the car: date, work, mileage and power, with everything else null or empty. */
  reduced: z.boolean(),
  bookingId: z.string().nullable(),
  carId: z.string().nullable(),
  /** The service and the car. */
  title: z.string(),
  serviceName: z.string(),
  carName: z.string(),
  status: z.enum(['in_progress', 'completed']),
  hpBefore: z.number(),
  hpAfter: z.number().nullable(),
  torqueNm: z.number().nullable(),
  odometerKm: z.number().nullable(),
  workDone: z.string().nullable(),
  advice: z.string().nullable(),
  photos: z.array(mediaSchema),
  lines: z.array(jobLineSchema),
  discountPct: z.number().nullable(),
  finalAmountCents: z.number().nullable(),
  bill: priceSchema.nullable(),
  /** Oldest first. */
  updates: z.array(jobUpdateSchema),
  /** Oldest first. */
  corrections: z.array(correctionSchema),
  review: reviewSchema.nullable(),
  /** Whether the caller can still leave a review. */
  reviewable: z.boolean(),
  startedAt: z.string().nullable(),
  completedAt: z.string().nullable(),
});
export type Job = z.infer<typeof jobSchema>;

const billingTermsSchema = z.object({
  customerName: z.string(),
  carPlate: z.string(),
  bookedWorkCents: z.number(),
  discountPct: z.number(),
  /** The invitee's discount that goes to this job. */
  referralCents: z.number(),
  /** Reserved at booking, or used by the completed job. */
  heldCreditsCents: z.number(),
  walletCents: z.number(),
  tier: z.enum(TIERS),
  /** The customer's lifetime spend without this job. */
  otherSpendCents: z.number(),
});
export type BillingTerms = z.infer<typeof billingTermsSchema>;

const completionTermsSchema = billingTermsSchema.extend({
  /** With the stage that the job's service gives. Null once the car has left the customer's garage. */
  build: buildSheetSchema.nullable(),
  lastOdometerKm: z.number().nullable(),
});
export type CompletionTerms = z.infer<typeof completionTermsSchema>;

const resultSchema = z.object({
  workCents: cents,
  hpAfter: horsepower,
  creditsUsedCents: omittable(cents),
  odometerKm: odometerKm.nullish(),
  torqueNm: torqueNm.nullish(),
  workDone: optionalText(MAX_REPORT_LENGTH),
  advice: optionalText(MAX_REPORT_LENGTH),
  lines: z
    .array(jobLineSchema, 'Send a list of lines')
    .max(MAX_LINES, `A bill has at most ${MAX_LINES} lines`)
    .optional(),
  photoUrls: uploadUrls().optional(),
  build: buildUpdateSchema.optional(),
  dueItems: newDueItemsSchema.optional(),
});

function checkLines(
  { lines, workCents }: Partial<z.output<typeof resultSchema>>,
  check: z.RefinementCtx,
): void {
  const message = lines && workCents !== undefined && linesMismatch(lines, workCents);
  if (message) check.addIssue({ code: 'custom', path: ['lines'], message });
}

export const completionSchema = resultSchema.superRefine(checkLines);
export type Completion = z.output<typeof completionSchema>;

export const newCorrectionSchema = resultSchema
  .partial()
  .extend({ reason: text(MAX_REASON_LENGTH) })
  .superRefine(checkLines);
export type NewCorrection = z.output<typeof newCorrectionSchema>;

export const jobRoutes = {
  'GET /jobs/:id': { summary: 'One job, with its updates and its bill', response: jobSchema },
  'POST /staff/jobs/:id/updates': {
    summary: 'Post an update to a job in progress, and notify its owner',
    body: newJobUpdateSchema,
    response: jobUpdateSchema,
  },
  'GET /staff/jobs/:id/terms': {
    summary: "What a job's bill and the customer's tier are worked out from",
    response: completionTermsSchema,
  },
  'GET /staff/jobs/:id/odometer-check': {
    summary: "The reading, if any, that would make this mileage out of order in the car's history",
    query: z.object({ odometerKm: z.coerce.number<number>('Give the mileage in km').pipe(odometerKm) }),
    response: z.object({ contradiction: z.object({ date: z.string(), odometerKm: z.number() }).nullable() }),
  },
  'PATCH /staff/jobs/:id/complete': {
    summary: 'Complete a job and bill it',
    body: completionSchema,
    response: jobSchema,
  },
  'PATCH /staff/jobs/:id/correct': {
    summary: 'Correct a completed job. What is left out stays, and the reason is kept',
    body: newCorrectionSchema,
    response: jobSchema,
  },
} satisfies RouteTable;
