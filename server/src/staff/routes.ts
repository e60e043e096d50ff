import type { Area } from '../area';
import { addCar } from '../garage/editCars';
import type { Api } from '../http/api';
import { readBoard } from './board';
import { closeDays, listClosures, previewClosure, reopenDays } from './closures';
import { addCaller, editCaller, getCustomer, showCustomer, toCustomerCar } from './customers';
import { readOverview } from './queue';
import { searchCustomers } from './search';
import { addToTeam, listTeam, removeFromTeam } from './team';

function diaryRoutes(api: Api): void {
  api.handle('GET /staff/overview', readOverview);
  api.handle('GET /staff/board', async (context, { query }) => ({
    days: await readBoard(context, query.from, query.days),
  }));
  api.handle('GET /staff/closures', async (context) => ({
    items: await listClosures(context),
    nextCursor: null,
  }));
  api.handle('GET /staff/closures/preview', async (context, { query }) => ({
    items: await previewClosure(context, query),
    nextCursor: null,
  }));
  api.write('POST /staff/closures', (context, { body }) => closeDays(context, body));
  api.write('DELETE /staff/closures', (context, { query }) => reopenDays(context, query));
}

function customerRoutes(api: Api): void {
  api.handle('GET /staff/customers', (context, { query }) => searchCustomers(context, query.q, query.cursor));
  api.write('POST /staff/customers', async (context, { body }) =>
    showCustomer(context, await addCaller(context, body)),
  );
  api.handle('GET /staff/customers/:id', async (context, { params }) =>
    showCustomer(context, await getCustomer(context, params.id)),
  );
  api.write('PATCH /staff/customers/:id', async (context, { params, body }) =>
    showCustomer(context, await editCaller(context, await getCustomer(context, params.id), body)),
  );
  api.write('POST /staff/customers/:id/cars', async (context, { params, body }) => {
    const owner = await getCustomer(context, params.id);
    return toCustomerCar(await addCar(context, owner.id, body));
  });
}

function teamRoutes(api: Api): void {
  api.handle('GET /staff/team', (context, { query }) => listTeam(context, query.cursor));
  api.write('POST /staff/team', (context, { body }) => addToTeam(context, body.email));
  api.write('DELETE /staff/team/:id', (context, { params }) => removeFromTeam(context, params.id));
}

export const staff: Area = {
  routes(api) {
    diaryRoutes(api);
    customerRoutes(api);
    teamRoutes(api);
  },
};
