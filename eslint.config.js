import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const server = 'apps/server/src';
const app = 'apps/mobile/src';
const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/app/**'];
const features = (...names) => names.map((name) => `features/${name}`);

const serverFloors = [
  ['cli'],
  ['demo'],
  ['server.ts'],
  features('console', 'deletion', 'preferences', 'provider-sign-in'),
  features('reviews', 'community'),
  features('media', 'chat', 'payments'),
  features('dispatch', 'alerts'),
  features('technicians', 'household'),
  features('accounts', 'places', 'support-items', 'service'),
  ['providers', 'platform'],
];
const appFloors = ['app', 'components', 'hooks', 'services', 'api', 'stores', 'lib'].map((name) => [
  name,
]);

/** A floor may import from those below it, never from those above. */
const downwardsOnly = (root, floors) =>
  floors.slice(1).map((floor, index) => ({
    target: floor.map((name) => `${root}/${name}`),
    from: floors.slice(0, index + 1).flatMap((above) => above.map((name) => `${root}/${name}`)),
    message: 'Imports run one way; see docs/architecture.md.',
  }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', '**/*-env.d.ts']),
  js.configs.recommended,
  { files: ['apps/mobile/**'], extends: [expo] },
  { ignores: ['apps/mobile/**'], plugins: { import: importPlugin } },
  typescript.configs.strict,
  {
    plugins: { 'import-sort': importSort },
    languageOptions: { globals: globals.node },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'apps/*/tsconfig.json' } },
    },
    rules: {
      'import-sort/imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript already checks these, and they are the slowest rules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-params': ['error', 4],
    },
  },
  {
    files: [`${server}/**`, `${app}/**`, 'packages/**'],
    ignores: tests,
    rules: {
      'max-lines': ['error', 300],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...downwardsOnly(server, serverFloors), ...downwardsOnly(app, appFloors)],
        },
      ],
    },
  },
  {
    files: [`${app}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/NAME.',
          allowTypeImports: true,
        },
        { name: 'date-fns', message: 'Import date-fns/NAME.' },
        { name: '@shopify/flash-list', message: 'Use LongList.', allowTypeImports: true },
      ],
    },
  },
  { files: [`${app}/components/ui/long-list.tsx`], rules: { 'no-restricted-imports': 'off' } },
  {
    files: [...tests, 'apps/mobile/**/*.js'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
