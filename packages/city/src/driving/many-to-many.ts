import type { TravelTable } from '../city';
import { Column } from '../column';
import { groupByKey } from '../groups';
import type { Anchor } from './anchors';
import type { EndLeg, Legs } from './legs';
import { UNREACHED, type UpwardSearch } from './upward-search';

/** By arc of the hierarchy. */
interface ArcTotals {
  distanceM: Float32Array;
  durationS: Float32Array;
}

/** Columns of (node, point) pairs: what it takes to get between the point and that peak. */
interface Climbs extends ArcTotals {
  /** By point: where its climbs start. */
  first: Uint32Array;
  point: Int32Array;
  node: Int32Array;
  cost: Int32Array;
}

function climbAll(search: UpwardSearch, ends: EndLeg[][], arcs: ArcTotals): Climbs {
  const [point, node, cost] = [0, 1, 2].map(() => new Column(Int32Array));
  const [distanceM, durationS] = [0, 1].map(() => new Column(Float32Array));
  const first = new Uint32Array(ends.length + 1);
  const climbOf = new Int32Array(search.cost.length);
  ends.forEach((legs, index) => {
    search.run(legs);
    for (let at = 0; at < search.peaks.length; at++) {
      const peak = search.peaks.values[at];
      const arc = search.arc[peak];
      climbOf[peak] = node.length;
      point.push(index);
      node.push(peak);
      cost.push(search.cost[peak]);
      if (arc < 0) {
        distanceM.push(legs[~arc].distanceM);
        durationS.push(legs[~arc].durationS);
      } else {
        const below = climbOf[search.parent[peak]];
        distanceM.push(distanceM.values[below] + arcs.distanceM[arc]);
        durationS.push(durationS.values[below] + arcs.durationS[arc]);
      }
    }
    first[index + 1] = node.length;
  });
  return {
    first,
    point: point.toArray(),
    node: node.toArray(),
    cost: cost.toArray(),
    distanceM: distanceM.toArray(),
    durationS: durationS.toArray(),
  };
}

/** The climbs down to every target, grouped by their peaks (Knopp and others' buckets). */
class Buckets {
  /** By target: the best way found by `meet`, and the two climbs that make it. */
  readonly cost: Int32Array;
  readonly up: Int32Array;
  readonly down: Int32Array;
  private readonly first: Uint32Array;
  private readonly climbs: Uint32Array;
  private readonly targets: Int32Array;
  private readonly costs: Int32Array;

  constructor(downs: Climbs, nodeCount: number) {
    ({ first: this.first, items: this.climbs } = groupByKey(downs.node, nodeCount));
    this.targets = new Int32Array(this.climbs.map((climb) => downs.point[climb]).buffer);
    this.costs = new Int32Array(this.climbs.map((climb) => downs.cost[climb]).buffer);
    [this.cost, this.up, this.down] = [0, 1, 2].map(() => new Int32Array(downs.first.length - 1));
  }

  meet(ups: Climbs, source: number): void {
    const { cost, up, down, first, climbs, targets, costs } = this;
    cost.fill(UNREACHED);
    for (let climb = ups.first[source]; climb < ups.first[source + 1]; climb++) {
      const peak = ups.node[climb];
      const upCost = ups.cost[climb];
      for (let at = first[peak], end = first[peak + 1]; at < end; at++) {
        const total = (upCost + costs[at]) | 0;
        const target = targets[at];
        if (total < cost[target]) {
          cost[target] = total;
          up[target] = climb;
          down[target] = climbs[at];
        }
      }
    }
  }
}

export function manyToMany(
  anchors: Anchor[],
  searches: { forward: UpwardSearch; backward: UpwardSearch },
  legs: Legs,
  arcs: ArcTotals,
): TravelTable {
  const size = anchors.length;
  const ups = climbAll(
    searches.forward,
    anchors.map((anchor) => legs.leaving(anchor)),
    arcs,
  );
  const downs = climbAll(
    searches.backward,
    anchors.map((anchor) => legs.arriving(anchor)),
    arcs,
  );
  const buckets = new Buckets(downs, searches.backward.cost.length);
  const distanceM = new Float32Array(size * size);
  const durationS = new Float32Array(size * size);
  for (let from = 0; from < size; from++) {
    buckets.meet(ups, from);
    for (let to = 0, cell = from * size; to < size; to++, cell++) {
      const direct = legs.direct(anchors[from], anchors[to], buckets.cost[to]);
      const up = buckets.up[to];
      const down = buckets.down[to];
      distanceM[cell] = direct ? direct.distanceM : ups.distanceM[up] + downs.distanceM[down];
      durationS[cell] = direct ? direct.durationS : ups.durationS[up] + downs.durationS[down];
    }
  }
  return { size, distanceM, durationS };
}
