import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { adoptEmbedded } from '../src/prisma/connection';
import { migrate } from '../src/prisma/migrate';

const schemaAsSql = `
  import { diffSchemas, readSchema } from './scripts/schema-diff.mjs';
  console.log(await diffSchemas([], readSchema()));`;

async function describeDatabase(database) {
  const list = async (sql) =>
    (await database.query(sql)).rows.map((row) => Object.values(row).join(' ')).sort();
  return {
    columns: await list(`SELECT table_name, column_name, udt_name, is_nullable, column_default
      FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> '_Migration'`),
    enums: await list('SELECT enumtypid::regtype::text, enumlabel FROM pg_enum'),
    indexes: await list(`SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'`),
  };
}

let migrated: PGlite;

beforeAll(async () => {
  migrated = await PGlite.create();
  await migrate(migrated);
});
afterAll(() => migrated.close());

it('builds the database that the schema describes', async () => {
  const declared = await PGlite.create();
  const options = { cwd: join(__dirname, '..'), encoding: 'utf8' as const };
  await declared.exec(
    execFileSync(process.execPath, ['--input-type=module', '-e', schemaAsSql], options),
  );
  const [wanted, actual] = [await describeDatabase(declared), await describeDatabase(migrated)];
  await declared.close();

  expect(actual.columns).toEqual(wanted.columns);
  expect(actual.enums).toEqual(wanted.enums);
  // Migrations also hold the partial indexes that Prisma's schema cannot express.
  expect(wanted.indexes.filter((index) => !actual.indexes.includes(index))).toEqual([]);
});

it('changes nothing when run again, and refuses a database from a newer version', async () => {
  const before = await describeDatabase(migrated);
  await migrate(migrated);
  expect(await describeDatabase(migrated)).toEqual(before);

  await migrated.exec(`INSERT INTO "_Migration" VALUES ('99990101000000_future')`);
  await expect(migrate(migrated)).rejects.toThrow('newer version');
});

it('lets a running transaction finish before the embedded database closes', async () => {
  const database = await PGlite.create();
  const connection = await adoptEmbedded(database);
  const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  const running = database.transaction((tx) => pause(200).then(() => tx.query('SELECT 1 AS one')));
  await pause(20);
  await connection.close();
  expect((await running).rows).toEqual([{ one: 1 }]);
});
