import { type City, tileAt, tileZooms } from '@fleet/city';
import { type CityName, type LatLng, cityNames, isServed, serviceAreas } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Settings } from '../settings/settings';
import { openConfiguredCity } from './open-city';

/** A pack's indexes are set up on first use, which should not be somebody's request. */
function warmUp(city: City): void {
  const { centre } = city.info;
  city.search(city.describe(centre).ar);
  // A corner of the service area has no streets, so this also sets up the outline that stands in there.
  for (const to of [centre, serviceAreas[city.info.city][0]]) city.route(centre, to, 'day');
  city.tile(tileZooms.max, ...tileAt(centre, tileZooms.max));
}

@Injectable()
export class CitiesService {
  private readonly opened: Record<CityName, City>;

  /** Opened at boot, so that a damaged pack or a wrong speed stops the start and not a request. */
  constructor(settings: Settings) {
    const cities = cityNames.map((name) => [name, openConfiguredCity(name, settings)]);
    this.opened = Object.fromEntries(cities);
    for (const city of Object.values(this.opened)) if (city.info.pack) warmUp(city);
  }

  get(name: CityName): City {
    return this.opened[name];
  }

  /** Refuses a point outside the city's service area, beside the named field if there is one. */
  requireServed(name: CityName, point: LatLng, field?: string): void {
    if (isServed(point, name)) return;
    throw field
      ? ApiError.atField(field, 'outsideServiceArea')
      : new ApiError('outsideServiceArea');
  }
}
