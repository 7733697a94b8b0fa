import { mkdir } from 'node:fs/promises';
import { basename } from 'node:path';
import type { CityInfo, CityName, LatLng } from '../city';
import { CityDataError } from '../errors';
import { buildGazetteer } from '../gazetteer';
import type { Coordinates, NamedPlace } from '../map-data';
import type { StreetArrays } from '../network/streets';
import type { Extract } from '../osm/extract-builder';
import { readExtract } from '../osm/read-extract';
import { outlines } from '../outline';
import { DRIVABLE } from '../road-map';
import { drawWideTiles } from '../tiles/drawn-tiles';
import { centres, compileMap } from './compile-map';
import { packPath, writePackFile } from './pack-file';
import { encodePack, PACK_FORMAT_VERSION } from './pack-format';
import { openTerrain, type Sections } from './sections';

export interface BuildProgress {
  step: 'reading' | 'routing' | 'naming' | 'drawing' | 'writing';
  /** Of the whole build, from 0 to 1. It never falls. */
  share: number;
}

export interface BuildOptions {
  /** An .osm.pbf extract that covers the city. */
  file: string;
  city: CityName;
  serviceArea: readonly LatLng[];
  packDir: string;
  onProgress?: (progress: BuildProgress) => void;
}

/** Where each step starts and ends on a progress bar, going by Cairo. */
const spans: Record<BuildProgress['step'], [number, number]> = {
  reading: [0, 0.15],
  routing: [0.15, 0.75],
  naming: [0.75, 0.88],
  drawing: [0.88, 0.98],
  writing: [0.98, 1],
};

function measureRoadKm({ lengthM, flags }: StreetArrays): number {
  const totalM = lengthM.reduce((sum, each, edge) => sum + (flags[edge] & DRIVABLE ? each : 0), 0);
  return Math.round(totalM / 100) / 10;
}

/** The outline's districts come first, since they have both languages, which extracts often lack. */
function chooseLabels(sketched: NamedPlace[], mapped: NamedPlace[]): NamedPlace[] {
  const areas = sketched.filter(({ kind }) => kind !== 'landmark');
  const taken = new Set(areas.map(({ name }) => name.ar));
  return [...areas, ...mapped.filter(({ name }) => !name.ar || !taken.has(name.ar))];
}

/** An extract with no coastline borrows the outline's sea: the water that reaches past every road. */
function chooseSea(city: CityName, { sea }: Extract): Coordinates[] {
  if (sea.length > 0) return sea;
  const northOf = (line: Coordinates): number =>
    Math.max(...Array.from(line).filter((_, at) => at % 2));
  const { roads, water } = outlines[city];
  const lastRoad = Math.max(...roads.map(({ line }) => northOf(line)));
  return city === 'alexandria' ? water.filter((ring) => northOf(ring) > lastRoad) : [];
}

/** Builds a city's street pack. On any failure the pack that was there stays as it was. */
export async function buildPack(options: BuildOptions): Promise<CityInfo> {
  const { file, city, serviceArea, packDir, onProgress } = options;
  const report = (step: BuildProgress['step'], share: number): void => {
    const [start, end] = spans[step];
    onProgress?.({ step, share: start + (end - start) * share });
  };
  const extract = await readExtract(file, serviceArea, (share) => report('reading', share));
  const { roadMap, names } = extract;
  const centre = centres[city];
  const sketched = outlines[city].places;

  report('routing', 0);
  const water = [...extract.water, chooseSea(city, extract)];
  const labels = chooseLabels(sketched, names.places);
  const map = compileMap({ centre, roadMap, water, labels }, (share) => report('routing', share));
  const roadKm = measureRoadKm(map.streets.arrays);
  const sourceFile = basename(file);
  if (roadKm === 0) {
    const message = `${sourceFile} has no roads in the service area of ${city}.`;
    throw new CityDataError('cityNotCovered', `${message} Use an extract that covers the city.`);
  }

  report('naming', 0);
  const gazetteer = buildGazetteer({ ...names, places: [...names.places, ...sketched] });

  report('drawing', 0);
  const builtAt = new Date().toISOString();
  const info: CityInfo = {
    city,
    source: 'streets',
    centre,
    attribution: '© OpenStreetMap contributors',
    pack: { formatVersion: PACK_FORMAT_VERSION, sourceFile, builtAt, roadKm },
  };
  const sections: Sections = { info: { arrays: {}, json: info }, ...map, gazetteer };
  sections.tiles = { arrays: drawWideTiles(openTerrain(sections)), json: null };

  report('writing', 0);
  await mkdir(packDir, { recursive: true });
  await writePackFile(packPath(packDir, city), encodePack(sections));
  report('writing', 1);
  return info;
}
