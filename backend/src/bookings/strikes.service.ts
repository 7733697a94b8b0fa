import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { StrikeKind } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { PrismaService } from '../prisma/prisma.service';
import { tripEnded, tripMarked, tripsCancelled } from '../trips/trip-events';
import { seatPassages } from './passage-sql';
import { type BusAtStop, type Commitment, busFailed, findCutOff } from './strike-rules';

interface Case extends BusAtStop, Commitment {
  id: string;
  userId: string;
  lineName: string;
  strike: StrikeKind | null;
  strikeLimit: number;
  strikeWindowDays: number;
}

function judge(seat: Case): StrikeKind | null {
  if (busFailed(seat.plannedAt, seat) || !findCutOff(seat)) return null;
  if (seat.strike === 'lateCancel') return 'lateCancel';
  return seat.markedAt ? 'noShow' : null;
}

/**
 * Judges a trip's bookings afresh whenever more is known about it, so a boarding that syncs late,
 * or a bus that turns out to be late, lifts a strike.
 */
@Injectable()
export class Strikes implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly inbox: InboxService,
  ) {}

  onModuleInit(): void {
    this.events.on(tripMarked, ({ tripId }) => this.review([tripId]));
    this.events.on(tripEnded, ({ tripId }) => this.review([tripId]));
    this.events.on(tripsCancelled, ({ tripIds }) => this.review(tripIds));
  }

  private async review(tripIds: string[]): Promise<void> {
    const cases = await this.prisma.db.$queryRaw<Case[]>`
      SELECT s.id, s."userId", s.strike::text, s."promotedAt", t.name AS "lineName", t.state::text AS "tripState",
        board."plannedAt", board."arrivedAt", board."departedAt", board.skipped, mark.at AS "markedAt",
        l."freeCancelMin", l."strikeLimit", l."strikeWindowDays"
      FROM ${seatPassages}
      LEFT JOIN "PickupEvent" mark ON mark."tripId" = t.id AND mark."memberRef" = s.id
        AND mark.current AND mark.status = 'no_show' AND s.state = 'missed'
      WHERE s."tripId" = ANY(${tripIds}::uuid[]) AND s."memberId" IS NULL AND s."userId" IS NOT NULL
        AND (s.strike IS NOT NULL OR mark.id IS NOT NULL)`;
    for (const seat of cases) {
      const strike = judge(seat);
      if (strike !== seat.strike) {
        await this.prisma.db.seat.update({
          where: { id: seat.id },
          data: { strike, struckAt: strike && this.clock.now() },
        });
      }
    }
    await this.inbox.notify(
      cases
        .filter(({ markedAt }) => markedAt)
        .map((seat) => ({
          userId: seat.userId,
          kind: judge(seat) ? 'strikeGiven' : 'busMissed',
          values: { line: seat.lineName, limit: seat.strikeLimit, days: seat.strikeWindowDays },
          subject: { type: 'booking', id: seat.id },
          onceKey: `missed:${seat.id}`,
        })),
    );
  }
}
