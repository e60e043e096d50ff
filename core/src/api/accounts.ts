import { z } from 'zod';
import { TIERS } from '../tiers';
import type { RouteTable } from './contract';
import { email, optionalText, phone, sharedCode, text } from './fields';

const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  /** False until `POST /auth/register` has finished the sign-up. */
  registered: z.boolean(),
  isStaff: z.boolean(),
  referralCode: z.string(),
  referredBy: z.string().nullable(),
  /** The invitee's discount that still waits for a first completed job, else 0. */
  referralDiscountCents: z.number(),
  lifetimeSpendCents: z.number(),
  tier: z.enum(TIERS),
  walletCents: z.number(),
  unreadNotices: z.number(),
  pushToken: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const personName = text(80);

export const signInCode = text(20)
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), 'The code has six digits');

export const codeRequestSchema = z.object({ email });
export const codeCheckSchema = z.object({ email, code: signInCode });
export const registrationSchema = z.object({ name: personName, referralCode: sharedCode.nullish() });
export const profileEditSchema = z.object({
  name: personName.optional(),
  phone,
  pushToken: optionalText(200),
});

export const accountRoutes = {
  'POST /auth/email/request': { summary: 'Mail a one-time code', access: 'public', body: codeRequestSchema },
  'POST /auth/email/verify': {
    summary: 'Sign in with the mailed code',
    access: 'public',
    body: codeCheckSchema,
    response: sessionSchema,
    status: 200,
  },
  'POST /auth/register': {
    summary: 'Finish the sign-up, once',
    access: 'signingUp',
    body: registrationSchema,
    response: sessionSchema,
    status: 200,
  },
  'POST /auth/logout': { summary: 'End this session', access: 'signingUp' },
  'GET /me': { summary: 'The signed-in user', access: 'signingUp', response: userSchema },
  'PATCH /me': { summary: 'Edit name, phone or push token', body: profileEditSchema, response: userSchema },
  'DELETE /me': { summary: 'Delete the account', access: 'signingUp' },
} satisfies RouteTable;
