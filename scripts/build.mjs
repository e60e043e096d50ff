// Installs and builds what is missing or out of date: `server`, `web`, or by default both.
import { buildServer, buildWebApp, install } from './lib/build.mjs';
import { exitWith } from './lib/commands.mjs';

const [part] = process.argv.slice(2);

try {
  await install();
  if (part !== 'web') await buildServer();
  if (part !== 'server') await buildWebApp();
} catch (error) {
  exitWith(error);
}
