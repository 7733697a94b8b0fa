import type { Names } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { type Actor, isOperator, managesCompany, managesPartner } from '../common/actor';
import { ApiError } from '../common/api-error';
import type { Line, Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';

/** The company owns its lines. A line with no company is its partner's. */
export function ownsLine(actor: Actor, line: Pick<Line, 'companyId' | 'partnerId'>): boolean {
  if (isOperator(actor)) return true;
  return line.companyId
    ? managesCompany(actor, line.companyId)
    : managesPartner(actor, line.partnerId);
}

export function runsLine(actor: Actor, line: Line): boolean {
  return managesPartner(actor, line.partnerId) && line.offerState !== 'declined';
}

export function linesSeenBy(actor: Actor): Prisma.LineWhereInput {
  if (isOperator(actor)) return {};
  const { managedCompanyId: companyId, partnerId } = actor;
  const asPartner = { partnerId, offerState: { not: 'declined' as const } };
  return {
    OR: [
      ...(companyId ? [{ companyId }] : []),
      ...(managesPartner(actor, partnerId) ? [asPartner] : []),
    ],
  };
}

export interface LineChange {
  actor: Actor;
  lineId: string;
  /** Its owner, by default. */
  may?: (actor: Actor, line: Line) => boolean;
  action: string;
  label: Names;
  details?: Prisma.InputJsonObject;
}

@Injectable()
export class LineAccess {
  constructor(
    private readonly prisma: PrismaService,
    private readonly audit: AuditService,
  ) {}

  async get(actor: Actor, id: string, may: LineChange['may'] = ownsLine): Promise<Line> {
    const line = await this.prisma.db.line.findFirst({
      where: { AND: [{ id }, linesSeenBy(actor)] },
    });
    if (!line) throw new ApiError('notFound');
    if (!may(actor, line)) throw new ApiError('forbidden');
    return line;
  }

  /** Checks access, locks the line, makes the change and records it in the audit log, all or nothing. */
  change(
    { actor, lineId, may, details, ...entry }: LineChange,
    work: (line: Line) => Promise<unknown>,
  ): Promise<void> {
    return this.prisma.transaction(async () => {
      await this.prisma.lock(`line:${lineId}`);
      const line = await this.get(actor, lineId, may);
      if (line.status === 'archived') throw new ApiError('lineState');
      await work(line);
      // Read again, so that an offer to a new partner is not shown to the one before.
      const { companyId, partnerId, name } = await this.prisma.db.line.findUniqueOrThrow({
        where: { id: lineId },
      });
      await this.audit.record({
        ...entry,
        actorId: actor.id,
        subjectId: lineId,
        companyId,
        partnerId,
        details: { name, ...details },
      });
    });
  }
}
