import type { Db } from '../../types';
import { BIG, createTable, ID, INT, optional, reference, TEXT } from '../ddl';

export async function createJobTables(db: Db): Promise<void> {
  await createTable(db, 'jobs', {
    columns: {
      id: ID,
      bookingId: `${reference('bookings')} unique`,
      carId: reference('cars', 'set null'),
      status: TEXT,
      hpBefore: INT,
      hpAfter: optional(INT),
      keptPower: optional(INT),
      torqueNm: optional(INT),
      odometerKm: optional(INT),
      workDone: optional(TEXT),
      advice: optional(TEXT),
      lines: optional(TEXT),
      workCents: optional(INT),
      referralDiscountCents: optional(INT),
      finalAmountCents: optional(INT),
      creditsUsedCents: optional(INT),
      startedAt: BIG,
      completedAt: optional(BIG),
    },
    indexes: [
      { on: ['carId', 'startedAt'] },
      { on: ['carId'], unique: true, where: "status = 'in_progress'" },
    ],
  });
  await createTable(db, 'jobUpdates', {
    columns: {
      id: ID,
      jobId: reference('jobs', 'cascade'),
      authorId: reference('users'),
      text: TEXT,
      createdAt: BIG,
    },
    indexes: [{ on: ['jobId', 'createdAt'] }],
  });
  await createTable(db, 'jobCorrections', {
    columns: {
      id: ID,
      jobId: reference('jobs', 'cascade'),
      authorId: reference('users'),
      reason: TEXT,
      changes: TEXT,
      createdAt: BIG,
    },
    indexes: [{ on: ['jobId', 'createdAt'] }],
  });
  await createTable(db, 'reviews', {
    columns: {
      id: ID,
      userId: reference('users'),
      jobId: `${reference('jobs')} unique`,
      stars: INT,
      text: 'text',
      createdAt: BIG,
    },
    checks: ['stars between 1 and 5'],
    indexes: [{ on: ['createdAt', 'id'] }, { on: ['userId'] }],
  });
}
