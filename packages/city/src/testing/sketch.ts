import type { LatLng } from '../city';
import type { OsmElement, Tags } from '../osm/elements';
import { centres } from '../pack/compile-map';
import { Plane } from '../plane';

const plane = new Plane(centres.cairo);

/** The position this many metres east and north of the centre of Cairo. */
export const at = (x: number, y: number): LatLng => plane.unproject(x, y);

export const sketchArea = [at(-5000, -5000), at(5000, -5000), at(5000, 5000), at(-5000, 5000)];

export interface Sketch {
  /** By letter: metres east, metres north and any tags. */
  nodes: Record<string, [number, number, Tags?]>;
  /** By the letters of their nodes. */
  ways: Record<string, Tags>;
  /** Members are written `role:name`. */
  relations?: { tags: Tags; members: string[] }[];
}

/** A small map from letters, so that a test shows its streets in plain sight. */
export function sketch({ nodes, ways, relations = [] }: Sketch): OsmElement[] {
  const names = [...Object.keys(nodes), ...Object.keys(ways)];
  const idOf = (name: string): number => names.indexOf(name) + 1;
  return [
    ...Object.entries(nodes).map(([name, [x, y, tags = {}]]): OsmElement => {
      const { lat, lng } = at(x, y);
      return { type: 'node', id: idOf(name), lat, lon: lng, tags };
    }),
    ...Object.entries(ways).map(([name, tags]): OsmElement => ({
      type: 'way',
      id: idOf(name),
      refs: [...name].map(idOf),
      tags,
    })),
    ...relations.map(({ tags, members }, index): OsmElement => ({
      type: 'relation',
      id: index + 1,
      tags,
      members: members
        .map((member) => member.split(':'))
        .map(([role, name]) => ({ role, id: idOf(name), type: name in nodes ? 'node' : 'way' })),
    })),
  ];
}
