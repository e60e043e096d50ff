import type { Area } from '../area';
import { mapPage, readPage } from '../database/paging';
import { readAttachments } from '../media/attachments';
import { getCar, refuseOpenBooking, showCar, toCar } from './cars';
import { addCar, editCar } from './editCars';

export const garage: Area = {
  routes(api) {
    api.handle('GET /cars', async (context, { query: { cursor } }) => {
      const cars = context.db
        .selectFrom('cars')
        .selectAll()
        .where('ownerId', '=', context.user.id)
        .where('state', '=', 'active');
      const page = await readPage(cars, { by: ['createdAt', 'id'], direction: 'asc', cursor });
      const photosOf = await readAttachments(
        context,
        'carId',
        page.items.map(({ id }) => id),
      );
      return mapPage(page, (row) => toCar(context, row, photosOf(row.id)));
    });

    api.write('POST /cars', async (context, { body }) =>
      showCar(context, await addCar(context, context.user.id, body)),
    );

    api.handle('GET /cars/:id', async (context, { params }) =>
      showCar(context, await getCar(context, params.id, context.user.id)),
    );

    api.write('PATCH /cars/:id', async (context, { params, body }) => {
      const car = await getCar(context, params.id, context.user.id);
      return showCar(context, await editCar(context, car, body));
    });

    api.write('DELETE /cars/:id', async (context, { params }) => {
      const car = await getCar(context, params.id, context.user.id);
      await refuseOpenBooking(context, car.id);
      await context.db.deleteFrom('cars').where('id', '=', car.id).execute();
    });
  },
};
