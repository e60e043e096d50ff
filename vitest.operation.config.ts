import { defineConfig } from 'vitest/config';

// Tests of the built command line in processes of its own. `stress` and `release` are run by hand.
const processes = {
  globalSetup: ['server/test/support/postgresSetup.ts', 'server/test/operation/support/buildSetup.ts'],
  isolate: false,
  // Removing an installed package takes a while.
  hookTimeout: 120_000,
};
const MINUTE_MS = 60_000;

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...processes,
          name: 'operation',
          include: ['server/test/operation/*.test.ts'],
          testTimeout: 3 * MINUTE_MS,
        },
      },
      {
        test: {
          ...processes,
          name: 'stress',
          include: ['server/test/operation/{durability,severalProcesses}.test.ts'],
          env: { STRESS: 'true' },
          testTimeout: 10 * MINUTE_MS,
        },
      },
      {
        test: {
          ...processes,
          name: 'release',
          include: ['server/test/release/*.test.ts'],
          testTimeout: 30 * MINUTE_MS,
        },
      },
    ],
  },
});
