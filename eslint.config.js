import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

// Each layer may import only the layers after it.
const APP_LAYERS = [['app'], ['components'], ['hooks'], ['stores'], ['repositories'], ['adapters'], ['lib', 'theme']];
const SERVER_LAYERS = [['routes', 'realtime', 'admin', 'jobs'], ['services'], ['repositories'], ['lib'], ['adapters']];

const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

function createLayerZones(rootDirectory, layers) {
  const toPaths = (directories) => directories.flat().map((directory) => `${rootDirectory}/${directory}`);
  return layers.slice(1).map((layer, index) => ({ target: toPaths(layer), from: toPaths(layers.slice(0, index + 1)) }));
}

const IMPORT_ZONES = [
  ...createLayerZones('src', APP_LAYERS),
  ...createLayerZones('server/src', SERVER_LAYERS),
  { target: ['src', 'index.ts'], from: ['server', ...TOOLING_DIRECTORIES] },
  { target: 'server', from: ['src', ...TOOLING_DIRECTORIES] },
  { target: 'contract', from: ['src', 'server', ...TOOLING_DIRECTORIES] },
];

// Node and Chromium have all of these, so no test would notice them.
const BUILT_INS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'android/', 'ios/', '.data/', 'test-results/']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these three.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [
            { pattern: '@charmade/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.ts', '{contract,server,src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', '{contract,src,dev/phone,dev/fakes}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...BUILT_INS_MISSING_FROM_HERMES],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator', 'location', 'localStorage'],
    },
  },
]);
