import { countFreeSeats, listStops } from '../price-line';
import type { PlanLine, Problem, Visit } from '../problem';
import type { Journeys, Timetable } from './journeys';

interface Coach {
  visits: Visit[];
  timetable: Timetable;
  freeSeats: number;
}

interface Seat {
  rider: number;
  visit: Visit;
}

/**
 * Moves riders to free seats, and swaps pairs of them, where another stop is the easier journey.
 * No stop loses its last rider, so the routes stay as they are. Changes the lines in place.
 */
export function tradeSeats(problem: Problem, journeys: Journeys, lines: PlanLine[]): void {
  const callers = new Map<number, Coach[]>();
  const coaches = lines.map((line): Coach => {
    const coach = {
      visits: line.visits,
      timetable: journeys.time(listStops(line)),
      freeSeats: countFreeSeats(problem, line),
    };
    for (const { stop } of line.visits) callers.set(stop, [...(callers.get(stop) ?? []), coach]);
    return coach;
  });
  const gainS = (rider: number, from: Coach, to: Coach): number => {
    const [now, next] = [from, to].map(({ timetable }) => journeys.find(rider, timetable));
    // Those who have one stop between them, as siblings do, are not parted for a quicker bus.
    if (!now || !next || from.visits[now.position].stop === to.visits[next.position].stop) {
      return -Infinity;
    }
    return now.burdenS - next.burdenS;
  };
  const move = ({ rider, visit }: Seat, from: Coach, to: Coach): void => {
    const journey = journeys.find(rider, to.timetable);
    if (!journey) return;
    visit.riders.splice(visit.riders.indexOf(rider), 1);
    to.visits[journey.position].riders.push(rider);
    from.freeSeats++;
    to.freeSeats--;
  };
  const trade = (seat: Seat, own: Coach, other: Coach): boolean => {
    const ownGainS = gainS(seat.rider, own, other);
    if (ownGainS <= 0) return false;
    if (other.freeSeats <= 0) {
      const partner = listSharedSeats(other).find(
        ({ rider }) => ownGainS + gainS(rider, other, own) > 0,
      );
      if (!partner) return false;
      move(partner, other, own);
    }
    move(seat, own, other);
    return true;
  };

  for (const own of coaches) {
    for (const seat of listSharedSeats(own)) {
      const others = new Set<Coach>();
      for (const { stop } of problem.riders[seat.rider].options) {
        for (const coach of callers.get(stop) ?? []) others.add(coach);
      }
      for (const other of others)
        if (seat.visit.riders.length < 2 || trade(seat, own, other)) break;
    }
  }
}

/** The seats of those who are not alone at their stop. */
function listSharedSeats({ visits }: Coach): Seat[] {
  const seats: Seat[] = [];
  for (const visit of visits) {
    if (visit.riders.length > 1) for (const rider of visit.riders) seats.push({ rider, visit });
  }
  return seats;
}
