import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Media } from '@tuning/core/api/media';
import { STORAGE_ALLOWANCE_BYTES, UNUSED_UPLOAD_DAYS } from '@tuning/core/mediaLimits';
import pLimit from 'p-limit';
import type { UserContext } from '../context';
import { newId } from '../database/columns';
import type { UploadRow } from '../database/tables/media';
import type { Exchange } from '../http/api';
import { Refusal, wrongFile } from '../http/errors';
import { toMedia } from './addresses';
import { keepFiles, removeFiles, withScratchDir } from './files';
import { formatSize } from './formatSize';
import { writePhoto, writeThumbnail } from './photos';
import { type Received, receiveFiles } from './receive';
import { writeVideo } from './videos';

type Paths = Record<'full' | 'thumb', string>;
type Cleaned = Pick<UploadRow, 'kind' | 'extension'>;

// Files arrive side by side but are worked on in turn, which bounds the memory.
const photoTurn = pLimit(2);
const videoTurn = pLimit(1);

async function clean(file: Received, poster: Received | undefined, paths: Paths): Promise<Cleaned> {
  const { format } = file;
  if (format !== 'video') {
    await photoTurn(() => writePhoto(file.path, format, paths.full));
    await photoTurn(() => writeThumbnail(paths.full, paths.thumb));
    return { kind: 'photo', extension: format };
  }
  if (poster?.format === 'video') throw wrongFile('A poster is a JPEG or PNG photo');
  await videoTurn(() => writeVideo(file.path, paths.full));
  await photoTurn(() => writeThumbnail(poster?.path, paths.thumb));
  return { kind: 'video', extension: 'mp4' };
}

async function refuseOverAllowance({ db, user }: UserContext, addedBytes: number): Promise<void> {
  if (user.isStaff) return;
  const { used } = await db
    .selectFrom('uploads')
    .select(({ fn }) => fn.sum('bytes').as('used'))
    .where('ownerId', '=', user.id)
    .executeTakeFirstOrThrow();
  if (Number(used) + addedBytes <= STORAGE_ALLOWANCE_BYTES) return;
  throw new Refusal(
    413,
    'allowance_used',
    `Your ${formatSize(STORAGE_ALLOWANCE_BYTES)} of storage is full. Photos that you remove free their space within ${UNUSED_UPLOAD_DAYS} days`,
  );
}

async function record(context: UserContext, upload: UploadRow): Promise<UploadRow> {
  await refuseOverAllowance(context, upload.bytes);
  await context.db.insertInto('uploads').values(upload).execute();
  return upload;
}

export function storeUpload(
  context: UserContext,
  { request, write }: Exchange<'POST /uploads'>,
): Promise<Media> {
  const { config, user, now } = context;
  const id = newId();
  return withScratchDir(config, id, async (dir) => {
    const { file, poster } = await receiveFiles(request, dir);
    const paths = { full: join(dir, 'full'), thumb: join(dir, 'thumb') };
    const cleaned = await clean(file, poster, paths);
    const bytes = (await stat(paths.full)).size + (await stat(paths.thumb)).size;
    const upload = { ...cleaned, id, ownerId: user.id, bytes, createdAt: now };

    let recorded: UploadRow | undefined;
    try {
      await keepFiles(config, upload, paths);
      recorded = await write((current) => record(current, upload), file.sha256);
      return toMedia(context, recorded);
    } finally {
      // It failed, or it is a resend and was answered with the first copy.
      if (recorded?.id !== id) await removeFiles(config, [id]);
    }
  });
}
