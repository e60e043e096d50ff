import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export const BUILT_CLI = [process.execPath, join(import.meta.dirname, '../../../../dist/cli.js')];

/** For `expect.poll` and `vi.waitFor`: long enough for a busy machine. */
export const PATIENTLY = { timeout: 60_000, interval: 10 };

export function scratchDir() {
  const dir = mkdtempSync(join(tmpdir(), 'tuning-operation-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** Starts a program with only the settings given, and ends it with the test. */
export function startProgram(
  [command, ...args]: string[],
  env: Record<string, string | undefined> = {},
  cwd?: string,
) {
  const child = spawn(command!, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = new Promise<{ code: number | null; output: string }>((resolve, reject) =>
    child.on('error', reject).on('close', (code) => resolve({ code, output })),
  );
  function signal(name: NodeJS.Signals) {
    child.kill(name);
    return ended;
  }
  onTestFinished(async () => void (await signal('SIGKILL')));
  return { child, ended, signal, output: () => output };
}

/** Waits until a server has printed its address. */
export async function whenListening(program: ReturnType<typeof startProgram>) {
  const url = await new Promise<string>((resolve, reject) => {
    const look = () => {
      const found = /(?:"url":"|open at )(http:\/\/[\d.:]+)/.exec(program.output());
      if (!found) return;
      program.child.stdout.off('data', look);
      resolve(found[1]!);
    };
    program.child.stdout.on('data', look);
    program.ended.then(({ output }) => reject(new Error(`The server ended:\n${output}`)), reject);
  });
  return { ...program, url };
}
