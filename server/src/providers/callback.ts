import type { FlowStart, IdentityProof, Provider, ProviderAnswer } from '@tuning/core/api/providers';
import { PHONE_RETURN_URL, WEB_RETURN_PATH } from '@tuning/core/signInReturn';
import { MINUTE_MS } from '@tuning/core/timeLimits';
import { z } from 'zod';
import type { Context } from '../context';
import { invalid } from '../http/errors';
import { randomToken, sameSecret, sha256 } from '../secrets';
import { clientIdOf, endpointsOf, notSetUp } from './config';
import { notAccepted } from './identityTokens';

// The provider posts its answer here, and the browser returns to the app with a ticket for it. Only the
// app that began the sign-in can use the ticket, since it alone holds the PKCE verifier.

const SIGN_IN_MS = 15 * MINUTE_MS;
const TICKET_MS = 2 * MINUTE_MS;

const requestParameters: Record<Provider, Record<string, string>> = {
  apple: { response_type: 'code id_token', scope: 'name email' },
  google: { response_type: 'id_token', scope: 'openid email profile', prompt: 'select_account' },
};

export const callbackUrl = ({ origin }: Context): string => `${origin}/auth/callback`;

/** Remembers the app's request, and gives the address of the provider's page. */
export async function beginCallbackFlow(context: Context, start: FlowStart): Promise<string> {
  const { db, now, config, origin } = context;
  const { provider, redirect_uri: returnUrl } = start;
  const clientId = clientIdOf(config.providers, provider, 'web');
  if (!clientId) throw notSetUp();
  if (![PHONE_RETURN_URL, origin + WEB_RETURN_PATH].includes(returnUrl)) {
    throw invalid('redirect_uri', 'Sign-in returns only to this app');
  }
  const state = randomToken();
  await db
    .insertInto('providerFlows')
    .values({
      keyHash: sha256(state),
      provider,
      returnUrl,
      appState: start.state,
      codeChallenge: start.code_challenge,
      expiresAt: now + SIGN_IN_MS,
    })
    .execute();
  const query = new URLSearchParams({
    ...requestParameters[provider],
    response_mode: 'form_post',
    client_id: clientId,
    redirect_uri: callbackUrl(context),
    nonce: start.nonce,
    state,
  });
  // Apple reads a plus sign as itself.
  return `${endpointsOf(config.providers, provider).authorize}?${query.toString().replaceAll('+', '%20')}`;
}

const appleUser = z.object({
  name: z.object({ firstName: z.string().optional(), lastName: z.string().optional() }),
});

function nameIn(user = '{}'): string | null {
  try {
    const { firstName, lastName } = appleUser.parse(JSON.parse(user)).name;
    return [firstName, lastName].filter(Boolean).join(' ');
  } catch {
    return null;
  }
}

/** Stores the provider's answer under a ticket, and gives the address that returns to the app. */
export async function finishCallbackFlow({ db, now }: Context, answer: ProviderAnswer): Promise<string> {
  const flow = await db
    .deleteFrom('providerFlows')
    .where('keyHash', '=', sha256(answer.state))
    .where('proof', 'is', null)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (!flow) throw invalid('state', 'This sign-in has run out. Close this page and start again');
  const back = (result: Record<string, string>): string =>
    `${flow.returnUrl}?${new URLSearchParams({ ...result, state: flow.appState })}`;

  if (!answer.id_token) {
    const backedOut = answer.error === 'user_cancelled_authorize' || answer.error === 'access_denied';
    return back({ error: backedOut ? 'access_denied' : 'server_error' });
  }
  const ticket = randomToken();
  const proof = JSON.stringify({
    identityToken: answer.id_token,
    authorizationCode: answer.code,
    name: nameIn(answer.user),
  });
  await db
    .insertInto('providerFlows')
    .values({ ...flow, keyHash: sha256(ticket), proof, expiresAt: now + TICKET_MS })
    .execute();
  return back({ code: ticket });
}

export async function redeemTicket(
  { db, now }: Context,
  ticket: string,
  codeVerifier: string,
): Promise<{ provider: Provider; proof: Omit<IdentityProof, 'nonce'> }> {
  const flow = await db
    .deleteFrom('providerFlows')
    .where('keyHash', '=', sha256(ticket))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (!flow?.proof || !sameSecret(sha256(codeVerifier), flow.codeChallenge)) throw notAccepted();
  return { provider: flow.provider, proof: JSON.parse(flow.proof) };
}
