const os = require('node:os');

const nodeProject = {
  testEnvironment: 'node',
  transform: {'\\.ts$': '@swc/jest'},
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@admin/(.*)$': '<rootDir>/admin/$1',
    '^@campus$': '<rootDir>/campus.config.ts',
    '^@contract$': '<rootDir>/contract',
    '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  },
};

module.exports = {
  testTimeout: 60_000,
  // The emulators and Chromium need the other half of the cores.
  maxWorkers: Math.max(2, Math.floor(os.availableParallelism() / 2)),
  reporters: ['default', '<rootDir>/test/support/jest/TotalsReporter.js'],
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/__tests__/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/app/setUpJest.ts'],
      modulePathIgnorePatterns: ['<rootDir>/.cache/'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@gorhom))',
      ],
    },
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{admin,contract,dev,functions}/**/__tests__/*.test.ts',
      ],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/{admin,backend,rules}/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/jest/setUpEmulators.ts',
      globalTeardown: '<rootDir>/test/support/jest/tearDown.ts',
    },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/jest/setUpPreview.ts',
      globalTeardown: '<rootDir>/test/support/jest/tearDown.ts',
      setupFilesAfterEnv: ['<rootDir>/test/support/browser/setUpJest.ts'],
    },
  ],
};
