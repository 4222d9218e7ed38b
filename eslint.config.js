const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

// A layer imports only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'providers', 'lib'];
const LAYER_FILES = LAYERS.map((layer) => `${layer}/**`);
const PRODUCTION_FILES = ['index.js', 'App.js', 'services/**', ...LAYER_FILES];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: [...LAYERS, 'App.js'],
    from: 'services',
    message: 'Only entry points import services/. Call useServices().',
  },
  {
    target: 'services',
    from: LAYERS.filter((layer) => layer !== 'lib'),
    message: 'An adapter imports no layer except lib/.',
  },
  {
    target: [...LAYERS, 'services', 'App.js', 'index.js'],
    from: ['dev', 'test', 'benchmark'],
    message: 'Production code does not import development code.',
  },
];

const NATIVE_CAPABILITY_IMPORTS = {
  group: [
    'expo-*',
    '!expo-router',
    '!expo-image',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-blob-util',
    'react-native-pdf',
    'axios',
  ],
  message: 'Use this library through its adapter in services/.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo|rneui)',
  message: 'lib/ does not depend on React, React Native or Expo.',
};

const UNGUARDED_TEST_IMPORT = {
  group: ['@playwright/test'],
  importNames: ['test'],
  message: 'Use the test of support/browser.js, which fails on any outside request.',
};

const BARREL_IMPORTS = ['date-fns', 'lodash', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Metro does not tree-shake. Import the single function or icon set.',
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const ROUTER_PUSH = {
  object: 'router',
  property: 'push',
  message: 'A double tap would stack two screens. Use router.navigate.',
};

function restrictImports(patterns) {
  return { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '**/.expo', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'max-params': ['error', 4],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      ...restrictImports([]),
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'document', 'window'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ROUTER_PUSH],
    },
  },
  { files: LAYER_FILES, rules: restrictImports([NATIVE_CAPABILITY_IMPORTS]) },
  { files: ['lib/**'], rules: restrictImports([NATIVE_CAPABILITY_IMPORTS, FRAMEWORK_IMPORTS]) },
  { files: ['test/e2e/**'], rules: restrictImports([UNGUARDED_TEST_IMPORT]) },
  { ...i18next.configs['flat/recommended'], files: ['app/**', 'components/**'] },
  {
    files: ['**/*.config.js', 'plugins/**', 'test/**', 'benchmark/**', 'dev/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/screens/**', 'test/services/**', 'test/support/**', 'benchmark/screens/**'],
    languageOptions: { globals: globals.jest },
  },
]);
