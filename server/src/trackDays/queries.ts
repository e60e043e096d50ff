import type { TrackDay } from '@tuning/core/api/trackDays';
import type { SelectQueryBuilder, SqlBool } from 'kysely';
import type { UserContext } from '../context';
import type { Millis } from '../database/columns';
import type { TrackDayRow } from '../database/tables/club';
import type { Tables } from '../database/types';
import { found } from '../http/errors';

type CountedRow = TrackDayRow & { interestedCount: string | number | bigint | null; interested: SqlBool };
type TrackDayQuery = SelectQueryBuilder<Tables, 'trackDays', CountedRow>;

export function selectTrackDays({ db, user }: UserContext): TrackDayQuery {
  return db
    .selectFrom('trackDays')
    .selectAll()
    .select(({ selectFrom, exists, fn }) => {
      const interests = selectFrom('trackDayInterests').whereRef('trackDayId', '=', 'trackDays.id');
      return [
        interests.select(fn.countAll().as('count')).as('interestedCount'),
        exists(interests.select('userId').where('userId', '=', user.id)).as('interested'),
      ];
    });
}

// A track day stays listed, and open to interest, until its day ends.
const startOfToday = ({ zone, now }: UserContext): Millis => zone.startOf(zone.dayOf(now));

export function selectUpcomingTrackDays(context: UserContext): TrackDayQuery {
  return selectTrackDays(context).where('date', '>=', startOfToday(context));
}

export function toTrackDay({ zone, now }: UserContext, row: CountedRow): TrackDay {
  const interestedCount = Number(row.interestedCount);
  return {
    ...row,
    date: zone.iso(row.date),
    interestedCount,
    placesLeft: Math.max(0, row.placesTotal - interestedCount),
    interested: Boolean(row.interested),
    over: zone.dayOf(row.date) < zone.dayOf(now),
  };
}

export async function getTrackDay(context: UserContext, id: string): Promise<TrackDay> {
  const row = await selectTrackDays(context).where('id', '=', id).executeTakeFirst();
  return toTrackDay(context, found(row, 'Track day'));
}
