import { randomUUID } from 'node:crypto';
import {
  chatApi,
  citiesApi,
  drivingApi,
  historyApi,
  inboxApi,
  requestsApi,
  trackingApi,
  tripControlApi,
  tripsApi,
} from '@fleet/contracts';
import { UsersService } from '../src/users/users.service';
import { TestApp, addOrganisations, cairoStops } from './support';

const [pickup, , dropoff] = cairoStops;
const start = '2027-01-10T07:00:00Z';
const hourS = 3600;
let app: TestApp;
let operator;

beforeAll(async () => {
  app = await TestApp.start({ now: start });
  operator = await app.person({ grant: { role: 'operator' } });
});
beforeEach(() => app.clock.set(start));
afterAll(() => app.close());

const wish = (changes = {}) => ({
  body: { clientId: randomUUID(), category: 'van', pickup, dropoff, passengers: 10, ...changes },
});
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const price = { pricePiastres: 400_00 };

/** A request taken as far as `state`. */
async function reach(state: 'submitted' | 'quoted' | 'confirmed' | 'assigned') {
  const rider = await app.person({ name: 'Salma Adel' });
  const { dispatcher, addCrew } = await addOrganisations(app);
  const { crew, driver } = await addCrew();
  const { id } = await rider.call(requestsApi.create, wish());
  const params = { id };
  const steps = [
    () => operator.call(requestsApi.quote, { params, body: price }),
    () => rider.call(requestsApi.confirm, { params, body: price }),
    () => dispatcher.call(requestsApi.assign, { params, body: crew }),
  ];
  const read = () => rider.call(requestsApi.get, { params });
  while ((await read()).state !== state) await steps.shift()();
  const tripId = (await read()).trip?.id;
  let seq = 0;
  return {
    ...{ rider, dispatcher, driver, crew, addCrew, id, params, tripId, read },
    cancel: (body = {}) => rider.call(requestsApi.cancel, { params, body }),
    drive: (endpoint) =>
      driver.call(endpoint, {
        body: { tripId, clientId: randomUUID(), at: app.clock.now().toISOString(), seq: ++seq },
      }),
    notices: async (person = rider) =>
      (await person.call(inboxApi.list, { query: {} })).items.map(({ kind }) => kind),
  };
}

it('refuses each broken rule beside its field, and takes what is just inside', async () => {
  const rider = await app.person();
  const inMinutes = (minutes) => ({ when: app.clock.inSeconds(minutes * 60).toISOString() });
  const broken = [
    [{ passengers: 15 }, 'passengers', 'tooManyPassengers'],
    [{ passengers: null }, 'passengers', 'required'],
    [{ category: 'truck', passengers: null, cargoNote: ' ' }, 'cargoNote', 'cargoNoteNeeded'],
    [{ category: 'pickupTruck', passengers: 1 }, 'cargoNote', 'cargoNoteNeeded'],
    [{ pickup: { label: 'Aswan', lat: 24.09, lng: 32.9 } }, 'pickup', 'outsideServiceArea'],
    [{ dropoff: { label: 'Alexandria', lat: 31.2, lng: 29.92 } }, 'dropoff', 'outsideServiceArea'],
    [{ dropoff: pickup }, 'dropoff', 'requestGoesNowhere'],
    [inMinutes(14.9), 'when', 'requestTimeOutOfRange'],
    [inMinutes(30 * 1440 + 1), 'when', 'requestTimeOutOfRange'],
  ];
  for (const [changes, path, code] of broken)
    await expect(rider.call(requestsApi.create, wish(changes))).rejects.toMatchObject({
      fields: [{ path, code }],
    });
  const fine = [
    { passengers: 14 },
    inMinutes(15),
    inMinutes(30 * 1440),
    { category: 'truck', passengers: null, cargoNote: 'Desks' },
  ];
  for (const changes of fine) await rider.call(requestsApi.create, wish(changes));
  expect((await rider.call(requestsApi.mine, { query: {} })).total).toBe(fine.length);
});

it("estimates from road km at the operator's rates, and makes one request of a repeat", async () => {
  const rider = await app.person();
  const rate = { category: 'suv', seats: 6, basePiastres: 50_00, kmPiastres: 10_00 };
  await operator.call(requestsApi.setRate, { body: { ...rate, cancelFeePiastres: 0 } });
  const rates = await rider.call(requestsApi.rates);
  expect(rates.filter(({ example }) => !example)).toMatchObject([rate]);

  const sent = wish({ category: 'suv', passengers: 6 });
  const [first, again] = await Promise.all([1, 2].map(() => rider.call(requestsApi.create, sent)));
  expect(again.id).toBe(first.id);
  const points = [pickup, dropoff].map(({ lat, lng }) => ({ lat, lng }));
  const road = await rider.call(citiesApi.route, { params: { city: 'cairo' }, body: { points } });
  expect(first.distanceM / road.distanceM).toBeCloseTo(1, 1);
  expect(first.estimatePiastres).toBe(50_00 + Math.round(first.distanceM / 100) * 100);
});

it('runs as a trip, and leaves a payment to be recorded', async () => {
  const { rider, dispatcher, params, tripId, read, drive, cancel, notices } =
    await reach('assigned');
  expect(await notices()).toEqual(['requestAssigned', 'requestQuoted']);
  expect((await read()).trip.driverName).toBe('Hossam');
  await drive(drivingApi.start);
  expect((await read()).state).toBe('in_progress');
  expect((await rider.call(tripsApi.get, { params: { id: tripId } })).state).toBe('started');
  await refused(cancel({ acceptFee: true }), 'requestMovedOn');
  await drive(drivingApi.end);
  expect(await read()).toMatchObject({
    state: 'completed',
    payment: { amountPiastres: 400_00, state: 'pending' },
  });
  const settle = (state) => dispatcher.call(requestsApi.settle, { params, body: { state } });
  await refused(settle('refunded'), 'requestMovedOn');
  expect((await settle('paid')).payment.state).toBe('paid');
});

it.each(['submitted', 'quoted', 'confirmed'] as const)('cancels free when %s', async (state) => {
  const { cancel } = await reach(state);
  expect(await cancel()).toMatchObject({ state: 'cancelled', payment: null });
});

it('charges the fee once assigned, but only to a rider who has read the notice', async () => {
  const { cancel, read, tripId, driver, notices } = await reach('assigned');
  await refused(cancel(), 'cancelFeeDue');
  expect((await read()).state).toBe('assigned');
  await cancel({ acceptFee: true });
  expect(await cancel({ acceptFee: true })).toMatchObject({
    state: 'cancelled',
    payment: { amountPiastres: 100_00, state: 'pending' },
  });
  expect((await app.db.trip.findUnique({ where: { id: tripId } })).state).toBe('cancelled');
  expect(await notices(driver)).toContain('requestWithdrawn');
});

it('confirms only the price that the rider saw, and only for 24 hours', async () => {
  const { id, params, rider } = await reach('quoted');
  await operator.call(requestsApi.quote, { params, body: { pricePiastres: 900_00 } });
  await refused(rider.call(requestsApi.confirm, { params, body: price }), 'requestMovedOn');

  const stateAfterSweep = async () => {
    await app.runJob('expire-requests');
    return (await app.db.vehicleRequest.findUnique({ where: { id } })).state;
  };
  app.clock.advance(24 * hourS - 1);
  expect(await stateAfterSweep()).toBe('quoted');
  app.clock.advance(1);
  const late = { params, body: { pricePiastres: 900_00 } };
  await refused((await app.signIn(rider.id)).call(requestsApi.confirm, late), 'quoteExpired');
  expect(await stateAfterSweep()).toBe('expired');
});

it('goes to one partner with a fitting vehicle, and back to all if that one cancels', async () => {
  const { id, params, dispatcher, crew, addCrew, read } = await reach('confirmed');
  const rival = await addOrganisations(app);
  const seenByRival = async () =>
    (await rival.dispatcher.call(requestsApi.queue, { query: {} })).items.find((r) => r.id === id);
  const assign = (partner, body) => partner.call(requestsApi.assign, { params, body });
  expect(await seenByRival()).toMatchObject({ riderName: null });
  await refused(assign(dispatcher, (await addCrew(7)).crew), 'vehicleUnfitForRequest');
  await refused(assign(rival.dispatcher, crew), 'crewUnknown');

  const { trip } = await assign(dispatcher, crew);
  const rivalCrew = (await rival.addCrew()).crew;
  expect(await seenByRival()).toBeUndefined();
  await refused(assign(rival.dispatcher, rivalCrew), 'notFound');

  await dispatcher.call(tripControlApi.cancel, { body: { tripIds: [trip.id], note: 'Flat tyre' } });
  expect(await read()).toMatchObject({ state: 'confirmed', trip: null, payment: null });
  expect((await assign(rival.dispatcher, rivalCrew)).state).toBe('assigned');
});

it('expires at no charge when nobody drives it', async () => {
  const { read } = await reach('assigned');
  app.clock.advance(12 * hourS);
  await app.runJob('close-forgotten-trips');
  expect(await read()).toMatchObject({ state: 'expired', payment: null });
});

it('has a chat from the start, which the partner and driver enter on assignment', async () => {
  const { id, params, rider, driver, dispatcher, crew } = await reach('confirmed');
  const say = (person, text) =>
    person.call(chatApi.send, { body: { threadId: id, clientId: randomUUID(), text } });
  const stranger = await app.person();
  expect((await say(rider, 'Two suitcases')).role).toBe('rider');
  expect((await say(operator, 'Noted')).role).toBe('dispatch');
  for (const outsider of [driver, dispatcher]) await refused(say(outsider, 'Hello'), 'notFound');
  await dispatcher.call(requestsApi.assign, { params, body: crew });
  expect((await say(driver, 'On my way')).role).toBe('driver');
  await refused(say(stranger, 'Hello'), 'notFound');
  await refused(stranger.call(requestsApi.get, { params }), 'notFound');
  await refused(stranger.call(requestsApi.cancel, { params, body: {} }), 'notFound');
});

it("cancels a deleted account's request, and keeps neither its rider nor its places", async () => {
  const { id, rider, tripId } = await reach('assigned');
  await app.get(UsersService).erase(rider.id);
  const request = await app.db.vehicleRequest.findUnique({ where: { id } });
  const trip = await app.db.trip.findUnique({ where: { id: tripId }, include: { stops: true } });
  expect([request.state, trip.state]).toEqual(['cancelled', 'cancelled']);
  expect(JSON.stringify([request, trip])).not.toMatch(new RegExp(`${rider.id}|Roxy|Ramses`));
});

it("erases the road and points of a deleted account's trip once it is over, late ones too", async () => {
  const { rider, driver, dispatcher, drive, tripId } = await reach('assigned');
  const report = ({ lat, lng }) =>
    driver.call(trackingApi.send, {
      body: { tripId, lat, lng, speedKmh: 30, at: app.clock.now().toISOString() },
    });
  const replay = async () => {
    await app.runJob('erase-one-off-trips');
    return dispatcher.call(historyApi.replay, { params: { id: tripId } });
  };
  const { routeId } = await app.db.trip.findUnique({ where: { id: tripId } });
  await dispatcher.call(tripControlApi.delay, {
    body: { tripIds: [tripId], delayMin: 5, note: 'Traffic' },
  });
  await drive(drivingApi.start);
  await report(pickup);
  await app.get(UsersService).erase(rider.id);
  expect((await replay()).points).toHaveLength(1);

  app.clock.advance(1200);
  await drive(drivingApi.end);
  const erased = await replay();
  expect(erased).toMatchObject({ state: 'completed', maxSpeedKmh: 30, points: [] });
  expect([...erased.stops, ...erased.path].map(({ lat }) => lat)).toEqual([30.1, 30.1, 30.1, 30.1]);
  expect(await app.db.tripRoute.count({ where: { id: routeId } })).toBe(0);
  expect(await app.db.auditEntry.findMany({ where: { subjectId: tripId } })).toEqual([
    expect.objectContaining({ details: { delayMin: 5, note: 'Traffic' } }),
  ]);

  await report(dropoff);
  expect((await replay()).points).toEqual([]);
});
