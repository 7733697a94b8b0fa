import { type City, type Kerb } from '@fleet/city';
import { encodePath, minuteToClock, sumOf } from '@fleet/contracts';
import type { Direction, LatLng, PlannedLine, PlannedRun, PlannedStop } from '@fleet/contracts';
import { orderStops } from '@fleet/planner';
import { bandOf, siteMinute } from './bands';
import { homewardKerb } from './candidate-stops';
import type { LineSketch, ShiftTask } from './shift-task';

type Halt = Omit<PlannedStop, 'time'>;

export const FARTHEST_WALK_M = 2500;

export class TooFarToWalk extends Error {
  constructor(readonly personName: string) {
    super(`${personName} cannot walk to their stop`);
  }
}

/** Turns sketches of one shift's lines into roads, times, walks and cost, both ways. */
export class LineDrawer {
  private readonly people;

  constructor(
    private readonly city: City,
    private readonly task: ShiftTask,
  ) {
    this.people = new Map(task.people.map((person) => [person.id, person]));
  }

  /** `reorder` names the directions whose stops may be put in a better order. */
  draw(sketch: LineSketch, reorder: Direction[] = ['toHome']): PlannedLine {
    const { settings, shift } = this.task;
    const type = settings.vehicleTypes.find(({ name }) => name === sketch.vehicleType);
    if (!type) throw new Error(`Unknown vehicle type ${sketch.vehicleType}`);
    const pairs = sketch.stops.map(({ kerb, riderIds }) => this.haltsAt(kerb, riderIds));
    const run = (direction: Direction): PlannedRun => {
      const halts = pairs.map((pair) => pair[direction]);
      const ordered = reorder.includes(direction) ? this.bestOrder(halts, direction) : halts;
      return this.drive(ordered, direction);
    };
    const [toSite, toHome] = [run('toSite'), run('toHome')];
    const km = (toSite.distanceM + toHome.distanceM) / 1000;
    return {
      number: sketch.number ?? 0,
      lineId: sketch.lineId,
      shiftId: shift.id,
      vehicleType: type.name,
      seats: type.seats,
      riderCount: sumOf(sketch.stops, ({ riderIds }) => riderIds.length),
      dayPiastres: Math.round(type.dayPiastres + type.kmPiastres * km),
      toSite,
      toHome,
      lowFill: null,
      locked: false,
      approved: false,
    };
  }

  /** Going home the bus stops across the road, unless that is too far for one of these riders. */
  private haltsAt(kerb: Kerb, riderIds: string[]): Record<Direction, Halt> {
    const { maxWalkM } = this.task.settings;
    const twin = homewardKerb(this.city, kerb, this.task.settings);
    const walks = riderIds.map((id) => {
      const person = this.people.get(id);
      if (!person) throw new Error(`${id} is not on this shift`);
      const [toKerb, toTwin] = this.city.walk(person.home, [kerb, twin], maxWalkM);
      // An edit may break the walk limit, and is shown doing so.
      const walkM = toKerb ?? this.city.walk(person.home, [kerb], FARTHEST_WALK_M)[0];
      if (walkM === null) throw new TooFarToWalk(person.name);
      return { id, walkM, toTwin };
    });
    const riders = walks.map(({ id, walkM }) => ({ id, walkM: Math.round(walkM) }));
    const across = walks.flatMap(({ id, toTwin }) =>
      toTwin === null ? [] : { id, walkM: Math.round(toTwin) },
    );
    const toSite = { lat: kerb.lat, lng: kerb.lng, name: kerb.name, riders };
    return {
      toSite,
      toHome: across.length === riders.length ? { ...twin, riders: across } : toSite,
    };
  }

  /** Orders run from the far end to the site, so the way home is solved on a transposed table. */
  private bestOrder(halts: Halt[], direction: Direction): Halt[] {
    if (halts.length < 2) return halts;
    const { site, shift, settings } = this.task;
    const { size, distanceM, durationS } = this.city.table(
      [site, ...halts],
      bandOf(shift, direction, settings),
    );
    const facing = (matrix: Float32Array): Float32Array =>
      direction === 'toSite'
        ? matrix
        : matrix.map((_, at) => matrix[(at % size) * size + Math.floor(at / size)]);
    const problem = {
      stopCount: size,
      distanceM: facing(distanceM),
      durationS: facing(durationS),
      riders: [],
      vehicleTypes: [],
      dwellS: settings.dwellS,
      maxRideS: settings.maxRideMin * 60 - 1,
    };
    const visits = halts.map((_, index) => ({ stop: index + 1, riders: [] }));
    return orderStops(problem, { vehicleType: '', visits }).visits.map(
      ({ stop }) => halts[stop - 1],
    );
  }

  private drive(farEndFirst: Halt[], direction: Direction): PlannedRun {
    const { site, shift, settings } = this.task;
    const isInward = direction === 'toSite';
    const halts = isInward ? farEndFirst : farEndFirst.toReversed();
    const points: LatLng[] = isInward ? [...halts, site] : [site, ...halts];
    const band = bandOf(shift, direction, settings);
    const legs = points.slice(1).map((to, index) => {
      const { distanceM, durationS, path } = this.city.route(points[index], to, band);
      return {
        distanceM: Math.round(distanceM),
        durationS: durationS + settings.dwellS,
        path: encodePath(path),
      };
    });
    const secondsOver = (from: number, to?: number): number =>
      sumOf(legs.slice(from, to), (leg) => leg.durationS);
    const rideS = Math.floor(secondsOver(0));
    const atSiteMin = siteMinute(shift, direction, settings);
    const leavesMin = isInward ? Math.floor(atSiteMin - rideS / 60) : atSiteMin;
    // Rounded down, so that nobody is told a time after the bus has gone.
    const timeAt = (index: number): string =>
      minuteToClock(leavesMin + Math.floor(secondsOver(0, isInward ? index : index + 1) / 60));
    return {
      stops: halts.map((halt, index) => ({ ...halt, time: timeAt(index) })),
      siteTime: minuteToClock(atSiteMin),
      distanceM: sumOf(legs, (leg) => leg.distanceM),
      rideS,
      legs,
    };
  }
}
