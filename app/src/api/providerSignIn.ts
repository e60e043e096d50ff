import type { Session } from '@tuning/core/api/accounts';
import type { ProviderOffer } from '@tuning/core/api/providers';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { runCallbackFlow } from '../services/providers/callbackFlow';
import { runDeviceFlow } from '../services/providers/deviceFlow';
import { call } from './client';
import { hasStatus } from './errors';

/** `linkNonce`: the provider vouches for no address, so an email code must follow before it is linked. */
export type ProviderOutcome = { session: Session } | { linkNonce: string } | { cancelled: true };

export async function signInWithProvider(offer: ProviderOffer): Promise<ProviderOutcome> {
  const nonce = randomUUID();
  const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const runFlow = offer.flow === 'device' ? runDeviceFlow : runCallbackFlow;
  const result = await runFlow(offer, hashedNonce);
  if (!result) return { cancelled: true };
  try {
    const session = await ('ticket' in result
      ? call('POST /auth/ticket', { body: { ...result, nonce } })
      : call(`POST /auth/${offer.provider}`, { body: { ...result, nonce } }));
    return { session };
  } catch (error) {
    if (hasStatus(error, 409) && error.code === 'email_code_needed') return { linkNonce: nonce };
    throw error;
  }
}
