import { type NoticeKind, type PickupStatus, cairoClock, userRoom } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { byId } from '../common/collections';
import { Events } from '../common/events';
import { InboxService, type Notice } from '../inbox/inbox.service';
import { namesOf } from '../lines/line-rows';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { type StatusChange, tripMarked } from '../trips/trip-events';

const kinds: Record<PickupStatus, NoticeKind> = {
  picked_up: 'childBoarded',
  dropped: 'childDropped',
  no_show: 'childAbsent',
  pending: 'childMarkUndone',
};

/** Each alert carries the time of the mark, which may be well before it reached the server. */
@Injectable()
export class GuardianAlerts implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly inbox: InboxService,
    private readonly realtime: Realtime,
  ) {}

  onModuleInit(): void {
    this.events.on(tripMarked, ({ tripId, marks }) => this.alert(tripId, marks));
  }

  private async alert(tripId: string, marks: StatusChange[]): Promise<void> {
    const { db } = this.prisma;
    const seats = byId(
      await db.seat.findMany({
        where: { id: { in: marks.map(({ memberRef }) => memberRef) }, childId: { not: null } },
      }),
    );
    if (seats.size === 0) return;
    const stops = await db.tripStop.findMany({ where: { tripId } });
    const notices = marks.flatMap(({ memberRef, status, stopId, at }): Notice[] => {
      const [seat, stop] = [seats.get(memberRef), stops.find((each) => each.stopId === stopId)];
      if (!seat?.userId || !seat.childId) return [];
      const values = { name: seat.name, stop: stop ? namesOf(stop) : '', time: cairoClock(at) };
      return [
        {
          userId: seat.userId,
          kind: kinds[status],
          values,
          subject: { type: 'child', id: seat.childId },
        },
      ];
    });
    await this.inbox.notify(notices);
    this.realtime.refresh(
      notices.map(({ userId }) => userRoom(userId)),
      ['/children'],
    );
  }
}
