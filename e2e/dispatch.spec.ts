import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  addServiceDays,
  cairoDate,
  companiesApi,
  driversApi,
  drivingApi,
  linesApi,
  membersApi,
  partnersApi,
  trackingApi,
  tripControlApi,
  tripsApi,
  vehiclesApi,
} from '@fleet/contracts';
import { describeInBrowser, listAccessFaults } from './support';
import { goTo, press, submit } from './support/console';

const stops = [
  { label: 'Roxy', lat: 30.093, lng: 31.315 },
  { label: 'Ramses', lat: 30.063, lng: 31.247 },
];

describeInBrowser('the dispatch board', (stage) => {
  // Two days ahead, so that the timetable's trips are to come at whatever hour this runs.
  const firstDay = addServiceDays(cairoDate(new Date()), 2);
  let admin, dispatcher, driver, rider, line;

  beforeAll(async () => {
    const operator = await stage.sample('operator');
    admin = await stage.person();
    dispatcher = await stage.person();
    driver = await stage.person({ name: 'Hossam Fathy' });
    rider = await stage.person({ name: 'Salma Adel' });
    const invite = ({ contact, user }) => ({ contact, name: user.name });
    await operator.call(companiesApi.create, {
      body: { name: 'Nile Textiles', kind: 'company', city: 'cairo', admin: invite(admin) },
    });
    const partner = await operator.call(partnersApi.create, {
      body: { name: 'Delta Coaches', city: 'cairo', admin: invite(dispatcher) },
    });
    const addVan = (plate: string) =>
      dispatcher.call(vehiclesApi.create, { body: { plate, category: 'van', seats: 14 } });
    const van = await addVan('ABC 111');
    await addVan('ABC 222');
    await dispatcher.call(driversApi.add, { body: invite(driver) });
    await dispatcher.call(driversApi.add, { body: { name: 'Karim Adly', contact: '01112345678' } });

    const daily = { days: [0, 1, 2, 3, 4, 5, 6], validFrom: firstDay };
    const departures = [
      { ...daily, direction: 'toSite', departTime: '07:00' },
      { ...daily, direction: 'toHome', departTime: '17:00' },
    ];
    line = await admin.call(linesApi.create, {
      body: { name: 'Heliopolis', kind: 'employee', seats: 14, stops, departures },
    });
    const params = { id: line.id };
    await admin.call(linesApi.offer, {
      params,
      body: { partnerId: partner.id, ratePiastres: 50_000 },
    });
    await dispatcher.call(linesApi.assign, {
      params,
      body: { vehicleId: van.id, driverId: driver.user.id },
    });
    await rider.call(membersApi.join, {
      body: { code: line.code, stopId: line.ways.toSite.stops[0].id },
    });
  });

  const ridersTripsOn = async (date: string) =>
    (await rider.call(tripsApi.mine)).filter(({ serviceDate }) => serviceDate === date);

  it('follows a trip through a breakdown and a hand-over to the statement', async () => {
    const page = await stage.open('/console/dispatch', { as: dispatcher });
    await page.getByText('No trips on this day').waitFor();
    const now = () => new Date().toISOString();
    const startAt = new Date(Date.now() + 1000).toISOString();
    const { tripId } = await dispatcher.call(tripControlApi.addRun, {
      body: { lineId: line.id, direction: 'toSite', startAt, forMembers: true },
    });
    const action = () => ({ tripId, clientId: randomUUID(), at: now(), seq: Date.now() });
    await driver.call(drivingApi.start, { body: action() });
    await page.getByRole('listitem').getByText('On the road').waitFor();
    const { lat, lng } = line.ways.toSite.stops[0];
    await driver.call(trackingApi.send, {
      body: { tripId, lat, lng, speedKmh: 0, heading: 250, at: now() },
    });
    await page.getByRole('listitem').getByText('Roxy').waitFor({ timeout: 10_000 });

    await driver.call(drivingApi.reportBreakdown, { body: { ...action(), note: 'Flat tyre' } });
    await page.getByRole('listitem').getByText('Breakdown').click();
    await page.getByText('Flat tyre').first().waitFor();
    await page.getByText('Salma').waitFor();
    await stage.screenshot(page, 'console-breakdown');
    expect(await listAccessFaults(page)).toEqual([]);

    const watcher = await stage.open(`/console/dispatch/${tripId}`, { as: admin });
    await watcher.getByText('Salma').waitFor();
    expect(
      await watcher.getByRole('button', { name: /Hand over|Dealt with|Actions/ }).count(),
    ).toBe(0);

    await press(page, 'Hand over');
    await submit(page, { Vehicle: /ABC 222/, Driver: /Karim/ });
    await watcher.getByText('ABC 222').waitFor();
    await press(page, 'Actions for Salma');
    await page.getByRole('menuitem', { name: 'Picked up' }).click();
    await watcher.getByText('Picked up').waitFor();
    await press(page, 'End trip');
    await submit(page, {}, 'End trip');

    await goTo(watcher, 'Reports');
    await watcher.getByRole('tab', { name: 'Statement' }).click();
    await watcher.getByText('Total so far: EGP 500').waitFor();
    expect(await listAccessFaults(watcher)).toEqual([]);
    await press(watcher, 'Export');
    const download = watcher.waitForEvent('download');
    await watcher.getByRole('menuitem', { name: 'Statement CSV' }).click();
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(
      /^\uFEFFLine,.*\r\nHeliopolis,Nile Textiles,Delta Coaches,.*,500,500,/,
    );
  }, 240_000);

  it('delays and cancels several trips with one notice, and adds an extra run', async () => {
    const page = await stage.open(`/console/dispatch?date=${firstDay}`, { as: dispatcher });
    await page.getByLabel('Choose all to come').check();
    await press(page, 'Delay');
    await submit(
      page,
      { 'Minutes after the planned time': '٢٠', 'What riders will read': 'Fog' },
      'Delay and tell riders',
    );
    const delayed = { delayS: 1200, note: 'Fog' };
    expect(await ridersTripsOn(firstDay)).toMatchObject([delayed, delayed]);

    await page.getByLabel('Choose Heliopolis at 17:00').check();
    await press(page, 'Cancel');
    await submit(page, { 'What riders will read': 'Overtime' }, 'Cancel and tell riders');
    await press(page, 'Extra run');
    await submit(page, { Line: /Heliopolis/, 'Leaves at': '20:00' });
    await page.getByRole('region', { name: 'Heliopolis' }).getByText('20:00–').waitFor();
    expect((await ridersTripsOn(firstDay)).map(({ state }) => state)).toEqual([
      'scheduled',
      'cancelled',
      'scheduled',
    ]);
  }, 180_000);

  it("cancels a day's trips when the company adds a holiday", async () => {
    const date = addServiceDays(firstDay, 1);
    const page = await stage.open('/console/calendar', { as: admin });
    await press(page, 'Add days');
    await submit(page, { Name: 'Stocktaking', 'First day': date.split('-').reverse().join('/') });
    await page.getByRole('region', { name: 'Coming up' }).getByText('Stocktaking').waitFor();
    expect(await listAccessFaults(page)).toEqual([]);

    await page.goto(`${stage.url}/console/dispatch?date=${date}`);
    await page.getByRole('listitem').getByText('Cancelled').nth(1).waitFor();
  }, 120_000);
});
