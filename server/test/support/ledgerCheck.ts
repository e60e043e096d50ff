import { PLACE_HOLDING_STATUSES } from '@tuning/core/bookingStates';
import { REFERRER_REWARD_CENTS } from '@tuning/core/pricing';
import { tierAfterSpend } from '@tuning/core/tiers';
import type { Db } from '../../src/database/types';

function totals<Row>(rows: Row[], keyOf: (row: Row) => string | null, amountOf: (row: Row) => number) {
  const sums = new Map<string | null, number>();
  for (const row of rows) sums.set(keyOf(row), (sums.get(keyOf(row)) ?? 0) + amountOf(row));
  return (key: string) => sums.get(key) ?? 0;
}

/** Names each slot count, wallet, spend or tier that differs from what the bookings say. Empty when all add up. */
export async function ledgerFaults(db: Db) {
  const bookings = await db
    .selectFrom('bookings')
    .leftJoin('jobs', 'jobs.bookingId', 'bookings.id')
    .select([
      'userId',
      'slotId',
      'bookings.status',
      'creditsAppliedCents',
      'creditsUsedCents',
      'finalAmountCents',
    ])
    .where('bookings.status', 'in', PLACE_HOLDING_STATUSES)
    .execute();
  const entries = await db.selectFrom('walletEntries').selectAll().execute();
  const rewarded = await db.selectFrom('referrals').selectAll().where('status', '=', 'rewarded').execute();

  const places = totals(
    bookings,
    (row) => row.slotId,
    () => 1,
  );
  const spend = totals(
    bookings,
    (row) => row.userId,
    (row) => row.finalAmountCents ?? 0,
  );
  const held = totals(
    bookings,
    (row) => row.userId,
    (row) => row.creditsUsedCents ?? row.creditsAppliedCents,
  );
  const ledger = totals(
    entries,
    (row) => row.userId,
    (row) => row.amountCents,
  );
  const earned = totals(
    rewarded,
    (row) => row.referrerId,
    () => REFERRER_REWARD_CENTS,
  );

  const faults: string[] = [];
  const compare = (what: string, stored: unknown, derived: unknown) => {
    if (stored !== derived) faults.push(`${what} is ${stored}, but should be ${derived}`);
  };
  for (const { id, booked } of await db.selectFrom('slots').selectAll().execute())
    compare(`slot ${id}`, booked, places(id));
  for (const { id, ...user } of await db.selectFrom('users').selectAll().execute()) {
    compare(`ledger of ${id}`, ledger(id), user.walletCents);
    compare(`wallet of ${id}`, user.walletCents, user.deletedAt === null ? earned(id) - held(id) : 0);
    compare(`spend of ${id}`, user.lifetimeSpendCents, spend(id));
    compare(`tier of ${id}`, user.tier, tierAfterSpend(user.tier, spend(id)));
  }
  return faults;
}
