import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './commands.mjs';

const NOT_SOURCE = /^(node_modules|dist|ios|android|test|\.expo)$|\.test\.tsx?$/;

export function filesUnder(path, leftOut = NOT_SOURCE) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  const names = readdirSync(join(root, path)).filter((name) => !leftOut?.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name), leftOut));
}

/**
 * Runs `make`, unless `output` was last made from these very sources. The stamp lies in the output
 * folder, so it goes whenever anything else clears or remakes that folder.
 */
export async function whenChanged({ output, sources, salt = '' }, make) {
  const hash = createHash('sha256').update(salt);
  for (const file of sources.flatMap((path) => filesUnder(path)))
    hash.update(file).update(readFileSync(join(root, file)));
  const fingerprint = hash.digest('hex');
  const stamp = join(root, output, '.made-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, fingerprint);
}
