import { KIND_OF_CATEGORY } from '@tuning/core/entryKinds';
import type { Context } from '../context';
import type { BookingRow } from '../database/tables/bookings';
import type { JobRow } from '../database/tables/jobs';
import { refreshCar } from '../garage/refreshCar';
import { newRow, searchTextOf } from './rows';

interface CompletedJob {
  /** As stored, with its bill. */
  job: JobRow;
  booking: BookingRow;
  workDone: string | null;
}

/** Writes a completed job into its car's book or, after a correction, rewrites it in every book that lists it. */
export async function writeJobEntry(
  context: Context,
  { job, booking, workDone }: CompletedJob,
): Promise<void> {
  const { db, zone, now } = context;
  const details = { title: booking.serviceName, place: null, notes: workDone, odometerKm: job.odometerKm };
  const costCents = job.finalAmountCents;
  const listed = await db
    .updateTable('bookEntries')
    .set({ ...details, searchText: searchTextOf(details) })
    .where('jobId', '=', job.id)
    .returning('carId')
    .execute();
  await db
    .updateTable('bookEntries')
    .set({ costCents })
    .where('jobId', '=', job.id)
    .where('inherited', '=', 0)
    .execute();

  // A job has no car once its customer has deleted the car or the account.
  if (listed.length === 0 && job.carId !== null) {
    const date = zone.dayOf(job.completedAt ?? now);
    const kind = KIND_OF_CATEGORY[booking.category];
    const row = newRow(context, job.carId, {
      ...details,
      source: 'workshop',
      jobId: job.id,
      date,
      kind,
      costCents,
    });
    await db.insertInto('bookEntries').values(row).execute();
    listed.push(row);
  }
  for (const { carId } of listed) await refreshCar(context, carId);
}
