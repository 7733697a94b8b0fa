import { randomUUID } from 'node:crypto';
import { bookingsApi, drivingApi, paymentsApi, tripControlApi } from '@fleet/contracts';
import { TestApp } from './support';
import {
  type BookableLine,
  addBookableLine,
  book,
  cancel,
  drive,
  noticeKinds,
  refusal,
  request,
  view,
} from './support/booking';

const today = '2027-01-10';
let app: TestApp;
let line: BookableLine;

const setTime = (time: string, date = today) => app.clock.set(`${date}T${time}:00+02:00`);

async function bookedTrip(from = 0) {
  const [rider, journey] = [await app.person(), await line.journey(today, { from })];
  return {
    rider,
    journey,
    seat: await book(rider, journey),
    bus: drive(app, line, journey.tripId),
  };
}

beforeAll(async () => {
  app = await TestApp.start();
});
beforeEach(async () => {
  setTime('05:00');
  line = await addBookableLine(app, { seats: 1 });
});
afterAll(() => app.close());

describe('on the spot', () => {
  it('books a running bus until it leaves the stop, but not while it is silent', async () => {
    const rider = await app.person({ name: 'Hoda Sami' });
    const [here, onward] = [await line.journey(today), await line.journey(today, { from: 1 })];
    const bus = drive(app, line, here.tripId);
    setTime('07:00');
    await bus.start();
    await bus.report(0);
    await bus.pass(0, 'left');
    await expect(book(rider, here)).rejects.toEqual(refusal('busHasLeft'));

    app.clock.advance(61);
    await expect(book(rider, onward)).rejects.toEqual(refusal('busOutOfContact'));
    await bus.report(0);
    expect((await rider.call(bookingsApi.offer, { query: onward })).onItsWay).toBe(true);
    await book(rider, onward);
    const { passengers } = await line.owner.call(tripControlApi.inspect, {
      params: { id: here.tripId },
    });
    expect(passengers).toMatchObject([{ name: 'Hoda', kind: 'booking', fromOrder: 1 }]);
  });

  it('takes no booking for a bus that has not set off well past its time', async () => {
    setTime('07:06');
    await expect(book(await app.person(), await line.journey(today, { from: 2 }))).rejects.toEqual(
      refusal('busOutOfContact'),
    );
  });

  it('offers the next bus to someone who missed theirs', async () => {
    const { rider, seat, bus } = await bookedTrip();
    setTime('07:01');
    await bus.start();
    await bus.pass(0, 'left');
    const next = await line.journey(today, { run: 1 });
    const offers = await rider.call(bookingsApi.otherTrips, { params: { id: seat.id } });
    expect(offers.find(({ lineId }) => lineId === line.id).tripId).toBe(next.tripId);
    expect(
      (await rider.call(bookingsApi.move, { params: { id: seat.id }, body: request(next) })).state,
    ).toBe('held');
  });
});

describe('strikes', () => {
  it.each([
    ['06:00', false],
    ['06:01', true],
  ])('cancelling the 07:00 at %s: %s', async (time, strike) => {
    const { rider, seat } = await bookedTrip();
    setTime(time);
    expect(await cancel(rider, seat)).toEqual({ strike });
    expect(await cancel(rider, seat)).toEqual({ strike });
  });

  it('spares a seat that came from the waitlist after the cut-off', async () => {
    const { rider, seat, journey } = await bookedTrip();
    const waiter = await app.person();
    const waited = await book(waiter, journey, true);
    setTime('06:30');
    await cancel(rider, seat);
    expect(await cancel(waiter, waited)).toEqual({ strike: false });
  });

  it('lifts a late cancellation when the bus never comes', async () => {
    const { rider, seat, journey } = await bookedTrip();
    setTime('06:30');
    await cancel(rider, seat);
    await line.owner.call(tripControlApi.cancel, {
      body: { tripIds: [journey.tripId], note: 'Fog' },
    });
    expect((await view(rider, seat)).strike).toBeNull();
  });

  it.each([
    ['06:55', null, 'busMissed'],
    ['07:02', 'noShow', 'strikeGiven'],
    ['07:06', null, 'busMissed'],
  ])('a no-show with the bus there at %s: %s', async (time, strike, notice) => {
    const { rider, seat, bus } = await bookedTrip();
    setTime(time);
    await bus.start();
    await bus.mark(seat, 'no_show');
    expect(await view(rider, seat)).toMatchObject({ state: 'missed', strike });
    expect(await noticeKinds(rider)).toContain(notice);
  });

  it('is lifted by a boarding that syncs after the trip', async () => {
    const { rider, seat, bus, journey } = await bookedTrip();
    setTime('07:01');
    await bus.start();
    await bus.mark(seat, 'no_show');
    setTime('07:30');
    await bus.end();
    await line.driver.call(drivingApi.mark, {
      body: {
        tripId: journey.tripId,
        clientId: randomUUID(),
        stopId: journey.fromStopId,
        memberRefs: [seat.id],
        status: 'picked_up',
        at: `${today}T07:02:00+02:00`,
        seq: 3,
      },
    });
    expect(await view(rider, seat)).toMatchObject({ boarded: true, strike: null });
  });

  it('limits three strikes to same-day booking', async () => {
    const rider = await app.person();
    setTime('06:30');
    for (let strike = 0; strike < 3; strike++)
      await cancel(rider, await book(rider, await line.journey(today)));
    await expect(book(rider, await line.journey('2027-01-11'))).rejects.toEqual(
      refusal('sameDayOnly'),
    );
    expect((await book(rider, await line.journey(today))).state).toBe('held');
    setTime('06:31', '2027-01-17');
    expect((await book(await app.signIn(rider.id), await line.journey('2027-01-18'))).state).toBe(
      'held',
    );
  });
});

it("records a cash fare once, for the trip's own driver", async () => {
  const { rider, seat, bus } = await bookedTrip();
  const other = await addBookableLine(app);
  const body = { seatId: seat.id };
  const cashOf = (person) => person.call(paymentsApi.driverCash, { query: { date: today } });
  setTime('07:00');
  await bus.start();
  await bus.mark(seat, 'picked_up');
  expect(await cashOf(line.owner)).toMatchObject([{ fares: 0, uncollectedPiastres: 2500 }]);

  await expect(other.driver.call(paymentsApi.collectFare, { body })).rejects.toEqual(
    refusal('notFound'),
  );
  await Promise.all([1, 2].map(() => line.driver.call(paymentsApi.collectFare, { body })));
  expect(await cashOf(line.driver)).toMatchObject([
    { fares: 1, collectedPiastres: 2500, uncollectedPiastres: 0 },
  ]);
  expect(await cashOf(other.owner)).toEqual([]);
  expect((await view(rider, seat)).paid).toBe(true);
});
