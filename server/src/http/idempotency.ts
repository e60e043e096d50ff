import { DAY_MS } from '@tuning/core/timeLimits';
import type { Context, UserContext } from '../context';
import { sha256 } from '../secrets';
import { invalid } from './errors';

const KEPT_MS = 30 * DAY_MS;
const HEADER = 'Idempotency-Key';

export interface KeyedRequest {
  route: string;
  key: string;
  /** Everything that makes this request the one it is. */
  content: unknown;
}

/** Runs inside the write itself, so the answer is stored if and only if the change is. */
export async function onlyOnce<Result>(
  { db, user, now }: UserContext,
  { route, key, content }: KeyedRequest,
  operation: () => Promise<Result>,
): Promise<Result> {
  if (key.length > 255) throw invalid(HEADER, 'An idempotency key has at most 255 characters');
  const requestHash = sha256(JSON.stringify(content));
  const earlier = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'response'])
    .where('userId', '=', user.id)
    .where('route', '=', route)
    .where('key', '=', key)
    .executeTakeFirst();
  if (earlier) {
    if (earlier.requestHash === requestHash)
      return (JSON.parse(earlier.response) as { result: Result }).result;
    throw invalid(HEADER, 'This idempotency key was already used for a different request', 'key_reused');
  }
  const result = await operation();
  await db
    .insertInto('idempotencyKeys')
    .values({
      userId: user.id,
      route,
      key,
      requestHash,
      response: JSON.stringify({ result }),
      createdAt: now,
    })
    .execute();
  return result;
}

export async function forgetOldKeys({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', now - KEPT_MS)
    .execute();
}
