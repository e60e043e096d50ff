import { defineConfig } from 'vitest/config';

const api = { include: ['server/test/*.test.ts'], testTimeout: 60_000, isolate: false };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/*.test.ts'], isolate: false } },
      { test: { name: 'sqlite', ...api } },
      { test: { name: 'postgres', ...api, globalSetup: 'server/test/support/postgresSetup.ts' } },
    ],
  },
});
