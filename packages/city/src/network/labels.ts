import { BoxIndex, buildBoxIndex, type Box } from '../box-index';
import type { Names } from '../city';
import type { NamedPlace } from '../map-data';
import { inBothLanguages } from '../names';
import type { Plane, Point } from '../plane';

/** A named place as maps and stop names show it. */
export interface Label extends Point {
  name: Names;
  kind: NamedPlace['kind'];
}

export type LabelSection = { arrays: { index: Uint8Array }; json: Label[] };

export function buildLabels(places: NamedPlace[], plane: Plane): LabelSection {
  const json = places.map(({ name, kind, lat, lng }) => ({
    name: inBothLanguages(name),
    kind,
    x: Math.round(plane.x(lng)),
    y: Math.round(plane.y(lat)),
  }));
  const index = buildBoxIndex(json.length, (at) => [
    json[at].x,
    json[at].y,
    json[at].x,
    json[at].y,
  ]);
  return { arrays: { index }, json };
}

export class Labels {
  private readonly index: BoxIndex;

  constructor(private readonly section: LabelSection) {
    this.index = new BoxIndex(section.arrays.index);
  }

  within(box: Box): Label[] {
    return this.index.search(box).map((label) => this.section.json[label]);
  }
}
