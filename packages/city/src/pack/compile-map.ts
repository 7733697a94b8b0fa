import type { CityName, LatLng } from '../city';
import { buildDriving } from '../driving/build-driving';
import type { Coordinates, NamedPlace } from '../map-data';
import { buildLabels } from '../network/labels';
import { splitRoads } from '../network/split-roads';
import { Streets } from '../network/streets';
import { buildWater } from '../network/water';
import { Plane } from '../plane';
import type { RoadMap } from '../road-map';
import { markStops } from '../walking/road-spots';
import type { Sections } from './sections';

/** Tahrir Square and Raml Station. */
export const centres: Record<CityName, LatLng> = {
  cairo: { lat: 30.0444, lng: 31.2357 },
  alexandria: { lat: 31.2009, lng: 29.8994 },
};

interface MapSource {
  centre: LatLng;
  roadMap: RoadMap;
  water: Coordinates[][];
  labels: NamedPlace[];
}

/** The sections that routing, walking and tiles read. */
export function compileMap(
  { centre, roadMap, water, labels }: MapSource,
  onProgress?: (share: number) => void,
): Omit<Sections, 'info' | 'gazetteer'> {
  const plane = new Plane(centre);
  const split = splitRoads(roadMap, plane);
  const driving = buildDriving(roadMap, split, onProgress);
  markStops(new Streets(split.arrays, () => split.names));
  return {
    streets: { arrays: split.arrays, json: split.names },
    driving: { arrays: driving, json: null },
    water: { arrays: buildWater(water, plane), json: null },
    labels: buildLabels(labels, plane),
  };
}
