import { CORRECTED_FIGURES } from '@tuning/core/api/jobs';
import type { UserContext } from '../context';
import { newId } from '../database/columns';
import type { JobRow } from '../database/tables/jobs';

export async function recordCorrection(
  { db, user, now }: UserContext,
  before: JobRow,
  after: JobRow,
  reason: string,
): Promise<void> {
  const changes = CORRECTED_FIGURES.map((figure) => ({
    figure,
    from: before[figure],
    to: after[figure],
  })).filter(({ from, to }) => from !== to);
  await db
    .insertInto('jobCorrections')
    .values({
      id: newId(),
      jobId: before.id,
      authorId: user.id,
      reason,
      changes: JSON.stringify(changes),
      createdAt: now,
    })
    .execute();
}
