import type { FastifyInstance } from 'fastify';
import { createClient } from '../../support/client';
import type { Site } from './site';

interface Injected {
  method: string;
  url: string;
  query: Record<string, string>;
  payload?: object;
  headers: Record<string, string>;
}

/** The tests' usual client, over a real connection. */
export function overHttp(server: { url: string }, { token }: { token?: string } = {}) {
  async function inject({ method, url, query, payload, headers }: Injected) {
    const isJson = payload && !(payload instanceof FormData);
    const response = await fetch(`${server.url}${url}?${new URLSearchParams(query)}`, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(payload) : payload,
      signal: AbortSignal.timeout(60_000),
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    const body = rawPayload.toString();
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload,
      body,
      json: () => JSON.parse(body),
    };
  }
  return createClient(() => ({ inject }) as unknown as FastifyInstance, token);
}

/** Signs up with the code that the real mail server received. */
export async function signUpByMail(site: Site, server: { url: string }, email: string, name = 'Test Person') {
  const nobody = overHttp(server);
  await nobody.call('POST /auth/email/request', { body: { email } });
  const code = /\d{6}/.exec(site.mail.subjectsTo(email).at(-1)!)![0];
  const { token } = await nobody.call('POST /auth/email/verify', { body: { email, code } });
  const client = overHttp(server, { token });
  await client.call('POST /auth/register', { body: { name } });
  return { ...client, token, code };
}
