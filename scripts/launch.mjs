// Builds what is out of date, then becomes the command line, so that signals reach the server itself.
import { buildAll } from './lib/build.mjs';
import { exitWith } from './lib/commands.mjs';

await buildAll().catch(exitWith);
await import('../dist/cli.js');
