import type { ProviderOffer } from '@tuning/core/api/providers';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { prompt } from './prompt';
import type { ProviderResult } from './types';

async function signInWithApple(hashedNonce: string): Promise<ProviderResult | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: hashedNonce,
    });
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken: identityToken ?? '', authorizationCode, name };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function signInWithGoogle(offer: ProviderOffer, hashedNonce: string): Promise<ProviderResult | null> {
  const client = { clientId: offer.clientId, redirectUri: `${applicationId}:/oauthredirect` };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: hashedNonce },
  });
  const params = await prompt(request, offer.authorizationEndpoint);
  if (!params) return null;
  const { idToken } = await exchangeCodeAsync(
    { ...client, code: params.code ?? '', extraParams: { code_verifier: request.codeVerifier ?? '' } },
    offer,
  );
  return { identityToken: idToken ?? '' };
}

/** Gets the identity token on an iPhone. */
export function runDeviceFlow(offer: ProviderOffer, hashedNonce: string): Promise<ProviderResult | null> {
  return offer.provider === 'apple' ? signInWithApple(hashedNonce) : signInWithGoogle(offer, hashedNonce);
}
