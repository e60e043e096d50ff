import type { Db } from '../../types';
import { BIG, createTable, ID, INT, REAL, TEXT } from '../ddl';

export async function createWorkshopTables(db: Db): Promise<void> {
  await createTable(db, 'workshop', {
    columns: {
      id: ID,
      name: TEXT,
      address: 'text',
      phone: 'text',
      hours: TEXT,
      slotHours: REAL,
      placesPerSlot: INT,
      bays: INT,
    },
  });
  await createTable(db, 'closedDays', { columns: { day: ID, reason: 'text' } });
  await createTable(db, 'priceItems', {
    columns: {
      id: ID,
      name: TEXT,
      category: TEXT,
      description: 'text',
      requirements: 'text',
      priceFromCents: INT,
      durationHours: REAL,
      bookable: INT,
      active: INT,
    },
  });
  await createTable(db, 'slots', {
    columns: {
      id: ID,
      start: BIG,
      durationHours: REAL,
      capacity: INT,
      booked: INT,
      closed: `${INT} default 0`,
      origin: TEXT,
    },
    checks: ['booked >= 0 and booked <= capacity'],
    indexes: [{ on: ['start'] }],
  });
  await createTable(db, 'slotExceptions', { columns: { wallClock: ID } });
}
