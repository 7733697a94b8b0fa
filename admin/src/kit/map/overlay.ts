import { MAP_FONT } from '@fleet/client';
import type { LatLng } from '@fleet/contracts';
import type { Feature, FeatureCollection } from 'geojson';
import type {
  ExpressionSpecification,
  GeoJSONSource,
  LayerSpecification,
  LineLayerSpecification,
  Map as MapLibre,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { colors, mapColors } from '../../theme';
import type { MapHit, MapDot, MapRoute, MapVehicle, MapViewProps } from './types';

export const toLngLat = ({ lat, lng }: LatLng): [number, number] => [lng, lat];

const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export const routeFeatures = (routes: MapRoute[]): FeatureCollection =>
  collect(
    routes.map(({ path, ...properties }) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'LineString', coordinates: path.map(toLngLat) },
    })),
  );

/** A longer label would cover the route that it names. */
const LONGEST_LABEL = 26;

const shorten = (label: string): string =>
  label.length > LONGEST_LABEL ? `${label.slice(0, LONGEST_LABEL - 1).trimEnd()}…` : label;

export const pointFeatures = (points: (MapDot | MapVehicle)[]): FeatureCollection =>
  collect(
    points.map((point) => ({
      type: 'Feature',
      properties: { ...point, label: point.label && shorten(point.label) },
      geometry: { type: 'Point', coordinates: toLngLat(point) },
    })),
  );

const flag = (name: string): ExpressionSpecification => ['to-boolean', ['get', name]];
const colorOr = (color: string): ExpressionSpecification => ['coalesce', ['get', 'color'], color];
const FADED = 0.22;
const opacity: ExpressionSpecification = ['case', flag('dimmed'), FADED, 1];
const onTop: ExpressionSpecification = ['case', flag('dimmed'), 0, 1];
const byKind = (home: number, stop: number, site: number): ExpressionSpecification => [
  'match',
  ['get', 'kind'],
  'home',
  home,
  'stop',
  stop,
  site,
];

const routeLayer = (dashed: boolean): LineLayerSpecification => ({
  id: dashed ? 'proposed-routes' : 'routes',
  type: 'line',
  source: 'routes',
  filter: ['==', flag('dashed'), dashed],
  layout: { 'line-join': 'round', 'line-cap': dashed ? 'butt' : 'round', 'line-sort-key': onTop },
  paint: {
    'line-color': colorOr(colors.accent),
    'line-opacity': opacity,
    'line-width': 4,
    ...(dashed && { 'line-dasharray': [2, 1] }),
  },
});

const labelLayer = (source: string, offsetEm: number): SymbolLayerSpecification => ({
  id: `${source}-labels`,
  type: 'symbol',
  source,
  filter: ['all', flag('label'), ['!', flag('dimmed')]],
  layout: {
    'text-field': ['get', 'label'],
    'text-font': [MAP_FONT],
    'text-size': 12,
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': offsetEm,
  },
  paint: { 'text-color': colors.text, 'text-halo-color': mapColors.land, 'text-halo-width': 2 },
});

const layers: LayerSpecification[] = [
  routeLayer(false),
  routeLayer(true),
  {
    id: 'points',
    type: 'circle',
    source: 'points',
    layout: { 'circle-sort-key': ['+', ['*', 3, onTop], byKind(0, 1, 2)] },
    paint: {
      'circle-radius': [
        'interpolate',
        ['linear'],
        ['zoom'],
        9,
        byKind(1.5, 2.5, 6),
        15,
        byKind(4, 6, 10),
      ],
      'circle-color': [
        'match',
        ['get', 'kind'],
        'stop',
        mapColors.land,
        'site',
        colorOr(colors.primary),
        colorOr(colors.muted),
      ],
      'circle-stroke-color': [
        'match',
        ['get', 'kind'],
        'stop',
        colorOr(colors.accent),
        colors.text,
      ],
      'circle-stroke-width': byKind(0, 2.5, 3),
      'circle-opacity': opacity,
      'circle-stroke-opacity': opacity,
    },
  },
  labelLayer('points', 1),
  {
    id: 'vehicles',
    type: 'circle',
    source: 'vehicles',
    layout: { 'circle-sort-key': onTop },
    paint: {
      'circle-radius': 11,
      'circle-color': colorOr(colors.warning),
      'circle-stroke-color': mapColors.land,
      'circle-stroke-width': 2,
      'circle-opacity': opacity,
    },
  },
  {
    id: 'vehicle-headings',
    type: 'symbol',
    source: 'vehicles',
    filter: ['==', ['typeof', ['get', 'heading']], 'number'],
    layout: {
      'icon-image': 'heading',
      'icon-rotate': ['get', 'heading'],
      'icon-allow-overlap': true,
    },
  },
  labelLayer('vehicles', 1.3),
];

function drawHeadingArrow(): ImageData {
  const canvas = new OffscreenCanvas(32, 32).getContext('2d')!;
  canvas.fillStyle = mapColors.land;
  canvas.fill(new Path2D('M16 3 25 26 16 21 7 26Z'));
  return canvas.getImageData(0, 0, 32, 32);
}

/** Adds the console's own layers, empty, over the base map. */
export function addOverlay(map: MapLibre): void {
  map.addImage('heading', drawHeadingArrow(), { pixelRatio: 2 });
  for (const source of ['routes', 'points', 'vehicles', 'focus-routes', 'focus-points']) {
    map.addSource(source, { type: 'geojson', data: collect([]) });
  }
  for (const layer of layers) map.addLayer(layer);
  for (const layer of layers) {
    if (layer.type !== 'line' && layer.id !== 'points') continue;
    const source = layer.type === 'line' ? 'focus-routes' : 'focus-points';
    map.addLayer(
      { ...layer, id: `focus-${layer.id}`, source } as LayerSpecification,
      'points-labels',
    );
  }
}

export function drawFocus(map: MapLibre, focus: MapViewProps['focus']): void {
  void map.getSource<GeoJSONSource>('focus-routes')?.setData(routeFeatures(focus?.routes ?? []));
  void map.getSource<GeoJSONSource>('focus-points')?.setData(pointFeatures(focus?.points ?? []));
  const behind = focus ? FADED : opacity;
  map.setPaintProperty('routes', 'line-opacity', behind);
  map.setPaintProperty('proposed-routes', 'line-opacity', behind);
  map.setPaintProperty('points', 'circle-opacity', behind);
  map.setPaintProperty('points', 'circle-stroke-opacity', behind);
}

/** The topmost thing within a few pixels of the pointer. */
export function findHit(map: MapLibre, { x, y }: { x: number; y: number }): MapHit | null {
  const [feature] = map.queryRenderedFeatures(
    [
      [x - 4, y - 4],
      [x + 4, y + 4],
    ],
    { layers: ['vehicles', 'points', 'routes', 'proposed-routes'] },
  );
  return feature ? { layer: feature.source as MapHit['layer'], id: feature.properties.id } : null;
}
