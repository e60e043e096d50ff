import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { UNUSED_UPLOAD_DAYS } from '@tuning/core/mediaLimits';
import { DAY_MS } from '@tuning/core/timeLimits';
import { sql } from 'kysely';
import type { Services } from '../context';
import { incomingDir, removeFiles } from './files';

const BATCH = 200;

const unattached = sql<boolean>`not exists (select 1 from attachments where "uploadId" = uploads.id)`;

export async function removeUnusedUploads({ database, clock, config }: Services): Promise<void> {
  // The search reads every upload, so it stays outside the write and holds nobody up.
  const unused = await database.db
    .selectFrom('uploads')
    .select('id')
    .where('createdAt', '<=', clock() - UNUSED_UPLOAD_DAYS * DAY_MS)
    .where(unattached)
    .execute();
  for (let from = 0; from < unused.length; from += BATCH) {
    const ids = unused.slice(from, from + BATCH).map(({ id }) => id);
    const removed = await database.write((db) =>
      db
        .deleteFrom('uploads')
        .where('id', 'in', ids)
        .where(unattached)
        .returning(['id', 'extension'])
        .execute(),
    );
    await removeFiles(config, removed);
  }
}

/** A server that is killed during an upload leaves that upload's folder behind. */
export async function removeStaleScratch({ config }: Services): Promise<void> {
  const root = incomingDir(config);
  await mkdir(root, { recursive: true });
  for (const name of await readdir(root)) {
    const dir = join(root, name);
    const stats = await stat(dir).catch(() => null);
    // File times come from the machine's clock, so they are compared with it.
    if (stats && Date.now() - stats.mtimeMs > DAY_MS) await rm(dir, { recursive: true, force: true });
  }
}
