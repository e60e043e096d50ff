import { QUOTE_EXPIRY_DAYS, type QuoteStatus } from '@tuning/core/api/quotes';
import { DAY_MS } from '@tuning/core/timeLimits';
import type { Context } from '../context';
import type { Millis } from '../database/columns';
import type { QuoteRow } from '../database/tables/bookings';
import { notify } from '../notices/notify';

/** A quote that was asked for at or before this instant, and is still pending, has expired. */
export const expiryCutoff = ({ now }: Context): Millis => now - QUOTE_EXPIRY_DAYS * DAY_MS;

/** Right to the second, whenever the task last ran. */
export function statusOf(context: Context, { status, createdAt }: QuoteRow): QuoteStatus {
  return status === 'pending' && createdAt <= expiryCutoff(context) ? 'expired' : status;
}

export async function expireQuotes(context: Context): Promise<void> {
  const expired = await context.db
    .updateTable('quotes')
    .set({ status: 'expired' })
    .where('status', '=', 'pending')
    .where('createdAt', '<=', expiryCutoff(context))
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of expired) {
    await notify(context, userId, {
      kind: 'quote',
      title: 'Your quote request has expired',
      body: `It had no reply in ${QUOTE_EXPIRY_DAYS} days. You can ask again.`,
      link: `/quotes/${id}`,
    });
  }
}
