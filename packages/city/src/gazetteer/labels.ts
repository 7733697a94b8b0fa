import type Flatbush from 'flatbush';
import type { Names, Place } from '../city';
import { REACH_M, type Atlas } from './atlas';
import { indexSegments } from './entries';
import { gapM, segmentGapM, toLatLng, type Spot } from './plane';
import type { Reading } from './readings';
import { ownerOf } from './section';

const ON_STREET_M = 80;
const AT_LANDMARK_M = 250;

/** Names for spots on the map. */
export class Labels {
  private readonly points: number[] = [];
  private readonly pointIndex: Flatbush | null;
  private streetIndex?: Flatbush | null;

  constructor(private readonly atlas: Atlas) {
    for (const entry of atlas.arrays.kind.keys())
      if (atlas.kind(entry) !== 'street') this.points.push(entry);
    this.pointIndex = indexSegments(
      this.points.map((entry) => atlas.centre(entry)).flatMap(({ x, y }) => [x, y, x, y]),
    );
  }

  /** The street or landmark at a spot, and its area. */
  describe(spot: Spot): Names {
    const landmark = this.nearestPoints(spot, true, 1, AT_LANDMARK_M).at(0);
    return this.join(this.findStreet(spot) ?? landmark, this.findArea(spot), spot);
  }

  toPlace({
    entry,
    spot,
    match,
    houseNumber,
  }: Pick<Reading, 'entry' | 'spot' | 'match' | 'houseNumber'>): Place {
    const isLocal = ['street', 'landmark'].includes(this.atlas.kind(entry));
    const { ar, en } = this.join(entry, isLocal ? this.findArea(spot) : undefined, spot);
    const number = houseNumber === undefined ? '' : `${houseNumber} `;
    return { ...toLatLng(spot), match, label: { ar: number + ar, en: number + en } };
  }

  private join(local: number | undefined, area: number | undefined, spot: Spot): Names {
    const names = [local, area]
      .filter((entry) => entry !== undefined)
      .map((entry) => this.atlas.names(entry));
    const { lat, lng } = toLatLng(spot);
    const position = `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
    return {
      ar: [...new Set(names.map(({ ar }) => ar))].join('، ') || position,
      en: [...new Set(names.flatMap(({ en }) => en.split(', ')))].join(', ') || position,
    };
  }

  private nearestPoints(
    { x, y }: Spot,
    landmarks: boolean,
    count: number,
    limitM: number,
  ): number[] {
    const isWanted = (i: number): boolean =>
      (this.atlas.kind(this.points[i]) === 'landmark') === landmarks;
    return (this.pointIndex?.neighbors(x, y, count, limitM, isWanted) ?? []).map(
      (i) => this.points[i],
    );
  }

  private findArea(spot: Spot): number | undefined {
    const near = this.nearestPoints(spot, false, 3, 2 * REACH_M.town);
    const reaches = (entry: number): number =>
      gapM(this.atlas.centre(entry), spot) / Math.sqrt(REACH_M[this.atlas.kind(entry)]);
    return near.sort((a, b) => reaches(a) - reaches(b)).at(0);
  }

  private findStreet(spot: Spot): number | undefined {
    const { segments, segmentStart, kind } = this.atlas.arrays;
    this.streetIndex ??= indexSegments(
      segments.subarray(0, 4 * segmentStart[kind.length - this.points.length]),
    );
    const nearest = (this.streetIndex?.neighbors(spot.x, spot.y, 12, ON_STREET_M) ?? [])
      .sort((a, b) => segmentGapM(segments, a, spot) - segmentGapM(segments, b, spot))
      .at(0);
    return nearest === undefined ? undefined : ownerOf(segmentStart, nearest);
  }
}
