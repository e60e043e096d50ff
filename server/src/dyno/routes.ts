import type { Dyno } from '@tuning/core/api/dyno';
import { DYNO_RUNS, type DynoPoint, type RunName } from '@tuning/core/dyno';
import type { Area } from '../area';
import { receiveCsv } from '../csv/receive';
import { found } from '../http/errors';
import { getJob, getReadableJob } from '../jobs/access';
import { toRun } from './curve';

const runNamed = (name: string): RunName =>
  found(
    DYNO_RUNS.find((run) => run === name),
    'Run',
  );

export const dyno: Area = {
  routes(api) {
    api.handle('GET /jobs/:id/dyno', async (context, { params }) => {
      await getReadableJob(context, params.id);
      const rows = await context.db
        .selectFrom('dynoRuns')
        .selectAll()
        .where('jobId', '=', params.id)
        .execute();
      const runs: Dyno = { before: null, after: null };
      for (const { run, points } of rows) runs[run] = toRun(JSON.parse(points) as DynoPoint[]);
      return runs;
    });

    api.handle('PUT /staff/jobs/:id/dyno/:run', async (context, { params, query, request, write }) => {
      const run = runNamed(params.run);
      const job = await getJob(context, params.id);
      const bytes = await receiveCsv(request);
      const curve = (await import('./readRun')).readRun(bytes, run, query);
      const points = JSON.stringify(curve);
      return write(async ({ db }) => {
        await db
          .insertInto('dynoRuns')
          .values({ jobId: job.id, run, points })
          .onConflict((clash) => clash.columns(['jobId', 'run']).doUpdateSet({ points }))
          .execute();
        return toRun(curve);
      }, points);
    });

    api.write('DELETE /staff/jobs/:id/dyno/:run', async (context, { params }) => {
      const job = await getJob(context, params.id);
      await context.db
        .deleteFrom('dynoRuns')
        .where('jobId', '=', job.id)
        .where('run', '=', runNamed(params.run))
        .execute();
    });
  },
};
