import { nextLimits } from '@tuning/core/due';
import type { Api } from '../http/api';
import { getActiveCar } from './cars';
import { addDueItems, getDueItem, replaceDueItem } from './dueItems';
import { noteReading } from './odometer';
import { refuseFutureDay } from './pastDays';

export function dueRoutes(api: Api): void {
  api.write('POST /cars/:id/due-items', async (context, { params, body }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    const [id = ''] = await addDueItems(context, car.id, [body], 'owner');
    return getDueItem(context, car.id, id);
  });

  api.write('PUT /cars/:id/due-items/:itemId', async (context, { params, body }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    await replaceDueItem(context, await getDueItem(context, car.id, params.itemId), body);
    return getDueItem(context, car.id, params.itemId);
  });

  api.write('POST /cars/:id/due-items/:itemId/done', async (context, { params, body }) => {
    const { db, zone, now } = context;
    const { date = zone.dayOf(now), odometerKm } = body;
    const car = await getActiveCar(context, params.id, context.user.id);
    const item = await getDueItem(context, car.id, params.itemId);
    refuseFutureDay(context, 'date', date);
    if (odometerKm != null && odometerKm !== car.odometerKm)
      await noteReading(context, car.id, { date, odometerKm });

    const limits = nextLimits(item, date, odometerKm ?? car.odometerKm);
    if (!limits) {
      await db.deleteFrom('dueItems').where('id', '=', item.id).execute();
      return { next: null };
    }
    await db
      .updateTable('dueItems')
      .set({ ...limits, noticedAt: null })
      .where('id', '=', item.id)
      .execute();
    return { next: await getDueItem(context, car.id, item.id) };
  });

  api.write('DELETE /cars/:id/due-items/:itemId', async (context, { params }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    const item = await getDueItem(context, car.id, params.itemId);
    await context.db.deleteFrom('dueItems').where('id', '=', item.id).execute();
  });
}
