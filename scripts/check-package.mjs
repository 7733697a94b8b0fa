// Installs the committed project outside the checkout, from its tarball and from git, and tries it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import testing from '@fleet/backend/testing';

const run = (cwd, program, ...args) =>
  execFileSync(program, args, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 1e8,
  });

async function check(source, findSpec) {
  const cwd = mkdtempSync(join(tmpdir(), 'fleet-install-'));
  writeFileSync(join(cwd, 'package.json'), '{}');
  run(cwd, 'npm', 'install', '--loglevel=error', findSpec(cwd));
  const fleet = join(cwd, 'node_modules/.bin/fleet');

  const roster = resolve('samples/cairo-office-30.csv');
  const site = ['--city', 'cairo', '--site', '30.0735,31.0175'];
  const plan = JSON.parse(run(cwd, fleet, 'plan', roster, ...site, '--seconds', '1', '--json'));
  assert.ok(plan.lines.length > 0);

  const port = await testing.findFreePort();
  const demo = new testing.Background([fleet, 'demo'], /is ready/, {
    cwd,
    env: { ...process.env, PORT: port },
  });
  await demo.start();
  try {
    for (const path of ['/api/health/ready', '/console/', '/app/']) {
      assert.equal((await fetch(`http://127.0.0.1:${port}${path}`)).status, 200, path);
    }
  } finally {
    await demo.stop();
  }
  rmSync(cwd, { recursive: true });
  console.log(`Installed from ${source}: the demo serves and a roster is planned.`);
}

await check('the tarball', (folder) => {
  const printed = run('.', 'npm', 'pack', '--silent', '--pack-destination', folder);
  return join(folder, printed.trim().split('\n').at(-1));
});
await check('git', () => `git+${pathToFileURL('.').href}`);
