import type { Db } from '../../types';
import { BIG, createTable, ID, INT, optional, reference, TEXT } from '../ddl';

export async function createProviderTables(db: Db): Promise<void> {
  await createTable(db, 'identities', {
    columns: {
      provider: TEXT,
      subject: TEXT,
      userId: reference('users', 'cascade'),
      clientId: TEXT,
      refreshToken: optional(TEXT),
    },
    primaryKey: ['provider', 'subject'],
    indexes: [{ on: ['userId'] }],
  });
  await createTable(db, 'providerNonces', {
    columns: { nonceHash: ID, waitingIdentity: optional(TEXT), expiresAt: BIG },
    indexes: [{ on: ['expiresAt'] }],
  });
  await createTable(db, 'providerFlows', {
    columns: {
      keyHash: ID,
      provider: TEXT,
      returnUrl: TEXT,
      appState: TEXT,
      codeChallenge: TEXT,
      proof: optional(TEXT),
      expiresAt: BIG,
    },
    indexes: [{ on: ['expiresAt'] }],
  });
  await createTable(db, 'appleRevocations', {
    columns: { id: ID, clientId: TEXT, refreshToken: TEXT, triesLeft: INT, dueAt: BIG },
    indexes: [{ on: ['dueAt'] }],
  });
}
