import type { NoticeKind } from '@tuning/core/api/notices';
import type { Millis } from '../columns';

export interface NoticeRow {
  userId: string;
  /** Counts each user's notices in commit order. */
  number: number;
  kind: NoticeKind;
  title: string;
  body: string;
  link: string;
  /** The customer whom a notice to someone else names, so that it goes with their account. */
  aboutUserId: string | null;
  createdAt: Millis;
}

export interface MessageTables {
  notices: NoticeRow;
  /** `mail` is the JSON of what is sent. */
  outbox: { id: string; userId: string; mail: string; tries: number; nextTryAt: Millis };
}
