import type { Area } from '../area';
import { toUser, updateUser } from './users';

export const accounts: Area = {
  routes(api) {
    api.handle('GET /me', (context) => toUser(context, context.user));

    api.write('PATCH /me', async (context, { body }) =>
      toUser(context, await updateUser(context, context.user, body)),
    );
  },
};
