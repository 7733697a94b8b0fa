import { randomUUID } from 'node:crypto';
import {
  type JourneyDto,
  bookingsApi,
  cairoClock,
  driversApi,
  drivingApi,
  linesApi,
  partnersApi,
  trackingApi,
  vehiclesApi,
} from '@fleet/contracts';
import type { Stage } from '.';

let lineCount = 0;

/** A public line at EGP 25 that leaves every day at `departTime`, on streets of its own. */
export async function openLine(stage: Stage, { seats = 3, departTime = '07:00' } = {}) {
  const number = ++lineCount;
  const lat = 29.94 + number * 0.02;
  const stops = ['Hegaz Square', 'Sporting Club', 'City Stars', 'Business Park'].map(
    (label, order) => ({ label, lat, lng: 31.27 + order * 0.025 }),
  );
  const [ownerContact, driverContact] = [
    `owner${number}@example.com`,
    `driver${number}@example.com`,
  ];
  const operator = await stage.sample('operator');
  await operator.call(partnersApi.create, {
    body: {
      name: `Coaches ${number}`,
      city: 'cairo',
      admin: { name: 'Omar Nabil', contact: ownerContact },
    },
  });
  const owner = await stage.person({ contact: ownerContact, name: 'Omar Nabil' });
  const vehicle = await owner.call(vehiclesApi.create, {
    body: { plate: `ق ط ر ${1000 + number}`, category: 'van', seats },
  });
  await owner.call(driversApi.add, { body: { name: 'Samir Fathy', contact: driverContact } });
  const driver = await stage.person({ contact: driverContact, name: 'Samir Fathy' });

  const days = [0, 1, 2, 3, 4, 5, 6];
  const homeTime =
    departTime === '07:00' ? [{ direction: 'toHome' as const, days, departTime: '17:00' }] : [];
  const { id } = await owner.call(linesApi.create, {
    body: {
      name: `Express ${number}`,
      kind: 'private',
      seats,
      stops,
      departures: [{ direction: 'toSite', days, departTime }, ...homeTime],
    },
  });
  const params = { id };
  await owner.call(linesApi.assign, {
    params,
    body: { vehicleId: vehicle.id, driverId: driver.user.id },
  });
  const { booking } = await owner.call(linesApi.get, { params });
  await owner.call(linesApi.setBookingRules, {
    params,
    body: { ...booking, audience: 'public', baseFarePiastres: 2500 },
  });

  const [home, work] = [
    { ...stops[1], lat: lat + 0.001, label: 'Home street' },
    { ...stops[3], label: 'Office' },
  ];
  const ends = { fromLat: home.lat, fromLng: home.lng, toLat: work.lat, toLng: work.lng };

  async function addRider(name = 'Mona Adel') {
    const rider = await stage.person({ name });
    await rider.call(bookingsApi.savePlace, { params: { kind: 'home' }, body: home });
    await rider.call(bookingsApi.savePlace, { params: { kind: 'work' }, body: work });
    return rider;
  }

  /** Books the best offer through the API, leaving now or in the morning of a date. */
  async function book(rider: typeof owner, date?: string) {
    const query = { ...ends, mode: 'leaveAfter' as const, ...(date && { date, time: '06:30' }) };
    const [offer] = (await rider.call(bookingsApi.search, { query })).offers;
    const journey: JourneyDto = {
      tripId: offer.tripId,
      fromStopId: offer.board.stopId,
      toStopId: offer.alight.stopId,
    };
    const [seat] = await rider.call(bookingsApi.book, {
      body: { legs: [{ ...journey, clientId: randomUUID(), waitlist: true }] },
    });
    return seat;
  }

  async function start() {
    const { trips } = await driver.call(drivingApi.trips);
    const { id: tripId } = trips.find(
      ({ plannedStartAt }) => cairoClock(plannedStartAt) === departTime,
    );
    await driver.call(drivingApi.start, {
      body: { tripId, clientId: randomUUID(), at: new Date().toISOString(), seq: 1 },
    });
    const report = () =>
      driver.call(trackingApi.send, {
        body: { tripId, lat, lng: stops[0].lng, speedKmh: 0, at: new Date().toISOString() },
      });
    await report();
    return { tripId, report };
  }

  return { id, owner, driver, stops, ends, addRider, book, start };
}

export const soon = () => cairoClock(new Date(Date.now() + 180_000));
