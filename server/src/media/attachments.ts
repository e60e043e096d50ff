import type { Media } from '@tuning/core/api/media';
import type { Context, UserContext } from '../context';
import { newId } from '../database/columns';
import type { Subject } from '../database/tables/media';
import { found, invalid } from '../http/errors';
import { toMedia, uploadIdOf } from './addresses';

export interface Attaching {
  subject: Subject;
  id: string;
  urls: string[];
  /** The request's field that lists them. */
  field: string;
  allowVideo?: boolean;
}

/** Makes `urls` the record's files, in order. Each must be the caller's own upload, or on the record already. */
export async function setAttachments(
  context: UserContext,
  { subject, id, urls, field, allowVideo }: Attaching,
): Promise<Media[]> {
  const { db, user } = context;
  const earlier = await db.deleteFrom('attachments').where(subject, '=', id).returning('uploadId').execute();
  const uploadIds = [...new Set(urls.map(uploadIdOf))];
  if (uploadIds.length === 0) return [];

  const usable = (await db.selectFrom('uploads').selectAll().where('id', 'in', uploadIds).execute()).filter(
    (upload) => upload.ownerId === user.id || earlier.some(({ uploadId }) => uploadId === upload.id),
  );
  const uploads = uploadIds.map((uploadId) =>
    found(
      usable.find((upload) => upload.id === uploadId),
      'Upload',
    ),
  );
  if (!allowVideo && uploads.some(({ kind }) => kind === 'video')) throw invalid(field, 'Attach photos only');
  await db
    .insertInto('attachments')
    .values(uploadIds.map((uploadId, position) => ({ id: newId(), uploadId, position, [subject]: id })))
    .execute();
  return uploads.map((upload) => toMedia(context, upload));
}

/** Reads the files of many records in one query, and gives a look-up by record id. */
export async function readAttachments(
  context: Context,
  subject: Subject,
  ids: string[],
): Promise<(id: string) => Media[]> {
  const byRecord = new Map<string | null, Media[]>(ids.map((id) => [id, []]));
  if (ids.length > 0) {
    const rows = await context.db
      .selectFrom('attachments')
      .innerJoin('uploads', 'uploads.id', 'attachments.uploadId')
      .select(['uploads.id', 'kind', 'extension', subject])
      .where(subject, 'in', ids)
      .orderBy('position')
      .execute();
    for (const row of rows) byRecord.get(row[subject])?.push(toMedia(context, row));
  }
  return (id) => byRecord.get(id) ?? [];
}

export async function attachmentsOf(context: Context, subject: Subject, id: string): Promise<Media[]> {
  return (await readAttachments(context, subject, [id]))(id);
}
