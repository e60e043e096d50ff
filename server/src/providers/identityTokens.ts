import { createHash } from 'node:crypto';
import { email as emailSchema } from '@tuning/core/api/fields';
import { PLATFORMS, type IdentityProof, type Provider } from '@tuning/core/api/providers';
import type { JWTPayload, JWTVerifyGetKey } from 'jose';
import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { clientIdOf, endpointsOf, type Endpoints } from './config';

export const CLOCK_TOLERANCE_SECONDS = 60;

export interface VerifiedToken {
  subject: string;
  clientId: string;
  /** Present only when the provider vouches that the person controls it. */
  email?: string;
  name?: string;
  expiresAt: number;
}

export const notAccepted = (): Refusal =>
  new Refusal(401, 'invalid_identity', 'That sign-in could not be confirmed. Try again');

const keySets = new WeakMap<Endpoints, JWTVerifyGetKey>();

/** The provider's published keys, fetched when first needed and again when it rotates them. */
async function keysAt(endpoints: Endpoints): Promise<JWTVerifyGetKey> {
  const { createRemoteJWKSet, errors } = await import('jose');
  const keys = keySets.get(endpoints) ?? createRemoteJWKSet(new URL(endpoints.keys));
  keySets.set(endpoints, keys);
  return (header, token) =>
    Promise.resolve(keys(header, token)).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new Refusal(
        503,
        'provider_unreachable',
        'The provider cannot be reached. Try again, or use email',
      );
    });
}

function vouchedEmail(provider: Provider, claims: JWTPayload): string | undefined {
  const email = emailSchema.safeParse(claims.email).data;
  // Apple sends this as a string too, "false" included.
  if (!email || String(claims.email_verified) !== 'true') return undefined;
  // Google checked any other address once, and it may have changed hands since.
  return provider === 'apple' || email.endsWith('@gmail.com') || claims.hd ? email : undefined;
}

/** Checks the signature, issuer, audience, expiry and nonce. Whether the nonce is new is for the caller. */
export async function verifyIdentityToken(
  { config, now }: Context,
  provider: Provider,
  { identityToken, nonce }: IdentityProof,
): Promise<VerifiedToken> {
  const endpoints = endpointsOf(config.providers, provider);
  const audience = PLATFORMS.flatMap((platform) => clientIdOf(config.providers, provider, platform) ?? []);
  const { jwtVerify } = await import('jose');
  const { payload } = await jwtVerify(identityToken, await keysAt(endpoints), {
    algorithms: ['RS256'],
    issuer: endpoints.issuers,
    audience,
    currentDate: new Date(now),
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((error: unknown) => {
    throw error instanceof Refusal ? error : notAccepted();
  });

  const { sub, aud, exp, name } = payload;
  const hashedNonce = createHash('sha256').update(nonce).digest('hex');
  if (!sub || !exp || typeof aud !== 'string' || payload.nonce !== hashedNonce) throw notAccepted();
  return {
    subject: sub,
    clientId: aud,
    email: vouchedEmail(provider, payload),
    name: typeof name === 'string' ? name : undefined,
    expiresAt: exp * 1000,
  };
}
