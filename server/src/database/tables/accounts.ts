import type { Tier } from '@tuning/core/tiers';
import type { Bit, Millis } from '../columns';

export interface UserRow {
  id: string;
  authId: string;
  /** Null for a caller who gave none, and after deletion. */
  email: string | null;
  name: string;
  phone: string | null;
  /** Folded name and phone digits, for the staff's search. */
  searchText: string;
  isStaff: Bit;
  referralCode: string;
  referredBy: string | null;
  /** The invitee's discount while it is unused, else 0. */
  referralDiscountCents: number;
  lifetimeSpendCents: number;
  tier: Tier;
  walletCents: number;
  pushToken: string | null;
  noticeCount: number;
  noticesReadUpTo: number;
  createdAt: Millis;
  registeredAt: Millis | null;
  deletedAt: Millis | null;
}

export interface AccountTables {
  users: UserRow;
  sessions: { tokenHash: string; userId: string; lastUsedAt: Millis };
  /** Made from `users` and `cars` by `indexCustomer`. */
  searchKeys: { key: number; userId: string };
  signInCodes: { emailHash: string; codeHash: string; triesLeft: number; expiresAt: Millis };
  /** Counts toward a limit until it expires. Stored, so that the limit holds across processes. */
  attempts: { id: string; counter: string; subject: string; expiresAt: Millis };
  /** Keyed hashes of deleted accounts' addresses, which earn no second referral. */
  formerAddresses: { emailHash: string };
  idempotencyKeys: {
    userId: string;
    route: string;
    key: string;
    requestHash: string;
    response: string;
    createdAt: Millis;
  };
}
