import { addServiceDays, serviceDaysBetween, type ServiceDate } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { Departure, PlanApproval } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { DeparturesService } from '../lines/departures.service';
import { linesChanged } from '../lines/line-events';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { fromJson } from '../roster/json-column';
import type { Rotation } from './line-drafts';
import { currentForMembers } from './running-lines';

/** Further than trips are made, so that none is announced at one time and then moved. */
const AHEAD_DAYS = 42;

/** A rotating crew keeps its line, stops and driver. Only the line's times change each week. */
@Injectable()
export class Rotations implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly departures: DeparturesService,
  ) {}

  onModuleInit(): void {
    this.jobs.define({ name: 'extend-rotations', everyS: 3600, run: () => this.extend() });
  }

  extend(): Promise<void> {
    return this.prisma.transaction(async () => {
      await this.prisma.lock('rotations');
      const horizon = addServiceDays(this.clock.today(), AHEAD_DAYS);
      const due = await this.prisma.db.planApproval.findMany({
        where: { rotatedTo: { lt: toDbDate(horizon) } },
      });
      for (const approval of due) await this.writeWeeks(approval, horizon);
      if (due.length > 0)
        await this.events.emit(linesChanged, {
          lineIds: due.map(({ lineId }) => lineId),
          mustGoThrough: true,
        });
    });
  }

  /** Ends a line's rotation on the day before a newer plan takes the line over. */
  async handOver(lineId: string, fromDate: ServiceDate): Promise<void> {
    const { planApproval } = this.prisma.db;
    await this.prisma.lock('rotations');
    const approval = await planApproval.findFirst({ where: { lineId, rotatedTo: { not: null } } });
    if (!approval) return;
    await this.writeWeeks(approval, fromDate);
    for (const { id } of await this.listDepartures(lineId))
      await this.departures.writeTimes(id, { fromDate }, []);
    await planApproval.updateMany({ where: { lineId }, data: { rotatedTo: null } });
  }

  private async writeWeeks(approval: PlanApproval, untilDate: ServiceDate): Promise<void> {
    const { planId, number, lineId, rotatedTo, startsOn } = approval;
    const { fromDate: anchor, weeks } = fromJson<Rotation>(approval.rotation);
    const departures = await this.listDepartures(lineId);
    let fromDate = fromDbDate(rotatedTo ?? startsOn);
    while (fromDate < untilDate) {
      const week = Math.floor(serviceDaysBetween(anchor, fromDate) / 7);
      const period = { fromDate, toDate: addServiceDays(anchor, week * 7 + 6) };
      const turn = ((week % weeks.length) + weeks.length) % weeks.length;
      for (const { id, direction } of turn === 0 ? [] : departures)
        await this.departures.writeTimes(id, period, [{ ...period, ...weeks[turn][direction] }]);
      fromDate = addServiceDays(period.toDate, 1);
    }
    await this.prisma.db.planApproval.update({
      where: { planId_number: { planId, number } },
      data: { rotatedTo: departures.length > 0 ? toDbDate(fromDate) : null },
    });
  }

  private listDepartures(lineId: string): Promise<Departure[]> {
    return this.prisma.db.departure.findMany({
      where: { lineId, ...currentForMembers, line: { status: { not: 'archived' } } },
    });
  }
}
