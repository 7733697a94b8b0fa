import { randomUUID } from 'node:crypto';
import {
  chatApi,
  drivingApi,
  inboxApi,
  locationEvent,
  messageEvent,
  roomCommands,
  threadRoom,
  trackingApi,
  tripRoom,
  tripsApi,
} from '@fleet/contracts';
import { scriptTrip } from '../src/samples/trip-script';
import { TestApp, addCommute, collect, sendOver, waitFor } from './support';

const sunday = '2027-01-10';
const startMs = Date.parse(`${sunday}T05:00:00Z`);
let app: TestApp;

beforeAll(async () => (app = await TestApp.start()));
afterAll(() => app.close());

async function underWay() {
  app.clock.set(new Date(startMs));
  const commute = await addCommute(app);
  const [rider, { id: tripId }] = [await commute.join(2), await commute.trip(sunday)];
  await commute.start(tripId);
  const script = scriptTrip((await commute.driver.call(drivingApi.trips)).trips[0]);
  const pointsBetween = (fromS, toS) =>
    Array.from({ length: (toS - fromS) / 10 + 1 }, (_, step) =>
      script.pointAt(startMs + (fromS + step * 10) * 1000),
    );
  const send = (points) =>
    commute.driver.call(trackingApi.sendBacklog, { body: { tripId, points } });
  return {
    ...commute,
    rider,
    tripId,
    script,
    pointsBetween,
    send,
    live: () => rider.call(tripsApi.get, { params: { id: tripId } }),
  };
}

it('shows the bus to its rider with ETAs, detects stops, and says once that it is near', async () => {
  const { rider, tripId, pointsBetween, send, live, driver } = await underWay();
  const [watching, driving] = [await rider.connect(), await driver.connect()];
  const seen = collect(watching, locationEvent);
  await sendOver(watching, roomCommands.join, { room: tripRoom(tripId) });
  await sendOver(driving, trackingApi.send, { tripId, ...pointsBetween(0, 0)[0] });
  await waitFor(() => seen.length);
  expect(seen[0]).toMatchObject({ nextOrder: 0, atStop: true, lateS: 0 });
  expect(seen[0].etaS[2]).toBeGreaterThan(300);

  for (let atS = 0; (await live()).position.nextOrder < 3; atS += 60) {
    app.clock.advance(60);
    await send(pointsBetween(atS + 10, atS + 60));
  }
  const { stops, position } = await live();
  expect(stops.map(({ arrivedAt, skipped }) => [arrivedAt !== null, skipped])).toEqual([
    [true, false],
    [true, false],
    [true, false],
    [false, false],
  ]);
  expect(position.etaS).toEqual([null, null, null, expect.any(Number)]);
  expect((await rider.call(inboxApi.list)).items.map(({ kind }) => kind)).toEqual([
    'tripNear',
    'tripStarted',
  ]);
  [watching, driving].forEach((socket) => socket.close());
});

it('never moves the marker back, or to an impossible fix', async () => {
  const { pointsBetween, send, live } = await underWay();
  app.clock.advance(300);
  const points = pointsBetween(0, 290);
  await send(points.slice(-4));
  await send(points.slice(0, -4));
  await send([
    { ...points[0], lat: 31.2, at: app.clock.now().toISOString() },
    { ...points[0], at: app.clock.inSeconds(3600).toISOString() },
  ]);
  expect((await live()).position).toMatchObject({ lat: points.at(-1).lat, at: points.at(-1).at });
});

it('counts a backlog that arrives after the end, and keeps the figures when points expire', async () => {
  const { pointsBetween, send, driver, action, tripId, trip } = await underWay();
  app.clock.advance(300);
  await driver.call(drivingApi.end, { body: action(tripId) });
  await send(
    pointsBetween(0, 300).map((point, index) => ({
      ...point,
      speedKmh: index === 9 ? 190 : index === 20 ? 62 : 40,
    })),
  );
  app.clock.advance(181 * 86_400);
  await app.runJob('forget-points');
  expect(await app.db.locationFix.count({ where: { tripId } })).toBe(0);
  expect(await trip(sunday)).toMatchObject({ maxSpeedKmh: 62, distanceM: expect.any(Number) });
});

it('forgets the points of a trip that never started, and takes none after the end', async () => {
  const { pointsBetween, send, driver, action, tripId, trip } = await underWay();
  await driver.call(drivingApi.end, { body: action(tripId) });
  const home = await trip(sunday, 'toHome');
  app.clock.set(home.plannedStartAt);
  const point = { ...pointsBetween(0, 0)[0], at: app.clock.now().toISOString() };
  await send([point]);
  await driver.call(trackingApi.send, { body: { tripId: home.id, ...point } });
  const where = { tripId: { in: [tripId, home.id] } };
  expect(await app.db.locationFix.findMany({ where })).toMatchObject([{ tripId: home.id }]);

  app.clock.advance(181 * 86_400);
  await app.runJob('forget-points');
  expect(await app.db.locationFix.count({ where })).toBe(0);
});

it('keeps the same of two fixes in one second, whichever came first', async () => {
  for (const speeds of [
    [50, 55],
    [55, 50],
  ]) {
    const { pointsBetween, send, tripId } = await underWay();
    for (const speedKmh of speeds) await send([{ ...pointsBetween(0, 0)[0], speedKmh }]);
    expect(await app.db.locationFix.findMany({ where: { tripId } })).toMatchObject([
      { speedKmh: 50 },
    ]);
  }
});

it('alerts nobody from a backlog, and takes stop times from it', async () => {
  const { pointsBetween, send, driver, rider, action, tripId, live, script } = await underWay();
  const endS = Math.floor((script.steps.at(-1).atMs - startMs) / 10_000) * 10;
  const points = pointsBetween(0, endS);
  app.clock.advance(endS + 120);
  await send(points.slice(0, 1));
  await send(points.slice(-1));
  await send(points.slice(1, 500));
  await driver.call(drivingApi.end, { body: action(tripId) });

  expect((await live()).stops.slice(0, 3).map(({ departedAt }) => departedAt)).not.toContain(null);
  expect((await rider.call(inboxApi.list)).items.map(({ kind }) => kind)).toEqual(['tripStarted']);
});

it('says once that a trip which nobody has started is late', async () => {
  app.clock.set(new Date(startMs));
  const rider = await (await addCommute(app)).join();
  const listAfter = async (minutes) => {
    app.clock.advance(minutes * 60);
    await app.runJob('tell-of-late-starts');
    return (await rider.call(inboxApi.list)).items;
  };
  expect(await listAfter(9)).toEqual([]);
  await listAfter(2);
  expect(await listAfter(1)).toMatchObject([{ kind: 'tripLate', values: { minutes: 11 } }]);
});

it("keeps a trip's position and chat from everyone else", async () => {
  const { tripId, pointsBetween, addCrew } = await underWay();
  const { driver: other } = await addCrew();
  await expect(
    other.call(trackingApi.send, { body: { tripId, ...pointsBetween(0, 0)[0] } }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(other.call(chatApi.list, { params: { id: tripId } })).rejects.toMatchObject({
    status: 404,
  });
  const socket = await other.connect();
  for (const room of [tripRoom(tripId), threadRoom(tripId), `fleet:${other.user.partnerId}`]) {
    await expect(sendOver(socket, roomCommands.join, { room })).rejects.toMatchObject({
      status: 403,
    });
  }
  socket.close();
});

it('stores a message once, as it was typed, and counts the unread', async () => {
  const { tripId, rider, driver } = await underWay();
  const [params, socket] = [{ id: tripId }, await rider.connect()];
  const seen = collect(socket, messageEvent);
  await sendOver(socket, roomCommands.join, { room: threadRoom(tripId) });
  const body = { threadId: tripId, clientId: randomUUID(), text: '<b>أنا جاي</b>' };
  await Promise.all([driver.call(chatApi.send, { body }), driver.call(chatApi.send, { body })]);
  await expect(
    driver.call(chatApi.send, { body: { ...body, text: 'ا'.repeat(501) } }),
  ).rejects.toMatchObject({ status: 400 });

  expect(await rider.call(chatApi.list, { params })).toMatchObject([
    { number: 1, text: body.text, senderName: 'Hossam', role: 'driver' },
  ]);
  expect([seen.length, await rider.call(chatApi.unread, { params })]).toEqual([1, { unread: 1 }]);
  await rider.call(chatApi.markRead, { params, body: { number: 1 } });
  expect(await rider.call(chatApi.unread, { params })).toEqual({ unread: 0 });
  socket.close();
});
