import { plansApi, rosterApi, sitesApi } from '@fleet/contracts';
import { type TestApp, waitFor } from '../../src/testing';
import { addOrganisations } from './commute';

const header = 'staff no,name,phone,home address,shift,lat,lng';
const startsOn = '2027-01-10';
let nextPhone = 10_000_000;

/** Ten people in two neighbourhoods, imported through the API. */
export async function addRoster(app: TestApp, shiftOf: (row: number) => string = () => '8-4') {
  const parties = await addOrganisations(app);
  const { admin } = parties;
  const place = { lat: 30.0735, lng: 31.0175, label: 'Smart Village' };
  const params = {
    siteId: (await admin.call(sitesApi.create, { body: { name: 'Office', place } })).id,
  };
  const phones = Array.from({ length: 10 }, () => `010${nextPhone++}`);
  const rows = phones.map(
    (phone, n) =>
      `${n},Person${n} Adel,${phone},House ${n},${shiftOf(n)},${(n < 6 ? 30.038 : 29.99) + n / 5000},${n < 6 ? 31.205 : 31.15}`,
  );
  const preview = (lines: string[]) =>
    admin.call(rosterApi.upload, { params, file: Buffer.from([header, ...lines].join('\n')) });
  const save = async (lines: string[], body = {}) =>
    admin.call(rosterApi.commit, { params: { id: (await preview(lines)).id }, body });
  const people = async () => (await admin.call(rosterApi.list, { params })).items;
  async function finished(id: string) {
    await waitFor(
      async () =>
        ['ready', 'failed'].includes(
          (await admin.call(plansApi.progress, { params: { id } })).state,
        ),
      50,
    );
    return admin.call(plansApi.get, { params: { id } });
  }
  const plan = async (body = {}) =>
    finished((await admin.call(plansApi.create, { params, body: { searchS: 1, ...body } })).id);
  const approve = ({ id, revision }, body = {}) =>
    admin.call(plansApi.approve, {
      params: { id },
      body: { revision, startsOn, partnerId: parties.partner.id, ...body },
    });
  await save(rows);
  return { ...parties, params, phones, rows, preview, save, people, finished, plan, approve };
}
