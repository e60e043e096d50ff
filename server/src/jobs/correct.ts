import { CORRECTED_FIGURES, type Job, type NewCorrection } from '@tuning/core/api/jobs';
import { linesMismatch } from '@tuning/core/jobLines';
import { titleOf } from '../bookings/queries';
import type { Context, UserContext } from '../context';
import { newId } from '../database/columns';
import type { JobRow } from '../database/tables/jobs';
import { conflict, invalid } from '../http/errors';
import { notifyAndMail } from '../notices/notify';
import { getJobWithBooking } from './access';
import { linesOf, showJob } from './queries';
import { recordResult } from './result';

/** The next job started from this one's power. After a hand-over, that job is on the buyer's copy of the car. */
async function carryPowerForward({ db }: Context, job: JobRow, hpAfter: number): Promise<void> {
  const cars = db.selectFrom('bookEntries').select('carId').where('jobId', '=', job.id);
  const inTheirBooks = db
    .selectFrom('bookEntries')
    .select('jobId')
    .where('carId', 'in', cars)
    .where('jobId', 'is not', null);
  const onThoseCars = db.selectFrom('jobs').select('id as jobId').where('carId', 'in', cars);
  const next = db
    .selectFrom('jobs')
    .select('id')
    .where('id', 'in', inTheirBooks.union(onThoseCars))
    .where(({ eb, refTuple, tuple }) => eb(refTuple('startedAt', 'id'), '>', tuple(job.startedAt, job.id)))
    .orderBy('startedAt')
    .orderBy('id')
    .limit(1);
  await db.updateTable('jobs').set({ hpBefore: hpAfter }).where('id', '=', next).execute();
}

export async function correctJob(
  context: UserContext,
  id: string,
  { reason, ...given }: NewCorrection,
): Promise<Job> {
  const { db, user, now } = context;
  const { job: before, booking } = await getJobWithBooking(context, id);
  if (before.workCents === null || before.hpAfter === null) {
    throw conflict('job_not_completed', 'Only a completed job can be corrected');
  }
  const { workCents = before.workCents, hpAfter = before.hpAfter, lines = linesOf(before) } = given;
  const mismatch = linesMismatch(lines, workCents);
  if (mismatch) throw invalid('lines', mismatch);

  const { job } = await recordResult(context, { job: before, booking }, { ...given, workCents, hpAfter });
  if (hpAfter !== before.hpAfter) await carryPowerForward(context, job, hpAfter);
  const changes = CORRECTED_FIGURES.map((figure) => ({
    figure,
    from: before[figure],
    to: job[figure],
  })).filter(({ from, to }) => from !== to);
  await db
    .insertInto('jobCorrections')
    .values({
      id: newId(),
      jobId: id,
      authorId: user.id,
      reason,
      changes: JSON.stringify(changes),
      createdAt: now,
    })
    .execute();
  await notifyAndMail(context, booking.userId, {
    kind: 'job',
    title: titleOf(booking),
    body: `The workshop corrected this job: ${reason}`,
    link: `/jobs/${id}`,
  });
  return showJob(context, id);
}
