import { type BoardDay, type BoardJob, MAX_BOARD_JOBS } from '@tuning/core/api/board';
import { addDays, type Day } from '@tuning/core/days';
import { type DayShare, openHoursOn, shareByDay } from '@tuning/core/dayShares';
import { minutesOf, type OpeningCalendar } from '@tuning/core/openingHours';
import { sql } from 'kysely';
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
  const cases = reaches.map(
    ({ since, hours }) => sql`when start >= ${since} then cast(${hours} as double precision)`,
  );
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
    .where('durationHours', '>', sql<number>`case ${sql.join(cases, sql` `)} end`);
  return all.where('bookings.status', '=', 'in_progress').unionAll(planned).execute();
}

interface Entry {
  job: JobOnBoard;
  share: DayShare;
  overrun?: true;
}

/** A running job is laid out from when it really began, and a completed one ends on the day it did. */
function layOut({ zone, now }: Context, jobs: JobOnBoard[], calendar: OpeningCalendar): Entry[] {
  const today = zone.dayOf(now);
  const layouts = new Map<string, DayShare[]>();
  return jobs.flatMap((job) => {
    const running = job.status === 'in_progress';
    const begins = (running && job.startedAt) || job.start;
    const key = `${begins} ${job.durationHours}`;
    const shares = layouts.get(key) ?? shareByDay(zone.iso(begins), job.durationHours, calendar);
    layouts.set(key, shares);

    const endedOn = job.completedAt === null ? null : zone.dayOf(job.completedAt);
    const entries: Entry[] = shares
      .filter(({ day }) => endedOn === null || day <= endedOn)
      .map((share) => ({ job, share }));
    const last = shares.at(-1);
    if (running && last && last.day < today) {
      entries.push({
        job,
        share: { ...last, day: today, from: '00:00', until: null, hours: 0 },
        overrun: true,
      });
    }
    return entries;
  });
}

const sumHours = (entries: Entry[]): number =>
  Math.round(entries.reduce((sum, { share }) => sum + share.hours, 0) * 100) / 100;

const inTimeOrder = (a: Entry, b: Entry): number =>
  minutesOf(a.share.from) - minutesOf(b.share.from) || (a.job.bookingId < b.job.bookingId ? -1 : 1);

function toBoardJob({ job, share, overrun }: Entry): BoardJob {
  const { bookingId, status, serviceName, carName, carPlate, customerName } = job;
  return {
    bookingId,
    status,
    serviceName,
    carName,
    carPlate,
    customerName,
    overrun: overrun === true,
    ...share,
  };
}

export async function readBoard(context: Context, first: Day, dayCount: number): Promise<BoardDay[]> {
  const calendar = await readProfile(context);
  const bays = (await readSettings(context))?.bays ?? 0;
  const jobs = await jobsNear(context, first, addDays(first, dayCount - 1), calendar);
  const byDay = new Map<Day, Entry[]>(
    Array.from({ length: dayCount }, (_, offset) => [addDays(first, offset), []]),
  );
  for (const entry of layOut(context, jobs, calendar)) byDay.get(entry.share.day)?.push(entry);

  return [...byDay].map(([day, entries]) => ({
    day,
    closed: calendar.closedDays.includes(day),
    availableHours: openHoursOn(day, calendar) * bays,
    bookedHours: sumHours(entries.filter(({ job }) => job.status !== 'requested')),
    requestedHours: sumHours(entries.filter(({ job }) => job.status === 'requested')),
    jobCount: entries.length,
    jobs: entries.sort(inTimeOrder).slice(0, MAX_BOARD_JOBS).map(toBoardJob),
  }));
}
