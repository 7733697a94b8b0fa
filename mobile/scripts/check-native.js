const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');
const stated = require('../permissions.json');
const { expo, root } = require('./expo');

const shortName = (permission) => permission.replace('android.permission.', '');

/** Android merges each library's own manifest into the app's when it builds. */
function listLibraryPermissions(library) {
  const manifest = require.resolve
    .paths(library)
    .map((folder) => path.join(folder, library, 'android/src/main/AndroidManifest.xml'))
    .find(existsSync);
  const xml = manifest ? readFileSync(manifest, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g)].map((m) => m[1]);
}

function listAndroidPermissions({ manifest }) {
  const entries = manifest['uses-permission'].map((entry) => entry.$);
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove');
  const asked = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...Object.keys(dependencies).flatMap(listLibraryPermissions),
  ]);
  removed.forEach((entry) => asked.delete(entry['android:name']));
  return [...asked].map(shortName).sort();
}

const { android, ios } = JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal
  .modResults;

assert.deepEqual(
  {
    android: listAndroidPermissions(android.manifest),
    ios: Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    iosBackgroundModes: [...ios.infoPlist.UIBackgroundModes].sort(),
  },
  stated,
);
console.error('The app asks for the permissions in permissions.json, and no others.');

const platforms = ['--platform', 'ios', '--platform', 'android'];
expo('export', ...platforms, '--no-bytecode', '--output-dir', path.join(root, '.expo/native'));
console.error('The iOS and Android bundles export.');
