import type { Names } from '../city';
import type { Point } from '../plane';

/** A place where a bus could stop. */
export interface Spot extends Point {
  /** The way that a bus faces there, as a unit vector. Zero where it may face either way. */
  dx: number;
  dy: number;
}

/** Spots go by numbers until they are chosen, since thousands of homes reach millions of them. */
export interface SpotWalk {
  spot: number;
  walkM: number;
}

/** Walking and stopping, which is where a street pack and the outline differ most. */
export interface Footing {
  walk(from: Point, targets: Point[], limitM: number): (number | null)[];
  /** With `fewer`, small streets give only about one spot a block, and those nearest to `from`. */
  spotsWithin(from: Point, limitM: number, fewer: boolean): SpotWalk[];
  /** Null if routing or walking to that point would end up on another road. */
  locate(spot: number): Spot | null;
  isOnMainRoad(spot: number): boolean;
  nameAt(point: Point): Names;
  across(point: Point): Point;
}
