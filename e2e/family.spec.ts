import { randomUUID } from 'node:crypto';
import {
  drivingApi,
  linesApi,
  meApi,
  membersApi,
  trackingApi,
  tripControlApi,
} from '@fleet/contracts';
import { addLine, button, shown, stops } from './line';
import { describeInBrowser } from './support';

describeInBrowser('parents, partners and profiles', (stage) => {
  it("acceptance check 7: the parent is alerted and the child's view shows boarded", async () => {
    const { line: usual, dispatcher, openPanel } = await addLine(stage);
    const { vehicleId, driverId } = await dispatcher.call(linesApi.get, {
      params: { id: usual.id },
    });
    const departures = [
      { direction: 'toSite', days: [0], departTime: '07:00', validFrom: '2099-01-01' },
    ];
    const line = await dispatcher.call(linesApi.create, {
      body: { name: 'Heliopolis', kind: 'school', seats: 14, stops, departures },
    });
    const params = { id: line.id };
    await dispatcher.call(linesApi.assign, { params, body: { vehicleId, driverId } });

    const parent = await stage.open('/app/', { as: await stage.person() });
    await button(parent, /^Menu/).click();
    await button(parent, /Add a child/).click();
    await parent.getByLabel("Child's name").fill('Laila Adel');
    await parent.getByLabel('School', { exact: true }).fill('Nile School');
    await parent.getByLabel('Line code').fill(line.code);
    await button(parent, 'Choose the stop').click();
    await parent.getByRole('radio', { name: /^Roxy/ }).click();
    await button(parent, 'Ask the school').click();
    await shown(parent, 'Waiting for the school to approve').waitFor();

    const [{ id: memberId }] = (await dispatcher.call(membersApi.list, { params })).items;
    await dispatcher.call(membersApi.decide, {
      params: { ...params, memberId },
      body: { approve: true },
    });
    await dispatcher.call(tripControlApi.addRun, {
      body: {
        lineId: line.id,
        direction: 'toSite',
        startAt: new Date().toISOString(),
        forMembers: true,
      },
    });
    const driving = await openPanel();
    await button(driving, 'Start trip').click();
    await button(driving, 'I am at the stop').click();
    await Promise.all([
      shown(parent, 'Laila boarded').waitFor(),
      button(driving, 'Picked up: Laila').click(),
    ]);
    await shown(parent, /^Boarded at \d\d:\d\d$/).waitFor();
  });

  it('acceptance check 10: a replay draws the route, and max speed is the highest point', async () => {
    const { addTrip, driver, dispatcher } = await addLine(stage);
    const tripId = await addTrip(-600);
    const ago = (seconds) => new Date(Date.now() - seconds * 1000).toISOString();
    const action = (seq, at) => ({ body: { tripId, clientId: randomUUID(), seq, at } });
    const points = [40, 55, 83, 61, 20].map((speedKmh, step) => ({
      lat: 30.093 - step * 0.004,
      lng: 31.315 - step * 0.005,
      speedKmh,
      at: ago(500 - step * 40),
    }));
    await driver.call(drivingApi.start, action(1, ago(600)));
    await driver.call(trackingApi.sendBacklog, { body: { tripId, points } });
    await driver.call(drivingApi.end, action(2, ago(60)));

    const page = await stage.open('/app/', { as: dispatcher });
    await button(page, /^Partner/).click();
    await button(page, /^Van/).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Export').click(),
    ]);
    expect(download.suggestedFilename()).toMatch(/^trips-.*\.csv$/);
    await button(page, /Completed/).click();
    expect(await shown(page, 'Max speed').locator('..').innerText()).toContain('83 km/h');
    await page.getByRole('img', { name: 'Vehicle' }).waitFor();
    await button(page, 'Play').click();
    await shown(page, /· 20 km\/h$/).waitFor();

    const desk = await stage.open(`/console/history/${tripId}`, { as: dispatcher });
    expect(await desk.getByRole('group', { name: 'Max speed' }).innerText()).toContain('83 km/h');
  });

  it('changes the phone number with a code, and deletes the account', async () => {
    const person = await stage.person();
    const page = await stage.open('/app/', { as: person });
    await button(page, /^Menu/).click();
    await button(page, /Profile/).click();
    await button(page, /^Mobile number/).click();
    await page.getByLabel('New mobile number').fill('٠١٢٢٣٣٣٤٤٤٤');
    await button(page, 'Send a code').click();
    await page.getByLabel('Code', { exact: true }).fill(await stage.codeFor('01223334444'));
    await shown(page, '012 2333 4444').waitFor();

    await button(page, 'Delete account').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
    await button(page, 'Send code').waitFor();
    await expect(person.call(meApi.get)).rejects.toMatchObject({ status: 401 });
  });
});
