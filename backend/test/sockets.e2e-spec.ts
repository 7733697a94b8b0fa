import { randomUUID } from 'node:crypto';
import {
  catchUpCommand,
  chatApi,
  drivingApi,
  locationEvent,
  meApi,
  membersApi,
  roomCommands,
  trackingApi,
  tripRoom,
} from '@fleet/contracts';
import fc from 'fast-check';
import { EndpointDirectory } from '../src/http/endpoint-directory';
import { describeDto } from '../src/http/openapi';
import { Realtime } from '../src/realtime/realtime.service';
import { Settings } from '../src/settings/settings';
import { ApiCaller, TestApp, addCommute, cairoStops, sendOver, waitFor } from './support';
import { fitting } from './support/fitting';
import { openClient } from './support/real-client';

const sunday = '2027-01-10';
let app: TestApp;
let endpoints;
const sockets = [];

beforeAll(async () => {
  app = await TestApp.start({ now: `${sunday}T05:00:00Z` });
  const routes = app.get(EndpointDirectory).list();
  endpoints = [
    ...routes.map(({ endpoint }) => endpoint),
    ...Object.values(roomCommands),
    catchUpCommand,
  ].filter(({ socketEvent }) => socketEvent);
});
afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));
afterAll(() => app.close());

const connect = async (person) => sockets[sockets.push(await person.connect()) - 1];
const ask = (socket, event, ...args) => socket.timeout(30_000).emitWithAck(event, ...args);

/** A running trip, everyone who has to do with it, and their likes from another company and partner. */
async function addCast() {
  const [ours, theirs] = [await addCommute(app), await addCommute(app)];
  const people = {
    driver: ours.driver,
    rider: await ours.join(0, 'Salma Adel'),
    fellowRider: await ours.join(1),
    dispatcher: ours.dispatcher,
    admin: ours.admin,
    operator: await app.person({ grant: { role: 'operator' } }),
    fellowDriver: (await ours.addCrew()).driver,
    otherRider: await theirs.join(),
    otherParent: await app.person({ grant: { role: 'parent' } }),
    otherDriver: theirs.driver,
    otherDispatcher: theirs.dispatcher,
    otherAdmin: theirs.admin,
  };
  const { id: tripId } = await ours.trip(sunday);
  await ours.start(tripId);
  const seat = await app.db.seat.findFirstOrThrow({ where: { tripId, userId: people.rider.id } });
  const { lat, lng } = cairoStops[0];
  const point = { lat, lng, at: app.clock.now().toISOString() };
  const atStop = () => ({ ...ours.action(tripId), stopId: ours.stopIds[0] });
  const bodies = {
    start: () => ours.action(tripId),
    pickup: () => ({ ...atStop(), memberRefs: [seat.id], status: 'picked_up' }),
    walkOn: atStop,
    stop: () => ({ ...atStop(), event: 'arrived' }),
    breakdown: () => ours.action(tripId),
    location: () => ({ tripId, ...point }),
    locations: () => ({ tripId, points: [point] }),
    fare: () => ({ seatId: seat.id }),
    message: () => ({ threadId: tripId, clientId: randomUUID(), text: 'Hello' }),
    join: () => ({ room: tripRoom(tripId) }),
    leave: () => ({ room: tripRoom(tripId) }),
    catchUp: () => ({ awayS: 0 }),
    end: () => ours.action(tripId),
  };
  return { ...ours, people, tripId, bodies };
}

const onTheTrip = ['driver', 'rider', 'fellowRider', 'dispatcher', 'admin', 'operator'];

it('refuses a socket with no token, or a forged one', async () => {
  const { accessToken } = await app.person();
  for (const token of [undefined, `${accessToken}x`, { token: accessToken }]) {
    const caller = new ApiCaller(app.url, token as string);
    await expect(caller.connect()).rejects.toThrow('signedOut');
  }
});

it("takes each event on a trip from that trip's people only", async () => {
  const { people, bodies } = await addCast();
  const everyone = Object.keys(people);
  const allowed = {
    start: ['driver', 'dispatcher'],
    pickup: ['driver', 'dispatcher'],
    walkOn: ['driver'],
    stop: ['driver'],
    breakdown: ['driver'],
    location: ['driver'],
    locations: ['driver'],
    fare: ['driver'],
    message: onTheTrip,
    join: onTheTrip,
    leave: everyone,
    catchUp: everyone,
    end: ['driver', 'dispatcher'],
  };
  expect(endpoints.map(({ socketEvent }) => socketEvent).sort()).toEqual(
    Object.keys(allowed).sort(),
  );

  const open = await Promise.all(Object.values(people).map(connect));
  const admitted = {};
  for (const event of Object.keys(allowed)) {
    admitted[event] = [];
    for (const [index, socket] of open.entries()) {
      const { error } = await ask(socket, event, bodies[event]());
      if (![403, 404].includes(error?.status)) admitted[event].push(everyone[index]);
    }
  }
  expect(admitted).toEqual(allowed);
});

it('opens each room to its own people, and shows each only what is theirs', async () => {
  const { people, tripId, partner, company, bodies, driver } = await addCast();
  const rooms = {
    [`trip:${tripId}`]: onTheTrip,
    [`thread:${tripId}`]: onTheTrip,
    [`fleet:${partner.id}`]: ['dispatcher', 'operator'],
    [`fleet:${company.id}`]: ['admin', 'operator'],
    [`user:${people.rider.id}`]: [],
  };
  const kinds = new Set(Object.keys(rooms).map((room) => room.split(':')[0]));
  expect(kinds).toEqual(new Set(['user', ...app.get(Realtime)['rules'].keys()]));

  const joined = Object.fromEntries(Object.keys(rooms).map((room) => [room, []]));
  const heard = [];
  for (const [name, person] of Object.entries(people)) {
    const socket = await connect(person);
    socket.onAny((event, payload) => heard.push({ name, event, payload }));
    for (const room in rooms) if ((await ask(socket, 'join', { room })).ok) joined[room].push(name);
  }
  expect(joined).toEqual(rooms);

  await driver.call(trackingApi.send, { body: bodies.location() });
  await driver.call(drivingApi.mark, { body: bodies.pickup() as never });
  await people.rider.call(chatApi.send, { body: bodies.message() });
  // An answer comes after all that was sent to that socket before it.
  await Promise.all(sockets.map((socket) => ask(socket, 'catchUp', bodies.catchUp())));

  const inOrder = (list) =>
    Object.keys(people).filter((key) => list.some(({ name }) => name === key));
  const whoHeard = (kind) => inOrder(heard.filter(({ event }) => event === kind));
  expect(inOrder(heard)).toEqual(onTheTrip);
  expect(whoHeard('location')).toEqual(onTheTrip);
  expect(whoHeard('message')).toEqual(onTheTrip);
  expect(whoHeard('pickup')).toEqual(onTheTrip.filter((name) => name !== 'fellowRider'));
  const said = JSON.stringify(heard);
  expect(said).toContain('Salma');
  expect(said).not.toMatch(/Adel|@example/);
});

it('keeps out a member who is removed while their join is being checked', async () => {
  const { people, tripId, admin, params } = await addCast();
  const [socket, realtime] = [await connect(people.rider), app.get(Realtime)];
  const mayJoin = realtime.mayJoin.bind(realtime);
  jest.spyOn(realtime, 'mayJoin').mockImplementationOnce(async (actor, room) => {
    const wasAllowed = await mayJoin(actor, room);
    const memberId = people.rider.membership.id;
    await admin.call(membersApi.remove, { params: { ...params, memberId } });
    return wasAllowed;
  });
  await ask(socket, 'join', { room: tripRoom(tripId) });
  expect(realtime['server'].sockets.adapter.rooms.has(tripRoom(tripId))).toBe(false);
});

it('answers malformed events without a fault, and stores nothing of one that it refuses', async () => {
  const { driver, bodies, tripId } = await addCast();
  const socket = await connect(driver);
  const countRows = () =>
    app.db
      .$queryRaw`SELECT (SELECT count(*) FROM "TripAction") actions, (SELECT count(*) FROM "WalkOn") "walkOns",
      (SELECT count(*) FROM "PickupEvent") marks, (SELECT count(*) FROM "LocationFix") points, (SELECT count(*) FROM "Message") messages`;
  const deep = Array.from({ length: 500 }).reduce((inner) => ({ inner }), {});
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom<unknown>(
      Buffer.from('bytes'),
      deep,
      '\0',
      '\ud800',
      1e308,
      JSON.parse('{"__proto__":1,"toString":1}'),
    ),
  );
  const faults = [];
  for (const { socketEvent: event, body } of endpoints) {
    const spoiled = fc
      .tuple(fc.constantFrom('extra', ...Object.keys(bodies[event]())), junk)
      .map(([name, value]) => ({ ...bodies[event](), [name]: value }));
    const odd = body ? fitting(describeDto(body), fc.constant(tripId)) : junk;
    for (const payload of fc.sample(fc.oneof(junk, odd, spoiled, spoiled), {
      seed: 9,
      numRuns: 40,
    })) {
      const before = await countRows();
      const { error } = await ask(socket, event, payload);
      if (error?.status >= 500) faults.push([event, payload]);
      if (error) expect(await countRows()).toEqual(before);
    }
  }
  expect(faults).toEqual([]);

  for (const event of ['error', '__proto__', '', 7])
    expect(await ask(socket, event, {})).toMatchObject({ error: { status: 404 } });
});

it('closes a socket that sends more than 2 MB, and no other', async () => {
  const person = await app.person();
  const [loud, quiet] = [await connect(person), await connect(person)];
  loud.emit('message', { text: 'x'.repeat(2.1 * 1024 * 1024) });
  await waitFor(() => loud.disconnected);
  expect(await sendOver(quiet, catchUpCommand, { awayS: 0 })).toEqual({
    waitMs: expect.any(Number),
  });
});

it("closes a socket when its token runs out, and the app's client is back in its rooms", async () => {
  const { people, tripId, driver, bodies } = await addCast();
  const { env } = app.get(Settings);
  const shortLife = jest.replaceProperty(env, 'ACCESS_TOKEN_S', 3);
  const client = await openClient(app, people.rider).finally(() => shortLife.restore());
  const token = await client.session.getToken();
  client.live.join(tripRoom(tripId));
  const positions = [];
  client.live.on(locationEvent, (update) => positions.push(update));
  await waitFor(async () => (await client.session.getToken()) !== token);

  await expect(new ApiCaller(app.url, token).connect()).rejects.toThrow('signedOut');
  await waitFor(async () => {
    app.clock.advance(1);
    const at = app.clock.now().toISOString();
    await driver.call(trackingApi.send, { body: { ...bodies.location(), at } });
    return positions.length;
  });
  expect(await client.call(meApi.get)).toMatchObject({ id: people.rider.id });
  client.live.close();
});
