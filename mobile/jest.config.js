const preset = require('jest-expo/jest-preset');

const ES_MODULES = ['uuid', '@bugsnag', '@shopify/flash-list', 'pitchy'];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/emptyStyles.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
  ),
};
