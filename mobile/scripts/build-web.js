const { copyFileSync } = require('node:fs');
const path = require('node:path');
const { expo, root } = require('./expo');

expo('export', '--platform', 'web', '--output-dir', 'dist');

// MapLibre starts its worker from a file of its own, which Metro does not bundle.
const worker = 'maplibre-gl-worker.mjs';
copyFileSync(require.resolve(`maplibre-gl/dist/${worker}`), path.join(root, 'dist', worker));
console.error('Built the web app in mobile/dist.');
