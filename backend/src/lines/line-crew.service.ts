import type { AssignCrewDto, LineStatusDto, OfferLineDto } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import type { Line } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { LineParties } from './line-parties';
import { LinesService } from './lines.service';
import { countPlaces } from './places-taken';

/** From offer to running line. Callers hold the line's lock. */
@Injectable()
export class LineCrew {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    private readonly parties: LineParties,
    private readonly lines: LinesService,
  ) {}

  /** A running line is paused first, so that it never loses its crew by accident. */
  async offer(line: Line, { partnerId, ratePiastres }: OfferLineDto): Promise<void> {
    if (line.status === 'active') throw new ApiError('lineState');
    orNotFound(
      await this.prisma.db.partner.findFirst({ where: { id: partnerId, city: line.city } }),
    );
    const offered = await this.lines.update(line.id, {
      partnerId,
      ratePiastres,
      status: 'proposed',
      offerState: 'offered',
      vehicleId: null,
      driverId: null,
    });
    await this.lines.announceOffer(offered);
  }

  async decline(line: Line): Promise<void> {
    if (line.offerState !== 'offered' || !line.companyId) throw new ApiError('lineState');
    await this.lines.update(line.id, { offerState: 'declined' });
    await this.tellCompany(line, 'lineDeclined');
  }

  async assign(line: Line, crew: AssignCrewDto): Promise<void> {
    const { seats } = await this.parties.getCrew(line.partnerId ?? '', crew);
    const needed = await countPlaces(this.prisma.db, line.id, toDbDate(this.clock.today()));
    if (seats < needed) throw ApiError.atField('vehicleId', 'vehicleTooSmall', { needed });
    const status = line.status === 'proposed' ? 'active' : line.status;
    await this.lines.update(line.id, { ...crew, seats, status, offerState: 'accepted' });
    if (line.offerState === 'offered') await this.tellCompany(line, 'lineAccepted');
  }

  async setStatus(line: Line, { status }: LineStatusDto): Promise<void> {
    const isReady = line.status !== 'proposed' && line.vehicleId && line.driverId;
    if (status !== 'archived' && !isReady) throw new ApiError('lineState');
    await this.lines.update(line.id, { status });
  }

  private async tellCompany(line: Line, kind: 'lineAccepted' | 'lineDeclined'): Promise<void> {
    const values = {
      line: line.name,
      partner: (await this.parties.name([line])).partner(line) ?? '',
    };
    const admins = await this.parties.listAdminIds({ companyId: line.companyId });
    await this.inbox.notify(admins.map((userId) => ({ userId, kind, values })));
  }
}
