import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { addServiceDays, plansApi, rosterApi, sitesApi, staleEvent } from '@fleet/contracts';
import { Queue } from 'bullmq';
import { Redis } from 'ioredis';
import {
  TestApp,
  addOrganisations,
  cairoStops,
  fleetCommand,
  needing,
  startFleet,
  startPostgres,
  startProxy,
  startRedis,
  waitFor,
} from './support';
import { startBusyTrip } from './support/busy-trip';

jest.setTimeout(240_000);

needing(['initdb', 'redis-server'], describe)('a trip and a plan on two servers', () => {
  let postgres, redis, one, two, worker, proxy, trip, admin, siteId;
  let app: TestApp;

  beforeAll(async () => {
    [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
    const database = { DATABASE_URL: postgres.url, RUN_JOBS: 'false' };
    const env = { ...database, REDIS_URL: redis.url };
    [app, one, two, worker] = await Promise.all([
      TestApp.start({ env: { ...database, LOG_LEVEL: 'silent' } }),
      startFleet(['serve'], { env }),
      startFleet(['serve'], { env }),
      startFleet(['worker'], { env }),
    ]);
    proxy = await startProxy([one.url, two.url]);
    // The driver is on the first server while it lives, and the rider always on the second.
    trip = await startBusyTrip(app, proxy.url, two.url);

    admin = (await addOrganisations(app)).admin.at(proxy.url);
    const site = { name: 'Office', place: cairoStops[3] };
    siteId = (await admin.call(sitesApi.create, { body: site })).id;
    const rows = Array.from({ length: 40 }, (_, n) => `Person ${n},,9-5,${30 + n / 500},31.2`);
    const file = Buffer.from(['name,home address,shift,lat,lng', ...rows].join('\n'));
    const { id } = await admin.call(rosterApi.upload, { params: { siteId }, file });
    await admin.call(rosterApi.commit, { params: { id }, body: {} });
  });

  afterAll(async () => {
    trip?.close();
    proxy?.close();
    await Promise.all([app, one, two, worker].map((server) => server?.close()));
    await Promise.all([postgres, redis].map((server) => server?.close()));
  });

  const startPlan = (searchS) =>
    admin.call(plansApi.create, { params: { siteId }, body: { searchS } });
  const planIs = ({ id }, state) =>
    waitFor(() => app.db.plan.findFirst({ where: { id, state } }), 120);

  it('lose nothing when PostgreSQL crashes', async () => {
    await trip.survives(async () => {
      await postgres.process.stop('SIGQUIT');
      await postgres.process.start();
    });
    await trip.isWatched();
  });

  it('lose nothing while Redis hangs, and catch up when it comes back empty', async () => {
    await trip.survives(async () => process.kill(redis.process.pid, 'SIGSTOP'));
    const stale = [];
    trip.watcher.live.on(staleEvent, ({ paths }) => stale.push(...paths));
    await redis.process.stop('SIGKILL');
    await redis.process.start();
    await waitFor(() => stale.includes('/'));
    await trip.isWatched();
  });

  it('lose nothing, and still plan, when the job queue is full', async () => {
    const connection = new Redis(redis.url, { maxRetriesPerRequest: null });
    const queue = new Queue('wake-ups', { connection });
    const wakeUp = { name: 'forget-codes', data: {}, opts: { removeOnComplete: true } };
    await queue.pause();
    await queue.addBulk(Array(2000).fill(wakeUp));
    await trip.survives(() => connection.config('SET', 'maxmemory', '1'));
    await expect(queue.add('forget-codes', {})).rejects.toThrow('OOM');
    await planIs(await startPlan(1), 'ready');

    await connection.config('SET', 'maxmemory', '0');
    await queue.resume();
    await waitFor(async () => (await queue.count()) === 0, 120);
    await queue.close();
    connection.disconnect();
  });

  it('lose nothing when a server and the worker are killed, and finish the plan', async () => {
    const plan = await startPlan(5);
    await planIs(plan, 'running');
    await worker.process.stop('SIGKILL');
    await trip.survives(() => one.process.stop('SIGKILL'));
    await Promise.all([trip.isWatched(), worker.process.start()]);
    const { attempt, figures } = await planIs(plan, 'ready');
    expect([attempt, figures['placed'] + figures['unplaced']]).toEqual([2, 40]);
  });

  it('refuse to approve a plan made without a street pack', async () => {
    const { id, revision } = await app.db.plan.findFirstOrThrow({ where: { state: 'ready' } });
    const body = { revision, startsOn: addServiceDays(app.clock.today(), 7) };
    await expect(admin.call(plansApi.approve, { params: { id }, body })).rejects.toMatchObject({
      code: 'planNeedsStreets',
    });
  });
});

it('refuses a second start on one embedded folder, and allows one after a kill', async () => {
  const first = await startFleet(['demo', '--empty']);
  try {
    const env = { FLEET_DATA_DIR: first.dataDir };
    await expect(startFleet(['demo', '--empty'], { env })).rejects.toThrow('Another server');
    await first.process.stop('SIGKILL');
    await first.process.start();
    expect((await fetch(`${first.url}/api/health/ready`)).status).toBe(200);
  } finally {
    await first.close();
  }
});

it('adds an operator to a stopped demo, and leaves its folder free', async () => {
  const demo = await startFleet(['demo', '--empty']);
  try {
    await demo.process.stop();
    const [program, ...args] = fleetCommand;
    const { status, stderr } = spawnSync(program, [...args, 'operator', 'add', '01001234567'], {
      env: { ...process.env, FLEET_DATA_DIR: demo.dataDir },
      encoding: 'utf8',
    });
    expect([status, stderr]).toEqual([0, '010 0123 4567 can now sign in as an operator.\n']);
    expect(readdirSync(demo.dataDir)).not.toContain('database.lock');
  } finally {
    await demo.close();
  }
});
