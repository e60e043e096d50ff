import type { IdentityProof } from '@tuning/core/api/providers';

/** What a finished sign-in at the provider leaves the app with. */
export type ProviderResult = Omit<IdentityProof, 'nonce'> | { ticket: string; codeVerifier: string };
