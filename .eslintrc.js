const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Only tests, e2e/ and bench/ import dev/.',
};
const NATIVE_IMPORTS = {
  group: ['**/services/native/**', './native/**'],
  message: 'Only index.js imports native adapters. Call useAdapters().',
};
const SERVER_IMPORTS = {
  group: ['**/server/**'],
  message: 'Move code that the server shares to domain/.',
};

const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const describeUpperLayers = group => ({
  group,
  message: 'A lower layer cannot import an upper one: docs/architecture.md.',
});

const APP_RESTRICTIONS = [DEV_IMPORTS, NATIVE_IMPORTS, SERVER_IMPORTS];

const HERMES_MESSAGE =
  'Hermes lacks this API, or its result differs from Node.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Intl', 'crypto', 'Buffer', 'Iterator', 'document', 'localStorage'].map(
      name => ({ name, message: HERMES_MESSAGE }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'toSorted',
      'groupBy',
      'fromAsync',
      'toLocaleString',
      'toLocaleDateString',
      'toLocaleTimeString',
    ].map(property => ({ property, message: HERMES_MESSAGE })),
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', '!.*.js'],
  rules: {
    curly: 'error',
    'no-console': 'error',
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
    'jest/expect-expect': 'error',
  },
  overrides: [
    {
      files: [
        '{server,dev,e2e,bench,scripts}/**',
        '**/__tests__/**',
        '*.config.js',
      ],
      env: { node: true },
    },
    {
      files: ['{dev,e2e,bench,scripts}/**', 'server/*.js'],
      rules: { 'no-console': 'off' },
    },
    { files: ['{dev/preview,e2e,bench}/**'], env: { browser: true } },
    {
      files: ['./index.js', 'App.js', '{src,domain}/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: HERMES_RULES,
    },
    restrictImports(['./index.js'], [DEV_IMPORTS, SERVER_IMPORTS]),
    restrictImports(['App.js', 'src/**'], APP_RESTRICTIONS),
    restrictImports(
      ['src/screens/**'],
      [...APP_RESTRICTIONS, describeUpperLayers(['**/navigation/**'])],
    ),
    restrictImports(
      ['src/{components,context,features,hooks,store,utils}/**'],
      [
        ...APP_RESTRICTIONS,
        describeUpperLayers(['**/navigation/**', '**/screens/**']),
      ],
    ),
    restrictImports(
      ['src/services/**'],
      [
        ...APP_RESTRICTIONS,
        describeUpperLayers([
          '**/navigation/**',
          '**/screens/**',
          '**/features/**',
        ]),
      ],
    ),
    restrictImports(['server/**'], [DEV_IMPORTS]),
    restrictImports(
      ['server/src/features/**'],
      [DEV_IMPORTS, describeUpperLayers(['*Routes.js'])],
    ),
    restrictImports(
      ['server/src/**/*Queries.js'],
      [
        DEV_IMPORTS,
        describeUpperLayers([
          './*.js',
          '../*/*.js',
          '!*Queries.js',
          '!../../*.js',
        ]),
      ],
    ),
    restrictImports(
      ['domain/**'],
      [
        DEV_IMPORTS,
        SERVER_IMPORTS,
        describeUpperLayers(['**/src/**', 'node:*', 'react*', 'pg']),
      ],
    ),
  ],
};
