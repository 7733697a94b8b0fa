import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import {
  authApi,
  bookingsApi,
  chatApi,
  drivingApi,
  historyApi,
  plansApi,
  trackingApi,
  tripsApi,
} from '@fleet/contracts';
import { Client } from 'pg';
import { Prisma } from '../src/generated/prisma/client';
import { EndpointDirectory } from '../src/http/endpoint-directory';
import { TestApp, type TestPerson, needing, startPostgres } from './support';

const read = (name) => readFileSync(join(__dirname, 'stored', name), 'utf8');
const dump = read('0.1.0.sql');
const { now, embeddedFormat, signIn, ...known } = JSON.parse(read('0.1.0.json'));

async function readTables(query) {
  const names = await query(`SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'`);
  const tables = {};
  for (const { tablename } of names) {
    const rows = await query(`SELECT row_to_json(t)::text AS row FROM "${tablename}" t`);
    tables[tablename] = rows.map(({ row }) => JSON.parse(row));
  }
  return tables as Record<string, object[]>;
}

/** A migration may add tables, columns and rows. One that rewrites a value has to say so here. */
async function expectNothingLost(app: TestApp, before) {
  // This column never held anything but its default.
  for (const member of before.LineMember) delete member.everyWeeks;
  const after = await readTables((sql) => app.db.$queryRawUnsafe(sql));
  for (const [table, rows] of Object.entries<object[]>(before)) {
    expect([table, rows.length]).not.toEqual([table, 0]);
    for (const row of rows) expect(after[table]).toContainEqual(expect.objectContaining(row));
  }
  for (const model of Object.values(Prisma.ModelName)) {
    const rows = await app.db[model[0].toLowerCase() + model.slice(1)].findMany();
    expect(rows).toHaveLength(after[model].length);
  }
}

describe("version 0.1.0's embedded database", () => {
  let app: TestApp;
  let before;
  const people: Record<string, TestPerson> = {};

  beforeAll(async () => {
    const database = await PGlite.create();
    await database.exec(`${dump} SET TIME ZONE 'UTC';`);
    before = await readTables(async (sql) => (await database.query(sql)).rows);
    app = await TestApp.start({ now, database, env: { RUN_JOBS: 'false' } });
    for (const [name, id] of Object.entries<string>(known.people))
      people[name] = await app.signIn(id);
  });
  afterAll(() => app.close());

  // PostgreSQL opens a folder only if all of these are its own.
  it('has the format that this PGlite writes', async () => {
    const [{ format }] = await app.db.$queryRaw<{ format: object }[]>`
      SELECT to_jsonb(system) || to_jsonb(init) AS format FROM pg_control_system() system, pg_control_init() init`;
    expect(format).toMatchObject(embeddedFormat);
  });

  it('keeps every row of every table', () => expectNothingLost(app, before));

  it('answers every list and page without a fault', async () => {
    const ids = [known.pastTripId, known.runningTripId, known.planId, known.draftPlanId];
    for (const table of ['Line', 'Site', 'Seat', 'Child', 'VehicleRequest'])
      ids.push(before[table][0].id);
    const everyone = Object.values(people);
    const faults = [];
    for (const { endpoint } of app.get(EndpointDirectory).list()) {
      const { method, path, access } = endpoint;
      if (method !== 'GET' || access === 'public') continue;
      const person = everyone.find(
        ({ actor }) => access === 'signedIn' || access.some((role) => actor.roles.includes(role)),
      );
      for (const id of /:(id|siteId)/.test(path) ? ids : [null]) {
        const input = { params: { id, siteId: id, city: 'cairo' } };
        const answer = await person.call(endpoint, input as never).catch((error) => error);
        if (answer?.status >= 500) faults.push(path);
      }
    }
    expect(faults).toEqual([]);
  });

  it('keeps a phone signed in, with its bookings', async () => {
    const { user } = await app.anonymous.call(authApi.refresh, { body: signIn });
    expect(user.name).toBe('Mona Sample');
    const { items } = await people.booker.call(bookingsApi.mine, { query: { when: 'coming' } });
    expect(items).toHaveLength(1);
  });

  it('replays a past trip, with its chat', async () => {
    const params = { id: known.pastTripId };
    const replay = await people.dispatcher.call(historyApi.replay, { params });
    expect([replay.points.length, replay.maxSpeedKmh]).toEqual([6, 25]);
    expect(await people.rider.call(chatApi.list, { params })).toMatchObject([
      { text: "أنا عند المحطة, I'm here 🚌" },
    ]);
  });

  it('carries on with the trip that was running', async () => {
    const [{ driver, rider }, tripId] = [people, known.runningTripId];
    app.clock.advance(5);
    const at = app.clock.now().toISOString();
    await driver.call(trackingApi.send, { body: { tripId, lat: 30.0717, lng: 31.0175, at } });
    expect(await rider.call(tripsApi.get, { params: { id: tripId } })).toMatchObject({
      position: { at },
      rides: [{ status: 'picked_up' }],
    });
    const action = { tripId, clientId: randomUUID(), at, seq: 100 };
    await driver.call(drivingApi.reportBreakdown, { body: action });
  });

  it('undoes an edit to a stored plan', async () => {
    const params = { id: known.draftPlanId };
    const { revision, figures } = await people.admin.call(plansApi.get, { params });
    await people.admin.call(plansApi.undo, { params, body: { revision } });
    const undone = await people.admin.call(plansApi.get, { params });
    expect(undone.figures).not.toEqual(figures);
  });
});

needing(['initdb'], describe)("version 0.1.0's database on PostgreSQL", () => {
  let postgres, app;
  afterAll(async () => {
    await app?.close();
    await postgres?.close();
  });

  it('keeps every row of every table', async () => {
    postgres = await startPostgres();
    const client = new Client({ connectionString: postgres.url, options: '-c TimeZone=UTC' });
    await client.connect();
    await client.query(dump);
    const before = await readTables(async (sql) => (await client.query(sql)).rows);
    await client.end();
    app = await TestApp.start({ now, env: { DATABASE_URL: postgres.url, RUN_JOBS: 'false' } });
    await expectNothingLost(app, before);
  });
});
