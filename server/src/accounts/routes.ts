import { MINUTE_MS } from '@tuning/core/timeLimits';
import type { Area } from '../area';
import { writeWith } from '../context';
import { admit } from '../http/access';
import { eraseAccount } from './eraseAccount';
import { emptyWriteAheadLog, eraseFromDisk } from './eraseFromDisk';
import { findUser, toUser, updateUser } from './users';

export const accounts: Area = {
  routes(api) {
    api.handle('GET /me', (context) => toUser(context, context.user));

    api.write('PATCH /me', async (context, { body }) =>
      toUser(context, await updateUser(context, context.user, body)),
    );

    // Not under an idempotency key, whose stored answer would outlive the account.
    api.handle('DELETE /me', async ({ user }, { request }) => {
      const uploads = await writeWith(api.services, async (context) =>
        eraseAccount({ ...context, user: admit(await findUser(context, user.id), 'signingUp') }),
      );
      // The account is gone by now, and scheduled work removes whatever this leaves.
      await eraseFromDisk(api.services, uploads).catch((err: unknown) =>
        request.log.error({ err }, "could not remove a deleted account's files yet"),
      );
    });
  },
  tasks: [{ name: 'empty the write-ahead log', everyMs: 10 * MINUTE_MS, run: emptyWriteAheadLog }],
};
