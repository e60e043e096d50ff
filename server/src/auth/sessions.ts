import type { Session } from '@tuning/core/api/accounts';
import { DAY_MS, HOUR_MS } from '@tuning/core/timeLimits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { toUser, updateUser } from '../accounts/users';
import type { Context, Services } from '../context';
import type { Millis } from '../database/columns';
import { prepared } from '../database/prepared';
import type { UserRow } from '../database/tables/accounts';
import { randomToken, sha256 } from '../secrets';

const IDLE_LIMIT_MS = 30 * DAY_MS;
/** Use is noted this coarsely, so that reading does not turn into writing. */
const NOTE_USE_AFTER_MS = HOUR_MS;

export function tokenOf(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

async function becomesFirstStaff({ db, config }: Context, { email }: UserRow): Promise<boolean> {
  if (email === null || !config.staffEmails.includes(email)) return false;
  return !(await db.selectFrom('users').select('id').where('isStaff', '=', 1).limit(1).executeTakeFirst());
}

/** Signs a user in. Call it only once they have proved who they are. */
export async function startSession(context: Context, known: UserRow): Promise<Session> {
  const user = (await becomesFirstStaff(context, known))
    ? await updateUser(context, known, { isStaff: 1 })
    : known;
  const token = randomToken();
  await context.db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId: user.id, lastUsedAt: context.now })
    .execute();
  return { token, user: toUser(context, user) };
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', sha256(token)).execute();
}

export async function endIdleSessions({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', now - IDLE_LIMIT_MS)
    .execute();
}

const selectCaller = prepared<{ tokenHash: string }, UserRow & { lastUsedAt: Millis }>((db, value) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.lastUsedAt')
    .where('tokenHash', '=', value('tokenHash')),
);

/** Asks the database on every request, so a sign-out holds at once in every process. */
export function identifyCallers(app: FastifyInstance, { database, clock }: Services): void {
  app.addHook('onRequest', async (request) => {
    const token = tokenOf(request);
    if (!token) return;
    const tokenHash = sha256(token);
    const now = clock();
    const [user] = (await selectCaller(database.db, { tokenHash })).rows;
    if (!user || now - user.lastUsedAt >= IDLE_LIMIT_MS) return;
    request.user = user;
    if (now - user.lastUsedAt < NOTE_USE_AFTER_MS) return;
    await database
      .write((db) =>
        db.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute(),
      )
      .catch((err: unknown) => request.log.warn({ err }, 'could not note the use of a session'));
  });
}
