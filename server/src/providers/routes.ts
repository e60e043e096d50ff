import type { Session } from '@tuning/core/api/accounts';
import {
  PROVIDERS,
  type AppPlatform,
  type IdentityProof,
  type Provider,
  type ProviderOffer,
} from '@tuning/core/api/providers';
import { MINUTE_MS } from '@tuning/core/timeLimits';
import type { FastifyRequest } from 'fastify';
import { toUser } from '../accounts/users';
import type { Area } from '../area';
import { writeWith, type Context } from '../context';
import { Refusal } from '../http/errors';
import { writeTask } from '../scheduled/task';
import { beginCallbackFlow, finishCallbackFlow, redeemTicket } from './callback';
import { clientIdOf, endpointsOf, flowOf } from './config';
import { revokeAppleTokens } from './revocations';
import { linkWaitingIdentity, proveIdentity, signInWithIdentity } from './signIn';

function offersFor({ config, origin }: Context, platform: AppPlatform): ProviderOffer[] {
  return PROVIDERS.flatMap((provider) => {
    const clientId = clientIdOf(config.providers, provider, platform);
    if (!clientId) return [];
    const flow = flowOf(provider, platform);
    const { authorize, token } = endpointsOf(config.providers, provider);
    const authorizationEndpoint = flow === 'device' ? authorize : `${origin}/auth/start`;
    return { provider, flow, clientId, authorizationEndpoint, tokenEndpoint: token };
  });
}

export const providers: Area = {
  routes(api) {
    async function signIn(
      context: Context,
      provider: Provider,
      proof: IdentityProof,
      { log }: FastifyRequest,
    ): Promise<Session> {
      const proven = await proveIdentity(context, provider, proof, log);
      const outcome = await writeWith(api.services, (writing) => signInWithIdentity(writing, proven));
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    }

    api.handle('GET /auth/providers', (context, { query }) => ({
      offers: offersFor(context, query.platform),
    }));

    api.handle('POST /auth/apple', (context, { body, request }) => signIn(context, 'apple', body, request));

    api.handle('POST /auth/google', (context, { body, request }) => signIn(context, 'google', body, request));

    api.handle('GET /auth/start', async (_, { query, reply, write }) =>
      reply.redirect(await write((context) => beginCallbackFlow(context, query)), 303),
    );

    api.handle('POST /auth/callback', async (_, { body, reply, write }) =>
      reply.redirect(await write((context) => finishCallbackFlow(context, body)), 303),
    );

    api.handle(
      'POST /auth/ticket',
      async (context, { body: { ticket, codeVerifier, nonce }, request, write }) => {
        const { provider, proof } = await write((writing) => redeemTicket(writing, ticket, codeVerifier));
        return signIn(context, provider, { ...proof, nonce }, request);
      },
    );

    api.write('POST /auth/link', async (context, { body }) =>
      toUser(context, await linkWaitingIdentity(context, body.nonce)),
    );
  },
  tasks: [
    { name: "revoke Apple's tokens", everyMs: 30_000, run: revokeAppleTokens },
    writeTask('forget finished provider sign-ins', 5 * MINUTE_MS, async ({ db, now }) => {
      await db.deleteFrom('providerFlows').where('expiresAt', '<=', now).execute();
      await db.deleteFrom('providerNonces').where('expiresAt', '<=', now).execute();
    }),
  ],
};
