import { sql, type UpdateQueryBuilder } from 'kysely';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { insertRow } from '../database/rows';
import type { UserRow } from '../database/tables/accounts';
import type { NoticeRow } from '../database/tables/messages';
import { together } from '../database/together';
import type { Db, Tables } from '../database/types';
import type { Mail } from '../mail/mailer';
import { queueMail } from '../mail/outbox';
import { workshopName } from '../workshop/profile';

export type Message = Pick<NoticeRow, 'kind' | 'title' | 'body' | 'link'>;

type Reader = Pick<UserRow, 'id' | 'noticeCount' | 'email'>;

/** Numbers a notice on each reader's own row, which keeps the numbers in commit order. */
function countNotice(db: Db): UpdateQueryBuilder<Tables, 'users', 'users', Reader> {
  return db
    .updateTable('users')
    .set((column) => ({ noticeCount: column('noticeCount', '+', 1) }))
    .where('deletedAt', 'is', null)
    .returning(['id', 'noticeCount', 'email']);
}

const countForUser = prepared<{ userId: string }, Reader>((db, value) =>
  countNotice(db).where('id', '=', value('userId')),
);
// A literal, since a plan made for any value of it would read every customer.
const countForStaff = prepared<object, Reader>((db) => countNotice(db).where('isStaff', '=', sql.lit(1)));

async function deliver(
  { db, now }: Context,
  readers: Reader[],
  { kind, title, body, link }: Message,
  aboutUserId: string | null,
): Promise<void> {
  await together(
    readers.map(({ id: userId, noticeCount: number }) =>
      insertRow(db, 'notices', { userId, number, kind, title, body, link, aboutUserId, createdAt: now }),
    ),
  );
}

async function deliverTo(context: Context, userId: string, message: Message): Promise<Reader | undefined> {
  const { rows } = await countForUser(context.db, { userId });
  await deliver(context, rows, message, null);
  return rows[0];
}

export async function notify(context: Context, userId: string, message: Message): Promise<void> {
  await deliverTo(context, userId, message);
}

/** For what must reach someone whose app is closed, which polling cannot wake. */
export async function notifyAndMail(
  context: Context,
  userId: string,
  message: Message,
  attachments?: Mail['attachments'],
): Promise<void> {
  const reader = await deliverTo(context, userId, message);
  if (!reader?.email) return;
  const { publicUrl } = context.config;
  const paragraphs = [
    message.body,
    publicUrl && `${publicUrl}/app${message.link}`,
    await workshopName(context),
  ];
  const text = paragraphs.filter(Boolean).join('\n\n');
  await queueMail(context, userId, { to: reader.email, subject: message.title, text, attachments });
}

/** `aboutUserId` is the customer whom it names: the notice is erased with their account. */
export async function notifyStaff(context: Context, aboutUserId: string, message: Message): Promise<void> {
  await deliver(context, (await countForStaff(context.db, {})).rows, message, aboutUserId);
}
