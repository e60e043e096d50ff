import type { Db } from '../../types';
import { createTable, reference, TEXT } from '../ddl';

export async function createProviderTables(db: Db): Promise<void> {
  await createTable(db, 'identities', {
    columns: { provider: TEXT, subject: TEXT, userId: reference('users', 'cascade') },
    primaryKey: ['provider', 'subject'],
    indexes: [{ on: ['userId'] }],
  });
}
