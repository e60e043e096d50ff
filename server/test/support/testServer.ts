import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Config } from '../../src/config';
import { createServer, type ServerParts } from '../../src/createServer';
import { type DatabaseLocation, openDatabase } from '../../src/database/open';
import type { Mail } from '../../src/mail/mailer';
import { createClient } from './client';

export const STAFF_EMAIL = 'staff@example.com';
/** A Monday, 10:00 in Rome. */
export const TEST_NOW = '2027-03-01T10:00:00+01:00';

export interface TestServerOptions extends Partial<Pick<ServerParts, 'mailer' | 'logger' | 'demo'>> {
  /** Where the clock stands still. `real` lets it run with the machine's, as a browser's does. */
  now?: string;
  location?: DatabaseLocation;
  config?: Partial<Config>;
}

function createTestClock(start: string) {
  const base = start === 'real' ? Date.now : () => 0;
  let offset = start === 'real' ? 0 : Date.parse(start);
  const now = () => base() + offset;
  return {
    now,
    set: (instant: string) => void (offset = Date.parse(instant) - base()),
    advance: (ms: number) => void (offset += ms),
  };
}

/** The real server on in-memory SQLite, with a clock that tests move and a mailbox that they read. */
export async function startTestServer({
  now = TEST_NOW,
  location,
  config,
  ...parts
}: TestServerOptions = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'tuning-test-'));
  const clock = createTestClock(now);
  const mails: Mail[] = [];
  const server = await createServer({
    config: {
      dataDir,
      timeZone: 'Europe/Rome',
      staffEmails: [STAFF_EMAIL],
      publicUrl: null,
      trustProxy: false,
      rateLimitPerMinute: 1_000_000,
      webDir: null,
      ...config,
    },
    database: await openDatabase(location ?? { file: ':memory:' }),
    clock: clock.now,
    mailer: { send: async (mail) => void mails.push(mail) },
    ...parts,
  });
  return {
    ...server,
    clock,
    mails,
    db: server.services.database.db,
    nobody: createClient(() => server.app),
    clientFor: (token: string) => createClient(() => server.app, token),
    lastCode: (email: string) =>
      mails.findLast(({ to, subject }) => to === email && /\d{6}/.test(subject))!.subject.match(/\d{6}/)![0],
    async close() {
      await server.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
