import {
  addServiceDays,
  cairoDate,
  driversApi,
  linesApi,
  membersApi,
  officeWeek,
  partnerApi,
  partnersApi,
  tripControlApi,
  vehiclesApi,
} from '@fleet/contracts';
import type { Page } from 'playwright-core';
import type { Stage } from './support';

export const stops = [
  { label: 'Roxy', lat: 30.093, lng: 31.315 },
  { label: 'Abbassia', lat: 30.068, lng: 31.28 },
  { label: 'Ramses', lat: 30.063, lng: 31.247 },
  { label: 'Smart Village', lat: 30.0735, lng: 31.0175 },
];

/** Short of the first stop, and further than the distance at which arrival is detected. */
export const nearFirstStop = { latitude: 30.095, longitude: 31.318 };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

let lines = 0;

/** A partner's running line, made through the API. */
export async function addLine(stage: Stage) {
  const number = ++lines;
  const operator = await stage.sample('operator');
  const dispatcher = await stage.person();
  const driver = await stage.person({ name: 'Hossam Fathy' });
  const admin = { name: 'Dispatcher', contact: dispatcher.contact };
  await operator.call(partnersApi.create, {
    body: { name: `Buses ${number}`, city: 'cairo', admin },
  });
  await dispatcher.call(partnerApi.setDispatchPhone, { body: { dispatchPhone: '01000000000' } });
  await dispatcher.call(driversApi.add, {
    body: { name: 'Hossam Fathy', contact: driver.contact },
  });
  const vehicle = await dispatcher.call(vehiclesApi.create, {
    body: { plate: `ق س م ${4820 + number}`, category: 'van', seats: 14 },
  });
  const timetable = { days: officeWeek, validFrom: addServiceDays(cairoDate(new Date()), 2) };
  const departures = [
    { ...timetable, direction: 'toSite', departTime: '07:00' },
    { ...timetable, direction: 'toHome', departTime: '17:00' },
  ];
  const line = await dispatcher.call(linesApi.create, {
    body: { name: 'Heliopolis', kind: 'private', seats: 14, stops, departures },
  });
  const crew = { vehicleId: vehicle.id, driverId: driver.user.id };
  await dispatcher.call(linesApi.assign, { params: { id: line.id }, body: crew });

  return {
    line,
    driver,
    dispatcher,
    async join(name: string, stop = 0) {
      const rider = await stage.person({ name });
      const stopId = line.ways.toSite.stops[stop].id;
      await rider.call(membersApi.join, { body: { code: line.code, stopId } });
      return rider;
    },
    /** An extra run, since a timetabled one would depend on today being a working day. */
    async addTrip(startsInS = 0): Promise<string> {
      const startAt = new Date(Date.now() + startsInS * 1000).toISOString();
      const body = { lineId: line.id, direction: 'toSite', startAt, forMembers: true };
      return (await dispatcher.call(tripControlApi.addRun, { body })).tripId;
    },
    /** Opens the driver's phone, through the role picker, on the panel of their first trip. */
    async openPanel(options = {}) {
      const located = { permissions: ['geolocation'], geolocation: nearFirstStop };
      const page = await stage.open('/app/', { as: driver, ...located, ...options });
      await button(page, /^Driver/).click();
      await button(page, /Way in · .Heliopolis/)
        .first()
        .click();
      return page;
    },
  };
}
