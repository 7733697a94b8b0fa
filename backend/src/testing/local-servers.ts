import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { Background, findFreePort } from './processes';

const debianPostgres = '/usr/lib/postgresql';

/** Looks on PATH, and where Debian keeps PostgreSQL's programs. */
export function findProgram(name: string): string | undefined {
  const versions = existsSync(debianPostgres) ? readdirSync(debianPostgres) : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(debianPostgres, version, 'bin')),
  ];
  return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}

function getProgram(name: string): string {
  const path = findProgram(name);
  if (!path) throw new Error(`This needs ${name}, which is not installed.`);
  return path;
}

export interface LocalServer {
  url: string;
  process: Background;
  /** Stops it and deletes its data. */
  close(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
function findUnprivilegedOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A new, empty PostgreSQL server on loopback. Stop its process with SIGINT. */
export async function startPostgres(): Promise<LocalServer> {
  const [cwd, port] = [mkdtempSync(join(tmpdir(), 'fleet-postgres-')), await findFreePort()];
  const owner = findUnprivilegedOwner();
  if (owner) chownSync(cwd, owner.uid, owner.gid);
  const options = { cwd, ...owner, env: { LC_ALL: 'C' } };
  execFileSync(
    getProgram('initdb'),
    ['-D', cwd, '-U', 'fleet', '-A', 'trust', '-E', 'UTF8', '-N'],
    options,
  );
  const server = new Background(
    [
      getProgram('postgres'),
      '-D',
      cwd,
      '-p',
      String(port),
      '-h',
      '127.0.0.1',
      '-k',
      '',
      '-N',
      '200',
    ],
    /ready to accept connections/,
    options,
  );
  await server.start();
  return {
    url: `postgres://fleet@127.0.0.1:${port}/postgres`,
    process: server,
    close: () => server.stop('SIGINT').then(() => rmSync(cwd, { recursive: true })),
  };
}

/** A new Redis server on loopback that keeps nothing on disk. */
export async function startRedis(): Promise<LocalServer> {
  const port = String(await findFreePort());
  const server = new Background(
    [getProgram('redis-server'), '--port', port, '--bind', '127.0.0.1', '--save', ''],
    /Ready to accept connections/,
  );
  await server.start();
  return { url: `redis://127.0.0.1:${port}`, process: server, close: () => server.stop() };
}

type Describe = (name: string, body: () => void) => void;

/**
 * Jest's `describe` for tests that need these programs. Without them it says that they are skipped,
 * except in CI, where it fails.
 */
export function needing(programs: string[], describe: Describe & { skip: Describe }): Describe {
  const missing = programs.filter((program) => !findProgram(program)).join(' and ');
  if (!missing) return describe;
  if (process.env.CI) throw new Error(`These tests need ${missing}.`);
  return (name, body) => {
    process.stderr.write(`Skipped "${name}": ${missing} not found.\n`);
    describe.skip(name, body);
  };
}
