import type { LatLng } from './city';

/** Every name that something goes by. At least one of `ar` and `en` is set. */
export interface MapName {
  ar?: string;
  en?: string;
  /** Old names, nicknames and other spellings. */
  aliases?: string[];
}

export type RoadClass =
  | 'motorway'
  | 'trunk'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'residential'
  | 'service'
  | 'footway';

/** A line or ring as `[lng, lat, lng, lat, …]`. */
export type Coordinates = ArrayLike<number>;

export interface NamedStreet {
  name: MapName;
  roadClass: RoadClass;
  line: Coordinates;
}

export interface NamedPlace extends LatLng {
  name: MapName;
  kind: 'town' | 'district' | 'neighbourhood' | 'landmark';
}

export interface Boundary {
  name: MapName;
  adminLevel: number;
  /** Outer and inner rings together, filled by the even-odd rule. */
  rings: Coordinates[];
}

/** Columns, since Cairo has over a million. `street` indexes `streetNames`, or is -1. */
export interface HouseNumbers {
  number: Uint16Array;
  lngE7: Int32Array;
  latE7: Int32Array;
  street: Int32Array;
  streetNames: string[];
}

/** What the gazetteer is built from. */
export interface NameData {
  streets: NamedStreet[];
  places: NamedPlace[];
  boundaries: Boundary[];
  houses: HouseNumbers;
}

/** A part of a pack: typed arrays are stored as they are, and `json` as text. */
export interface PackSection<Json = unknown> {
  arrays: Record<string, Uint8Array | Uint16Array | Int32Array | Uint32Array | Float32Array>;
  json: Json;
}

/** The bundled sketch of a city. Roads join wherever they share a point. */
export interface Outline {
  places: NamedPlace[];
  roads: (NamedStreet & { bridge?: boolean })[];
  /** Rivers, lakes and the sea, as rings. Nobody walks or drives across them off a road. */
  water: Coordinates[];
}
