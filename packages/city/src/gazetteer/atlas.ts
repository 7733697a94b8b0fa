import type { Names } from '../city';
import { crossesRay, gapM, segmentGapM, type Spot } from './plane';
import { KINDS, type GazetteerArrays, type GazetteerText, type Kind } from './section';

/** How far from its point or line a name still applies. */
export const REACH_M: Record<Kind, number> = {
  town: 6000,
  boundary: 500,
  district: 3000,
  neighbourhood: 1500,
  street: 400,
  landmark: 600,
};

/** Reads a section's columns as entries. */
export class Atlas {
  private readonly extents: Float32Array;

  constructor(
    readonly arrays: GazetteerArrays,
    readonly text: GazetteerText,
  ) {
    this.extents = new Float32Array(arrays.kind.length);
  }

  kind(entry: number): Kind {
    return KINDS[this.arrays.kind[entry]];
  }

  names(entry: number): Names {
    return { ar: this.text.ar[entry], en: this.text.en[entry] || this.text.ar[entry] };
  }

  centre(entry: number): Spot {
    return { x: this.arrays.centre[2 * entry], y: this.arrays.centre[2 * entry + 1] };
  }

  /** At most about `count` spots spread along a street, its centre first. */
  spotsAlong(entry: number, count: number): Spot[] {
    const { segmentStart, segments } = this.arrays;
    const step = Math.ceil((segmentStart[entry + 1] - segmentStart[entry]) / count);
    const spots = [this.centre(entry)];
    for (let i = segmentStart[entry]; i < segmentStart[entry + 1]; i += step)
      spots.push({ x: segments[4 * i], y: segments[4 * i + 1] });
    return spots;
  }

  houses(entry: number): { number: number; spot: Spot; doubtM: number }[] {
    const { houseStart, houseNumber, houseSpot, houseDoubtM } = this.arrays;
    const houses = [];
    for (let i = houseStart[entry]; i < houseStart[entry + 1]; i++) {
      const spot = { x: houseSpot[2 * i], y: houseSpot[2 * i + 1] };
      houses.push({ number: houseNumber[i], spot, doubtM: houseDoubtM[i] });
    }
    return houses;
  }

  /** How far an entry's line reaches from its centre. */
  extentM(entry: number): number {
    if (this.extents[entry] > 0) return this.extents[entry];
    const { segmentStart, segments } = this.arrays;
    const centre = this.centre(entry);
    let extentM = 0;
    for (let at = 4 * segmentStart[entry]; at < 4 * segmentStart[entry + 1]; at += 2)
      extentM = Math.max(extentM, gapM(centre, { x: segments[at], y: segments[at + 1] }));
    this.extents[entry] = extentM;
    return this.extents[entry];
  }

  private contains(boundary: number, spot: Spot): boolean {
    const { segmentStart, segments } = this.arrays;
    let inside = false;
    for (let i = segmentStart[boundary]; i < segmentStart[boundary + 1]; i++)
      if (crossesRay(segments, i, spot)) inside = !inside;
    return inside;
  }

  /** Exact within four reaches of the entry, and a lower bound beyond. */
  distanceM(entry: number, spot: Spot): number {
    const atLeastM = gapM(this.centre(entry), spot) - this.extentM(entry);
    if (atLeastM > 4 * REACH_M[this.kind(entry)]) return atLeastM;
    if (atLeastM <= 0 && this.kind(entry) === 'boundary' && this.contains(entry, spot)) return 0;
    const { segmentStart, segments } = this.arrays;
    let least = gapM(this.centre(entry), spot);
    for (let i = segmentStart[entry]; i < segmentStart[entry + 1]; i++)
      least = Math.min(least, segmentGapM(segments, i, spot));
    return least;
  }
}
