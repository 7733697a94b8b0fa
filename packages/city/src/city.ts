export type CityName = 'cairo' | 'alexandria';

export type TimeBand = 'night' | 'morningPeak' | 'day' | 'eveningPeak';

export interface LatLng {
  lat: number;
  lng: number;
}

/** A name in both languages. Where the map has only one, both hold it. */
export interface Names {
  ar: string;
  en: string;
}

export interface CityInfo {
  city: CityName;
  /** Distances from the bundled outline are estimates. */
  source: 'outline' | 'streets';
  centre: LatLng;
  /** The credit that a map drawn from this data has to show. */
  attribution: string | null;
  pack: { formatVersion: number; sourceFile: string; builtAt: string; roadKm: number } | null;
}

export interface Route {
  distanceM: number;
  durationS: number;
  path: LatLng[];
}

/** Square and row-major: `[from * size + to]`. */
export interface TravelTable {
  size: number;
  distanceM: Float32Array;
  durationS: Float32Array;
}

/** A kerb where a bus can pull over. Routing to its point arrives on that side of the road. */
export interface Kerb extends LatLng {
  name: Names;
}

export interface StopOptions {
  stops: Kerb[];
  /** For each home, the stops within the walk limit, nearest first. Empty if there is none. */
  byHome: { stop: number; walkM: number }[][];
}

export type MatchLevel = 'exact' | 'street' | 'area';

export interface Place extends LatLng {
  label: Names;
  match: MatchLevel;
}

export interface Geocoded {
  /** Null when nothing matches, or when several places far apart match equally well. */
  best: Place | null;
  alternatives: Place[];
}

/** Finding places by their names. */
export interface Gazetteer {
  geocode(address: string): Geocoded;
  /** Type-ahead: the last word may be unfinished. */
  search(text: string, options?: { near?: LatLng; limit?: number }): Place[];
  describe(point: LatLng): Names;
}

/** One city's map. The bundled outline and a street pack both stand behind this interface. */
export interface City extends Gazetteer {
  readonly info: CityInfo;
  /** False on the outline and far from a pack's roads, where distances are estimates. */
  hasStreetsAt(point: LatLng): boolean;
  route(from: LatLng, to: LatLng, band: TimeBand): Route;
  table(points: LatLng[], band: TimeBand): TravelTable;
  /** Metres on foot to each target, or null past the limit. */
  walk(from: LatLng, targets: LatLng[], limitM: number): (number | null)[];
  /**
   * Candidate stops for these homes, favouring those that many share. There are more than
   * `maxStops` (default 1,000) only if that many are needed to give every home one.
   */
  stopOptions(homes: LatLng[], options: { maxWalkM: number; maxStops?: number }): StopOptions;
  /** Kerbs near a point, nearest first, both sides of a divided road included. */
  kerbsNear(point: LatLng, limitM: number): (Kerb & { walkM: number })[];
  /**
   * Where a bus going the other way stops: the other side of a main road, or the other carriageway
   * of a divided one. A small street, a lone one-way street and the outline give the same point.
   */
  across(kerb: LatLng): Kerb;
  /** A Mapbox vector tile, or null where there is nothing to draw. */
  tile(z: number, x: number, y: number): Uint8Array | null;
}
