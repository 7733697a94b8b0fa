import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import type { Polygon, Position } from 'geojson';
import { BoxIndex, boxOf, buildBoxIndex, type Box } from '../box-index';
import { Column } from '../column';
import type { Coordinates } from '../map-data';
import type { Plane, Point } from '../plane';

export type WaterArrays = {
  x: Float32Array;
  y: Float32Array;
  /** By ring: where its points start. A ring repeats its first point. */
  firstPoint: Uint32Array;
  /** By polygon: its outer ring, which its islands follow. */
  firstRing: Uint32Array;
  /** By piece of shore: the first of its two points. */
  shore: Uint32Array;
  shoreIndex: Uint8Array;
  polygonIndex: Uint8Array;
};

function closeRing(ring: Coordinates): Position[] {
  const points = Array.from({ length: ring.length / 2 }, (_, at) => [
    ring[2 * at],
    ring[2 * at + 1],
  ]);
  const [first, last] = [points[0], points[points.length - 1]];
  return first[0] === last[0] && first[1] === last[1] ? points : [...points, first];
}

/** Sorts one body's rings into outer shores and the islands within each. */
function nestRings(body: Coordinates[]): Position[][][] {
  const rings = body.map(closeRing);
  const around = rings.map((ring) =>
    rings.filter(
      (other) =>
        other !== ring &&
        booleanPointInPolygon(
          ring[0],
          { type: 'Polygon', coordinates: [other] },
          { ignoreBoundary: true },
        ),
    ),
  );
  return rings.flatMap((outer, at) => {
    const depth = around[at].length;
    const islands = rings.filter(
      (_, i) => around[i].length === depth + 1 && around[i].includes(outer),
    );
    return depth % 2 === 0 ? [[outer, ...islands]] : [];
  });
}

export function buildWater(bodies: Coordinates[][], plane: Plane): WaterArrays {
  const polygons = bodies.flatMap(nestRings);
  const rings = polygons.flat();
  const x = Float32Array.from(rings.flat(), ([lng]) => plane.x(lng));
  const y = Float32Array.from(rings.flat(), ([, lat]) => plane.y(lat));
  const offsets = (parts: unknown[][]): Uint32Array => {
    const first = new Uint32Array(parts.length + 1);
    parts.forEach((part, at) => (first[at + 1] = first[at] + part.length));
    return first;
  };
  const [firstPoint, firstRing] = [offsets(rings), offsets(polygons)];
  const pieces = new Column(Uint32Array);
  for (let ring = 0; ring < rings.length; ring++) {
    for (let at = firstPoint[ring]; at < firstPoint[ring + 1] - 1; at++) pieces.push(at);
  }
  const shore = pieces.toArray();
  const shoreIndex = buildBoxIndex(shore.length, (at) => boxOf(x, y, shore[at], shore[at] + 2));
  const polygonIndex = buildBoxIndex(polygons.length, (at) =>
    boxOf(x, y, firstPoint[firstRing[at]], firstPoint[firstRing[at] + 1]),
  );
  return { x, y, firstPoint, firstRing, shore, shoreIndex, polygonIndex };
}

/** Further north than any water in a city's data. */
const FAR_NORTH_M = 1e7;

const isLeft = (ax: number, ay: number, bx: number, by: number, x: number, y: number): boolean =>
  (bx - ax) * (y - ay) > (by - ay) * (x - ax);

export class Water {
  private readonly shores: BoxIndex;
  private readonly polygons: BoxIndex;

  constructor(private readonly arrays: WaterArrays) {
    this.shores = new BoxIndex(arrays.shoreIndex);
    this.polygons = new BoxIndex(arrays.polygonIndex);
  }

  /** Shores are only roughly drawn, so someone who seems to stand in water may still step ashore. */
  separates(from: Point, to: Point): boolean {
    const crossings = this.countCrossings(from, to);
    if (crossings !== 1) return crossings > 1;
    return this.countCrossings(from, { x: from.x, y: FAR_NORTH_M }) % 2 === 0;
  }

  polygonsIn(box: Box, toPosition: (point: Point) => Position): Polygon[] {
    const { x, y, firstPoint, firstRing } = this.arrays;
    const span = (first: Uint32Array, at: number): number[] =>
      Array.from({ length: first[at + 1] - first[at] }, (_, offset) => first[at] + offset);
    return this.polygons.search(box).map((polygon) => ({
      type: 'Polygon',
      coordinates: span(firstRing, polygon).map((ring) =>
        span(firstPoint, ring).map((at) => toPosition({ x: x[at], y: y[at] })),
      ),
    }));
  }

  private countCrossings(a: Point, b: Point): number {
    const { x, y, shore } = this.arrays;
    const box: Box = [
      Math.min(a.x, b.x),
      Math.min(a.y, b.y),
      Math.max(a.x, b.x),
      Math.max(a.y, b.y),
    ];
    return this.shores.search(box, (piece) => {
      const c = shore[piece];
      const d = c + 1;
      return (
        isLeft(a.x, a.y, b.x, b.y, x[c], y[c]) !== isLeft(a.x, a.y, b.x, b.y, x[d], y[d]) &&
        isLeft(x[c], y[c], x[d], y[d], a.x, a.y) !== isLeft(x[c], y[c], x[d], y[d], b.x, b.y)
      );
    }).length;
  }
}
