import type { Names } from '../city';
import { DETOUR, type Terrain } from '../network/terrain';
import { straightM, type Point } from '../plane';
import { STOPPABLE } from '../road-map';
import type { Footing, Spot, SpotWalk } from './footing';
import { countSpots, edgeOfSpot, shareOfSpot, spotOn } from './road-spots';

const GRID_M = 100;
/** Cells each way from the centre. Points further out than this, 400 km, get no stops. */
const GRID_REACH = 4096;

/** Grid spots have negative numbers, which leaves the others to the main roads. */
const gridSpot = (column: number, row: number): number =>
  ~((column + GRID_REACH) * 2 * GRID_REACH + row + GRID_REACH);

/** Walks in straight lines, to the main roads or to a grid that stands in for the small streets. */
export class OutlineFooting implements Footing {
  constructor(
    private readonly terrain: Terrain,
    readonly nameAt: (point: Point) => Names,
  ) {}

  walk(from: Point, targets: Point[], limitM: number): (number | null)[] {
    return targets.map((target) => {
      const walkM = straightM(from, target) * DETOUR;
      return walkM <= limitM && !this.terrain.water.separates(from, target) ? walkM : null;
    });
  }

  spotsWithin(from: Point, limitM: number, fewer: boolean): SpotWalk[] {
    const radiusM = limitM / DETOUR;
    const spots = [...this.roadSpots(from, radiusM), ...this.gridSpots(from, radiusM, fewer)];
    const walks = this.walk(
      from,
      spots.map((spot) => this.locate(spot)),
      limitM,
    );
    return spots.flatMap((spot, at) => (walks[at] === null ? [] : [{ spot, walkM: walks[at] }]));
  }

  locate(spot: number): Spot {
    const { streets } = this.terrain;
    if (spot < 0) {
      const x = (Math.floor(~spot / (2 * GRID_REACH)) - GRID_REACH) * GRID_M;
      return { x, y: ((~spot % (2 * GRID_REACH)) - GRID_REACH) * GRID_M, dx: 0, dy: 0 };
    }
    const { x, y } = streets.poseAt(edgeOfSpot(spot), shareOfSpot(spot, streets.arrays));
    return { x, y, dx: 0, dy: 0 };
  }

  isOnMainRoad(spot: number): boolean {
    return spot >= 0;
  }

  across(point: Point): Point {
    return point;
  }

  private roadSpots(from: Point, radiusM: number): number[] {
    const { streets } = this.terrain;
    return streets.snapAll(from, STOPPABLE, radiusM).flatMap(({ edge, share }) => {
      const lengthM = streets.arrays.lengthM[edge];
      const count = countSpots(lengthM);
      const first = Math.max(0, Math.floor((share - radiusM / lengthM) * count));
      const end = Math.min(count, Math.ceil((share + radiusM / lengthM) * count));
      return Array.from({ length: end - first }, (_, at) => spotOn(edge, first + at, 0));
    });
  }

  private gridSpots(from: Point, radiusM: number, fewer: boolean): number[] {
    const [ownColumn, ownRow] = [Math.round(from.x / GRID_M), Math.round(from.y / GRID_M)];
    const reach = Math.ceil(radiusM / GRID_M);
    if (Math.max(Math.abs(ownColumn), Math.abs(ownRow)) + reach >= GRID_REACH) return [];
    const spots: number[] = [];
    for (let column = ownColumn - reach; column <= ownColumn + reach; column++) {
      for (let row = ownRow - reach; row <= ownRow + reach; row++) {
        const isOwn = column === ownColumn && row === ownRow;
        if (!fewer || isOwn || ((column | row) & 1) === 0) spots.push(gridSpot(column, row));
      }
    }
    return spots;
  }
}
