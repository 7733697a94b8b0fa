// The SQL between two Prisma schemas, from the WebAssembly build of Prisma's schema engine.
import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { bindMigrationAwareSqlAdapterFactory } from '@prisma/driver-adapter-utils';
import * as bindings from '@prisma/schema-engine-wasm/schema_engine_bg';
import { PrismaPGlite } from 'pglite-prisma-adapter';

export const schemaDir = fileURLToPath(new URL('../prisma/schema', import.meta.url));

export function readSchema() {
  return readdirSync(schemaDir).map((path) => ({
    path,
    content: readFileSync(join(schemaDir, path), 'utf8'),
  }));
}

/** Each side is a list of `{ path, content }`; an empty list is an empty database. */
export async function diffSchemas(fromFiles, toFiles) {
  const entry = createRequire(import.meta.url).resolve('@prisma/schema-engine-wasm');
  const wasm = readFileSync(join(dirname(entry), 'schema_engine_bg.wasm'));
  const { instance } = await WebAssembly.instantiate(wasm, { './schema_engine_bg.js': bindings });
  bindings.__wbg_set_wasm(instance.exports);
  instance.exports.__wbindgen_start();

  const database = new PGlite();
  const engine = await bindings.SchemaEngine.new(
    { datamodels: toFiles.map(({ path, content }) => [path, content]) },
    () => {},
    bindMigrationAwareSqlAdapterFactory(new PrismaPGlite(database)),
  );
  const side = (files) => (files.length ? { tag: 'schemaDatamodel', files } : { tag: 'empty' });
  const { stdout } = await engine.diff({
    from: side(fromFiles),
    to: side(toFiles),
    script: true,
    exitCode: null,
    filters: { externalTables: [], externalEnums: [] },
  });
  await database.close();
  return stdout;
}
