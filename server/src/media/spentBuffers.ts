import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const SWEEP_EVERY_BYTES = 5 * 1024 * 1024;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc') as NodeJS.GCFunction;

let unswept = 0;

/**
 * Call it for each chunk of a large file that has passed through memory.
 * Copying a video makes few objects but big ones, so V8 by itself lets about 100 MB of spent buffers pile up.
 */
export function noteSpentBuffer({ length }: Uint8Array): void {
  unswept += length;
  if (unswept < SWEEP_EVERY_BYTES) return;
  unswept = 0;
  collectGarbage();
}
