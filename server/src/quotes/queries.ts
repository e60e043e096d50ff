import type { Page } from '@tuning/core/api/fields';
import type { QuoteStatus, StaffQuote } from '@tuning/core/api/quotes';
import { MINUTE_MS } from '@tuning/core/timeLimits';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Context, UserContext } from '../context';
import { type PageOrder, readPage } from '../database/paging';
import type { QuoteRow } from '../database/tables/bookings';
import type { Tables } from '../database/types';
import { makeAndModel } from '../garage/cars';
import { found } from '../http/errors';
import { readAttachments } from '../media/attachments';
import { expiryCutoff, statusOf } from './expiry';

type Filter = (where: ExpressionBuilder<Tables, 'quotes'>) => Expression<SqlBool>;
type Paging = Pick<PageOrder<QuoteRow>, 'direction' | 'cursor'>;

const FIRST_PAGE: Paging = { direction: 'desc', cursor: undefined };

/** In the staff's form. A customer's route strips it to its own schema. */
async function readQuotes(context: Context, filter: Filter, paging = FIRST_PAGE): Promise<Page<StaffQuote>> {
  const { db, zone, now } = context;
  const query = db
    .selectFrom('quotes')
    .where(filter)
    .innerJoin('cars', 'cars.id', 'quotes.carId')
    .innerJoin('users', 'users.id', 'quotes.userId')
    .leftJoin('priceItems', 'priceItems.id', 'quotes.priceItemId')
    .selectAll('quotes')
    .select([
      'cars.make',
      'cars.model',
      'cars.plate as carPlate',
      'cars.year as carYear',
      'cars.currentHp as carHp',
    ])
    .select(['users.name as customerName', 'users.phone as customerPhone', 'priceItems.name as serviceName'])
    .select(({ selectFrom }) =>
      selectFrom('bookings')
        .select('bookings.id')
        .whereRef('bookings.quoteId', '=', 'quotes.id')
        .where('bookings.status', 'not in', ['cancelled', 'rejected'])
        .as('bookingId'),
    );
  const { items, nextCursor } = await readPage(query, { ...paging, by: ['quotes.createdAt', 'quotes.id'] });
  const photosOf = await readAttachments(
    context,
    'quoteId',
    items.map(({ id }) => id),
  );
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      carName: makeAndModel(row),
      status: statusOf(context, row),
      photos: photosOf(row.id),
      photoUrls: photosOf(row.id).map(({ url }) => url),
      waitedMinutes: Math.floor(((row.answeredAt ?? now) - row.createdAt) / MINUTE_MS),
      answeredAt: zone.isoOrNull(row.answeredAt),
      createdAt: zone.iso(row.createdAt),
    })),
  };
}

export async function getQuote(context: Context, id: string): Promise<StaffQuote> {
  const { items } = await readQuotes(context, (where) => where('quotes.id', '=', id));
  return found(items[0], 'Quote');
}

export async function getOwnQuote(context: UserContext, id: string): Promise<StaffQuote> {
  const quote = await getQuote(context, id);
  return found(quote.userId === context.user.id ? quote : null, 'Quote');
}

export function listOwnQuotes(context: UserContext, cursor?: string): Promise<Page<StaffQuote>> {
  return readQuotes(context, (where) => where('quotes.userId', '=', context.user.id), {
    direction: 'desc',
    cursor,
  });
}

export function listInbox(context: Context, status: QuoteStatus, cursor?: string): Promise<Page<StaffQuote>> {
  const pending = status === 'pending';
  const since = pending ? expiryCutoff(context) : 0;
  const filter: Filter = (where) => where('quotes.status', '=', status).and('quotes.createdAt', '>', since);
  return readQuotes(context, filter, { direction: pending ? 'asc' : 'desc', cursor });
}
