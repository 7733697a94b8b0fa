import {
  type MessageView,
  type NewMessageDto,
  messageEvent,
  shownName,
  threadRoom,
  userRoom,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { Clock } from '../common/clock';
import { byId, distinct } from '../common/collections';
import { Events } from '../common/events';
import type { Message } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { accountDeleted } from '../users/user-events';
import { ThreadAccess } from './thread-access';

const pageSize = 100;

/** A busy thread alerts each person once in this time. */
const alertEveryMs = 120_000;

@Injectable()
export class ChatService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly realtime: Realtime,
    private readonly inbox: InboxService,
    private readonly access: ThreadAccess,
  ) {}

  onModuleInit(): void {
    this.events.on(accountDeleted, async ({ userId }) => {
      await this.prisma.db.message.updateMany({
        where: { senderId: userId },
        data: { senderId: null, text: '' },
      });
      await this.prisma.db.threadRead.deleteMany({ where: { userId } });
    });
  }

  send(actor: Actor, { threadId, clientId, text }: NewMessageDto): Promise<MessageView> {
    return this.prisma.transaction(async () => {
      const { message: messages } = this.prisma.db;
      const place = await this.access.get(actor, threadId);
      await this.prisma.lock(`thread:${threadId}`);
      const stored = await messages.findUnique({
        where: { threadId_clientId: { threadId, clientId } },
      });
      if (stored) return (await this.toViews([stored]))[0];

      const { _max: last } = await messages.aggregate({
        where: { threadId },
        _max: { number: true },
      });
      const sentAt = this.clock.now();
      const data = {
        threadId,
        clientId,
        text,
        sentAt,
        number: (last.number ?? 0) + 1,
        senderId: actor.id,
        role: place.role,
      };
      const [view] = await this.toViews([await messages.create({ data })]);
      const alerted = (await place.listAlertedIds()).filter((id) => id !== actor.id);
      this.realtime.emit(messageEvent, [threadRoom(threadId)], view);
      this.realtime.refresh(
        [threadRoom(threadId), ...alerted.map(userRoom)],
        ['/threads/:id/unread'],
      );
      const onceKey = `chat:${threadId}:${Math.floor(+sentAt / alertEveryMs)}`;
      await this.inbox.notify(
        alerted.map((userId) => ({
          userId,
          kind: 'newMessage',
          values: { title: place.title },
          subject: { type: 'chat', id: threadId },
          onceKey,
          freshForS: 1800,
        })),
      );
      return view;
    });
  }

  async list(actor: Actor, threadId: string, before?: number): Promise<MessageView[]> {
    await this.access.get(actor, threadId);
    const where = { threadId, number: { lt: before ?? undefined } };
    return this.toViews(
      (
        await this.prisma.db.message.findMany({
          where,
          orderBy: { number: 'desc' },
          take: pageSize,
        })
      ).reverse(),
    );
  }

  async countUnread(actor: Actor, threadId: string): Promise<number> {
    const { db } = this.prisma;
    await this.access.get(actor, threadId);
    const read = await db.threadRead.findUnique({
      where: { userId_threadId: { userId: actor.id, threadId } },
    });
    return db.message.count({
      where: { threadId, number: { gt: read?.number ?? 0 }, senderId: { not: actor.id } },
    });
  }

  async markRead(actor: Actor, threadId: string, number: number): Promise<void> {
    await this.access.get(actor, threadId);
    await this.prisma.db.$executeRaw`
      INSERT INTO "ThreadRead" AS seen ("userId", "threadId", number) VALUES (${actor.id}::uuid, ${threadId}::uuid, ${number})
      ON CONFLICT ("userId", "threadId") DO UPDATE SET number = greatest(seen.number, excluded.number)`;
  }

  private async toViews(messages: Message[]): Promise<MessageView[]> {
    const senders = byId(
      await this.prisma.db.user.findMany({
        where: { id: { in: distinct(messages.map(({ senderId }) => senderId)) } },
      }),
    );
    return messages.map(({ threadId, number, clientId, senderId, role, text, sentAt }) => {
      const sender = senders.get(senderId ?? '');
      return {
        threadId,
        number,
        clientId,
        senderId,
        text,
        senderName: (sender && shownName(sender)) || null,
        role: role as MessageView['role'],
        sentAt: sentAt.toISOString(),
      };
    });
  }
}
