import type { ProviderOffer } from '@tuning/core/api/providers';
import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { prompt } from './prompt';
import { returnUrl } from './returnUrl';
import type { ProviderResult } from './types';

/** Gets Google's identity token in a popup. */
export async function runDeviceFlow(
  offer: ProviderOffer,
  hashedNonce: string,
): Promise<ProviderResult | null> {
  const request = new AuthRequest({
    clientId: offer.clientId,
    redirectUri: returnUrl(),
    responseType: ResponseType.IdToken,
    usePKCE: false,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: hashedNonce },
  });
  const params = await prompt(request, offer.authorizationEndpoint);
  return params && { identityToken: params.id_token ?? '' };
}
