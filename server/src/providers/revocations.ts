import { MINUTE_MS } from '@tuning/core/timeLimits';
import { writeWith, type Context, type Services } from '../context';
import { newId } from '../database/columns';
import { revokeAppleToken } from './apple';

const RETRY_MS = 10 * MINUTE_MS;
/** A week of tries. After that the person can still remove the app under their Apple Account. */
const TRIES = 7 * 24 * 6;
const BATCH = 10;

/**
 * Unlinks an account's Apple and Google sign-ins, inside the write that deletes it. Apple's tokens are
 * revoked afterwards by a scheduled task, so the deletion never waits for Apple or fails with it.
 */
export async function forgetIdentities({ db, now }: Context, userId: string): Promise<void> {
  const identities = await db.deleteFrom('identities').where('userId', '=', userId).returningAll().execute();
  const revocations = identities.flatMap(({ clientId, refreshToken }) =>
    refreshToken ? [{ id: newId(), clientId, refreshToken, triesLeft: TRIES, dueAt: now }] : [],
  );
  if (revocations.length > 0) await db.insertInto('appleRevocations').values(revocations).execute();
}

export async function revokeAppleTokens(services: Services): Promise<void> {
  const apple = services.config.providers?.apple;
  if (!apple) return;
  // Moving `dueAt` claims a row, so that no other process sends it too.
  const claimed = await writeWith(services, ({ db, now }) =>
    db
      .updateTable('appleRevocations')
      .set((row) => ({ dueAt: now + RETRY_MS, triesLeft: row('triesLeft', '-', 1) }))
      .where(
        'id',
        'in',
        db.selectFrom('appleRevocations').select('id').where('dueAt', '<=', now).limit(BATCH),
      )
      .returningAll()
      .execute(),
  );
  const outcomes = await Promise.allSettled(
    claimed.map(({ clientId, refreshToken }) => revokeAppleToken(apple, clientId, refreshToken)),
  );
  const finished = claimed.filter(
    ({ triesLeft }, index) => outcomes[index]?.status === 'fulfilled' || triesLeft <= 0,
  );
  if (finished.length === 0) return;
  await writeWith(services, ({ db }) =>
    db
      .deleteFrom('appleRevocations')
      .where(
        'id',
        'in',
        finished.map(({ id }) => id),
      )
      .execute(),
  );
}
