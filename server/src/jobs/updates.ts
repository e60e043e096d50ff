import { type JobUpdate, MAX_UPDATES_PER_JOB, type NewJobUpdate } from '@tuning/core/api/jobs';
import { shorten } from '@tuning/core/text';
import { titleOf } from '../bookings/queries';
import type { Context, UserContext } from '../context';
import { newId } from '../database/columns';
import { conflict } from '../http/errors';
import { readAttachments, setAttachments } from '../media/attachments';
import { notify } from '../notices/notify';
import { getJobWithBooking, isAnonymous } from './access';

const NOTICE_LENGTH = 200;

export async function updatesOf(context: Context, jobId: string): Promise<JobUpdate[]> {
  const rows = await context.db
    .selectFrom('jobUpdates')
    .innerJoin('users', 'users.id', 'jobUpdates.authorId')
    .selectAll('jobUpdates')
    .select('users.name as authorName')
    .where('jobId', '=', jobId)
    .orderBy('jobUpdates.createdAt')
    .orderBy('jobUpdates.id')
    .execute();
  const mediaOf = await readAttachments(
    context,
    'jobUpdateId',
    rows.map(({ id }) => id),
  );
  return rows.map((row) => ({ ...row, media: mediaOf(row.id), createdAt: context.zone.iso(row.createdAt) }));
}

export async function postUpdate(
  context: UserContext,
  jobId: string,
  { text, media = [] }: NewJobUpdate,
): Promise<JobUpdate> {
  const { db, user, now, zone } = context;
  const { job, booking } = await getJobWithBooking(context, jobId);
  if (job.status !== 'in_progress')
    throw conflict('job_completed', 'This job is completed, so it takes no more updates');
  if (await isAnonymous(context, booking))
    throw conflict('account_deleted', 'The customer has deleted their account, so nobody would read this');
  const earlier = await db.selectFrom('jobUpdates').select('id').where('jobId', '=', jobId).execute();
  if (earlier.length >= MAX_UPDATES_PER_JOB) {
    throw conflict('too_many_updates', `A job takes at most ${MAX_UPDATES_PER_JOB} updates`);
  }

  const update = { id: newId(), jobId, authorId: user.id, text, createdAt: now };
  await db.insertInto('jobUpdates').values(update).execute();
  const attached = await setAttachments(context, {
    subject: 'jobUpdateId',
    id: update.id,
    urls: media.map(({ url }) => url),
    field: 'media',
    allowVideo: true,
  });
  await notify(context, booking.userId, {
    kind: 'job',
    title: titleOf(booking),
    body: shorten(text, NOTICE_LENGTH),
    link: `/jobs/${jobId}`,
  });
  return { ...update, authorName: user.name, media: attached, createdAt: zone.iso(now) };
}
