import type { Feature, MultiLineString, Position } from 'geojson';
import type { Box } from '../box-index';
import type { Names } from '../city';
import type { NamedPlace, RoadClass } from '../map-data';
import type { Terrain } from '../network/terrain';
import type { Point } from '../plane';
import { RAMP, roadClasses } from '../road-map';

const firstRoadZoom: Record<RoadClass, number> = {
  motorway: 6,
  trunk: 6,
  primary: 8,
  secondary: 10,
  tertiary: 11,
  residential: 13,
  service: 14,
  footway: 14,
};
const FIRST_RAMP_ZOOM = 12;
const FIRST_ROAD_NAME_ZOOM = 11;
const firstPlaceZoom: Record<NamedPlace['kind'], number> = {
  town: 6,
  district: 9,
  neighbourhood: 11,
  landmark: 14,
};
/** The outline has so little that it can all be shown sooner. */
const OUTLINE_HEAD_START = 2;

const nameProperties = (name?: Names): object =>
  name ? { name_ar: name.ar, name_en: name.en } : {};

function positionOf({ plane }: Terrain, { x, y }: Point): Position {
  const { lng, lat } = plane.unproject(x, y);
  return [lng, lat];
}

/** One feature for each class and name, with a road's edges joined up again. */
function roadFeatures(terrain: Terrain, box: Box, zoom: number): Feature[] {
  const { streets } = terrain;
  const { roadClass, flags, name, start } = streets.arrays;
  const isShown = roadClasses.map((each) => zoom >= firstRoadZoom[each]);
  const edges = streets.edgesIn(
    box,
    (edge) => isShown[roadClass[edge]] && (zoom >= FIRST_RAMP_ZOOM || !(flags[edge] & RAMP)),
  );
  const isNamed = zoom >= FIRST_ROAD_NAME_ZOOM;
  const groups = new Map<number, { feature: Feature<MultiLineString>; end: number }>();
  for (const edge of Uint32Array.from(edges).sort()) {
    const key = (isNamed ? name[edge] + 1 : 0) * roadClasses.length + roadClass[edge];
    let group = groups.get(key);
    if (!group) {
      const names = nameProperties(isNamed ? streets.nameOf(edge) : undefined);
      const properties = { class: roadClasses[roadClass[edge]], ...names };
      const geometry: MultiLineString = { type: 'MultiLineString', coordinates: [] };
      groups.set(key, (group = { feature: { type: 'Feature', properties, geometry }, end: -1 }));
    }
    const lines = group.feature.geometry.coordinates;
    const line = streets.trace(2 * edge).map((point) => positionOf(terrain, point));
    if (group.end === start[2 * edge]) lines[lines.length - 1].push(...line.slice(1));
    else lines.push(line);
    group.end = start[2 * edge + 1];
  }
  return [...groups.values()].map(({ feature }) => feature);
}

function placeFeatures(terrain: Terrain, box: Box, zoom: number): Feature[] {
  return terrain.labels
    .within(box)
    .filter(({ kind }) => zoom >= firstPlaceZoom[kind])
    .map((label) => ({
      type: 'Feature',
      properties: { kind: label.kind, ...nameProperties(label.name) },
      geometry: { type: 'Point', coordinates: positionOf(terrain, label) },
    }));
}

/** What each layer shows of a box at a zoom, not yet clipped or simplified. */
export function listFeatures(terrain: Terrain, box: Box, zoom: number): Record<string, Feature[]> {
  const detail = zoom + (terrain.isOutline ? OUTLINE_HEAD_START : 0);
  return {
    water: terrain.water
      .polygonsIn(box, (point) => positionOf(terrain, point))
      .map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
    roads: roadFeatures(terrain, box, detail),
    places: placeFeatures(terrain, box, detail),
  };
}
