/** Shared by the Node workspaces. Tests are transpiled only; `npm run typecheck` covers the source. */
const tsconfig = {
  target: 'ES2023',
  module: 'commonjs',
  allowJs: true,
  isolatedModules: true,
  esModuleInterop: true,
  experimentalDecorators: true,
  emitDecoratorMetadata: true,
  useDefineForClassFields: false,
};

/** Jest cannot `require` an ES module as Node does, so these are transpiled too. */
const esModules = ['flatbush', 'flatqueue', 'geojson-vt', 'iconv-lite'];

module.exports = {
  testEnvironment: 'node',
  testRegex: '[.-]spec\\.ts$',
  testPathIgnorePatterns: ['/node_modules/', '/dist/'],
  testTimeout: 60_000,
  transform: {
    [`\\.ts$|/node_modules/(${esModules.join('|')})/.+\\.js$`]: ['ts-jest', { tsconfig }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')})/)`],
};
