import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { installRoot } from '../common/install-root';
import type { LocalServer } from './local-servers';
import { Background, findFreePort } from './processes';
import { testSecret } from './test-app';

export const fleetCommand = [process.execPath, join(installRoot, 'backend/dist/main.js')];

export interface FleetOptions {
  env?: Record<string, string>;
  /** A folder of street packs to use in place of the outline. */
  packDir?: string;
}

/**
 * Runs the built `fleet demo`, `serve` or `worker` on a free loopback port, with its own data
 * folder. For `serve`, give `DATABASE_URL`; sign people in with a `TestApp` on the same database.
 */
export async function startFleet(
  args: string[],
  { env, packDir }: FleetOptions = {},
): Promise<LocalServer & { dataDir: string }> {
  const [dataDir, port] = [mkdtempSync(join(tmpdir(), 'fleet-data-')), await findFreePort()];
  if (packDir) symlinkSync(resolve(packDir), join(dataDir, 'packs'));
  const url = `http://127.0.0.1:${port}`;
  const server = new Background([...fleetCommand, ...args], /is ready/, {
    env: {
      PATH: process.env.PATH,
      PORT: String(port),
      FLEET_DATA_DIR: dataDir,
      FLEET_SECRET: testSecret,
      // Its own address, which answers 404: no text ever leaves the machine.
      SMS_GATEWAY_URL: `${url}/api/no-gateway`,
      LOG_LEVEL: 'warn',
      ...env,
    },
  });
  const close = (): Promise<void> => server.stop().then(() => rmSync(dataDir, { recursive: true }));
  await server.start().catch((error: unknown) => close().then(() => Promise.reject(error)));
  return { url, dataDir, process: server, close };
}
