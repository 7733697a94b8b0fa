import {
  type AuditView,
  type Names,
  type Page,
  type PageQuery,
  pageWindow,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { type Actor, isOperator } from '../common/actor';
import { Clock } from '../common/clock';
import type { Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';

export interface AuditRecord {
  /** Null for the system itself. */
  actorId: string | null;
  /** Such as `line.assigned`. */
  action: string;
  label: Names;
  subjectId?: string | null;
  /** The organisations whose admins may read the entry. */
  companyId?: string | null;
  partnerId?: string | null;
  /** Name people by id only: entries outlive deleted accounts. */
  details?: Prisma.InputJsonObject;
}

@Injectable()
export class AuditService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
  ) {}

  async record({ label, details = {}, ...entry }: AuditRecord): Promise<void> {
    await this.prisma.db.auditEntry.create({
      data: { ...entry, details, labelAr: label.ar, labelEn: label.en, at: this.clock.now() },
    });
  }

  /** Takes a subject's name out of its entries, which stay. */
  async forgetName(subjectId: string): Promise<void> {
    await this.prisma.db
      .$executeRaw`UPDATE "AuditEntry" SET details = details - 'name' WHERE "subjectId" = ${subjectId}`;
  }

  async list(actor: Actor, query: PageQuery): Promise<Page<AuditView>> {
    const { managedCompanyId: companyId, partnerId } = actor;
    const own = [
      ...(companyId ? [{ companyId }] : []),
      ...(partnerId && actor.roles.includes('partner') ? [{ partnerId }] : []),
    ];
    const where = isOperator(actor) ? {} : { OR: own };
    const rows = await this.prisma.db.auditEntry.findMany({
      where,
      include: { actor: { select: { name: true } } },
      orderBy: { seq: 'desc' },
      ...pageWindow(query),
    });
    const items = rows.map((row) => ({
      id: row.id,
      at: row.at.toISOString(),
      actorName: row.actor?.name || null,
      action: row.action,
      label: { ar: row.labelAr, en: row.labelEn },
      subjectId: row.subjectId,
      details: row.details as Record<string, unknown>,
    }));
    return { items, total: await this.prisma.db.auditEntry.count({ where }) };
  }
}
