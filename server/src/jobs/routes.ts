import type { Area } from '../area';
import { completeJob } from './complete';
import { correctJob } from './correct';
import { completionTerms, contradictionTo } from './preview';
import { showJob } from './queries';
import { postUpdate } from './updates';

export const jobs: Area = {
  routes(api) {
    api.handle('GET /jobs/:id', (context, { params }) => showJob(context, params.id));
    api.write('POST /staff/jobs/:id/updates', (context, { params, body }) =>
      postUpdate(context, params.id, body),
    );
    api.handle('GET /staff/jobs/:id/terms', (context, { params }) => completionTerms(context, params.id));
    api.handle('GET /staff/jobs/:id/odometer-check', async (context, { params, query }) => ({
      contradiction: await contradictionTo(context, params.id, query.odometerKm),
    }));
    api.write('PATCH /staff/jobs/:id/complete', (context, { params, body }) =>
      completeJob(context, params.id, body),
    );
    api.write('PATCH /staff/jobs/:id/correct', (context, { params, body }) =>
      correctJob(context, params.id, body),
    );
  },
};
