import { addDays } from '@tuning/core/days';
import { SOON_DAYS, SOON_KM } from '@tuning/core/due';
import { formatDue } from '@tuning/core/dueText';
import { MINUTE_MS } from '@tuning/core/timeLimits';
import type { Context } from '../context';
import { notifyAndMail } from '../notices/notify';
import { writeTask } from '../scheduled/task';
import { ownersNameFor } from './cars';
import { readDueItems } from './dueItems';

/** Keeps one write short. The rest wait for the next run. */
const NOTICES_A_RUN = 200;

async function sendDueNotices(context: Context): Promise<void> {
  const { db, zone, now } = context;
  const waiting = await db
    .selectFrom('dueItems')
    .innerJoin('cars', 'cars.id', 'dueItems.carId')
    .select(['dueItems.id', 'carId', 'ownerId', 'make', 'model', 'nickname'])
    .where('noticedAt', 'is', null)
    .where('cars.state', '=', 'active')
    .where((where) =>
      where.or([
        where('dueDate', '<=', addDays(zone.dayOf(now), SOON_DAYS)),
        where('dueKm', '<=', where('cars.odometerKm', '+', SOON_KM)),
      ]),
    )
    .limit(NOTICES_A_RUN)
    .execute();
  if (waiting.length === 0) return;

  const dueOf = await readDueItems(
    context,
    waiting.map(({ carId }) => carId),
  );
  for (const row of waiting) {
    const item = dueOf(row.carId).find(({ id }) => id === row.id);
    if (!item) continue;
    await notifyAndMail(context, row.ownerId, {
      kind: 'garage',
      title: `${item.title} · ${ownersNameFor(row)}`,
      body: `${formatDue(item)}. Book it, or mark it as done in your garage.`,
      link: `/book?${new URLSearchParams(item.booking)}`,
    });
  }
  await db
    .updateTable('dueItems')
    .set({ noticedAt: now })
    .where(
      'id',
      'in',
      waiting.map(({ id }) => id),
    )
    .execute();
}

export const dueNotices = writeTask('due notices', 10 * MINUTE_MS, sendDueNotices);
