import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LiveLink } from '@fleet/client';
import { trackingApi } from '@fleet/contracts';
import { openDatabaseSync } from 'expo-sqlite';
import { server } from '../../test/fake-server';
import { deviceStore } from '../storage/device-store';
import { queuedRoutes } from './entries';
import { Outbox } from './outbox';

const dump = readFileSync(join(__dirname, 'stored-0.1.0.sql'), 'utf8');
const userId = '7d0f5c1e-3a52-4b8e-9c47-5e2a6b1d8f30';
const stored = [...dump.matchAll(/'(\{.*\})'/g)].map(([, json]) => JSON.parse(json));

it('sends all that version 0.1.0 left unsent, in order and as it was written', async () => {
  jest.useFakeTimers();
  openDatabaseSync('fleet.db').execSync(`DROP TABLE IF EXISTS entries; ${dump}`);
  server.reset();
  for (const route of Object.values({ ...queuedRoutes, ...trackingApi })) server.on(route);
  const link = new LiveLink(server.socket, { getToken: async () => 'token', discardToken() {} });
  const outbox = new Outbox({ userId, store: deviceStore, link, onDelivered: jest.fn() });
  link.open();
  await jest.advanceTimersByTimeAsync(1000);
  outbox.close();
  link.close();
  jest.useRealTimers();

  const [refused, ...entries] = stored.filter(({ kind }) => kind);
  const points = stored.filter(({ kind }) => !kind).map(({ body }) => body);
  expect([entries.length, points.length]).toEqual([8, 3]);
  expect(server.writes.filter(({ route }) => !route.path.startsWith('/locations'))).toEqual(
    entries.map(({ kind, body }) => ({ route: queuedRoutes[kind], body })),
  );
  expect(server.bodiesOf(trackingApi.send)).toEqual(points.slice(2));
  expect(points.slice(0, 2)).toMatchObject(server.bodiesOf(trackingApi.sendBacklog)[0].points);
  expect(outbox.entries.getState()).toEqual([refused]);
});
