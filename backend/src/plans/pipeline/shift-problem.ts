import { type City, type Kerb } from '@fleet/city';
import { sumOf, type NotPlaced, type PlanSettings } from '@fleet/contracts';
import { priceLine, suggestMoveCost } from '@fleet/planner';
import type { Plan, Problem, StartingPlan, VehicleType } from '@fleet/planner';
import { bandOf } from './bands';
import { findCandidateStops, kerbKey } from './candidate-stops';
import { FARTHEST_WALK_M } from './draw-line';
import type { LineSketch, ShiftTask } from './shift-task';

/** A shift as the planner sees it. Its tables are in shared memory, so any thread can go on. */
export interface ShiftProblem {
  task: ShiftTask;
  problem: Problem;
  /** The planner's stop `n` is `kerbs[n - 1]`. */
  kerbs: Kerb[];
}

/** Tables and routes round differently, and a drawn line must still be within the limit. */
const ROUNDING_S = 2;

/**
 * Both directions in one problem. A leg costs its length to the site plus its mirror's going home,
 * and takes the longer of the two times. So any valid line, driven backwards over the facing kerbs,
 * is a valid way home, and the search pays for one-way streets in both directions.
 */
export function buildShiftProblem(city: City, task: ShiftTask): ShiftProblem {
  const { site, shift, settings } = task;
  const { kerbs, twins, options } = findCandidateStops(city, task);
  const inward = city.table([site, ...kerbs], bandOf(shift, 'toSite', settings));
  const homeward = city.table([site, ...twins], bandOf(shift, 'toHome', settings));
  const { size } = inward;
  const [distanceM, durationS] = [0, 1].map(
    () => new Float32Array(new SharedArrayBuffer(4 * size * size)),
  );
  for (let from = 0; from < size; from++) {
    for (let to = 0; to < size; to++) {
      const leg = from * size + to;
      const mirror = to * size + from;
      distanceM[leg] = inward.distanceM[leg] + homeward.distanceM[mirror];
      durationS[leg] = Math.max(inward.durationS[leg], homeward.durationS[mirror]);
    }
  }
  const problem: Problem = {
    stopCount: size,
    distanceM,
    durationS,
    riders: options.map((walks) => ({
      options: walks.map(({ stop, walkM }) => ({ stop: stop + 1, walkM })),
    })),
    vehicleTypes: vehicleTypesOf(settings),
    dwellS: settings.dwellS,
    maxRideS: settings.maxRideMin * 60 - ROUNDING_S,
  };
  return { task, problem, kerbs };
}

/** In pounds, the scale that the search is tuned for. */
function vehicleTypesOf({ vehicleTypes }: PlanSettings): VehicleType[] {
  return vehicleTypes.map(({ name, seats, dayPiastres, kmPiastres, onHand }) => ({
    name,
    seats,
    fixedCost: dayPiastres / 100,
    costPerKm: kmPiastres / 100,
    count: onHand ?? undefined,
  }));
}

export function startingPlanOf({ task, problem, kerbs }: ShiftProblem): StartingPlan | undefined {
  if (task.start.length === 0) return undefined;
  const stops = new Map(kerbs.map((kerb, index) => [kerbKey(kerb), index + 1]));
  const riders = new Map(task.people.map(({ id }, index) => [id, index]));
  const lines = task.start.map((line) => ({
    vehicleType: line.vehicleType,
    visits: line.stops.flatMap(({ kerb, riderIds }) => {
      const stop = stops.get(kerbKey(kerb));
      const boarding = riderIds.flatMap((id) => riders.get(id) ?? []);
      return stop && boarding.length > 0 ? { stop, riders: boarding } : [];
    }),
  }));
  const cost = sumOf(lines, (line) => priceLine(problem, line).cost);
  return { lines, moveCost: task.fewestChanges ? suggestMoveCost({ cost, lines }) : 0 };
}

export function sketchesOf({ task, kerbs }: ShiftProblem, plan: Plan): LineSketch[] {
  return plan.lines.map(({ vehicleType, visits, startLine }) => ({
    vehicleType,
    number: task.start[startLine ?? -1]?.number ?? null,
    lineId: task.start[startLine ?? -1]?.lineId ?? null,
    stops: visits.map(({ stop, riders }) => ({
      kerb: kerbs[stop - 1],
      riderIds: riders.map((rider) => task.people[rider].id),
    })),
  }));
}

/** Each person left out, with the figure that would take them in. */
export function explainUnplaced(
  city: City,
  { task, problem }: ShiftProblem,
  plan: Plan,
): NotPlaced[] {
  return plan.unplaced.map(({ rider, reason }) => {
    const { id, home } = task.people[rider];
    if (reason === 'noVehicleLeft') return { id, reason };
    const directS = Math.min(
      ...problem.riders[rider].options.map(
        ({ stop }) => problem.durationS[stop * problem.stopCount],
      ),
    );
    if (Number.isFinite(directS)) {
      return { id, reason, neededRideMin: Math.ceil((directS + problem.dwellS + ROUNDING_S) / 60) };
    }
    const [nearest] = city.kerbsNear(home, FARTHEST_WALK_M);
    return { id, reason: 'noStopInReach', nearestStopM: nearest && Math.ceil(nearest.walkM) };
  });
}
