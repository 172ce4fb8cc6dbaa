const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A layer imports only from the layers after it, and from its own. */
const LAYERS = [
  ['app'],
  ['components'],
  ['lib/runtime'],
  ['lib/shortcuts', 'lib/stores', 'lib/connection', 'lib/services'],
  ['lib/domain'],
  ['lib/protocol', 'constants'],
];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'e2e', 'benchmarks', 'scripts'];
const APP_FILES = ['*.tsx', '{app,components,constants,lib}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index).flat(), ...TOOLING_DIRECTORIES],
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  ...['RelativeTimeFormat', 'Segmenter', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '**/.expo'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 260],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['App.tsx', 'index.tsx'], from: TOOLING_DIRECTORIES }] },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Switch', 'Button', 'Alert'],
          message: 'Use components/ui, which follows the theme and the haptics setting.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes may lack it.' })),
      ],
      'no-restricted-globals': ['error', '__DEV__', 'crypto'],
    },
  },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
