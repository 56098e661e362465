import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const DEVELOPMENT_MODULES = ['**/dev/**', '**/test/**', '**/bench/**'];
const APP_MODULES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@basswood/expo', '@basswood/expo/*'];
const SERVER_MODULES = ['@basswood/server', '@basswood/server/*'];
const NODE_MODULES = ['node:*', '@basswood/db'];
const THREE_MODULES = ['three', 'three/*', 'three-*'];
const SYNC_MODULES = ['@basswood/sync', '@basswood/sync/*'];
const FORMATS_MODULES = ['@basswood/formats', '@basswood/formats/*'];
const PLATFORM_MODULES = [...APP_MODULES, ...SERVER_MODULES, ...NODE_MODULES];

function restrictImports(directory, forbiddenModules, typeOnlyModules = []) {
  const message = `${directory} may not import this module; see docs/architecture.md.`;
  const patterns = [{ group: [...DEVELOPMENT_MODULES, ...forbiddenModules], message }];
  if (typeOnlyModules.length > 0) patterns.push({ group: typeOnlyModules, message, allowTypeImports: true });
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'packages/expo/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    // The type checker reports the same errors in a fraction of the time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  // Playwright requires a fixture's first parameter to be an object pattern.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['packages/**/*.{ts,tsx}', 'plugins/**/*.ts', 'scripts/**/*.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports('packages/shared/core', [
    ...PLATFORM_MODULES,
    ...THREE_MODULES,
    ...SYNC_MODULES,
    ...FORMATS_MODULES,
  ]),
  restrictImports('packages/shared/sync', [...PLATFORM_MODULES, ...THREE_MODULES, ...FORMATS_MODULES]),
  restrictImports('packages/shared/formats', [...PLATFORM_MODULES, ...SYNC_MODULES]),
  restrictImports('packages/db', [...APP_MODULES, ...SERVER_MODULES, ...SYNC_MODULES, ...FORMATS_MODULES]),
  restrictImports('packages/server', APP_MODULES),
  restrictImports('packages/expo/src', NODE_MODULES, SERVER_MODULES),
  restrictImports('packages/expo/src/three', [...NODE_MODULES, ...SERVER_MODULES, 'react', 'react-native']),
  {
    files: ['packages/shared/{core,sync}/**/*.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'process',
        'Buffer',
        'fetch',
        'crypto',
        'performance',
        'setTimeout',
        'setInterval',
        'WebAssembly',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pure packages receive their clock as a parameter.' },
        { object: 'Math', property: 'random', message: 'Pure packages receive randomness as a parameter.' },
      ],
    },
  },
  {
    files: ['packages/expo/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: 'NativeWind drops a function-valued style on iOS and Android.',
        },
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}\\b/]',
          message: 'Use a color from @basswood/config/tokens.',
        },
      ],
    },
  },
]);
