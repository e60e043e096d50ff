// Makes sure that the system programs named are there, and the libraries too.
import { install } from './lib/build.mjs';
import { exitWith } from './lib/commands.mjs';
import { adviceFor, provideTools } from './lib/systemTools.mjs';

const [missing] = await Promise.all([provideTools(process.argv.slice(2)), install()]).catch(exitWith);
if (missing.length > 0) exitWith(new Error(missing.map(adviceFor).join('\n')));
