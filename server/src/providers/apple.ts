import { z } from 'zod';
import type { AppleConfig } from './config';

const TIMEOUT_MS = 8_000;
const tokenAnswer = z.object({ refresh_token: z.string() });

async function clientSecret(apple: AppleConfig, clientId: string): Promise<string> {
  const { importPKCS8, SignJWT } = await import('jose');
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(clientId)
    .setAudience('https://appleid.apple.com')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(apple.privateKey, 'ES256'));
}

async function post(
  apple: AppleConfig,
  url: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({
      ...fields,
      client_id: clientId,
      client_secret: await clientSecret(apple, clientId),
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Apple answered ${response.status}`);
  return response;
}

/** Trades a sign-in's code for the refresh token that revoking needs. A web sign-in names its return address. */
export async function exchangeAppleCode(
  apple: AppleConfig,
  clientId: string,
  code: string,
  redirectUri?: string,
): Promise<string> {
  const fields = {
    grant_type: 'authorization_code',
    code,
    ...(redirectUri && { redirect_uri: redirectUri }),
  };
  const response = await post(apple, apple.endpoints.token, clientId, fields);
  return tokenAnswer.parse(await response.json()).refresh_token;
}

export async function revokeAppleToken(apple: AppleConfig, clientId: string, token: string): Promise<void> {
  await post(apple, apple.endpoints.revoke, clientId, { token, token_type_hint: 'refresh_token' });
}
