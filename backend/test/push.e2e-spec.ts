import { randomUUID } from 'node:crypto';
import { authApi, inboxApi, noticeEvent } from '@fleet/contracts';
import { InboxService } from '../src/inbox/inbox.service';
import { TestApp, collect, waitFor } from './support';
import { fakeExpo } from './support/fake-expo';

let app: TestApp;
let restoreNetwork;
let isDown = false;
const sends = [];
const gone = { status: 'error', message: 'gone', details: { error: 'DeviceNotRegistered' } };

beforeAll(async () => {
  restoreNetwork = fakeExpo((path, body) => {
    if (isDown) return [503, {}];
    if (path.endsWith('/getReceipts')) {
      const receipts = body.ids.map((id) => [
        id,
        id.includes('uninstalled') ? gone : { status: 'ok' },
      ]);
      return [200, { data: Object.fromEntries(receipts) }];
    }
    const tokens = body.map(({ to }) => to);
    const [ours, theirs] = [false, true].map((isForeign) =>
      tokens.filter((to) => to.includes('foreign') === isForeign),
    );
    if (theirs.length && ours.length) {
      return [
        400,
        { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details: { ours, theirs } }] },
      ];
    }
    if (theirs.length) return [403, { errors: [{ code: 'UNAUTHORIZED' }] }];
    sends.push(body);
    const tickets = body.map(({ to }) =>
      to.includes('dead') ? gone : { status: 'ok', id: to + randomUUID() },
    );
    return [200, { data: tickets }];
  });
  app = await TestApp.start({
    now: '2027-01-10T05:00:00Z',
    env: { EXPO_PUSH: 'true', LOG_LEVEL: 'silent' },
  });
});
beforeEach(() => void (sends.length = 0));
afterAll(() => app.close().then(restoreNetwork));

async function withPhone(name, details = {}) {
  const person = await app.person(details);
  await person.call(inboxApi.registerDevice, { body: { token: `ExponentPushToken[${name}]` } });
  return person;
}

async function notify(person, notice = {}, count = 1) {
  const subject = { type: 'trip', id: randomUUID() };
  const one = { userId: person.id, kind: 'anyKind', values: { name: 'Salma' }, subject, ...notice };
  await app.get(InboxService).notify(Array(count).fill(one));
  await pushesToGo();
}

async function pushesToGo() {
  await waitFor(async () => {
    await app.settle();
    return isDown || !(await app.db.notification.count({ where: { pushBy: { not: null } } }));
  });
}

it('sends a notice once, to the inbox, the socket and the phone, with no names in the push', async () => {
  const rider = await withPhone('one');
  const socket = await rider.connect();
  const live = collect(socket, noticeEvent);
  await notify(rider, { onceKey: 'started' });
  await notify(rider, { onceKey: 'started' });

  expect(await rider.call(inboxApi.list)).toMatchObject({ total: 1, unread: 1 });
  expect(live).toHaveLength(1);
  expect(sends).toMatchObject([
    [{ to: 'ExponentPushToken[one]', channelId: 'default', data: { subject: { type: 'trip' } } }],
  ]);
  expect(JSON.stringify(sends)).not.toContain('Salma');
  socket.close();
});

it('keeps to 100 messages a request', async () => {
  await notify(await withPhone('many'), {}, 230);
  expect(sends.map(({ length }) => length)).toEqual([100, 100, 30]);
});

it('forgets tokens that a ticket or a receipt calls dead', async () => {
  const people = [await withPhone('dead'), await withPhone('uninstalled'), await withPhone('fine')];
  for (const person of people) await notify(person);
  app.clock.advance(16 * 60);
  await app.runJob('read-push-receipts');
  sends.length = 0;
  for (const person of people) await notify(person);
  expect(sends.flat().map(({ to }) => to)).toEqual(['ExponentPushToken[fine]']);
});

it('sends after an outage what is still fresh', async () => {
  const rider = await withPhone('late');
  isDown = true;
  await notify(rider, { freshForS: 60 });
  await notify(rider, { freshForS: 600 });
  app.clock.advance(120);
  isDown = false;
  await app.runJob('send-pushes');
  expect(sends.flat()).toMatchObject([{ ttl: 480 }]);
});

it("lets no token of another project hold up everyone's alerts", async () => {
  const people = [await withPhone('foreign'), await withPhone('ours')];
  await app
    .get(InboxService)
    .notify(people.map(({ id }) => ({ userId: id, kind: 'childBoarded' })));
  await pushesToGo();
  expect(sends.flat().map(({ to }) => to)).toEqual(['ExponentPushToken[ours]']);
});

it('sends nothing after sign-out, or to a sample account', async () => {
  const [left, sample] = [await withPhone('left'), await withPhone('sample', { isSample: true })];
  await left.call(authApi.signOut);
  await notify(left);
  await notify(sample);
  expect(sends).toEqual([]);
});
