import {
  dispatchApi,
  drivingApi,
  historyApi,
  listAlerts,
  membersApi,
  trackingApi,
  tripControlApi,
  tripsApi,
} from '@fleet/contracts';
import { PGlite } from '@electric-sql/pglite';
import { TestApp } from './support';
import { addCommute } from './support/commute';

let app: TestApp;
beforeAll(async () => {
  app = await TestApp.start();
});
beforeEach(() => app.clock.set('2027-01-10T04:00:00Z'));
afterAll(() => app.close());

const alertsOn = async (person) => {
  const { trips, serverTime } = await person.call(dispatchApi.board);
  return trips.map((trip) => listAlerts(trip, Date.parse(serverTime)));
};

it('shows a trip going from overdue to broken down, until the dispatcher has dealt with it', async () => {
  const { dispatcher, driver, join, trip, start, action, stopIds } = await addCommute(app);
  const rider = await join();
  await join(1);
  const { id } = await trip('2027-01-10');
  expect(await alertsOn(dispatcher)).toEqual([[], []]);

  app.clock.set('2027-01-10T05:03:00Z');
  expect(await alertsOn(dispatcher)).toEqual([['notStarted'], []]);

  await start(id);
  const seat = await app.db.seat.findFirstOrThrow({ where: { tripId: id, userId: rider.id } });
  await driver.call(drivingApi.mark, {
    body: { ...action(id), stopId: stopIds[0], memberRefs: [seat.id], status: 'picked_up' },
  });
  await driver.call(drivingApi.reportBreakdown, { body: { ...action(id), note: 'Flat tyre' } });
  app.clock.advance(61);
  expect(await alertsOn(dispatcher)).toEqual([['breakdown', 'silent'], []]);
  const [running] = (await dispatcher.call(dispatchApi.board)).trips;
  expect(running).toMatchObject({
    controllable: true,
    expected: 2,
    boarded: 1,
    issues: [{ note: 'Flat tyre' }],
  });

  await dispatcher.call(tripControlApi.resolveIssue, { params: { id: running.issues[0].id } });
  expect(await alertsOn(dispatcher)).toEqual([['silent'], []]);
});

it('lets the company watch its own trips only, and keeps riders and drivers out', async () => {
  const ours = await addCommute(app);
  await addCommute(app);
  await app.db.user.update({ where: { id: ours.driver.id }, data: { phone: '+201001112223' } });
  const seenBy = async (person) => {
    const { trips } = await person.call(dispatchApi.board);
    return Promise.all(
      trips.map(async ({ id, controllable }) => ({
        controllable,
        ...(await person.call(tripControlApi.inspect, { params: { id } })),
      })),
    );
  };
  const watched = { lineId: ours.line.id, controllable: false, driverPhone: null };
  const run = { lineId: ours.line.id, controllable: true, driverPhone: '+201001112223' };

  expect(await seenBy(ours.admin)).toMatchObject([watched, watched]);
  expect(await seenBy(ours.dispatcher)).toMatchObject([run, run]);
  for (const person of [ours.driver, await ours.join()]) {
    await expect(person.call(dispatchApi.board)).rejects.toMatchObject({ code: 'forbidden' });
  }
});

it("keeps yesterday's running trip on today's board, but not on another day's", async () => {
  const { dispatcher, trip, start } = await addCommute(app);
  const { id } = await trip('2027-01-10', 'toHome');
  app.clock.set('2027-01-10T15:00:00Z');
  await start(id);
  app.clock.set('2027-01-10T22:30:00Z');
  const idsOn = async (date?: string) =>
    (await dispatcher.call(dispatchApi.board, { query: { date } })).trips.map((each) => each.id);

  expect(await idsOn()).toContain(id);
  expect(await idsOn('2027-01-12')).not.toContain(id);
});

it('says of a trip what its own page says', async () => {
  const { dispatcher, driver, trip, start } = await addCommute(app);
  const { id } = await trip('2027-01-10');
  await start(id);
  const at = app.clock.now().toISOString();
  await driver.call(trackingApi.send, { body: { tripId: id, lat: 30.093, lng: 31.315, at } });
  const { path, stops, passengers, dispatchPhone, ...shared } = await dispatcher.call(
    tripControlApi.inspect,
    { params: { id } },
  );
  expect([path.length > 0, passengers, dispatchPhone]).toEqual([true, [], null]);
  const [listed] = (await dispatcher.call(dispatchApi.board)).trips;
  const inBoth = Object.entries(shared).filter(([field]) => field in listed);
  const { etaS, ...position } = shared.position;
  expect(inBoth.length).toBeGreaterThan(10);
  expect(listed).toMatchObject({
    ...Object.fromEntries(inBoth),
    position: { ...position, at },
    nextStops: stops
      .slice(shared.position.nextOrder, shared.position.nextOrder + 2)
      .map(({ order, name }) => ({ order, name })),
  });
});

it('asks the database no more often for four lines than for one, on any main screen', async () => {
  const organisations = await addCommute(app);
  const { dispatcher, driver } = organisations;
  const rider = await organisations.join();
  const dates = { fromDate: '2027-01-10', toDate: '2027-01-11' };
  const screens = [
    () => dispatcher.call(dispatchApi.board),
    () => dispatcher.call(historyApi.list, { query: dates }),
    () => driver.call(drivingApi.trips),
    () => rider.call(tripsApi.mine),
    () => rider.call(membersApi.mine),
  ];
  async function countQueries() {
    app.clock.set('2027-01-10T08:00:00Z');
    await app.settle();
    const counts = [];
    for (const open of screens) {
      const query = jest.spyOn(PGlite.prototype, 'query');
      await open();
      counts.push(query.mock.calls.length);
      query.mockRestore();
    }
    app.clock.set('2027-01-10T00:00:00Z');
    return counts;
  }
  const forOne = await countQueries();
  for (const departTime of ['03:00', '09:30', '12:00']) {
    const departures = [{ direction: 'toSite', days: [0, 1], departTime }];
    const more = await addCommute(app, { organisations, departures });
    await rider.call(membersApi.join, { body: { code: more.line.code, stopId: more.stopIds[0] } });
    await app.db.trip.updateMany({
      where: { lineId: more.line.id },
      data: { driverId: driver.id },
    });
  }

  expect(Math.min(...forOne)).toBeGreaterThan(0);
  expect(await countQueries()).toEqual(forOne);
});
