import { z } from 'zod';
import type { RouteTable } from './contract';
import { cents, choice, durationHours, id, pageOf, pageQuery, text, uploadUrls } from './fields';
import { mediaSchema } from './media';

const QUOTE_STATUSES = ['pending', 'answered', 'accepted', 'declined', 'expired'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const QUOTE_EXPIRY_DAYS = 30;
export const MIN_DESCRIPTION_LENGTH = 20;
export const MAX_DESCRIPTION_LENGTH = 2000;

const quoteSchema = z.object({
  id: z.string(),
  userId: z.string(),
  carId: z.string(),
  carName: z.string(),
  carPlate: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  photos: z.array(mediaSchema),
  status: z.enum(QUOTE_STATUSES),
  priceItemId: z.string().nullable(),
  serviceName: z.string().nullable(),
  priceCents: z.number().nullable(),
  durationHours: z.number().nullable(),
  /** The booking that it became, while it is `accepted`. */
  bookingId: z.string().nullable(),
  answeredAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Quote = z.infer<typeof quoteSchema>;

const staffQuoteSchema = quoteSchema.extend({
  customerName: z.string(),
  customerPhone: z.string().nullable(),
  carYear: z.number(),
  carHp: z.number(),
  /** Until the reply, or until now. */
  waitedMinutes: z.number(),
});
export type StaffQuote = z.infer<typeof staffQuoteSchema>;

export const newQuoteSchema = z.object({
  carId: id,
  description: text(MAX_DESCRIPTION_LENGTH, MIN_DESCRIPTION_LENGTH),
  photoUrls: uploadUrls().min(1, 'Add at least one photo'),
});
export type NewQuote = z.output<typeof newQuoteSchema>;

export const quoteReplySchema = z.object({
  priceCents: cents,
  durationHours,
  priceItemId: id,
  /** Replaces a reply that is not booked yet. Without it, a second reply is a 409. */
  revise: z.boolean('Use true or false').optional(),
});
export type QuoteReply = z.output<typeof quoteReplySchema>;

export const quoteRoutes = {
  'GET /quotes': {
    summary: "The customer's quotes, newest first",
    query: pageQuery,
    response: pageOf(quoteSchema),
  },
  'POST /quotes': { summary: 'Ask for a quote', body: newQuoteSchema, response: quoteSchema },
  'GET /quotes/:id': { summary: 'One quote', response: quoteSchema },
  'PATCH /quotes/:id/decline': { summary: 'Decline an answered quote', response: quoteSchema },
  'GET /staff/quotes': {
    summary: 'The inbox: pending quotes, oldest first. With another status, those quotes, newest first',
    query: pageQuery.extend({ status: choice(QUOTE_STATUSES).optional() }),
    response: pageOf(staffQuoteSchema),
  },
  'GET /staff/quotes/:id': { summary: "Any customer's quote", response: staffQuoteSchema },
  'PATCH /staff/quotes/:id/reply': {
    summary: 'Reply with a price, a time estimate and the service to book',
    body: quoteReplySchema,
    response: quoteSchema,
  },
} satisfies RouteTable;
