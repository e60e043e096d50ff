#!/usr/bin/env node
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../../../package.json';
import { reasonOf } from './failure';

const USAGE = `Usage: tuning-workshop COMMAND

  demo [--lan]   Run a sample workshop, with its data in ./.demo. --lan opens it to your network
  serve          Run the real server. Needs WORKSHOP_TZ, SMTP_URL and MAIL_FROM
  backup FILE    Save the database, the media and the secret, while the server runs
  restore FILE   Load a backup into an empty DATA_DIR (and an empty DATABASE_URL, if set)

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, WORKSHOP_TZ, STAFF_EMAILS,
SMTP_URL, MAIL_FROM, PUBLIC_URL, TRUST_PROXY, RATE_LIMIT_PER_MINUTE and LOG_LEVEL.
docs/deployment.md describes them.`;

/** This file runs as dist/cli.js, in a checkout and in the installed package alike. */
const webDir = join(import.meta.dirname, '../app/dist');

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean' },
      lan: { type: 'boolean', default: false },
    },
  });
  const [command, file, ...surplus] = positionals;
  const { env } = process;
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(version);
  if (command === 'demo' && !file) return (await import('./demo')).demo(env, webDir, values);
  if (command === 'serve' && !file && !values.lan) return (await import('./serve')).serve(env, webDir);
  if ((command === 'backup' || command === 'restore') && file && surplus.length === 0) {
    return (await import('./backups'))[command](env, file);
  }
  throw new Error(USAGE);
}

// A full disk or a closed pipe loses log lines, and must not stop the server.
process.stdout.on('error', () => undefined);

await run().catch((error: unknown) => {
  console.error(reasonOf(error));
  process.exit(1);
});
