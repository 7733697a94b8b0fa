import type { NamedPlace, Outline, RoadClass } from '../map-data';

/** `[lng, lat]` */
export type Point = [number, number];
export type DrawnRoad = Omit<Outline['roads'][number], 'line'> & { points: Point[] };

export const METRES_PER_DEGREE = 111_320;

/** Reads `lat,lng lat,lng …`, the order in which maps show a position. */
function readPoints(text: string): Point[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [lat, lng] = pair.split(',').map(Number);
      return [lng, lat];
    });
}

function readRows<Key extends string, Row>(
  tables: Partial<Record<Key, string>>,
  read: (key: Key, cells: string[]) => Row,
): Row[] {
  return (Object.entries(tables) as [Key, string][]).flatMap(([key, table]) =>
    table
      .split('\n')
      .filter(Boolean)
      .map((row) => read(key, row.split(' | '))),
  );
}

/** Rows are `Arabic | English | lat,lng | nickname; nickname`. */
export function placeTable(tables: Record<NamedPlace['kind'], string>): NamedPlace[] {
  return readRows(tables, (kind, [ar, en, position, aliases]) => {
    const [[lng, lat]] = readPoints(position);
    return { kind, lat, lng, name: { ar, en, aliases: aliases?.split('; ') } };
  });
}

/** Rows are `Arabic; nickname | English; nickname | lat,lng lat,lng …`. */
export function roadTable(tables: Partial<Record<RoadClass, string>>): DrawnRoad[] {
  return readRows(tables, (roadClass, [arabic, english, line]) => {
    const [ar, ...arabicAliases] = arabic.split('; ');
    const [en, ...englishAliases] = english.split('; ');
    const aliases = [...arabicAliases, ...englishAliases];
    return { roadClass, name: { ar, en, aliases }, points: readPoints(line) };
  });
}

export function ring(text: string): number[] {
  const points = readPoints(text);
  return [...points, points[0]].flat();
}

/** The banks of a stream of this width around its centre line, as a closed ring. */
export function river(widthM: number, centreLine: string): number[] {
  const points = readPoints(centreLine);
  const bank = (side: number): Point[] =>
    points.map(([lng, lat], index) => {
      const before = points[Math.max(index - 1, 0)];
      const after = points[Math.min(index + 1, points.length - 1)];
      const squeeze = Math.cos((lat * Math.PI) / 180);
      const east = (after[0] - before[0]) * squeeze;
      const north = after[1] - before[1];
      const scale = (side * widthM) / 2 / METRES_PER_DEGREE / Math.hypot(east, north);
      return [lng + (north * scale) / squeeze, lat - east * scale];
    });
  const right = bank(1);
  return [...right, ...bank(-1).reverse(), right[0]].flat();
}
