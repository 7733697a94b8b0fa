import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { City } from '../city';
import { openCity } from '../open-city';
import type { OsmElement } from '../osm/elements';
import { buildPack } from '../pack/build-pack';
import type { SpeedSettings } from '../speeds';
import { sketchArea } from './sketch';
import { encodePbf } from './write-pbf';

/** Takes elements the whole way, through a file and a pack, to an opened Cairo. */
export async function openMap(elements: OsmElement[], speeds?: SpeedSettings): Promise<City> {
  const packDir = mkdtempSync(join(tmpdir(), 'fleet-map-'));
  try {
    const file = join(packDir, 'map.osm.pbf');
    writeFileSync(file, encodePbf(elements));
    await buildPack({ file, city: 'cairo', serviceArea: sketchArea, packDir });
    return openCity('cairo', { packDir, speeds });
  } finally {
    rmSync(packDir, { recursive: true });
  }
}
