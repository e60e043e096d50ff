import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/test/**', '**/*.test.{ts,tsx}', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'app/ios', 'app/android', '.demo', 'data']),
  { files: ['app/**'], extends: [expo] },
  {
    // tsc and dependency-cruiser check imports, in a fraction of the time that these rules take.
    files: ['app/**'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.{js,cjs}', 'scripts/**/*.mjs'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  {
    files: tests.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
