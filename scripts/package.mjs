// Gathers the built product in release/, which is all that the npm package holds. npm runs this
// before it packs, and when it installs from git.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';

const libraries = ['contracts', 'city', 'planner'];
const dependenciesOf = (folder) =>
  JSON.parse(readFileSync(`${folder}/package.json`, 'utf8')).dependencies;

// An installed package has no workspaces, so the root has to list what the server needs.
const unlisted = ['backend', ...libraries.map((name) => `packages/${name}`)]
  .flatMap((folder) => Object.entries(dependenciesOf(folder)))
  .filter(([name, range]) => !name.startsWith('@fleet/') && dependenciesOf('.')[name] !== range);
if (unlisted.length) {
  throw new Error(
    `Add to the root's dependencies: ${JSON.stringify(Object.fromEntries(unlisted))}`,
  );
}

const steps = existsSync('node_modules') ? ['server', 'console', 'app'] : [];
execFileSync(process.execPath, ['scripts/build.mjs', ...steps], { stdio: 'inherit' });

const filter = (path) => !/\.(map|d\.ts|tsbuildinfo)$|[\\/]testing$/.test(path);
rmSync('release', { recursive: true, force: true });
for (const path of ['backend/dist', 'backend/prisma/migrations', 'admin/dist', 'mobile/dist']) {
  cpSync(path, `release/${path}`, { recursive: true, filter });
}
for (const name of libraries) {
  for (const path of ['package.json', 'dist']) {
    cpSync(`packages/${name}/${path}`, `release/node_modules/@fleet/${name}/${path}`, {
      recursive: true,
      filter,
    });
  }
}
