import {
  auditApi,
  companiesApi,
  companyApi,
  companyRequestsApi,
  driversApi,
  inboxApi,
  meApi,
  officeWeek,
  partnersApi,
  sitesApi,
  vehiclesApi,
} from '@fleet/contracts';
import { Events } from '../src/common/events';
import { companyRequestAccepted } from '../src/organisations/organisation-events';
import { UsersService } from '../src/users/users.service';
import { TestApp } from './support';
import { addCommute, addOrganisations } from './support/commute';

let app: TestApp;
beforeAll(async () => {
  app = await TestApp.start({ now: '2027-01-09T10:00:00Z' });
});
afterAll(() => app.close());

const refused = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });
const gate = { label: 'Gate 1', lat: 30.0735, lng: 31.0175 };
const dayShift = { name: 'Day', startTime: '09:00', endTime: '17:00', days: officeWeek };
const van = { plate: 'قطر ١٢٣٤', category: 'van', seats: 14 } as const;

describe('the operator', () => {
  it('creates a company whose admin has access on first signing in, until removed', async () => {
    const operator = await app.person({ grant: { role: 'operator' } });
    const body = {
      name: 'Nile 100% School',
      kind: 'school',
      city: 'alexandria',
      admin: { name: 'Mona Samir', contact: '٠١٠٠ ١٢٣ ٤٥٦٧' },
    } as const;
    const { id } = await operator.call(companiesApi.create, { body });
    await addOrganisations(app);
    const admin = await app.person({ contact: '+201001234567' });

    expect(await admin.call(companyApi.get)).toMatchObject({ id, kind: 'school', sites: 0 });
    const { items } = await operator.call(companiesApi.list, { query: { search: '%' } });
    expect(items).toMatchObject([{ id, admins: [{ name: 'Mona Samir', phone: '+201001234567' }] }]);
    await refused(operator.call(companiesApi.create, { body }), 'nameTaken');
    await refused(admin.call(companiesApi.list), 'forbidden');

    await operator.call(companiesApi.removeAdmin, { params: { id, userId: admin.id } });
    await refused(admin.call(companyApi.get), 'forbidden');
    const log = await operator.call(auditApi.list);
    expect(log.items.map(({ action }) => action)).toEqual([
      'companyAdmin.revoked',
      'companyAdmin.granted',
      'company.created',
    ]);
  });

  it('creates nothing when the admin already works for another partner', async () => {
    const operator = await app.person({ grant: { role: 'operator' } });
    const { dispatcher } = await addOrganisations(app);
    const body = {
      name: 'Delta Coaches',
      city: 'cairo',
      admin: { name: 'X', contact: dispatcher.user.email },
    } as const;

    await refused(operator.call(partnersApi.create, { body }), 'alreadyElsewhere');
    expect((await operator.call(partnersApi.list, { query: { search: 'delta' } })).total).toBe(0);
  });
});

describe('a company', () => {
  it('keeps sites and shifts that no other company can touch', async () => {
    const [{ admin }, other] = [await addOrganisations(app), await addOrganisations(app)];
    const site = await admin.call(sitesApi.create, { body: { name: 'HQ', place: gate } });
    const params = { id: site.id };
    const shift = await admin.call(sitesApi.addShift, {
      params,
      body: { ...dayShift, startTime: '٩:٣٠', days: [4, 0, 0] },
    });

    expect(await admin.call(sitesApi.list)).toMatchObject([
      { name: 'HQ', shifts: [{ startTime: '09:30', days: [0, 4] }] },
    ]);
    await refused(admin.call(sitesApi.addShift, { params, body: dayShift }), 'nameTaken');
    await refused(
      admin.call(sitesApi.create, {
        body: { name: 'Far', place: { ...gate, lat: 31.2, lng: 29.92 } },
      }),
      'outsideServiceArea',
    );
    expect(await other.admin.call(sitesApi.list)).toEqual([]);
    await refused(
      other.admin.call(sitesApi.update, { params, body: { name: 'Ours', place: gate } }),
      'notFound',
    );
    await refused(other.admin.call(sitesApi.remove, { params }), 'notFound');
    await refused(other.admin.call(sitesApi.addShift, { params, body: dayShift }), 'notFound');
    await refused(
      other.admin.call(sitesApi.updateShift, { params: { id: shift.id }, body: dayShift }),
      'notFound',
    );
    await refused(other.admin.call(sitesApi.removeShift, { params: { id: shift.id } }), 'notFound');

    await admin.call(sitesApi.remove, { params });
    expect(await admin.call(sitesApi.list)).toEqual([]);
  });

  it('cannot remove a site or shift that a line runs to', async () => {
    const { admin, line } = await addCommute(app);
    const site = await admin.call(sitesApi.create, { body: { name: 'HQ', place: gate } });
    const shift = await admin.call(sitesApi.addShift, { params: { id: site.id }, body: dayShift });
    await app.db.line.update({
      where: { id: line.id },
      data: { siteId: site.id, shiftId: shift.id },
    });

    await refused(admin.call(sitesApi.remove, { params: { id: site.id } }), 'siteInUse');
    await refused(admin.call(sitesApi.removeShift, { params: { id: shift.id } }), 'shiftInUse');
  });

  it('answers a request made with its code, and can take the person out again', async () => {
    const [{ admin, company }, other] = [await addOrganisations(app), await addOrganisations(app)];
    const accepted = jest.fn();
    app.get(Events).on(companyRequestAccepted, accepted);
    const rider = await app.person({ name: 'Salma Adel' });
    const body = { code: company.joinCode.toLowerCase(), note: 'Finance' };
    const { id } = await rider.call(companyRequestsApi.create, { body });
    const answer = { params: { id }, body: { accept: true } };

    expect(await rider.call(companyRequestsApi.create, { body })).toMatchObject({
      id,
      state: 'pending',
    });
    expect((await admin.call(inboxApi.list)).items).toMatchObject([{ kind: 'companyRequested' }]);
    expect((await admin.call(companyRequestsApi.list)).items).toMatchObject([
      { note: 'Finance', person: { name: 'Salma Adel' } },
    ]);
    await refused(other.admin.call(companyRequestsApi.answer, answer), 'notFound');

    await admin.call(companyRequestsApi.answer, answer);
    await refused(admin.call(companyRequestsApi.answer, answer), 'conflict');
    expect((await rider.call(meApi.get)).companyId).toBe(company.id);
    expect(accepted.mock.calls).toEqual([
      [{ companyId: company.id, userId: rider.id, staffId: null }],
    ]);

    await admin.call(companyRequestsApi.remove, { params: { id } });
    expect((await rider.call(meApi.get)).companyId).toBeNull();
    await refused(rider.call(companyRequestsApi.create, { body }), 'companyRequestRefused');
  });

  it('is asked again by someone who has since left through the staff list', async () => {
    const { admin, company } = await addOrganisations(app);
    const rider = await app.person();
    const body = { code: company.joinCode };
    const { id } = await rider.call(companyRequestsApi.create, { body });
    await admin.call(companyRequestsApi.answer, { params: { id }, body: { accept: true } });
    expect((await rider.call(companyRequestsApi.create, { body })).state).toBe('accepted');

    await app.get(UsersService).update(rider.id, { companyId: null });
    expect((await rider.call(companyRequestsApi.create, { body })).state).toBe('pending');
    expect((await admin.call(inboxApi.list)).total).toBe(2);
  });

  it('stops the old code when it is renewed', async () => {
    const { admin, company } = await addOrganisations(app);
    const { joinCode } = await admin.call(companyApi.renewCode);
    const rider = await app.person();

    await refused(
      rider.call(companyRequestsApi.create, { body: { code: company.joinCode } }),
      'companyCodeUnknown',
    );
    expect(await rider.call(companyRequestsApi.create, { body: { code: joinCode } })).toMatchObject(
      { state: 'pending' },
    );
  });
});

describe('a partner', () => {
  it('keeps vehicles and drivers that no other partner can touch', async () => {
    const [{ dispatcher }, { dispatcher: rival }] = [
      await addOrganisations(app),
      await addOrganisations(app),
    ];
    const { id } = await dispatcher.call(vehiclesApi.create, { body: van });
    const invite = { name: 'Hossam', contact: '01112345678' };
    const driver = await dispatcher.call(driversApi.add, { body: invite });

    expect(
      (await dispatcher.call(vehiclesApi.list, { query: { search: 'طر١٢' } })).items,
    ).toMatchObject([{ plate: 'ق ط ر 1234' }]);
    await refused(
      dispatcher.call(vehiclesApi.create, { body: { ...van, plate: 'ق ط ر-1234' } }),
      'plateTaken',
    );
    expect(
      (await rival.call(vehiclesApi.list)).total + (await rival.call(driversApi.list)).total,
    ).toBe(0);
    await refused(rival.call(vehiclesApi.update, { params: { id }, body: van }), 'notFound');
    await refused(rival.call(driversApi.add, { body: invite }), 'alreadyElsewhere');
    await refused(rival.call(driversApi.remove, { params: { userId: driver.id } }), 'notFound');
    await refused((await app.signIn(driver.id)).call(vehiclesApi.list), 'forbidden');

    await dispatcher.call(driversApi.remove, { params: { userId: driver.id } });
    expect(await rival.call(driversApi.add, { body: invite })).toMatchObject({ id: driver.id });
  });

  it('learns nothing of an account by adding its contact as a driver', async () => {
    const { dispatcher } = await addOrganisations(app);
    const [phone, email] = ['+201225550101', 'nadia@example.com'];
    const { id } = await app.person({ contact: phone, name: 'Nadia Fouad Kamel' });
    await app.get(UsersService).update(id, { email });
    const search = async (text: string) =>
      (await dispatcher.call(driversApi.list, { query: { search: text } })).items;

    for (const shown of [
      { phone, email: null },
      { phone: null, email },
    ]) {
      const body = { name: 'Spare driver', contact: shown.phone ?? shown.email };
      const typed = { id, name: 'Spare driver', ...shown };
      expect(await dispatcher.call(driversApi.add, { body })).toEqual(typed);
      expect(await search('Spare')).toEqual([{ ...typed, lines: [] }]);
    }
    expect(await search('Nadia')).toEqual([]);
  });

  it('cannot shrink, retire or remove a crew that a line counts on', async () => {
    const { dispatcher, vehicle, driver } = await addCommute(app);
    const change = (changes: object) =>
      dispatcher.call(vehiclesApi.update, {
        params: { id: vehicle.id },
        body: { ...van, ...changes },
      });

    await refused(change({ seats: 7 }), 'vehicleInUse');
    await refused(change({ active: false }), 'vehicleInUse');
    await refused(
      dispatcher.call(driversApi.remove, { params: { userId: driver.id } }),
      'driverInUse',
    );
    expect(await change({ model: 'HiAce' })).toMatchObject({ model: 'HiAce', active: true });
    expect((await dispatcher.call(driversApi.list)).items).toMatchObject([
      { lines: ['Heliopolis'] },
    ]);
  });
});
