import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { UNUSED_UPLOAD_DAYS } from '@tuning/core/mediaLimits';
import { DAY_MS } from '@tuning/core/timeLimits';
import { sql } from 'kysely';
import type { Services } from '../context';
import { findRow } from '../database/rows';
import { incomingDir, removeFiles, withScratchDir } from './files';

const unattached = sql<boolean>`not exists (select 1 from attachments where "uploadId" = uploads.id)`;

export async function removeUnusedUploads({ database, clock, config }: Services): Promise<void> {
  // The search reads every upload, so it stays outside the write and holds nobody up.
  const unused = await database.db
    .selectFrom('uploads')
    .select('id')
    .where('createdAt', '<=', clock() - UNUSED_UPLOAD_DAYS * DAY_MS)
    .where(unattached)
    .execute();
  for (const { id } of unused) {
    await withScratchDir(config, id, async () => {
      const removed = await database.write((db) =>
        db.deleteFrom('uploads').where('id', '=', id).where(unattached).returning('id').executeTakeFirst(),
      );
      if (removed) await removeFiles(config, [id]);
    });
  }
}

/**
 * A server that is killed while it stores or removes an upload leaves that upload's folder behind, and
 * perhaps files with no record. Only those go: a server started on the wrong database must lose no media.
 */
export async function removeStaleScratch({ config, database }: Services): Promise<void> {
  const root = incomingDir(config);
  await mkdir(root, { recursive: true });
  for (const id of await readdir(root)) {
    const dir = join(root, id);
    const stats = await stat(dir).catch(() => null);
    // File times come from the machine's clock, so they are compared with it.
    if (!stats || Date.now() - stats.mtimeMs <= DAY_MS) continue;
    if (!(await findRow(database.db, 'uploads', id))) await removeFiles(config, [id]);
    await rm(dir, { recursive: true, force: true });
  }
}
