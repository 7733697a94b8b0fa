// The built backend, loaded by Node itself: Jest's sandbox cannot run some of its packages.
module.exports = process.getBuiltinModule('node:module').createRequire(__filename)(
  '@fleet/backend/testing',
);
