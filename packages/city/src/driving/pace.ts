import type { StreetArrays } from '../network/streets';
import { LOCAL_ONLY, RAMP, roadClasses } from '../road-map';
import { defaultSpeeds, type BandSpeeds } from '../speeds';

const RAMP_SHARE = 0.7;
const LOCAL_ONLY_PENALTY = 4;
const SECONDS_A_METRE_AT_1_KMH = 3.6;

/** How long roads take at one set of speeds. */
export class Pace {
  private readonly kmhByClass: number[];

  constructor(
    private readonly streets: StreetArrays,
    private readonly speeds: BandSpeeds,
  ) {
    this.kmhByClass = roadClasses.map((name) => speeds[name === 'footway' ? 'service' : name]);
  }

  edgeS(edge: number): number {
    const { lengthM, roadClass, flags, limitKmh } = this.streets;
    const kmh = this.kmhByClass[roadClass[edge]] * (flags[edge] & RAMP ? RAMP_SHARE : 1);
    return (lengthM[edge] * SECONDS_A_METRE_AT_1_KMH) / Math.min(kmh, limitKmh[edge] || kmh);
  }

  /** Unmapped streets are taken to be a mix of small and middling ones. */
  offRoadS(distanceM: number): number {
    const kmh = (this.speeds.residential + this.speeds.tertiary) / 2;
    return (distanceM * SECONDS_A_METRE_AT_1_KMH) / kmh;
  }
}

/**
 * What routes minimise: milliseconds at the default daytime speeds. Whole numbers add up alike in
 * any order, so the hierarchy and plain Dijkstra agree exactly. Packs depend on these figures:
 * raise the pack format version when they change.
 */
export class Costs {
  private readonly pace: Pace;

  constructor(private readonly streets: StreetArrays) {
    this.pace = new Pace(streets, defaultSpeeds.day);
  }

  edge(edge: number): number {
    const penalty = this.streets.flags[edge] & LOCAL_ONLY ? LOCAL_ONLY_PENALTY : 1;
    return Math.max(1, Math.round(this.pace.edgeS(edge) * penalty * 1000));
  }

  /** Capped, so that even two points on the far side of the globe add up within 32 bits. */
  offRoad(distanceM: number): number {
    return Math.min(2 ** 28, Math.round(this.pace.offRoadS(distanceM) * 1000));
  }
}
