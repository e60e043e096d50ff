import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@tuning/core/timeLimits';
import type { Context } from '../context';
import { invalid, type Refusal } from '../http/errors';
import type { Mail } from '../mail/mailer';
import { sameSecret } from '../secrets';
import { workshopName } from '../workshop/profile';
import { countAttempt, forgiveAttempts, type Limit, refuseOverLimit } from './attempts';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

// A successful sign-in forgives its address's attempts, so only codes that nobody used add up.
const CODES_PER_ADDRESS: Limit = {
  name: 'codes',
  max: 3,
  windowMs: 10 * MINUTE_MS,
  complaint: 'Too many codes were asked for',
};
const CODES_PER_CLIENT: Limit = { ...CODES_PER_ADDRESS, name: 'client-codes', max: 100 };
const FAILURES_PER_ADDRESS: Limit = {
  name: 'failures',
  max: 10,
  windowMs: HOUR_MS,
  complaint: 'Too many wrong codes',
};

export function emailHashOf({ keyedHash }: Context, email: string): string {
  return keyedHash('email', email);
}

export interface IssuedCode {
  mail: Mail;
  /** Gives the address its turn back, when the mail could not be sent. */
  withdraw: (context: Context) => Promise<unknown>;
}

/** Stores a new code in place of any earlier one. The caller sends its mail. */
export async function issueCode(context: Context, email: string, client: string): Promise<IssuedCode> {
  await refuseOverLimit(context, CODES_PER_ADDRESS, email);
  await refuseOverLimit(context, CODES_PER_CLIENT, client);
  const attemptId = await countAttempt(context, CODES_PER_ADDRESS, email);
  await countAttempt(context, CODES_PER_CLIENT, client, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const stored = {
    codeHash: context.keyedHash('code', `${email}:${code}`),
    triesLeft: TRIES_PER_CODE,
    expiresAt: context.now + CODE_MINUTES * MINUTE_MS,
  };
  await context.db
    .insertInto('signInCodes')
    .values({ emailHash: emailHashOf(context, email), ...stored })
    .onConflict((clash) => clash.column('emailHash').doUpdateSet(stored))
    .execute();

  const text = [
    `Your code for ${await workshopName(context)} is ${code}.`,
    `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
  ].join('\n\n');
  return {
    mail: { to: email, subject: `${code} is your sign-in code`, text },
    withdraw: ({ db }) => db.deleteFrom('attempts').where('id', '=', attemptId).execute(),
  };
}

/** Uses up a right code. A refusal is given back, not thrown, so that the failed try is stored. */
export async function redeemCode(context: Context, email: string, code: string): Promise<Refusal | null> {
  const { db, now, keyedHash } = context;
  await refuseOverLimit(context, FAILURES_PER_ADDRESS, email);
  const emailHash = emailHashOf(context, email);
  const stored = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
  if (!stored || stored.expiresAt <= now || stored.triesLeft === 0) {
    return invalid('code', 'This code is no longer valid. Ask for a new one', 'code_expired');
  }
  if (!sameSecret(stored.codeHash, keyedHash('code', `${email}:${code}`))) {
    await db
      .updateTable('signInCodes')
      .set({ triesLeft: stored.triesLeft - 1 })
      .where('emailHash', '=', emailHash)
      .execute();
    await countAttempt(context, FAILURES_PER_ADDRESS, email);
    return invalid('code', 'That is not the code in the latest mail', 'code_wrong');
  }
  await db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
  await forgiveAttempts(context, email);
  return null;
}

export async function forgetExpiredCodes({ db, now }: Context): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
