import {
  drivingApi,
  inboxApi,
  pickupEvent,
  roomCommands,
  tripControlApi,
  tripRoom,
  tripsApi,
} from '@fleet/contracts';
import { TestApp, addCommute, addOrganisations, collect, sendOver, waitFor } from './support';

const sunday = '2027-01-10';
let app: TestApp;

beforeAll(async () => (app = await TestApp.start()));
afterAll(() => app.close());

async function morning(options = {}) {
  app.clock.set(`${sunday}T05:00:00Z`);
  const commute = await addCommute(app, options);
  const { id: tripId } = await commute.trip(sunday);
  const markOf = (memberRef, status) => ({
    ...commute.action(tripId),
    stopId: commute.stopIds[0],
    memberRefs: [memberRef],
    status,
  });
  return {
    ...commute,
    tripId,
    markOf,
    mark: (body) => commute.driver.call(drivingApi.mark, { body }),
    end: () => commute.driver.call(drivingApi.end, { body: commute.action(tripId) }),
    seatOf: async (rider) => (await rider.call(tripsApi.get, { params: { id: tripId } })).rides[0],
    issues: async () =>
      (await app.db.tripIssue.findMany({ where: { tripId } })).map(({ kind }) => kind).sort(),
  };
}

it('runs a trip from start to end, and tells the rider once', async () => {
  const { join, start, tripId, mark, markOf, seatOf, end, driver } = await morning();
  const rider = await join(0, 'عبد الرحمن فتحي');
  const { memberRef } = await seatOf(rider);
  await expect(mark(markOf(memberRef, 'picked_up'))).rejects.toMatchObject({
    code: 'tripNotRunning',
  });
  await start(tripId);
  await start(tripId);
  await mark(markOf(memberRef, 'picked_up'));
  expect((await driver.call(drivingApi.trips)).trips[0].passengers).toMatchObject([
    { name: 'عبد الرحمن', status: 'picked_up' },
  ]);

  await end();
  app.clock.advance(60);
  await expect(mark(markOf(memberRef, 'dropped'))).rejects.toMatchObject({
    code: 'tripNotRunning',
  });
  expect(await rider.call(tripsApi.get, { params: { id: tripId } })).toMatchObject({
    state: 'completed',
    canRate: true,
  });
  expect((await rider.call(inboxApi.list)).items).toMatchObject([{ kind: 'tripStarted' }]);
});

it('shows a mark to its rider and the driver, and never to another rider', async () => {
  const { join, start, tripId, markOf, seatOf, driver } = await morning();
  const people = [await join(), await join(), driver];
  const sockets = await Promise.all(people.map((person) => person.connect()));
  const seen = sockets.map((socket) => collect(socket, pickupEvent));
  const joinRoom = () =>
    Promise.all(
      sockets.map((socket) => sendOver(socket, roomCommands.join, { room: tripRoom(tripId) })),
    );
  await joinRoom();
  await start(tripId);
  await sendOver(
    sockets[2],
    drivingApi.mark,
    markOf((await seatOf(people[0])).memberRef, 'no_show'),
  );
  await waitFor(() => seen[0].length);
  await joinRoom();
  expect(seen.map(({ length }) => length)).toEqual([1, 0, 1]);
  sockets.forEach((socket) => socket.close());
});

it("orders marks by the phone's sequence, and stores a repeat once", async () => {
  const { join, start, tripId, mark, markOf, seatOf } = await morning();
  const rider = await join();
  await start(tripId);
  const { memberRef } = await seatOf(rider);
  const [first, second] = [markOf(memberRef, 'no_show'), markOf(memberRef, 'picked_up')];
  for (const body of [second, first, second]) await mark(body);
  expect(await seatOf(rider)).toMatchObject({ status: 'picked_up', seatState: 'held' });
  expect(await app.db.pickupEvent.count({ where: { tripId } })).toBe(2);
});

it('records work done offline on a trip that was cancelled meanwhile, as a conflict', async () => {
  const { join, tripId, mark, markOf, seatOf, driver, dispatcher, action, issues } =
    await morning();
  const { memberRef } = await seatOf(await join());
  const queued = [action(tripId), markOf(memberRef, 'picked_up')];
  await dispatcher.call(tripControlApi.cancel, { body: { tripIds: [tripId], note: 'No driver' } });
  await driver.call(drivingApi.start, { body: queued[0] });
  await mark(queued[1]);
  expect(await app.db.pickupEvent.count({ where: { tripId } })).toBe(1);
  expect(await issues()).toEqual(['conflict']);
});

it('flags a walk-on to a full bus, and does not refuse it', async () => {
  const { join, start, tripId, mark, markOf, seatOf, driver, action, stopIds, issues } =
    await morning({ seats: 1 });
  const { memberRef } = await seatOf(await join());
  await start(tripId);
  await mark(markOf(memberRef, 'picked_up'));
  await driver.call(drivingApi.addWalkOn, { body: { ...action(tripId), stopId: stopIds[1] } });
  expect(await issues()).toEqual(['overCapacity']);
});

it('hands a running trip to another crew with its passengers', async () => {
  const { join, start, tripId, mark, markOf, seatOf, dispatcher, driver, addCrew } =
    await morning();
  const [rider, spare] = [await join(), await addCrew()];
  await start(tripId);
  await mark(markOf((await seatOf(rider)).memberRef, 'picked_up'));
  await expect(
    dispatcher.call(tripControlApi.cancel, { body: { tripIds: [tripId], note: 'Broke' } }),
  ).rejects.toMatchObject({ code: 'tripNotScheduled' });
  await dispatcher.call(tripControlApi.swap, { params: { id: tripId }, body: spare.crew });

  expect((await spare.driver.call(drivingApi.trips)).trips).toMatchObject([
    { state: 'started', passengers: [{ status: 'picked_up' }] },
  ]);
  await expect(driver.call(tripsApi.get, { params: { id: tripId } })).rejects.toMatchObject({
    status: 404,
  });
  expect((await rider.call(inboxApi.list)).items[0]).toMatchObject({
    kind: 'vehicleChanged',
    values: { plate: spare.vehicle.plate },
  });
});

it('closes forgotten trips, and takes a late-synced run back', async () => {
  const [forgotten, offline] = [await morning(), await morning()];
  await forgotten.start(forgotten.tripId);
  const queuedStart = offline.action(offline.tripId);
  app.clock.advance(6 * 3600);
  await app.runJob('close-forgotten-trips');
  expect([await forgotten.issues(), await offline.issues()]).toEqual([['forgotten'], ['notRun']]);

  await offline.driver.call(drivingApi.start, { body: queuedStart });
  await offline.end();
  expect(await offline.trip(sunday)).toMatchObject({
    state: 'completed',
    startedAt: new Date(queuedStart.at),
  });
});

it("refuses tomorrow's trip, and other partners' drivers and dispatchers", async () => {
  const { start, trip, tripId, action } = await morning();
  await expect(start((await trip('2027-01-11')).id)).rejects.toMatchObject({
    code: 'tooEarlyToStart',
  });
  const other = await addOrganisations(app);
  const calls = [
    (await other.addCrew()).driver.call(drivingApi.start, { body: action(tripId) }),
    other.dispatcher.call(tripControlApi.cancel, { body: { tripIds: [tripId], note: 'Mine' } }),
    other.admin.call(tripControlApi.inspect, { params: { id: tripId } }),
  ];
  expect(await Promise.all(calls.map((call) => call.catch(({ status }) => status)))).toEqual([
    404, 404, 404,
  ]);
});
