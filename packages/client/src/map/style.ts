import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

export interface MapColors {
  land: string;
  water: string;
  street: string;
  mainRoad: string;
  label: string;
}

export interface MapStyleOptions {
  /** Absolute, ending in `/api`: MapLibre fetches tiles from a worker, where no path is relative. */
  apiUrl: string;
  city: string;
  language: 'ar' | 'en';
  /** One font file that covers both Arabic and Latin. */
  fontUrl: string;
  colors: MapColors;
}

/** The `text-font` for any layer that an app adds on top of this style. */
export const MAP_FONT = 'Cairo';

const SOURCE = 'city';
const MAIN_ROADS = ['motorway', 'trunk', 'primary'];

/** Narrowest first, so that bigger roads are drawn over smaller ones. Widths are at zoom 10 and 17. */
const ROADS = [
  { id: 'paths', classes: ['service', 'footway'], minzoom: 14, widths: [0.1, 3] },
  { id: 'streets', classes: ['residential'], minzoom: 12, widths: [0.2, 7] },
  { id: 'avenues', classes: ['secondary', 'tertiary'], minzoom: 9, widths: [0.7, 11] },
  { id: 'main-roads', classes: MAIN_ROADS, minzoom: 6, widths: [1.4, 15] },
];

/** Least important first: MapLibre places the labels of later layers before those of earlier ones. */
const PLACES = [
  { kind: 'landmark', minzoom: 13.5, size: 11 },
  { kind: 'neighbourhood', minzoom: 12, size: 11 },
  { kind: 'district', minzoom: 9.5, size: 12 },
  { kind: 'town', minzoom: 6, size: 14 },
];

const hasClass = (classes: string[]): ExpressionSpecification => [
  'in',
  ['get', 'class'],
  ['literal', classes],
];

function roadLayers(colors: MapColors): LayerSpecification[] {
  return ROADS.map(({ id, classes, minzoom, widths: [far, near] }) => ({
    id,
    type: 'line',
    source: SOURCE,
    'source-layer': 'roads',
    minzoom,
    filter: hasClass(classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': classes === MAIN_ROADS ? colors.mainRoad : colors.street,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 10, far, 17, near],
    },
  }));
}

function labelLayers({ language, colors }: MapStyleOptions): SymbolLayerSpecification[] {
  const own: ExpressionSpecification = ['get', `name_${language}`];
  const other: ExpressionSpecification = ['get', language === 'ar' ? 'name_en' : 'name_ar'];
  // Many streets are named in one script only, and a name in the other script beats none.
  const name: ExpressionSpecification = ['case', ['to-boolean', own], own, ['to-string', other]];
  const text = { 'text-field': name, 'text-font': [MAP_FONT] };
  const shared = {
    type: 'symbol',
    source: SOURCE,
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
  } as const;

  return [
    ...ROADS.slice(1).map(({ id, classes, minzoom }): SymbolLayerSpecification => ({
      ...shared,
      id: `${id}-names`,
      'source-layer': 'roads',
      minzoom: Math.max(12.5, minzoom + 4),
      filter: hasClass(classes),
      layout: { ...text, 'text-size': 11, 'symbol-placement': 'line' },
    })),
    ...PLACES.map(({ kind, minzoom, size }): SymbolLayerSpecification => ({
      ...shared,
      id: `${kind}-names`,
      'source-layer': 'places',
      minzoom,
      filter: ['==', ['get', 'kind'], kind],
      layout: { ...text, 'text-size': size, 'text-padding': 12 },
    })),
  ];
}

/** The base map of both web apps. It has no `glyphs`, so MapLibre draws text from the font file. */
export function buildMapStyle(options: MapStyleOptions): StyleSpecification {
  const { apiUrl, city, fontUrl, colors } = options;
  return {
    version: 8,
    'font-faces': { [MAP_FONT]: fontUrl },
    sources: {
      [SOURCE]: {
        type: 'vector',
        tiles: [`${apiUrl}/cities/${city}/tiles/{z}/{x}/{y}`],
        minzoom: 6,
        maxzoom: 14,
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      {
        id: 'water',
        type: 'fill',
        source: SOURCE,
        'source-layer': 'water',
        paint: { 'fill-color': colors.water },
      },
      ...roadLayers(colors),
      ...labelLayers(options),
    ],
  };
}
