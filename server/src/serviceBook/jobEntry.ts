import { KIND_OF_CATEGORY } from '@tuning/core/entryKinds';
import type { Context } from '../context';
import { refreshCar } from '../garage/refreshCar';
import type { JobWithBooking } from '../jobs/access';
import { withPresentIdentity } from './identity';
import { newRow, searchTextOf } from './rows';

/** Writes a completed job into its car's book or, after a correction, rewrites it in every book that lists it. */
export async function writeJobEntry(context: Context, { job, booking }: JobWithBooking): Promise<void> {
  const { db, zone, now } = context;
  const forEveryOwner = { title: booking.serviceName, place: null, notes: null, odometerKm: job.odometerKm };
  const forItsCustomer = { ...forEveryOwner, notes: job.workDone, costCents: job.finalAmountCents };

  const listed = await db.selectFrom('bookEntries').selectAll().where('jobId', '=', job.id).execute();
  for (const entry of listed) {
    const details = entry.inherited ? forEveryOwner : forItsCustomer;
    await db
      .updateTable('bookEntries')
      .set({ ...details, searchText: searchTextOf(details), formerIdentities: withPresentIdentity(entry) })
      .where('id', '=', entry.id)
      .execute();
  }

  // A job has no car once its customer has deleted the car or the account.
  if (listed.length === 0 && job.carId !== null) {
    const row = newRow(context, job.carId, {
      ...forItsCustomer,
      source: 'workshop',
      jobId: job.id,
      date: zone.dayOf(job.completedAt ?? now),
      kind: KIND_OF_CATEGORY[booking.category],
    });
    await db.insertInto('bookEntries').values(row).execute();
    listed.push(row);
  }
  for (const { carId } of listed) await refreshCar(context, carId);
}
