import type { NodeStore } from './node-store';

const isClosed = (chain: number[]): boolean => chain[0] === chain[chain.length - 1];

/**
 * Joins a relation's ways into rings. Where clipping has removed a stretch, a loose end is joined
 * to the nearest other one, which closes a river across its cut.
 */
export function joinRings(ways: number[][], nodes: NodeStore): number[][] {
  const gap = (a: number, b: number): number =>
    Math.hypot(nodes.lng(a) - nodes.lng(b), nodes.lat(a) - nodes.lat(b));
  const rings = ways.filter(isClosed);
  const loose = ways.filter((way) => !isClosed(way));
  for (let ring = loose.pop(); ring; ring = loose.pop()) {
    while (!isClosed(ring)) {
      const end: number = ring[ring.length - 1];
      let best = { index: -1, gap: ring.length > 2 ? gap(end, ring[0]) : Infinity, flip: false };
      for (const [index, way] of loose.entries()) {
        for (const flip of [false, true]) {
          const distance = gap(end, way[flip ? way.length - 1 : 0]);
          if (distance < best.gap) best = { index, gap: distance, flip };
        }
      }
      const next: number[] = best.index < 0 ? [ring[0]] : loose.splice(best.index, 1)[0];
      const ordered: number[] = best.flip ? next.toReversed() : next;
      ring = ring.concat(ordered[0] === end ? ordered.slice(1) : ordered);
    }
    rings.push(ring);
  }
  return rings.filter((ring) => ring.length > 3);
}

/**
 * The sea as rings: the longest stretch of coast closed along `north`, then the islands. The sea
 * lies north of both cities. Coastline ways all run one way round, so they join head to tail.
 */
export function seaRings(coastline: number[][], nodes: NodeStore, north: number): number[][] {
  const byStart = new Map(coastline.map((way) => [way[0], way]));
  const ends = new Set(coastline.map((way) => way[way.length - 1]));
  const heads = [...coastline.filter((way) => !ends.has(way[0])), ...coastline];
  const chains = heads.map(([start]) => {
    const chain = [start];
    for (let way = byStart.get(start); way; way = byStart.get(way[way.length - 1])) {
      byStart.delete(way[0]);
      chain.push(...way.slice(1));
    }
    return chain;
  });
  const [coast] = chains.filter((chain) => !isClosed(chain)).sort((a, b) => b.length - a.length);
  if (!coast) return [];
  const shore = nodes.coordinates(coast);
  const islands = chains.filter((chain) => chain.length > 3 && isClosed(chain));
  return [
    [...shore, shore[shore.length - 2], north, shore[0], north, shore[0], shore[1]],
    ...islands.map((island) => nodes.coordinates(island)),
  ];
}
