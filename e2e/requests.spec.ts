import { randomUUID } from 'node:crypto';
import {
  carShareApi,
  companiesApi,
  companyApi,
  companyRequestsApi,
  requestsApi,
  sitesApi,
} from '@fleet/contracts';
import type { Page } from 'playwright-core';
import { addLine, button, shown, stops } from './line';
import { describeInBrowser } from './support';

const [roxy, , ramses, smartVillage] = stops;

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

async function choosePlace(page: Page, field: string, { lat, lng }) {
  await button(page, new RegExp(`^${field}`)).click();
  await page.getByLabel('Search for a place').fill(`${lat}, ${lng}`);
  await page.getByRole('dialog').getByRole('listitem').first().click();
}

describeInBrowser('other services', (stage) => {
  async function openForm(options = {}) {
    const rider = await stage.person({ name: 'Salma Adel' });
    const page = await stage.open('/app/', { as: rider, ...options });
    await button(page, /^Request a vehicle/)
      .first()
      .click();
    const countSent = async () => (await rider.call(requestsApi.mine, { query: {} })).total;
    return { page, countSent };
  }

  async function fillVanRide(page: Page, passengers: string) {
    await radio(page, 'Van').click();
    await page.getByLabel('Passengers').fill(passengers);
    await choosePlace(page, 'Pickup', roxy);
    await choosePlace(page, 'Drop-off', ramses);
    await shown(page, /by road/).waitFor();
  }

  async function addCompany() {
    const [operator, admin] = [await stage.sample('operator'), await stage.person()];
    const invite = { name: 'Company Admin', contact: admin.contact };
    await operator.call(companiesApi.create, {
      body: { name: `Company of ${admin.contact}`, kind: 'company', city: 'cairo', admin: invite },
    });
    return { operator, admin };
  }

  it('acceptance check 4: a van for 20 passengers is stopped with an error', async () => {
    const { page, countSent } = await openForm();
    await fillVanRide(page, '٢٠');
    await button(page, 'Send request').click();
    await shown(page, 'This vehicle seats 14').waitFor();
    expect(await countSent()).toBe(0);
  });

  it('acceptance check 5: a pickup pin outside both cities is outside service area', async () => {
    const tanta = { latitude: 30.7865, longitude: 31.0004 };
    const { page, countSent } = await openForm({
      geolocation: tanta,
      permissions: ['geolocation'],
    });
    await button(page, /^Pickup/).click();
    await button(page, 'Choose on the map').click();
    await button(page, 'Use my location').click();
    await shown(page, 'outside service area').waitFor();
    expect(await button(page, 'Use this place').isDisabled()).toBe(true);
    expect(await countSent()).toBe(0);
  });

  it('acceptance check 6: an unassigned request is cancelled with no fee notice', async () => {
    const { page } = await openForm();
    await fillVanRide(page, '9');
    await radio(page, 'Later').click();
    await button(page, 'Send request').click();
    await page.getByRole('heading', { name: 'Submitted' }).waitFor();
    await button(page, 'Cancel request').click();
    await shown(page, 'You will owe nothing').waitFor();
    expect(await page.getByText(/\bfee\b/i).count()).toBe(0);
    await inDialog(page, 'Cancel request').click();
    await page.getByRole('heading', { name: 'Cancelled' }).waitFor();
    expect(await page.getByText(/\bfee\b/i).count()).toBe(0);
  });

  it('is quoted, confirmed and assigned live, and then cancels with a fee notice', async () => {
    const { dispatcher } = await addLine(stage);
    const rider = await stage.person({ name: 'Nadia Fouad' });
    const { id } = await rider.call(requestsApi.create, {
      body: {
        clientId: randomUUID(),
        category: 'van',
        pickup: roxy,
        dropoff: smartVillage,
        passengers: 9,
      },
    });
    const phone = await stage.open('/app/', { as: rider });
    await button(phone, /Van · Submitted/).click();

    const desk = await stage.open('/console/requests', { as: await stage.sample('operator') });
    const row = desk.getByRole('row', { name: /Nadia/ });
    await row.getByRole('button', { name: 'Quote' }).click();
    await desk.getByLabel('Final price').fill('650');
    await button(desk, 'Send quote').click();
    await row.getByRole('button', { name: 'Chat' }).click();
    await desk.getByLabel('Message').fill('Tolls are included');
    await button(desk, 'Send').click();
    await shown(desk, 'Tolls are included').waitFor();
    await button(phone, /^Confirm .*650/).click();

    const partner = await stage.open('/console/requests', { as: dispatcher });
    await button(partner, 'Assign').click();
    for (const field of ['Vehicle', 'Driver']) {
      await partner.getByRole('dialog').getByLabel(field, { exact: true }).click();
      await partner.getByRole('option').first().click();
    }
    await inDialog(partner, 'Save').click();
    await shown(phone, 'Hossam').waitFor();
    await button(phone, 'Track').click();
    await button(phone, 'Back').click();

    await button(phone, 'Cancel request').click();
    await shown(phone, /cancellation fee of .*100/).waitFor();
    await inDialog(phone, 'Cancel request').click();
    await phone.getByRole('heading', { name: 'Cancelled' }).waitFor();
    expect((await rider.call(requestsApi.get, { params: { id } })).payment).toEqual({
      amountPiastres: 100_00,
      state: 'pending',
    });
  });

  it('takes a rental from request to offer to acceptance', async () => {
    const { operator, admin } = await addCompany();
    const phone = await stage.open('/app/', { as: admin });
    await button(phone, /^Company/).click();
    await button(phone, /^Rental/).click();
    await button(phone, 'Request a rental').click();
    await phone.getByLabel('How many').fill('3');
    await button(phone, 'Send request').click();
    await shown(phone, 'Awaiting an offer').waitFor();

    const desk = await stage.open('/console/rentals', { as: operator });
    await button(desk, 'Make an offer').click();
    await desk.getByRole('dialog').getByLabel('A vehicle, a month').fill('20000');
    await button(desk, 'Send offer').click();
    await button(phone, 'Accept').click();
    await inDialog(phone, 'Accept').click();
    await shown(phone, /^Accepted$/).waitFor();
    await desk.getByRole('row', { name: /Accepted/ }).waitFor();
    expect(await desk.getByRole('row').last().innerText()).toContain('720,000');
  });

  it('matches colleagues, and shows the group once the company gives it a vehicle', async () => {
    const { admin } = await addCompany();
    const { label, ...at } = smartVillage;
    const site = await admin.call(sitesApi.create, {
      body: { name: label, place: { ...at, label } },
    });
    const { joinCode: code } = await admin.call(companyApi.get);
    const [salma, mona] = [
      await stage.person({ name: 'Salma Adel' }),
      await stage.person({ name: 'Mona Samy' }),
    ];
    for (const person of [salma, mona])
      await person.call(companyRequestsApi.create, { body: { code } });
    for (const { id } of (await admin.call(companyRequestsApi.list, { query: {} })).items)
      await admin.call(companyRequestsApi.answer, { params: { id }, body: { accept: true } });
    await mona.call(carShareApi.save, {
      body: {
        home: roxy,
        officeId: site.id,
        arriveTime: '09:10',
        leaveTime: '17:00',
        canDrive: false,
      },
    });

    const phone = await stage.open('/app/', { as: salma });
    await button(phone, /^CarShare/).click();
    await button(phone, 'Opt in').click();
    await choosePlace(phone, 'Home', { lat: 30.096, lng: 31.322 });
    await button(phone, 'Save').click();
    await shown(phone, 'No match yet').waitFor();

    const desk = await stage.open('/console/carshare', { as: admin });
    await button(desk, 'Assign a vehicle').click();
    await desk.getByLabel('Plate').fill('ق ط ر 1234');
    await inDialog(desk, 'Save').click();
    await shown(phone, 'Group saves a month').waitFor();
    await shown(phone, /^Mona$/).waitFor();
    expect(await phone.getByText('Samy').count()).toBe(0);
  });
});
