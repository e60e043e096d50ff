import type { Db } from '../../types';
import { BIG, createTable, ID, INT, optional, REAL, reference, TEXT, whereSet } from '../ddl';

export async function createBookingTables(db: Db): Promise<void> {
  await createTable(db, 'quotes', {
    columns: {
      id: ID,
      userId: reference('users'),
      carId: reference('cars', 'cascade'),
      description: TEXT,
      status: TEXT,
      priceItemId: optional(reference('priceItems')),
      priceCents: optional(INT),
      durationHours: optional(REAL),
      answeredAt: optional(BIG),
      createdAt: BIG,
    },
    indexes: [
      { on: ['userId', 'createdAt', 'id'] },
      { on: ['status', 'createdAt', 'id'] },
      { on: ['carId'] },
    ],
  });
  await createTable(db, 'bookings', {
    columns: {
      id: ID,
      userId: reference('users'),
      carId: reference('cars', 'set null'),
      carName: TEXT,
      carPlate: TEXT,
      priceItemId: reference('priceItems'),
      serviceName: TEXT,
      category: TEXT,
      workCents: INT,
      durationHours: REAL,
      discountPct: INT,
      creditsAppliedCents: INT,
      slotId: reference('slots', 'set null'),
      start: BIG,
      status: TEXT,
      reason: 'text',
      quoteId: reference('quotes', 'set null'),
      note: 'text',
      remindedAt: optional(BIG),
      createdAt: BIG,
    },
    indexes: [
      { on: ['userId', 'start', 'id'] },
      { on: ['status', 'start', 'id'] },
      { on: ['start', 'id'], where: "status in ('requested', 'confirmed', 'in_progress')" },
      { on: ['slotId'] },
      { on: ['carId', 'status'] },
      { on: ['carId', 'slotId'], unique: true, where: "status not in ('cancelled', 'rejected')" },
      whereSet('quoteId'),
    ],
  });
  await createTable(db, 'bookingEvents', {
    columns: {
      id: ID,
      bookingId: reference('bookings', 'cascade'),
      kind: TEXT,
      by: TEXT,
      actorId: 'text',
      detail: 'text',
      createdAt: BIG,
    },
    indexes: [{ on: ['bookingId'] }],
  });
  await createTable(db, 'waitlistEntries', {
    columns: {
      id: ID,
      userId: reference('users', 'cascade'),
      day: TEXT,
      carId: reference('cars', 'set null'),
      priceItemId: reference('priceItems', 'set null'),
      offeredSlotId: 'text',
      createdAt: BIG,
    },
    indexes: [{ on: ['day', 'userId'], unique: true }, { on: ['userId', 'day'] }, whereSet('carId')],
  });
}
