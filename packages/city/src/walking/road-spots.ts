import type { StreetArrays, Streets } from '../network/streets';
import { FAVOURED, STOPPABLE, WALKABLE } from '../road-map';

const SPACING_M = 150;
const MAX_SPOTS_AN_EDGE = 256;
/** A bus needs this much room between two junctions. */
const SHORTEST_EDGE_M = 14;

/** Spots are spread evenly along an edge. A spot's number holds its edge, its place and its side. */
export const countSpots = (lengthM: number): number =>
  Math.min(MAX_SPOTS_AN_EDGE, Math.ceil(lengthM / SPACING_M));
export const spotOn = (edge: number, place: number, side: number): number =>
  (edge * MAX_SPOTS_AN_EDGE + place) * 2 + side;
export const edgeOfSpot = (spot: number): number => Math.floor(spot / (2 * MAX_SPOTS_AN_EDGE));
export const shareOfSpot = (spot: number, { lengthM }: StreetArrays): number =>
  ((Math.floor(spot / 2) % MAX_SPOTS_AN_EDGE) + 0.5) / countSpots(lengthM[edgeOfSpot(spot)]);

/** Paths that lead to no stop, such as a park's own, would strand a home that snapped to them. */
function closeDeadEnds({ flags, start, firstExit, exits }: StreetArrays): void {
  const leadsToStop = new Uint8Array(firstExit.length - 1);
  const stack = Array.from(start.filter((_, course) => flags[course >> 1] & STOPPABLE));
  for (let junction = stack.pop(); junction !== undefined; junction = stack.pop()) {
    if (leadsToStop[junction]) continue;
    leadsToStop[junction] = 1;
    for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++) {
      if (flags[exits[at] >> 1] & WALKABLE) stack.push(start[exits[at] ^ 1]);
    }
  }
  flags.forEach(
    (bits, edge) => (flags[edge] = leadsToStop[start[2 * edge]] ? bits : bits & ~WALKABLE),
  );
}

/** Settles, in the edges' flags, where stops may be and which streets are tried first. */
export function markStops(streets: Streets): void {
  const { flags, lengthM, roadClass } = streets.arrays;
  const bestByBlock = new Map<number, number>();
  for (let edge = 0; edge < flags.length; edge++) {
    if (lengthM[edge] < SHORTEST_EDGE_M) flags[edge] &= ~STOPPABLE;
    if (!(flags[edge] & STOPPABLE)) continue;
    if (streets.isMain(edge)) {
      flags[edge] |= FAVOURED;
      continue;
    }
    const { x, y } = streets.poseAt(edge, 0.5);
    const block = Math.floor(x / SPACING_M) * 2 ** 14 + Math.floor(y / SPACING_M);
    const rival = bestByBlock.get(block);
    const isBetter =
      rival === undefined ||
      (roadClass[rival] - roadClass[edge] || lengthM[edge] - lengthM[rival]) > 0;
    if (isBetter) bestByBlock.set(block, edge);
  }
  for (const edge of bestByBlock.values()) flags[edge] |= FAVOURED;
  closeDeadEnds(streets.arrays);
}
