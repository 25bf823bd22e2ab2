const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import dev/ or test/.',
};
const FIREBASE_IMPORTS = {
  group: [
    'firebase',
    'firebase/*',
    'firebase-admin',
    'firebase-admin/*',
    'axios',
  ],
  message: 'Only src/services and functions/ may call Firebase or HTTP.',
};
const SERVICE_IMPORTS = {
  group: ['**/services/**'],
  message: 'Screens and components use stores and hooks, not services.',
};
const PLATFORM_IMPORTS = {
  group: ['react', 'react-*', 'node:*', 'firebase-functions'],
  message: 'domain must not import React, Firebase or Node modules.',
};
const WORKFLOW_SCREEN_IMPORTS = {
  group: ['**/workflow/**'],
  message: 'The citizen bundle must not contain a workflow screen.',
};
const CITIZEN_SCREEN_IMPORTS = {
  group: ['**/citizen/**'],
  message: 'The workflow bundle must not contain a citizen screen.',
};
const SCREEN_PATTERNS = [FIREBASE_IMPORTS, SERVICE_IMPORTS];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TOOLING_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/'],
  rules: {
    // `void promise` marks a promise that reports its own failure.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      // A table's cell renderers are called as functions, never mounted as components.
      files: ['studio/**'],
      rules: {
        'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    restrictImports(
      ['index.*.js', 'functions/**', 'studio/**', 'src/services/**'],
      [],
    ),
    restrictImports(['domain/**'], [FIREBASE_IMPORTS, PLATFORM_IMPORTS]),
    restrictImports(
      ['src/{app,device,hooks,i18n,navigation,stores,theme}/**'],
      [FIREBASE_IMPORTS],
    ),
    restrictImports(
      ['src/components/**', 'src/screens/shared/**'],
      [...SCREEN_PATTERNS, CITIZEN_SCREEN_IMPORTS, WORKFLOW_SCREEN_IMPORTS],
    ),
    restrictImports(
      ['src/screens/citizen/**'],
      [...SCREEN_PATTERNS, WORKFLOW_SCREEN_IMPORTS],
    ),
    restrictImports(
      ['src/screens/workflow/**'],
      [...SCREEN_PATTERNS, CITIZEN_SCREEN_IMPORTS],
    ),
  ],
};
