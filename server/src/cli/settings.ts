import { resolve } from 'node:path';
import { email } from '@tuning/core/api/fields';
import { IANAZone } from 'luxon';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const text = (meaning: string): z.ZodString => z.string(`is required: ${meaning}`);

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const complaint = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, complaint)
    .transform(Number)
    .pipe(z.number().min(min, complaint).max(max, complaint));
}

function address(protocol: RegExp, example: string): z.ZodType<string, string> {
  const meaning = `an address such as ${example}`;
  return text(meaning).pipe(z.url({ protocol, error: `must be ${meaning}` }));
}

const isEmail = (value: string): boolean => email.safeParse(value).success;

export const demoSettings = z.object({
  PORT: wholeNumber(0, 65_535).optional(),
});

export const storageSettings = z.object({
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/database')
    .optional(),
});

export const serverSettings = storageSettings.extend({
  PORT: demoSettings.shape.PORT.default(3000),
  HOST: z.string().default('127.0.0.1'),
  WORKSHOP_TZ: text("the workshop's time zone, such as Europe/Rome").refine(
    (zone) => IANAZone.isValidZone(zone) && !/^[+-]/.test(zone),
    'must be an IANA time zone, such as Europe/Rome',
  ),
  STAFF_EMAILS: z
    .string()
    .default('')
    .transform((list) =>
      list
        .split(',')
        .map((entry) => entry.trim().toLowerCase())
        .filter(Boolean),
    )
    .refine((list) => list.every(isEmail), 'must be email addresses, separated by commas'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: text('the sender of mail, such as "Workshop <hello@example.com>"').refine(
    (sender) => z.regexes.html5Email.test(/<(.*)>$/.exec(sender)?.[1] ?? sender),
    'must be an email address, or "Name <address>"',
  ),
  PUBLIC_URL: address(/^https?$/, 'https://app.example.com')
    .transform((value) => new URL(value))
    .refine(({ href, origin }) => href === `${origin}/`, 'must have no path, query or password')
    .transform(({ origin }) => origin)
    .optional(),
  TRUST_PROXY: z.stringbool('must be true or false').default(false),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(1200),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

/** Names every bad setting at once. It never repeats a value, since some hold passwords. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  throw new Error(['Check these settings:', ...faults].join('\n'));
}
