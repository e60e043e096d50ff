import type { Access, RouteSpec } from '@tuning/core/api/contract';
import { errorSchema } from '@tuning/core/api/fields';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

const binary = z.string().meta({ format: 'binary' });

export function successStatus(method: string, spec: RouteSpec): number {
  if (spec.status) return spec.status;
  if (!spec.response && !spec.file) return 204;
  return method === 'POST' ? 201 : 200;
}

/** What Fastify checks: input is validated, and an answer keeps only its schema's fields. */
export function checkedSchema(method: string, spec: RouteSpec): FastifySchema {
  return {
    ...(spec.query && { querystring: spec.query }),
    ...(spec.body && { body: spec.body }),
    ...(spec.response && { response: { [successStatus(method, spec)]: spec.response } }),
  };
}

/** What the OpenAPI document says: the above, plus files, errors and the session. */
export function documentedSchema(method: string, spec: RouteSpec, access: Access): FastifySchema {
  const answer = spec.file ? { content: { [spec.file]: { schema: binary } } } : (spec.response ?? z.null());
  return {
    ...checkedSchema(method, spec),
    ...(spec.multipart && { consumes: ['multipart/form-data'], body: z.object({ file: binary }) }),
    summary: spec.summary,
    tags: [access],
    security: access === 'public' ? [] : [{ session: [] }],
    response: { [successStatus(method, spec)]: answer, default: errorSchema },
  };
}
