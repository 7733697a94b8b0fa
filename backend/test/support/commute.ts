import { randomUUID } from 'node:crypto';
import { drivingApi, linesApi, membersApi, officeWeek } from '@fleet/contracts';
import type { TestApp } from '../../src/testing';

export const cairoStops = [
  { label: 'Roxy', lat: 30.093, lng: 31.315 },
  { label: 'Abbassia', lat: 30.068, lng: 31.28 },
  { label: 'Ramses', lat: 30.063, lng: 31.247 },
  { label: 'Smart Village', lat: 30.0735, lng: 31.0175 },
];

/** A company and a partner in Cairo, each with an admin. */
export async function addOrganisations(app: TestApp) {
  const unique = () => randomUUID().slice(0, 6).toUpperCase();
  const company = await app.db.company.create({
    data: { name: unique(), city: 'cairo', joinCode: unique() },
  });
  const partner = await app.db.partner.create({ data: { name: unique(), city: 'cairo' } });
  const partnerId = partner.id;

  async function addCrew(seats = 14) {
    const vehicle = await app.db.vehicle.create({
      data: { partnerId, plate: unique(), category: 'van', seats },
    });
    const driver = await app.person({ name: 'Hossam Fathy', grant: { role: 'driver', partnerId } });
    return { vehicle, driver, crew: { vehicleId: vehicle.id, driverId: driver.id } };
  }

  return {
    company,
    partner,
    addCrew,
    admin: await app.person({ grant: { role: 'companyAdmin', companyId: company.id } }),
    dispatcher: await app.person({ grant: { role: 'partner', partnerId } }),
  };
}

/** A running line, made through the API: 07:00 in and 17:00 home, Sunday to Thursday. */
export async function addCommute(
  app: TestApp,
  { seats = 14, organisations = undefined, ...overrides } = {},
) {
  const parties = organisations ?? (await addOrganisations(app));
  const { admin, dispatcher, partner } = parties;
  const departures = [
    { direction: 'toSite', days: officeWeek, departTime: '07:00' },
    { direction: 'toHome', days: officeWeek, departTime: '17:00' },
  ];
  const line = await admin.call(linesApi.create, {
    body: {
      name: 'Heliopolis',
      kind: 'employee',
      seats,
      stops: cairoStops,
      departures,
      ...overrides,
    },
  });
  const params = { id: line.id };
  const crewed = await parties.addCrew(seats);
  await admin.call(linesApi.offer, {
    params,
    body: { partnerId: partner.id, ratePiastres: 50_000 },
  });
  await dispatcher.call(linesApi.assign, { params, body: crewed.crew });
  const stopIds = line.ways.toSite.stops.map(({ id }) => id);
  let seq = 0;

  /** The fields that every driver's action carries. */
  const action = (tripId: string, at = app.clock.now()) => ({
    tripId,
    clientId: randomUUID(),
    at: at.toISOString(),
    seq: ++seq,
  });

  return {
    ...parties,
    ...crewed,
    line,
    params,
    stopIds,
    action,
    async join(stop = 0, name = 'Salma Adel') {
      const rider = await app.person({ name });
      const membership = await rider.call(membersApi.join, {
        body: { code: line.code, stopId: stopIds[stop] },
      });
      return Object.assign(rider, { membership });
    },
    trip: (date: string, direction: 'toSite' | 'toHome' = 'toSite') =>
      app.db.trip.findFirstOrThrow({
        where: { lineId: line.id, direction, serviceDate: new Date(date) },
      }),
    start: (tripId: string) => crewed.driver.call(drivingApi.start, { body: action(tripId) }),
  };
}
