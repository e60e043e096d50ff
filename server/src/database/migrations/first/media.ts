import type { Db } from '../../types';
import { BIG, createTable, ID, INT, optional, reference, TEXT, whereSet } from '../ddl';

export async function createMediaTables(db: Db): Promise<void> {
  await createTable(db, 'uploads', {
    columns: { id: ID, ownerId: reference('users'), kind: TEXT, extension: TEXT, bytes: INT, createdAt: BIG },
    indexes: [{ on: ['ownerId', 'createdAt'] }],
  });
  const subjects = {
    carId: optional(reference('cars', 'cascade')),
    bookingId: optional(reference('bookings', 'cascade')),
    quoteId: optional(reference('quotes', 'cascade')),
    jobId: optional(reference('jobs', 'cascade')),
    jobUpdateId: optional(reference('jobUpdates', 'cascade')),
    entryId: optional(reference('bookEntries', 'cascade')),
  };
  await createTable(db, 'attachments', {
    columns: { id: ID, uploadId: reference('uploads', 'cascade'), position: INT, ...subjects },
    indexes: [{ on: ['uploadId'] }, ...Object.keys(subjects).map(whereSet)],
  });
}
