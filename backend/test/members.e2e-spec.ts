import { randomUUID } from 'node:crypto';
import {
  evictedEvent,
  linesApi,
  membersApi,
  profileApi,
  roomCommands,
  tripRoom,
  tripsApi,
} from '@fleet/contracts';
import { RosterSeats } from '../src/members/roster-seats.service';
import {
  TestApp,
  addCommute,
  addOrganisations,
  cairoStops,
  collect,
  sendOver,
  waitFor,
} from './support';
import { noticeKinds } from './support/booking';

const sunday = '2027-01-10';
let app: TestApp;

beforeAll(async () => (app = await TestApp.start({ now: `${sunday}T04:00:00Z` })));
afterAll(() => app.close());

const firstRide = async (rider) => (await rider.call(tripsApi.mine))[0];

it('joins by code once, and gets a seat both ways', async () => {
  const { line, stopIds, join, admin } = await addCommute(app);
  const rider = await join(1);
  const again = await rider.call(membersApi.join, {
    body: { code: line.code.toLowerCase(), stopId: stopIds[1] },
  });
  expect(again).toMatchObject({ id: rider.membership.id, state: 'active', driverName: 'Hossam' });

  const [toSite, toHome] = await rider.call(tripsApi.mine);
  expect(toSite.ride).toMatchObject({
    seatState: 'held',
    board: { name: { en: 'Abbassia' } },
    alight: { name: { en: 'Smart Village' } },
  });
  expect(toHome.ride).toMatchObject({ board: { order: 0 }, alight: { name: { en: 'Abbassia' } } });
  expect(await noticeKinds(admin)).toContain('memberJoined');
});

it('waitlists on a full line, and admits in order when someone leaves', async () => {
  const { join } = await addCommute(app, { seats: 1 });
  const [first, second, third] = [await join(), await join(), await join()];
  expect(second.membership.state).toBe('waitlisted');
  await first.call(membersApi.leave, { params: { id: first.membership.id } });

  expect(await first.call(tripsApi.mine)).toEqual([]);
  expect((await firstRide(second)).ride.seatState).toBe('held');
  expect(await third.call(membersApi.mine)).toMatchObject([{ state: 'waitlisted' }]);
});

it('cuts a removed member off at once, and does not let them back in', async () => {
  const { join, admin, line, stopIds, trip } = await addCommute(app);
  const [rider, { id: tripId }] = [await join(), await trip(sunday)];
  const socket = await rider.connect();
  const evictions = collect(socket, evictedEvent);
  await sendOver(socket, roomCommands.join, { room: tripRoom(tripId) });
  await admin.call(membersApi.remove, { params: { id: line.id, memberId: rider.membership.id } });

  await waitFor(() => evictions.length);
  await expect(rider.call(tripsApi.get, { params: { id: tripId } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(
    rider.call(membersApi.join, { body: { code: line.code, stopId: stopIds[0] } }),
  ).rejects.toMatchObject({ code: 'cannotRejoin' });
  socket.close();
});

it('holds an applicant back until the owner approves', async () => {
  const { join, admin, params } = await addCommute(app);
  await admin.call(linesApi.update, { params, body: { requiresApproval: true } });
  const rider = await join();
  expect(rider.membership).toMatchObject({ state: 'pending', plate: null });
  expect(await rider.call(tripsApi.mine)).toEqual([]);
  await admin.call(membersApi.decide, {
    params: { ...params, memberId: rider.membership.id },
    body: { approve: true },
  });
  expect(await noticeKinds(rider)).toEqual(['placeGiven']);
});

it("never admits an adult to a school's line, or anyone to two lines at once", async () => {
  await expect((await addCommute(app, { kind: 'school' })).join()).rejects.toMatchObject({
    code: 'childrenOnly',
  });
  const [rider, other] = [await (await addCommute(app)).join(), await addCommute(app)];
  const body = { code: other.line.code, stopId: other.stopIds[0] };
  await expect(rider.call(membersApi.join, { body })).rejects.toMatchObject({
    code: 'alreadySeated',
  });
});

it('limits guessing at codes', async () => {
  const guesser = await app.person();
  const guess = () =>
    guesser.call(membersApi.lookUp, { body: { code: 'AAAAAA' } }).catch(({ code }) => code);
  for (let tries = 0; tries < 30; tries++) expect(await guess()).toBe('codeUnknown');
  expect(await guess()).toBe('tooManyRequests');
});

it('frees the seat on a skipped way, and gives it back', async () => {
  const { join, trip } = await addCommute(app);
  const rider = await join();
  const params = { id: rider.membership.id };
  await rider.call(membersApi.skip, {
    params,
    body: { fromDate: sunday, toDate: sunday, direction: 'toSite' },
  });
  const states = async () =>
    (await rider.call(tripsApi.mine)).slice(0, 2).map(({ ride }) => ride.seatState);
  expect(await states()).toEqual(['skipped', 'held']);
  expect(
    (await app.db.tripLoad.findUnique({ where: { tripId: (await trip(sunday)).id } })).taken,
  ).toEqual([]);

  const [{ skips }] = await rider.call(membersApi.mine);
  expect(
    await rider.call(membersApi.unskip, { params: { ...params, skipId: skips[0].id } }),
  ).toEqual({ fullDates: [] });
  expect(await states()).toEqual(['held', 'held']);
});

it('re-seats the riders of a stop that is removed, and tells the others their new time', async () => {
  const { join, admin, params, stopIds } = await addCommute(app);
  const [moved, kept] = [await join(1), await join(2)];
  const stops = cairoStops
    .map((stop, index) => ({ ...stop, id: stopIds[index] }))
    .filter((_, index) => index !== 1);
  await admin.call(linesApi.setStops, { params, body: { stops } });

  for (const rider of [moved, kept]) {
    expect((await firstRide(rider)).ride).toMatchObject({
      seatState: 'held',
      board: { order: 1, name: { en: 'Ramses' } },
      alight: { order: 2 },
    });
  }
  expect(await noticeKinds(moved)).toContain('stopChanged');
  // The shorter road brings the bus to the other stop earlier.
  expect(await noticeKinds(kept)).toEqual(['tripRetimed']);
});

it('pauses the line of a driver who deletes their account, and tells both admins', async () => {
  const { admin, dispatcher, driver, params } = await addCommute(app);
  await driver.call(profileApi.erase);
  expect(await admin.call(linesApi.get, { params })).toMatchObject({ status: 'paused' });
  for (const each of [admin, dispatcher])
    expect(await noticeKinds(each)).toContain('lineLostDriver');
});

it('keeps a line from other companies and partners, and its code from its own partner', async () => {
  const { params, dispatcher, crew } = await addCommute(app);
  const strangers = await addOrganisations(app);
  for (const stranger of [strangers.admin, strangers.dispatcher]) {
    expect((await stranger.call(linesApi.list)).total).toBe(0);
    for (const endpoint of [linesApi.get, membersApi.list, linesApi.renewCode]) {
      await expect(stranger.call(endpoint, { params })).rejects.toMatchObject({ status: 404 });
    }
  }
  await expect(
    strangers.dispatcher.call(linesApi.assign, { params, body: crew }),
  ).rejects.toMatchObject({ status: 404 });
  expect((await dispatcher.call(linesApi.get, { params })).code).toBeNull();
  await expect(dispatcher.call(linesApi.renewCode, { params })).rejects.toMatchObject({
    status: 403,
  });
});

it('waitlists the latest to join by code when the roster fills the line', async () => {
  const { join, line, stopIds } = await addCommute(app, { seats: 2 });
  const riders = [await join(), await join()];
  await app
    .get(RosterSeats)
    .place([{ staffId: randomUUID(), name: 'Mona', lineId: line.id, stopId: stopIds[0] }], sunday);
  const places = await Promise.all(riders.map((rider) => rider.call(membersApi.mine)));
  expect(places.map(([{ state }]) => state)).toEqual(['active', 'waitlisted']);
  expect(
    await app.db.seat.count({ where: { member: { lineId: line.id }, state: 'waiting' } }),
  ).toBe(0);
});

it('has the database refuse overbooking', async () => {
  const { join, trip } = await addCommute(app, { seats: 1 });
  await join();
  const now = app.clock.now();
  const data = {
    tripId: (await trip(sunday)).id,
    state: 'held' as const,
    fromOrder: 1,
    toOrder: 2,
    boardAt: now,
    alightAt: now,
    createdAt: now,
    name: 'Extra',
  };
  await expect(app.db.seat.create({ data })).rejects.toThrow('TripLoad_not_overbooked');
});
