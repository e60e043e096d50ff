import { join } from 'node:path';
import type { z } from 'zod';
import type { Storage } from '../backup/format';
import type { storageSettings } from './settings';

export function storageOf({ DATA_DIR, DATABASE_URL }: z.output<typeof storageSettings>): Storage {
  return {
    dataDir: DATA_DIR,
    location: DATABASE_URL ? { url: DATABASE_URL } : { file: join(DATA_DIR, 'workshop.sqlite') },
  };
}
