import { z } from 'zod';
import type { DatabaseLocation } from '../database/open';

// A backup is a gzipped tar of manifest.json, secret, media/* and one tables/NAME.jsonl for each table.
// Each line of a table's file is one row, as an array in the order of the manifest's columns.

export const MANIFEST_FILE = 'manifest.json';
export const TABLES_DIR = 'tables';
export const FORMAT = 'tuning-workshop-backup-1';

export const tableFile = (name: string): string => `${TABLES_DIR}/${name}.jsonl`;

const identifier = z.string().regex(/^\w+$/);

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  createdAt: z.string(),
  schemaVersion: z.int().min(1),
  tables: z.array(z.object({ name: identifier, columns: z.array(identifier).min(1), rows: z.int() })),
  mediaFiles: z.int(),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type SavedTable = Manifest['tables'][number];

/** Where a workshop keeps everything. */
export interface Storage {
  dataDir: string;
  location: DatabaseLocation;
}
