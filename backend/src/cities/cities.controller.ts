import { type Place, timeBandAt } from '@fleet/city';
import {
  type CityName,
  type CityView,
  type FileReply,
  type PlaceView,
  type ResultOf,
  type RouteView,
  cairoMinute,
  citiesApi,
  cityNames,
  isServed,
} from '@fleet/contracts';
import { Controller, Header } from '@nestjs/common';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { type Call, Handles } from '../http/handles.decorator';
import { CitiesService } from './cities.service';

const nameIn = ({ city }: { city: string }): CityName =>
  orNotFound(cityNames.find((name) => name === city));

const toView = ({ lat, lng, label, match }: Place): PlaceView => ({ lat, lng, label, match });

@Controller()
export class CitiesController {
  constructor(
    private readonly cities: CitiesService,
    private readonly clock: Clock,
  ) {}

  @Handles(citiesApi.list)
  list(): CityView[] {
    return cityNames.map((city) => {
      const { source, attribution, pack } = this.cities.get(city).info;
      return { city, source, attribution, pack };
    });
  }

  @Handles(citiesApi.search)
  search({ params, query: { text, lat, lng } }: Call<typeof citiesApi.search>): PlaceView[] {
    const near = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
    return this.cities.get(nameIn(params)).search(text, { near }).map(toView);
  }

  @Handles(citiesApi.geocode)
  geocode({ params, query }: Call<typeof citiesApi.geocode>): ResultOf<typeof citiesApi.geocode> {
    const { best, alternatives } = this.cities.get(nameIn(params)).geocode(query.text);
    return { best: best && toView(best), alternatives: alternatives.map(toView) };
  }

  @Handles(citiesApi.describe)
  describe({
    params,
    query,
  }: Call<typeof citiesApi.describe>): ResultOf<typeof citiesApi.describe> {
    const name = nameIn(params);
    const served = isServed(query, name);
    const coordinates = `${query.lat.toFixed(5)}, ${query.lng.toFixed(5)}`;
    const label = served
      ? this.cities.get(name).describe(query)
      : { ar: coordinates, en: coordinates };
    return { label, served };
  }

  @Handles(citiesApi.route)
  route({ params, body: { points } }: Call<typeof citiesApi.route>): RouteView {
    const name = nameIn(params);
    const city = this.cities.get(name);
    for (const point of points) this.cities.requireServed(name, point);
    const band = timeBandAt(cairoMinute(this.clock.now()));
    const legs = points.slice(1).map((to, index) => city.route(points[index], to, band));
    return {
      distanceM: Math.round(legs.reduce((sum, leg) => sum + leg.distanceM, 0)),
      durationS: Math.round(legs.reduce((sum, leg) => sum + leg.durationS, 0)),
      path: legs.flatMap((leg) => leg.path),
      estimated: !points.every((point) => city.hasStreetsAt(point)),
    };
  }

  @Handles(citiesApi.tile)
  @Header('Cache-Control', 'public, max-age=3600')
  tile({ params }: Call<typeof citiesApi.tile>): FileReply {
    const [z, x, y] = [params.z, params.x, params.y].map(Number);
    const isTile = z <= 14 && [z, x, y].every((n) => Number.isInteger(n) && n >= 0);
    if (!isTile || Math.max(x, y) >= 2 ** z) throw new ApiError('notFound');
    const bytes = this.cities.get(nameIn(params)).tile(z, x, y) ?? new Uint8Array();
    return { bytes, contentType: 'application/vnd.mapbox-vector-tile' };
  }
}
