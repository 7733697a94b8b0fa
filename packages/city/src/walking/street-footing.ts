import { LRUCache } from 'lru-cache';
import type { Names } from '../city';
import { offRoadM, ROAD_HALF_WIDTH_M, type Snap } from '../network/streets';
import type { Terrain } from '../network/terrain';
import { straightM, type Point } from '../plane';
import { BACKWARD, DRIVABLE, FAVOURED, STOPPABLE, WALKABLE } from '../road-map';
import type { Footing, Spot, SpotWalk } from './footing';
import { countSpots, edgeOfSpot, shareOfSpot, spotOn } from './road-spots';
import { nameKerb } from './stop-names';
import { WalkSearch } from './walk-search';

const KERB_ASIDE_M = 3;
const OTHER_CARRIAGEWAY_M = 100;
/** Headings whose dot product is below this are opposite, give or take 40 degrees. */
const OPPOSITE = -0.75;
/** The streets at this many of the first junctions reached all give spots, favoured or not. */
const NEAR_JUNCTIONS = 4;
/** Straight lines on the plane and lengths on the ground differ slightly. */
const PLANE_SLACK = 1.01;

/** Walks along real streets, to kerbs. */
export class StreetFooting implements Footing {
  private readonly search: WalkSearch;
  /** Planning asks for the same few thousand stops from every home. */
  private readonly targets = new LRUCache<string, { snap?: Snap }>({ max: 20_000 });

  constructor(
    private readonly terrain: Terrain,
    private readonly describe: (point: Point) => Names,
  ) {
    this.search = new WalkSearch(terrain.streets.arrays);
  }

  walk(from: Point, targets: Point[], limitM: number): (number | null)[] {
    const start = this.snapOnFoot(from, limitM);
    if (start) this.search.run(start, limitM);
    return targets.map((target) => {
      const gapM = straightM(from, target);
      if (gapM === 0) return 0;
      if (!start || gapM > limitM * PLANE_SLACK + 2 * ROAD_HALF_WIDTH_M) return null;
      const end = this.snapTarget(target, limitM);
      const walkM = end ? this.search.metresTo(end.edge, end.share) + offRoadM(end) : Infinity;
      return walkM <= limitM ? walkM : null;
    });
  }

  spotsWithin(from: Point, limitM: number, fewer: boolean): SpotWalk[] {
    const start = this.snapOnFoot(from, limitM);
    if (!start) return [];
    const { search } = this;
    const { flags, firstExit, exits, start: startOf } = this.terrain.streets.arrays;
    search.run(start, limitM);
    const found: SpotWalk[] = [];
    const near = new Set([start.edge]);
    for (const junction of search.reached.slice(0, NEAR_JUNCTIONS)) {
      for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++)
        near.add(exits[at] >> 1);
    }
    for (const edge of near) this.addSpots(edge, limitM, found);
    const wanted = fewer ? FAVOURED : STOPPABLE;
    for (const junction of search.reached) {
      for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++) {
        const course = exits[at];
        if (!(flags[course >> 1] & wanted) || near.has(course >> 1)) continue;
        // An edge reached from both ends is listed from the first only.
        if (course & 1 && search.hasReached(startOf[course ^ 1])) continue;
        this.addSpots(course >> 1, limitM, found);
      }
    }
    // A home deep in a gated compound may reach the public streets, but no favoured one.
    return found.length === 0 && fewer ? this.spotsWithin(from, limitM, false) : found;
  }

  locate(spot: number): Spot | null {
    const { arrays } = this.terrain.streets;
    return this.kerbAt(edgeOfSpot(spot), shareOfSpot(spot, arrays), spot % 2 === 1);
  }

  isOnMainRoad(spot: number): boolean {
    return this.terrain.streets.isMain(edgeOfSpot(spot));
  }

  nameAt(point: Point): Names {
    return nameKerb(this.terrain, point) ?? this.describe(point);
  }

  across(point: Point): Point {
    const { streets } = this.terrain;
    const { flags, roadClass, name, lengthM } = streets.arrays;
    const here = streets.snap(point, STOPPABLE, ROAD_HALF_WIDTH_M);
    if (!here) return point;
    if (streets.hasSides(here.edge)) {
      return this.kerbAt(here.edge, here.share, here.asideM > 0) ?? point;
    }
    const isOneWay = (edge: number): boolean => (flags[edge] & DRIVABLE) !== DRIVABLE;
    const own = isOneWay(here.edge) && this.kerbAt(here.edge, here.share, false);
    if (!own) return point;
    for (const { edge, share } of streets.snapAll(point, STOPPABLE, OTHER_CARRIAGEWAY_M)) {
      const isSameRoad =
        roadClass[edge] === roadClass[here.edge] ||
        (name[edge] >= 0 && name[edge] === name[here.edge]);
      if (!isSameRoad || !isOneWay(edge)) continue;
      const clear = ROAD_HALF_WIDTH_M / lengthM[edge];
      const twin = this.kerbAt(edge, Math.min(1 - clear, Math.max(clear, share)), false);
      if (!twin || twin.dx * own.dx + twin.dy * own.dy > OPPOSITE) continue;
      // Traffic keeps right, so the other carriageway lies to the left.
      if (own.dx * (twin.y - own.y) > own.dy * (twin.x - own.x)) return twin;
    }
    return point;
  }

  private addSpots(edge: number, limitM: number, found: SpotWalk[]): void {
    const { streets } = this.terrain;
    if (!(streets.arrays.flags[edge] & STOPPABLE)) return;
    const count = countSpots(streets.arrays.lengthM[edge]);
    for (let place = 0; place < count; place++) {
      const walkM = this.search.metresTo(edge, (place + 0.5) / count);
      if (walkM > limitM) continue;
      found.push({ spot: spotOn(edge, place, 0), walkM });
      if (streets.hasSides(edge)) found.push({ spot: spotOn(edge, place, 1), walkM });
    }
  }

  /** The kerb on the right of a bus driving the edge: as drawn, unless it is one-way or `back`. */
  private kerbAt(edge: number, share: number, back: boolean): Spot | null {
    const { streets } = this.terrain;
    const directions = streets.arrays.flags[edge] & DRIVABLE;
    const pose = streets.poseAt(edge, share);
    const sign = back || directions === BACKWARD ? -1 : 1;
    const [dx, dy] = [sign * pose.dx, sign * pose.dy];
    const point = { x: pose.x + dy * KERB_ASIDE_M, y: pose.y - dx * KERB_ASIDE_M };
    // Driving and walking each snap the point again, and both must come back to this very place.
    const [nearest, next] = streets.snapAll(point, DRIVABLE | WALKABLE, KERB_ASIDE_M + 0.5);
    const slipM = Math.abs((nearest?.share ?? 0) - share) * streets.arrays.lengthM[edge];
    if (nearest?.edge !== edge || next || slipM > 0.25) return null;
    const isFacing = directions !== DRIVABLE || streets.hasSides(edge);
    return { ...point, dx: isFacing ? dx : 0, dy: isFacing ? dy : 0 };
  }

  private snapOnFoot(point: Point, limitM: number): Snap | undefined {
    const { streets, water } = this.terrain;
    const isDry = (snap: Snap): boolean => offRoadM(snap) === 0 || !water.separates(point, snap);
    return streets.snap(point, WALKABLE, Math.max(limitM, ROAD_HALF_WIDTH_M), isDry);
  }

  private snapTarget(point: Point, limitM: number): Snap | undefined {
    const key = `${Math.round(point.x * 100)} ${Math.round(point.y * 100)} ${limitM}`;
    const known = this.targets.get(key) ?? { snap: this.snapOnFoot(point, limitM) };
    this.targets.set(key, known);
    return known.snap;
  }
}
