import { MAX_CSV_BYTES, MAX_CSV_MEGABYTES } from '@tuning/core/csvLimits';
import type { FastifyRequest } from 'fastify';
import { invalid, type Refusal, tooLarge } from '../http/errors';

/** Room for the multipart headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

const overLimit = (): Refusal => tooLarge(`A CSV file can be at most ${MAX_CSV_MEGABYTES} MB`);

function refuseBrokenUpload(): never {
  throw invalid('file', 'The file did not arrive whole. Send it again, as the multipart field "file"');
}

/** The bytes of the request's multipart `file`. */
export async function receiveCsv(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_CSV_BYTES + ENVELOPE_BYTES) throw overLimit();
  const options = { limits: { fileSize: MAX_CSV_BYTES, files: 1 }, throwFileSizeLimit: false };
  const part = request.isMultipart() ? await request.file(options).catch(refuseBrokenUpload) : undefined;
  if (!part) throw invalid('file', 'Send the CSV file as the multipart field "file"');
  const bytes = await part.toBuffer().catch(refuseBrokenUpload);
  if (part.file.truncated) throw overLimit();
  return bytes;
}
