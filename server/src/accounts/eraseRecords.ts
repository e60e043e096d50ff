import type { UserContext } from '../context';

/** What a booking calls its car once the owner's account is gone. */
export const ERASED_CAR = { carName: 'Deleted car', carPlate: '' };

const OWN_TABLES = [
  'sessions',
  'searchKeys',
  'idempotencyKeys',
  'notices',
  'outbox',
  'quotes',
  'waitlistEntries',
  'trackDayInterests',
] as const;

/**
 * Deletes the customer's records, and blanks the text of the bookings and jobs that stay for the totals.
 * Gives the ids of uploads that nothing uses any more: their own, and the workshop's pictures of their cars.
 */
export async function eraseRecords({ db, user }: UserContext): Promise<string[]> {
  const bookings = db.selectFrom('bookings').select('id').where('userId', '=', user.id);
  const jobs = db.selectFrom('jobs').select('id').where('bookingId', 'in', bookings);
  const updates = db.selectFrom('jobUpdates').select('id').where('jobId', 'in', jobs);

  const detached = await db
    .deleteFrom('attachments')
    .where((row) =>
      row.or([row('bookingId', 'in', bookings), row('jobId', 'in', jobs), row('jobUpdateId', 'in', updates)]),
    )
    .returning('uploadId')
    .execute();
  for (const table of OWN_TABLES) await db.deleteFrom(table).where('userId', '=', user.id).execute();
  await db.deleteFrom('cars').where('ownerId', '=', user.id).execute();
  for (const table of ['jobUpdates', 'jobCorrections'] as const)
    await db.deleteFrom(table).where('jobId', 'in', jobs).execute();

  await db
    .updateTable('bookings')
    .set({ ...ERASED_CAR, note: null, reason: null })
    .where('userId', '=', user.id)
    .execute();
  await db
    .updateTable('bookingEvents')
    .set({ detail: null })
    .where('bookingId', 'in', bookings)
    .where('kind', '!=', 'moved')
    .execute();
  await db
    .updateTable('jobs')
    .set({ workDone: null, advice: null, lines: null })
    .where('id', 'in', jobs)
    .execute();
  await db.updateTable('reviews').set({ text: null }).where('userId', '=', user.id).execute();

  const detachedIds = detached.map(({ uploadId }) => uploadId);
  const unused = await db
    .selectFrom('uploads')
    .select('id')
    .where((row) =>
      row.or([
        row('ownerId', '=', user.id),
        ...(detachedIds.length > 0 ? [row('id', 'in', detachedIds)] : []),
      ]),
    )
    .where((row) =>
      row.not(
        row.exists(
          row.selectFrom('attachments').select('attachments.id').whereRef('uploadId', '=', 'uploads.id'),
        ),
      ),
    )
    .execute();
  return unused.map(({ id }) => id);
}
