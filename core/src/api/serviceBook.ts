import { z } from 'zod';
import { ENTRY_KINDS } from '../entryKinds';
import type { RouteTable } from './contract';
import {
  cents,
  choice,
  day,
  flag,
  odometerKm,
  optionalText,
  pageOf,
  pageQuery,
  text,
  uploadUrls,
} from './fields';
import { mediaSchema } from './media';

export const MAX_ENTRY_TITLE = 200;
export const MAX_ENTRY_NOTES = 5000;
export const MAX_BOOK_SEARCH = 100;

const SOURCES = ['workshop', 'owner'] as const;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const entryDetailsSchema = z.object({
  source: z.enum(SOURCES),
  date: z.string(),
  kind: z.enum(ENTRY_KINDS),
  title: z.string(),
  odometerKm: z.number().nullable(),
  costCents: z.number().nullable(),
  place: z.string().nullable(),
  /** The owner's notes, or the work that the workshop did. */
  notes: z.string().nullable(),
  jobId: z.string().nullable(),
});
export type EntryDetails = z.infer<typeof entryDetailsSchema>;

export const entrySchema = entryDetailsSchema.extend({
  id: z.string(),
  /** From an earlier owner's time. */
  inherited: z.boolean(),
  photos: z.array(mediaSchema),
});
export type BookEntry = z.infer<typeof entrySchema>;

const totalsSchema = z.object({ count: z.number(), costCents: z.number() });
const yearSchema = totalsSchema.extend({ year: z.string(), workshopCount: z.number() });
export type BookYear = z.infer<typeof yearSchema>;

/** `totals` and `years` cover every page of what the filters let through. */
const bookPageSchema = pageOf(entrySchema).extend({ totals: totalsSchema, years: z.array(yearSchema) });
export type BookPage = z.infer<typeof bookPageSchema>;

const bookFilterSchema = z.object({
  search: text(MAX_BOOK_SEARCH, 0).optional(),
  kind: choice(ENTRY_KINDS).optional(),
  source: choice(SOURCES).optional(),
});
export type BookFilter = z.infer<typeof bookFilterSchema>;

export const newEntrySchema = z.object({
  date: day,
  title: text(MAX_ENTRY_TITLE),
  kind: choice(ENTRY_KINDS).optional(),
  odometerKm: odometerKm.nullish(),
  costCents: cents.nullish(),
  place: optionalText(200),
  notes: optionalText(MAX_ENTRY_NOTES),
  photoUrls: uploadUrls().optional(),
});
export type NewEntry = z.output<typeof newEntrySchema>;

const importSchema = z.object({
  /** The entries that were added, or that would be. */
  items: z.array(entryDetailsSchema),
  /** The rows that cannot be read, numbered as a spreadsheet numbers them. */
  skipped: z.array(z.object({ row: z.number(), reason: z.string() })),
  /** How many rows the book holds already. */
  duplicates: z.number(),
});
export type BookImport = z.infer<typeof importSchema>;

export const serviceBookRoutes = {
  'GET /cars/:id/service-book': {
    summary: "A car's history, newest first",
    query: pageQuery.extend(bookFilterSchema.shape),
    response: bookPageSchema,
  },
  'POST /cars/:id/service-book': {
    summary: "Add an owner's entry",
    body: newEntrySchema,
    response: entrySchema,
  },
  'GET /cars/:id/service-book/:entryId': { summary: 'One entry', response: entrySchema },
  'PATCH /cars/:id/service-book/:entryId': {
    summary: "Edit an owner's entry",
    body: newEntrySchema.partial(),
    response: entrySchema,
  },
  'DELETE /cars/:id/service-book/:entryId': { summary: "Delete an owner's entry" },
  'POST /cars/:id/service-book/import': {
    summary: "Add the rows of a CSV file as owner's entries, or preview them",
    query: z.object({ preview: flag.optional(), dateOrder: choice(DATE_ORDERS).optional() }),
    multipart: true,
    status: 200,
    response: importSchema,
  },
  'GET /cars/:id/service-book.csv': { summary: 'The whole book as a spreadsheet', file: 'text/csv' },
  'GET /cars/:id/service-book.pdf': {
    summary: 'The book as a document for a buyer, with prices only on request',
    query: z.object({ prices: flag.optional() }),
    file: 'application/pdf',
  },
} satisfies RouteTable;
