import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const DEV_AND_TEST_IMPORTS = {
  regex: '^(@nightpin|\\.\\.?)(/.*)?/(dev|test|bench)(/|$)',
  message: 'Source must not import from dev/, test/ or bench/.',
};

// Side effects, Node modules, packages, relative paths, then style sheets.
const IMPORT_ORDER = ['^\\u0000', '^node:', '^@?\\w', '^\\.', '^.+\\.css$'];

function restrictImports(files, forbiddenWorkspaces) {
  const workspaces = {
    regex: `^@nightpin/(${forbiddenWorkspaces.join('|')})(/|$)|/(apps|servers|packages)/`,
    message: 'Imports point one way: the apps and the server import core.',
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_IMPORTS, workspaces] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/dist-test-*',
    '**/build',
    '**/.data',
    '**/.expo',
    '**/test-results',
    '**/playwright-report',
    'apps/mobile/{android,ios}',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'simple-import-sort/imports': ['error', { groups: [IMPORT_ORDER] }],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['apps/mobile/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['apps/*/src/**', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['packages/core/src/**'], ['api', 'shared', 'web', 'mobile']),
  restrictImports(['servers/api/src/**'], ['shared', 'web', 'mobile']),
  restrictImports(['apps/*/src/**', 'apps/mobile/index.ts'], ['api', 'web', 'mobile']),
);
