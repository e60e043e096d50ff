import { personName, type Session } from '@tuning/core/api/accounts';
import type { IdentityProof, Provider } from '@tuning/core/api/providers';
import { MINUTE_MS } from '@tuning/core/timeLimits';
import type { FastifyBaseLogger } from 'fastify';
import { createUser, findUserByEmail, getUser, updateUser } from '../accounts/users';
import { startSession } from '../auth/sessions';
import type { Context, UserContext } from '../context';
import type { UserRow } from '../database/tables/accounts';
import type { IdentityRow } from '../database/tables/providers';
import { conflict, type Refusal } from '../http/errors';
import { sha256 } from '../secrets';
import { exchangeAppleCode } from './apple';
import { callbackUrl } from './callback';
import { CLOCK_TOLERANCE_SECONDS, notAccepted, verifyIdentityToken } from './identityTokens';

/** Time enough to fetch an email code. */
const LINK_MS = 20 * MINUTE_MS;

type Identity = Omit<IdentityRow, 'userId'> & { name?: string };

interface ProvenIdentity {
  identity: Identity;
  email?: string;
  nonce: string;
  expiresAt: number;
}

/** The part of a sign-in that talks to the provider, and so runs outside any transaction. */
export async function proveIdentity(
  context: Context,
  provider: Provider,
  proof: IdentityProof,
  log: FastifyBaseLogger,
): Promise<ProvenIdentity> {
  const { subject, clientId, email, name, expiresAt } = await verifyIdentityToken(context, provider, proof);
  const apple = context.config.providers?.apple;
  let refreshToken = null;
  if (provider === 'apple' && apple && proof.authorizationCode) {
    const redirectUri = clientId === apple.servicesId ? callbackUrl(context) : undefined;
    // The token serves only to revoke later, so the sign-in goes on without it.
    refreshToken = await exchangeAppleCode(apple, clientId, proof.authorizationCode, redirectUri).catch(
      (err: unknown) => {
        log.warn({ err }, "could not exchange Apple's code");
        return null;
      },
    );
  }
  const identity = {
    provider,
    subject,
    clientId,
    refreshToken,
    name: personName.safeParse(proof.name || name).data,
  };
  return { identity, email, nonce: proof.nonce, expiresAt };
}

async function attach(context: Context, user: UserRow, { name, ...identity }: Identity): Promise<UserRow> {
  const { clientId, refreshToken } = identity;
  await context.db
    .insertInto('identities')
    .values({ ...identity, userId: user.id })
    .onConflict((known) => {
      const row = known.columns(['provider', 'subject']);
      return refreshToken ? row.doUpdateSet({ clientId, refreshToken }) : row.doNothing();
    })
    .execute();
  // Apple gives the name only once, so it is stored now, for the sign-up form to offer.
  return name && user.name === '' ? updateUser(context, user, { name }) : user;
}

async function accountOf(
  context: Context,
  { identity, email }: ProvenIdentity,
): Promise<UserRow | undefined> {
  const known = await context.db
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', identity.provider)
    .where('subject', '=', identity.subject)
    .executeTakeFirst();
  if (known) return getUser(context, known.userId);
  if (!email) return undefined;
  return (await findUserByEmail(context, email)) ?? createUser(context, { email });
}

/** Spends the nonce and signs in. The refusal is returned, not thrown, so that the waiting identity is kept. */
export async function signInWithIdentity(
  context: Context,
  proven: ProvenIdentity,
): Promise<Session | Refusal> {
  const { db, now } = context;
  const user = await accountOf(context, proven);
  const spent = await db
    .insertInto('providerNonces')
    .values({
      nonceHash: sha256(proven.nonce),
      waitingIdentity: user ? null : JSON.stringify(proven.identity),
      expiresAt: Math.max(proven.expiresAt + CLOCK_TOLERANCE_SECONDS * 1000, now + LINK_MS),
    })
    .onConflict((used) => used.doNothing())
    .returning('nonceHash')
    .executeTakeFirst();
  if (!spent) throw notAccepted();
  if (!user) return conflict('email_code_needed', 'Confirm your email address with a code to go on');
  return startSession(context, await attach(context, user, proven.identity));
}

/** Attaches the identity that waits under a nonce. Only the app that signed in at the provider knows the nonce. */
export async function linkWaitingIdentity(context: UserContext, nonce: string): Promise<UserRow> {
  const { db, now, user } = context;
  const nonceHash = sha256(nonce);
  const row = await db
    .selectFrom('providerNonces')
    .select('waitingIdentity')
    .where('nonceHash', '=', nonceHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!row?.waitingIdentity) throw conflict('nothing_to_link', 'That sign-in has run out. Start it again');
  await db
    .updateTable('providerNonces')
    .set({ waitingIdentity: null })
    .where('nonceHash', '=', nonceHash)
    .execute();
  return attach(context, user, JSON.parse(row.waitingIdentity));
}
