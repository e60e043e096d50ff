import { availableParallelism } from 'node:os';

const workers = Math.max(1, Math.floor(availableParallelism() / 2));

const jestCounts = (report) => ({
  passed: report.numPassedTests,
  failed: report.numTotalTests - report.numPassedTests,
});

const vitest = (...options) => ({
  command: (report) => [
    'vitest',
    'run',
    ...options,
    `--maxWorkers=${workers}`,
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${report}`,
  ],
  counts: jestCounts,
});

/**
 * In the order that they start: the longest chain first.
 * `after` must have ended, `needs` must have passed, and `tools` come from the system.
 * A step with `counts` writes a report to the file that its `command` is given; any other counts as one test.
 * A test that was skipped counts as failed.
 */
export const steps = [
  { name: 'web', command: () => ['node', 'scripts/build.mjs', 'web'] },
  // Two Expo exports in one checkout overwrite each other's generated styles.
  { name: 'phones', after: 'web', command: () => ['npm', 'run', 'build:phones', '--workspace', 'app'] },
  {
    name: 'browser',
    needs: 'web',
    // Where no Chromium is found or can be had from the system, the tests fetch Playwright's own.
    wishes: ['chromium'],
    command: () => ['playwright', 'test', '--reporter=list,json'],
    env: (report) => ({ PLAYWRIGHT_JSON_OUTPUT_FILE: report }),
    counts: ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky + stats.skipped,
    }),
  },
  { name: 'server', tools: ['postgresql', 'poppler-utils'], ...vitest() },
  {
    name: 'app',
    command: (report) => [
      'npm',
      'exec',
      '--workspace',
      'app',
      '--',
      'jest',
      `--maxWorkers=${workers}`,
      '--json',
      `--outputFile=${report}`,
    ],
    counts: jestCounts,
  },
  {
    name: 'operation',
    tools: ['postgresql'],
    ...vitest('--config=vitest.operation.config.ts', '--project=operation'),
  },
  { name: 'lint', command: () => ['eslint', '--max-warnings=0', '--cache', '.'] },
  { name: 'app-types', command: () => ['tsc', '--project', 'app'] },
  { name: 'server-types', command: () => ['tsc', '--project', '.'] },
  { name: 'imports', command: () => ['depcruise', 'app/src', 'app/App.tsx', 'core/src', 'server/src'] },
  { name: 'prebuild', command: () => ['tsx', 'app/scripts/check-prebuild.mts'] },
  { name: 'format', command: () => ['prettier', '--check', '--log-level=warn', '.'] },
];
