import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';
import { oneWayZones } from './scripts/folder-order.mjs';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', '**/testing.{ts,tsx}', 'e2e/**'];

const forbid = (files, ignores, group, message) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig([
  { ignores: ['dist', 'data', '.cache', 'test-results', '**/.expo', '**/generated', 'mobile/expo-env.d.ts'] },
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
      'import/internal-regex': '^@/',
      'import/external-module-folders': ['node_modules', 'core', 'sandbox'],
      'import/ignore': ['node_modules', 'generated'],
    },
    rules: {
      // The type checker does these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        { groups: ['builtin', 'external', 'internal', 'parent', 'sibling'], alphabetize: { order: 'asc' } },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { ...typescript.configs.recommended.at(-1).rules, '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{core,server,sandbox,scripts,bench,soak,e2e}/**', '*.{js,ts}'],
    languageOptions: { globals: { Buffer: 'readonly' } },
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },

  // Playwright reads a fixture's needs from its first parameter, so one that needs nothing takes {}.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },

  forbid(
    ['core/src/**'],
    [],
    ['@campus-market/*', 'node:*'],
    'Core does no I/O and imports no other workspace.',
  ),
  forbid(
    ['server/src/**'],
    ['server/src/cli/demo*.ts'],
    ['@campus-market/sandbox/*'],
    'Only the demo command knows the sandbox.',
  ),
  forbid(
    ['mobile/src/**'],
    [],
    ['@/app/*', '@campus-market/server/*'],
    'The app shares only core, and nothing imports a route.',
  ),
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWayZones,
            {
              target: ['features', 'parts', 'ui'].map((folder) => `mobile/src/${folder}`),
              from: ['mobile/src/platform/api.ts', 'mobile/src/platform/http.ts'],
              message: 'Components call queries, never HTTP.',
            },
            { target: 'server/src/*/**', from: 'server/src/!(platform)/**/feature.ts' },
          ],
        },
      ],
    },
  },
]);
