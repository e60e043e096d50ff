import type { Job, NewCorrection } from '@tuning/core/api/jobs';
import { linesMismatch } from '@tuning/core/jobLines';
import { titleOf } from '../bookings/queries';
import type { UserContext } from '../context';
import { conflict, invalid } from '../http/errors';
import { notifyAndMail } from '../notices/notify';
import { getJobWithBooking, isAnonymous } from './access';
import { carryPowerForward } from './carryPower';
import { linesOf, showJob } from './queries';
import { recordCorrection } from './recordCorrection';
import { recordResult } from './result';

const REASON_NOT_KEPT = 'The reason is not kept, as the customer has deleted their account';

export async function correctJob(
  context: UserContext,
  id: string,
  { reason, ...given }: NewCorrection,
): Promise<Job> {
  const { job: before, booking } = await getJobWithBooking(context, id);
  if (before.workCents === null || before.hpAfter === null) {
    throw conflict('job_not_completed', 'Only a completed job can be corrected');
  }
  const { workCents = before.workCents, hpAfter = before.hpAfter, lines = linesOf(before) } = given;
  const mismatch = linesMismatch(lines, workCents);
  if (mismatch) throw invalid('lines', mismatch);

  const { job } = await recordResult(context, { job: before, booking }, { ...given, workCents, hpAfter });
  if (hpAfter !== before.hpAfter) await carryPowerForward(context, job, hpAfter);
  await recordCorrection(
    context,
    before,
    job,
    (await isAnonymous(context, booking)) ? REASON_NOT_KEPT : reason,
  );
  await notifyAndMail(context, booking.userId, {
    kind: 'job',
    title: titleOf(booking),
    body: `The workshop corrected this job: ${reason}`,
    link: `/jobs/${id}`,
  });
  return showJob(context, id);
}
