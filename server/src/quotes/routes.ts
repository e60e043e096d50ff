import { MINUTE_MS } from '@tuning/core/timeLimits';
import type { Area } from '../area';
import { writeTask } from '../scheduled/task';
import { askForQuote, declineQuote, replyToQuote } from './changes';
import { expireQuotes } from './expiry';
import { getOwnQuote, getQuote, listInbox, listOwnQuotes } from './queries';

export const quotes: Area = {
  routes(api) {
    api.handle('GET /quotes', (context, { query }) => listOwnQuotes(context, query.cursor));
    api.write('POST /quotes', (context, { body }) => askForQuote(context, body));
    api.handle('GET /quotes/:id', (context, { params }) => getOwnQuote(context, params.id));
    api.write('PATCH /quotes/:id/decline', (context, { params }) => declineQuote(context, params.id));

    api.handle('GET /staff/quotes', (context, { query }) =>
      listInbox(context, query.status ?? 'pending', query.cursor),
    );
    api.handle('GET /staff/quotes/:id', (context, { params }) => getQuote(context, params.id));
    api.write('PATCH /staff/quotes/:id/reply', (context, { params, body }) =>
      replyToQuote(context, params.id, body),
    );
  },
  tasks: [writeTask('expire quotes', 10 * MINUTE_MS, expireQuotes)],
};
