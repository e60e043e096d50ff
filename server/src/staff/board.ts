import { type BoardDay, type BoardJob, MAX_BOARD_JOBS } from '@tuning/core/api/board';
import { addDays, type Day } from '@tuning/core/days';
import { type DayShare, openHoursOn, shareByDay } from '@tuning/core/dayShares';
import type { OpeningCalendar } from '@tuning/core/openingHours';
import type { Context } from '../context';
import type { Millis } from '../database/columns';
import { readProfile, readSettings } from '../workshop/profile';

/** How long before its first day a board looks for jobs that run into it. */
const LOOK_BACK_DAYS = 60;

type JobOnBoard = Omit<BoardJob, keyof DayShare | 'overrun'> & {
  start: Millis;
  durationHours: number;
  startedAt: Millis | null;
  completedAt: Millis | null;
};

/** A job that starts at `since` or later may reach the board if it takes more than `hours`. */
interface Reach {
  since: Millis;
  hours: number;
}

/** The earlier a job starts, the more opening hours it must outlast. Steps that double keep the query short. */
function reachesOf({ zone }: Context, first: Day, calendar: OpeningCalendar): Reach[] {
  const steps: { since: Day; hours: number }[] = [{ since: first, hours: 0 }];
  let between = 0;
  for (let back = 1; back <= LOOK_BACK_DAYS && calendar.hours.length > 0; back += 1) {
    const since = addDays(first, -back);
    const step = steps.at(-1);
    if (step && (between === 0 || between < step.hours * 2)) step.since = since;
    else steps.push({ since, hours: between });
    between += openHoursOn(since, calendar);
  }
  return steps.map(({ since, hours }) => ({ since: zone.startOf(since), hours }));
}

function jobsNear(context: Context, first: Day, last: Day, calendar: OpeningCalendar): Promise<JobOnBoard[]> {
  const reaches = reachesOf(context, first, calendar);
  const all = context.db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .leftJoin('jobs', 'jobs.bookingId', 'bookings.id')
    .select(['bookings.id as bookingId', 'bookings.status', 'serviceName', 'carName', 'carPlate'])
    .select(['users.name as customerName', 'start', 'durationHours', 'startedAt', 'completedAt']);
  const planned = all
    .where('bookings.status', 'in', ['requested', 'confirmed', 'completed'])
    .where('start', '>=', Math.min(...reaches.map(({ since }) => since)))
    .where('start', '<', context.zone.endOf(last))
    .where((job) =>
      job.or(reaches.map(({ since, hours }) => job('start', '>=', since).and('durationHours', '>', hours))),
    );
  return all.where('bookings.status', '=', 'in_progress').unionAll(planned).execute();
}

const sumHours = (jobs: BoardJob[]): number =>
  Math.round(jobs.reduce((sum, job) => sum + job.hours, 0) * 100) / 100;

/** A running job is laid out from when it really began, and a completed one ends on the day it did. */
export async function readBoard(context: Context, first: Day, dayCount: number): Promise<BoardDay[]> {
  const { zone } = context;
  const calendar = await readProfile(context);
  const bays = (await readSettings(context))?.bays ?? 0;
  const jobsByDay = new Map<Day, BoardJob[]>(
    Array.from({ length: dayCount }, (_, offset) => [addDays(first, offset), []]),
  );
  const today = zone.dayOf(context.now);
  const layouts = new Map<string, DayShare[]>();

  for (const job of await jobsNear(context, first, addDays(first, dayCount - 1), calendar)) {
    const begins = (job.status === 'in_progress' && job.startedAt) || job.start;
    const key = `${begins} ${job.durationHours}`;
    const shares = layouts.get(key) ?? shareByDay(zone.iso(begins), job.durationHours, calendar);
    layouts.set(key, shares);
    const lastDay = job.completedAt === null ? undefined : zone.dayOf(job.completedAt);
    for (const share of shares) {
      if (lastDay === undefined || share.day <= lastDay)
        jobsByDay.get(share.day)?.push({ ...job, ...share, overrun: false });
    }
    const last = shares.at(-1);
    if (job.status === 'in_progress' && last && last.day < today) {
      jobsByDay.get(today)?.push({ ...job, ...last, from: '00:00', until: null, hours: 0, overrun: true });
    }
  }

  return [...jobsByDay].map(([day, jobs]) => ({
    day,
    closed: calendar.closedDays.includes(day),
    availableHours: openHoursOn(day, calendar) * bays,
    bookedHours: sumHours(jobs.filter((job) => job.status !== 'requested')),
    requestedHours: sumHours(jobs.filter((job) => job.status === 'requested')),
    jobCount: jobs.length,
    jobs: jobs
      .sort((a, b) => a.from.localeCompare(b.from) || a.bookingId.localeCompare(b.bookingId))
      .slice(0, MAX_BOARD_JOBS),
  }));
}
