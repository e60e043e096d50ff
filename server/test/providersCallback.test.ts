import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Provider } from '@tuning/core/api/providers';
import { PHONE_RETURN_URL } from '@tuning/core/signInReturn';
import { expect, test } from 'vitest';
import { clientIds } from './support/openIdProvider';
import { hashNonce, shopWithProviders } from './support/providerShop';

/** The app's and the browser's side of a sign-in through the callback, a step at a time. */
async function begin(name: Provider, returnUrl = PHONE_RETURN_URL) {
  const { shop, provider } = await shopWithProviders();
  const [nonce, codeVerifier] = [randomUUID(), randomBytes(40).toString('base64url')];
  const started = await shop.nobody.send('GET /auth/start', {
    query: {
      provider: name,
      redirect_uri: returnUrl,
      state: 'app state & more',
      code_challenge: hash('sha256', codeVerifier, 'base64url'),
      nonce: hashNonce(nonce),
    },
  });
  const queryOf = ({ headers }: { headers: { location?: string } }) =>
    new URL(headers.location!).searchParams;
  const post = (fields: Record<string, string>) =>
    shop.app.inject({
      method: 'POST',
      url: '/auth/callback',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: String(new URLSearchParams(fields)),
    });
  const allow = async () => post(await provider.answerTo(queryOf(started)));
  const redeem = (ticket: string | null, verifier = codeVerifier) =>
    shop.nobody.send('POST /auth/ticket', { body: { ticket: ticket!, codeVerifier: verifier, nonce } });
  return { shop, provider, started, queryOf, post, allow, redeem };
}

test("Apple's form post becomes a ticket that signs in once, with the name and a token to revoke", async () => {
  const { provider, started, queryOf, allow, redeem } = await begin('apple');
  const redirect_uri = 'https://shop.example.com/auth/callback';
  expect(Object.fromEntries(queryOf(started))).toMatchObject({
    client_id: clientIds.appleServices,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'name email',
    redirect_uri,
  });
  provider.appleUser = { name: { firstName: 'Niccolò', lastName: 'Rossi' } };

  const back = await allow();
  expect(back.statusCode).toBe(303);
  expect(back.headers.location).toMatch(
    /^tuningworkshop:\/\/signed-in\?code=[\w-]{43}&state=app\+state\+%26\+more$/,
  );
  const ticket = queryOf(back).get('code');
  expect(await redeem(ticket)).toMatchObject({ status: 200, body: { user: { name: 'Niccolò Rossi' } } });
  expect(provider.exchanges).toMatchObject([
    { request: { client_id: clientIds.appleServices, redirect_uri } },
  ]);
  expect((await redeem(ticket)).status).toBe(401);
});

test('a ticket needs its verifier, and runs out', async () => {
  const { shop, queryOf, allow, redeem } = await begin('google');
  const ticket = queryOf(await allow()).get('code');
  expect((await redeem(ticket, 'x'.repeat(43))).status).toBe(401);
  shop.clock.advance(3 * 60_000);
  expect((await redeem(ticket)).status).toBe(401);
});

test('a state works once, an unknown one never, and neither is a ticket', async () => {
  const { started, queryOf, post, allow, redeem } = await begin('google');
  expect((await redeem(queryOf(started).get('state'))).status).toBe(401);
  expect((await post({ state: 'unknown', id_token: 'a.b.c' })).statusCode).toBe(422);
  expect((await allow()).statusCode).toBe(303);
  expect((await allow()).statusCode).toBe(422);
});

test('backing out at Apple returns to the app without a ticket', async () => {
  const { started, queryOf, post } = await begin('apple');
  const back = await post({ state: queryOf(started).get('state')!, error: 'user_cancelled_authorize' });
  expect(Object.fromEntries(queryOf(back))).toEqual({ error: 'access_denied', state: 'app state & more' });
});

test.each([
  ['https://shop.example.com/app/signed-in', 303],
  ['https://other.example.com/app/signed-in', 422],
  ['https://shop.example.com/app/signed-in/../garage', 422],
  ['otherapp://signed-in', 422],
])('returning to %s answers %i', async (returnUrl, status) => {
  expect((await begin('apple', returnUrl)).started.status).toBe(status);
});
