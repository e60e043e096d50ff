import type { RouteSpec } from '@tuning/core/api/contract';
import { type RouteKey, routes } from '@tuning/core/api/routes';
import { z } from 'zod';

export type Shape = z.core.JSONSchema.JSONSchema;

export const ROUTE_KEYS = (Object.keys(routes) as RouteKey[]).filter((key) => !key.includes(' /demo/'));

export const specOf = (key: RouteKey): RouteSpec => routes[key];

export function shapeOf(key: RouteKey, part: 'body' | 'query'): Shape | undefined {
  const schema = specOf(key)[part];
  return schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

/** Optional fields that name no record and hold no free text. A valid request can do without them. */
const LEFT_OUT = new Set([
  'cursor',
  'since',
  'upToId',
  'month',
  'shown',
  'referralCode',
  'removedPartIds',
  'bookings',
  'priceItems',
  'creditsAppliedCents',
  'creditsUsedCents',
  'expires',
  'signature',
  'archived',
  'preview',
  'prices',
  'warn',
]);

/** A value that fits a schema: from `known` by the field's name, or else with `text` in every free text. */
export function sampleOf(given: Shape, known: Record<string, unknown>, text: string, name = ''): unknown {
  if (name in known) return known[name];
  const shape = given.anyOf?.[0] ?? given;
  const type = [shape.type].flat()[0];
  if (shape.enum) return shape.enum[0];
  if (type === 'object') {
    const fields = Object.entries(shape.properties ?? {}).filter(
      ([field]) => !LEFT_OUT.has(field) || field in known,
    );
    return Object.fromEntries(
      fields.map(([field, inner]) => [field, sampleOf(inner as Shape, known, text, field)]),
    );
  }
  if (type === 'array') return [sampleOf(shape.items as Shape, known, text)];
  if (type === 'boolean') return true;
  if (type !== 'string') return Math.max(shape.minimum ?? 1, 1);
  return shape.format === 'date' ? '2026-02-01' : text.padEnd(shape.minLength ?? 0, '.');
}

export function takesText(shape: Shape | undefined, known: Record<string, unknown> = {}) {
  return shape !== undefined && JSON.stringify(sampleOf(shape, known, 'free text')).includes('free text');
}
