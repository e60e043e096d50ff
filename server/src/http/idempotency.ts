import { DAY_MS } from '@tuning/core/timeLimits';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { insertRow } from '../database/rows';
import type { Tables } from '../database/types';
import { sha256 } from '../secrets';
import { invalid } from './errors';

const KEPT_MS = 30 * DAY_MS;
const HEADER = 'Idempotency-Key';

export interface KeyedRequest {
  userId: string;
  route: string;
  key: string;
  /** Everything that makes this request the one it is. */
  content: unknown;
}

type StoredAnswer = Pick<Tables['idempotencyKeys'], 'requestHash' | 'response'>;

const selectAnswer = prepared<KeyedRequest, StoredAnswer>((db, value) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'response'])
    .where('userId', '=', value('userId'))
    .where('route', '=', value('route'))
    .where('key', '=', value('key')),
);

export async function findAnswer({ db }: Context, request: KeyedRequest): Promise<StoredAnswer | undefined> {
  if (request.key.length > 255) throw invalid(HEADER, 'An idempotency key has at most 255 characters');
  return (await selectAnswer(db, request)).rows[0];
}

/** Runs inside the write itself, so the answer is stored if and only if the change is. */
export async function onlyOnce<Result>(
  { db, now }: Context,
  { userId, route, key, content }: KeyedRequest,
  earlier: StoredAnswer | undefined,
  operation: () => Promise<Result>,
): Promise<Result> {
  const requestHash = sha256(JSON.stringify(content));
  if (earlier) {
    if (earlier.requestHash === requestHash)
      return (JSON.parse(earlier.response) as { result: Result }).result;
    throw invalid(HEADER, 'This idempotency key was already used for a different request', 'key_reused');
  }
  const result = await operation();
  const response = JSON.stringify({ result });
  await insertRow(db, 'idempotencyKeys', { userId, route, key, requestHash, response, createdAt: now });
  return result;
}

export async function forgetOldKeys({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', now - KEPT_MS)
    .execute();
}
