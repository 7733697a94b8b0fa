import { bookingsApi, membersApi, tripControlApi } from '@fleet/contracts';
import fc from 'fast-check';
import { TestApp, type TestPerson } from './support';
import { addBookableLine, book, cancel, drive, request, view } from './support/booking';
import { type ModelSeat, SeatModel } from './support/seat-model';

jest.setTimeout(300_000);

const today = '2027-01-10';
const [memberCount, riderCount] = [2, 8];
const spans = [
  [0, 1],
  [0, 2],
  [0, 3],
  [1, 2],
  [1, 3],
  [2, 3],
];
const kinds = [
  'book',
  'book',
  'book',
  'wait',
  'wait',
  'wait',
  'wait',
  'cancel',
  'move',
  'move',
  'skip',
  'skip',
  'swap',
  'swap',
  'noShow',
] as const;

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(...kinds),
    pick: fc.nat(23),
    trip: fc.nat(1),
    span: fc.constantFrom(...spans),
    size: fc.integer({ min: 1, max: 3 }),
  }),
  { minLength: 30, maxLength: 30 },
);
type Step = typeof steps extends fc.Arbitrary<(infer Item)[]> ? Item : never;

let app: TestApp;
beforeAll(async () => {
  app = await TestApp.start({ now: `${today}T06:58:00+02:00` });
});
afterAll(() => app.close());

/** Two buses that leave together. The first has members, and has started so that it can be marked. */
async function setUp() {
  const departures = [
    { direction: 'toSite' as const, days: [0], departTime: '07:00', validTo: today },
  ];
  const options = { departures, booking: { strikeLimit: 30 } };
  const lines = [await addBookableLine(app, options), await addBookableLine(app, options)];
  const tripIds = await Promise.all(lines.map(async (line) => (await line.journey(today)).tripId));
  const riders: TestPerson[] = await Promise.all(
    Array.from({ length: riderCount }, () => app.person()),
  );
  const model = new SeatModel([2, 2]);
  const memberIds = [];
  for (let rider = 0; rider < memberCount; rider++) {
    const body = { code: lines[0].code, stopId: lines[0].stopIds.toSite[rider] };
    memberIds.push((await riders[rider].call(membersApi.join, { body })).id);
    model.book({ rider, trip: 0, from: rider, to: 3 }, false, true);
  }
  const bus = drive(app, lines[0], tripIds[0]);
  await bus.start();
  await app.db.tripProgress.updateMany({
    where: { tripId: tripIds[0] },
    data: { at: app.clock.now() },
  });
  const listRows = () =>
    app.db.seat.findMany({ where: { tripId: { in: tripIds } }, orderBy: { seq: 'asc' } });
  return { lines, tripIds, riders, model, memberIds, bus, listRows };
}
type World = Awaited<ReturnType<typeof setUp>>;

const answerOf = (call: Promise<{ state: string }>) =>
  call.then(
    ({ state }) => state,
    ({ code }) => code,
  );

async function toggleSkip({ riders, model, memberIds }: World, rider: number) {
  const [seat, params] = [model.seats[rider], { id: memberIds[rider] }];
  if (seat.state === 'skipped') {
    const [{ skips }] = await riders[rider].call(membersApi.mine);
    await riders[rider].call(membersApi.unskip, { params: { ...params, skipId: skips[0].id } });
    seat.state = model.fits(seat) ? 'held' : 'waiting';
  } else if (seat.state !== 'gone') {
    await riders[rider].call(membersApi.skip, { params, body: { fromDate: today, toDate: today } });
    model.free(seat, 'skipped');
  }
}

async function play(world: World, { kind, pick, trip, span: [from, to], size }: Step) {
  const { lines, tripIds, riders, model, bus } = world;
  const rider = memberCount + (pick % (riderCount - memberCount));
  const wish = { rider, trip, from, to };
  const journey = await lines[trip].journey(today, { from, to });
  const rows = await world.listRows();
  const rowOf = (seat: ModelSeat) => rows[model.seats.indexOf(seat)];
  const [own] = model.liveOf(rider);

  if (kind === 'book' || kind === 'wait') {
    expect(await answerOf(book(riders[rider], journey, kind === 'wait'))).toBe(
      model.book(wish, kind === 'wait'),
    );
  } else if (kind === 'cancel' && own) {
    await cancel(riders[rider], rowOf(own));
    model.free(own);
  } else if (kind === 'move' && own) {
    const moving = riders[rider].call(bookingsApi.move, {
      params: { id: rowOf(own).id },
      body: request(journey),
    });
    expect(await answerOf(moving)).toBe(model.move(own, wish));
  } else if (kind === 'skip') {
    await toggleSkip(world, pick % memberCount);
  } else if (kind === 'swap') {
    const { owner, driver, addVehicle } = lines[trip];
    await owner.call(tripControlApi.swap, {
      params: { id: tripIds[trip] },
      body: { vehicleId: await addVehicle(size), driverId: driver.id },
    });
    model.resize(trip, size);
  } else if (kind === 'noShow') {
    const absent = model.queue(0, 'held').at(-1);
    if (!absent) return;
    await bus.mark(rowOf(absent), 'no_show', absent.from);
    model.free(absent);
  }
}

async function compare({ tripIds, riders, model, listRows }: World) {
  const rows = await listRows();
  const stateOf = ({ state }) => (state === 'cancelled' || state === 'missed' ? 'gone' : state);
  expect(rows.map(stateOf)).toEqual(model.seats.map(({ state }) => state));

  for (const [trip, tripId] of tripIds.entries()) {
    const { seats, taken } = await app.db.tripLoad.findUniqueOrThrow({ where: { tripId } });
    expect(seats).toBe(model.sizes[trip]);
    for (const stretch of [0, 1, 2]) {
      expect(taken[stretch] ?? 0).toBe(model.taken(trip, stretch));
      expect(model.taken(trip, stretch)).toBeLessThanOrEqual(seats);
    }
    const queue = model.queue(trip);
    expect(queue.filter((seat) => model.fits(seat))).toEqual([]);
    const last = queue.at(-1);
    if (last)
      expect(
        (await view(riders[last.rider], rows[model.seats.indexOf(last)])).waitlistPosition,
      ).toBe(queue.length);
  }
}

it('agrees with a simple model under random book, cancel, skip, move, swap and no-show', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const world = await setUp();
      for (const step of script) {
        await play(world, step);
        await compare(world);
      }
    }),
    { seed: 7, numRuns: Number(process.env.MODEL_RUNS ?? 8), endOnFailure: true },
  ));
