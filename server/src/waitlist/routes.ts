import { HOUR_MS } from '@tuning/core/timeLimits';
import type { Area } from '../area';
import { readPage } from '../database/paging';
import { found } from '../http/errors';
import { writeTask } from '../scheduled/task';
import { forgetPastDays, joinWaitlist, withFreeSlots } from './entries';

export const waitlist: Area = {
  routes(api) {
    api.handle('GET /waitlist', async (context, { query: { cursor } }) => {
      const { db, user, zone, now } = context;
      const own = db
        .selectFrom('waitlistEntries')
        .selectAll()
        .where('userId', '=', user.id)
        .where('day', '>=', zone.dayOf(now));
      const page = await readPage(own, { by: ['day'], types: ['text'], direction: 'asc', cursor });
      return { ...page, items: await withFreeSlots(context, page.items) };
    });

    api.write('POST /waitlist', (context, { body }) => joinWaitlist(context, body));

    api.write('DELETE /waitlist/:id', async ({ db, user }, { params }) => {
      const own = db.deleteFrom('waitlistEntries').where('id', '=', params.id).where('userId', '=', user.id);
      found(await own.returning('id').executeTakeFirst(), 'Waiting list entry');
    });
  },
  tasks: [writeTask('forget past waiting lists', HOUR_MS, forgetPastDays)],
};
