import type { Db } from '../../types';
import { BIG, createTable, ID, INT, optional, reference, TEXT } from '../ddl';

export async function createAccountTables(db: Db): Promise<void> {
  await createTable(db, 'users', {
    columns: {
      id: ID,
      authId: TEXT,
      email: 'text unique',
      name: TEXT,
      phone: 'text',
      searchText: TEXT,
      isStaff: INT,
      referralCode: `${TEXT} unique`,
      referredBy: 'text',
      referralDiscountCents: INT,
      lifetimeSpendCents: BIG,
      tier: TEXT,
      walletCents: INT,
      pushToken: 'text',
      noticeCount: INT,
      noticesReadUpTo: INT,
      createdAt: BIG,
      registeredAt: optional(BIG),
      deletedAt: optional(BIG),
    },
    checks: ['"walletCents" >= 0', '"lifetimeSpendCents" >= 0'],
    indexes: [{ on: ['isStaff'] }, { on: ['searchText', 'id'] }],
  });
  await createTable(db, 'searchKeys', {
    columns: { key: BIG, userId: reference('users', 'cascade') },
    primaryKey: ['key', 'userId'],
    indexes: [{ on: ['userId'] }],
  });
  await createTable(db, 'sessions', {
    columns: { tokenHash: ID, userId: reference('users', 'cascade'), lastUsedAt: BIG },
    indexes: [{ on: ['userId'] }],
  });
  await createTable(db, 'signInCodes', {
    columns: { emailHash: ID, codeHash: TEXT, triesLeft: INT, expiresAt: BIG },
  });
  await createTable(db, 'attempts', {
    columns: { id: ID, counter: TEXT, subject: TEXT, expiresAt: BIG },
    indexes: [{ on: ['counter', 'expiresAt'] }, { on: ['subject'] }],
  });
  await createTable(db, 'formerAddresses', { columns: { emailHash: ID } });
  await createTable(db, 'idempotencyKeys', {
    columns: {
      userId: reference('users', 'cascade'),
      route: TEXT,
      key: TEXT,
      requestHash: TEXT,
      response: TEXT,
      createdAt: BIG,
    },
    primaryKey: ['userId', 'route', 'key'],
    indexes: [{ on: ['createdAt'] }],
  });
}
