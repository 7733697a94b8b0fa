import type { BookSeatsDto, BookedSeat, SeatRequestDto } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { PrismaService } from '../prisma/prisma.service';
import { BookingReader } from './booking-reader.service';
import { type BookingRow, isLateToCancel, isLive } from './booking-rows';
import { busHasLeft } from './passage';
import { Passages } from './passages.service';
import { SeatClaims } from './seat-claims.service';

@Injectable()
export class BookingsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly passages: Passages,
    private readonly claims: SeatClaims,
    private readonly reader: BookingReader,
  ) {}

  async book(userId: string, { legs, childId }: BookSeatsDto): Promise<BookedSeat[]> {
    const rider = { userId, childId: childId ?? null };
    // One claim is atomic by itself, and a transaction round it would halve the rate of bookings.
    if (legs.length === 1)
      return [await this.claims.claim(await this.passages.getAmongOthers(rider, legs[0]), legs[0])];
    return this.prisma.transaction(async () => {
      await this.claims.lock(
        rider,
        legs.map(({ tripId }) => tripId),
      );
      const seats = [];
      for (const leg of legs)
        seats.push(await this.claims.claim(await this.passages.get(rider, leg), leg));
      return seats;
    });
  }

  /** Cancelling again changes nothing, and gives the same answer. */
  cancel(userId: string, id: string): Promise<{ strike: boolean }> {
    return this.withSeat(userId, id, [], async (seat) => {
      if (seat.state === 'cancelled') return { strike: seat.strike !== null };
      const missedIt = seat.state === 'held' && busHasLeft(seat.passage);
      if (seat.memberId || !isLive(seat) || seat.boardedAt || missedIt)
        throw new ApiError('bookingIsOver');
      const strike = await this.giveUp(seat);
      await this.claims.passOn(userId, [seat.passage.tripId]);
      return { strike };
    });
  }

  /** Gives up one seat and takes another, or does neither. */
  move(userId: string, id: string, target: SeatRequestDto): Promise<BookedSeat> {
    return this.withSeat(userId, id, [target.tripId], async (seat) => {
      const made = await this.claims.findMade({ userId }, target.clientId);
      if (made) return made;
      // A standing seat is given up with "not riding", until its bus has gone without its rider.
      const standing = seat.memberId !== null && isLive(seat) && !busHasLeft(seat.passage);
      if (standing || seat.boardedAt || seat.state === 'cancelled')
        throw new ApiError('bookingIsOver');

      const wanted = await this.passages.get({ userId, childId: seat.childId }, target);
      if (isLive(seat)) await this.giveUp(seat, target.tripId === seat.passage.tripId);
      const moved = await this.claims.claim(wanted, target);
      await this.claims.passOn(userId, [seat.passage.tripId]);
      return moved;
    });
  }

  /** Says whether that earned a strike. Changing stops on the same trip never does. */
  private async giveUp(seat: BookingRow, staysAboard = false): Promise<boolean> {
    const now = this.clock.now();
    const gone = seat.state === 'held' && busHasLeft(seat.passage);
    // Whether missing the bus was the rider's fault is judged from the driver's marks.
    const strike = !gone && !staysAboard && isLateToCancel(seat, now);
    await this.prisma.db.seat.update({
      where: { id: seat.id },
      data: {
        state: gone ? 'missed' : 'cancelled',
        ...(strike && { strike: 'lateCancel', struckAt: now }),
      },
    });
    return strike;
  }

  /** Runs `work` on the seat as it stands once its rider and the trips are locked. */
  private withSeat<Result>(
    userId: string,
    id: string,
    otherTripIds: string[],
    work: (seat: BookingRow) => Promise<Result>,
  ): Promise<Result> {
    return this.prisma.transaction(async () => {
      const { passage } = await this.reader.getRow(userId, id);
      await this.claims.lock({ userId }, [passage.tripId, ...otherTripIds]);
      return work(await this.reader.getRow(userId, id));
    });
  }
}
