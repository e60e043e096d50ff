import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Routes without it stay out of the OpenAPI document. */
    document?: () => FastifySchema;
  }
}

/** Must come before the routes that it describes. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Car Tuning Workshop API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (entry) =>
      jsonSchemaTransform({ ...entry, schema: entry.route.config?.document?.() ?? { hide: true } }),
  });
  app.get('/openapi.json', () => app.swagger());
}
