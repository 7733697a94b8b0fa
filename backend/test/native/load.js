// Loads a package with Node's own `require`, for those that Jest's sandbox cannot run.
module.exports = process.getBuiltinModule('node:module').createRequire(__filename);
