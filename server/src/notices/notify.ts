import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context';
import { type Placehold, prepared } from '../database/prepared';
import type { UserRow } from '../database/tables/accounts';
import type { NoticeRow } from '../database/tables/messages';
import { together } from '../database/together';
import type { Db } from '../database/types';
import type { Mail } from '../mail/mailer';
import { queueMail } from '../mail/outbox';
import { workshopName } from '../workshop/profile';

export type Message = Pick<NoticeRow, 'kind' | 'title' | 'body' | 'link'>;

type Delivery = Message & Pick<NoticeRow, 'aboutUserId' | 'createdAt'> & { userId?: string };
type Deliver = (db: Db, delivery: Delivery) => Promise<Pick<UserRow, 'email'>[]>;

const COPIED = ['kind', 'title', 'body', 'link', 'aboutUserId', 'createdAt'] as const;

/** Numbers a notice on each reader's own row, which keeps the numbers in commit order. */
function deliveryTo(readers: (value: Placehold<Delivery>) => RawBuilder<boolean>): Deliver {
  const count = prepared<Delivery, Pick<UserRow, 'email'>>((db, value) =>
    db
      .updateTable('users')
      .set((column) => ({ noticeCount: column('noticeCount', '+', 1) }))
      .where(readers(value))
      .where('deletedAt', 'is', null)
      .returning('email'),
  );
  const insert = prepared<Delivery, unknown>((db, value) =>
    db
      .insertInto('notices')
      .columns(['userId', 'number', ...COPIED])
      .expression(
        db
          .selectFrom('users')
          .select(['id', 'noticeCount', ...COPIED.map((column) => value(column).as(column))])
          .where(readers(value))
          .where('deletedAt', 'is', null),
      ),
  );
  return async (db, delivery) => (await together([count(db, delivery), insert(db, delivery)]))[0].rows;
}

const deliverToUser = deliveryTo((value) => sql`id = ${value('userId')}`);
const deliverToStaff = deliveryTo(() => sql`"isStaff" = 1`);

async function deliverTo({ db, now }: Context, userId: string, message: Message): Promise<string | null> {
  const [reader] = await deliverToUser(db, { ...message, userId, aboutUserId: null, createdAt: now });
  return reader?.email ?? null;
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
  const email = await deliverTo(context, userId, message);
  if (!email) return;
  const { publicUrl } = context.config;
  const paragraphs = [
    message.body,
    publicUrl && `${publicUrl}/app${message.link}`,
    await workshopName(context),
  ];
  const text = paragraphs.filter(Boolean).join('\n\n');
  await queueMail(context, userId, { to: email, subject: message.title, text, attachments });
}

/** `aboutUserId` is the customer whom it names: the notice is erased with their account. */
export async function notifyStaff(
  { db, now }: Context,
  aboutUserId: string,
  message: Message,
): Promise<void> {
  await deliverToStaff(db, { ...message, aboutUserId, createdAt: now });
}
