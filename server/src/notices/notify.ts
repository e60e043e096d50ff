import type { Context } from '../context';
import type { NoticeRow } from '../database/tables/messages';
import type { Mail } from '../mail/mailer';
import { queueMail } from '../mail/outbox';
import { workshopName } from '../workshop/profile';

export type Message = Pick<NoticeRow, 'kind' | 'title' | 'body' | 'link'>;

/** Numbers a notice on each reader's own row, which keeps the numbers in commit order. */
async function deliver(
  { db, now }: Context,
  readers: { column: 'id'; value: string } | { column: 'isStaff'; value: 1 },
  message: Message & Pick<NoticeRow, 'aboutUserId'>,
): Promise<{ email: string | null }[]> {
  const reached = await db
    .updateTable('users')
    .set((column) => ({ noticeCount: column('noticeCount', '+', 1) }))
    .where(readers.column, '=', readers.value)
    .where('deletedAt', 'is', null)
    .returning(['id', 'noticeCount', 'email'])
    .execute();
  if (reached.length > 0) {
    const rows = reached.map(({ id, noticeCount }) => ({
      ...message,
      userId: id,
      number: noticeCount,
      createdAt: now,
    }));
    await db.insertInto('notices').values(rows).execute();
  }
  return reached;
}

export async function notify(context: Context, userId: string, message: Message): Promise<void> {
  await deliver(context, { column: 'id', value: userId }, { ...message, aboutUserId: null });
}

/** For what must reach someone whose app is closed, which polling cannot wake. */
export async function notifyAndMail(
  context: Context,
  userId: string,
  message: Message,
  attachments?: Mail['attachments'],
): Promise<void> {
  const [reader] = await deliver(context, { column: 'id', value: userId }, { ...message, aboutUserId: null });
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
  await deliver(context, { column: 'isStaff', value: 1 }, { ...message, aboutUserId });
}
