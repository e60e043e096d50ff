import { randomUUID } from 'node:crypto';
import type { Provider } from '@tuning/core/api/providers';
import { decodeJwt, generateKeyPair, jwtVerify, SignJWT, UnsecuredJWT, decodeProtectedHeader } from 'jose';
import { describe, expect, test } from 'vitest';
import { testShop } from './support';
import { clientIds, type Claims } from './support/openIdProvider';
import { hashNonce, shopWithProviders } from './support/providerShop';

describe('which providers are offered', () => {
  test('none without settings, and their routes refuse', async () => {
    const { nobody } = await testShop();
    expect(await nobody.call('GET /auth/providers', { query: { platform: 'web' } })).toEqual({ offers: [] });
    const answer = await nobody.send('POST /auth/google', {
      body: { identityToken: 'a.b.c', nonce: randomUUID() },
    });
    expect(answer).toMatchObject({ status: 404, body: { code: 'provider_not_set_up' } });
  });

  test.each([
    ['ios', ['device', clientIds.appleBundle], ['device', clientIds.googleIos]],
    ['android', ['callback', clientIds.appleServices], ['callback', clientIds.googleWeb]],
    ['web', ['callback', clientIds.appleServices], ['device', clientIds.googleWeb]],
  ] as const)('%s gets its own flows and client ids', async (platform, apple, google) => {
    const { shop } = await shopWithProviders();
    const { offers } = await shop.nobody.call('GET /auth/providers', { query: { platform } });
    expect(offers.map(({ flow, clientId }) => [flow, clientId])).toEqual([apple, google]);
  });
});

describe.each<Provider>(['apple', 'google'])("%s's identity token", (name) => {
  test('signs up with a referral code, and signs in again by subject when the address has changed', async () => {
    const { shop, signIn } = await shopWithProviders();
    const friend = await shop.customer();
    const { body: first } = await signIn(name);
    expect(first.user).toMatchObject({ email: 'mario@example.com', registered: false });
    const body = { name: 'Mario', referralCode: friend.user.referralCode };
    const { user } = await shop.clientFor(first.token).call('POST /auth/register', { body });
    expect(user).toMatchObject({ referredBy: friend.user.id, referralDiscountCents: 2000 });

    const { body: again } = await signIn(name, { email: 'other@example.com' });
    expect(again.user).toMatchObject({ id: user.id, email: 'mario@example.com', registered: true });
  });

  test('is refused with a wrong issuer, audience, expiry or nonce', async () => {
    const { signIn } = await shopWithProviders();
    const faults: Claims[] = [
      { iss: 'https://issuer.example.com' },
      { aud: 'someone-elses-app' },
      { aud: name === 'apple' ? clientIds.googleWeb : clientIds.appleBundle },
      { exp: Math.floor(Date.now() / 1000) - 120 },
      { exp: undefined },
      { nonce: hashNonce('another') },
      { nonce: undefined },
    ];
    for (const claims of faults) {
      expect(await signIn(name, claims), JSON.stringify(claims)).toMatchObject({
        status: 401,
        body: { code: 'invalid_identity' },
      });
    }
  });

  test('is refused unsigned, signed by another key, or used twice', async () => {
    const { shop, proofFor } = await shopWithProviders();
    const proof = await proofFor(name);
    const send = async (identityToken: string) =>
      (await shop.nobody.send(`POST /auth/${name}`, { body: { ...proof, identityToken } })).status;
    const claims = decodeJwt(proof.identityToken);
    const header = { ...decodeProtectedHeader(proof.identityToken), alg: 'RS256' };
    const { privateKey } = await generateKeyPair('RS256');

    expect(await send('not a token')).toBe(401);
    expect(await send(new UnsecuredJWT(claims).encode())).toBe(401);
    expect(await send(await new SignJWT(claims).setProtectedHeader(header).sign(privateKey))).toBe(401);
    expect((await Promise.all([send(proof.identityToken), send(proof.identityToken)])).sort()).toEqual([
      200, 401,
    ]);
    await shop.runTasks();
    expect(await send(proof.identityToken)).toBe(401);
  });
});

describe('linking by email', () => {
  test.each<[Provider, Claims, boolean]>([
    ['google', { email: 'Mario@Example.com' }, true],
    ['google', { email: 'sample.account@gmail.com', hd: undefined }, true],
    ['google', { hd: undefined }, false],
    ['google', { email_verified: false }, false],
    ['apple', { email_verified: 'true', hd: undefined }, true],
    ['apple', { email_verified: 'false' }, false],
    ['apple', { email: undefined }, false],
  ])('%s with %o opens the existing account: %s', async (name, claims, vouched) => {
    const { shop, signIn } = await shopWithProviders();
    const owner = await shop.customer({ email: String(claims.email ?? 'mario@example.com').toLowerCase() });
    expect(await signIn(name, claims)).toMatchObject(
      vouched
        ? { status: 200, body: { user: { id: owner.user.id } } }
        : { status: 409, body: { code: 'email_code_needed' } },
    );
  });

  test('an address that is not vouched for links after our own code, once', async () => {
    const { shop, signIn } = await shopWithProviders();
    const { nonce } = await signIn('google', { hd: undefined });
    const owner = await shop.customer({ email: 'mario@example.com' });
    const stranger = await shop.customer();

    expect((await stranger.send('POST /auth/link', { body: { nonce: hashNonce(nonce) } })).status).toBe(409);
    await owner.call('POST /auth/link', { body: { nonce } });
    expect((await stranger.send('POST /auth/link', { body: { nonce } })).status).toBe(409);
    expect((await signIn('google', { hd: undefined })).body.user.id).toBe(owner.user.id);
  });
});

test("Apple's first-time name is kept for a sign-up that was interrupted", async () => {
  const { signIn } = await shopWithProviders();
  await signIn('apple', {}, { name: 'Mario Rossi' });
  expect((await signIn('apple')).body.user).toMatchObject({ name: 'Mario Rossi', registered: false });
});

test('a provider that is down is a 503 that says so', async () => {
  const { provider, signIn } = await shopWithProviders();
  provider.down = true;
  expect(await signIn('google')).toMatchObject({ status: 503, body: { code: 'provider_unreachable' } });
});

test("deleting the account revokes Apple's token once, after an outage too, and unlinks it", async () => {
  const { shop, provider, signIn } = await shopWithProviders();
  const { body: session } = await signIn('apple', {}, { authorizationCode: 'apple-code' });
  await signIn('apple');
  const [{ request, refreshToken }] = provider.exchanges as [(typeof provider.exchanges)[0]];
  expect(request).toMatchObject({
    grant_type: 'authorization_code',
    code: 'apple-code',
    client_id: clientIds.appleBundle,
  });

  provider.down = true;
  await shop.clientFor(session.token).call('DELETE /me');
  await shop.runTasks();
  provider.down = false;
  shop.clock.advance(11 * 60_000);
  await Promise.all([shop.runTasks(), shop.runTasks()]);
  shop.clock.advance(11 * 60_000);
  await shop.runTasks();

  expect(provider.revocations).toMatchObject([
    { token: refreshToken, token_type_hint: 'refresh_token', client_id: clientIds.appleBundle },
  ]);
  const secret = await jwtVerify(provider.revocations[0]!.client_secret!, provider.applePublicKey, {
    issuer: 'TEAM123456',
    subject: clientIds.appleBundle,
    audience: 'https://appleid.apple.com',
  });
  expect(secret.protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY1234567' });
  expect((await signIn('apple')).body.user.id).not.toBe(session.user.id);
});
