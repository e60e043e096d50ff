import { spawn } from 'node:child_process';
import { delimiter, join } from 'node:path';

export const root = join(import.meta.dirname, '../..');

/** Starts a program at the checkout's root, with the installed tools on its PATH. */
export function start([command, ...args], { env, ...options } = {}) {
  const PATH = [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  return spawn(command, args, {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

/** Settles when the program ends, and fails unless it ends well. */
export function finished(child) {
  return new Promise((resolve, reject) => {
    child.on('error', reject).on('close', (code, signal) => {
      if (code === 0) resolve();
      else reject(new Error(`\`${child.spawnargs.join(' ')}\` ended with ${signal ?? `status ${code}`}`));
    });
  });
}

export const run = (command, options) => finished(start(command, options));

/** Ends a script with the failure's message, since the failed program has already shown the details. */
export function exitWith(error) {
  console.error(error.message);
  process.exit(1);
}
