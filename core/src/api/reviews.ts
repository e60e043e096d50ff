import { z } from 'zod';
import type { RouteTable } from './contract';
import { id, optionalText, pageOf, pageQuery } from './fields';

export const MAX_STARS = 5;
export const MAX_REVIEW_LENGTH = 1000;

export const reviewSchema = z.object({
  id: z.string(),
  userId: z.string(),
  jobId: z.string(),
  stars: z.number(),
  text: z.string().nullable(),
  createdAt: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;

const staffReviewSchema = reviewSchema.extend({ customerName: z.string(), jobTitle: z.string() });
export type StaffReview = z.infer<typeof staffReviewSchema>;

const STAR_RANGE = `Choose from 1 to ${MAX_STARS} stars`;

export const newReviewSchema = z.object({
  jobId: id,
  stars: z.int(STAR_RANGE).min(1, STAR_RANGE).max(MAX_STARS, STAR_RANGE),
  text: optionalText(MAX_REVIEW_LENGTH),
});

export type NewReview = z.output<typeof newReviewSchema>;

export const reviewRoutes = {
  'POST /reviews': { summary: 'Review a completed job, once', body: newReviewSchema, response: reviewSchema },
  'GET /staff/reviews': {
    summary: 'All reviews, newest first',
    query: pageQuery,
    response: pageOf(staffReviewSchema),
  },
} satisfies RouteTable;
