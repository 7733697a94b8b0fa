import { randomInt } from 'node:crypto';
import type { Language } from '@fleet/contracts';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { addSeconds, differenceInSeconds } from 'date-fns';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Signer, isSameSecret } from '../common/signer';
import type { SignInCode } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { PrismaService } from '../prisma/prisma.service';
import { accountDeleted } from '../users/user-events';
import { CodeSender } from './code-sender';

export const codeRules = { lifeS: 600, maxTries: 5, resendS: 30, windowS: 3600, maxSends: 5 };

/** One-time codes that prove a contact: hashed, single use, expiring, limited by tries and rate. */
@Injectable()
export class CodesService implements OnModuleInit {
  private readonly logger = new Logger(CodesService.name);

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly signer: Signer,
    private readonly sender: CodeSender,
    private readonly jobs: Jobs,
    private readonly events: Events,
  ) {}

  onModuleInit(): void {
    this.jobs.define({
      name: 'forget-codes',
      everyS: 3600,
      run: () =>
        this.prisma.db.signInCode.deleteMany({
          where: { sentAt: { lt: this.clock.inSeconds(-codeRules.windowS) } },
        }),
    });
    this.events.on(accountDeleted, async ({ userId }) => {
      const { phone, email } = await this.prisma.db.user.findUniqueOrThrow({
        where: { id: userId },
      });
      const contacts = [phone, email].filter((contact) => contact !== null);
      await this.prisma.db.signInCode.deleteMany({ where: { contact: { in: contacts } } });
    });
  }

  /** Call outside a transaction: it waits for the gateway. */
  async send(
    contact: string,
    language: Language,
  ): Promise<{ expiresInS: number; resendInS: number }> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const before = await this.withLatest(contact, async (latest) => {
      await this.store(contact, code, latest);
      return latest;
    });
    try {
      await this.sender.send({ contact, code, language });
    } catch (error) {
      await this.takeBack(contact, code, before);
      if (error instanceof ApiError) throw error;
      // The gateway's error holds the code and its token, so only its message is logged.
      this.logger.error(`A code was not sent: ${(error as Error).message}`);
      throw new ApiError('codeNotSent');
    }
    return { expiresInS: codeRules.lifeS, resendInS: codeRules.resendS };
  }

  /** Uses the code up, or refuses. Call outside a transaction, so that a wrong try is counted. */
  async redeem(contact: string, code: string): Promise<void> {
    const fault = await this.withLatest(contact, async (latest) => {
      const isLive =
        latest?.hash &&
        latest.tries < codeRules.maxTries &&
        latest.sentAt > this.clock.inSeconds(-codeRules.lifeS);
      if (!isLive) return 'codeExpired';
      const isRight = isSameSecret(latest.hash ?? '', this.hash(contact, code));
      const data = isRight ? { hash: null } : { tries: latest.tries + 1 };
      await this.prisma.db.signInCode.update({ where: { contact }, data });
      return isRight ? null : 'wrongCode';
    });
    if (fault) throw ApiError.atField('code', fault);
  }

  private withLatest<Result>(
    contact: string,
    work: (latest: SignInCode | null) => Promise<Result>,
  ): Promise<Result> {
    return this.prisma.transaction(async () => {
      await this.prisma.lock(`code:${contact}`);
      return work(await this.prisma.db.signInCode.findUnique({ where: { contact } }));
    });
  }

  private async store(contact: string, code: string, latest: SignInCode | null): Promise<void> {
    const now = this.clock.now();
    const inWindow = latest && latest.windowStart > this.clock.inSeconds(-codeRules.windowS);
    const window = inWindow ? latest : { windowStart: now, windowSends: 0 };
    const allowedAt =
      window.windowSends >= codeRules.maxSends
        ? addSeconds(window.windowStart, codeRules.windowS)
        : latest?.hash && addSeconds(latest.sentAt, codeRules.resendS);
    if (allowedAt && allowedAt > now) {
      const waitS = differenceInSeconds(allowedAt, now, { roundingMethod: 'ceil' });
      throw new ApiError('tooManyRequests', { waitS });
    }
    const row = {
      contact,
      hash: this.hash(contact, code),
      tries: 0,
      sentAt: now,
      windowStart: window.windowStart,
      windowSends: window.windowSends + 1,
    };
    await this.prisma.db.signInCode.upsert({ where: { contact }, create: row, update: row });
  }

  /**
   * A code that never left costs its owner neither a send nor the code before it. One that has been
   * guessed at stands, or an outage would give unlimited guesses.
   */
  private async takeBack(contact: string, code: string, before: SignInCode | null): Promise<void> {
    await this.withLatest(contact, async (latest) => {
      if (latest?.hash !== this.hash(contact, code) || latest.tries > 0) return;
      const { signInCode } = this.prisma.db;
      const where = { contact };
      await (before ? signInCode.update({ where, data: before }) : signInCode.delete({ where }));
    });
  }

  private hash(contact: string, code: string): string {
    return this.signer.sign('code', `${contact} ${code}`);
  }
}
