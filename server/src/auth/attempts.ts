import { MINUTE_MS } from '@tuning/core/timeLimits';
import type { Context } from '../context';
import { newId } from '../database/columns';
import { tooFast } from '../http/errors';

/** At most `max` attempts in any `windowMs`. Old ones run out, so nobody is locked out for good. */
export interface Limit {
  name: string;
  max: number;
  windowMs: number;
  /** What there were too many of, such as "Too many wrong codes". */
  complaint: string;
}

export async function refuseOverLimit(
  { db, now, keyedHash }: Context,
  limit: Limit,
  who: string,
): Promise<void> {
  const oldestThatCounts = await db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('counter', '=', keyedHash(limit.name, who))
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(limit.max - 1)
    .executeTakeFirst();
  if (!oldestThatCounts) return;
  const minutes = Math.ceil((oldestThatCounts.expiresAt - now) / MINUTE_MS);
  throw tooFast(`${limit.complaint}. Try again in ${minutes} min`);
}

/** `subject` is whom the attempt was about, for `forgiveAttempts`. Gives the attempt's id. */
export async function countAttempt(
  { db, now, keyedHash }: Context,
  limit: Limit,
  who: string,
  subject = who,
): Promise<string> {
  const id = newId();
  await db
    .insertInto('attempts')
    .values({
      id,
      counter: keyedHash(limit.name, who),
      subject: keyedHash('subject', subject),
      expiresAt: now + limit.windowMs,
    })
    .execute();
  return id;
}

export async function forgiveAttempts({ db, keyedHash }: Context, subject: string): Promise<void> {
  await db.deleteFrom('attempts').where('subject', '=', keyedHash('subject', subject)).execute();
}

export async function forgetOldAttempts({ db, now }: Context): Promise<void> {
  await db.deleteFrom('attempts').where('expiresAt', '<=', now).execute();
}
