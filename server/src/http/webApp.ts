import { extname } from 'node:path';
import type { FastifyInstance } from 'fastify';

const UNLIMITED = { config: { rateLimit: false } } as const;
const NAMED_BY_CONTENT = /^(_expo|assets)\//;

/** Serves the web build at /app/. A path without a file ending is one of the app's own screens. */
export function serveWebApp(app: FastifyInstance, webDir: string): void {
  for (const path of ['/', '/app']) app.get(path, UNLIMITED, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', UNLIMITED, (request, reply) => {
    const path = request.params['*'];
    const caching = NAMED_BY_CONTENT.test(path) ? { maxAge: '365d', immutable: true } : { maxAge: 0 };
    return reply.sendFile(extname(path) ? path : 'index.html', webDir, caching);
  });
}
