import type { LatLng, Route, TimeBand, TravelTable } from '../city';
import type { Terrain } from '../network/terrain';
import { straightM, type Point } from '../plane';
import type { Speeds } from '../speeds';
import { findAnchor, type Anchor } from './anchors';
import type { DrivingArrays } from './build-driving';
import { Legs, type Leg } from './legs';
import { manyToMany } from './many-to-many';
import { Pace } from './pace';
import { UNREACHED, UpwardSearch } from './upward-search';

/** A table of this size takes 800 MB. */
export const MAX_TABLE_POINTS = 10_000;
const SAME_POINT_M = 0.1;

export class Router {
  private readonly forward: UpwardSearch;
  private readonly backward: UpwardSearch;
  private readonly arcSums = new Map<TimeBand | 'distance', Float32Array>();

  constructor(
    private readonly terrain: Terrain,
    private readonly driving: DrivingArrays,
    private readonly speeds: Speeds,
  ) {
    this.forward = new UpwardSearch(driving, 'forward');
    this.backward = new UpwardSearch(driving, 'backward');
  }

  route(fromPosition: LatLng, toPosition: LatLng, band: TimeBand): Route {
    const { streets } = this.terrain;
    const [from, to] = [this.anchor(fromPosition), this.anchor(toPosition)];
    const pace = new Pace(streets.arrays, this.speeds[band]);
    const legs = new Legs(this.terrain, this.driving, pace);
    const [leaving, arriving] = [legs.leaving(from), legs.arriving(to)];
    this.forward.run(leaving);
    this.backward.run(arriving);
    const { peak, cost } = this.findPeak();

    const direct = legs.direct(from, to, cost);
    if (direct) {
      const [start, end] = direct.along ?? [];
      const along = start && end ? streets.trace(start.course, start.share, end.share) : [];
      return this.toRoute(direct, [[from], along, [to]]);
    }
    const [up, down] = [descend(this.forward, peak), descend(this.backward, peak)];
    const [first, last] = [leaving[up.seed], arriving[down.seed]];
    let distanceM = first.distanceM + last.distanceM;
    let durationS = first.durationS + last.durationS;
    const pieces = [[from], streets.trace(first.access.course, first.access.share, 1)];
    for (const course of this.unpack([...up.arcs.reverse(), ...down.arcs])) {
      distanceM += streets.arrays.lengthM[course >> 1];
      durationS += pace.edgeS(course >> 1);
      pieces.push(streets.trace(course));
    }
    pieces.push(streets.trace(last.access.course, 0, last.access.share), [to]);
    return this.toRoute({ distanceM, durationS }, pieces);
  }

  table(points: LatLng[], band: TimeBand): TravelTable {
    if (points.length > MAX_TABLE_POINTS) {
      throw new RangeError(`A table holds at most ${MAX_TABLE_POINTS} points.`);
    }
    const { arrays } = this.terrain.streets;
    const pace = new Pace(arrays, this.speeds[band]);
    return manyToMany(
      points.map((point) => this.anchor(point)),
      { forward: this.forward, backward: this.backward },
      new Legs(this.terrain, this.driving, pace),
      {
        distanceM: this.sumOverArcs('distance', (edge) => arrays.lengthM[edge]),
        durationS: this.sumOverArcs(band, (edge) => pace.edgeS(edge)),
      },
    );
  }

  private anchor(position: LatLng): Anchor {
    return findAnchor(this.terrain, this.terrain.plane.project(position));
  }

  private findPeak(): { peak: number; cost: number } {
    const { forward, backward } = this;
    let best = { peak: -1, cost: UNREACHED };
    for (let at = 0; at < forward.peaks.length; at++) {
      const peak = forward.peaks.values[at];
      const cost = forward.cost[peak] + backward.cost[peak];
      if (cost < best.cost) best = { peak, cost };
    }
    return best;
  }

  private unpack(arcs: number[]): number[] {
    const { firstHalf, secondHalf } = this.driving;
    const courses: number[] = [];
    const stack = arcs.toReversed();
    for (let arc = stack.pop(); arc !== undefined; arc = stack.pop()) {
      if (secondHalf[arc] < 0) courses.push(firstHalf[arc]);
      else stack.push(secondHalf[arc], firstHalf[arc]);
    }
    return courses;
  }

  /** One hierarchy serves every band, since a shortcut's total is just that of its two halves. */
  private sumOverArcs(key: TimeBand | 'distance', ofEdge: (edge: number) => number): Float32Array {
    const known = this.arcSums.get(key);
    if (known) return known;
    const { firstHalf, secondHalf } = this.driving;
    const sums = new Float32Array(firstHalf.length);
    for (let arc = 0; arc < sums.length; arc++) {
      const first = firstHalf[arc];
      sums[arc] = secondHalf[arc] < 0 ? ofEdge(first >> 1) : sums[first] + sums[secondHalf[arc]];
    }
    this.arcSums.set(key, sums);
    return sums;
  }

  private toRoute({ distanceM, durationS }: Omit<Leg, 'cost'>, pieces: Point[][]): Route {
    const path: LatLng[] = [];
    let previous: Point | undefined;
    for (const piece of pieces) {
      for (const point of piece) {
        if (previous && straightM(previous, point) < SAME_POINT_M) continue;
        path.push(this.terrain.plane.unproject(point.x, point.y));
        previous = point;
      }
    }
    // Whatever draws a line needs two points.
    if (path.length === 1) path.push({ ...path[0] });
    return { distanceM, durationS, path };
  }
}

/** The arcs from a peak down to the seed that the search reached it from. */
function descend(search: UpwardSearch, peak: number): { arcs: number[]; seed: number } {
  const arcs: number[] = [];
  let node = peak;
  for (; search.arc[node] >= 0; node = search.parent[node]) arcs.push(search.arc[node]);
  return { arcs, seed: ~search.arc[node] };
}
