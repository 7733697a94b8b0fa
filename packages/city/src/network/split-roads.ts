import { boxOf, buildBoxIndex } from '../box-index';
import type { Names } from '../city';
import { Column } from '../column';
import { groupByKey } from '../groups';
import { inBothLanguages } from '../names';
import { lengthOf, type Plane } from '../plane';
import { roadClasses, type Road, type RoadMap } from '../road-map';
import type { StreetArrays } from './streets';

export interface SplitRoads {
  arrays: StreetArrays;
  names: Names[];
  /** By road: its first edge. A road's edges are numbered in a row. */
  firstEdge: Uint32Array;
  /** By node: its junction, or -1. */
  junctionOf: Int32Array;
}

/** Roads are cut where they end, meet or are barred. */
function findJunctions({ lngE7, roads, barriers }: RoadMap): [Int32Array, number] {
  const uses = new Uint8Array(lngE7.length);
  for (const { nodes } of roads) {
    for (let at = 0; at < nodes.length; at++) uses[nodes[at]] = uses[nodes[at]] ? 2 : 1;
    uses[nodes[0]] = uses[nodes[nodes.length - 1]] = 2;
  }
  for (const node of barriers) if (uses[node]) uses[node] = 2;

  // Numbered road by road, so that neighbours on the map tend to be neighbours in memory.
  const junctionOf = new Int32Array(lngE7.length).fill(-1);
  let count = 0;
  for (const { nodes } of roads) {
    for (let at = 0; at < nodes.length; at++) {
      if (uses[nodes[at]] === 2 && junctionOf[nodes[at]] < 0) junctionOf[nodes[at]] = count++;
    }
  }
  return [junctionOf, count];
}

function indexNames(roads: Road[]): { names: Names[]; nameByRoad: number[] } {
  const names: Names[] = [];
  const indexes = new Map<string, number>();
  const nameByRoad = roads.map((road) => {
    if (!road.name) return -1;
    const name = inBothLanguages(road.name);
    const key = `${name.ar}\n${name.en}`;
    const index = indexes.get(key) ?? names.push(name) - 1;
    indexes.set(key, index);
    return index;
  });
  return { names, nameByRoad };
}

export function splitRoads(map: RoadMap, plane: Plane): SplitRoads {
  const { roads } = map;
  const [junctionOf, junctionCount] = findJunctions(map);
  const xs = new Column(Float32Array);
  const ys = new Column(Float32Array);
  const firstPoints = new Column(Uint32Array);
  const starts = new Column(Uint32Array);
  const roadByEdge = new Column(Uint32Array);
  const firstEdge = new Uint32Array(roads.length + 1);
  const addPoint = (node: number): void => {
    xs.push(plane.x(map.lngE7[node] / 1e7));
    ys.push(plane.y(map.latE7[node] / 1e7));
  };

  roads.forEach(({ nodes }, road) => {
    for (let from = 0, to = 1; to < nodes.length; to++) {
      if (junctionOf[nodes[to]] < 0) continue;
      firstPoints.push(xs.length);
      for (let at = from; at <= to; at++) addPoint(nodes[at]);
      starts.push(junctionOf[nodes[from]]);
      starts.push(junctionOf[nodes[to]]);
      roadByEdge.push(road);
      from = to;
    }
    firstEdge[road + 1] = roadByEdge.length;
  });
  firstPoints.push(xs.length);

  const [x, y] = [xs.toArray(), ys.toArray()];
  const [firstPoint, start, roadOf] = [firstPoints, starts, roadByEdge].map((c) => c.toArray());
  const measure = (edge: number): number => {
    const scale = plane.eastScale(y[firstPoint[edge]]);
    let totalM = 0;
    for (let at = firstPoint[edge] + 1; at < firstPoint[edge + 1]; at++) {
      totalM += lengthOf((x[at] - x[at - 1]) * scale, y[at] - y[at - 1]);
    }
    return totalM;
  };
  const { names, nameByRoad } = indexNames(roads);
  const exits = groupByKey(start, junctionCount);
  const arrays: StreetArrays = {
    x,
    y,
    firstPoint,
    start,
    lengthM: Float32Array.from(roadOf, (_, edge) => measure(edge)),
    roadClass: Uint8Array.from(roadOf, (road) => roadClasses.indexOf(roads[road].roadClass)),
    flags: Uint8Array.from(roadOf, (road) => roads[road].flags),
    limitKmh: Uint8Array.from(roadOf, (road) => roads[road].limitKmh),
    name: Int32Array.from(roadOf, (road) => nameByRoad[road]),
    firstExit: exits.first,
    exits: exits.items,
    index: buildBoxIndex(roadOf.length, (e) => boxOf(x, y, firstPoint[e], firstPoint[e + 1])),
  };
  return { arrays, names, firstEdge, junctionOf };
}
