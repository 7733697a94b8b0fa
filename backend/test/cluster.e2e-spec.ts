import { execFileSync } from 'node:child_process';
import { authApi, healthApi, meApi, staleEvent } from '@fleet/contracts';
import { Jobs } from '../src/jobs/jobs.service';
import { PrismaService } from '../src/prisma/prisma.service';
import {
  ApiCaller,
  TestApp,
  collect,
  findProgram,
  needing,
  startFleet,
  startPostgres,
  startRedis,
  waitFor,
} from './support';

needing(['initdb', 'redis-server'], describe)('two servers on PostgreSQL and Redis', () => {
  let postgres, redis, env, one, two;
  let app: TestApp;

  beforeAll(async () => {
    [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
    env = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, RUN_JOBS: 'false' };
    // Both migrate the empty database at once.
    [one, two] = await Promise.all([
      startFleet(['serve'], { env }),
      startFleet(['serve'], { env }),
    ]);
    app = await TestApp.start({ env: { DATABASE_URL: postgres.url, LOG_LEVEL: 'silent' } });
  }, 240_000);

  afterAll(async () => {
    await Promise.all([app, one, two].map((server) => server?.close()));
    await Promise.all([postgres, redis].map((server) => server?.close()));
  });

  /** A change made on one server reaches a socket on the other. */
  async function expectEventsToCross() {
    const person = await app.person();
    const socket = await person.at(one.url).connect();
    const events = collect(socket, staleEvent);
    await waitFor(async () => {
      await person.at(two.url).call(meApi.update, { body: { name: 'Salma' } });
      return events.some(({ paths }) => paths[0] === '/me');
    });
    expect(events).toContainEqual({ paths: ['/me'] });
    socket.close();
  }

  it('carry events to each other', expectEventsToCross);

  it('close a socket on one when the device signs out on the other', async () => {
    const person = await app.person();
    const socket = await person.at(one.url).connect();
    await person.at(two.url).call(authApi.signOut);
    await waitFor(() => socket.disconnected);
    await expect(person.at(one.url).call(meApi.get)).rejects.toMatchObject({ status: 401 });
  });

  it('answer while Redis is down, and join up again when it comes back empty', async () => {
    const person = await app.person();
    await redis.process.stop('SIGKILL');
    expect(await person.at(one.url).call(meApi.update, { body: { name: 'Omar' } })).toMatchObject({
      name: 'Omar',
    });
    await redis.process.start();
    await expectEventsToCross();
  });

  it('are not ready while PostgreSQL is down, and recover by themselves', async () => {
    const person = await app.person();
    await postgres.process.stop('SIGINT');
    await expect(new ApiCaller(one.url).call(healthApi.ready)).rejects.toMatchObject({
      status: 503,
    });
    // An outage must not look like being signed out.
    await expect(person.at(one.url).call(meApi.get)).rejects.toMatchObject({ status: 500 });
    await postgres.process.start();
    expect(await person.at(one.url).call(meApi.get)).toMatchObject({ id: person.id });
  });

  it('run a woken job in one process at a time', async () => {
    const other = await TestApp.start({ env: { DATABASE_URL: postgres.url } });
    const runs = { now: 0, most: 0, total: 0 };
    const run = async () => {
      runs.most = Math.max(runs.most, ++runs.now);
      runs.total++;
      await new Promise((resolve) => setTimeout(resolve, 200));
      runs.now--;
    };
    for (const each of [app, other]) each.get(Jobs).define({ name: 'sweep', everyS: 3600, run });
    for (const each of [app, other, app, other]) each.get(Jobs).wake('sweep');
    await waitFor(() => runs.total);
    await Promise.all([app.settle(), other.settle()]);
    await other.close();
    expect(runs.most).toBe(1);
  });

  it('run a transaction again when it loses a deadlock', async () => {
    const prisma = app.get(PrismaService);
    const lockBoth = (first, second) =>
      prisma.transaction(async () => {
        await prisma.lock(first);
        await new Promise((resolve) => setTimeout(resolve, 200));
        await prisma.lock(second);
        return first;
      });
    expect(await Promise.all([lockBoth('a', 'b'), lockBoth('b', 'a')])).toEqual(['a', 'b']);
  });

  it('open a restored backup', async () => {
    const person = await app.person({ name: 'Backed Up' });
    const restoredUrl = postgres.url.replace(/postgres$/, 'restored');
    await app.db.$executeRawUnsafe('CREATE DATABASE restored');
    const input = execFileSync(findProgram('pg_dump'), ['--format=custom', postgres.url]);
    execFileSync(findProgram('pg_restore'), ['--no-owner', `--dbname=${restoredUrl}`], { input });

    const restored = await TestApp.start({ env: { DATABASE_URL: restoredUrl } });
    const me = await person.at(restored.url).call(meApi.get);
    await restored.close();
    expect(me.name).toBe('Backed Up');
  });

  it('stop on SIGTERM with a socket open, and so does a worker', async () => {
    const worker = await startFleet(['worker'], { env });
    const socket = await (await app.person()).at(two.url).connect();
    await Promise.all([two.process.stop(), worker.close()]);
    await waitFor(() => socket.disconnected);
    expect(two.process.output + worker.process.output).not.toMatch(/"level":(50|60)/);
  });

  it('stop on SIGTERM while Redis is down', async () => {
    const last = await startFleet(['serve'], { env: { ...env, RUN_JOBS: 'true' } });
    await redis.process.stop('SIGKILL');
    await (await app.person()).at(last.url).call(meApi.update, { body: { name: 'Omar' } });
    await last.close();
    expect(last.process.output).not.toMatch(/"level":(50|60)|\n {4}at /);
  });
});
