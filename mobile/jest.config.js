const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...others] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testRegex: '\\.spec\\.tsx?$',
  testTimeout: 120_000,
  setupFiles: ['./test/load-sqlite.js'],
  setupFilesAfterEnv: ['./test/setup.js'],
  moduleNameMapper: { '^@fleet/contracts$': '<rootDir>/../packages/contracts/src' },
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(@shopify/flash-list|i18n-js|make-plural|'),
    ...others,
  ],
};
