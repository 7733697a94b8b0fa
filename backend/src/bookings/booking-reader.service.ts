import { type BookingView, type MyBookingsQuery, type Page, pageWindow } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { type BookingRow, describeBooking } from './booking-rows';
import { passageJson, seatPassages, waitlistOrder } from './passage-sql';

const isComing = Prisma.sql`(s.state IN ('held', 'waiting') AND t.state IN ('scheduled', 'started'))`;

/** Reads a person's own seats, and their children's. */
@Injectable()
export class BookingReader {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
  ) {}

  /** A booking, or a member's standing seat. */
  async getRow(userId: string, id: string): Promise<BookingRow> {
    const [row] = await this.read(Prisma.sql`s."userId" = ${userId}::uuid AND s.id = ${id}::uuid`);
    return orNotFound(row);
  }

  listComingOf(recurringId: string, userId: string): Promise<BookingRow[]> {
    return this.read(
      Prisma.sql`s."userId" = ${userId}::uuid AND s."recurringId" = ${recurringId}::uuid AND ${isComing}`,
    );
  }

  async get(userId: string, id: string): Promise<BookingView> {
    return describeBooking(await this.getRow(userId, id), this.clock.now());
  }

  async list(userId: string, query: MyBookingsQuery): Promise<Page<BookingView>> {
    const coming = query.when === 'coming';
    const where = Prisma.sql`s."userId" = ${userId}::uuid AND s."memberId" IS NULL AND ${isComing} = ${coming}`;
    const { skip, take } = pageWindow(query);
    const rows = await this.read(
      where,
      Prisma.sql`ORDER BY s."boardAt" ${Prisma.raw(coming ? 'ASC' : 'DESC')}, s.seq OFFSET ${skip} LIMIT ${take}`,
    );
    const [{ total }] = await this.prisma.db.$queryRaw<{ total: number }[]>`
      SELECT count(*)::int AS total FROM "Seat" s JOIN "Trip" t ON t.id = s."tripId" WHERE ${where}`;
    const now = this.clock.now();
    return { items: rows.map((row) => describeBooking(row, now)), total };
  }

  /** Those whom a school has approved. */
  listChildren(userId: string): Promise<{ id: string; name: string }[]> {
    return this.prisma.db.$queryRaw`
      SELECT DISTINCT ON ("childId") "childId" AS id, name FROM "LineMember"
      WHERE "userId" = ${userId}::uuid AND "childId" IS NOT NULL AND state = 'active'`;
  }

  private read(where: Prisma.Sql, window = Prisma.empty): Promise<BookingRow[]> {
    return this.prisma.db.$queryRaw`
      SELECT ${passageJson} AS passage, s.id, s.state::text, s."memberId", s."childId", s.name, s.bumped,
        s."promotedAt", s."boardedAt", s."recurringId", s."farePiastres", s.payer::text, s.strike::text,
        CASE WHEN s.state = 'waiting' THEN (
          SELECT count(*)::int FROM "Seat" ahead WHERE ahead."tripId" = t.id AND ahead.state = 'waiting'
            AND ${waitlistOrder('ahead')} <= ${waitlistOrder('s')}) END AS "waitlistPosition",
        EXISTS (SELECT FROM "Payment" WHERE "seatId" = s.id AND state = 'paid') AS paid,
        (SELECT plate FROM "Vehicle" WHERE id = t."vehicleId") AS plate,
        (SELECT json_build_object('name', name, 'displayName', "displayName") FROM "User" WHERE id = t."driverId") AS driver
      FROM ${seatPassages} WHERE ${where} ${window}`;
  }
}
