import type { CityInfo, Names } from '../city';
import type { DrivingArrays } from '../driving/build-driving';
import type { PackSection } from '../map-data';
import { Labels, type LabelSection } from '../network/labels';
import { Streets, type StreetArrays } from '../network/streets';
import type { Terrain } from '../network/terrain';
import { Water, type WaterArrays } from '../network/water';
import { Plane } from '../plane';
import type { DrawnTiles } from '../tiles/tile-source';
import { decodePack } from './pack-format';

/** What a pack holds. The outline is compiled to the same shape. */
export type Sections = {
  info: PackSection<CityInfo>;
  streets: { arrays: StreetArrays; json: Names[] };
  driving: { arrays: DrivingArrays; json: null };
  water: { arrays: WaterArrays; json: null };
  labels: LabelSection;
  gazetteer: PackSection;
  /** The outline's tiles are quick to draw, so it has none. */
  tiles?: { arrays: DrawnTiles; json: null };
};

/** The format version vouches for the shape. */
export const openSections = (buffer: SharedArrayBuffer, name: string): Sections =>
  decodePack(buffer, name) as Sections;

export function openTerrain({ info, streets, water, labels }: Sections): Terrain {
  return {
    plane: new Plane(info.json.centre),
    streets: new Streets(streets.arrays, () => streets.json),
    water: new Water(water.arrays),
    labels: new Labels(labels),
    isOutline: info.json.source === 'outline',
  };
}
