import {
  bookingsApi,
  linesApi,
  membersApi,
  plansApi,
  profileApi,
  rosterApi,
  seatDifferences,
} from '@fleet/contracts';
import { TestApp } from './support';
import { noticeKinds, refusal, request } from './support/booking';
import { addRoster } from './support/studio';

const [sunday, thursday, nextSunday] = ['2027-01-10', '2027-01-14', '2027-01-17'];
let app: TestApp;

beforeAll(async () => {
  app = await TestApp.start({ now: '2027-01-07T10:00:00Z' });
});
afterAll(() => app.close());

/** One running van from two neighbourhoods, with a colleague who books it every week. */
async function addRunningLine(seats = 14) {
  const site = await addRoster(app);
  const { admin, dispatcher, company, phones } = site;
  const [{ lineId, toSite }] = (await site.approve(await site.plan())).lines;
  const params = { id: lineId };
  const { crew } = await site.addCrew(seats);
  await dispatcher.call(linesApi.assign, { params, body: crew });
  await app.db.line.update({ where: params, data: { audience: 'public' } });
  const line = await admin.call(linesApi.get, { params });
  const tripOn = (date: string) =>
    app.db.trip.findFirstOrThrow({
      where: { lineId, direction: 'toSite', serviceDate: new Date(date) },
      include: { stops: { orderBy: { order: 'asc' } } },
    });
  const seatOf = async ({ id: userId }, date: string) => {
    const trip = await tripOn(date);
    const seat = await app.db.seat.findFirst({ where: { userId, tripId: trip.id, state: 'held' } });
    return seat && trip.stops[seat.fromOrder].stopId;
  };
  const people = await site.people();
  const rowsAt = (stop: number) =>
    toSite.stops[stop].riders.map(({ id }) => Number(people.find((p) => p.id === id).staffNo));
  async function signUp(row: number) {
    const rider = await app.person({ contact: `+2${phones[row]}` });
    const [{ id }] = await rider.call(rosterApi.invitations);
    await rider.call(rosterApi.acceptInvitation, { params: { id } });
    return Object.assign(rider, { staffId: id });
  }
  const stopIds = line.ways.toSite.stops.map(({ id }) => id);
  const booker = await app.person();
  const journey = {
    tripId: (await tripOn(sunday)).id,
    fromStopId: stopIds[0],
    toStopId: stopIds.at(-1),
  };
  await booker.call(bookingsApi.repeat, { body: { legs: [request(journey)], days: [0, 4] } });
  const countLines = () => app.db.line.count({ where: { companyId: company.id } });
  return { ...site, line, stopIds, booker, tripOn, seatOf, rowsAt, signUp, countLines };
}

const snapshot = async (lineId: string) => ({
  trips: await app.db.trip.findMany({ where: { lineId }, orderBy: { id: 'asc' } }),
  members: await app.db.lineMember.findMany({ where: { lineId }, orderBy: { id: 'asc' } }),
  seats: await app.db.seat.findMany({ where: { member: { lineId } }, orderBy: { id: 'asc' } }),
  notices: await app.db.notification.count(),
});

it.each([true, false])(
  'leaves an unchanged line alone (fewest changes: %s)',
  async (fewestChanges) => {
    const { line, plan, approve, signUp, countLines } = await addRunningLine();
    await signUp(0);
    const before = await snapshot(line.id);
    const again = await approve(await plan({ fewestChanges }), { startsOn: nextSunday });
    expect(again.lines.map(({ lineId }) => lineId)).toEqual([line.id]);
    expect(await countLines()).toBe(1);
    if (fewestChanges) expect(await snapshot(line.id)).toEqual(before);
  },
);

it('moves a stop from the start date, with everyone who uses it, and tells only them', async () => {
  const running = await addRunningLine();
  const { admin, line, stopIds, booker, plan, approve, seatOf, tripOn, rowsAt, signUp } = running;
  const [moved, kept] = [await signUp(rowsAt(0)[0]), await signUp(rowsAt(stopIds.length - 2)[0])];
  const guest = await app.person();
  const { id } = await guest.call(membersApi.join, {
    body: { code: line.code, stopId: stopIds[0] },
  });
  await guest.call(membersApi.skip, {
    params: { id },
    body: { fromDate: '2027-01-18', toDate: '2027-01-18' },
  });
  const tripId = (await tripOn(nextSunday)).id;
  await app.db.notification.deleteMany();

  const proposed = await plan({ fewestChanges: true });
  const [{ riders }] = proposed.lines[0].toSite.stops;
  const farthest = riders.toSorted((a, b) => b.walkM - a.walkM)[0];
  const { home } = proposed.people.find((person) => person.id === farthest.id);
  const edit = { kind: 'moveStop' as const, line: 1, stop: 0, to: home };
  const edited = await admin.call(plansApi.edit, {
    params: { id: proposed.id },
    body: { revision: proposed.revision, edit },
  });
  await approve(edited, { startsOn: nextSunday });

  const after = await admin.call(linesApi.get, { params: { id: line.id } });
  const { code, name, driverId, partnerId } = line;
  expect(after).toMatchObject({
    code,
    name,
    driverId,
    partnerId,
    members: 11,
    routeFrom: nextSunday,
  });
  const newStopId = after.ways.toSite.stops[0].id;
  expect(stopIds).not.toContain(newStopId);
  expect((await tripOn(nextSunday)).id).toBe(tripId);
  for (const rider of [moved, guest, booker]) {
    expect([await seatOf(rider, thursday), await seatOf(rider, nextSunday)]).toEqual([
      stopIds[0],
      newStopId,
    ]);
  }
  expect(await seatOf(guest, '2027-01-18')).toBeNull();
  expect(await noticeKinds(moved)).toContain('placeMoved');
  expect(await noticeKinds(booker)).toContain('bookedStopMoved');
  expect(await noticeKinds(kept)).toEqual([]);
  const places = await moved.call(membersApi.mine);
  expect(places.map((place) => place.line.ways.toSite.stops[0].id)).toEqual([
    stopIds[0],
    newStopId,
  ]);

  // Trips that appear later are booked at the new stop.
  app.clock.advance(3 * 86_400);
  await app.runJob('schedule-trips');
  await app.runJob('renew-recurring-bookings');
  expect(await seatOf(booker, '2027-01-24')).toBe(newStopId);
  app.clock.advance(-3 * 86_400);
});

it('asks for a larger vehicle when the riders outgrow it', async () => {
  const { rows, save, plan, approve, dispatcher } = await addRunningLine(10);
  await save([...rows, '50,Joiner,,House,8-4,30.0385,31.205']);
  await approve(await plan({ fewestChanges: true }), { startsOn: nextSunday });
  expect(await noticeKinds(dispatcher)).toContain('lineOutgrown');
});

it('tells a recurring rider when their bus goes, and ends the booking', async () => {
  const { admin, line, booker } = await addRunningLine();
  await admin.call(linesApi.setStatus, { params: { id: line.id }, body: { status: 'archived' } });
  expect(await noticeKinds(booker)).toContain('recurringEnds');
  expect(await booker.call(bookingsApi.recurring)).toEqual([]);
});

it('plans for a leaver until their date', async () => {
  const { admin, plan, approve, signUp, seatOf } = await addRunningLine();
  const leaver = await signUp(0);
  await admin.call(rosterApi.leave, {
    params: { id: leaver.staffId },
    body: { fromDate: nextSunday },
  });

  const now = await plan({ fewestChanges: true });
  expect([now.figures.placed, seatDifferences(now.before, now.lines)]).toEqual([10, []]);
  await approve(now);
  expect([await seatOf(leaver, thursday), await seatOf(leaver, nextSunday)]).toEqual([
    expect.any(String),
    null,
  ]);

  const later = await plan({ fewestChanges: true, forDate: nextSunday });
  expect(later.figures.placed).toBe(9);
  await expect(approve(later)).rejects.toEqual(refusal('planStartsTooEarly'));
  await approve(later, { startsOn: nextSunday });
  expect(await seatOf(leaver, thursday)).not.toBeNull();
});

it("keeps a roster row's seat when its account is deleted", async () => {
  const { signUp, tripOn } = await addRunningLine();
  const rider = await signUp(0);
  await rider.call(profileApi.erase);
  const where = { tripId: (await tripOn(sunday)).id, member: { staffId: rider.staffId } };
  expect(await app.db.seat.findMany({ where })).toMatchObject([
    { state: 'held', userId: null, name: 'Person0' },
  ]);
});
