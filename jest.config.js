// Packages that ship ES modules, JSX or TypeScript and need a transform.
const ES_MODULE_PACKAGES = [
  '@exodus',
  '@marcbachmann',
  '@noble',
  '@scure',
  '@libpdf',
  'p-map',
  'p-retry',
  'dot-prop',
  'request-filtering-agent',
  'is-network-error',
  'jose',
];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
  'firebase',
  '@firebase',
];

function transformOnly(packageNames) {
  return [`node_modules/(?!(${packageNames.join('|')})/)`];
}

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.(tsx?|m?js)$': [
      '@swc/jest',
      { jsc: { transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  transformIgnorePatterns: transformOnly(ES_MODULE_PACKAGES),
  modulePathIgnorePatterns: [
    '<rootDir>/build',
    '<rootDir>/benchmarks/node_modules',
  ],
};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.(tsx?|m?js|jsx)$': 'babel-jest' },
  transformIgnorePatterns: transformOnly([
    ...ES_MODULE_PACKAGES,
    ...REACT_NATIVE_PACKAGES,
  ]),
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  setupFiles: ['<rootDir>/test/support/setUpReactNative.js'],
};

module.exports = {
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{domain,functions,studio,scripts,dev}/**/*.test.{ts,tsx}',
      ],
    },
    {
      ...reactNativeProject,
      displayName: 'app',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{integration,rules}/**/*.test.ts'],
    },
    {
      ...reactNativeProject,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.tsx'],
      setupFilesAfterEnv: [
        '<rootDir>/test/acceptance/support/setUpAcceptance.ts',
      ],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
  ],
};
