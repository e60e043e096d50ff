import type { ProviderOffer } from '@tuning/core/api/providers';
import { AuthRequest } from 'expo-auth-session';
import { prompt } from './prompt';
import { returnUrl } from './returnUrl';
import type { ProviderResult } from './types';

/** Signs in through the workshop's server, for a provider that cannot hand back to the app itself. */
export async function runCallbackFlow(
  offer: ProviderOffer,
  hashedNonce: string,
): Promise<ProviderResult | null> {
  const request = new AuthRequest({
    clientId: offer.clientId,
    redirectUri: returnUrl(),
    extraParams: { provider: offer.provider, nonce: hashedNonce },
  });
  const params = await prompt(request, offer.authorizationEndpoint);
  return params && { ticket: params.code ?? '', codeVerifier: request.codeVerifier ?? '' };
}
