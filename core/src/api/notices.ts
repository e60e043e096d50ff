import { z } from 'zod';
import type { RouteTable } from './contract';
import { pageOf, pageQuery } from './fields';

const NOTICE_KINDS = ['booking', 'reminder', 'waitlist', 'job', 'quote', 'wallet', 'garage'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  title: z.string(),
  body: z.string(),
  /** The path of the screen that it opens, such as `/bookings/ID`. */
  link: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

const noticeCursor = z.string().regex(/^\d{1,9}$/, 'Use a cursor that an earlier answer gave');

export const noticeRoutes = {
  'GET /updates': {
    summary: 'Notices after a cursor, oldest first. Without one: no items, and the newest cursor',
    query: z.object({ since: noticeCursor.or(z.literal('')).optional() }),
    response: z.object({ items: z.array(noticeSchema), cursor: z.string() }),
  },
  'GET /notices': { summary: 'The inbox, newest first', query: pageQuery, response: pageOf(noticeSchema) },
  'POST /notices/read': {
    summary: 'Mark the inbox as read, up to a notice',
    body: z.object({ upToId: noticeCursor.optional() }),
  },
} satisfies RouteTable;
