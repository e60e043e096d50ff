import type { Area } from '../area';
import { Refusal } from '../http/errors';
import { findWorkshop, readProfile } from './profile';

export const workshop: Area = {
  routes(api) {
    api.handle(
      'GET /health',
      async (context) => {
        await findWorkshop(context).catch(() => {
          throw new Refusal(503, 'database_down', 'The database does not answer');
        });
        return { status: 'ok' as const };
      },
      { config: { rateLimit: false } },
    );

    api.handle('GET /workshop', async (context) => ({
      ...(await readProfile(context)),
      timeZone: context.zone.name,
      now: context.zone.iso(context.now),
      demo: api.services.demo,
    }));
  },
};
