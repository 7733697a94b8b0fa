export interface ModelSeat {
  rider: number;
  trip: number;
  from: number;
  to: number;
  state: 'held' | 'waiting' | 'skipped' | 'gone';
  member: boolean;
  bumped: boolean;
}

/** The booking rules in the plainest form, for trips that all run at the same time. */
export class SeatModel {
  /** In the order in which they were asked for. */
  readonly seats: ModelSeat[] = [];

  constructor(readonly sizes: number[]) {}

  liveOf(rider: number) {
    return this.seats.filter(
      (seat) => seat.rider === rider && (seat.state === 'held' || seat.state === 'waiting'),
    );
  }

  taken(trip: number, stretch: number) {
    return this.seats.filter(
      (seat) =>
        seat.trip === trip && seat.state === 'held' && seat.from <= stretch && stretch < seat.to,
    ).length;
  }

  fits({ trip, from, to }: Pick<ModelSeat, 'trip' | 'from' | 'to'>) {
    for (let stretch = from; stretch < to; stretch++)
      if (this.taken(trip, stretch) >= this.sizes[trip]) return false;
    return true;
  }

  queue(trip: number, state: ModelSeat['state'] = 'waiting') {
    const rank = ({ member, bumped }: ModelSeat) => (member ? 0 : 2) + (bumped ? 0 : 1);
    return this.seats
      .filter((seat) => seat.trip === trip && seat.state === state)
      .sort((a, b) => rank(a) - rank(b));
  }

  book(wish: Pick<ModelSeat, 'rider' | 'trip' | 'from' | 'to'>, waitlist: boolean, member = false) {
    if (this.liveOf(wish.rider).some(({ from, to }) => from < wish.to && wish.from < to))
      return 'seatClash';
    const state = this.fits(wish) ? 'held' : 'waiting';
    if (state === 'waiting' && !waitlist) return 'noSeatLeft';
    this.seats.push({ ...wish, state, member, bumped: false });
    return state;
  }

  free(seat: ModelSeat, state: 'skipped' | 'gone' = 'gone') {
    seat.state = state;
    this.promote(seat.trip);
  }

  move(seat: ModelSeat, wish: Pick<ModelSeat, 'rider' | 'trip' | 'from' | 'to'>) {
    const { state } = seat;
    seat.state = 'gone';
    const answer = this.book(wish, false);
    if (answer === 'held') this.promote(seat.trip);
    else seat.state = state;
    return answer;
  }

  resize(trip: number, size: number) {
    const holders = this.queue(trip, 'held');
    this.sizes[trip] = size;
    for (const seat of holders) seat.state = 'waiting';
    for (const seat of holders) {
      if (this.fits(seat)) seat.state = 'held';
      else seat.bumped = true;
    }
    this.promote(trip);
  }

  private promote(trip: number) {
    for (const seat of this.queue(trip)) if (this.fits(seat)) seat.state = 'held';
  }
}
