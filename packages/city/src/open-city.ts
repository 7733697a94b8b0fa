import type { City, CityName, LatLng, Names } from './city';
import { withOutlineBeyond } from './driving/beyond-pack';
import { Router } from './driving/router';
import { openGazetteer } from './gazetteer';
import { inBothLanguages } from './names';
import { outlines } from './outline';
import { compileOutline } from './pack/compile-outline';
import { packPath, readPackFile } from './pack/pack-file';
import { encodePack } from './pack/pack-format';
import { openSections, openTerrain } from './pack/sections';
import type { Point } from './plane';
import { DRIVABLE } from './road-map';
import { resolveSpeeds, type Speeds, type SpeedSettings } from './speeds';
import { TileSource } from './tiles/tile-source';
import { OutlineFooting } from './walking/outline-footing';
import { StreetFooting } from './walking/street-footing';
import { Walker } from './walking/walker';

export interface OpenOptions {
  /** Where `buildPack` put its packs. Without a pack for the city, the outline is used. */
  packDir?: string;
  speeds?: SpeedSettings;
}

/** An opened city in a form that can be posted to a worker thread. The map is not copied. */
export interface CityHandle {
  name: string;
  buffer: SharedArrayBuffer;
  speeds: Speeds;
}

/** A point further than this from every road of a pack is outside what its extract covered. */
const PACK_REACH_M = 2000;

const handles = new WeakMap<City, CityHandle>();

function lazily<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

/** Each part is set up on first use, so a thread pays only for what it needs. */
export function adoptCity(handle: CityHandle): City {
  const sections = openSections(handle.buffer, handle.name);
  const terrain = openTerrain(sections);
  const { plane } = terrain;
  const gazetteer = lazily(() => openGazetteer(sections.gazetteer));
  const router = lazily(() => new Router(terrain, sections.driving.arrays, handle.speeds));
  const tiles = lazily(() => new TileSource(terrain, sections.tiles?.arrays));
  const walker = lazily(() => {
    const describe = ({ x, y }: Point): Names => gazetteer().describe(plane.unproject(x, y));
    const Footing = terrain.isOutline ? OutlineFooting : StreetFooting;
    return new Walker(plane, new Footing(terrain, describe));
  });
  const hasStreetsAt = (point: LatLng): boolean =>
    !terrain.isOutline &&
    terrain.streets.snap(plane.project(point), DRIVABLE, PACK_REACH_M) !== undefined;
  const outline = terrain.isOutline
    ? router
    : lazily(() => openCity(sections.info.json.city, { speeds: handle.speeds }));
  const city: City = {
    info: sections.info.json,
    geocode: (address) => gazetteer().geocode(address),
    search: (text, options) => gazetteer().search(text, options),
    describe: (point) => gazetteer().describe(point),
    hasStreetsAt,
    ...withOutlineBeyond(router, outline, hasStreetsAt),
    walk: (from, targets, limitM) => walker().walk(from, targets, limitM),
    stopOptions: (homes, { maxWalkM, maxStops }) => walker().stopOptions(homes, maxWalkM, maxStops),
    kerbsNear: (point, limitM) => walker().kerbsNear(point, limitM),
    across: (kerb) => walker().across(kerb),
    tile: (z, x, y) => tiles().tile(z, x, y),
  };
  handles.set(city, handle);
  return city;
}

/** A pack that cannot be read is an error: falling back would quietly turn facts into estimates. */
export function openCity(city: CityName, { packDir, speeds }: OpenOptions = {}): City {
  const path = packDir === undefined ? null : packPath(packDir, city);
  const buffer = (path && readPackFile(path)) || encodePack(compileOutline(city, outlines[city]));
  return adoptCity({ name: path ?? city, buffer, speeds: resolveSpeeds(speeds) });
}

/** The towns and districts that a city's pack does not reach. */
export function listUnmappedAreas(city: City): Names[] {
  return outlines[city.info.city].places
    .filter((place) => place.kind !== 'landmark' && !city.hasStreetsAt(place))
    .map(({ name }) => inBothLanguages(name));
}

export function shareCity(city: City): CityHandle {
  const handle = handles.get(city);
  if (!handle) throw new TypeError('Only a city from openCity or adoptCity can be shared.');
  return handle;
}
