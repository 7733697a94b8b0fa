import {
  childrenApi,
  examplePlanSettings,
  linesApi,
  listSittings,
  meApi,
  membersApi,
  plansApi,
  profileApi,
  rosterApi,
  seatDifferences,
  sitesApi,
} from '@fleet/contracts';
import { TestApp } from './support';
import { addOrganisations } from './support/commute';
import { addRoster } from './support/studio';

let app: TestApp;

beforeAll(async () => {
  app = await TestApp.start({ now: '2027-01-07T10:00:00Z' });
});
afterAll(() => app.close());

const refusal = (call: Promise<unknown>) =>
  call.then(
    () => 'accepted',
    ({ code }) => code,
  );

describe('a roster', () => {
  it('is unchanged by a second import, keeps a corrected pin, and loses only those ticked', async () => {
    const { admin, rows, preview, save, people } = await addRoster(app);
    const [first] = await people();
    const pin = { lat: 30.04, lng: 31.21 };
    await admin.call(rosterApi.setPin, { params: { id: first.id }, body: pin });
    expect(await save(rows)).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: 10,
      shiftsCreated: 0,
    });
    expect((await people())[0]).toMatchObject({ home: pin, pinSource: 'admin' });

    const { missing } = await preview(rows.slice(2));
    expect(await save(rows.slice(2), { removeIds: [missing[0].id] })).toMatchObject({ removed: 1 });
    expect(await people()).toHaveLength(9);
  });

  it("is hidden from another company's admin", async () => {
    const { params, preview, rows, people, plan } = await addRoster(app);
    const { admin: stranger } = await addOrganisations(app);
    const ids = {
      upload: (await preview(rows)).id,
      person: (await people())[0].id,
      plan: (await plan()).id,
    };
    const calls = [
      stranger.call(rosterApi.list, { params }),
      stranger.call(rosterApi.commit, { params: { id: ids.upload }, body: {} }),
      stranger.call(rosterApi.leave, { params: { id: ids.person }, body: {} }),
      stranger.call(plansApi.get, { params: { id: ids.plan } }),
    ].map(refusal);
    expect(new Set(await Promise.all(calls))).toEqual(new Set(['notFound']));
  });

  it("takes a rider's own pin out of plans when their account is deleted", async () => {
    const { phones, plan } = await addRoster(app);
    const rider = await app.person({ contact: `+2${phones[0]}` });
    const params = { id: (await rider.call(rosterApi.invitations))[0].id };
    await rider.call(rosterApi.acceptInvitation, { params });
    await rider.call(rosterApi.confirmPin, { params, body: { lat: 30.041234, lng: 31.21 } });
    const { id } = await plan();
    const stored = async () =>
      JSON.stringify((await app.db.plan.findUnique({ where: { id } })).inputs);
    expect(await stored()).toContain('30.041234');
    await rider.call(profileApi.erase);
    expect(await stored()).not.toContain('30.041234');
  });

  it('invites by phone without showing the home, and ends access when the person leaves', async () => {
    const { admin, company, phones, rows, save, plan, approve } = await addRoster(app);
    await save([...rows, `99,Twin,${phones[1]},House,8-4,30.04,31.2`]);
    await approve(await plan());
    const [rider, shared] = await Promise.all(
      [0, 1].map((n) => app.person({ contact: `+2${phones[n]}` })),
    );
    expect(await shared.call(rosterApi.invitations)).toEqual([]);
    const [{ id }] = await rider.call(rosterApi.invitations);
    expect(await refusal(shared.call(rosterApi.acceptInvitation, { params: { id } }))).toBe(
      'notFound',
    );

    await rider.call(rosterApi.acceptInvitation, { params: { id } });
    const seats = () => app.db.lineMember.count({ where: { userId: rider.id, state: 'active' } });
    expect(await rider.call(rosterApi.myPlaces)).toMatchObject([
      { home: null, companyName: company.name },
    ]);
    expect(await seats()).toBe(1);

    await admin.call(rosterApi.leave, { params: { id }, body: {} });
    expect([
      await seats(),
      await rider.call(rosterApi.myPlaces),
      await rider.call(rosterApi.invitations),
    ]).toEqual([0, [], []]);
    expect(
      (await app.db.user.findUnique({ where: { id: (await rider.call(meApi.get)).id } })).companyId,
    ).toBeNull();
  });
});

it("seats a school's siblings at one stop, and shows each to the guardian who accepts", async () => {
  const { company, save, plan, approve } = await addRoster(app);
  await app.db.company.update({ where: { id: company.id }, data: { kind: 'school' } });
  const phone = '01099887766';
  await save([
    `20,Nour Adel,${phone},House,8-4,30.0385,31.205`,
    `21,Omar Adel,${phone},House,8-4,30.0425,31.205`,
  ]);
  await approve(await plan());
  const guardian = await app.person({ contact: `+2${phone}` });
  const invitations = await guardian.call(rosterApi.invitations);
  expect(invitations).toMatchObject([
    { firstName: 'Nour', pupil: true },
    { firstName: 'Omar', pupil: true },
  ]);
  for (const { id } of invitations)
    await guardian.call(rosterApi.acceptInvitation, { params: { id } });

  const places = await guardian.call(membersApi.mine);
  const children = await guardian.call(childrenApi.list);
  expect(places.map(({ childId }) => childId).sort()).toEqual(children.map(({ id }) => id).sort());
  expect(places.map(({ stopId }) => stopId)).toEqual([places[0].stopId, places[0].stopId]);
  expect(places[0].line.kind).toBe('school');
});

describe('a plan', () => {
  it('becomes lines once, however often it is approved, and runs at its planned times', async () => {
    const { company, dispatcher, addCrew, plan, approve } = await addRoster(
      app,
      () => '23:00-07:00',
    );
    const proposed = await plan();
    const [approved] = await Promise.all([approve(proposed), approve(proposed)]);
    expect(await app.db.line.count({ where: { companyId: company.id } })).toBe(
      proposed.lines.length,
    );

    const [line] = approved.lines;
    await dispatcher.call(linesApi.assign, {
      params: { id: line.lineId },
      body: (await addCrew(line.seats)).crew,
    });
    const departures = await app.db.departure.findMany({
      where: { lineId: line.lineId },
      orderBy: { direction: 'asc' },
    });
    expect(departures).toMatchObject([
      { departTime: line.toSite.stops[0].time, dayOffset: 0 },
      { departTime: '07:15', dayOffset: 1 },
    ]);
    await app.settle();
    const trip = await app.db.trip.findFirst({ where: { lineId: line.lineId } });
    expect(await app.db.seat.count({ where: { tripId: trip.id } })).toBe(line.riderCount);
  });

  it('names ten lines so that they are listed in their order', async () => {
    const { admin, params, plan, approve } = await addRoster(app);
    const vehicleTypes = [{ name: 'Car', seats: 1, dayPiastres: 10_000, kmPiastres: 100 }];
    await admin.call(plansApi.saveSettings, {
      params,
      body: { ...examplePlanSettings, vehicleTypes },
    });
    await approve(await plan());
    const { items } = await admin.call(linesApi.list, { query: {} });
    expect(items.map(({ name }) => parseInt(name))).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('is not approved with a broken limit or a changed roster, and keeps locked lines', async () => {
    const { admin, people, plan, approve, finished } = await addRoster(app);
    const proposed = await plan();
    const params = { id: proposed.id };
    const edit = ({ revision }, change) =>
      admin.call(plansApi.edit, { params, body: { revision, edit: change } });
    const overfull = await edit(proposed, { kind: 'setVehicle', line: 1, vehicleType: 'Sedan' });
    expect(await refusal(approve(overfull))).toBe('planBreaksLimits');
    expect(await refusal(edit(proposed, { kind: 'lock', line: 1 }))).toBe('conflict');
    const undone = await admin.call(plansApi.undo, {
      params,
      body: { revision: overfull.revision },
    });
    expect(undone.lines).toEqual(proposed.lines);

    const locked = await edit(
      await edit(undone, { kind: 'setVehicle', line: 1, vehicleType: 'Bus' }),
      { kind: 'lock', line: 1 },
    );
    await admin.call(plansApi.replan, { params, body: { revision: locked.revision } });
    const replanned = await finished(proposed.id);
    expect(replanned.lines[0]).toEqual(locked.lines[0]);

    await admin.call(rosterApi.leave, { params: { id: (await people())[0].id }, body: {} });
    expect(await refusal(approve(replanned))).toBe('planOutOfDate');
    expect(
      (await approve(await plan({ fromPlanId: proposed.id, fewestChanges: true }))).figures.placed,
    ).toBe(9);
  });

  it('seats a joiner at an existing stop, and re-plans without moving anyone or changing codes', async () => {
    const { admin, params, rows, save, plan, approve } = await addRoster(app);
    const first = await approve(await plan());
    await save([...rows, '50,Joiner,,House,8-4,30.0385,31.205']);
    const [joiner] = (await admin.call(plansApi.joiners, { params })).items;
    await admin.call(plansApi.seatJoiner, {
      params,
      body: { staffId: joiner.id, stopId: joiner.offers[0].stopId },
    });
    expect((await admin.call(plansApi.joiners, { params })).total).toBe(0);

    const second = await plan({ fewestChanges: true });
    expect(listSittings(second.lines)).toHaveLength(11);
    expect(seatDifferences(second.before, second.lines)).toEqual([]);
    expect((await approve(second, { startsOn: '2027-01-17' })).approvals[1].code).toBe(
      first.approvals[1].code,
    );
  });

  it('ends the old lines when a fresh plan takes all their riders', async () => {
    const { admin, params, plan, approve } = await addRoster(app);
    await approve(await plan());
    const { lines } = await approve(await plan(), { startsOn: '2027-01-17' });
    expect(await admin.call(plansApi.joiners, { params })).toMatchObject({
      total: 0,
      runningLines: lines.length,
    });
  });

  it("moves a rotating crew's line to the next shift's hours each week", async () => {
    const { admin, params, plan, approve } = await addRoster(app, (n) =>
      n < 6 ? '07:00-15:00' : '15:00-23:00',
    );
    const [{ shifts }] = await admin.call(sitesApi.list);
    await admin.call(rosterApi.setRotation, {
      params,
      body: { shiftIds: shifts.map(({ id }) => id), fromDate: '2027-01-09' },
    });
    const { lineId } = (await approve(await plan())).lines[0];
    const { departTime, changes } = await app.db.departure.findFirst({
      where: { lineId, direction: 'toHome' },
      include: { changes: { orderBy: { fromDate: 'asc' } } },
    });
    expect(departTime).toBe('15:15');
    expect(
      changes.map((change) => [change.fromDate.toISOString().slice(0, 10), change.departTime]),
    ).toEqual([
      ['2027-01-16', '23:15'],
      ['2027-01-30', '23:15'],
      ['2027-02-13', '23:15'],
    ]);
  });

  it('is taken up again when the process that searched it has died', async () => {
    const { plan, finished } = await addRoster(app);
    const { id, revision } = await plan();
    await app.db.plan.update({
      where: { id },
      data: { state: 'running', heartbeatAt: app.clock.now() },
    });
    app.clock.advance(60);
    await app.runJob('search-plans');
    const resumed = await finished(id);
    expect(resumed).toMatchObject({ state: 'ready', figures: { placed: 10 } });
    expect(resumed.revision).toBeGreaterThan(revision);
  });

  it('exports names as text, and roads with no names', async () => {
    const { admin, rows, save, plan } = await addRoster(app);
    await save([...rows, '50,=1+1,,House,8-4,30.0385,31.205']);
    const params = { id: (await plan()).id };
    const text = async (format) =>
      Buffer.from(
        (await admin.call(plansApi.export, { params, query: { format, language: 'ar' } })).bytes,
      ).toString();
    expect(await text('csv')).toMatch(/^\uFEFFالاسم,[^]*\n"'=1\+1",/);
    const geoJson = await text('geojson');
    expect(JSON.parse(geoJson).features[0].geometry.type).toBe('LineString');
    expect(geoJson).not.toContain('Person');
  });
});
