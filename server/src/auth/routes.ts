import { HOUR_MS } from '@tuning/core/timeLimits';
import { createUser, findUserByEmail, toUser } from '../accounts/users';
import type { Area } from '../area';
import { found, Refusal } from '../http/errors';
import { forgetOldKeys } from '../http/idempotency';
import { writeTask } from '../scheduled/task';
import { forgetOldAttempts } from './attempts';
import { forgetExpiredCodes, issueCode, redeemCode } from './emailCodes';
import { register } from './registration';
import { endIdleSessions, endSession, startSession, tokenOf } from './sessions';

export const auth: Area = {
  routes(api) {
    // Sent at once and not through the outbox, which would have to store the code readably.
    api.handle('POST /auth/email/request', async (_, { body, request, write }) => {
      const { mail, withdraw } = await write((context) => issueCode(context, body.email, request.ip));
      await api.services.mailer.send(mail).catch(async (err: unknown) => {
        request.log.error({ err }, 'could not send a sign-in code');
        await write(withdraw);
        throw new Refusal(503, 'mail_failed', 'We could not send the code. Check the address and try again');
      });
    });

    api.handle('POST /auth/email/verify', async (_, { body: { email, code }, write }) => {
      const outcome = await write(async (context) => {
        const refusal = await redeemCode(context, email, code);
        if (refusal) return refusal;
        const user = (await findUserByEmail(context, email)) ?? (await createUser(context, { email }));
        return startSession(context, user);
      });
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    });

    api.handle('POST /auth/register', (_, { body, request, write }) =>
      write(async (context) => ({
        token: found(tokenOf(request), 'Session'),
        user: toUser(context, await register(context, body)),
      })),
    );

    api.handle('POST /auth/logout', (_, { request, write }) =>
      write((context) => endSession(context, found(tokenOf(request), 'Session'))),
    );
  },
  tasks: [
    writeTask('forget what has expired', HOUR_MS, async (context) => {
      await endIdleSessions(context);
      await forgetExpiredCodes(context);
      await forgetOldAttempts(context);
      await forgetOldKeys(context);
    }),
  ],
};
