import { sql } from 'kysely';
import type { Db } from '../types';

// Only what SQLite and PostgreSQL spell alike. Names in camel case need quotes inside raw SQL.

export const ID = 'text primary key';
export const TEXT = 'text not null';
export const INT = 'integer not null';
export const REAL = 'double precision not null';
/** Times in milliseconds, and sums that can outgrow 32 bits. */
export const BIG = 'bigint not null';

export const optional = (column: string): string => column.replace(' not null', '');

export const reference = (table: string, onDelete?: 'cascade' | 'set null'): string =>
  `${onDelete === 'set null' ? 'text' : TEXT} references "${table}" (id)${onDelete ? ` on delete ${onDelete}` : ''}`;

interface Index {
  on: string[];
  unique?: true;
  where?: string;
}

interface TableDesign {
  columns: Record<string, string>;
  primaryKey?: string[];
  checks?: string[];
  indexes?: Index[];
}

export async function createTable(db: Db, name: string, design: TableDesign): Promise<void> {
  const names = (columns: string[]): string => columns.map((column) => `"${column}"`).join(', ');
  const parts = [
    ...Object.entries(design.columns).map(([column, type]) => `"${column}" ${type}`),
    ...(design.primaryKey ? [`primary key (${names(design.primaryKey)})`] : []),
    ...(design.checks ?? []).map((check) => `check (${check})`),
  ];
  await sql.raw(`create table "${name}" (${parts.join(', ')})`).execute(db);
  for (const { on, unique, where } of design.indexes ?? []) {
    const index = `${unique ? 'unique ' : ''}index "${[name, ...on].join('_')}" on "${name}" (${names(on)})`;
    await sql.raw(`create ${index}${where ? ` where ${where}` : ''}`).execute(db);
  }
}

/** Indexes a column that is null in most rows. */
export const whereSet = (column: string): Index => ({ on: [column], where: `"${column}" is not null` });
