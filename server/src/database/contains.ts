import { type RawBuilder, sql } from 'kysely';

/** Whether a column holds the text, in which `%` and `_` stand only for themselves. */
export function contains(column: string, text: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}
