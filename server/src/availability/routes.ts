import type { Area } from '../area';
import { readMonth } from './month';

export const availability: Area = {
  routes(api) {
    api.handle('GET /availability', (context, { query }) => readMonth(context, query.month, false));
    api.handle('GET /staff/availability', (context, { query }) => readMonth(context, query.month, true));
  },
};
