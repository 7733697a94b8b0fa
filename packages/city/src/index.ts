export * from './city';
export { MAX_TABLE_POINTS } from './driving/router';
export { CityDataError, type CityDataProblem } from './errors';
export type { RoadClass } from './map-data';
export {
  adoptCity,
  listUnmappedAreas,
  openCity,
  shareCity,
  type CityHandle,
  type OpenOptions,
} from './open-city';
export { buildPack, type BuildOptions, type BuildProgress } from './pack/build-pack';
export { PACK_FORMAT_VERSION } from './pack/pack-format';
export { defaultSpeeds, timeBandAt, type Speeds, type SpeedSettings } from './speeds';
export { tileAt } from './tiles/drawn-tiles';
export { tileZooms } from './tiles/tile-source';
export { MAX_WALK_M } from './walking/walker';
