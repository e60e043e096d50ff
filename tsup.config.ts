import { defineConfig } from 'tsup';

// The root package's dependencies stay outside the bundle, and each `import()` stays a chunk of its own.
export default defineConfig({
  entry: { cli: 'server/src/cli/main.ts' },
  format: 'esm',
  target: 'node20',
  removeNodeProtocol: false,
  clean: true,
});
