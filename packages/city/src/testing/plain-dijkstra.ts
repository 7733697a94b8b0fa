import FlatQueue from 'flatqueue';
import type { City, LatLng, TimeBand } from '../city';
import { findAnchor } from '../driving/anchors';
import { Legs, type Leg } from '../driving/legs';
import { Costs, Pace } from '../driving/pace';
import { UNREACHED } from '../driving/upward-search';
import { groupByKey } from '../groups';
import type { Terrain } from '../network/terrain';
import { shareCity } from '../open-city';
import { openSections, openTerrain } from '../pack/sections';

/** The yardstick for the hierarchy: the same roads, costs and snapping, with no shortcuts. */
export class PlainDijkstra {
  private readonly terrain: Terrain;
  private readonly legs: Legs;
  private readonly first: Uint32Array;
  private readonly arcs: Record<'head' | 'cost', Uint32Array> &
    Record<'metres' | 'seconds', Float32Array>;

  constructor(city: City, band: TimeBand) {
    const { buffer, name, speeds } = shareCity(city);
    const sections = openSections(buffer, name);
    const streets = sections.streets.arrays;
    const { firstPassage, firstArc, tail, head } = sections.driving.arrays;
    const [pace, costs] = [new Pace(streets, speeds[band]), new Costs(streets)];
    this.terrain = openTerrain(sections);
    this.legs = new Legs(this.terrain, sections.driving.arrays, pace);
    const edgeOf = new Uint32Array(tail.length);
    streets.start.forEach((_, course) =>
      edgeOf.fill(course >> 1, firstPassage[course], firstPassage[course + 1]),
    );
    const { first, items } = groupByKey(tail, firstArc.length >> 1);
    this.first = first;
    this.arcs = {
      head: items.map((passage) => head[passage]),
      cost: items.map((passage) => costs.edge(edgeOf[passage])),
      metres: Float32Array.from(items, (passage) => streets.lengthM[edgeOf[passage]]),
      seconds: Float32Array.from(items, (passage) => pace.edgeS(edgeOf[passage])),
    };
  }

  /** One row of a table. It stops as soon as every target is settled. */
  row(source: LatLng, targets: LatLng[]): Leg[] {
    const { terrain, legs, first, arcs } = this;
    const [from, ...anchors] = [source, ...targets].map((point) =>
      findAnchor(terrain, terrain.plane.project(point)),
    );
    const ends = anchors.map((anchor) => legs.arriving(anchor));
    const cost = new Int32Array(first.length).fill(UNREACHED);
    const [metres, seconds] = [new Float64Array(first.length), new Float64Array(first.length)];
    const isWanted = new Uint8Array(first.length);
    const wanted = new Set(ends.flat().map(({ node }) => node));
    for (const node of wanted) isWanted[node] = 1;
    const queue = new FlatQueue<number>();
    const reach = (node: number, total: number, distanceM: number, durationS: number): void => {
      if (total >= cost[node]) return;
      cost[node] = total;
      metres[node] = distanceM;
      seconds[node] = durationS;
      queue.push(node, total);
    };
    for (const leg of legs.leaving(from)) reach(leg.node, leg.cost, leg.distanceM, leg.durationS);
    for (let left = wanted.size; left > 0 && queue.length > 0;) {
      const reached = queue.peekValue() as number;
      const node = queue.pop() as number;
      if (reached > cost[node]) continue;
      left -= isWanted[node];
      for (let arc = first[node]; arc < first[node + 1]; arc++) {
        const total = reached + arcs.cost[arc];
        if (total >= cost[arcs.head[arc]]) continue;
        reach(
          arcs.head[arc],
          total,
          metres[node] + arcs.metres[arc],
          seconds[node] + arcs.seconds[arc],
        );
      }
    }
    return ends.map((options, target) => {
      const [best] = options
        .map((end) => ({
          cost: cost[end.node] + end.cost,
          distanceM: metres[end.node] + end.distanceM,
          durationS: seconds[end.node] + end.durationS,
        }))
        .sort((a, b) => a.cost - b.cost);
      return legs.direct(from, anchors[target], best.cost) ?? best;
    });
  }
}
