import { getVehicleType, listRiders, listStops, measureRoute } from '../price-line';
import type { PlanLine, Problem, Visit } from '../problem';
import type { Journeys } from './journeys';

/** Adds or exchanges stops where that eases the riders' journeys and costs nothing. */
export function chooseKinderStops(
  problem: Problem,
  journeys: Journeys,
  line: PlanLine,
  isTaken: (stop: number) => boolean,
): Visit[] {
  const { distanceM, stopCount, closedRoutes, stopCost, maxRideS = Infinity } = problem;
  const costPerM = getVehicleType(problem, line.vehicleType).costPerKm / 1000;
  const legM = (from = 0, to = 0): number =>
    from === 0 && !closedRoutes ? 0 : distanceM[from * stopCount + to];
  const priceVia = (from: number, stop: number, to: number): number =>
    (legM(from, stop) + legM(stop, to)) * costPerM + (stopCost?.[stop] ?? 0);

  const riders = listRiders(line);
  const options = new Set<number>();
  for (const rider of riders)
    for (const { stop } of problem.riders[rider].options) options.add(stop);
  let stops = listStops(line);
  let best = { visits: line.visits, burdenS: board(journeys, riders, stops)?.burdenS ?? 0 };

  const tryStops = (changed: number[]): void => {
    if (measureRoute(problem, changed).rideS > maxRideS) return;
    const boarded = board(journeys, riders, changed);
    if (boarded && boarded.burdenS < best.burdenS) [stops, best] = [changed, boarded];
  };
  for (const stop of options) {
    if (isTaken(stop)) continue;
    for (let at = 0; at <= stops.length && !stops.includes(stop); at++) {
      const [before = 0, here = 0, after = 0] = [stops[at - 1], stops[at], stops[at + 1]];
      if (here !== 0 && priceVia(before, stop, after) <= priceVia(before, here, after)) {
        tryStops(stops.with(at, stop));
      }
      if (!stops.includes(stop) && priceVia(before, stop, here) <= legM(before, here) * costPerM) {
        tryStops(stops.toSpliced(at, 0, stop));
      }
    }
  }
  return best.visits;
}

/** Each rider at their nearest stop. Undefined if somebody has none, or a stop has nobody. */
function board(
  journeys: Journeys,
  riders: number[],
  stops: number[],
): { visits: Visit[]; burdenS: number } | undefined {
  const timetable = journeys.time(stops);
  const visits = stops.map((stop): Visit => ({ stop, riders: [] }));
  let burdenS = 0;
  for (const rider of riders) {
    const journey = journeys.find(rider, timetable);
    if (!journey) return undefined;
    visits[journey.position].riders.push(rider);
    burdenS += journey.burdenS;
  }
  return visits.every((visit) => visit.riders.length > 0) ? { visits, burdenS } : undefined;
}
