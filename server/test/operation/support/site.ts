import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { inject } from 'vitest';
import { storageOf } from '../../../src/cli/storage';
import { openDatabase } from '../../../src/database/open';
import type { Db } from '../../../src/database/types';
import { createPostgresDatabase } from '../../support/postgres';
import { openShop, type Shop } from '../../support/shop';
import { STAFF_EMAIL } from '../../support/testServer';
import { startMailServer } from './mailServer';
import { BUILT_CLI, scratchDir, startProgram, whenListening } from './program';

export const DATABASES = ['sqlite', 'postgres'] as const;

/** `npm run stress` runs these tests at their full size. */
export const FULL_SIZE = process.env.STRESS === 'true';

/** One workshop's installation: its data folder, database and mail server, with nothing running yet. */
export async function createSite(
  kind: (typeof DATABASES)[number],
  { cluster = inject('postgresUrl'), cli = BUILT_CLI } = {},
) {
  const mail = await startMailServer();
  const env = {
    DATA_DIR: join(scratchDir(), 'data'),
    DATABASE_URL: kind === 'postgres' ? await createPostgresDatabase(cluster!) : undefined,
    PORT: '0',
    WORKSHOP_TZ: 'Europe/Rome',
    STAFF_EMAILS: STAFF_EMAIL,
    SMTP_URL: mail.url,
    MAIL_FROM: 'Workshop <workshop@example.com>',
    RATE_LIMIT_PER_MINUTE: '1000000',
  };
  const storage = storageOf(env);

  return {
    env,
    mail,
    storage,
    run: (args: string[], settings = {}) => startProgram([...cli, ...args], { ...env, ...settings }).ended,
    /** `wrapper` is a command that sets the process's limits and then becomes it. */
    serve: (settings = {}, wrapper: string[] = []) =>
      whenListening(startProgram([...wrapper, ...cli, 'serve'], { ...env, ...settings })),

    /** Sets a scene through the real routes, and lets go of the database afterwards. */
    async prepare<Scene>(scene: (shop: Shop) => Promise<Scene>, now = 'real') {
      await mkdir(storage.dataDir, { recursive: true });
      const shop = await openShop({ now, location: storage.location, config: { dataDir: storage.dataDir } });
      return scene(shop).finally(shop.close);
    },

    async inspect<Found>(look: (db: Db) => Promise<Found>) {
      const database = await openDatabase(storage.location);
      return look(database.db).finally(database.close);
    },
  };
}

export type Site = Awaited<ReturnType<typeof createSite>>;
