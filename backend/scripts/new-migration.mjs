// Writes the migration for the schema's uncommitted changes. Usage: npm run db:migration -- NAME
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { diffSchemas, readSchema, schemaDir } from './schema-diff.mjs';

const name = process.argv[2];
if (!/^[\w-]+$/.test(name ?? '')) throw new Error('Name the migration, such as add_ratings.');

const git = (...args) => execFileSync('git', args, { cwd: schemaDir, encoding: 'utf8' });
const committed = git('ls-tree', '--name-only', 'HEAD')
  .split('\n')
  .filter(Boolean)
  .map((path) => ({ path, content: git('show', `HEAD:./${path}`) }));

const sql = await diffSchemas(committed, readSchema());
const stamp = new Date().toISOString().replace(/\D/g, '').slice(0, 14);
const folder = join(schemaDir, '..', 'migrations', `${stamp}_${name}`);
mkdirSync(folder, { recursive: true });
writeFileSync(join(folder, 'migration.sql'), sql);
console.log(join(folder, 'migration.sql'));
