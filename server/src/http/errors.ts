import type { ErrorBody } from '@tuning/core/api/fields';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodError } from 'zod';

/** A refusal that the caller is meant to read. Thrown inside a write, it undoes that write. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Sign in to continue');
export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);
export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);
export const wrongFile = (message: string): Refusal => new Refusal(415, 'wrong_file', message);
export const tooFast = (message: string): Refusal => new Refusal(429, 'too_fast', message);
export const notFound = (what: string): Refusal => new Refusal(404, 'not_found', `${what} not found`);

export function invalid(field: string, message: string, code = 'invalid'): Refusal {
  return new Refusal(422, code, message, { [field]: message });
}

/** Someone else's record is looked up as missing, so both answer 404. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === undefined || row === null) throw notFound(what);
  return row;
}

const NAMED_FIELDS = 20;

export function invalidInput({ issues }: ZodError): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, NAMED_FIELDS)) fields[path.join('.') || 'body'] ??= message;
  const summary = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  return new Refusal(422, 'invalid', summary.join('; '), fields);
}

const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return tooLarge(message);
  if (statusCode === 415) return wrongFile(message);
  if (statusCode === 400 || statusCode === 406) return new Refusal(422, 'invalid', message);
  return statusCode < 500 ? new Refusal(statusCode, 'refused', message) : null;
}

function asFailure(error: FastifyError): Refusal {
  return DISK_FULL.has(error.code)
    ? new Refusal(507, 'storage_full', "The workshop's storage is full, so this was not saved")
    : new Refusal(500, 'server_error', 'Something went wrong on our side. Try again');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const { statusCode, code, message, fields } = refusal ?? asFailure(error);
  const body: ErrorBody = { code, message, fields };
  return reply.status(statusCode).type('application/json').send(body);
}
