import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import type { Type } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { type CodeMessage, CodeSender } from '../auth/code-sender';
import { SessionsService } from '../auth/sessions.service';
import type { Actor } from '../common/actor';
import { ApiCaller } from '../common/api-caller';
import { Clock } from '../common/clock';
import { createApp } from '../create-app';
import type { Prisma, User } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { adoptEmbedded, openDatabase } from '../prisma/connection';
import { PrismaService } from '../prisma/prisma.service';
import { readSettings } from '../settings/settings';
import { type Grant, type NewUser, UsersService } from '../users/users.service';
import { type Mishap, actOut } from './mishaps';

/** Give this to a `fleet` process too, and it accepts the tokens of a test app on its database. */
export const testSecret = 'a secret that only tests and benchmarks use';

/** Follows real time until it is set, then stands still until it is moved. */
export class TestClock extends Clock {
  private fixed?: Date;

  override now(): Date {
    return new Date(this.fixed ?? Date.now());
  }

  set(instant: Date | string): void {
    this.fixed = new Date(instant);
  }

  advance(seconds: number): void {
    this.fixed = this.inSeconds(seconds);
  }
}

class CodeRecorder extends CodeSender {
  readonly latest = new Map<string, string>();

  async send({ contact, code }: CodeMessage): Promise<void> {
    this.latest.set(contact, code);
  }
}

export class TestPerson extends ApiCaller {
  readonly id: string;

  constructor(
    url: string,
    accessToken: string,
    readonly user: User,
    readonly actor: Actor,
  ) {
    super(url, accessToken);
    this.id = user.id;
  }

  /** The same person on another server. */
  at(url: string): ApiCaller {
    return new ApiCaller(url, this.accessToken);
  }
}

export interface TestAppOptions {
  now?: Date | string;
  /** Settings. With `DATABASE_URL` the app runs on that PostgreSQL instead of in memory. */
  env?: Record<string, string>;
  extraModules?: Type[];
  /** An embedded database that already holds data. */
  database?: PGlite;
}

/** The real server on loopback. Jobs run when woken or through `runJob`, never on a timer. */
export class TestApp {
  readonly anonymous: ApiCaller;

  private constructor(
    readonly nest: NestExpressApplication,
    readonly url: string,
    readonly clock: TestClock,
    /** The latest sign-in code of each contact. */
    readonly codes: Map<string, string>,
    /** Add to this to make the next HTTP calls go wrong, one each. */
    readonly mishaps: Mishap[],
  ) {
    this.anonymous = new ApiCaller(url);
  }

  static async start({ now, env, extraModules, database }: TestAppOptions = {}): Promise<TestApp> {
    const settings = readSettings('test', {
      FLEET_SECRET: testSecret,
      // Nothing is written there; it only keeps a checkout's street packs out of tests.
      FLEET_DATA_DIR: __dirname,
      ACCESS_TOKEN_S: '86400',
      LOG_LEVEL: 'error',
      ...env,
    });
    const connection = await (settings.env.DATABASE_URL
      ? openDatabase(settings)
      : adoptEmbedded(database ?? (await PGlite.create())));
    const [clock, codeSender] = [new TestClock(), new CodeRecorder()];
    if (now) clock.set(now);
    const nest = await createApp({ settings, connection, clock, codeSender }, extraModules);
    const mishaps: Mishap[] = [];
    nest.use('/api', actOut(mishaps));
    await nest.listen(0, '127.0.0.1');
    return new TestApp(nest, await nest.getUrl(), clock, codeSender.latest, mishaps);
  }

  get db(): Prisma.TransactionClient {
    return this.get(PrismaService).db;
  }

  get<Service>(service: Type<Service>): Service {
    return this.nest.get(service);
  }

  /** A new signed-in person in Cairo. Everyone is a rider; a grant adds a role. */
  async person({
    contact,
    grant,
    ...fresh
  }: NewUser & { contact?: string; grant?: Grant } = {}): Promise<TestPerson> {
    const users = this.get(UsersService);
    const details: NewUser = { name: 'Test Person', city: 'cairo', language: 'en', ...fresh };
    const { id } = await users.ensure(contact ?? `${randomUUID()}@example.com`, details);
    if (grant) await users.grant(id, grant);
    return this.signIn(id);
  }

  /** Signs an existing user in on a new device. */
  async signIn(userId: string): Promise<TestPerson> {
    const sessions = this.get(SessionsService);
    const user = await this.get(UsersService).get(userId);
    const { accessToken } = await sessions.open(user, randomUUID());
    const { actor } = await sessions.authenticate(accessToken);
    return new TestPerson(this.url, accessToken, user, actor);
  }

  runJob(name: string): Promise<void> {
    return this.get(Jobs).runNow(name);
  }

  /** Waits for the jobs that have been woken. */
  settle(): Promise<void> {
    return this.get(Jobs).whenIdle();
  }

  close(): Promise<void> {
    return this.nest.close();
  }
}
