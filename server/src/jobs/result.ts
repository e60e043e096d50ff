import type { Completion } from '@tuning/core/api/jobs';
import type { Price } from '@tuning/core/pricing';
import type { UserContext } from '../context';
import { bit } from '../database/columns';
import type { JobRow } from '../database/tables/jobs';
import { updateBuildSheet } from '../garage/buildSheet';
import { addDueItems } from '../garage/dueItems';
import { setAttachments } from '../media/attachments';
import { writeJobEntry } from '../serviceBook/jobEntry';
import { isAnonymous, type JobWithBooking } from './access';
import { settleBill } from './settle';

/** Stores what a job came to, at completion or in a correction. A field that is left out stays as it is. */
export async function recordResult(
  context: UserContext,
  { job: before, booking }: JobWithBooking,
  result: Completion,
): Promise<{ job: JobRow; bill: Price }> {
  const { id } = before;
  const { hpAfter, torqueNm, odometerKm } = result;
  const report: Partial<Completion> = (await isAnonymous(context, booking)) ? {} : result;
  const { workDone, advice, lines, photoUrls } = report;
  const keptPower = hpAfter === before.hpAfter ? undefined : bit(hpAfter === before.hpBefore);
  const bill = await settleBill(context, { job: before, booking }, result);
  const job = await context.db
    .updateTable('jobs')
    .set({ hpAfter, keptPower, torqueNm, odometerKm, workDone, advice })
    .set({
      lines: lines && JSON.stringify(lines),
      status: 'completed',
      completedAt: before.completedAt ?? context.now,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (photoUrls) await setAttachments(context, { subject: 'jobId', id, urls: photoUrls, field: 'photoUrls' });
  await writeJobEntry(context, { job, booking });
  // There is no car if the customer deleted their account while the job ran.
  if (job.carId) {
    await updateBuildSheet(context, job.carId, result.build ?? {});
    await addDueItems(context, job.carId, result.dueItems ?? [], 'workshop');
  }
  return { job, bill };
}
