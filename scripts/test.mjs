// Every check and test, side by side. `npm test -- lint server` runs only the steps named.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { install } from './lib/build.mjs';
import { exitWith, finished, start } from './lib/commands.mjs';
import { adviceFor, provideTools } from './lib/systemTools.mjs';
import { steps } from './lib/testSteps.mjs';

/** Most steps run a worker or two of their own. */
const AT_ONCE = Math.max(2, Math.ceil(availableParallelism() * 0.6));

function choose(names) {
  if (names.length === 0) return steps;
  const unknown = names.find((name) => !steps.some((step) => step.name === name));
  if (unknown)
    throw new Error(`There is no step "${unknown}". The steps: ${steps.map(({ name }) => name).join(', ')}`);
  const named = steps.filter(({ name }) => names.includes(name));
  return steps.filter((step) => named.includes(step) || named.some(({ needs }) => needs === step.name));
}

async function runStep({ command, env, counts }, report) {
  const child = start(command(report), { env: env?.(report), stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const failure = await finished(child).catch((error) => error);
  const reported = counts && existsSync(report) && counts(JSON.parse(readFileSync(report, 'utf8')));
  const { passed, failed } = reported || { passed: failure || counts ? 0 : 1, failed: 0 };
  return {
    passed,
    failed: Math.max(failed, failure || passed === 0 ? 1 : 0),
    output: `${output}${failure?.message ?? ''}`,
  };
}

async function runAll(chosen, missingTools, reports) {
  const results = new Map();
  const running = new Map();
  const hasEnded = (name) => results.has(name) || !chosen.some((step) => step.name === name);
  const canStart = ({ name, needs, after }) =>
    !results.has(name) && !running.has(name) && hasEnded(needs) && hasEnded(after);

  async function attempt(step) {
    const began = Date.now();
    const missing = step.tools?.find((tool) => missingTools.includes(tool));
    const obstacle = missing
      ? adviceFor(missing)
      : results.get(step.needs)?.failed && `It needs "${step.needs}".`;
    const result = await (obstacle
      ? { passed: 0, failed: 1, output: obstacle }
      : runStep(step, join(reports, step.name)));
    const took = `${Math.round((Date.now() - began) / 1000)} s`;
    if (result.failed) console.log(`\n${result.output.trim()}\n`);
    console.log(
      `${result.failed ? 'FAILED' : 'ok    '} ${step.name.padEnd(13)} ${String(result.passed).padStart(5)} passed in ${took}`,
    );
    results.set(step.name, result);
    running.delete(step.name);
  }

  while (results.size < chosen.length) {
    for (const step of chosen.filter(canStart).slice(0, AT_ONCE - running.size))
      running.set(step.name, attempt(step));
    await Promise.race(running.values());
  }
  return results;
}

async function main() {
  const chosen = choose(process.argv.slice(2));
  const wanted = chosen.flatMap(({ tools = [], wishes = [] }) => [...tools, ...wishes]);
  const [missingTools] = await Promise.all([provideTools(wanted), install()]);
  console.log(`Running ${chosen.map(({ name }) => name).join(', ')}. A step shows its output if it fails.`);
  const reports = mkdtempSync(join(tmpdir(), 'tuning-reports-'));
  const results = [...(await runAll(chosen, missingTools, reports))];
  rmSync(reports, { recursive: true });

  const failures = results.filter(([, { failed }]) => failed > 0).map(([name]) => name);
  if (failures.length > 0) console.log(`\nTo run the failed steps again: npm test -- ${failures.join(' ')}`);
  const total = (outcome) => results.reduce((sum, [, result]) => sum + result[outcome], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = failures.length > 0 ? 1 : 0;
}

await main().catch(exitWith);
