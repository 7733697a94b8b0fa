import type { LatLng } from '@fleet/contracts';

const metresPerDegree = 111_195;

/** Where a road passes a point twice, the later pass has to be this much nearer for each metre skipped. */
const skipPenalty = 0.02;

export interface Placement {
  alongM: number;
  /** From the road. */
  offM: number;
}

/** A trip's road on a flat plane, with its stops placed along it. */
export class RouteShape {
  readonly stopsAlongM: number[] = [];
  private readonly x: Float64Array;
  private readonly y: Float64Array;
  private readonly alongM: Float64Array;
  private readonly lngScale: number;

  constructor(
    path: LatLng[],
    readonly stops: LatLng[],
  ) {
    this.lngScale = metresPerDegree * Math.cos((path[0].lat * Math.PI) / 180);
    this.x = Float64Array.from(path, ({ lng }) => lng * this.lngScale);
    this.y = Float64Array.from(path, ({ lat }) => lat * metresPerDegree);
    this.alongM = new Float64Array(path.length);
    for (let at = 1; at < path.length; at++) {
      this.alongM[at] =
        this.alongM[at - 1] + Math.hypot(this.x[at] - this.x[at - 1], this.y[at] - this.y[at - 1]);
    }
    for (const stop of stops)
      this.stopsAlongM.push(this.place(stop, this.stopsAlongM.at(-1) ?? 0, Infinity, 0.001).alongM);
  }

  /** The nearest point of the road from `fromM` to `toM` along it, favouring the earlier. */
  place({ lat, lng }: LatLng, fromM: number, toM: number, penalty = skipPenalty): Placement {
    const { x, y, alongM } = this;
    const [px, py] = [lng * this.lngScale, lat * metresPerDegree];
    let [best, bestScore] = [{ alongM: fromM, offM: Infinity }, Infinity];
    for (let end = 1; end < x.length && alongM[end - 1] <= toM; end++) {
      if (alongM[end] < fromM) continue;
      const [start, lengthM] = [end - 1, alongM[end] - alongM[end - 1] || 1];
      const [dx, dy] = [x[end] - x[start], y[end] - y[start]];
      const ahead = ((px - x[start]) * dx + (py - y[start]) * dy) / lengthM;
      const intoM = Math.min(lengthM, Math.max(0, fromM - alongM[start], ahead));
      const offM = Math.hypot(
        x[start] + (dx * intoM) / lengthM - px,
        y[start] + (dy * intoM) / lengthM - py,
      );
      const score = offM + Math.min(60, (alongM[start] + intoM - fromM) * penalty);
      if (score < bestScore) [best, bestScore] = [{ alongM: alongM[start] + intoM, offM }, score];
    }
    return best;
  }
}
