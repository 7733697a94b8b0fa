import { BoxIndex, boxAround, type Box } from '../box-index';
import type { Names } from '../city';
import { lengthOf, type Point } from '../plane';
import { DRIVABLE, roadClasses } from '../road-map';

/**
 * An edge is a stretch of road between two junctions. Its two directions are courses:
 * `2 * edge` runs the way it was drawn and `2 * edge + 1` runs back, so `course ^ 1` reverses one.
 */
export type StreetArrays = {
  x: Float32Array;
  y: Float32Array;
  /** By edge: where its points start in `x` and `y`. */
  firstPoint: Uint32Array;
  lengthM: Float32Array;
  roadClass: Uint8Array;
  flags: Uint8Array;
  limitKmh: Uint8Array;
  /** By edge: an index into the names, or -1. */
  name: Int32Array;
  /** By course: the junction that it starts from. */
  start: Uint32Array;
  /** By junction: where the courses that leave it start in `exits`. */
  firstExit: Uint32Array;
  exits: Uint32Array;
  index: Uint8Array;
};

/** The point of an edge that is nearest to some other point. */
export interface Snap extends Point {
  edge: number;
  /** How far along the edge, from 0 to 1. */
  share: number;
  /** How far off the other point is: positive to the right of the edge as drawn. */
  asideM: number;
}

/** A point on an edge, with the unit vector of the edge as drawn. */
interface Pose extends Point {
  dx: number;
  dy: number;
}

/** A point this near to the middle of a road is on it. */
export const ROAD_HALF_WIDTH_M = 6;
const SMALLEST_MAIN_CLASS = roadClasses.indexOf('tertiary');

/** How far a point lies beyond the road that it was snapped to. */
export const offRoadM = ({ asideM }: Snap): number =>
  Math.abs(asideM) > ROAD_HALF_WIDTH_M ? Math.abs(asideM) : 0;

/** The shapes of the roads, and finding them by position. */
export class Streets {
  private readonly index: BoxIndex;

  constructor(
    readonly arrays: StreetArrays,
    private readonly readNames: () => Names[],
  ) {
    this.index = new BoxIndex(arrays.index);
  }

  nameOf(edge: number): Names | undefined {
    return this.readNames()[this.arrays.name[edge]];
  }

  isMain(edge: number): boolean {
    return this.arrays.roadClass[edge] <= SMALLEST_MAIN_CLASS;
  }

  /** On a two-way main road it matters which side a bus stops on. Small streets are just crossed. */
  hasSides(edge: number): boolean {
    return (this.arrays.flags[edge] & DRIVABLE) === DRIVABLE && this.isMain(edge);
  }

  edgesIn(box: Box, accept: (edge: number) => boolean): number[] {
    return this.index.search(box, accept);
  }

  /** Every edge within the radius that has one of the `wanted` flags, nearest first. */
  snapAll(point: Point, wanted: number, radiusM: number): Snap[] {
    const { flags } = this.arrays;
    return this.edgesIn(boxAround(point, radiusM), (edge) => (flags[edge] & wanted) !== 0)
      .map((edge) => this.snapTo(edge, point))
      .filter(({ asideM }) => Math.abs(asideM) <= radiusM)
      .sort((a, b) => Math.abs(a.asideM) - Math.abs(b.asideM) || a.edge - b.edge);
  }

  /** The nearest such edge that `accept` agrees to. */
  snap(
    point: Point,
    wanted: number,
    limitM: number,
    accept: (snap: Snap) => boolean = () => true,
  ): Snap | undefined {
    for (let radiusM = ROAD_HALF_WIDTH_M; ; radiusM *= radiusM < 200 ? 4 : 1.5) {
      const found = this.snapAll(point, wanted, Math.min(radiusM, limitM)).find(accept);
      if (found || radiusM >= limitM) return found;
    }
  }

  snapTo(edge: number, point: Point): Snap {
    const { x, y, firstPoint } = this.arrays;
    const snap = { edge, share: 0, asideM: Infinity, x: 0, y: 0 };
    let passedM = 0;
    for (let at = firstPoint[edge]; at < firstPoint[edge + 1] - 1; at++) {
      const dx = x[at + 1] - x[at];
      const dy = y[at + 1] - y[at];
      const px = point.x - x[at];
      const py = point.y - y[at];
      const stepM = lengthOf(dx, dy);
      const t = stepM > 0 ? Math.min(1, Math.max(0, (px * dx + py * dy) / (stepM * stepM))) : 0;
      const gapM = lengthOf(px - t * dx, py - t * dy);
      if (gapM < Math.abs(snap.asideM)) {
        snap.asideM = px * dy - py * dx >= 0 ? gapM : -gapM;
        snap.share = passedM + t * stepM;
        snap.x = x[at] + t * dx;
        snap.y = y[at] + t * dy;
      }
      passedM += stepM;
    }
    snap.share = passedM > 0 ? snap.share / passedM : 0;
    return snap;
  }

  poseAt(edge: number, share: number): Pose {
    const { x, y, firstPoint } = this.arrays;
    let leftM = share * this.drawnM(edge);
    let at = firstPoint[edge];
    for (; at < firstPoint[edge + 1] - 2 && leftM > this.stepM(at); at++) leftM -= this.stepM(at);
    const stepM = this.stepM(at) || 1;
    const dx = (x[at + 1] - x[at]) / stepM;
    const dy = (y[at + 1] - y[at]) / stepM;
    return { x: x[at] + dx * leftM, y: y[at] + dy * leftM, dx, dy };
  }

  /** The points of a course between two shares of its length, in driving order. */
  trace(course: number, from = 0, to = 1): Point[] {
    const { x, y, firstPoint } = this.arrays;
    const edge = course >> 1;
    const points: Point[] = [];
    if (from === 0 && to === 1) {
      for (let at = firstPoint[edge]; at < firstPoint[edge + 1]; at++) {
        points.push({ x: x[at], y: y[at] });
      }
    } else {
      const [low, high] = course & 1 ? [1 - to, 1 - from] : [from, to];
      const drawnM = this.drawnM(edge);
      points.push(this.poseAt(edge, low));
      for (let at = firstPoint[edge] + 1, passedM = 0; at < firstPoint[edge + 1] - 1; at++) {
        passedM += this.stepM(at - 1);
        if (passedM > low * drawnM && passedM < high * drawnM) points.push({ x: x[at], y: y[at] });
      }
      points.push(this.poseAt(edge, high));
    }
    return course & 1 ? points.reverse() : points;
  }

  private stepM(at: number): number {
    const { x, y } = this.arrays;
    return lengthOf(x[at + 1] - x[at], y[at + 1] - y[at]);
  }

  private drawnM(edge: number): number {
    const { firstPoint } = this.arrays;
    let totalM = 0;
    for (let at = firstPoint[edge]; at < firstPoint[edge + 1] - 1; at++) totalM += this.stepM(at);
    return totalM;
  }
}
