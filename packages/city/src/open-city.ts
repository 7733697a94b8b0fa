import type { City, CityName, Names } from './city';
import { Router } from './driving/router';
import { openGazetteer } from './gazetteer';
import { outlines } from './outline';
import { compileOutline } from './pack/compile-outline';
import { packPath, readPackFile } from './pack/pack-file';
import { encodePack } from './pack/pack-format';
import { openSections, openTerrain } from './pack/sections';
import type { Point } from './plane';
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
  const tiles = lazily(() => new TileSource(terrain));
  const walker = lazily(() => {
    const describe = ({ x, y }: Point): Names => gazetteer().describe(plane.unproject(x, y));
    const Footing = terrain.isOutline ? OutlineFooting : StreetFooting;
    return new Walker(plane, new Footing(terrain, describe));
  });
  const city: City = {
    info: sections.info.json,
    geocode: (address) => gazetteer().geocode(address),
    search: (text, options) => gazetteer().search(text, options),
    describe: (point) => gazetteer().describe(point),
    route: (from, to, band) => router().route(from, to, band),
    table: (points, band) => router().table(points, band),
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

export function shareCity(city: City): CityHandle {
  const handle = handles.get(city);
  if (!handle) throw new TypeError('Only a city from openCity or adoptCity can be shared.');
  return handle;
}
