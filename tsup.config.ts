import { defineConfig } from 'tsup';

// Each `import()` stays a chunk of its own, and the root package's dependencies stay outside the bundle.
export default defineConfig({
  entry: { cli: 'server/src/cli/main.ts' },
  format: 'esm',
  target: 'node20',
  removeNodeProtocol: false,
  clean: true,
  // Except these, which are hundreds of small modules that would otherwise be found and read at every start.
  noExternal: [/^(kysely|zod|uuid|jose|fastify-type-provider-zod)(\/|$)/],
  // CommonJS code in the bundle still requires Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
