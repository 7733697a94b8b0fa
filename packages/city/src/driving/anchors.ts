import { isOpen } from './banned-turns';
import { offRoadM, ROAD_HALF_WIDTH_M, type Snap } from '../network/streets';
import { DETOUR, type Terrain } from '../network/terrain';
import type { Point } from '../plane';
import { DRIVABLE } from '../road-map';

/** One way of getting between a point and the roads. */
export interface Access {
  course: number;
  /** How far along the course, from 0 to 1. */
  share: number;
  offRoadM: number;
}

/** A point, with its ways on to the roads. There is always at least one. */
export interface Anchor extends Point {
  accesses: Access[];
}

/** How much further than the nearest road another is still worth joining. */
const OTHER_ROADS_M = 2000;
const OUTLINE_ROADS = 8;
/** A point nearer than this to the middle of the road is on neither side. */
const MIDDLE_M = 1;

function findSnaps({ streets, water, isOutline }: Terrain, point: Point): Snap[] {
  const isDry = (snap: Snap): boolean => offRoadM(snap) === 0 || !water.separates(point, snap);
  // Compiling refuses a map with nothing to drive on, so there is a nearest road.
  const nearest = streets.snap(point, DRIVABLE, Infinity) as Snap;
  if (!isOutline && isDry(nearest)) return [nearest];
  const radiusM = Math.abs(nearest.asideM) + OTHER_ROADS_M;
  const snaps = isOutline
    ? streets.snapAll(point, DRIVABLE, radiusM).filter(isDry).slice(0, OUTLINE_ROADS)
    : [];
  if (snaps.length > 0) return snaps;
  return [streets.snap(point, DRIVABLE, (isOutline ? 5 : 1) * radiusM, isDry) ?? nearest];
}

export function findAnchor(terrain: Terrain, point: Point): Anchor {
  const { streets, isOutline } = terrain;
  const accesses = findSnaps(terrain, point).flatMap((snap) => {
    const { edge, share, asideM } = snap;
    const isAtKerb = Math.abs(asideM) > MIDDLE_M && Math.abs(asideM) <= ROAD_HALF_WIDTH_M;
    // Traffic keeps right, so a kerb is served by the course that has it on its right.
    const courses =
      isAtKerb && !isOutline && streets.hasSides(edge)
        ? [2 * edge + (asideM > 0 ? 0 : 1)]
        : [2 * edge, 2 * edge + 1].filter((course) => isOpen(streets.arrays, course));
    return courses.map((course) => ({
      course,
      share: course & 1 ? 1 - share : share,
      offRoadM: offRoadM(snap) * DETOUR,
    }));
  });
  return { x: point.x, y: point.y, accesses };
}
