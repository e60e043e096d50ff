import { access, constants, mkdir } from 'node:fs/promises';
import { isIPv6 } from 'node:net';
import { createServer } from '../createServer';
import { openDatabase } from '../database/open';
import { smtpMailer } from '../mail/mailer';
import { readProviderSettings } from '../providers/settings';
import { failAs } from './failure';
import { listen, runUntilStopped } from './lifetime';
import { loggerOptions } from './logging';
import { type Environment, readSettings, serverSettings } from './settings';
import { storageOf } from './storage';

export async function serve(env: Environment, webDir: string): Promise<void> {
  const settings = readSettings(serverSettings, env);
  const providers = readProviderSettings(env);
  const { dataDir, location } = storageOf(settings);
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => access(dataDir, constants.W_OK))
    .catch(failAs('Cannot write to DATA_DIR'));
  const database = await openDatabase(location).catch(
    failAs(`Cannot open the database ${'url' in location ? 'at DATABASE_URL' : 'in DATA_DIR'}`),
  );
  const server = await createServer({
    config: {
      dataDir,
      webDir,
      providers,
      timeZone: settings.WORKSHOP_TZ,
      staffEmails: settings.STAFF_EMAILS,
      publicUrl: settings.PUBLIC_URL ?? null,
      trustProxy: settings.TRUST_PROXY,
      rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    },
    database,
    clock: Date.now,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    logger: loggerOptions(settings.LOG_LEVEL, process.stdout),
  });

  const { log } = server.app;
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });
  const { HOST, PORT, STAFF_EMAILS } = settings;
  const url = `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${await listen(server, HOST, PORT)}`;
  const staff = await database.db
    .selectFrom('users')
    .select('id')
    .where('isStaff', '=', 1)
    .limit(1)
    .execute();
  if (staff.length + STAFF_EMAILS.length === 0) log.warn('the workshop has no staff: set STAFF_EMAILS');

  const stopped = runUntilStopped(server);
  // Shown at every level but silent, since scripts wait for it.
  log
    .child({}, { level: settings.LOG_LEVEL === 'silent' ? 'silent' : 'info' })
    .info({ url, database: database.kind }, 'ready');
  await stopped;
}
