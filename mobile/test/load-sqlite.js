const { readFileSync } = require('node:fs');

// The app reads its database as its modules load, so SQLite has to be ready before any test file.
module.exports = async () => {
  const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
  globalThis.sqlite = await require('sql.js')({ wasmBinary });
};
