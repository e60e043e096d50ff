import type { Car } from '@tuning/core/api/cars';
import type { Page } from '@tuning/core/api/fields';
import type { Area } from '../area';
import type { UserContext } from '../context';
import { readPage } from '../database/paging';
import type { CarRow } from '../database/tables/garage';
import type { Api } from '../http/api';
import { found } from '../http/errors';
import { setAttachments } from '../media/attachments';
import { getActiveCar, getCar } from './cars';
import { deleteCar, putAway, restoreCar } from './carStates';
import { keepOneDefault } from './defaultCar';
import { dueNotices } from './dueNotices';
import { dueRoutes } from './dueRoutes';
import { addCar, editCar } from './editCars';
import { handOverRoutes } from './handOver';
import { odometerRoutes, partRoutes } from './historyRoutes';
import { showProfiles } from './profiles';
import { showCar, showCars } from './showCars';

const PROFILES_A_PAGE = 20;

function readCarPage(
  { db, user }: UserContext,
  { cursor, archived, size }: { cursor?: string; archived?: boolean; size?: number },
): Promise<Page<CarRow>> {
  const cars = db
    .selectFrom('cars')
    .selectAll()
    .where('ownerId', '=', user.id)
    .where('state', archived ? '!=' : '=', 'active');
  return readPage(cars, { by: ['createdAt', 'id'], direction: 'asc', cursor, size });
}

async function showWithPhotos(context: UserContext, car: CarRow, urls?: string[]): Promise<Car> {
  if (urls) await setAttachments(context, { subject: 'carId', id: car.id, urls, field: 'photoUrls' });
  return showCar(context, car);
}

function readRoutes(api: Api): void {
  api.handle('GET /cars', async (context, { query }) => {
    const page = await readCarPage(context, query);
    return { ...page, items: await showCars(context, page.items) };
  });

  api.handle('GET /cars/:id', async (context, { params }) =>
    showCar(context, await getCar(context, params.id, context.user.id)),
  );

  api.handle('GET /car-profiles', async (context, { query }) => {
    const page = await readCarPage(context, { ...query, size: PROFILES_A_PAGE });
    return { ...page, items: await showProfiles(context, page.items) };
  });

  api.handle('GET /cars/:id/profile', async (context, { params }) => {
    const [profile] = await showProfiles(context, [await getCar(context, params.id, context.user.id)]);
    return found(profile, 'Car');
  });
}

function writeRoutes(api: Api): void {
  api.write('POST /cars', async (context, { body: { photoUrls, ...details } }) =>
    showWithPhotos(context, await addCar(context, context.user.id, details), photoUrls),
  );

  api.write('PATCH /cars/:id', async (context, { params, body: { photoUrls, ...changes } }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    return showWithPhotos(context, await editCar(context, car, changes), photoUrls);
  });

  api.write('PATCH /cars/:id/default', async (context, { params }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    await keepOneDefault(context, car.ownerId, car.id);
    return showCar(context, await getCar(context, car.id, car.ownerId));
  });

  api.write('PATCH /cars/:id/archive', async (context, { params }) => {
    const car = await getActiveCar(context, params.id, context.user.id);
    await putAway(context, car, 'archived');
    return showCar(context, await getCar(context, car.id, car.ownerId));
  });

  api.write('PATCH /cars/:id/restore', async (context, { params }) => {
    const car = await getCar(context, params.id, context.user.id);
    await restoreCar(context, car);
    return showCar(context, await getCar(context, car.id, car.ownerId));
  });

  api.write('DELETE /cars/:id', async (context, { params }) =>
    deleteCar(context, await getCar(context, params.id, context.user.id)),
  );
}

export const garage: Area = {
  routes(api) {
    for (const add of [readRoutes, writeRoutes, partRoutes, odometerRoutes, dueRoutes, handOverRoutes])
      add(api);
  },
  tasks: [dueNotices],
};
