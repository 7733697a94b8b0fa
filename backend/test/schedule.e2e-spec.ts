import {
  cairoClock,
  calendarApi,
  linesApi,
  profileApi,
  tripControlApi,
  tripsApi,
} from '@fleet/contracts';
import { TestApp, addCommute } from './support';
import { noticeKinds } from './support/booking';

const [sunday, monday, friday] = ['2027-01-10', '2027-01-11', '2027-01-15'];
let app: TestApp;

beforeAll(async () => (app = await TestApp.start({ now: `${sunday}T04:00:00Z` })));
beforeEach(() => app.clock.set(`${sunday}T04:00:00Z`));
afterAll(() => app.close());

const addEntry = (admin, kind, fromDate, more = {}) =>
  admin.call(calendarApi.add, {
    body: { kind, name: 'Feast', fromDate, toDate: fromDate, ...more },
  });

it('makes two weeks of trips both ways, once, however often the job runs', async () => {
  const { line } = await addCommute(app);
  const count = () => app.db.trip.count({ where: { lineId: line.id } });
  expect(await count()).toBe(22);
  await Promise.all([app.runJob('schedule-trips'), app.runJob('schedule-trips')]);
  expect(await count()).toBe(22);
  app.clock.advance(86_400);
  await app.runJob('schedule-trips');
  expect(await count()).toBe(24);
});

it('cancels existing trips for a holiday, and brings them back with their seats', async () => {
  const { admin, join, trip } = await addCommute(app);
  const rider = await join();
  const { id } = await addEntry(admin, 'holiday', monday);
  expect(await trip(monday)).toMatchObject({ state: 'cancelled', note: 'Feast' });

  await admin.call(calendarApi.remove, { params: { id } });
  const live = await rider.call(tripsApi.get, { params: { id: (await trip(monday)).id } });
  expect(live).toMatchObject({ state: 'scheduled', rides: [{ seatState: 'held' }] });
  expect(await noticeKinds(rider)).toEqual(['tripRestored', 'tripsCancelled']);
});

it('adds an extra day, and shifts hours without losing seats', async () => {
  const { admin, join, trip } = await addCommute(app);
  const rider = await join();
  await addEntry(admin, 'extraDay', friday);
  await addEntry(admin, 'shiftedHours', monday, {
    toDate: friday,
    toSiteShiftMin: 60,
    toHomeShiftMin: -120,
  });

  const times = [await trip(sunday), await trip(friday), await trip(friday, 'toHome')].map(
    ({ plannedStartAt }) => cairoClock(plannedStartAt),
  );
  expect(times).toEqual(['07:00', '08:00', '15:00']);
  const seat = await app.db.seat.findFirst({ where: { tripId: (await trip(friday)).id } });
  expect([seat.state, cairoClock(seat.boardAt)]).toEqual(['held', '08:00']);
  expect(await noticeKinds(rider)).toEqual(['tripRetimed']);
});

it("does not strand a night shift's trip home on a holiday", async () => {
  const departures = [{ direction: 'toHome', days: [0, 1], departTime: '07:15', nextDay: true }];
  const { admin, trip } = await addCommute(app, { departures });
  await addEntry(admin, 'holiday', monday);
  expect(await trip(sunday, 'toHome')).toMatchObject({
    state: 'scheduled',
    plannedStartAt: new Date(`${monday}T05:15:00Z`),
  });
  expect((await trip(monday, 'toHome')).state).toBe('cancelled');
});

it('lets a later change of time cut into an earlier one', async () => {
  const { admin, line, trip } = await addCommute(app);
  const params = { id: line.id, departureId: line.ways.toSite.departures[0].id };
  await admin.call(linesApi.changeTime, {
    params,
    body: { fromDate: monday, departTime: '07:30' },
  });
  await admin.call(linesApi.changeTime, {
    params,
    body: { fromDate: '2027-01-12', toDate: '2027-01-12', departTime: '09:00' },
  });
  const trips = await Promise.all(
    [sunday, monday, '2027-01-12', '2027-01-13'].map((date) => trip(date)),
  );
  expect(trips.map(({ plannedStartAt }) => cairoClock(plannedStartAt))).toEqual([
    '07:00',
    '07:30',
    '09:00',
    '07:30',
  ]);
});

it("pauses and resumes a line, and leaves the dispatcher's own changes alone", async () => {
  const { admin, dispatcher, params, trip, addCrew } = await addCommute(app);
  const spare = await addCrew();
  await dispatcher.call(tripControlApi.cancel, {
    body: { tripIds: [(await trip(monday)).id], note: 'Floods' },
  });
  await dispatcher.call(tripControlApi.swap, {
    params: { id: (await trip(sunday)).id },
    body: spare.crew,
  });
  await admin.call(linesApi.setStatus, { params, body: { status: 'paused' } });
  expect(await app.db.trip.count({ where: { lineId: params.id, state: 'scheduled' } })).toBe(0);

  await admin.call(linesApi.setStatus, { params, body: { status: 'active' } });
  expect(await trip(sunday)).toMatchObject({ state: 'scheduled', ...spare.crew });
  expect(await trip(monday)).toMatchObject({ state: 'cancelled', note: 'Floods' });
});

it('refuses to put a driver on two trips at once, and changes nothing', async () => {
  const first = await addCommute(app);
  const second = await addCommute(app, { organisations: first });
  const body = { vehicleId: second.vehicle.id, driverId: first.driver.id };
  await expect(
    first.dispatcher.call(linesApi.assign, { params: second.params, body }),
  ).rejects.toMatchObject({ code: 'crewBusy' });
  await expect(
    first.dispatcher.call(tripControlApi.swap, {
      params: { id: (await second.trip(monday)).id },
      body,
    }),
  ).rejects.toMatchObject({ code: 'crewBusy' });
  expect((await second.trip(monday)).driverId).toBe(second.driver.id);
});

it("offers Egypt's holidays in both languages", async () => {
  const { admin } = await addCommute(app);
  expect(await admin.call(calendarApi.suggest)).toContainEqual({
    date: '2027-10-06',
    name: { en: 'Armed Forces Day', ar: expect.stringMatching(/\p{Script=Arabic}/u) },
  });
});

it('frees the trips given to a driver who deletes their account', async () => {
  const { line, driver, dispatcher, addCrew, trip } = await addCommute(app);
  const [relief, { id }] = [await addCrew(), await trip(monday)];
  await dispatcher.call(tripControlApi.swap, { params: { id }, body: relief.crew });
  const run = { lineId: line.id, direction: 'toSite', forMembers: false } as const;
  await dispatcher.call(tripControlApi.addRun, {
    body: { ...run, ...relief.crew, startAt: `${monday}T10:00:00Z` },
  });
  await relief.driver.call(profileApi.erase);

  expect(await app.db.trip.findUnique({ where: { id } })).toMatchObject({
    state: 'scheduled',
    driverId: driver.id,
  });
  const left = await app.db.trip.findMany({ where: { driverId: relief.driver.id } });
  expect(left).toMatchObject([{ departureId: null, state: 'cancelled' }]);
});
