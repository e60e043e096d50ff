import type { z } from 'zod';
import type { Input } from './inputs';

export type Inputs = Record<string, Input>;
export type Held<Fields extends Inputs> = { [Name in keyof Fields]: Fields[Name]['initial'] };
/** A field that cannot be read is missing. */
export type Read<Fields extends Inputs> = {
  [Name in keyof Fields]?: Extract<ReturnType<Fields[Name]['read']>, { ok: true }>['value'];
};
export type Errors = Record<string, string>;

export interface FormRules<Fields extends Inputs, Body> {
  /** The route's own schema. */
  schema: z.ZodType<Body>;
  fields: Fields;
  /** Shapes the request, where it is not simply the fields. */
  toBody?: (read: Read<Fields>) => object;
}

interface FormReading<Fields extends Inputs, Body> {
  read: Read<Fields>;
  errors: Errors;
  /** Present when nothing is wrong. */
  valid?: { body: Body };
}

/** Reads what is held, then checks the request that it makes. */
export function readForm<Fields extends Inputs, Body>(
  { schema, fields, toBody = (read) => read }: FormRules<Fields, Body>,
  held: Held<Fields>,
): FormReading<Fields, Body> {
  const values: Record<string, unknown> = {};
  const errors: Errors = {};
  for (const [name, field] of Object.entries(fields)) {
    const reading = field.read(held[name]);
    if (reading.ok) values[name] = reading.value;
    else errors[name] = reading.message;
  }
  const read = values as Read<Fields>;

  // An empty field clears its value where the schema allows that, and is otherwise left out.
  const request = toBody(read);
  const refused = schema.safeParse(request).error?.issues.map(({ path }) => path[0]) ?? [];
  const filled = Object.entries(request).filter(
    ([name, value]) => !((value === null || value === '') && refused.includes(name)),
  );
  const parsed = schema.safeParse(Object.fromEntries(filled));

  for (const { path, message } of parsed.error?.issues ?? []) errors[String(path[0] ?? '')] ??= message;
  const valid = parsed.success && Object.keys(errors).length === 0 ? { body: parsed.data } : undefined;
  return { read, errors, valid };
}
