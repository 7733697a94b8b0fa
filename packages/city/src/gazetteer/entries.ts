import Flatbush from 'flatbush';
import type { MapName, NameData, NamedStreet } from '../map-data';
import { allNames, bareSpelling, splitType } from './name-forms';
import { gapM, toSpot, toSpots, type Spot } from './plane';
import type { Kind } from './section';

export interface Entry {
  kind: Kind;
  name: MapName;
  centre: Spot;
  segments: number[];
}

/** Ways of one name are one street while no gap between them is wider than this. */
const STREET_GAP_M = 200;
const MAX_SEGMENT_M = 150;

function toSegments(line: Spot[], maxM: number): number[] {
  const segments: number[] = [];
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const count = Math.max(1, Math.ceil(gapM(from, to) / maxM));
    const [east, north] = [(to.x - from.x) / count, (to.y - from.y) / count];
    for (let k = 0; k < count; k++)
      segments.push(
        from.x + k * east,
        from.y + k * north,
        from.x + (k + 1) * east,
        from.y + (k + 1) * north,
      );
  }
  return segments;
}

const startsOf = (segments: number[]): Spot[] =>
  Array.from({ length: segments.length / 4 }, (_, i) => ({
    x: segments[4 * i],
    y: segments[4 * i + 1],
  }));

const meanOf = (spots: Spot[]): Spot => ({
  x: spots.reduce((sum, { x }) => sum + x, 0) / spots.length,
  y: spots.reduce((sum, { y }) => sum + y, 0) / spots.length,
});

export function indexSegments(segments: ArrayLike<number>): Flatbush | null {
  if (segments.length === 0) return null;
  const index = new Flatbush(segments.length / 4, 16, Float32Array);
  for (let at = 0; at < segments.length; at += 4) {
    const [x1, y1, x2, y2] = [segments[at], segments[at + 1], segments[at + 2], segments[at + 3]];
    index.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
  }
  index.finish();
  return index;
}

export function streetKey(name: string): string {
  const { type, words } = splitType(name);
  return `${type || 'شارع'} ${bareSpelling(words)}`;
}

function joinWays(ways: NamedStreet[]): Entry[] {
  const pieces = ways.map(({ line }) => toSegments(toSpots(line), MAX_SEGMENT_M));
  const wayOf = pieces.flatMap((piece, way) => Array<number>(piece.length / 4).fill(way));
  const index = indexSegments(pieces.flat());
  const seen = new Set<number>();
  return ways.flatMap((_, first): Entry[] => {
    if (seen.has(first) || pieces[first].length === 0) return [];
    const group = [first];
    seen.add(first);
    for (const way of group)
      for (const { x, y } of startsOf(pieces[way]))
        for (const hit of index?.neighbors(x, y, Infinity, STREET_GAP_M) ?? [])
          if (!seen.has(wayOf[hit])) {
            seen.add(wayOf[hit]);
            group.push(wayOf[hit]);
          }
    const names = group.map((way) => ways[way].name);
    const segments = group.flatMap((way) => pieces[way]);
    const spots = startsOf(segments);
    const mean = meanOf(spots);
    const centre = spots.reduce((best, spot) =>
      gapM(spot, mean) < gapM(best, mean) ? spot : best,
    );
    const aliases = [...new Set(names.flatMap(allNames))];
    const name = { ar: names[0].ar, en: names.find(({ en }) => en)?.en, aliases };
    return [{ kind: 'street', name, centre, segments }];
  });
}

/** Streets come first, so that a street's segments are a prefix of all segments. */
export function listEntries({ streets, boundaries, places }: NameData): Entry[] {
  const byName = new Map<string, NamedStreet[]>();
  for (const way of streets) {
    const key = streetKey(allNames(way.name)[0]);
    if (!byName.get(key)?.push(way)) byName.set(key, [way]);
  }
  const areas = boundaries.map(({ name, rings }): Entry => {
    const segments = rings.flatMap((ring) => {
      const spots = toSpots(ring);
      return toSegments([...spots, ...spots.slice(0, 1)], Infinity);
    });
    return { kind: 'boundary', name, segments, centre: meanOf(startsOf(segments)) };
  });
  return [
    ...[...byName.values()].flatMap(joinWays),
    ...areas.filter(({ segments }) => segments.length > 0),
    ...places.map(({ kind, name, lat, lng }) => ({
      kind,
      name,
      centre: toSpot(lng, lat),
      segments: [],
    })),
  ];
}
