import type { Provider } from '@tuning/core/api/providers';
import type { Millis } from '../columns';

export interface IdentityRow {
  provider: Provider;
  subject: string;
  userId: string;
  clientId: string;
  /** Apple's, kept only to be revoked. It is of no use without the workshop's Apple key. */
  refreshToken: string | null;
}

export interface ProviderTables {
  identities: IdentityRow;
  /** Nonces that were spent, kept while their token lasts. */
  providerNonces: {
    nonceHash: string;
    /** JSON of an identity that waits for an email code. */
    waitingIdentity: string | null;
    expiresAt: Millis;
  };
  /** Sign-ins through the callback: keyed by their state at first, and by their ticket once `proof` is set. */
  providerFlows: {
    keyHash: string;
    provider: Provider;
    returnUrl: string;
    appState: string;
    codeChallenge: string;
    proof: string | null;
    expiresAt: Millis;
  };
  appleRevocations: { id: string; clientId: string; refreshToken: string; triesLeft: number; dueAt: Millis };
}
