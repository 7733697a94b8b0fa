import { setTimeout as sleep } from 'node:timers/promises';
import { type Language, pushChannelId } from '@fleet/contracts';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Expo, type ExpoPushReceipt } from 'expo-server-sdk';
import { SessionsService } from '../auth/sessions.service';
import { Clock } from '../common/clock';
import { Jobs } from '../jobs/jobs.service';
import { PrismaService } from '../prisma/prisma.service';
import { Settings } from '../settings/settings';
import { pushText } from './push-text';
import { type PushMessage, getTickets } from './push-tickets';

const pushJob = 'send-pushes';

/** Expo takes 600 messages a second for a project. */
const messagesPerS = 500;

/** Expo advises reading a receipt after 15 minutes, and clears it after a day. */
const receiptDelayS = 15 * 60;
const receiptLifeS = 86_400;

interface OwedPush {
  id: string;
  subjectType: string | null;
  subjectId: string | null;
  pushBy: Date;
  language: Language;
  tokens: string[];
}

/** Sends the inbox's notices through Expo's push service, once the operator has turned it on. */
@Injectable()
export class PushService implements OnModuleInit {
  readonly isOn: boolean;
  private readonly expo: Expo;
  private readonly logger = new Logger(PushService.name);

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly sessions: SessionsService,
    { mode, env }: Settings,
  ) {
    this.isOn = env.EXPO_PUSH && mode !== 'demo';
    this.expo = new Expo({ accessToken: env.EXPO_ACCESS_TOKEN });
  }

  onModuleInit(): void {
    if (!this.isOn) return;
    this.jobs.define({ name: pushJob, everyS: 15, run: (signal) => this.sendOwed(signal) });
    this.jobs.define({ name: 'read-push-receipts', everyS: 300, run: () => this.readReceipts() });
  }

  wake(): void {
    if (this.isOn) this.jobs.wake(pushJob);
  }

  /** A batch that Expo is too busy for stays owed, and is tried again until it goes stale. */
  private async sendOwed(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const owed = await this.listOwed();
      if (owed.length === 0) return;
      const messages = owed.flatMap((push) => this.toMessages(push));
      for (const chunk of this.expo.chunkPushNotifications(messages))
        await this.sendChunk(chunk as PushMessage[]);
      await this.prisma.db.notification.updateMany({
        where: { id: { in: owed.map(({ id }) => id) } },
        data: { pushBy: null },
      });
    }
  }

  private listOwed(): Promise<OwedPush[]> {
    return this.prisma.db.$queryRaw<OwedPush[]>`
      SELECT n.id, n."subjectType", n."subjectId", n."pushBy", u.language::text, ARRAY(
        SELECT s."pushToken" FROM "Session" s
        WHERE s."userId" = u.id AND s."pushToken" IS NOT NULL AND NOT u."isSample"
          AND n."readAt" IS NULL AND NOT coalesce(n."subjectType" = ANY(u."mutedSubjects"), false)
      ) AS tokens
      FROM "Notification" n JOIN "User" u ON u.id = n."userId"
      WHERE n."pushBy" IS NOT NULL ORDER BY n."pushBy" LIMIT ${Expo.pushNotificationChunkSizeLimit}`;
  }

  private toMessages({ subjectType: type, subjectId: id, ...push }: OwedPush): PushMessage[] {
    const ttl = Math.floor((push.pushBy.getTime() - this.clock.now().getTime()) / 1000);
    if (ttl <= 0) return [];
    const data = { noticeId: push.id, subject: type && id ? { type, id } : null };
    const text = pushText(type, push.language);
    return push.tokens.map((to) => ({
      to,
      ...text,
      data,
      ttl,
      sound: 'default',
      priority: 'high',
      channelId: pushChannelId,
    }));
  }

  private async sendChunk(chunk: PushMessage[]): Promise<void> {
    const sent = await getTickets(this.expo, chunk);
    await this.prisma.db.pushTicket.createMany({
      skipDuplicates: true,
      data: sent.flatMap(({ outcome, token }) =>
        outcome.status === 'ok' ? { id: outcome.id, token, sentAt: this.clock.now() } : [],
      ),
    });
    await this.handleFailures(sent);
    await sleep((chunk.length * 1000) / messagesPerS);
  }

  private async readReceipts(): Promise<void> {
    const { pushTicket } = this.prisma.db;
    await pushTicket.deleteMany({ where: { sentAt: { lt: this.clock.inSeconds(-receiptLifeS) } } });
    const due = await pushTicket.findMany({
      where: { sentAt: { lt: this.clock.inSeconds(-receiptDelayS) } },
      take: 100_000,
    });
    const tokens = new Map(due.map(({ id, token }) => [id, token]));
    for (const ids of this.expo.chunkPushNotificationReceiptIds([...tokens.keys()])) {
      const receipts = await this.expo.getPushNotificationReceiptsAsync(ids);
      await this.handleFailures(
        Object.entries(receipts).map(([id, outcome]) => ({ outcome, token: tokens.get(id) ?? '' })),
      );
      await pushTicket.deleteMany({ where: { id: { in: Object.keys(receipts) } } });
    }
  }

  private async handleFailures(
    results: { outcome: ExpoPushReceipt; token: string }[],
  ): Promise<void> {
    const dead: string[] = [];
    const faults = new Set<string>();
    for (const { outcome, token } of results) {
      if (outcome.status === 'ok') continue;
      if (outcome.details?.error === 'DeviceNotRegistered') dead.push(token);
      else faults.add(outcome.details?.error ?? outcome.message);
    }
    if (faults.size) this.logger.warn(`Pushes failed: ${[...faults].join(', ')}`);
    await this.sessions.forgetPushTokens(dead);
  }
}
