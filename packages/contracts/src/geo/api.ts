import {
  type CityName,
  type FileReply,
  IsDecimal,
  IsList,
  IsNested,
  IsText,
  type Names,
  Optional,
  endpoint,
} from '../common';
import { type LatLng, LatLngDto } from './geometry';

export interface CityView {
  city: CityName;
  /** Distances from the bundled outline are estimates. */
  source: 'outline' | 'streets';
  attribution: string | null;
  pack: { formatVersion: number; sourceFile: string; builtAt: string; roadKm: number } | null;
}

export interface PlaceView extends LatLng {
  label: Names;
  match: 'exact' | 'street' | 'area';
}

export interface RouteView {
  distanceM: number;
  durationS: number;
  path: LatLng[];
  estimated: boolean;
}

export class PlaceQuery {
  @IsText({ max: 300 }) text!: string;
  /** With `lng`, prefers places near this point. */
  @Optional() @IsDecimal({ min: -90, max: 90 }) lat?: number;
  @Optional() @IsDecimal({ min: -180, max: 180 }) lng?: number;
}

export class RouteDto {
  @IsList({ min: 2, max: 60 }) @IsNested(() => LatLngDto, { each: true }) points!: LatLngDto[];
}

export const citiesApi = {
  list: endpoint({
    method: 'GET',
    path: '/cities',
    summary: 'The cities served, and the map data loaded for each',
    access: 'public',
  }).returns<CityView[]>(),
  search: endpoint({
    method: 'GET',
    path: '/cities/:city/places',
    summary: 'Search places as they are typed',
    access: 'signedIn',
    query: PlaceQuery,
  }).returns<PlaceView[]>(),
  geocode: endpoint({
    method: 'GET',
    path: '/cities/:city/geocode',
    summary: 'Find a whole address',
    access: 'signedIn',
    query: PlaceQuery,
  }).returns<{ best: PlaceView | null; alternatives: PlaceView[] }>(),
  describe: endpoint({
    method: 'GET',
    path: '/cities/:city/describe',
    summary: 'Name the place at a point',
    access: 'signedIn',
    query: LatLngDto,
  }).returns<{ label: Names; served: boolean }>(),
  route: endpoint({
    method: 'POST',
    path: '/cities/:city/route',
    summary: 'The drive through a list of points, at this hour',
    access: 'signedIn',
    body: RouteDto,
    limit: { count: 240, perS: 60 },
  }).returns<RouteView>(),
  tile: endpoint({
    method: 'GET',
    path: '/cities/:city/tiles/:z/:x/:y',
    summary: 'A vector tile for the web maps',
    access: 'public',
    limit: { count: 30_000, perS: 60 },
  }).returns<FileReply>(),
};
