import { type LatLng, straightM } from '@fleet/contracts';

export interface Spot {
  alongM: number;
  /** From the road. */
  offM: number;
}

const metresPerDegree = 111_195;

/** Where a road passes a place twice, this many metres from the expected spot weigh as one off it. */
const alongPerOff = 10;

/** A route's path, measured. */
export class Road {
  readonly lengthM: number;
  private readonly alongM: Float64Array;

  constructor(private readonly path: LatLng[]) {
    this.alongM = new Float64Array(path.length);
    for (let index = 1; index < path.length; index++)
      this.alongM[index] = this.alongM[index - 1] + straightM(path[index - 1], path[index]);
    this.lengthM = this.alongM.at(-1) ?? 0;
  }

  /** The spot that suits a point best, from `fromM` to about `toM`. */
  locate(point: LatLng, fromM = 0, toM = Infinity, expectedM?: number): Spot {
    const { path, alongM } = this;
    const metresPerLng = metresPerDegree * Math.cos((point.lat * Math.PI) / 180);
    let [best, bestCost] = [{ alongM: fromM, offM: Infinity }, Infinity];
    for (let end = this.firstPast(fromM); end < path.length && alongM[end - 1] <= toM; end++) {
      const [a, b] = [path[end - 1], path[end]];
      const [x, y] = [(point.lng - a.lng) * metresPerLng, (point.lat - a.lat) * metresPerDegree];
      const [dx, dy] = [(b.lng - a.lng) * metresPerLng, (b.lat - a.lat) * metresPerDegree];
      const spanM = alongM[end] - alongM[end - 1];
      if (spanM === 0) continue;
      const earliest = Math.max(0, (fromM - alongM[end - 1]) / spanM);
      const share = Math.min(1, Math.max(earliest, (x * dx + y * dy) / (dx * dx + dy * dy)));
      const spot = {
        alongM: alongM[end - 1] + share * spanM,
        offM: Math.hypot(x - share * dx, y - share * dy),
      };
      const cost = spot.offM + Math.abs(spot.alongM - (expectedM ?? spot.alongM)) / alongPerOff;
      if (cost < bestCost) [best, bestCost] = [spot, cost];
    }
    return best;
  }

  /** The end of the segment that holds this distance. */
  private firstPast(distanceM: number): number {
    let [low, high] = [1, this.path.length - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.alongM[middle] < distanceM) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

export interface Waypoint extends LatLng {
  alongM: number;
  /** Planned, from the first stop. */
  offsetS: number;
}

/** A road with its stops placed on it. */
export interface Itinerary {
  road: Road;
  stops: Waypoint[];
}

/** The planned distances only guide this: on a city outline they are estimates, not the path's. */
export function placeStops(path: LatLng[], planned: Waypoint[]): Itinerary {
  const road = new Road(path);
  const scale = road.lengthM / (planned[planned.length - 1].alongM || 1);
  let reachedM = 0;
  const stops = planned.map((stop) => {
    const nearest = road.locate(stop, reachedM);
    const guided = road.locate(stop, reachedM, Infinity, stop.alongM * scale);
    reachedM = (guided.offM <= nearest.offM + 5 ? guided : nearest).alongM;
    return { ...stop, alongM: reachedM };
  });
  return { road, stops };
}
