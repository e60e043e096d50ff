import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export async function freePort() {
  const probe = createServer();
  await new Promise<void>((resolve) => probe.listen(0, '127.0.0.1', resolve));
  const { port } = probe.address() as { port: number };
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** Debian keeps the server's programs off PATH. */
function program(name: string) {
  const versions = '/usr/lib/postgresql';
  const newest = existsSync(versions) && readdirSync(versions).sort((a, b) => Number(b) - Number(a))[0];
  return newest ? join(versions, newest, 'bin', name) : name;
}

function runProgram(name: string, args: string[], cwd: string) {
  // PostgreSQL refuses to run as root.
  const asPostgres = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const [command, ...rest] = [...asPostgres, program(name), ...args];
  execFileSync(command!, rest, { cwd, stdio: 'pipe' });
}

/** A throw-away cluster on loopback. Without `durable`, it never waits for the disk. */
export async function startPostgres({ durable = false } = {}) {
  const dir = mkdtempSync(join(tmpdir(), 'tuning-postgres-'));
  chmodSync(dir, 0o777);
  const data = join(dir, 'data');
  const port = await freePort();
  const settings = `-p ${port} -k ${dir} -c listen_addresses=127.0.0.1 -c max_connections=200 -c fsync=${durable ? 'on' : 'off'}`;
  const control = (...args: string[]) =>
    runProgram('pg_ctl', ['-D', data, '-w', '-l', join(dir, 'log'), ...args], dir);
  runProgram(
    'initdb',
    ['-D', data, '-U', 'workshop', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'],
    dir,
  );
  control('-o', settings, 'start');
  return {
    url: `postgres://workshop@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => control('-m', 'immediate', '-o', settings, 'restart'),
    stop() {
      control('-m', 'immediate', 'stop');
      rmSync(dir, { recursive: true, force: true });
    },
  };
}

async function runStatement(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export const emptyPostgresDatabase = (url: string) =>
  runStatement(url, 'drop schema public cascade; create schema public');

/** The address of a new, empty database in the cluster. */
export async function createPostgresDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runStatement(clusterUrl, `create database ${name}`);
  return Object.assign(new URL(clusterUrl), { pathname: `/${name}` }).href;
}
