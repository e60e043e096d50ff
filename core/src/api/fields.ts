import { z } from 'zod';
import { formatMoney, formatNumber } from '../format';
import { MAX_HP } from '../power';
import { digitsOf, tidyCode } from '../text';

const MAX_AMOUNT_CENTS = 100_000_000;
const MAX_ODOMETER_KM = 5_000_000;
export const MAX_PHOTOS = 8;

const required = (expected: string): { error: (issue: { input?: unknown }) => string } => ({
  error: ({ input }) => (input === undefined || input === null ? 'This is required' : expected),
});

// PostgreSQL cannot store a NUL, and no keyboard types one.
const storableText = z
  .string(required('Enter text'))
  .trim()
  .refine((value) => !value.includes('\0'), 'This holds a character that cannot be stored');

/** Trimmed before it is counted, and counted in characters, so an emoji is one. */
export function text(max: number, min = 1): z.ZodString {
  return storableText
    .refine(
      (value) => [...value].length >= min,
      min === 1 ? 'This is required' : `Write at least ${min} characters`,
    )
    .refine((value) => [...value].length <= max, `Use at most ${formatNumber(max)} characters`)
    .meta({ minLength: min, maxLength: max });
}

/** May be left out. Empty text and null both clear it. */
export function optionalText(max: number): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return text(max, 0)
    .nullable()
    .transform((value) => value || null)
    .optional();
}

/** May be left out, or sent as null, which is how many clients leave a field out. */
export function omittable<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodOptional<z.ZodType<Output | undefined, Input | null>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

export function wholeNumber(min: number, max: number, unit = ''): z.ZodInt {
  const range = `Enter a whole number from ${min} to ${max > 9999 ? formatNumber(max) : max}${unit}`;
  return z.int(required(range)).min(min, range).max(max, range);
}

export function choice<const T extends readonly string[]>(values: T): z.ZodEnum<{ [V in T[number]]: V }> {
  return z.enum(values, required(`Choose one of: ${values.join(', ')}`));
}

export const id = text(64);

export const cents = z
  .int(required('Give the amount in whole cents'))
  .min(0, 'An amount cannot be negative')
  .max(MAX_AMOUNT_CENTS, `An amount is at most ${formatMoney(MAX_AMOUNT_CENTS)}`);

export const horsepower = wholeNumber(1, MAX_HP, ' hp');
export const torqueNm = wholeNumber(1, 10_000, ' Nm');
export const odometerKm = wholeNumber(0, MAX_ODOMETER_KM, ' km');

export const durationHours = z
  .number(required('Enter the hours'))
  .min(0.05, 'Enter a duration of 3 minutes or more')
  .max(1000, 'Enter at most 1,000 hours');

const inOurTime = (value: string): boolean => value >= '1900' && value < '2200';
const YEAR_RANGE = 'The year must be from 1900 to 2199';

export const day = z.iso.date(required('Enter a date as YYYY-MM-DD')).refine(inOurTime, YEAR_RANGE);
export const timeOfDay = z.iso.time({ precision: -1, ...required('Enter a time as HH:mm') });

const INSTANT_HINT = required('Enter a date and time with its offset, such as 2027-03-29T09:00:00+02:00');
export const instant = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], INSTANT_HINT)
  .refine(inOurTime, YEAR_RANGE);

export const email = text(254)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.com')
  .regex(/@.+\../, 'Enter an email address, such as name@example.com');

export const phone = optionalText(30).refine(
  (value) => !value || (/^\+?[\d\s()./-]+$/.test(value) && digitsOf(value).length >= 5),
  'Enter a phone number, such as +39 02 1234567',
);

export const sharedCode = text(40, 0).transform(tidyCode);

/** The `url` of each file, as `POST /uploads` or an earlier answer gave it. */
export function uploadUrls(max = MAX_PHOTOS): z.ZodArray<z.ZodString> {
  return z
    .array(text(600), required('Send a list of upload addresses'))
    .max(max, `Attach at most ${max} files`);
}

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()], 'Use true or false');

export const pageQuery = z.object({ cursor: text(600, 0).optional() });

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
