import type { Notice } from '@tuning/core/api/notices';
import type { Area } from '../area';
import type { UserContext } from '../context';
import { mapPage, PAGE_SIZE, readPage } from '../database/paging';
import type { NoticeRow } from '../database/tables/messages';
import { sendQueuedMail } from '../mail/outbox';

function toNotice({ zone, user }: UserContext, row: NoticeRow): Notice {
  return {
    ...row,
    id: String(row.number),
    read: row.number <= user.noticesReadUpTo,
    createdAt: zone.iso(row.createdAt),
  };
}

export const notices: Area = {
  routes(api) {
    api.handle('GET /updates', async (context, { query }) => {
      const { db, user } = context;
      const since = Number(query.since || user.noticeCount);
      // Nearly every poll ends here, on what the session check has already read.
      if (since >= user.noticeCount) return { items: [], cursor: String(user.noticeCount) };
      const rows = await db
        .selectFrom('notices')
        .selectAll()
        .where('userId', '=', user.id)
        .where('number', '>', since)
        .orderBy('number')
        .limit(PAGE_SIZE)
        .execute();
      return {
        items: rows.map((row) => toNotice(context, row)),
        cursor: String(rows.at(-1)?.number ?? user.noticeCount),
      };
    });

    api.handle('GET /notices', async (context, { query: { cursor } }) => {
      const inbox = context.db.selectFrom('notices').selectAll().where('userId', '=', context.user.id);
      const page = await readPage(inbox, { by: ['number'], types: ['number'], direction: 'desc', cursor });
      return mapPage(page, (row) => toNotice(context, row));
    });

    api.write('POST /notices/read', async ({ db, user }, { body }) => {
      const upTo = Math.min(Number(body.upToId ?? user.noticeCount), user.noticeCount);
      await db
        .updateTable('users')
        .set({ noticesReadUpTo: Math.max(upTo, user.noticesReadUpTo) })
        .where('id', '=', user.id)
        .execute();
    });
  },
  tasks: [{ name: 'send mail', everyMs: 2000, run: sendQueuedMail }],
};
