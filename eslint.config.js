const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const APP_SOURCE = ['mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'];
const SERVER_SOURCE = ['contract/**/*.ts', 'server/**/*.ts', 'dev/server/**/*.ts'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/.cache/', '**/test-results/']),
  {
    files: [...APP_SOURCE, 'test/**/*.tsx', '**/*.js'],
    extends: [expo],
    // The type check and the import rules already resolve every import, and much faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'default',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: APP_SOURCE, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: [...APP_SOURCE, 'contract/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import by subpath: Metro bundles all that an index exports.',
        },
      ],
    },
  },
  {
    // Node and Chromium have these, so no test would fail on them. A phone's runtime does not.
    files: [...APP_SOURCE, 'contract/**/*.ts'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'crypto',
          'document',
          'history',
          'indexedDB',
          'Intl',
          'localStorage',
          'location',
          'navigator',
          'window',
        ].map((name) => ({ name, message: 'It is missing or incomplete on Hermes.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...['fromAsync', 'groupBy', 'throwIfAborted', 'toSorted'].map((property) => ({
          property,
          message: 'It is missing on Hermes.',
        })),
      ],
    },
  },
  { files: [...SERVER_SOURCE, 'test/**/*.ts'], extends: [typescript.configs.recommended] },
  {
    // A query that nobody awaits runs outside its transaction, or never.
    files: SERVER_SOURCE,
    languageOptions: { parserOptions: { project: './dev/server/tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-floating-promises': ['error', { checkThenables: true }],
      '@typescript-eslint/await-thenable': 'error',
    },
  },
]);
