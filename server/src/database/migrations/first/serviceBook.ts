import type { Db } from '../../types';
import { BIG, createTable, ID, INT, optional, reference, TEXT, whereSet } from '../ddl';

export async function createServiceBookTables(db: Db): Promise<void> {
  await createTable(db, 'bookEntries', {
    columns: {
      id: ID,
      carId: reference('cars', 'cascade'),
      jobId: optional(reference('jobs')),
      inherited: INT,
      date: TEXT,
      kind: TEXT,
      title: TEXT,
      odometerKm: optional(INT),
      costCents: optional(INT),
      place: 'text',
      notes: 'text',
      searchText: TEXT,
      formerIdentities: 'text',
      createdAt: BIG,
    },
    indexes: [{ on: ['carId', 'date', 'id'] }, whereSet('jobId')],
  });
  await createTable(db, 'bookTotals', {
    columns: {
      carId: reference('cars', 'cascade'),
      year: TEXT,
      kind: TEXT,
      byWorkshop: INT,
      count: INT,
      costCents: BIG,
    },
    primaryKey: ['carId', 'year', 'kind', 'byWorkshop'],
  });
  await createTable(db, 'dynoRuns', {
    columns: { jobId: reference('jobs', 'cascade'), run: TEXT, points: TEXT },
    primaryKey: ['jobId', 'run'],
  });
}
