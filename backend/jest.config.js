module.exports = {
  ...require('../jest.base'),
  workerIdleMemoryLimit: '1GB',
  moduleNameMapper: {
    '^@electric-sql/pglite$': '<rootDir>/test/native/pglite.js',
    '^expo-server-sdk$': '<rootDir>/test/native/expo-server-sdk.js',
  },
};
