import { MAX_CSV_BYTES, MAX_CSV_MEGABYTES } from '@tuning/core/csvLimits';
import type { FastifyRequest } from 'fastify';
import { invalid, tooLarge } from '../http/errors';

/** The bytes of the request's multipart `file`. */
export async function receiveCsv(request: FastifyRequest): Promise<Buffer> {
  const options = { limits: { fileSize: MAX_CSV_BYTES, files: 1 }, throwFileSizeLimit: false };
  const part = request.isMultipart() ? await request.file(options) : undefined;
  if (!part) throw invalid('file', 'Send the CSV file as the multipart field "file"');
  const bytes = await part.toBuffer();
  if (part.file.truncated) throw tooLarge(`A CSV file can be at most ${MAX_CSV_MEGABYTES} MB`);
  return bytes;
}
