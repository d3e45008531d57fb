import { readFileSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**', 'packages/test-support/**'];
const HERMES_FILES = ['apps/mobile/{src,dev}/**', 'packages/{contract,video-call}/src/**'];
const HERMES_MESSAGE = 'Hermes does not implement this, although Node does.';

const TABLE_TYPES_FILE = `${import.meta.dirname}/apps/server/src/database/tables.generated.ts`;
const WILDCARD_MESSAGE =
  'List the columns. A prepared statement with * fails after a migration adds a column.';

/** Returns a regular expression group that matches the SQL name of any table. */
function buildTableNamePattern() {
  const [, tableList] = readFileSync(TABLE_TYPES_FILE, 'utf8').split('export interface DB');
  const camelCaseNames = tableList.match(/\w+(?=:)/g).join('|');

  return `(${camelCaseNames.replace(/[A-Z]/g, '_$&').toLowerCase()})`;
}

const TABLE_NAME_PATTERN = buildTableNamePattern();
const SQL_WILDCARD_PATTERN = String.raw`returning\s+\*|\b${TABLE_NAME_PATTERN}\.\*|\*\s+from\s+${TABLE_NAME_PATTERN}\b`;

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.ts',
    'apps/mobile/{android,ios}',
    '.data',
    'test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name=fc]',
          message: 'fc.assert returns a promise; await it.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'apps/*/tsconfig.json', 'apps/mobile/plugins/tsconfig.json'],
      },
    },
    rules: {
      // A port's method is async without an await, so that a thrown error becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/server/src/**'],
    ignores: ['apps/server/src/database/migrations/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(selectAll|returningAll)$/]',
          message: WILDCARD_MESSAGE,
        },
        {
          selector: `TemplateElement[value.raw=/${SQL_WILDCARD_PATTERN}/]`,
          message: WILDCARD_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['apps/{mobile,call-page,console}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: HERMES_FILES,
    ignores: ['**/*.json'],
    rules: {
      // Metro evaluates a required JSON file on first use, which keeps a large one out of startup.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$'] }],
      'no-restricted-imports': [
        'error',
        {
          name: '@hookform/resolvers/zod',
          message: 'It bundles a second copy of react-hook-form. Use createSchemaResolver.',
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message: HERMES_MESSAGE },
        { name: 'Buffer', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatRange', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  {
    // Jest and dependency-cruiser load these files as CommonJS.
    files: ['apps/mobile/**/*.js', '**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { process: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
