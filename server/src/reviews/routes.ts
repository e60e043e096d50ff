import type { Area } from '../area';
import { leaveReview, listReviews } from './reviews';

export const reviews: Area = {
  routes(api) {
    api.write('POST /reviews', (context, { body }) => leaveReview(context, body));
    api.handle('GET /staff/reviews', (context, { query }) => listReviews(context, query.cursor));
  },
};
