import type { Outline } from '../map-data';
import { METRES_PER_DEGREE, type DrawnRoad, type Point } from './tables';

/** A road that is drawn to end this close to another one is meant to meet it. */
const REACH_DEGREES = 250 / METRES_PER_DEGREE;

const gap = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

function along(a: Point, b: Point, share: number): Point {
  const round = (value: number): number => Math.round(value * 1e6) / 1e6;
  return [round(a[0] + (b[0] - a[0]) * share), round(a[1] + (b[1] - a[1]) * share)];
}

/** Where the segments a-b and c-d cross or touch. */
export function crossing(a: Point, b: Point, c: Point, d: Point): Point | null {
  const turn = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  if (turn === 0) return null;
  const onFirst = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / turn;
  const onSecond = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / turn;
  if (Math.min(onFirst, onSecond) < -1e-9 || Math.max(onFirst, onSecond) > 1 + 1e-9) return null;
  return along(a, b, onFirst);
}

function nearestOn(a: Point, b: Point, point: Point): Point {
  const dot = (point[0] - a[0]) * (b[0] - a[0]) + (point[1] - a[1]) * (b[1] - a[1]);
  return along(a, b, Math.min(1, Math.max(0, dot / gap(a, b) ** 2)));
}

interface Segment {
  road: DrawnRoad;
  from: Point;
  to: Point;
  junctions: Point[];
}

/** Carries a loose end on to the nearest other road, and returns the point where they meet. */
function meet(end: Point, road: DrawnRoad, segments: Segment[]): Point {
  let best: { segment: Segment; point: Point } | undefined;
  for (const segment of segments) {
    if (segment.road === road) continue;
    const point = nearestOn(segment.from, segment.to, end);
    if (gap(point, end) < (best ? gap(best.point, end) : REACH_DEGREES)) best = { segment, point };
  }
  best?.segment.junctions.push(best.point);
  return best?.point ?? end;
}

/** Gives roads a shared point wherever they cross or meet, so the tables need not list them. */
export function joinRoads(roads: DrawnRoad[]): Outline['roads'] {
  const byRoad = roads.map((road) =>
    road.points
      .slice(1)
      .map((to, i): Segment => ({ road, from: road.points[i], to, junctions: [] })),
  );
  const segments = byRoad.flat();
  segments.forEach((first, index) => {
    for (let other = index + 1; other < segments.length; other++) {
      const second = segments[other];
      const point = crossing(first.from, first.to, second.from, second.to);
      if (!point) continue;
      first.junctions.push(point);
      second.junctions.push(point);
    }
  });
  const ends = roads.map((road) =>
    [road.points[0], road.points[road.points.length - 1]].map((end) => meet(end, road, segments)),
  );
  return roads.map(({ name, roadClass, bridge }, index) => {
    const middle = byRoad[index].flatMap(({ from, to, junctions }) => [
      from,
      ...junctions.sort((a, b) => gap(from, a) - gap(from, b)),
      to,
    ]);
    const line = [ends[index][0], ...middle, ends[index][1]]
      .filter((point, i, all) => i === 0 || gap(point, all[i - 1]) > 0)
      .flat();
    return { name, roadClass, bridge, line };
  });
}
