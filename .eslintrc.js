const fs = require('node:fs');
const path = require('node:path');

// Each layer of js/ may import only the layers after it.
const LAYERS = ['navigation', 'features', 'components', 'session', 'sync', 'api', 'storage', 'state', 'domain'];
// Each feature may import only the features after it, so features have no cycle.
const FEATURES = [
  'oversight',
  'dashboard',
  'signedLogs',
  'more',
  'stats',
  'recents',
  'account',
  'cases',
  'join',
  'emailAttending',
  'lock',
  'activity',
  'caseImport',
  'signOut',
  'attendings',
  'caseForm',
  'adminPrograms',
  'feedback',
  'privacy',
  'program',
  'signIn',
  'procedures',
  'notifications',
  'exports',
  'breakRoom',
  'announcements',
  'syncStatus',
];

const unlistedFeatures = fs
  .readdirSync(path.join(__dirname, 'js/features'), {withFileTypes: true})
  .filter((entry) => entry.isDirectory() && !FEATURES.includes(entry.name));
if (unlistedFeatures.length > 0) {
  throw new Error(`FEATURES in .eslintrc.js does not list js/features/${unlistedFeatures[0].name}`);
}

const TEST_FILES = ['**/*.test.js', 'testing/**/*.js'];

const NATIVE_ONLY_LIBRARIES = [
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-background-fetch',
  'react-native-biometrics',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-notify-kit',
  'react-native-share',
];

// Node and browsers have these APIs, so no test notices that Hermes or React Native lacks them.
const message = 'This API does not exist on the phone.';
const MISSING_GLOBALS = ['crypto', 'document', 'localStorage', 'navigator', 'structuredClone', 'TextDecoder', 'window'];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
];

/** Forbids each of `names`, the subdirectories of `directory`, to import an earlier one. */
const buildLayerZones = (directory, names) =>
  names.slice(1).map((name, index) => ({
    target: `${directory}/${name}`,
    from: names.slice(0, index + 1).map((earlierName) => `${directory}/${earlierName}`),
  }));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['dist', 'server', 'test-results', '*.d.ts'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    'import/order': ['error', {alphabetize: {order: 'asc', caseInsensitive: true}, 'newlines-between': 'never'}],
  },
  overrides: [
    {
      files: ['./index.js', './index.web.js', 'js/**/*.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...buildLayerZones('js', LAYERS),
              ...buildLayerZones('js/features', FEATURES),
              {target: LAYERS.map((layer) => `js/${layer}`), from: 'js/platform'},
              {target: '.', from: ['dev', 'testing']},
            ],
          },
        ],
      },
    },
    {
      files: ['js/**/*.js'],
      excludedFiles: ['js/platform/phone/**', ...TEST_FILES],
      rules: {'no-restricted-imports': ['error', {patterns: NATIVE_ONLY_LIBRARIES}]},
    },
    {
      files: ['js/**/*.js'],
      excludedFiles: ['js/platform/web/**', ...TEST_FILES],
      rules: {
        'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({name, message}))],
        'no-restricted-properties': ['error', ...MISSING_PROPERTIES.map((property) => ({...property, message}))],
      },
    },
    {files: ['js/platform/web/**/*.js', 'e2e/**/*.js', 'benchmarks/**/*.js'], env: {browser: true}},
    {files: TEST_FILES, env: {jest: true}},
    {files: ['**/*.js'], excludedFiles: ['js/**/!(*.test).js'], env: {node: true}},
  ],
};
