import { z } from 'zod';
import type { RouteTable } from './contract';
import { cents, pageOf, pageQuery, text, wholeNumber } from './fields';
import { moment } from './moment';

export const trackDaySchema = z.object({
  id: z.string(),
  title: z.string(),
  circuit: z.string(),
  date: z.string(),
  placesTotal: z.number(),
  /** The total less those interested, at least 0. */
  placesLeft: z.number(),
  priceCents: z.number(),
  description: z.string(),
  interestedCount: z.number(),
  /** Whether the caller has registered interest. */
  interested: z.boolean(),
  /** Its day has ended. */
  over: z.boolean(),
});
export type TrackDay = z.infer<typeof trackDaySchema>;

export const TRACK_DAY_TEXT_LIMIT = 2000;

export const newTrackDaySchema = z.object({
  title: text(80),
  circuit: text(80),
  date: moment,
  placesTotal: wholeNumber(1, 1000),
  priceCents: cents,
  description: text(TRACK_DAY_TEXT_LIMIT, 0).optional(),
});
export type NewTrackDay = z.output<typeof newTrackDaySchema>;

const interestedCustomerSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  createdAt: z.string(),
});
export type InterestedCustomer = z.infer<typeof interestedCustomerSchema>;

export const trackDayRoutes = {
  'GET /track-days': {
    summary: 'Track days from today on, soonest first',
    query: pageQuery,
    response: pageOf(trackDaySchema),
  },
  'GET /track-days/:id': { summary: 'One track day', response: trackDaySchema },
  'PUT /track-days/:id/interest': { summary: 'Register interest', response: trackDaySchema },
  'DELETE /track-days/:id/interest': { summary: 'Withdraw interest', response: trackDaySchema },
  'GET /staff/track-days': {
    summary: 'Every track day, latest first',
    query: pageQuery,
    response: pageOf(trackDaySchema),
  },
  'POST /staff/track-days': {
    summary: "Add a track day. A date without an offset is on the workshop's clock",
    body: newTrackDaySchema,
    response: trackDaySchema,
  },
  'PATCH /staff/track-days/:id': {
    summary: 'Edit a track day',
    body: newTrackDaySchema.partial(),
    response: trackDaySchema,
  },
  'DELETE /staff/track-days/:id': { summary: 'Delete a track day' },
  'GET /staff/track-days/:id/interested': {
    summary: 'Who is interested, in the order that they said so',
    query: pageQuery,
    response: pageOf(interestedCustomerSchema),
  },
} satisfies RouteTable;
