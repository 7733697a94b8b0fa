import { carShareApi, inboxApi } from '@fleet/contracts';
import { UsersService } from '../src/users/users.service';
import { TestApp, addOrganisations } from './support';

let app: TestApp;

beforeAll(async () => (app = await TestApp.start()));
afterAll(() => app.close());

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

async function office() {
  const { company, admin } = await addOrganisations(app);
  const site = await app.db.site.create({
    data: { companyId: company.id, name: 'Smart Village', address: '', lat: 30.0735, lng: 31.0175 },
  });
  let homes = 0;
  async function optIn(name, choices = {}) {
    const person = await app.person({ name });
    await app.get(UsersService).update(person.id, { companyId: company.id });
    const home = { lat: 30.09 + homes++ * 0.002, lng: 31.32, label: `Home of ${name}` };
    const times = { arriveTime: '09:00', leaveTime: '17:00' };
    const profile = { home, officeId: site.id, ...times, canDrive: false, ...choices };
    const save = (changes = {}) =>
      person.call(carShareApi.save, { body: { ...profile, ...changes } });
    await save();
    const group = async () => (await person.call(carShareApi.mine)).group;
    const names = async () => (await group())?.members.map(({ name }) => name).sort();
    return Object.assign(person, { profile, save, group, names });
  }
  return { admin, optIn, groups: () => admin.call(carShareApi.groups, { query: {} }) };
}

it("shows a group's first names, vehicle and saving, and no home", async () => {
  const { admin, optIn, groups } = await office();
  const salma = await optIn('Salma Adel');
  expect(await salma.group()).toBeNull();
  await optIn('عبد الرحمن فتحي', { canDrive: true, arriveTime: '09:20' });
  await optIn('Late Comer', { arriveTime: '10:00' });
  await optIn('Mona Samy');

  const group = await salma.group();
  expect(await salma.names()).toEqual(['Mona', 'Salma', 'عبد الرحمن']);
  expect(group.vehicle).toEqual({ kind: 'member', ownerName: 'عبد الرحمن' });
  expect(group.saving).toMatchObject({ share: 0.5, exampleRate: true });
  const { items: notices } = await salma.call(inboxApi.list, { query: {} });
  expect(notices.map(({ kind }) => kind)).toEqual(['carShareChanged', 'carShareMatched']);

  await admin.call(carShareApi.setRate, { body: { kmPiastres: 10_00 } });
  const seen = await groups();
  expect(seen).toMatchObject({ total: 1, unmatched: 1, exampleRate: false });
  expect(seen.items[0].saving.monthPiastres / group.saving.monthPiastres).toBeCloseTo(2);
  expect(JSON.stringify([group, seen])).not.toMatch(/Home of|lat|Adel/);
});

it('starts a group without a driver only when the company gives it a vehicle', async () => {
  const { admin, optIn, groups } = await office();
  const salma = await optIn('Salma');
  await optIn('Mona');
  expect(await salma.group()).toBeNull();
  const [{ id, vehicle }] = (await groups()).items;
  expect(vehicle).toBeNull();

  const assignment = { params: { id }, body: { plate: 'ABC 123', model: 'Corolla' } };
  await refused((await office()).admin.call(carShareApi.assignVehicle, assignment), 'notFound');
  await admin.call(carShareApi.assignVehicle, assignment);
  await salma.save({ leaveTime: '18:00' });
  expect((await salma.group()).vehicle).toMatchObject({ kind: 'company', model: 'Corolla' });
  await admin.call(carShareApi.removeVehicle, { params: { id } });
  expect(await salma.group()).toBeNull();
});

it('re-matches the rest when someone changes their time, leaves or is deleted', async () => {
  const { optIn, groups } = await office();
  const omar = await optIn('Omar', { canDrive: true });
  const [salma, mona, hany] = [await optIn('Salma'), await optIn('Mona'), await optIn('Hany')];
  const nour = await optIn('Nour', { canDrive: true });
  expect(await nour.group()).toBeNull();

  await omar.call(carShareApi.leave);
  expect(await omar.call(carShareApi.mine)).toMatchObject({ profile: null, group: null });
  expect(await salma.names()).toEqual(['Hany', 'Mona', 'Nour', 'Salma']);
  await salma.save({ arriveTime: '11:00' });
  expect(await salma.group()).toBeNull();
  await app.get(UsersService).erase(mona.id);
  expect(await app.db.carShareProfile.count({ where: { userId: mona.id } })).toBe(0);
  expect(await nour.names()).toEqual(['Hany', 'Nour']);

  await app.get(UsersService).update(hany.id, { companyId: null });
  await app.runJob('drop-carshare-leavers');
  expect(await groups()).toMatchObject({ total: 0, unmatched: 2 });
});

it("refuses an outsider, another company's office and a home outside the city", async () => {
  const salma = await (await office()).optIn('Salma');
  const other = await (await office()).optIn('Mona');
  const outsider = await app.person();
  await refused(outsider.call(carShareApi.save, { body: salma.profile }), 'carShareNeedsCompany');
  await refused(salma.save({ officeId: other.profile.officeId }), 'notFound');
  await refused(salma.save({ home: { lat: 24, lng: 32.9, label: 'Aswan' } }), 'outsideServiceArea');
});
