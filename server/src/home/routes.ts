import type { ActiveJob, Home } from '@tuning/core/api/home';
import { UPCOMING_STATUSES } from '@tuning/core/bookingStates';
import type { Area } from '../area';
import type { UserContext } from '../context';
import { PAGE_SIZE } from '../database/paging';
import { selectUpcomingTrackDays, toTrackDay } from '../trackDays/queries';

async function activeJobs({ db, user, zone }: UserContext): Promise<ActiveJob[]> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('jobs', 'jobs.bookingId', 'bookings.id')
    .leftJoin('jobUpdates as latest', (join) =>
      join.on('latest.id', '=', ({ selectFrom }) =>
        selectFrom('jobUpdates')
          .select('jobUpdates.id')
          .whereRef('jobUpdates.jobId', '=', 'jobs.id')
          .orderBy('jobUpdates.createdAt', 'desc')
          .orderBy('jobUpdates.id', 'desc')
          .limit(1),
      ),
    )
    .select([
      'jobs.id',
      'jobs.carId',
      'jobs.startedAt',
      'carName',
      'serviceName',
      'latest.text',
      'latest.createdAt as updatedAt',
    ])
    .where('bookings.userId', '=', user.id)
    .where('bookings.status', '=', 'in_progress')
    .orderBy('jobs.startedAt', 'desc')
    .orderBy('jobs.id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return rows.map(({ text, updatedAt, startedAt, ...job }) => ({
    ...job,
    startedAt: zone.iso(startedAt),
    latestUpdate: updatedAt === null ? null : { text: text ?? '', createdAt: zone.iso(updatedAt) },
  }));
}

async function nextBooking({ db, user, zone, now }: UserContext): Promise<Home['nextBooking']> {
  const row = await db
    .selectFrom('bookings')
    .select(['id', 'serviceName', 'carName', 'start', 'status'])
    .where('userId', '=', user.id)
    // One that was missed, and that staff have not cancelled yet, is not the next.
    .where('start', '>=', zone.startOf(zone.dayOf(now)))
    .where('status', 'in', UPCOMING_STATUSES)
    .orderBy('start')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return row ? { ...row, start: zone.iso(row.start) } : null;
}

async function nextTrackDay(context: UserContext): Promise<Home['nextTrackDay']> {
  const row = await selectUpcomingTrackDays(context)
    .orderBy('date')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return row ? toTrackDay(context, row) : null;
}

export const home: Area = {
  routes(api) {
    api.handle('GET /home', async (context) => ({
      activeJobs: await activeJobs(context),
      nextBooking: await nextBooking(context),
      nextTrackDay: await nextTrackDay(context),
    }));
  },
};
