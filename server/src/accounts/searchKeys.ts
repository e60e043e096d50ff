import { inBatches } from '../database/batches';
import type { Db } from '../database/types';

// An index for finding customers by any part of a word, which LIKE alone does by reading every row.
// It holds each word from each of its letters on, so a part of a word is the start of a key.

/** What a whole number holds exactly. Numbers, unlike text, sort alike under every database's collation. */
const KEY_BYTES = 6;
const SHORTEST_PART = 3;
/** A part that more customers share is found sooner by reading them in order. */
const MOST_CANDIDATES = 200;

function keyOf(part: string, padding: 0x00 | 0xff): number {
  const key = Buffer.alloc(KEY_BYTES, padding);
  Buffer.from(part).copy(key);
  return key.readUIntBE(0, KEY_BYTES);
}

export function keysOf(words: string[]): number[] {
  const keys = words.flatMap((word) => {
    const letters = [...word];
    return letters.slice(SHORTEST_PART - 1).map((_, at) => keyOf(letters.slice(at).join(''), 0x00));
  });
  return [...new Set(keys)];
}

/** The domain is left out, as thousands of customers share it. */
export const mailboxOf = (email: string): string => email.replace(/@.*/s, '');

/** Call it after a change to a customer's name, phone, email or plates. */
export async function indexCustomer(db: Db, userId: string): Promise<void> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('cars', 'cars.ownerId', 'users.id')
    .select(['searchText', 'email', 'plateKey'])
    .where('users.id', '=', userId)
    .execute();
  const words = rows.flatMap((row) => [
    ...row.searchText.split(' '),
    mailboxOf(row.email ?? ''),
    row.plateKey ?? '',
  ]);
  await db.deleteFrom('searchKeys').where('userId', '=', userId).execute();
  await inBatches(keysOf([...new Set(words)]), (keys) =>
    db
      .insertInto('searchKeys')
      .values(keys.map((key) => ({ key, userId })))
      .execute(),
  );
}

/** A few customers, among whom are all that have every one of these parts. Null if no part narrows them down. */
export async function candidatesFor(db: Db, parts: string[]): Promise<string[] | null> {
  for (const part of parts.filter((text) => [...text].length >= SHORTEST_PART)) {
    const rows = await db
      .selectFrom('searchKeys')
      .select('userId')
      .where('key', '>=', keyOf(part, 0x00))
      .where('key', '<=', keyOf(part, 0xff))
      .limit(MOST_CANDIDATES + 1)
      .execute();
    if (rows.length <= MOST_CANDIDATES) return rows.map(({ userId }) => userId);
  }
  return null;
}
