import {
  type BookedSeat,
  type ErrorCode,
  horizonDays,
  cairoDate,
  shownName,
  userRoom,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { SeatLedger } from '../seats/seat-ledger';
import { staffOf } from '../trips/trip-access';
import { fareOf, findObstacle } from './passage';
import type { Rider } from './passage-sql';
import type { RiderPassage } from './passages.service';
import { findRestrictionEnd } from './strike-rules';

export interface ClaimOptions {
  clientId?: string;
  recurringId?: string;
  waitlist?: boolean;
}

const seatPaths = ['/trips', '/driving', '/bookings', '/lines'];

type ClaimRow = (BookedSeat & { refusal: null }) | { refusal: ErrorCode };

/** The one way in which a booking enters the ledger. */
@Injectable()
export class SeatClaims {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly ledger: SeatLedger,
    private readonly realtime: Realtime,
  ) {}

  /** A change to several of a rider's seats locks the rider and then the trips, as a claim does. */
  async lock({ userId }: Pick<Rider, 'userId'>, tripIds: string[]): Promise<void> {
    await this.prisma.lock(`rider:${userId}`);
    await this.ledger.lock(tripIds);
  }

  /** After a rider gives seats up: hands them to the waitlist, and updates everyone's screens. */
  async passOn(userId: string, tripIds: string[]): Promise<void> {
    await this.ledger.settle(tripIds);
    await this.ledger.announce(tripIds, [userId]);
  }

  /** The seat that this request made before, if it is a repeat. */
  findMade({ userId }: Pick<Rider, 'userId'>, clientId: string): Promise<BookedSeat | null> {
    return this.prisma.db.seat.findUnique({
      where: { userId_clientId: { userId, clientId } },
      select: { id: true, state: true },
    });
  }

  /**
   * Takes a seat or a place on the waitlist, or throws the reason why not. The part that must be
   * atomic is the database function `claim_seat`, so a trip stays locked for one statement only.
   */
  async claim(
    wanted: RiderPassage,
    { clientId, recurringId, waitlist }: ClaimOptions,
  ): Promise<BookedSeat> {
    const { passage, rider, person } = wanted;
    const now = this.clock.now();
    const refusal = findRefusal(wanted, now);
    if (refusal) {
      const made = clientId && (await this.findMade(rider, clientId));
      if (made) return made;
      throw refusal;
    }
    const [row] = await this.prisma.db.$queryRaw<ClaimRow[]>`/* prepared */
      SELECT * FROM claim_seat(${passage.tripId}::uuid, ${passage.board.stopId}::uuid, ${passage.alight.stopId}::uuid,
        ${rider.userId}::uuid, ${rider.childId}::uuid, ${shownName(person)}, ${fareOf(passage)}::int,
        ${passage.rules.payer}::"FarePayer", ${waitlist ?? false}, ${clientId ?? null}::uuid,
        ${recurringId ?? null}::uuid, ${now.toISOString()}::timestamptz)`;
    if (row.refusal) throw new ApiError(row.refusal);
    // A new seat evicts nobody and moves nobody up, so this needs none of the ledger's reads.
    this.realtime.refresh([userRoom(rider.userId), ...staffOf(passage)], seatPaths);
    return { id: row.id, state: row.state };
  }
}

export function findRefusal({ passage, strikes }: RiderPassage, now: Date): ApiError | null {
  const obstacle = findObstacle(passage, now);
  if (obstacle) return new ApiError(obstacle, { days: horizonDays });
  const limitedUntil = findRestrictionEnd(strikes, passage.rules, now);
  return limitedUntil && passage.serviceDate > cairoDate(now)
    ? new ApiError('sameDayOnly', { date: cairoDate(limitedUntil) })
    : null;
}
