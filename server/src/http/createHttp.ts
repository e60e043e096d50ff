import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { z, type ZodType } from 'zod';
import type { Config } from '../config';
import type { UserRow } from '../database/tables/accounts';
import { answerError, invalidInput, notFound, tooFast } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    user: UserRow | null;
  }
}

export const MAX_JSON_BYTES = 256 * 1024;

const LOCAL_FILES = ["'self'", 'blob:', 'data:'];

function readSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<ZodType>(({ schema }) => (data: unknown) => {
    const result = schema.safeParse(data ?? {});
    return result.success ? { value: result.data } : { error: invalidInput(result.error) };
  });
  app.setSerializerCompiler<ZodType>(({ schema }) => {
    // On first use, so that the server's start does not wait for every route's.
    let compiled: ZodType | undefined;
    return (data: unknown) => JSON.stringify((compiled ??= z.compile(schema)).parse(data));
  });
  // Clients label a cancel or a confirm as JSON even though it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Fastify with every plugin and no route. */
export async function createHttp(
  config: Pick<Config, 'trustProxy' | 'rateLimitPerMinute'>,
  logger: FastifyServerOptions['logger'] = false,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: config.trustProxy && ((_address, hop): boolean => hop === 0),
    frameworkErrors: answerError,
  });
  app.decorateRequest('user', null);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('Route')));
  readSchemas(app);
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: LOCAL_FILES,
        mediaSrc: LOCAL_FILES,
        connectSrc: LOCAL_FILES,
        upgradeInsecureRequests: null,
      },
    },
    // Sign-in pop-ups must reach their opener, and media is shown by apps on other origins.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  // Any origin is safe here: the session is a bearer token, which no browser sends by itself.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
  });
  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    // By account, so that a whole workshop behind one address does not share one allowance.
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: (_request, { after }) => tooFast(`Too many requests. Try again in ${after}`),
  });
  await app.register(multipart, { limits: { files: 2, fields: 10, fieldSize: 1024 } });
  await app.register(formbody);
  await app.register(fastifyStatic, { serve: false, preCompressed: true });
  return app;
}
