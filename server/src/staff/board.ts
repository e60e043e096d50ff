import { type BoardDay, type BoardJob, MAX_BOARD_JOBS } from '@tuning/core/api/board';
import { PLACE_HOLDING_STATUSES } from '@tuning/core/bookingStates';
import { addDays, type Day } from '@tuning/core/days';
import { type DayShare, openHoursOn, shareByDay } from '@tuning/core/dayShares';
import type { OpeningCalendar } from '@tuning/core/openingHours';
import type { Context } from '../context';
import type { Millis } from '../database/columns';
import { readProfile, readSettings } from '../workshop/profile';

/** How long before its first day a board looks for jobs that run into it. */
const LOOK_BACK_DAYS = 60;

type JobOnBoard = Omit<BoardJob, keyof DayShare> & {
  start: Millis;
  durationHours: number;
  startedAt: Millis | null;
  completedAt: Millis | null;
};

function lastOpenDayBefore(day: Day, calendar: OpeningCalendar): Day {
  let back = 1;
  while (
    back < LOOK_BACK_DAYS &&
    calendar.hours.length > 0 &&
    openHoursOn(addDays(day, -back), calendar) === 0
  )
    back += 1;
  return addDays(day, -back);
}

/** A job from before the last open day reaches the board only if it outlasts that day, which few do. */
async function jobsNear(
  { db, zone }: Context,
  first: Day,
  last: Day,
  calendar: OpeningCalendar,
): Promise<JobOnBoard[]> {
  const lastOpen = lastOpenDayBefore(first, calendar);
  const all = db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .leftJoin('jobs', 'jobs.bookingId', 'bookings.id')
    .select(['bookings.id as bookingId', 'bookings.status', 'serviceName', 'carName', 'carPlate'])
    .select(['users.name as customerName', 'start', 'durationHours', 'startedAt', 'completedAt']);
  const inSlots = all.where(
    'bookings.status',
    'in',
    PLACE_HOLDING_STATUSES.filter((status) => status !== 'in_progress'),
  );
  const running = all.where('bookings.status', '=', 'in_progress');
  const recent = inSlots.where('start', '>=', zone.startOf(lastOpen)).where('start', '<', zone.endOf(last));
  const long = inSlots
    .where('start', '>=', zone.startOf(addDays(first, -LOOK_BACK_DAYS)))
    .where('start', '<', zone.startOf(lastOpen))
    .where('durationHours', '>', openHoursOn(lastOpen, calendar));
  return running.unionAll(long).unionAll(recent).execute();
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
  const layouts = new Map<string, DayShare[]>();

  for (const job of await jobsNear(context, first, addDays(first, dayCount - 1), calendar)) {
    const begins = (job.status === 'in_progress' && job.startedAt) || job.start;
    const key = `${begins} ${job.durationHours}`;
    const shares = layouts.get(key) ?? shareByDay(zone.iso(begins), job.durationHours, calendar);
    layouts.set(key, shares);
    const lastDay = job.completedAt === null ? undefined : zone.dayOf(job.completedAt);
    for (const share of shares) {
      if (lastDay === undefined || share.day <= lastDay) jobsByDay.get(share.day)?.push({ ...job, ...share });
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
