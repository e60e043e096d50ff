import type { Area } from '../area';
import { mapPage, readPage } from '../database/paging';
import { addTrackDay, deleteTrackDay, editTrackDay, setInterest } from './changes';
import { getTrackDay, selectTrackDays, selectUpcomingTrackDays, toTrackDay } from './queries';

export const trackDays: Area = {
  routes(api) {
    api.handle('GET /track-days', async (context, { query: { cursor } }) => {
      const page = await readPage(selectUpcomingTrackDays(context), {
        by: ['date', 'id'],
        direction: 'asc',
        cursor,
      });
      return mapPage(page, (row) => toTrackDay(context, row));
    });
    api.handle('GET /track-days/:id', (context, { params }) => getTrackDay(context, params.id));
    api.write('PUT /track-days/:id/interest', (context, { params }) => setInterest(context, params.id, true));
    api.write('DELETE /track-days/:id/interest', (context, { params }) =>
      setInterest(context, params.id, false),
    );

    api.handle('GET /staff/track-days', async (context, { query: { cursor } }) => {
      const page = await readPage(selectTrackDays(context), {
        by: ['date', 'id'],
        direction: 'desc',
        cursor,
      });
      return mapPage(page, (row) => toTrackDay(context, row));
    });
    api.write('POST /staff/track-days', (context, { body }) => addTrackDay(context, body));
    api.write('PATCH /staff/track-days/:id', (context, { params, body }) =>
      editTrackDay(context, params.id, body),
    );
    api.write('DELETE /staff/track-days/:id', (context, { params }) => deleteTrackDay(context, params.id));

    api.handle('GET /staff/track-days/:id/interested', async (context, { params, query: { cursor } }) => {
      await getTrackDay(context, params.id);
      const customers = context.db
        .selectFrom('trackDayInterests')
        .innerJoin('users', 'users.id', 'trackDayInterests.userId')
        .select(['users.id', 'name', 'email', 'phone', 'trackDayInterests.createdAt'])
        .where('trackDayId', '=', params.id);
      const page = await readPage(customers, {
        by: ['trackDayInterests.createdAt', 'users.id'],
        direction: 'asc',
        cursor,
      });
      return mapPage(page, (row) => ({
        ...row,
        email: row.email ?? '',
        createdAt: context.zone.iso(row.createdAt),
      }));
    });
  },
};
