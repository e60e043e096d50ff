import type { Db } from '../../types';
import { BIG, createTable, ID, INT, reference, TEXT, whereSet } from '../ddl';

export async function createMessageTables(db: Db): Promise<void> {
  await createTable(db, 'notices', {
    columns: {
      userId: reference('users', 'cascade'),
      number: INT,
      kind: TEXT,
      title: TEXT,
      body: TEXT,
      link: TEXT,
      aboutUserId: 'text',
      createdAt: BIG,
    },
    primaryKey: ['userId', 'number'],
    indexes: [whereSet('aboutUserId')],
  });
  await createTable(db, 'outbox', {
    columns: { id: ID, userId: reference('users', 'cascade'), mail: TEXT, tries: INT, nextTryAt: BIG },
    indexes: [{ on: ['nextTryAt'] }, { on: ['userId'] }],
  });
}
