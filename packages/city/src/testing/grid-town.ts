import type { LatLng } from '../city';
import type { OsmElement, Tags } from '../osm/elements';

const BLOCK_DEG = 0.001;

function streetTags(name: string, index: number): Tags {
  if (index % 32 === 0) return { name, highway: 'trunk' };
  if (index % 8 === 0) return { name, highway: 'secondary' };
  return { name, highway: 'residential', oneway: ['no', 'yes', 'no', '-1'][index % 4] };
}

/** A town of `side` streets each way, north-east of `corner`, with main roads and one-ways. */
export function gridTown(corner: LatLng, side: number): OsmElement[] {
  const indexes = Array.from({ length: side }, (_, index) => index);
  const idAt = (row: number, column: number): number => row * side + column + 1;
  // Junctions are nudged, since on a perfect grid every route has many equals.
  const nudge = (seed: number): number => ((Math.sin(seed) * 1e4) % 1) * 0.15;
  const nodes = indexes.flatMap((row) =>
    indexes.map((column): OsmElement => {
      const id = idAt(row, column);
      const lat = corner.lat + (row + nudge(id)) * BLOCK_DEG;
      const lon = corner.lng + (column + nudge(-3 * id)) * BLOCK_DEG;
      return { type: 'node', id, lat, lon, tags: {} };
    }),
  );
  const ways = indexes.flatMap((index): OsmElement[] => [
    {
      type: 'way',
      id: 2 * index + 1,
      refs: indexes.map((column) => idAt(index, column)),
      tags: streetTags(`Street ${index}`, index),
    },
    {
      type: 'way',
      id: 2 * index + 2,
      refs: indexes.map((row) => idAt(row, index)),
      tags: streetTags(`Avenue ${index}`, index),
    },
  ]);
  return [...nodes, ...ways];
}
