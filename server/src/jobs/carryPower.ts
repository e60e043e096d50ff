import type { Context, UserContext } from '../context';
import type { JobRow } from '../database/tables/jobs';
import { refreshCar } from '../garage/refreshCar';
import { recordCorrection } from './recordCorrection';

/** Not the reason that staff gave, since the later job may be another owner's. */
const FOLLOWED = "An earlier job's power was corrected, and this job had left it unchanged";

/** A hand-over copies a car, so one job can be in several books. */
async function carsListing({ db }: Context, jobId: string): Promise<string[]> {
  const entries = await db.selectFrom('bookEntries').select('carId').where('jobId', '=', jobId).execute();
  return entries.map(({ carId }) => carId);
}

function jobsAfter({ db }: Context, job: JobRow, carIds: string[]): Promise<JobRow[]> {
  const inTheirBooks = db
    .selectFrom('bookEntries')
    .select('jobId')
    .where('carId', 'in', carIds)
    .where('jobId', 'is not', null);
  const onThoseCars = db.selectFrom('jobs').select('id as jobId').where('carId', 'in', carIds);
  return db
    .selectFrom('jobs')
    .selectAll()
    .where('id', 'in', inTheirBooks.union(onThoseCars))
    .where(({ eb, refTuple, tuple }) => eb(refTuple('startedAt', 'id'), '>', tuple(job.startedAt, job.id)))
    .orderBy('startedAt')
    .orderBy('id')
    .execute();
}

/** Later jobs started from this one's power. It passes on through each that left the power as it was. */
export async function carryPowerForward(context: UserContext, job: JobRow, hp: number): Promise<void> {
  const carIds = await carsListing(context, job.id);
  if (carIds.length === 0) return;
  for (const later of await jobsAfter(context, job, carIds)) {
    const power = { hpBefore: hp, hpAfter: later.keptPower ? hp : later.hpAfter };
    await context.db.updateTable('jobs').set(power).where('id', '=', later.id).execute();
    if (!later.keptPower) break;
    await recordCorrection(context, later, { ...later, ...power }, FOLLOWED);
  }
  for (const carId of carIds) await refreshCar(context, carId);
}
