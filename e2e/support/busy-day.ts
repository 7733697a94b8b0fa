import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { readFileSync } from 'node:fs';
import { waitFor } from '@fleet/backend/testing';
import * as api from '@fleet/contracts';
import type { Stage } from './stage';

/** Near the limits of their fields, and in both scripts, so that each is seen in the other's layout. */
const long = {
  company: 'الشركة المصرية الدولية للصناعات الهندسية والأجهزة الكهربائية والإلكترونية',
  partner: 'Upper Egypt and Delta International Coach and Limousine Transport Services',
  site: 'Smart Village Headquarters, Building B-2401, Financial District',
  line: 'مصر الجديدة – العباسية – رمسيس – القرية الذكية (الوردية الصباحية الأولى)',
  arabic: 'عبد الرحمن محمد عبد المنعم أبو الفتوح الشرقاوي',
  latin: 'Menatallah Abdelrahman Mohamed Aboulfotouh El Sharkawy',
  note: 'The Ring Road is closed at El Moneeb bridge, so expect a long diversion through Giza',
};

const stops = [
  { label: 'ميدان روكسي أمام سينما روكسي ناحية شارع الخليفة المأمون', lat: 30.093, lng: 31.315 },
  { label: 'Abbassia Square, by the Faculty of Engineering gate', lat: 30.068, lng: 31.28 },
  { label: 'Ramses', lat: 30.063, lng: 31.247 },
  { label: long.site, lat: 30.0735, lng: 31.0175 },
];

const today = () => api.cairoDate(new Date());
const inDays = (days: number) => api.addServiceDays(today(), days);

async function addOrganisations(stage: Stage) {
  const operator = await stage.sample('operator');
  const companyAdmin = await stage.person({ name: long.arabic });
  const partner = await stage.person({ name: long.latin });
  const invite = ({ contact, user }) => ({ contact, name: user.name });
  const { joinCode } = await operator.call(api.companiesApi.create, {
    body: { name: long.company, kind: 'company', city: 'cairo', admin: invite(companyAdmin) },
  });
  const { id: partnerId } = await operator.call(api.partnersApi.create, {
    body: { name: long.partner, city: 'cairo', admin: invite(partner) },
  });
  const { id: siteId } = await companyAdmin.call(api.sitesApi.create, {
    body: { name: long.site, place: stops[3] },
  });
  const driver = await stage.person({ name: long.arabic, contact: '01112345678' });
  await partner.call(api.driversApi.add, { body: invite(driver) });
  const { id: vehicleId } = await partner.call(api.vehiclesApi.create, {
    body: { plate: 'ق ط ر 1234', category: 'van', seats: 3, model: 'Toyota HiAce High Roof 2024' },
  });
  const riders = [];
  for (const name of [long.latin, long.arabic, 'Salma Adel', 'نور حسن', 'Omar Nabil'])
    riders.push(await stage.person({ name }));
  const crew = { vehicleId, driverId: driver.user.id };
  return { operator, companyAdmin, partner, driver, riders, partnerId, siteId, joinCode, crew };
}

type Cast = Awaited<ReturnType<typeof addOrganisations>>;

/** One that runs, full and with a waitlist, and one that is only offered. */
async function addLines({ companyAdmin, partner, partnerId, crew, riders }: Cast) {
  const daily = { days: [0, 1, 2, 3, 4, 5, 6], validFrom: inDays(2) };
  const departures = [
    { ...daily, direction: 'toSite', departTime: '07:00' },
    { ...daily, direction: 'toHome', departTime: '17:00' },
  ];
  const [line] = await Promise.all(
    [long.line, 'Heliopolis night shift'].map(async (name) => {
      const body = { name, kind: 'employee', seats: 3, stops, departures };
      const drawn = await companyAdmin.call(api.linesApi.create, { body });
      await companyAdmin.call(api.linesApi.offer, {
        params: { id: drawn.id },
        body: { partnerId, ratePiastres: 1250_50 },
      });
      return drawn;
    }),
  );
  const params = { id: line.id };
  await partner.call(api.linesApi.assign, { params, body: crew });
  await companyAdmin.call(api.linesApi.setBookingRules, {
    params,
    body: { ...line.booking, audience: 'public', payer: 'rider', baseFarePiastres: 125_00 },
  });
  for (const [index, rider] of riders.slice(0, 2).entries()) {
    const stopId = line.ways.toSite.stops[index].id;
    await rider.call(api.membersApi.join, { body: { code: line.code, stopId } });
  }
  await companyAdmin.call(api.calendarApi.add, {
    body: {
      kind: 'holiday',
      name: 'Annual stocktaking and maintenance shutdown',
      fromDate: inDays(4),
      toDate: inDays(5),
    },
  });
  return line;
}

/** A trip that was driven with a cash fare and a no-show, and one that is broken down on the road. */
async function addTrips({ partner, driver, riders }: Cast, line) {
  const [first, , third, last] = line.ways.toSite.stops;
  const now = () => new Date().toISOString();
  const book = (rider, tripId: string) => {
    const leg = { tripId, fromStopId: third.id, toStopId: last.id, waitlist: true };
    return rider.call(api.bookingsApi.book, {
      body: { legs: [{ ...leg, clientId: randomUUID() }] },
    });
  };
  async function start(bookers: typeof riders) {
    const startAt = new Date(Date.now() + 600_000).toISOString();
    const { tripId } = await partner.call(api.tripControlApi.addRun, {
      body: { lineId: line.id, direction: 'toSite', startAt, forMembers: true },
    });
    for (const rider of bookers) await book(rider, tripId);
    const act = (route, more = {}) =>
      driver.call(route, {
        body: { tripId, clientId: randomUUID(), at: now(), seq: Date.now(), ...more },
      });
    await act(api.drivingApi.start);
    await driver.call(api.trackingApi.send, {
      body: { tripId, lat: first.lat, lng: first.lng, speedKmh: 42, heading: 250, at: now() },
    });
    return { tripId, act };
  }

  const driven = await start([riders[2]]);
  const trip = await partner.call(api.tripControlApi.inspect, { params: { id: driven.tripId } });
  for (const [index, { memberRef, fromOrder }] of trip.passengers.entries()) {
    const status = index === 0 ? 'no_show' : 'picked_up';
    const { stopId } = trip.stops[fromOrder];
    await driven.act(api.drivingApi.mark, { stopId, status, memberRefs: [memberRef] });
  }
  await driven.act(api.drivingApi.end);
  const broken = await start([]);
  await broken.act(api.drivingApi.reportBreakdown, { note: long.note });

  const board = await partner.call(api.dispatchApi.board, { query: { date: inDays(2) } });
  const comingId = board.trips.find(
    ({ direction, state }) => direction === 'toSite' && state === 'scheduled',
  ).id;
  for (const rider of riders.slice(2, 4)) await book(rider, comingId);
  const unserved = { fromLat: 29.96, fromLng: 31.258, toLat: 30.02, toLng: 31.5 };
  await riders[4].call(api.bookingsApi.search, { query: { ...unserved, mode: 'leaveAfter' } });
  return { drivenId: driven.tripId, brokenId: broken.tripId };
}

async function addServices({ operator, companyAdmin, riders, siteId, joinCode }: Cast) {
  const request = { category: 'van', pickup: stops[0], dropoff: stops[3], passengers: 3 };
  const ask = (rider) =>
    rider.call(api.requestsApi.create, { body: { ...request, clientId: randomUUID() } });
  await ask(riders[0]);
  const params = { id: (await ask(riders[1])).id };
  const price = { pricePiastres: 1650_00 };
  await operator.call(api.requestsApi.quote, { params, body: price });
  await riders[1].call(api.requestsApi.confirm, { params, body: price });

  const rental = await companyAdmin.call(api.rentalsApi.create, {
    body: { category: 'minibus', count: 12, startDate: inDays(30), months: 36 },
  });
  await operator.call(api.rentalsApi.offer, {
    params: { id: rental.id },
    body: { monthPiastres: 48_500_00, note: 'With driver, fuel and tolls, up to 3,000 km a month' },
  });

  for (const [index, rider] of riders.slice(0, 3).entries()) {
    const { id } = await rider.call(api.companyRequestsApi.create, {
      body: { code: joinCode, note: long.note },
    });
    if (index === 2) break;
    await companyAdmin.call(api.companyRequestsApi.answer, {
      params: { id },
      body: { accept: true },
    });
    const times = { arriveTime: '09:00', leaveTime: '17:00' };
    await rider.call(api.carShareApi.save, {
      body: { ...times, home: stops[0], officeId: siteId, canDrive: false },
    });
  }
}

export const rosterFile = join(__dirname, '../../samples/cairo-office-30.csv');

/** Two, so that there is something to compare. */
async function addPlans({ companyAdmin, siteId }: Cast) {
  const params = { siteId };
  const { id } = await companyAdmin.call(api.rosterApi.upload, {
    params,
    query: {},
    file: readFileSync(rosterFile),
  });
  await companyAdmin.call(api.rosterApi.commit, { params: { id }, body: {} });
  const body = { ...api.examplePlanSettings, searchS: 1 };
  await companyAdmin.call(api.plansApi.saveSettings, { params, body });
  const plan = async () => {
    const made = await companyAdmin.call(api.plansApi.create, { params, body: {} });
    await waitFor(
      async () =>
        (await companyAdmin.call(api.plansApi.get, { params: { id: made.id } })).state === 'ready',
      120,
    );
    return made.id;
  };
  await plan();
  return plan();
}

/** Fills an empty server, through the API, with something for every page of the console. */
export async function addBusyDay(stage: Stage) {
  const cast = await addOrganisations(stage);
  const line = await addLines(cast);
  const [planId, trips] = await Promise.all([
    addPlans(cast),
    addTrips(cast, line),
    addServices(cast),
  ]);
  return { ...cast, ...trips, planId, lineId: line.id, comingDate: inDays(2) };
}
