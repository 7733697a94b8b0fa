import { interestApi, linesApi, membersApi, tripsApi } from '@fleet/contracts';
import { addLine, button, nearFirstStop, shown } from './line';
import { describeInBrowser, listAccessFaults, waitFor } from './support';

const noLines = 'No lines yet — ask your company code or request a vehicle';

describeInBrowser('the rider', (stage) => {
  async function signUp(contact: string) {
    const page = await stage.open('/app/');
    await page.getByLabel('Mobile number or email').fill(contact);
    await button(page, 'Send code').click();
    await page.getByLabel('Code', { exact: true }).fill(await stage.codeFor(contact));
    await page.getByLabel('Full name').fill('Mona Adel');
    await button(page, 'Continue').click();
    return page;
  }

  it('acceptance check 1: a fresh sign-up in Cairo ends on an empty Home', async () => {
    const page = await signUp('٠١٠ ٠١٢٣ ٤٥٦٧');
    await button(page, /^Cairo/).click();
    await shown(page, noLines).waitFor();
    expect(await page.getByText("Today's trip").count()).toBe(0);
    expect(await listAccessFaults(page)).toEqual([]);

    await page.reload();
    await shown(page, noLines).waitFor();
  });

  it('saves the interest of someone in another city', async () => {
    const page = await signUp('away@example.com');
    await button(page, /^Somewhere else/).click();
    await shown(page, 'Not available yet').waitFor();
    await page.getByLabel('Your city or town').fill('Mansoura');
    await button(page, 'Save my interest').click();
    await shown(page, 'We have noted Mansoura').waitFor();
    const { items } = await (await stage.sample('operator')).call(interestApi.list);
    expect(items).toEqual([{ place: expect.stringMatching(/mansoura/i), people: 1 }]);
  });

  it("acceptance check 2: a line code shows the stops, and Home shows Today's trip", async () => {
    const { line, addTrip } = await addLine(stage);
    await addTrip();
    const page = await stage.open('/app/', { as: await stage.person() });
    await button(page, 'Enter a code').click();
    await page.getByLabel('Line or company code').fill('ZZZZZZ');
    await shown(page, 'No line or company has this code').waitFor();

    await page.getByLabel('Line or company code').fill(line.code.toLowerCase());
    await page.getByRole('radio', { name: /^Abbassia/ }).click();
    await button(page, 'Join this line').click();
    await button(page, 'Track').waitFor();
    expect(await page.getByRole('listitem').allInnerTexts()).toEqual([
      expect.stringMatching(/^Roxy\s+07:00$/),
      expect.stringMatching(/^Abbassia\s+My stop/),
      expect.stringMatching(/^Ramses/),
      expect.stringMatching(/^Smart Village/),
    ]);
    expect(await listAccessFaults(page)).toEqual([]);

    await button(page, 'Back').click();
    await button(page, /^(Today's trip|Next trip · Tomorrow).*Abbassia/).waitFor();
  });

  it('acceptance check 3: the marker moves within 10 s of the bus', async () => {
    const { join, addTrip, openPanel } = await addLine(stage);
    const rider = await join('Salma Adel', 1);
    await addTrip();
    const watching = await stage.open('/app/', { as: rider });
    await button(watching, /Pickup at/).click();
    const driving = await openPanel();
    await button(driving, 'Start trip').click();

    const marker = watching.getByRole('img', { name: 'Vehicle' });
    await marker.waitFor({ timeout: 10_000 });
    await shown(watching, /At your stop in \d+ min/).waitFor();
    const place = () =>
      marker.evaluate((node) => node.closest('.maplibregl-marker').style.transform);
    const before = await place();
    const { latitude, longitude } = nearFirstStop;
    await driving
      .context()
      .setGeolocation({ latitude: latitude - 0.0004, longitude: longitude - 0.0008 });
    const movedAtMs = Date.now();
    await waitFor(async () => (await place()) !== before);
    expect(Date.now() - movedAtMs).toBeLessThan(10_000);
    expect(await listAccessFaults(watching)).toEqual([]);

    await watching.context().setOffline(true);
    await shown(watching, /You are offline · updated/).waitFor();
    expect(await marker.isVisible()).toBe(true);
  });

  it('changes stop, skips a day, takes it back and leaves the line', async () => {
    const { line, join, dispatcher } = await addLine(stage);
    const rider = await join('Salma Adel');
    const seatStates = async () =>
      (await rider.call(tripsApi.mine)).map(({ ride }) => ride.seatState);
    const page = await stage.open('/app/', { as: rider });
    await button(page, /^Heliopolis/).click();

    await button(page, 'Change stop').click();
    await page.getByRole('radio', { name: /^Ramses/ }).click();
    await button(page, 'Save stop').click();
    await button(page, /^Ramses/).waitFor();
    expect((await rider.call(membersApi.mine))[0].stopId).toBe(line.ways.toSite.stops[2].id);

    await button(page, 'Not riding').click();
    await page.getByRole('radio', { name: 'Way home' }).last().click();
    await button(page, 'Free my seat').click();
    await button(page, /^Ride after all/).waitFor();
    expect((await rider.call(membersApi.mine))[0].skips).toMatchObject([{ direction: 'toHome' }]);
    await button(page, /^Ride after all/).click();
    await shown(page, 'Your seat is back').waitFor();
    expect(await seatStates()).not.toContain('skipped');

    await button(page, 'Leave this line').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Leave this line' }).click();
    await shown(page, noLines).waitFor();
    expect((await dispatcher.call(linesApi.get, { params: { id: line.id } })).members).toBe(0);
  });

  it('acceptance check 12: the Cab card says "Coming soon" and creates nothing', async () => {
    const page = await stage.open('/app/', { as: await stage.person() });
    await shown(page, noLines).waitFor();
    const writes = [];
    page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));
    await button(page, /^Cab/).click();
    await page.getByRole('dialog').getByText('Coming soon').waitFor();
    await button(page, 'OK').click();
    await shown(page, noLines).waitFor();
    expect(writes).toEqual([]);
  });

  it('words a fault again when the language is switched', async () => {
    const page = await stage.open('/app/');
    await button(page, 'Send code').click();
    await page.getByText('This is required.').waitFor();
    await button(page, 'العربية').click();
    await page.getByText('This is required.').waitFor({ state: 'detached' });
    expect(await page.getByRole('alert').innerText()).toMatch(/\p{Script=Arabic}/u);
  });

  it('mirrors in Arabic, and switches language without a restart', async () => {
    const page = await stage.open('/app/', { as: await stage.person(), language: 'ar' });
    expect((await button(page, 'القائمة').boundingBox()).x).toBeGreaterThan(300);
    await button(page, 'القائمة').click();
    await button(page, 'English').click();
    await button(page, 'Close').click();
    expect((await button(page, 'Menu').boundingBox()).x).toBeLessThan(60);
  });
});
