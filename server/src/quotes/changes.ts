import type { NewQuote, Quote, QuoteReply } from '@tuning/core/api/quotes';
import { formatHours, formatMoney } from '@tuning/core/format';
import type { Context, UserContext } from '../context';
import { newId } from '../database/columns';
import { getActiveCar, makeAndModel } from '../garage/cars';
import { conflict, invalid, type Refusal } from '../http/errors';
import { setAttachments } from '../media/attachments';
import { notifyAndMail, notifyStaff } from '../notices/notify';
import { getPriceItem } from '../priceList/priceItems';
import { getOwnQuote, getQuote } from './queries';

const notOpen = ({ status }: Quote, action: string): Refusal =>
  conflict('quote_not_open', `This quote is ${status}, so it cannot be ${action}`);

export async function askForQuote(
  context: UserContext,
  { carId, description, photoUrls }: NewQuote,
): Promise<Quote> {
  const { db, user, now } = context;
  const car = await getActiveCar(context, carId, user.id);
  const id = newId();
  await db
    .insertInto('quotes')
    .values({ id, userId: user.id, carId, description, status: 'pending', createdAt: now })
    .execute();
  await setAttachments(context, { subject: 'quoteId', id, urls: photoUrls, field: 'photoUrls' });
  await notifyStaff(context, user.id, {
    kind: 'quote',
    title: 'New quote request',
    body: `${user.name} · ${makeAndModel(car)}`,
    link: `/staff/quotes/${id}`,
  });
  return getQuote(context, id);
}

export async function declineQuote(context: UserContext, id: string): Promise<Quote> {
  const quote = await getOwnQuote(context, id);
  if (quote.status !== 'answered') throw notOpen(quote, 'declined');
  await context.db.updateTable('quotes').set({ status: 'declined' }).where('id', '=', id).execute();
  return { ...quote, status: 'declined' };
}

export async function replyToQuote(
  context: Context,
  id: string,
  { revise, ...reply }: QuoteReply,
): Promise<Quote> {
  const quote = await getQuote(context, id);
  const revising = quote.status === 'answered';
  if (revising && !revise) throw conflict('already_answered', 'This quote has been answered already');
  if (!revising && quote.status !== 'pending') throw notOpen(quote, 'answered');
  const service = await getPriceItem(context, reply.priceItemId);
  if (!service.active || !service.bookable)
    throw invalid('priceItemId', 'Choose a service that customers can book');

  await context.db
    .updateTable('quotes')
    .set({ ...reply, status: 'answered', answeredAt: context.now })
    .where('id', '=', id)
    .execute();
  await notifyAndMail(context, quote.userId, {
    kind: 'quote',
    title: revising ? 'Your quote has changed' : 'Your quote is ready',
    body: `${service.name} for your ${quote.carName}: ${formatMoney(reply.priceCents)}, about ${formatHours(reply.durationHours)}.`,
    link: `/quotes/${id}`,
  });
  return getQuote(context, id);
}
