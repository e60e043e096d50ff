import { execFileSync } from 'node:child_process';

/** These tests run the built command line, as an owner would. */
export default function setup() {
  execFileSync(process.execPath, ['scripts/build.mjs', 'server'], { stdio: 'inherit' });
}
