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

/** What works on loopback and under mocks, and fails on a phone. */
const PHONE_TRAPS = {
  'Identifier[name="randomUUID"]': 'A browser on plain HTTP has none. Use newId from @/platform/new-id.',
  'JSXOpeningElement[name.name="FlashList"]': 'It can crash when it shrinks. Use RecyclingList from @/ui.',
  'JSXOpeningElement[name.name=/^(ScrollView|FlatList|SectionList)$/]:not(:has(JSXIdentifier[name="horizontal"], Identifier[name="DISMISS_KEYBOARD"]))':
    'Give a vertical list {...DISMISS_KEYBOARD} from @/ui/keyboards.',
};

export default defineConfig([
  { ignores: ['dist', 'data', '.cache', 'test-results', '**/.expo', '**/generated', 'mobile/expo-env.d.ts'] },
  // React's rules are the slowest, and only the app has React in it.
  expo.map((part) => (part.plugins?.react ? { ...part, files: ['mobile/**/*.{js,ts,tsx}'] } : part)),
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
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },

  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/src/platform/new-id.ts', 'mobile/src/ui/recycling-list.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...Object.entries(PHONE_TRAPS).map(([selector, message]) => ({ selector, message })),
      ],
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
