import type { Kerb, LatLng, StopOptions } from '../city';
import type { Plane, Point } from '../plane';
import { chooseStops } from './choose-stops';
import type { Footing, SpotWalk } from './footing';

export const MAX_WALK_M = 5000;
const DEFAULT_MAX_STOPS = 1000;
/** A kerb's position is rounded, so it keeps this far inside the limit to pass a later `walk`. */
const ROUNDING_M = 0.5;

function checkLimit(limitM: number): void {
  if (!(limitM >= 0 && limitM <= MAX_WALK_M)) {
    throw new RangeError(`A walk limit must be from 0 to ${MAX_WALK_M} m.`);
  }
}

/** The walking half of a city, in positions and whole metres. */
export class Walker {
  constructor(
    private readonly plane: Plane,
    private readonly footing: Footing,
  ) {}

  walk(from: LatLng, targets: LatLng[], limitM: number): (number | null)[] {
    checkLimit(limitM);
    const points = targets.map((target) => this.plane.project(target));
    return this.footing
      .walk(this.plane.project(from), points, limitM)
      .map((walkM) => walkM && Math.min(limitM, Math.round(walkM)));
  }

  stopOptions(homes: LatLng[], maxWalkM: number, maxStops = DEFAULT_MAX_STOPS): StopOptions {
    checkLimit(maxWalkM);
    const reachOf = (home: number): SpotWalk[] => this.reach(homes[home], maxWalkM, true);
    const { spots, byHome } = chooseStops(this.footing, homes.length, reachOf, {
      maxWalkM,
      maxStops,
    });
    for (const option of byHome.flat()) option.walkM = Math.round(option.walkM);
    return { stops: spots.map((spot) => this.toKerb(spot)), byHome };
  }

  kerbsNear(point: LatLng, limitM: number): (Kerb & { walkM: number })[] {
    checkLimit(limitM);
    return this.reach(point, limitM, false)
      .sort((a, b) => a.walkM - b.walkM)
      .flatMap(({ spot, walkM }) => {
        const located = this.footing.locate(spot);
        return located ? [{ ...this.toKerb(located), walkM: Math.round(walkM) }] : [];
      });
  }

  across(kerb: LatLng): Kerb {
    return this.toKerb(this.footing.across(this.plane.project(kerb)));
  }

  private reach(from: LatLng, limitM: number, fewer: boolean): SpotWalk[] {
    return this.footing.spotsWithin(this.plane.project(from), limitM - ROUNDING_M, fewer);
  }

  private toKerb(point: Point): Kerb {
    return { ...this.plane.unproject(point.x, point.y), name: this.footing.nameAt(point) };
  }
}
