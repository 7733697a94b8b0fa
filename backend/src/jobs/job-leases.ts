import { Injectable } from '@nestjs/common';
import { PrismaService } from '../prisma/prisma.service';

/** A killed process holds its jobs up for this long at most. */
export const leaseS = 20;

/** Who runs a job, and when it is next due. On the database's clock, which all servers share. */
@Injectable()
export class JobLeases {
  constructor(private readonly prisma: PrismaService) {}

  /** A lease that ran out, and was not released, is a run that was cut off: it is due again. */
  async claim(name: string, everyS: number): Promise<boolean> {
    const claimed = await this.prisma.db.$executeRaw`
      INSERT INTO "JobLease" AS lease (name, "dueAt", "heldUntil")
      VALUES (${name}, now() + make_interval(secs => ${everyS}), now() + make_interval(secs => ${leaseS}))
      ON CONFLICT (name) DO UPDATE SET "dueAt" = excluded."dueAt", "heldUntil" = excluded."heldUntil"
      WHERE lease."heldUntil" <= now() AND (lease."dueAt" <= now() OR lease."heldUntil" > 'epoch')`;
    return claimed > 0;
  }

  async extend(name: string): Promise<void> {
    await this.prisma.db.$executeRaw`
      UPDATE "JobLease" SET "heldUntil" = now() + make_interval(secs => ${leaseS})
      WHERE name = ${name}`;
  }

  async release(name: string): Promise<void> {
    await this.prisma.db
      .$executeRaw`UPDATE "JobLease" SET "heldUntil" = 'epoch' WHERE name = ${name}`;
  }

  async makeDue(name: string): Promise<void> {
    await this.prisma.db.$executeRaw`UPDATE "JobLease" SET "dueAt" = 'epoch' WHERE name = ${name}`;
  }
}
