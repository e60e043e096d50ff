import { z } from 'zod';
import type { RouteTable } from './contract';
import { pageOf, pageQuery } from './fields';

const WALLET_ENTRY_TYPES = ['referral_earn', 'spend', 'reversal'] as const;
export type WalletEntryType = (typeof WALLET_ENTRY_TYPES)[number];

const walletEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(WALLET_ENTRY_TYPES),
  amountCents: z.number(),
  /** The referral that earned it, or the booking that spent or returned it. */
  refId: z.string(),
  /** That booking's service. */
  serviceName: z.string().nullable(),
  createdAt: z.string(),
});
export type WalletEntry = z.infer<typeof walletEntrySchema>;

const referralSchema = z.object({
  id: z.string(),
  /** The friend's first name; null once they have deleted their account. */
  name: z.string().nullable(),
  status: z.enum(['pending', 'rewarded']),
  createdAt: z.string(),
});
export type Referral = z.infer<typeof referralSchema>;

export const clubRoutes = {
  'GET /wallet': {
    summary: 'The balance and its entries, newest first',
    query: pageQuery,
    response: pageOf(walletEntrySchema).extend({ balanceCents: z.number() }),
  },
  'GET /referrals': {
    summary: "Friends who signed up with the caller's code, newest first",
    query: pageQuery,
    response: pageOf(referralSchema),
  },
} satisfies RouteTable;
