import { randomUUID } from 'node:crypto';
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
