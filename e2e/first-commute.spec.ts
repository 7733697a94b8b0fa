import { join } from 'node:path';
import {
  companiesApi,
  driversApi,
  linesApi,
  longestWalkM,
  partnersApi,
  plansApi,
  sitesApi,
  tripControlApi,
  tripsApi,
  vehiclesApi,
} from '@fleet/contracts';
import { button, shown } from './line';
import { describeInBrowser, waitFor } from './support';
import { submit } from './support/console';

/** With FLEET_PACK_DIR and ROSTER, the same journey runs on real streets and addresses. */
const roster = process.env.ROSTER ?? join(__dirname, '../samples/cairo-office-30.csv');

describeInBrowser('the first commute', (stage) => {
  async function setUp() {
    const operator = await stage.sample('operator');
    const [admin, dispatcher, driver] = [
      await stage.person(),
      await stage.person(),
      await stage.person({ name: 'Hossam Fathy' }),
    ];
    const invite = ({ contact }) => ({ name: 'Hossam Fathy', contact });
    await operator.call(companiesApi.create, {
      body: { name: 'Nile Software', kind: 'company', city: 'cairo', admin: invite(admin) },
    });
    await operator.call(partnersApi.create, {
      body: { name: 'Delta Coaches', city: 'cairo', admin: invite(dispatcher) },
    });
    await admin.call(sitesApi.create, {
      body: {
        name: 'Smart Village',
        place: { lat: 30.0735, lng: 31.0175, label: 'Smart Village' },
      },
    });
    await dispatcher.call(driversApi.add, { body: invite(driver) });
    await dispatcher.call(vehiclesApi.create, {
      body: { plate: 'ق ط ر 1234', category: 'bus', seats: 50 },
    });
    return { admin, dispatcher, driver };
  }

  it('goes from a staff list to a rider watching the bus come', async () => {
    const { admin, dispatcher, driver } = await setUp();

    const studio = await stage.open('/console/roster', { as: admin });
    await studio.locator('input[type=file]').setInputFiles(roster);
    await button(studio, 'Save roster').click();
    await studio.getByRole('link', { name: 'Plan lines' }).click();
    await button(studio, 'Plan lines').click();
    await button(studio, 'Approve all lines').waitFor({ timeout: 120_000 });
    const plan = await admin.call(plansApi.get, {
      params: { id: /plans\/([\w-]+)/.exec(studio.url())[1] },
    });
    const longestM = Math.max(...plan.lines.map(longestWalkM));
    if (process.env.ROSTER)
      process.stderr.write(
        `${plan.figures.placed} placed on ${plan.lines.length} lines; longest walk ${longestM} m\n`,
      );
    expect(longestM).toBeLessThanOrEqual(800);
    expect(plan.figures.placed).toBeGreaterThanOrEqual(27);
    expect(plan.unplaced.filter(({ reason }) => reason)).toHaveLength(30 - plan.figures.placed);
    await stage.screenshot(studio, 'first-commute-plan');
    await button(studio, 'Approve all lines').click();
    await submit(studio, { 'Offer to': /Delta Coaches/ }, 'Approve');
    await studio.close();

    const desk = await stage.open('/console/lines', { as: dispatcher });
    await button(desk, 'Accept and assign').first().click();
    await submit(desk, { Vehicle: /1234/, Driver: /Hossam/ });
    await desk.getByRole('row', { name: /Running.*Hossam/ }).waitFor();
    await desk.close();
    const [{ id: lineId, code }] = (
      await admin.call(linesApi.list, { query: { status: 'active' } })
    ).items;

    const rider = await stage.person({ name: 'Salma Adel' });
    const watching = await stage.open('/app/', { as: rider });
    await button(watching, 'Enter a code').click();
    await watching.getByLabel('Line or company code').fill(code);
    await watching.getByRole('radio').first().click();
    await button(watching, 'Join this line').click();
    await button(watching, 'Track').waitFor();
    const [timetabled] = await rider.call(tripsApi.mine);
    expect(timetabled).toMatchObject({ lineId, state: 'scheduled', driverName: 'Hossam' });

    // The timetable starts on the next working day, so today's trip is an extra run.
    const startAt = new Date().toISOString();
    await dispatcher.call(tripControlApi.addRun, {
      body: { lineId, direction: 'toSite', startAt, forMembers: true },
    });
    const { lat, lng } = timetabled.ride.board;
    const driving = await stage.open('/app/', {
      as: driver,
      permissions: ['geolocation'],
      geolocation: { latitude: lat + 0.003, longitude: lng },
    });
    await button(driving, /^Driver/).click();
    await button(driving, /Way in/)
      .first()
      .click();
    await button(watching, 'Track').click();
    await button(driving, 'Start trip').click();

    const marker = watching.getByRole('img', { name: 'Vehicle' }).filter({ visible: true });
    const place = () =>
      marker.evaluate((node) => node.closest<HTMLElement>('.maplibregl-marker').style.transform);
    await shown(watching, /^Live$/).waitFor();
    const before = await place();
    await driving.context().setGeolocation({ latitude: lat + 0.002, longitude: lng });
    await waitFor(async () => (await place()) !== before, 10);
    await stage.screenshot(watching, 'first-commute-live');
  }, 420_000);
});
