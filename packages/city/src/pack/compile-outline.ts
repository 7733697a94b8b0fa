import type { CityInfo, CityName } from '../city';
import { buildGazetteer } from '../gazetteer';
import type { Outline } from '../map-data';
import { NameCollector } from '../osm/name-collector';
import { DRIVABLE, STOPPABLE, WALKABLE, type Road, type RoadMap } from '../road-map';
import { centres, compileMap } from './compile-map';
import type { Sections } from './sections';

function toRoadMap(outline: Outline): RoadMap {
  const lngE7: number[] = [];
  const latE7: number[] = [];
  const nodeByPoint = new Map<string, number>();
  const nodeAt = (lng: number, lat: number): number => {
    const known = nodeByPoint.get(`${lng},${lat}`);
    if (known !== undefined) return known;
    nodeByPoint.set(`${lng},${lat}`, lngE7.length);
    latE7.push(Math.round(lat * 1e7));
    return lngE7.push(Math.round(lng * 1e7)) - 1;
  };
  const roads = outline.roads.map(({ name, roadClass, line, bridge }): Road => {
    const nodes = Array.from({ length: line.length / 2 }, (_, at) =>
      nodeAt(line[2 * at], line[2 * at + 1]),
    );
    const kerb = bridge || roadClass === 'motorway' ? 0 : WALKABLE | STOPPABLE;
    return { name, roadClass, nodes, flags: DRIVABLE | kerb, limitKmh: 0 };
  });
  const positions = { lngE7: Int32Array.from(lngE7), latE7: Int32Array.from(latE7) };
  return { ...positions, roads, restrictions: [], barriers: [] };
}

export function compileOutline(city: CityName, outline: Outline): Sections {
  const { roads, places, water } = outline;
  const centre = centres[city];
  const info: CityInfo = { city, source: 'outline', centre, attribution: null, pack: null };
  return {
    info: { arrays: {}, json: info },
    ...compileMap({ centre, roadMap: toRoadMap(outline), water: [water], labels: places }),
    gazetteer: buildGazetteer({ ...new NameCollector().finish(), streets: roads, places }),
  };
}
