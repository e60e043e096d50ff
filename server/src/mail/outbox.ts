import { HOUR_MS, MINUTE_MS } from '@tuning/core/timeLimits';
import { type Context, type Services, writeWith } from '../context';
import { newId } from '../database/columns';
import type { Tables } from '../database/types';
import type { Mail } from './mailer';

const BATCH = 5;
/** With the waits below, about a week. */
const MOST_TRIES = 175;

const waitAfter = (tries: number): number => Math.min(MINUTE_MS * 2 ** tries, HOUR_MS);

/** Stored with the change that it tells of, so a mail outage neither fails nor loses either. */
export async function queueMail({ db, now }: Context, userId: string, mail: Mail): Promise<void> {
  await db
    .insertInto('outbox')
    .values({ id: newId(), userId, mail: JSON.stringify(mail), tries: 0, nextTryAt: now })
    .execute();
}

/** Booking the next try before sending keeps other processes off these mails, and survives a crash. */
async function claimDueMail({ db, now }: Context): Promise<Tables['outbox'][]> {
  const due = await db
    .selectFrom('outbox')
    .selectAll()
    .where('nextTryAt', '<=', now)
    .orderBy('nextTryAt')
    .orderBy('id')
    .limit(BATCH)
    .execute();
  for (const { id, tries } of due) {
    await db
      .updateTable('outbox')
      .set({ tries: tries + 1, nextTryAt: now + waitAfter(tries) })
      .where('id', '=', id)
      .execute();
  }
  return due;
}

/** Sends all that is due. A failure stops the round and is thrown; its mail is tried again later. */
export async function sendQueuedMail(services: Services): Promise<void> {
  for (;;) {
    const due = await writeWith(services, claimDueMail);
    if (due.length === 0) return;
    const failures: unknown[] = [];
    for (const { id, mail, tries } of due) {
      try {
        await services.mailer.send(JSON.parse(mail) as Mail);
      } catch (error) {
        failures.push(error);
        if (tries < MOST_TRIES) continue;
      }
      await services.database.write((db) => db.deleteFrom('outbox').where('id', '=', id).execute());
    }
    if (failures.length > 0) throw failures[0];
  }
}
