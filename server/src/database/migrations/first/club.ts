import type { Db } from '../../types';
import { BIG, createTable, ID, INT, reference, TEXT } from '../ddl';

export async function createClubTables(db: Db): Promise<void> {
  await createTable(db, 'walletEntries', {
    columns: {
      id: ID,
      userId: reference('users'),
      type: TEXT,
      amountCents: INT,
      refId: TEXT,
      createdAt: BIG,
    },
    checks: ['"amountCents" <> 0'],
    indexes: [{ on: ['userId', 'createdAt', 'id'] }],
  });
  await createTable(db, 'referrals', {
    columns: {
      id: ID,
      referrerId: reference('users'),
      inviteeId: `${reference('users')} unique`,
      status: TEXT,
      inviteeDiscountCents: INT,
      inviteeDiscountUsed: INT,
      createdAt: BIG,
    },
    indexes: [{ on: ['referrerId', 'createdAt', 'id'] }],
  });
  await createTable(db, 'trackDays', {
    columns: {
      id: ID,
      title: TEXT,
      circuit: TEXT,
      date: BIG,
      placesTotal: INT,
      priceCents: INT,
      description: TEXT,
    },
    indexes: [{ on: ['date', 'id'] }],
  });
  await createTable(db, 'trackDayInterests', {
    columns: {
      trackDayId: reference('trackDays', 'cascade'),
      userId: reference('users', 'cascade'),
      createdAt: BIG,
    },
    primaryKey: ['trackDayId', 'userId'],
    indexes: [{ on: ['userId'] }],
  });
}
