import type { Names } from '../city';
import { gapM, type Spot } from './plane';
import { KINDS, type GazetteerArrays, type GazetteerText, type Kind } from './section';
import { SegmentRuns } from './segment-runs';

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
  /** By skeleton: where its forms start. */
  readonly firstForm = new Map<string, number>();
  private readonly extents: Float32Array;
  private readonly lines = new Map<number, SegmentRuns>();

  constructor(
    readonly arrays: GazetteerArrays,
    readonly text: GazetteerText,
  ) {
    this.extents = new Float32Array(arrays.kind.length);
    text.skeletons.forEach((key, form) => {
      if (key !== text.skeletons[form - 1]) this.firstForm.set(key, form);
    });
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

  /** Every house of that number or, if there is none, the nearest number on its side of the street. */
  housesLike(entry: number, wanted: number): { number: number; spot: Spot; doubtM: number }[] {
    const { houseStart, houseNumber, houseSpot, houseDoubtM } = this.arrays;
    let nearest: number[] = [];
    let least = Infinity;
    for (let i = houseStart[entry]; i < houseStart[entry + 1]; i++) {
      const difference = Math.abs(houseNumber[i] - wanted);
      const apart = difference + (difference % 2) * 4;
      if (apart < least) nearest = [i];
      else if (apart === 0) nearest.push(i);
      least = Math.min(least, apart);
    }
    return nearest.map((i) => ({
      number: houseNumber[i],
      spot: { x: houseSpot[2 * i], y: houseSpot[2 * i + 1] },
      doubtM: houseDoubtM[i],
    }));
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

  /** Exact within four reaches of the entry, and a lower bound beyond. */
  distanceM(entry: number, spot: Spot): number {
    const centreM = gapM(this.centre(entry), spot);
    const atLeastM = centreM - this.extentM(entry);
    const limitM = 4 * REACH_M[this.kind(entry)];
    if (atLeastM > limitM || atLeastM === centreM) return atLeastM;
    const line = this.line(entry);
    if (atLeastM <= 0 && this.kind(entry) === 'boundary' && line.contains(spot)) return 0;
    return line.gapM(spot, Math.min(centreM, limitM));
  }

  private line(entry: number): SegmentRuns {
    const { segmentStart, segments } = this.arrays;
    let line = this.lines.get(entry);
    if (!line) {
      line = new SegmentRuns(
        segments.subarray(4 * segmentStart[entry], 4 * segmentStart[entry + 1]),
      );
      this.lines.set(entry, line);
    }
    return line;
  }
}
