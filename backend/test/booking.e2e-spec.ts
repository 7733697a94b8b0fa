import {
  bookingsApi,
  calendarApi,
  membersApi,
  seatReportsApi,
  tripControlApi,
} from '@fleet/contracts';
import { randomUUID } from 'node:crypto';
import { TestApp } from './support';
import {
  addBookableLine,
  book,
  cancel,
  corridor,
  everyDay,
  noticeKinds,
  refusal,
  request,
  view,
} from './support/booking';

const [sunday, monday, tuesday] = ['2027-01-10', '2027-01-11', '2027-01-12'];
let app: TestApp;
let latitude = 30;

const people = (count: number) => Promise.all(Array.from({ length: count }, () => app.person()));

/** Each line gets streets of its own, so that a search finds no other test's. */
async function addLine(options: Parameters<typeof addBookableLine>[1] = {}) {
  latitude += 0.03;
  const points = corridor.map(({ lng }) => ({ lat: latitude, lng }));
  const ends = {
    fromLat: latitude + 0.001,
    fromLng: points[0].lng,
    toLat: latitude,
    toLng: points[3].lng,
  };
  return { ...(await addBookableLine(app, { points, ...options })), ends };
}

beforeAll(async () => {
  app = await TestApp.start({ now: `${sunday}T12:00:00+02:00` });
});
afterAll(() => app.close());

describe('search', () => {
  it('ranks by door-to-door time, with walks, fare and seats', async () => {
    const line = await addLine({ booking: { baseFarePiastres: 500, farePerKmPiastres: 200 } });
    const rider = await app.person();
    const search = (mode: 'leaveAfter' | 'arriveBy', time: string) =>
      rider.call(bookingsApi.search, { query: { ...line.ends, mode, date: monday, time } });
    const boardTimes = ({ offers }) => offers.map(({ board }) => board.at.slice(11, 16));

    const early = await search('leaveAfter', '06:30');
    expect(boardTimes(early)).toEqual(['05:00', '05:20']);
    expect(early.offers[0]).toMatchObject({ seatsLeft: 2, farePiastres: 1650, walkFromM: 0 });
    expect(early.offers[0].walkToM).toBeGreaterThan(110);
    expect(boardTimes(await search('arriveBy', '08:00'))).toEqual(['05:20', '05:00']);
    expect(boardTimes(await search('arriveBy', '07:45'))).toEqual(['05:00']);
  });

  it('offers the nearest alternatives and records the unmet demand', async () => {
    const line = await addLine();
    const [rider, operator] = [
      await app.person(),
      await app.person({ grant: { role: 'operator' } }),
    ];
    const found = await rider.call(bookingsApi.search, {
      query: { ...line.ends, mode: 'leaveAfter', date: monday, time: '10:00' },
    });
    await rider.call(bookingsApi.search, {
      query: { ...line.ends, mode: 'leaveAfter', date: monday, time: '11:00' },
    });
    expect(found.offers).toEqual([]);
    expect(found.alternatives[0].board.at).toBe(`${monday}T05:20:00.000Z`);
    const demand = await operator.call(seatReportsApi.unmetDemand, {
      query: { city: 'cairo', days: 7 },
    });
    expect(demand).toMatchObject([{ searches: 1, peakHour: 10, from: { lat: 30.06, lng: 31.31 } }]);
  });

  it('refuses a place outside the city and a date past the horizon', async () => {
    const rider = await app.person();
    const query = {
      fromLat: 30.06,
      fromLng: 31.31,
      toLat: 30.06,
      toLng: 31.37,
      mode: 'leaveAfter' as const,
    };
    await expect(
      rider.call(bookingsApi.search, { query: { ...query, toLat: 31.2, toLng: 29.95 } }),
    ).rejects.toEqual(refusal('outsideServiceArea'));
    await expect(
      rider.call(bookingsApi.search, { query: { ...query, date: '2027-01-25' } }),
    ).rejects.toEqual(refusal('tooFarAhead'));
  });
});

describe('who may book', () => {
  const addCompany = () =>
    app.db.company.create({
      data: {
        name: 'Delta',
        city: 'cairo',
        joinCode: randomUUID().slice(0, 6),
      },
    });

  it('hides a closed line, and keeps a company line to its people', async () => {
    const { id: companyId } = await addCompany();
    const closed = await addLine({ booking: { audience: 'closed' } });
    const own = await addLine({ companyId, booking: { audience: 'company' } });
    const [stranger, colleague] = await people(2);
    await app.db.user.update({ where: { id: colleague.id }, data: { companyId } });

    await expect(book(colleague, await closed.journey(monday))).rejects.toEqual(
      refusal('notFound'),
    );
    await expect(book(stranger, await own.journey(monday))).rejects.toEqual(refusal('notFound'));
    const query = { ...own.ends, mode: 'leaveAfter' as const, date: monday, time: '06:30' };
    expect(await stranger.call(bookingsApi.search, { query })).toEqual({
      offers: [],
      alternatives: [],
    });
    expect((await book(colleague, await own.journey(monday))).state).toBe('held');
  });

  it('gives a school seat only to the guardian of an approved child', async () => {
    const line = await addBookableLine(app, { kind: 'school' });
    const [guardian, stranger] = await people(2);
    const childId = randomUUID();
    const now = app.clock.now();
    const place = await app.db.lineMember.create({
      data: {
        lineId: line.id,
        state: 'pending',
        userId: guardian.id,
        childId,
        name: 'Laila',
        stopId: line.stopIds.toSite[0],
        validFrom: now,
        joinedAt: now,
      },
    });
    const journey = await line.journey(monday, { run: 1 });
    const forChild = (person) =>
      person.call(bookingsApi.book, { body: { childId, legs: [request(journey)] } });

    await expect(forChild(guardian)).rejects.toEqual(refusal('notFound'));
    await app.db.lineMember.update({ where: { id: place.id }, data: { state: 'active' } });
    await expect(forChild(stranger)).rejects.toEqual(refusal('notFound'));
    await expect(book(guardian, journey)).rejects.toEqual(refusal('notFound'));
    const [seat] = await forChild(guardian);
    expect(await view(guardian, seat)).toMatchObject({
      state: 'held',
      riderName: 'Laila',
      childId,
    });
    await expect(view(stranger, seat)).rejects.toEqual(refusal('notFound'));
    await expect(cancel(stranger, seat)).rejects.toEqual(refusal('notFound'));
  });
});

describe('the ledger', () => {
  it('serves two riders who do not overlap with one seat', async () => {
    const line = await addBookableLine(app, { seats: 1 });
    const [first, second, third] = await people(3);
    await book(first, await line.journey(monday, { to: 1 }));
    await book(second, await line.journey(monday, { from: 1 }));
    await expect(book(third, await line.journey(monday, { from: 2 }))).rejects.toEqual(
      refusal('noSeatLeft'),
    );
  });

  it('is held to its seats by the database', async () => {
    const line = await addBookableLine(app, { seats: 1 });
    const [first, second] = await people(2);
    await book(first, await line.journey(monday));
    const { id } = await book(second, await line.journey(monday), true);
    await expect(app.db.seat.update({ where: { id }, data: { state: 'held' } })).rejects.toThrow(
      'TripLoad_not_overbooked',
    );
  });

  it('books a repeated request once, and nobody twice at one time', async () => {
    const line = await addBookableLine(app);
    const rider = await app.person();
    const body = { legs: [request(await line.journey(monday))] };
    const [once, again] = await Promise.all(
      [1, 2].map(() => rider.call(bookingsApi.book, { body })),
    );
    expect(again).toEqual(once);
    await expect(book(rider, await line.journey(monday, { run: 1 }))).rejects.toEqual(
      refusal('seatClash'),
    );
    expect((await rider.call(bookingsApi.mine, { query: { when: 'coming' } })).total).toBe(1);
  });

  it('books the way home in the same step, or neither way', async () => {
    const line = await addBookableLine(app, { seats: 1 });
    const [rider, rival] = await people(2);
    const out = await line.journey(monday, { from: 1 });
    const [back] = (await rider.call(bookingsApi.offer, { query: out })).waysBack;
    const home = await line.journey(monday, { direction: 'toHome', to: 2 });
    expect(back).toMatchObject({ tripId: home.tripId, alight: { stopId: home.toStopId } });

    const taken = await book(rival, home);
    const both = () =>
      rider.call(bookingsApi.book, { body: { legs: [request(out), request(home)] } });
    await expect(both()).rejects.toEqual(refusal('noSeatLeft'));
    expect(await app.db.seat.count({ where: { userId: rider.id } })).toBe(0);
    await cancel(rival, taken);
    expect(await both()).toMatchObject([{ state: 'held' }, { state: 'held' }]);
  });

  it('moves a booking, and keeps the first seat when the other trip is full', async () => {
    const line = await addLine({ seats: 1 });
    const [rider, rival] = await people(2);
    const seat = await book(rider, await line.journey(monday));
    const later = await line.journey(monday, { run: 1 });
    const blocking = await book(rival, later);
    const body = request(later);
    const move = () => rider.call(bookingsApi.move, { params: { id: seat.id }, body });

    await expect(move()).rejects.toEqual(refusal('noSeatLeft'));
    expect((await view(rider, seat)).state).toBe('held');
    await cancel(rival, blocking);
    expect((await rider.call(bookingsApi.otherTrips, { params: { id: seat.id } }))[0].tripId).toBe(
      later.tripId,
    );
    expect(await move()).toEqual(await move());
    expect(await view(rider, seat)).toMatchObject({ state: 'cancelled', strike: null });
  });

  it('gives a freed seat to the first in the waitlist who fits, and tells them', async () => {
    const line = await addBookableLine(app, { seats: 1 });
    const [early, late, long, short] = await people(4);
    const freed = await book(early, await line.journey(monday, { to: 1 }));
    await book(late, await line.journey(monday, { from: 1 }));
    const longWait = await book(long, await line.journey(monday), true);
    const shortWait = await book(short, await line.journey(monday, { to: 1 }), true);
    expect((await view(short, shortWait)).waitlistPosition).toBe(2);

    await cancel(early, freed);
    expect((await view(short, shortWait)).state).toBe('held');
    expect((await view(long, longWait)).waitlistPosition).toBe(1);
    expect(await noticeKinds(short)).toEqual(['seatFreed']);
  });

  it("refills a member's skipped day, which can then not be taken back", async () => {
    const line = await addBookableLine(app, { seats: 1 });
    const [member, rider] = await people(2);
    const { id } = await member.call(membersApi.join, {
      body: { code: line.code, stopId: line.stopIds.toSite[0] },
    });
    const seat = await book(rider, await line.journey(monday), true);
    await member.call(membersApi.skip, {
      params: { id },
      body: { fromDate: monday, toDate: monday, direction: 'toSite' },
    });
    expect((await view(rider, seat)).state).toBe('held');

    const [load] = await line.owner.call(seatReportsApi.load, {
      params: { id: line.id },
      query: { fromDate: monday, days: 1 },
    });
    expect(load).toMatchObject({
      taken: [1, 1, 1],
      members: 0,
      bookings: 1,
      refilled: 1,
      cashDuePiastres: 2500,
    });

    const [{ skips }] = await member.call(membersApi.mine);
    expect(await member.call(membersApi.unskip, { params: { id, skipId: skips[0].id } })).toEqual({
      fullDates: [monday],
    });
    expect((await view(rider, seat)).state).toBe('held');
  });

  it('puts the latest booking at the head of the waitlist in a smaller vehicle', async () => {
    const line = await addBookableLine(app);
    const [first, latest, waiting] = [
      await app.person(),
      await app.person({ name: 'Dina Adel' }),
      await app.person(),
    ];
    const journey = await line.journey(monday);
    const seats = [
      await book(first, journey),
      await book(latest, journey),
      await book(waiting, journey, true),
    ];
    const [params, vehicleId] = [{ id: journey.tripId }, await line.addVehicle(1)];

    expect(
      await line.owner.call(seatReportsApi.previewSwap, { params, query: { vehicleId } }),
    ).toEqual({ seats: 1, left: [{ id: seats[1].id, name: 'Dina', isMember: false }] });
    await line.owner.call(tripControlApi.swap, {
      params,
      body: { vehicleId, driverId: line.driver.id },
    });
    expect(await view(latest, seats[1])).toMatchObject({ bumped: true, waitlistPosition: 1 });

    await line.owner.call(tripControlApi.cancel, {
      body: { tripIds: [journey.tripId], note: 'Fog' },
    });
    for (const [index, person] of [first, latest, waiting].entries()) {
      expect((await view(person, seats[index])).state).toBe('released');
      expect(await noticeKinds(person)).toContain('tripCancelled');
    }
  });

  it("keeps one partner's reports from another", async () => {
    const [line, other] = [await addBookableLine(app), await addBookableLine(app)];
    const { tripId } = await line.journey(monday);
    await expect(
      other.owner.call(seatReportsApi.load, {
        params: { id: line.id },
        query: { fromDate: monday, days: 1 },
      }),
    ).rejects.toEqual(refusal('notFound'));
    await expect(
      other.owner.call(seatReportsApi.previewSwap, {
        params: { id: tripId },
        query: { vehicleId: await other.addVehicle(1) },
      }),
    ).rejects.toEqual(refusal('notFound'));
  });

  it('suggests the next unbooked run of the usual commute', async () => {
    const line = await addBookableLine(app);
    const rider = await app.person();
    expect(await rider.call(bookingsApi.usual)).toEqual({ usual: null });
    await book(rider, await line.journey(monday, { run: 1, from: 1 }));
    const next = await line.journey(tuesday, { run: 1, from: 1 });
    expect((await rider.call(bookingsApi.usual)).usual).toMatchObject({
      tripId: next.tripId,
      board: { stopId: next.fromStopId },
    });
  });
});

it('repeats a booking, skips a holiday, names the dates without a seat and renews itself', async () => {
  const line = await addBookableLine(app, {
    seats: 1,
    departures: [{ direction: 'toSite', days: everyDay, departTime: '07:00' }],
  });
  const [rider, rival] = await people(2);
  const operator = await app.person({ grant: { role: 'operator' } });
  await book(rival, await line.journey(tuesday));
  await operator.call(calendarApi.add, {
    body: {
      kind: 'holiday',
      name: 'Holiday',
      city: 'cairo',
      fromDate: '2027-01-18',
      toDate: '2027-01-18',
    },
  });
  await app.settle();

  const body = { days: [1, 2], legs: [request(await line.journey(monday))] };
  const [made] = await rider.call(bookingsApi.repeat, { body });
  expect(made.dates).toEqual([
    { date: monday, outcome: 'booked' },
    { date: tuesday, outcome: 'waiting' },
    { date: '2027-01-18', outcome: 'noService' },
    { date: '2027-01-19', outcome: 'booked' },
  ]);
  expect(await rider.call(bookingsApi.repeat, { body })).toEqual([made]);

  app.clock.set(`${monday}T06:30:00+02:00`);
  await app.runJob('schedule-trips');
  await app.runJob('renew-recurring-bookings');
  const [renewed] = await rider.call(bookingsApi.recurring);
  expect(renewed.dates.at(-1)).toEqual({ date: '2027-01-25', outcome: 'booked' });

  await rider.call(bookingsApi.endRecurring, { params: { id: made.id } });
  const { items } = await rider.call(bookingsApi.mine, { query: { when: 'coming' } });
  expect(items.map(({ serviceDate }) => serviceDate)).toEqual([monday]);
});
