import { hash, randomUUID } from 'node:crypto';
import type { IdentityProof, Provider } from '@tuning/core/api/providers';
import { onTestFinished } from 'vitest';
import { testShop } from '.';
import { clientIds, startOpenIdProvider, type Claims } from './openIdProvider';

export const hashNonce = (nonce: string) => hash('sha256', nonce);

/** A shop whose Apple and Google are a local provider. `signIn` does what the iPhone app does. */
export async function shopWithProviders() {
  const provider = await startOpenIdProvider();
  onTestFinished(provider.close);
  const shop = await testShop({
    now: 'real',
    config: { providers: provider.config, publicUrl: 'https://shop.example.com' },
  });

  async function proofFor(name: Provider, claims: Claims = {}) {
    const nonce = randomUUID();
    const aud = name === 'apple' ? clientIds.appleBundle : clientIds.googleIos;
    return {
      nonce,
      identityToken: await provider.signToken({
        ...provider.person,
        aud,
        nonce: hashNonce(nonce),
        ...claims,
      }),
    };
  }

  async function signIn(name: Provider, claims?: Claims, extras?: Partial<IdentityProof>) {
    const proof = await proofFor(name, claims);
    return {
      ...(await shop.nobody.send(`POST /auth/${name}`, { body: { ...proof, ...extras } })),
      nonce: proof.nonce,
    };
  }

  return { shop, provider, proofFor, signIn };
}
