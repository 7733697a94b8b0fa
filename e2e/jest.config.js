module.exports = {
  ...require('../jest.base'),
  testTimeout: 240_000,
  maxWorkers: 1,
  moduleNameMapper: { '^@fleet/backend/testing$': '<rootDir>/support/backend.js' },
};
