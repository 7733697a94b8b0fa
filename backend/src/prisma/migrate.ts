import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Umzug } from 'umzug';
import { installRoot } from '../common/install-root';

export interface SqlSession {
  exec(sql: string): Promise<unknown>;
  query(sql: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
}

const migrationsDir = join(installRoot, 'backend/prisma/migrations');

/** Applies the pending migrations, each whole or not at all, while other servers wait. */
export async function migrate(session: SqlSession): Promise<void> {
  const names = readdirSync(migrationsDir).sort();
  const umzug = new Umzug({
    logger: undefined,
    migrations: names.map((name) => ({
      name,
      // The transaction ends in `logMigration`, so a migration and its record commit together.
      up: () =>
        session.exec(`BEGIN; ${readFileSync(join(migrationsDir, name, 'migration.sql'), 'utf8')}`),
    })),
    storage: {
      async executed() {
        const { rows } = await session.query('SELECT name FROM "_Migration"');
        const applied = (rows as { name: string }[]).map(({ name }) => name);
        const unknown = applied.find((name) => !names.includes(name));
        if (unknown)
          throw new Error(`The database is from a newer version (migration ${unknown}).`);
        return applied;
      },
      async logMigration({ name }) {
        await session.query('INSERT INTO "_Migration" (name) VALUES ($1)', [name]);
        await session.exec('COMMIT');
      },
      unlogMigration: () => Promise.reject(new Error('Migrations are never undone.')),
    },
  });

  await session.exec(`SELECT pg_advisory_lock(hashtext('migrations'))`);
  try {
    await session.exec('CREATE TABLE IF NOT EXISTS "_Migration" (name TEXT PRIMARY KEY)');
    await umzug.up();
  } catch (error) {
    await session.exec('ROLLBACK');
    throw error;
  } finally {
    await session.exec(`SELECT pg_advisory_unlock(hashtext('migrations'))`);
  }
}
