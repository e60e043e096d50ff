import { formatMoney } from '@tuning/core/format';
import type { Context } from '../context';
import { newId } from '../database/columns';
import type { UserRow } from '../database/tables/accounts';
import type { WalletEntryRow } from '../database/tables/club';
import { invalid } from '../http/errors';

/** The only way a balance changes: the ledger is append-only, and the balance is its sum. */
export async function postToWallet(
  { db, now }: Context,
  entry: Omit<WalletEntryRow, 'id' | 'createdAt'>,
): Promise<void> {
  if (entry.amountCents === 0) return;
  const open = await db
    .updateTable('users')
    .set((column) => ({ walletCents: column('walletCents', '+', entry.amountCents) }))
    .where('id', '=', entry.userId)
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  // A deleted account has forfeited its credits, those that would come back too.
  if (open)
    await db
      .insertInto('walletEntries')
      .values({ ...entry, id: newId(), createdAt: now })
      .execute();
}

export interface CreditChange {
  customer: UserRow;
  bookingId: string;
  /** What the booking holds so far. */
  heldCents: number;
  wantedCents: number;
  /** The request's field that asked for them. */
  field: string;
}

/** Makes a booking hold `wantedCents` of credits, by spending more or returning the rest. */
export async function holdCredits(
  context: Context,
  { customer, bookingId, heldCents, wantedCents, field }: CreditChange,
): Promise<void> {
  const availableCents = heldCents + customer.walletCents;
  if (wantedCents > availableCents) {
    throw invalid(
      field,
      `Only ${formatMoney(availableCents)} of credits are available`,
      'not_enough_credits',
    );
  }
  const amountCents = heldCents - wantedCents;
  const type = amountCents < 0 ? 'spend' : 'reversal';
  await postToWallet(context, { userId: customer.id, type, amountCents, refId: bookingId });
}
