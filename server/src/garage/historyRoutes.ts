import type { Api } from '../http/api';
import { found } from '../http/errors';
import { addParts, getOwnersPart } from './buildSheet';
import { getActiveCar, getCar } from './cars';
import { findContradiction, noteReading, readOdometerPage } from './odometer';
import { refuseFutureDay } from './pastDays';
import { refreshCar } from './refreshCar';
import { showCar } from './showCars';

export function partRoutes(api: Api): void {
  api.write('POST /cars/:id/parts', async (context, { params, body }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    refuseFutureDay(context, 'fittedOn', body.fittedOn);
    const [part] = await addParts(context, car.id, [body], 'owner');
    return found(part, 'Part');
  });

  api.write('PUT /cars/:id/parts/:partId', async (context, { params, body: { name, fittedOn = null } }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    const part = await getOwnersPart(context, car.id, params.partId);
    refuseFutureDay(context, 'fittedOn', fittedOn);
    await context.db.updateTable('carParts').set({ name, fittedOn }).where('id', '=', part.id).execute();
    return { ...part, name, fittedOn };
  });

  api.write('DELETE /cars/:id/parts/:partId', async (context, { params }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    const part = await getOwnersPart(context, car.id, params.partId);
    await context.db.deleteFrom('carParts').where('id', '=', part.id).execute();
  });
}

export function odometerRoutes(api: Api): void {
  api.handle('GET /cars/:id/odometer', async (context, { params, query }) => {
    const car = await getCar(context, params.id, context.user.id);
    return readOdometerPage(context, car.id, query.cursor);
  });

  api.handle('GET /cars/:id/odometer/check', async (context, { params, query }) => {
    const car = await getCar(context, params.id, context.user.id);
    return { contradiction: await findContradiction(context, car.id, query, query.entryId) };
  });

  api.write('POST /cars/:id/odometer', async (context, { params, body }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    refuseFutureDay(context, 'date', body.date);
    return showCar(context, await noteReading(context, car.id, body));
  });

  api.write('DELETE /cars/:id/odometer/:readingId', async (context, { params }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    const removal = context.db
      .deleteFrom('odometerReadings')
      .where('id', '=', params.readingId)
      .where('carId', '=', car.id);
    found(await removal.returning('id').executeTakeFirst(), 'Reading');
    await refreshCar(context, car.id);
  });
}
