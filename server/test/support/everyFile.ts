import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Each file under a folder by its path there, with one character for each byte. */
export function everyFile(dir: string) {
  const paths = readdirSync(dir, { recursive: true, encoding: 'utf8' }).filter((path) =>
    statSync(join(dir, path)).isFile(),
  );
  return Object.fromEntries(paths.map((path) => [path, readFileSync(join(dir, path), 'latin1')]));
}
