import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '@tuning/core/mediaLimits';
import type { FastifyRequest } from 'fastify';
import { invalid, type Refusal, tooLarge, wrongFile } from '../http/errors';
import { isDiskFault } from './files';
import { formatSize } from './formatSize';

export type Format = 'jpg' | 'png' | 'video';

export interface Received {
  path: string;
  format: Format;
  sha256: string;
}

const FORMAT_OF_TYPE: Record<string, Format | undefined> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'video/mp4': 'video',
  'video/x-m4v': 'video',
  'video/quicktime': 'video',
};

/** A video, its poster, and room for the multipart framing. */
const MAX_REQUEST_BYTES = MAX_VIDEO_BYTES + MAX_PHOTO_BYTES + 65_536;

const HEAD_BYTES = 4100;

const overLimit = (): Refusal =>
  tooLarge(
    `A photo can be at most ${formatSize(MAX_PHOTO_BYTES)}, and a video ${formatSize(MAX_VIDEO_BYTES)}`,
  );

/** Judged by the first bytes: a name or a declared type proves nothing. */
async function formatOf(head: Buffer): Promise<Format> {
  const { fileTypeFromBuffer } = await import('file-type');
  const mime = (await fileTypeFromBuffer(head))?.mime ?? '';
  if (/^image\/hei[cf]/.test(mime)) throw wrongFile('HEIC photos cannot be read. Send it as a JPEG or PNG');
  const format = FORMAT_OF_TYPE[mime];
  if (!format) throw wrongFile('Send a JPEG or PNG photo, or an MP4 or QuickTime video');
  return format;
}

async function saveFile(file: Readable, path: string): Promise<Received> {
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  async function* withinLimit(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let bytes = 0;
    let limit = MAX_PHOTO_BYTES;
    for await (const chunk of chunks) {
      if (bytes < HEAD_BYTES) head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
      bytes += chunk.length;
      if (bytes > limit && (await formatOf(head)) === 'video') limit = MAX_VIDEO_BYTES;
      if (bytes > limit) throw overLimit();
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(file, withinLimit, createWriteStream(path));
  return { path, format: await formatOf(head), sha256: hash.digest('hex') };
}

async function saveParts(request: FastifyRequest, dir: string): Promise<Map<string, Received>> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) throw overLimit();
  const saved = new Map<string, Received>();
  for await (const { fieldname, file } of request.files({ limits: { fileSize: MAX_REQUEST_BYTES } })) {
    if (!['file', 'poster'].includes(fieldname) || saved.has(fieldname)) {
      throw invalid('file', 'Send one file per call, in a part named "file"');
    }
    saved.set(fieldname, await saveFile(file, join(dir, fieldname)));
  }
  return saved;
}

/** Streams the request's `file`, and its `poster` if there is one, into `dir`. */
export async function receiveFiles(
  request: FastifyRequest,
  dir: string,
): Promise<{ file: Received; poster?: Received }> {
  if (!request.isMultipart()) throw wrongFile('Send the file as multipart/form-data, in a part named "file"');
  const saved = await saveParts(request, dir).catch((error: unknown) => {
    // A client reads the answer only once it has sent everything, so the rest is taken and dropped.
    request.raw.unpipe().resume();
    const explained = isDiskFault(error) || (error instanceof Error && 'statusCode' in error);
    throw explained ? error : invalid('file', 'The upload broke off. Send it again');
  });
  const file = saved.get('file');
  if (!file) throw invalid('file', 'Send a file in a part named "file"');
  return { file, poster: saved.get('poster') };
}
