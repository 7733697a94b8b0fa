import { randomUUID } from 'node:crypto';
import {
  bookingsApi,
  calendarApi,
  chatApi,
  childrenApi,
  companyRequestsApi,
  linesApi,
  membersApi,
  plansApi,
  rentalsApi,
  requestsApi,
  rosterApi,
  sitesApi,
  trackingApi,
  tripsApi,
} from '@fleet/contracts';
import fc from 'fast-check';
import { EndpointDirectory } from '../src/http/endpoint-directory';
import { describeDto } from '../src/http/openapi';
import { UsersService } from '../src/users/users.service';
import { TestApp, addCommute, addOrganisations, cairoStops, waitFor } from './support';
import { fitting } from './support/fitting';

const [sunday, monday] = ['2027-01-10', '2027-01-11'];
let app: TestApp;

beforeAll(async () => (app = await TestApp.start({ now: `${sunday}T05:00:00Z` })));
afterAll(() => app.close());

/** A company and a partner that use every feature. Whatever they can name is named Secret. */
async function addVictims() {
  const commute = await addCommute(app, { name: 'Secret line' });
  const { admin, driver, params, stopIds, company } = commute;
  const [rider, booker] = [await commute.join(0, 'Secret'), await app.person({ name: 'Secret' })];
  const { id: tripId } = await commute.trip(sunday);
  await commute.start(tripId);
  await driver.call(trackingApi.send, {
    body: { tripId, lat: 30.093, lng: 31.315, at: app.clock.now().toISOString() },
  });
  await rider.call(chatApi.send, {
    body: { threadId: tripId, clientId: randomUUID(), text: 'Secret' },
  });
  await rider.call(tripsApi.report, {
    params: { id: tripId },
    body: { topic: 'other', note: 'Secret' },
  });
  await rider.call(membersApi.skip, {
    params: { id: rider.membership.id },
    body: { fromDate: monday, toDate: monday },
  });
  await rider.call(companyRequestsApi.create, { body: { code: company.joinCode, note: 'Secret' } });
  await rider.call(requestsApi.create, {
    body: {
      category: 'van',
      passengers: 2,
      pickup: { ...cairoStops[0], label: 'Secret' },
      dropoff: cairoStops[1],
      clientId: randomUUID(),
    },
  });

  const { booking } = await admin.call(linesApi.get, { params });
  await admin.call(linesApi.setBookingRules, { params, body: { ...booking, audience: 'company' } });
  await app.get(UsersService).update(booker.id, { companyId: company.id });
  const leg = {
    tripId: (await commute.trip(monday)).id,
    fromStopId: stopIds[0],
    toStopId: stopIds[3],
    clientId: randomUUID(),
  };
  await booker.call(bookingsApi.repeat, { body: { legs: [leg], days: [1] } });

  await admin.call(calendarApi.add, {
    body: { kind: 'holiday', name: 'Secret', fromDate: '2027-03-01', toDate: '2027-03-01' },
  });
  await admin.call(rentalsApi.create, {
    body: { category: 'van', count: 1, startDate: '2027-03-01', months: 1 },
  });
  const site = {
    id: (await admin.call(sitesApi.create, { body: { name: 'Secret', place: cairoStops[3] } })).id,
  };
  const upload = () =>
    admin.call(rosterApi.upload, {
      params: { siteId: site.id },
      file: Buffer.from('name,home address,shift\nSecret,Dokki,9-5\n'),
    });
  await admin.call(rosterApi.commit, { params: { id: (await upload()).id }, body: {} });
  await upload();
  await admin.call(plansApi.create, { params: { siteId: site.id }, body: { searchS: 1 } });

  const school = await addCommute(app, {
    name: 'Secret bus',
    kind: 'school',
    organisations: commute,
  });
  await rider.call(childrenApi.add, {
    body: { name: 'Secret', school: 'Secret', code: school.line.code, stopId: school.stopIds[0] },
  });
  await waitFor(() => app.db.plan.count({ where: { state: 'ready' } }));
  await app.settle();
  return { tripId, params, rider };
}

async function readRows(): Promise<{ table: string; row: string }[]> {
  const tables = await app.db.$queryRaw<
    { name: string }[]
  >`SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'JobLease'`;
  return app.db.$queryRawUnsafe(
    tables
      .map(({ name }) => `SELECT '${name}' AS table, row_to_json(t)::text AS row FROM "${name}" t`)
      .join(' UNION ALL '),
  );
}

it("shows and changes nothing of theirs to another company's, partner's or family's people", async () => {
  const { tripId, params: line, rider } = await addVictims();
  const before = await readRows();
  const firstIds = new Map(
    before.toReversed().map(({ table, row }) => [table, JSON.parse(row).id]),
  );
  const ids = [...new Set([tripId, line.id, rider.id, ...firstIds.values()])].filter((id) =>
    /^[\da-f-]{36}$/.test(id),
  );

  const { company, partner } = await addOrganisations(app);
  const { id: strangerId } = await app.person();
  const roles = ['rider', 'parent', 'driver', 'companyAdmin', 'partner'] as never;
  await app.db.user.update({
    where: { id: strangerId },
    data: { roles, managedCompanyId: company.id, companyId: company.id, partnerId: partner.id },
  });
  const stranger = await app.signIn(strangerId);

  const leaks = new Set();
  const endpoints = app
    .get(EndpointDirectory)
    .list()
    .map(({ endpoint }) => endpoint);
  for (const endpoint of endpoints.filter(
    ({ access, path }) => access !== 'public' && !/^\/(me|auth)\b/.test(path),
  )) {
    const { method, path, body, query } = endpoint;
    const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
    const takesId =
      /id/i.test(names.join()) ||
      JSON.stringify([body, query].map((dto) => dto && describeDto(dto))).includes('uuid');
    for (const [seed, id] of (takesId ? ids : ids.slice(0, 1)).entries()) {
      const input = (dto) =>
        dto && fc.sample(fitting(describeDto(dto), fc.constant(id)), { seed, numRuns: 1 })[0];
      const params = Object.fromEntries(
        names.map((name) => [name, name === 'city' ? 'cairo' : id]),
      );
      const answer = await stranger
        .call(endpoint, { params, body: input(body), query: input(query) } as never)
        .catch((error) => ({ ...error }));
      if (
        `${JSON.stringify(answer)} ${answer?.['bytes']}`.includes('Secret') ||
        answer?.['status'] >= 500
      )
        leaks.add(`${method} ${path}`);
    }
  }

  expect([...leaks]).toEqual([]);
  const after = new Set((await readRows()).map(({ row }) => row));
  expect(before.filter(({ row }) => !after.has(row))).toEqual([]);
}, 600_000);
