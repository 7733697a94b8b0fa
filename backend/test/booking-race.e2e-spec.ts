import { addServiceDays, bookingsApi } from '@fleet/contracts';
import {
  type LocalServer,
  TestApp,
  type TestPerson,
  needing,
  startFleet,
  startPostgres,
} from './support';
import { addBookableLine, request } from './support/booking';

jest.setTimeout(300_000);

needing(['initdb'], describe)('two servers on one PostgreSQL', () => {
  let postgres: LocalServer;
  let servers: LocalServer[] = [];
  let app: TestApp;
  let riders: TestPerson[];

  const on = (rider: TestPerson, turn: number) => rider.at(servers[turn % 2].url);
  const inDays = (days: number) => addServiceDays(app.clock.today(), days);

  async function tally(calls: Promise<string>[]) {
    const counts = {};
    for (const answer of await Promise.all(calls.map((call) => call.catch(({ code }) => code))))
      counts[answer] = (counts[answer] ?? 0) + 1;
    return counts;
  }

  const bookOn = (rider: TestPerson, turn: number, leg) =>
    on(rider, turn)
      .call(bookingsApi.book, { body: { legs: [leg] } })
      .then(([seat]) => seat.state);

  beforeAll(async () => {
    postgres = await startPostgres();
    const env = { DATABASE_URL: postgres.url };
    app = await TestApp.start({ env });
    servers = await Promise.all([1, 2].map(() => startFleet(['serve'], { env })));
    riders = await Promise.all(Array.from({ length: 500 }, () => app.person()));
  });
  afterAll(async () => {
    await Promise.all([app?.close(), ...servers.map((server) => server.close())]);
    await postgres?.close();
  });

  it('confirms exactly 14 of 500 parallel requests, and answers every other clearly', async () => {
    const journey = await (await addBookableLine(app, { seats: 14 })).journey(inDays(1));
    const answers = await tally(riders.map((rider, turn) => bookOn(rider, turn, request(journey))));
    expect(answers).toEqual({ held: 14, noSeatLeft: 486 });
    expect(await app.db.seat.count({ where: { tripId: journey.tripId } })).toBe(14);
  });

  it('gives one rider one seat, whether they repeat a request or try two buses', async () => {
    const line = await addBookableLine(app, { seats: 100 });
    const [first, second] = [
      await line.journey(inDays(2)),
      await line.journey(inDays(2), { run: 1 }),
    ];
    const answers = await tally(
      riders.slice(0, 50).flatMap((rider) => {
        const [one, other] = [request(first), request(second)];
        return [one, one, other, other].map((leg, turn) => bookOn(rider, turn, leg));
      }),
    );
    expect(answers).toEqual({ held: 100, seatClash: 100 });
    expect(
      await app.db.seat.count({ where: { tripId: { in: [first.tripId, second.tripId] } } }),
    ).toBe(50);
  });

  it('leaves no seat empty and no deadlock while riders cross over, cancel and queue', async () => {
    const line = await addBookableLine(app, { seats: 14 });
    const journeys = [await line.journey(inDays(3)), await line.journey(inDays(3), { run: 1 })];
    const holders = riders.slice(0, 28);
    const seats = await Promise.all(
      holders.map((rider, turn) =>
        rider.call(bookingsApi.book, { body: { legs: [request(journeys[turn % 2])] } }),
      ),
    );
    const answers = await tally([
      ...holders.map((rider, turn) => {
        const params = { id: seats[turn][0].id };
        const change =
          turn % 3
            ? on(rider, turn).call(bookingsApi.move, {
                params,
                body: request(journeys[(turn + 1) % 2], true),
              })
            : on(rider, turn).call(bookingsApi.cancel, { params });
        return change.then(() => 'done');
      }),
      ...riders
        .slice(28, 68)
        .map((rider, turn) =>
          bookOn(rider, turn >> 1, request(journeys[turn % 2], true)).then(() => 'done'),
        ),
    ]);
    expect(answers).toEqual({ done: 68 });
    for (const { tripId } of journeys) {
      expect(await app.db.tripLoad.findUnique({ where: { tripId } })).toMatchObject({
        taken: [14, 14, 14],
      });
    }
  });
});
