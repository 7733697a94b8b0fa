import {
  type NoticeKind,
  type NoticeSubject,
  type NoticeView,
  type Page,
  type PageQuery,
  type TextValues,
  noticeEvent,
  pageWindow,
  userRoom,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { Notification } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { accountDeleted } from '../users/user-events';
import { PushService } from './push.service';

export interface Notice {
  userId: string;
  kind: NoticeKind;
  values?: TextValues;
  subject?: NoticeSubject;
  /** A person gets one notice for each key, however often it is sent. */
  onceKey?: string;
  /** A push that cannot go out within this time is dropped as stale. A day by default. */
  freshForS?: number;
}

const dayS = 86_400;
const keptDays = 90;

function toView(row: Notification): NoticeView {
  const { subjectType: type, subjectId: id } = row;
  return {
    id: row.id,
    kind: row.kind,
    values: row.values as TextValues,
    subject: type && id ? ({ type, id } as NoticeSubject) : null,
    createdAt: row.createdAt.toISOString(),
    read: row.readAt !== null,
  };
}

@Injectable()
export class InboxService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly push: PushService,
  ) {}

  onModuleInit(): void {
    this.events.on(accountDeleted, ({ userId }) =>
      this.prisma.db.notification.deleteMany({ where: { userId } }),
    );
    this.jobs.define({
      name: 'forget-notices',
      everyS: dayS,
      run: () =>
        this.prisma.db.notification.deleteMany({
          where: { createdAt: { lt: this.clock.inSeconds(-keptDays * dayS) } },
        }),
    });
  }

  /** Puts notices in people's inboxes, and sends them over the socket and as push alerts. */
  async notify(notices: Notice[]): Promise<void> {
    if (notices.length === 0) return;
    const rows = await this.prisma.db.notification.createManyAndReturn({
      skipDuplicates: true,
      data: notices.map(({ userId, kind, values = {}, subject, onceKey, freshForS = dayS }) => ({
        userId,
        kind,
        values,
        onceKey,
        subjectType: subject?.type,
        subjectId: subject?.id,
        createdAt: this.clock.now(),
        pushBy: this.push.isOn ? this.clock.inSeconds(freshForS) : null,
      })),
    });
    for (const row of rows) this.realtime.emit(noticeEvent, [userRoom(row.userId)], toView(row));
    if (rows.length) this.push.wake();
  }

  /** Removes everyone's notices about these subjects, when what they name is erased. */
  async forgetSubjects(subjectIds: string[]): Promise<void> {
    await this.prisma.db.notification.deleteMany({ where: { subjectId: { in: subjectIds } } });
  }

  async list(userId: string, query: PageQuery): Promise<Page<NoticeView> & { unread: number }> {
    const { notification } = this.prisma.db;
    const where = { userId };
    const [rows, { _count: counts }] = await Promise.all([
      notification.findMany({ where, orderBy: { seq: 'desc' }, ...pageWindow(query) }),
      notification.aggregate({ where, _count: { id: true, readAt: true } }),
    ]);
    return { items: rows.map(toView), total: counts.id, unread: counts.id - counts.readAt };
  }

  async markRead(userId: string, ids?: string[]): Promise<void> {
    await this.prisma.db.notification.updateMany({
      where: { userId, readAt: null, id: ids ? { in: ids } : undefined },
      data: { readAt: this.clock.now() },
    });
  }
}
