import type { MapName, RoadClass } from './map-data';

/** From the largest to the smallest. A pack stores a class as its place in this list. */
export const roadClasses = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'residential',
  'service',
  'footway',
] as const satisfies RoadClass[];

/** Bits that say what a road allows. */
export const FORWARD = 1;
export const BACKWARD = 2;
export const WALKABLE = 4;
/** A bus may pull over here. */
export const STOPPABLE = 8;
export const RAMP = 16;
/** Open only to traffic that has business on it, so routes avoid passing through. */
export const LOCAL_ONLY = 32;
/** The small street that stands for its block when stops are chosen. */
export const FAVOURED = 64;
export const DRIVABLE = FORWARD | BACKWARD;

export interface RoadRules {
  roadClass: RoadClass;
  flags: number;
  /** Zero where no limit is mapped. */
  limitKmh: number;
}

export interface Road extends RoadRules {
  name: MapName | null;
  /** Indexes into the map's nodes. Roads join wherever they share one. */
  nodes: ArrayLike<number>;
}

/** `roads` indexes the map's roads: the one driven in on, any passed along, the one left by. */
export interface TurnRestriction {
  kind: 'no' | 'only';
  roads: number[];
  /** The junction, where there are just two roads. */
  viaNode?: number;
}

/** What routing is compiled from, whether it came from OpenStreetMap or from the outline. */
export interface RoadMap {
  lngE7: Int32Array;
  latE7: Int32Array;
  roads: Road[];
  restrictions: TurnRestriction[];
  /** Nodes that no vehicle can pass. */
  barriers: number[];
}
