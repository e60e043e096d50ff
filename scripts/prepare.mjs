// npm runs this before it packs the package or installs it from git, and both need the build.
// It also runs it after a plain install in the checkout, which does not.
import { realpathSync } from 'node:fs';
import { buildAll } from './lib/build.mjs';
import { exitWith, root } from './lib/commands.mjs';

const { npm_command: command, npm_config_local_prefix: project = root } = process.env;
const isOwnInstall = !['pack', 'publish'].includes(command) && realpathSync(project) === root;

if (!isOwnInstall) await buildAll().catch(exitWith);
