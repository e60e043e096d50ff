import type { NewTrackDay, TrackDay } from '@tuning/core/api/trackDays';
import type { UserContext } from '../context';
import { type Millis, newId } from '../database/columns';
import { conflict, invalid } from '../http/errors';
import { readMoment } from '../time/readMoment';
import { getTrackDay } from './queries';

/** A track day that is over may keep its date while the rest of it is edited. */
function readDate({ zone, now }: UserContext, date: string, current?: string): Millis {
  const at = readMoment(zone, date);
  if (zone.dayOf(at) < zone.dayOf(now) && zone.iso(at) !== current)
    throw invalid('date', 'This day has passed');
  return at;
}

export async function addTrackDay(context: UserContext, details: NewTrackDay): Promise<TrackDay> {
  const id = newId();
  await context.db
    .insertInto('trackDays')
    .values({ ...details, id, date: readDate(context, details.date), description: details.description ?? '' })
    .execute();
  return getTrackDay(context, id);
}

export async function editTrackDay(
  context: UserContext,
  id: string,
  edit: Partial<NewTrackDay>,
): Promise<TrackDay> {
  const { date } = await getTrackDay(context, id);
  await context.db
    .updateTable('trackDays')
    .set({ ...edit, date: readDate(context, edit.date ?? date, date) })
    .where('id', '=', id)
    .execute();
  return getTrackDay(context, id);
}

export async function deleteTrackDay(context: UserContext, id: string): Promise<void> {
  await getTrackDay(context, id);
  await context.db.deleteFrom('trackDays').where('id', '=', id).execute();
}

/** Interest holds no place, so it is taken even when none is left. */
export async function setInterest(
  context: UserContext,
  trackDayId: string,
  wanted: boolean,
): Promise<TrackDay> {
  const { db, user, now } = context;
  const trackDay = await getTrackDay(context, trackDayId);
  if (trackDay.interested === wanted) return trackDay;
  if (trackDay.over) throw conflict('track_day_over', 'This track day has taken place');

  if (wanted)
    await db
      .insertInto('trackDayInterests')
      .values({ trackDayId, userId: user.id, createdAt: now })
      .execute();
  else
    await db
      .deleteFrom('trackDayInterests')
      .where('trackDayId', '=', trackDayId)
      .where('userId', '=', user.id)
      .execute();
  return getTrackDay(context, trackDayId);
}
