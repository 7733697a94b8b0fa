const { copyFileSync, readFileSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { version } = require('maplibre-gl/package.json');
const { expo, root } = require('./expo');

const dist = path.join(root, 'dist');

expo('export', '--platform', 'web', '--output-dir', 'dist');

// MapLibre starts its worker from a file of its own, which Metro does not bundle. Under `_expo` and
// with its version in the name, browsers keep it for good.
copyFileSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  path.join(dist, `_expo/maplibre-worker-${version}.mjs`),
);

// The first screen waits for its fonts, which otherwise start to load only once the script has run.
const preloads = readdirSync(dist, { recursive: true })
  .filter((file) => /Cairo_.*\.ttf$/.test(file))
  .map((file) => `/app/${file.replaceAll(path.sep, '/')}`)
  .map((href) => `<link rel="preload" href="${href}" as="font" crossorigin>`);
const page = path.join(dist, 'index.html');
writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${preloads.join('')}</head>`));

console.error('Built the web app in mobile/dist.');
