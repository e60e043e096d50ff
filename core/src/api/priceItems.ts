import { z } from 'zod';
import type { RouteTable } from './contract';
import { cents, choice, durationHours, optionalText, pageOf, pageQuery, text } from './fields';

export const PRICE_CATEGORIES = ['stage1', 'stage2', 'stage3', 'alarm_reset', 'check', 'other'] as const;
export type PriceCategory = (typeof PRICE_CATEGORIES)[number];

const priceItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(PRICE_CATEGORIES),
  description: z.string().nullable(),
  /** What the car needs first, such as a downpipe or 98 octane. */
  requirements: z.string().nullable(),
  priceFromCents: z.number(),
  durationHours: z.number(),
  bookable: z.boolean(),
  active: z.boolean(),
});
export type PriceItem = z.infer<typeof priceItemSchema>;

export const newPriceItemSchema = z.object({
  name: text(80),
  category: choice(PRICE_CATEGORIES),
  description: optionalText(500),
  requirements: optionalText(500),
  priceFromCents: cents,
  durationHours,
  bookable: z.boolean('Say whether customers can book it'),
  active: z.boolean('Say whether it is on the price list'),
});
export type NewPriceItem = z.output<typeof newPriceItemSchema>;

export const priceItemRoutes = {
  'GET /price-items': { summary: 'The price list', query: pageQuery, response: pageOf(priceItemSchema) },
  'GET /staff/price-items': {
    summary: 'Every price item, inactive ones too',
    query: pageQuery,
    response: pageOf(priceItemSchema),
  },
  'POST /staff/price-items': {
    summary: 'Add a price item',
    body: newPriceItemSchema,
    response: priceItemSchema,
  },
  'PATCH /staff/price-items/:id': {
    summary: 'Edit a price item',
    body: newPriceItemSchema.partial(),
    response: priceItemSchema,
  },
  'DELETE /staff/price-items/:id': {
    summary: 'Delete a price item. One that was ever booked or quoted is deactivated instead',
    response: z.object({ deleted: z.boolean() }),
  },
} satisfies RouteTable;
