import type { Page } from '@tuning/core/api/fields';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { invalid } from '../http/errors';

export const PAGE_SIZE = 50;

export interface PageOrder<Row> {
  /** The sort columns, ending in a unique one, such as `['bookings.start', 'bookings.id']`. All must be selected. */
  by: readonly ((keyof Row & string) | `${string}.${keyof Row & string}`)[];
  /** What each column holds, to check a cursor against. Defaults to a number, then text. */
  types?: readonly ('number' | 'text')[];
  direction: 'asc' | 'desc';
  cursor: string | undefined;
  size?: number;
}

const CURSOR_PARTS = { number: z.int(), text: z.string().regex(/^[^\0]*$/) };

function readCursor(cursor: string, types: readonly ('number' | 'text')[]): unknown[] {
  try {
    const values = z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return types.map((type, index) => CURSOR_PARTS[type].parse(values[index]));
  } catch {
    throw invalid('cursor', 'Use the nextCursor of an earlier page');
  }
}

/** Pages by key, so a late page costs the same as the first and new rows shift nothing. */
export async function readPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { by, types = ['number', 'text'], direction, cursor, size = PAGE_SIZE }: PageOrder<Row>,
): Promise<Page<Row>> {
  const columns = by.map((column) => sql.ref(column));
  let ordered = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    // The cast keeps PostgreSQL from reading a large number as its column's 32-bit type.
    const values = readCursor(cursor, types).map((value) =>
      typeof value === 'number' ? sql`cast(${value} as bigint)` : value,
    );
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    ordered = ordered.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(values)})`);
  }
  const rows = (await ordered.limit(size + 1).execute()) as Row[];
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  const position = last && by.map((column) => last[column.replace(/^.*\./, '') as keyof Row]);
  return { items, nextCursor: position ? Buffer.from(JSON.stringify(position)).toString('base64url') : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
