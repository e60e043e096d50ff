import type { Area } from '../area';
import { Refusal } from '../http/errors';
import { findWorkshop, readProfile, readSettings } from './profile';
import { editSettings, setUpWorkshop } from './settings';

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

    api.write('POST /staff/set-up', (context, { body }) => setUpWorkshop(context, body));
    api.handle('GET /staff/workshop', async (context) => ({ settings: await readSettings(context) }));
    api.write('PATCH /staff/workshop', (context, { body }) => editSettings(context, body));
  },
};
