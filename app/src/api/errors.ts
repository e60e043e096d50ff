/** `http`: the server answered with an error. `network` and `timeout`: no answer arrived. */
export type ApiErrorKind = 'http' | 'network' | 'timeout';

interface ApiErrorDetails {
  kind: ApiErrorKind;
  message: string;
  status?: number;
  code?: string;
  fields?: Record<string, string>;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** The HTTP status, or 0 when no answer arrived. */
  readonly status: number;
  readonly code: string;
  /** The server's message for each field that it refused. */
  readonly fields: Record<string, string>;

  constructor({ kind, message, status = 0, code = kind, fields = {} }: ApiErrorDetails) {
    super(message);
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Whether the server looked at the request and turned it down, so that it certainly had no effect. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500 && error.status !== 429;
}
