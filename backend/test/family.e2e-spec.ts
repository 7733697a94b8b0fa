import { randomUUID } from 'node:crypto';
import {
  chatApi,
  childrenApi,
  drivingApi,
  inboxApi,
  meApi,
  membersApi,
  profileApi,
  rosterApi,
  sitesApi,
  tripControlApi,
  tripsApi,
} from '@fleet/contracts';
import { RosterSeats } from '../src/members/roster-seats.service';
import { TestApp, addCommute, waitFor } from './support';

const sunday = '2027-01-10';
let app: TestApp;

beforeAll(async () => (app = await TestApp.start()));
beforeEach(() => app.clock.set(`${sunday}T05:00:00Z`));
afterAll(() => app.close());

async function enrol(school, parent, name, { approve = true } = {}) {
  const body = { name, school: 'Nile School', code: school.line.code, stopId: school.stopIds[0] };
  const child = await parent.call(childrenApi.add, { body });
  const { id: memberId } = (await parent.call(membersApi.mine)).find(
    ({ childId }) => childId === child.id,
  );
  if (approve)
    await school.admin.call(membersApi.decide, {
      params: { ...school.params, memberId },
      body: { approve },
    });
  return child;
}

async function schoolRun() {
  const school = await addCommute(app, { kind: 'school' });
  const { id: tripId } = await school.trip(sunday);
  const mark = async (status, at = app.clock.now(), count = 1) => {
    const [{ passengers }] = (await school.driver.call(drivingApi.trips)).trips;
    const memberRefs = passengers.slice(0, count).map(({ memberRef }) => memberRef);
    return school.driver.call(drivingApi.mark, {
      body: { ...school.action(tripId, at), stopId: school.stopIds[0], memberRefs, status },
    });
  };
  return {
    ...school,
    tripId,
    mark,
    end: () => school.driver.call(drivingApi.end, { body: school.action(tripId) }),
  };
}

it('shows no trip before the school approves, and no child to another parent', async () => {
  const [school, parent, other] = [
    await schoolRun(),
    await app.person(),
    await app.person({ grant: { role: 'parent' } }),
  ];
  const child = await enrol(school, parent, 'Laila Adel', { approve: false });
  expect((await parent.call(meApi.get)).roles).toContain('parent');
  await expect(parent.call(tripsApi.get, { params: { id: school.tripId } })).rejects.toMatchObject({
    status: 404,
  });
  expect(await other.call(childrenApi.list)).toEqual([]);
  for (const endpoint of [childrenApi.events, childrenApi.remove]) {
    await expect(other.call(endpoint, { params: { id: child.id } })).rejects.toMatchObject({
      status: 404,
    });
  }
});

it('alerts the parent with the time of the mark, not of its arrival', async () => {
  const [school, parent] = [await schoolRun(), await app.person()];
  const child = await enrol(school, parent, 'Laila Adel');
  await school.start(school.tripId);
  app.clock.advance(1200);
  await school.mark('picked_up', new Date(`${sunday}T05:02:00Z`));
  expect((await parent.call(inboxApi.list)).items[0]).toMatchObject({
    kind: 'childBoarded',
    values: { name: 'Laila', time: '07:02' },
  });
  expect(await parent.call(childrenApi.events, { params: { id: child.id } })).toMatchObject([
    { status: 'picked_up', stop: { en: 'Roxy' } },
  ]);
});

it('lets neither the driver nor the automatic close end a trip with a child aboard', async () => {
  const [school, parent] = [await schoolRun(), await app.person()];
  for (const name of ['Laila', 'Ziad']) await enrol(school, parent, name);
  await school.start(school.tripId);
  await expect(school.mark('picked_up', undefined, 2)).rejects.toMatchObject({
    code: 'markEachChild',
  });
  await school.mark('picked_up');
  await expect(school.end()).rejects.toMatchObject({ code: 'childAboard' });
  app.clock.advance(6 * 3600);
  await app.runJob('close-forgotten-trips');
  expect((await school.trip(sunday)).state).toBe('started');
  expect((await school.dispatcher.call(inboxApi.list)).items[0].kind).toBe('tripNeedsAttention');

  await school.mark('dropped');
  await school.end();
  expect((await school.trip(sunday)).state).toBe('completed');
});

it("links a pupil's seat to their guardian, and leaves it with the school when the child is removed", async () => {
  const { admin, company, line, stopIds } = await addCommute(app, { kind: 'school' });
  await app.db.company.update({ where: { id: company.id }, data: { kind: 'school' } });
  const place = { lat: 30.0735, lng: 31.0175, label: 'Gate' };
  const params = {
    siteId: (await admin.call(sitesApi.create, { body: { name: 'School', place } })).id,
  };
  const file = Buffer.from('name,phone,home address,shift\nLaila Adel,01555000222,Roxy,8-2');
  const { id: uploadId } = await admin.call(rosterApi.upload, { params, file });
  await admin.call(rosterApi.commit, { params: { id: uploadId }, body: {} });
  const [{ id }] = (await admin.call(rosterApi.list, { params })).items;
  await app
    .get(RosterSeats)
    .place([{ staffId: id, name: 'Laila', lineId: line.id, stopId: stopIds[0] }], sunday);

  const parent = await app.person({ contact: '+201555000222' });
  await parent.call(rosterApi.acceptInvitation, { params: { id } });
  const [child] = await parent.call(childrenApi.list);
  expect((await parent.call(tripsApi.mine))[0].ride.childId).toBe(child.id);

  await parent.call(childrenApi.remove, { params: { id: child.id } });
  expect(await parent.call(tripsApi.mine)).toEqual([]);
  expect(await findTablesWith(child.id)).toEqual([]);
  expect(await app.db.seat.findFirst({ where: { member: { staffId: id } } })).toMatchObject({
    state: 'held',
    name: 'Laila',
    userId: null,
  });
});

it('changes a phone only with its code', async () => {
  const [person, phone] = [await app.person(), '+201112223334'];
  await person.call(profileApi.requestPhone, { body: { phone } });
  await expect(
    person.call(profileApi.confirmPhone, { body: { phone, code: 'ABCDEF' } }),
  ).rejects.toMatchObject({ code: 'wrongCode' });
  await person.call(profileApi.confirmPhone, { body: { phone, code: app.codes.get(phone) } });
  expect((await person.call(meApi.get)).phone).toBe(phone);
});

/** The tables in which any row mentions this text. */
async function findTablesWith(text) {
  const tables = await app.db.$queryRaw<
    { name: string }[]
  >`SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public'`;
  const found = [];
  for (const { name } of tables) {
    const rows = await app.db.$queryRawUnsafe<unknown[]>(
      `SELECT 1 FROM "${name}" t WHERE strpos(t::text, $1) > 0`,
      text,
    );
    if (rows.length) found.push(name);
  }
  return found;
}

it('deletes an account from every table, closes its socket, and keeps its trips anonymous', async () => {
  const [commute, school] = [await addCommute(app), await schoolRun()];
  const person = await app.person({ name: 'Zubaida Erased', contact: '+201555000111' });
  await person.call(membersApi.join, {
    body: { code: commute.line.code, stopId: commute.stopIds[0] },
  });
  await person.call(inboxApi.registerDevice, { body: { token: 'ExponentPushToken[erased]' } });
  await enrol(school, person, 'Yaqoot Erased');
  await school.start(school.tripId);
  await school.mark('picked_up');
  await school.mark('dropped');
  await person.call(chatApi.send, {
    body: { threadId: school.tripId, clientId: randomUUID(), text: 'A private remark' },
  });
  await person.call(tripsApi.report, {
    params: { id: school.tripId },
    body: { topic: 'other', note: 'A private complaint' },
  });
  await school.end();
  const socket = await person.connect();
  expect(await findTablesWith('Zubaida')).toContain('Seat');

  await person.call(profileApi.erase);
  await waitFor(() => socket.disconnected);
  for (const secret of ['Zubaida', 'Yaqoot', '1555000111', 'A private', '[erased]']) {
    expect([secret, await findTablesWith(secret)]).toEqual([secret, []]);
  }
  expect(await findTablesWith(person.id)).toEqual(['User']);
  const { passengers } = await school.dispatcher.call(tripControlApi.inspect, {
    params: { id: school.tripId },
  });
  expect(passengers).toMatchObject([{ name: null, status: 'dropped' }]);
});
