import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { authApi, chatApi, healthApi, meApi, staleEvent } from '@fleet/contracts';
import { Redis } from 'ioredis';
import { JobLeases } from '../src/jobs/job-leases';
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
      startFleet(['serve'], { env: { ...env, TRUSTED_PROXIES: '1' } }),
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

  it("count one person's calls together", async () => {
    const person = await app.person();
    const body = { threadId: randomUUID(), clientId: randomUUID(), text: 'Hello' };
    const sends = Array.from({ length: chatApi.send.limit.count * 2 }, (_, index) =>
      person
        .at([one, two][index % 2].url)
        .call(chatApi.send, { body })
        .catch(({ status }) => status),
    );
    expect(await Promise.all(sends)).toContain(429);
  });

  it("count a signed-out caller by a trusted proxy's word, and by nobody else's", async () => {
    const callAs = ({ url }, chain) =>
      fetch(`${url}/api/cities`, { headers: { 'X-Forwarded-For': chain } });
    await callAs(one, '192.0.2.1, 192.0.2.2');
    await callAs(two, '192.0.2.3');
    const store = new Redis(redis.url);
    const keys = await store.keys('limit:GET /cities:*');
    store.disconnect();
    expect(keys.map((key) => key.split(':').at(-1)).sort()).toEqual(['127.0.0.1', '192.0.2.2']);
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

  it('run a daily job again at once if its process died, and not if it finished', async () => {
    const leases = app.get(JobLeases);
    const claim = () => leases.claim('daily', 86_400);
    expect([await claim(), await claim()]).toEqual([true, false]);
    await app.db.jobLease.update({ where: { name: 'daily' }, data: { heldUntil: new Date(1000) } });
    expect(await claim()).toBe(true);
    await leases.release('daily');
    expect(await claim()).toBe(false);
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

  it('finish an open request on SIGTERM and then stop, and so does a worker', async () => {
    const worker = await startFleet(['worker'], { env });
    const person = await app.person();
    const socket = await person.at(two.url).connect();
    let answer, stopped;
    // The request waits for this transaction, which ends once the server has begun to stop.
    await app.get(PrismaService).transaction(async () => {
      await app.db.user.update({ where: { id: person.id }, data: { name: 'Before' } });
      answer = person.at(two.url).call(meApi.update, { body: { name: 'After' } });
      await waitFor(() => app.db.$executeRaw`SELECT FROM pg_locks WHERE NOT granted`);
      stopped = Promise.all([two.process.stop(), worker.close()]);
      await waitFor(() => socket.disconnected);
    });
    expect(await answer).toMatchObject({ name: 'After' });
    await stopped;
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
