import { createSecretKey, type KeyObject } from 'node:crypto';
import { type Tokens, userRoom } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Signer, isSameSecret } from '../common/signer';
import type { Session, User } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { Settings } from '../settings/settings';
import { accountDeleted } from '../users/user-events';
import { toMe } from '../users/user-views';

/** A device stays signed in for this long after its last refresh. */
export const sessionLifeS = 90 * 86_400;

export interface AccessClaims {
  sid: string;
  exp: number;
}

@Injectable()
export class SessionsService implements OnModuleInit {
  /** A key object: given a string, jsonwebtoken tries to parse it as a public key on every call. */
  readonly accessKey: KeyObject;
  private readonly jwt: JwtService;

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly signer: Signer,
    private readonly settings: Settings,
    private readonly realtime: Realtime,
    private readonly events: Events,
    private readonly jobs: Jobs,
  ) {
    this.accessKey = createSecretKey(Buffer.from(signer.sign('access')));
    this.jwt = new JwtService({ secret: this.accessKey, verifyOptions: { algorithms: ['HS256'] } });
  }

  onModuleInit(): void {
    this.events.on(accountDeleted, ({ userId }) =>
      this.prisma.db.session.deleteMany({ where: { userId } }),
    );
    this.jobs.define({
      name: 'forget-sessions',
      everyS: 86_400,
      run: () =>
        this.prisma.db.session.deleteMany({ where: { expiresAt: { lt: this.clock.now() } } }),
    });
  }

  /** Signs a device in, in place of its earlier sign-in. */
  open(user: User, deviceId: string): Promise<Tokens> {
    return this.prisma.transaction(async () => {
      const device = { userId: user.id, deviceId };
      await this.prisma.db.session.deleteMany({ where: device });
      const expiresAt = this.clock.inSeconds(sessionLifeS);
      const session = await this.prisma.db.session.create({ data: { ...device, expiresAt } });
      this.realtime.recheck([userRoom(user.id)]);
      return this.describe(session, user);
    });
  }

  /**
   * Rotates the refresh token. The one before still gives the same answer, so a lost reply can be
   * retried. An older one means that it was copied, and ends the sign-in.
   */
  async refresh(token: string, deviceId: string): Promise<Tokens> {
    const [id, generationText] = token.split('.');
    const generation = Number(generationText);
    if (!isSameSecret(token, this.refreshToken({ id, generation })))
      throw new ApiError('signedOut');

    const live = { id, deviceId, expiresAt: { gt: this.clock.now() } };
    await this.prisma.db.session.updateMany({
      where: { ...live, generation },
      data: { generation: generation + 1, expiresAt: this.clock.inSeconds(sessionLifeS) },
    });
    const session = await this.prisma.db.session.findFirst({
      where: live,
      include: { user: true },
    });
    if (session?.generation === generation + 1) return this.describe(session, session.user);
    if (session) await this.close(session.userId, id);
    throw new ApiError('signedOut');
  }

  async close(userId: string, sessionId: string): Promise<void> {
    await this.prisma.db.session.deleteMany({ where: { id: sessionId } });
    this.realtime.recheck([userRoom(userId)]);
  }

  /** A token belongs to one phone, so it leaves whoever used that phone before. */
  setPushToken(sessionId: string, pushToken: string): Promise<void> {
    return this.prisma.transaction(async () => {
      await this.forgetPushTokens([pushToken]);
      await this.prisma.db.session.update({ where: { id: sessionId }, data: { pushToken } });
    });
  }

  async forgetPushTokens(tokens: string[]): Promise<void> {
    await this.prisma.db.session.updateMany({
      where: { pushToken: { in: tokens } },
      data: { pushToken: null },
    });
  }

  /** For sockets. HTTP calls are checked by the Passport strategy, with the same key. */
  async authenticate(accessToken: string): Promise<{ actor: Actor; expiresAtMs: number }> {
    const claims = await this.jwt.verifyAsync<AccessClaims>(accessToken).catch(() => null);
    const actor = claims && (await this.findActor(claims.sid));
    if (!actor) throw new ApiError('signedOut');
    return { actor, expiresAtMs: claims.exp * 1000 };
  }

  /** Read on every call, so that signing out or losing a role takes effect at once. */
  async findActor(sessionId: string): Promise<Actor | null> {
    return (await this.findActors([sessionId]))[0];
  }

  async findActors(sessionIds: readonly string[]): Promise<(Actor | null)[]> {
    const actors = await this.prisma.db.$queryRaw<Actor[]>`/* prepared */
      SELECT u.id, s.id AS "sessionId", u.roles::text[], u.city::text, u.language::text,
        u."companyId", u."managedCompanyId", u."partnerId", u."isSample"
      FROM "Session" s JOIN "User" u ON u.id = s."userId" WHERE s.id = ANY(${sessionIds}::uuid[])`;
    return sessionIds.map((id) => actors.find(({ sessionId }) => sessionId === id) ?? null);
  }

  private refreshToken({ id, generation }: Pick<Session, 'id' | 'generation'>): string {
    return `${id}.${generation}.${this.signer.sign('refresh', `${id}.${generation}`)}`;
  }

  private describe(session: Session, user: User): Tokens {
    const expiresInS = this.settings.env.ACCESS_TOKEN_S;
    return {
      accessToken: this.jwt.sign(
        { sid: session.id },
        { subject: user.authId, expiresIn: expiresInS },
      ),
      expiresInS,
      refreshToken: this.refreshToken(session),
      user: toMe(user),
    };
  }
}
