import { randomUUID } from 'node:crypto';
import type { RateTripDto, ReportProblemDto } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Events } from '../common/events';
import { PrismaService } from '../prisma/prisma.service';
import { accountDeleted } from '../users/user-events';
import { TripAccess } from './trip-access';
import { TripNews } from './trip-news';

@Injectable()
export class TripFeedback implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly access: TripAccess,
    private readonly news: TripNews,
  ) {}

  onModuleInit(): void {
    this.events.on(accountDeleted, async ({ userId }) => {
      const { db } = this.prisma;
      await db.tripRating.updateMany({ where: { userId }, data: { userId: null, comment: null } });
      await db.tripIssue.updateMany({
        where: { reporterId: userId },
        data: { reporterId: null, note: null },
      });
    });
  }

  async rate(actor: Actor, tripId: string, { stars, comment }: RateTripDto): Promise<void> {
    const { trip, role } = await this.access.get(actor, tripId);
    if (role !== 'rider' || trip.state !== 'completed') throw new ApiError('forbidden');
    const row = { tripId, userId: actor.id };
    await this.prisma.db.tripRating.upsert({
      where: { tripId_userId: row },
      create: { ...row, stars, comment },
      update: { stars, comment },
    });
  }

  async report(actor: Actor, tripId: string, { topic, note }: ReportProblemDto): Promise<void> {
    const { trip } = await this.access.get(actor, tripId);
    await this.news.raise(trip, {
      kind: 'riderProblem',
      key: randomUUID(),
      detail: topic,
      note,
      reporterId: actor.id,
    });
  }
}
