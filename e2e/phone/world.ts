import { randomUUID } from 'node:crypto';
import {
  addServiceDays,
  bookingsApi,
  cairoDate,
  carShareApi,
  companiesApi,
  companyApi,
  companyRequestsApi,
  driversApi,
  linesApi,
  membersApi,
  partnerApi,
  partnersApi,
  plansApi,
  sitesApi,
  tripControlApi,
  vehiclesApi,
} from '@fleet/contracts';
import type { Stage } from '../support';

/** As long as real ones get, in both scripts. */
export const names = {
  company: 'Nile Valley Pharmaceutical and Chemical Industries',
  partner: 'شركة الدلتا للنقل السياحي والرحلات وخدمات نقل العاملين',
  site: 'Smart Village, Building B115, Main Entrance',
  line: 'Heliopolis and Nasr City to Smart Village, morning shift',
  schoolLine: 'خط مصر الجديدة ومدينة نصر لمدرسة النيل الدولية',
  rider: 'Mennatallah Abd El Rahman Mohamed El Sharkawy',
  driver: 'عبد الرحمن محمد عبد المنعم الشرقاوي',
  child: 'Abd El Rahman Mohamed El Sharkawy',
  school: 'مدرسة النيل الدولية للغات، فرع الشيخ زايد',
};

export const stops = [
  { label: 'Roxy Square, in front of the Heliopolis Sporting Club', lat: 30.093, lng: 31.315 },
  { label: 'ميدان العباسية أمام مستشفى عين شمس التخصصي', lat: 30.068, lng: 31.28 },
  { label: 'Ramses', lat: 30.063, lng: 31.247 },
  { label: names.site, lat: 30.0735, lng: 31.0175 },
];

export const atFirstStop = {
  permissions: ['geolocation'],
  geolocation: { latitude: stops[0].lat, longitude: stops[0].lng },
};

const inDays = (days: number) => addServiceDays(cairoDate(new Date()), days);

/** A company, and a partner with an open line and a school line, set up as the console would. */
export async function buildWorld(stage: Stage) {
  const operator = await stage.sample('operator');
  const admin = await stage.person({ name: 'Dalia Mostafa' });
  const partner = await stage.person({ name: 'Tarek Nabil' });
  const driver = await stage.person({ name: names.driver, contact: '01001234567' });
  const invite = ({ user, contact }) => ({ name: user.name, contact });
  await operator.call(companiesApi.create, {
    body: { name: names.company, kind: 'company', city: 'cairo', admin: invite(admin) },
  });
  await operator.call(partnersApi.create, {
    body: { name: names.partner, city: 'cairo', admin: invite(partner) },
  });
  const site = await admin.call(sitesApi.create, { body: { name: names.site, place: stops[3] } });
  const params = { siteId: site.id };
  const { settings } = await admin.call(plansApi.settings, { params });
  await admin.call(plansApi.saveSettings, { params, body: { ...settings, searchS: 1 } });
  const { joinCode } = await admin.call(companyApi.get);
  await partner.call(partnerApi.setDispatchPhone, { body: { dispatchPhone: '01000000000' } });
  await partner.call(driversApi.add, { body: invite(driver) });
  const vehicle = await partner.call(vehiclesApi.create, {
    body: { plate: 'ق س م 4821', category: 'van', seats: 4 },
  });
  const schoolDriver = await stage.person({ name: 'Hossam Fathy' });
  await partner.call(driversApi.add, { body: invite(schoolDriver) });
  const schoolBus = await partner.call(vehiclesApi.create, {
    body: { plate: 'م د ر 917', category: 'minibus', seats: 28 },
  });
  const crews = {
    private: { vehicleId: vehicle.id, driverId: driver.user.id },
    school: { vehicleId: schoolBus.id, driverId: schoolDriver.user.id },
  };

  /** The timetable starts in two days, so that today's trips do not depend on the hour. */
  async function addLine(name: string, kind: 'private' | 'school', departTimes: string[]) {
    const departures = departTimes.map((departTime) => ({
      direction: departTime < '12:00' ? 'toSite' : 'toHome',
      days: [0, 1, 2, 3, 4, 5, 6],
      departTime,
      validFrom: inDays(2),
    }));
    const { id } = await partner.call(linesApi.create, {
      body: { name, kind, seats: 4, stops, departures },
    });
    await partner.call(linesApi.assign, { params: { id }, body: crews[kind] });
    return partner.call(linesApi.get, { params: { id } });
  }
  const line = await addLine(names.line, 'private', ['07:00', '17:00']);
  const schoolLine = await addLine(names.schoolLine, 'school', ['06:30']);
  await partner.call(linesApi.setBookingRules, {
    params: { id: line.id },
    body: { ...line.booking, audience: 'public', baseFarePiastres: 12_550 },
  });

  return {
    operator,
    admin,
    partner,
    driver,
    schoolDriver,
    vehicle,
    site,
    joinCode,
    line,
    schoolLine,

    async addRun({ id: lineId } = line, startsInS = 0) {
      const startAt = new Date(Date.now() + startsInS * 1000).toISOString();
      const body = { lineId, direction: 'toSite', startAt, forMembers: true };
      return (await partner.call(tripControlApi.addRun, { body })).tripId;
    },

    async addMember(name: string) {
      const rider = await stage.person({ name });
      const stopId = line.ways.toSite.stops[0].id;
      await rider.call(membersApi.join, { body: { code: line.code, stopId } });
      return rider;
    },

    async addBooking(tripId: string, name: string) {
      const rider = await stage.person({ name });
      const [{ id: fromStopId }, , , { id: toStopId }] = line.ways.toSite.stops;
      const legs = [{ tripId, fromStopId, toStopId, clientId: randomUUID() }];
      return (await rider.call(bookingsApi.book, { body: { legs } }))[0];
    },

    /** Books every seat of the first timetabled trip. */
    async fillFirstTrip() {
      const [from, , , to] = stops;
      const ends = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
      const query = { ...ends, mode: 'leaveAfter', date: inDays(2), time: '06:30' };
      const [{ tripId, seatsLeft }] = (await admin.call(bookingsApi.search, { query })).offers;
      for (let seat = 0; seat < seatsLeft; seat++) await this.addBooking(tripId, 'Hany Adel');
    },

    async addColleague(name: string) {
      const person = await stage.person({ name });
      await person.call(companyRequestsApi.create, { body: { code: joinCode } });
      const { items } = await admin.call(companyRequestsApi.list, { query: { state: 'pending' } });
      for (const { id } of items)
        await admin.call(companyRequestsApi.answer, { params: { id }, body: { accept: true } });
      return person;
    },

    shareCar: (person: typeof admin) =>
      person.call(carShareApi.save, {
        body: {
          home: stops[0],
          officeId: site.id,
          arriveTime: '09:00',
          leaveTime: '17:00',
          canDrive: true,
        },
      }),
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
