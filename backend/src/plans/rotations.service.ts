import { addServiceDays, serviceDaysBetween, type ServiceDate } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Jobs } from '../jobs/jobs.service';
import { DeparturesService } from '../lines/departures.service';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { fromJson } from '../roster/json-column';
import type { WeekTimes } from './line-drafts';

export interface Rotation {
  /** The first day of a week that has `weeks[0]`'s times. */
  fromDate: ServiceDate;
  weeks: WeekTimes[];
}

/** Further than trips are made, so that none is announced at one time and then moved. */
const AHEAD_DAYS = 42;

/** A rotating crew keeps its line, stops and driver. Only the line's times change each week. */
@Injectable()
export class Rotations implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly departures: DeparturesService,
  ) {}

  onModuleInit(): void {
    this.jobs.define({ name: 'extendRotations', everyS: 3600, run: () => this.extend() });
  }

  extend(): Promise<void> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      await this.prisma.lock('rotations');
      const horizon = addServiceDays(this.clock.today(), AHEAD_DAYS);
      for (const approval of await db.planApproval.findMany({
        where: { rotatedTo: { lt: toDbDate(horizon) } },
      })) {
        const { lineId, rotatedTo, startsOn } = approval;
        const { fromDate: anchor, weeks } = fromJson<Rotation>(approval.rotation);
        const departures = await db.departure.findMany({
          where: {
            lineId,
            removedAt: null,
            validTo: null,
            forMembers: true,
            line: { status: { not: 'archived' } },
          },
        });
        let fromDate = fromDbDate(rotatedTo ?? startsOn);
        while (fromDate < horizon) {
          const week = Math.floor(serviceDaysBetween(anchor, fromDate) / 7);
          const toDate = addServiceDays(anchor, week * 7 + 6);
          const turn = ((week % weeks.length) + weeks.length) % weeks.length;
          for (const { id, direction } of turn === 0 ? [] : departures) {
            await this.departures.changeTime(id, { fromDate, toDate, ...weeks[turn][direction] });
          }
          fromDate = addServiceDays(toDate, 1);
        }
        await db.planApproval.update({
          where: { lineId },
          data: { rotatedTo: departures.length > 0 ? toDbDate(fromDate) : null },
        });
      }
    });
  }
}
