import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { createClient } from '../../../packages/client/src/api/client';
import { SessionsService } from '../../src/auth/sessions.service';
import { type TestApp, type TestPerson, waitFor } from '../../src/testing';

/** The apps' own client, signed in and online. */
export async function openClient(app: TestApp, { user }: TestPerson, serverUrl = app.url) {
  const deviceId = randomUUID();
  let saved = { deviceId, ...(await app.get(SessionsService).open(user, deviceId)) };
  const store = {
    usesCookie: false,
    newDeviceId: randomUUID,
    load: async () => saved,
    save: async (next) => void (saved = next),
    clear: async () => void (saved = null),
  };
  const client = createClient({ serverUrl, store, language: 'en' });
  await client.session.restore();
  await waitFor(() => client.live.status.getState() === 'online');
  return client;
}

/** A proxy on loopback that gives each connection to the first of these servers that takes it. */
export async function startProxy(urls: string[]) {
  const proxy = createServer(async (incoming) => {
    incoming.on('error', () => null);
    for (const url of urls) {
      const outgoing = connect(Number(new URL(url).port), '127.0.0.1');
      if (!(await once(outgoing, 'connect').catch(() => null))) continue;
      outgoing.on('error', () => null).on('close', () => incoming.destroy());
      incoming.on('close', () => outgoing.destroy());
      return void incoming.pipe(outgoing).pipe(incoming);
    }
    incoming.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void proxy.close() };
}
