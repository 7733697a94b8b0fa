import { randomUUID } from 'node:crypto';
import { LiveLink } from '@fleet/client';
import { chatApi, drivingApi, trackingApi } from '@fleet/contracts';
import fc from 'fast-check';
import { refusal, server } from '../../test/fake-server';
import { inS } from '../../test/fixtures';
import { deviceStore } from '../storage/device-store';
import { Outbox } from './outbox';

const tripId = randomUUID();
const session = { getToken: async () => 'token', discardToken: jest.fn() };
const link = new LiveLink(server.socket, session);
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const arrivals = () => server.writes.map(({ route }) => route.socketEvent);
const texts = () => server.bodiesOf(chatApi.send).map(({ text }) => text);
let userId: string;
let outbox: Outbox;

const open = (id = userId) =>
  new Outbox({ userId: id, store: deviceStore, link, onDelivered: jest.fn() });
const say = (text: string) =>
  outbox.add('message', () => ({ threadId: tripId, clientId: randomUUID(), text }));
const act = (kind: 'start' | 'end') =>
  outbox.add(kind, (seq) => ({ tripId, clientId: randomUUID(), at: inS(0), seq }));
const locate = (second: number) =>
  outbox.addPoint({ tripId, lat: 30, lng: 31, at: inS(second, 1.8e12) });

function restart() {
  outbox.close();
  outbox = open();
}

function reconnect() {
  server.socket.restore();
  return settle(10_000);
}

function serve() {
  server.reset();
  for (const route of [
    drivingApi.start,
    drivingApi.end,
    chatApi.send,
    ...Object.values(trackingApi),
  ]) {
    server.on(route);
  }
  userId = randomUUID();
  outbox = open();
}

beforeEach(async () => {
  jest.useFakeTimers();
  serve();
  link.open();
  await settle();
});

afterEach(() => {
  outbox.close();
  link.close();
  jest.useRealTimers();
});

it('holds what is made offline through a restart, and then sends it in order', async () => {
  server.socket.cut();
  act('start');
  say('one');
  act('end');
  restart();
  await settle(60_000);
  expect(arrivals()).toEqual([]);
  expect(outbox.entries.getState()).toHaveLength(3);

  await reconnect();
  expect(arrivals()).toEqual(['start', 'message', 'end']);
  restart();
  expect(outbox.entries.getState()).toEqual([]);
});

it('repeats an entry whose ack was lost, under the same client id', async () => {
  server.socket.losesNextAck = true;
  say('one');
  await settle();
  await reconnect();
  const [first, second, ...more] = server.bodiesOf(chatApi.send);
  expect(second).toEqual(first);
  expect(more).toEqual([]);
});

it('keeps a refused entry as failed, and goes on with the rest', async () => {
  server.on(drivingApi.start, () => Promise.reject(refusal('tooEarlyToStart')));
  act('start');
  say('one');
  await settle();
  restart();
  expect(texts()).toEqual(['one']);
  expect(outbox.entries.getState()).toMatchObject([
    { kind: 'start', failure: { code: 'tooEarlyToStart' } },
  ]);
});

it.each(['serverFault', 'signedOut', 'tooManyRequests'] as const)(
  'waits out %s, and lets nothing overtake',
  async (code) => {
    server.on(drivingApi.start, () => Promise.reject(refusal(code)));
    act('start');
    say('one');
    await settle(30_000);
    expect(arrivals()).toEqual([]);

    server.on(drivingApi.start);
    await settle(8000);
    expect(arrivals()).toEqual(['start', 'message']);
  },
);

it('goes round what the server always fails on, and still delivers it in the end', async () => {
  const fail = () => Promise.reject(refusal('serverFault'));
  server.on(chatApi.send, ({ body }) => (body.text === 'poison' ? fail() : null));
  server.on(trackingApi.send, fail).on(trackingApi.sendBacklog, fail);
  say('poison');
  locate(5);
  say('after');
  act('end');
  await settle(150_000);
  expect(arrivals()).toEqual(['message', 'end']);
  expect(outbox.entries.getState()).toMatchObject([{ body: { text: 'poison' } }]);

  server.on(chatApi.send).on(trackingApi.sendBacklog);
  await settle(8000);
  expect(texts()).toEqual(['after', 'poison']);
  expect(deviceStore.list(`fleet/outbox/${userId}/`)).toEqual([]);
});

it("holds a trip's points and End behind its stuck Start, but not the chat", async () => {
  server.on(drivingApi.start, () => Promise.reject(refusal('serverFault')));
  act('start');
  locate(5);
  act('end');
  say('one');
  await settle(80_000);
  expect(arrivals()).toEqual(['message']);

  server.on(drivingApi.start);
  await settle(8000);
  expect(arrivals()).toEqual(['message', 'start', 'location', 'end']);
});

it('after 20 minutes offline sends the newest point ahead of marks and backlog', async () => {
  server.socket.cut();
  say('one');
  for (let second = 5; second <= 1200; second += 5) locate(second);
  await reconnect();
  expect(arrivals()).toEqual(['location', 'message', 'locations']);
  expect(server.writes[0].body.at).toBe(inS(1200, 1.8e12));
  expect(server.writes[2].body.points).toHaveLength(239);
});

it("sends a trip's Start before its points, and its points before its End", async () => {
  server.socket.cut();
  act('start');
  for (let second = 0; second < 600; second++) locate(second);
  act('end');
  await reconnect();
  expect(arrivals()).toEqual(['start', 'location', 'locations', 'locations', 'end']);
});

it("never sends one person's queue under another's sign-in", async () => {
  server.socket.cut();
  say('mine');
  outbox.close();
  outbox = open(randomUUID());
  say('theirs');
  await reconnect();
  expect(texts()).toEqual(['theirs']);

  restart();
  await settle();
  expect(texts()).toEqual(['theirs', 'mine']);
});

it('leaves nothing on the phone once erased', () => {
  server.socket.cut();
  say('one');
  locate(5);
  outbox.erase();
  expect(deviceStore.list(`fleet/outbox/${userId}/`)).toEqual([]);
});

it('keeps its order when the clock is set back', async () => {
  server.socket.cut();
  say('one');
  jest.setSystemTime(Date.now() - 3600_000);
  restart();
  say('two');
  restart();
  await reconnect();
  expect(texts()).toEqual(['one', 'two']);
});

it('loses and reorders nothing, whatever mix of cuts, lost acks and restarts', async () => {
  const steps = fc.array(
    fc.constantFrom('say', 'locate', 'cut', 'restore', 'loseAck', 'restart', 'wait'),
    {
      maxLength: 40,
      size: 'max',
    },
  );
  const property = fc.asyncProperty(steps, async (script) => {
    outbox.close();
    serve();
    const [said, located] = [[], []];
    for (const [index, step] of script.entries()) {
      if (step === 'say') say(said[said.push(`text ${index}`) - 1]);
      if (step === 'locate') locate(located[located.push(index) - 1]);
      if (step === 'cut') server.socket.cut();
      if (step === 'restore') await reconnect();
      if (step === 'loseAck') server.socket.losesNextAck = true;
      if (step === 'restart') restart();
      if (step === 'wait') await settle(1000);
    }
    server.socket.losesNextAck = false;
    await settle();
    await reconnect();

    const points = server.writes.flatMap(({ body }) => body.points ?? (body.lat ? body : []));
    expect([...new Set(texts())]).toEqual(said);
    expect(new Set(points.map(({ at }) => at))).toEqual(
      new Set(located.map((second) => inS(second, 1.8e12))),
    );
    expect(deviceStore.list(`fleet/outbox/${userId}/`)).toEqual([]);
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
});
