import type { RouteBody, RouteKey, RouteParams, RouteQuery, RouteResponse } from '@tuning/core/api/routes';
import { toFormData } from '../services/formData';
import type { LocalFile } from '../services/localFile';
import { send } from './http';

/** A part of a request: absent when the route has none, optional when all of its fields are. */
type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [N in Name]?: undefined }
  : Record<never, never> extends Value
    ? { [N in Name]?: Value }
    : { [N in Name]: Value };

export type CallInput<K extends RouteKey> = Part<'params', RouteParams<K>> &
  Part<'query', RouteQuery<K>> &
  Part<'body', RouteBody<K>> & {
    /** Multipart parts by name, sent in this order in place of a JSON body. */
    files?: Record<string, LocalFile>;
  };

export interface CallOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
  /** The share of `files` sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
  responseType?: 'arraybuffer';
  /** For a session that the app has not switched to yet. */
  token?: string;
}

export type CallArguments<K extends RouteKey> =
  Record<never, never> extends CallInput<K>
    ? [input?: CallInput<K>, options?: CallOptions]
    : [input: CallInput<K>, options?: CallOptions];

/** `CallInput` of any route, for code that passes requests along without knowing which. */
export interface AnyInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  files?: Record<string, LocalFile>;
}

export function resolveRoute(route: RouteKey, params: unknown): { method: string; path: string } {
  const [method = '', pattern = ''] = route.split(' ');
  const values: Record<string, string> = Object(params);
  return { method, path: pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(values[name] ?? '')) };
}

export async function request<Answer>(
  route: RouteKey,
  { params, query, body, files }: AnyInput = {},
  { signal, idempotencyKey, onProgress, responseType, token }: CallOptions = {},
): Promise<Answer> {
  const { method, path } = resolveRoute(route, params);
  const payload = files ? { data: await toFormData(files), timeout: 0 } : { data: body };
  return send<Answer>(
    {
      method,
      url: path,
      params: query,
      signal,
      responseType,
      headers: {
        'Idempotency-Key': idempotencyKey,
        // axios would label a missing body as a form.
        ...(payload.data === undefined && { 'Content-Type': false }),
      },
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      ...payload,
    },
    token,
  );
}

/** Calls a route of the API, with the request and the answer typed by the route table. */
export function call<K extends RouteKey>(
  route: K,
  ...[input, options]: CallArguments<K>
): Promise<RouteResponse<K>> {
  return request(route, input, options);
}
