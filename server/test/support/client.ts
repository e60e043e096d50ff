import type { RouteBody, RouteKey, RouteParams, RouteQuery, RouteResponse } from '@tuning/core/api/routes';
import type { FastifyInstance } from 'fastify';

export interface Sent<K extends RouteKey> {
  params?: RouteParams<K>;
  query?: RouteQuery<K>;
  body?: RouteBody<K>;
  /** Multipart parts by name, in order. */
  files?: Record<string, Buffer | string>;
  headers?: Record<string, string>;
}

function formOf(files: Record<string, Buffer | string>) {
  const form = new FormData();
  for (const [name, content] of Object.entries(files))
    form.append(name, new Blob([content as BlobPart]), name);
  return form;
}

/** Calls the real routes in process. `call` throws on a refusal; `send` gives the whole answer. */
export function createClient(getApp: () => FastifyInstance, token?: string) {
  async function send<K extends RouteKey>(key: K, { params, query, body, files, headers }: Sent<K> = {}) {
    const [method, path] = key.split(' ') as ['GET', string];
    const values = (params ?? {}) as Record<string, string>;
    const response = await getApp().inject({
      method,
      url: path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(values[name]!)),
      query: JSON.parse(JSON.stringify(query ?? {})),
      payload: files ? formOf(files) : (body as object | undefined),
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      bytes: response.rawPayload,
      body: isJson ? response.json() : response.body,
    };
  }

  async function call<K extends RouteKey>(key: K, sent?: Sent<K>): Promise<RouteResponse<K>> {
    const { status, body } = await send(key, sent);
    if (status >= 400) throw new Error(`${key} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { send, call };
}

export type Client = ReturnType<typeof createClient>;
