import { type City, openCity } from '@fleet/city';
import { type CityName, type LatLng, isServed } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Settings } from '../settings/settings';

@Injectable()
export class CitiesService {
  private readonly opened = new Map<CityName, City>();

  constructor(private readonly settings: Settings) {}

  /** The city's street pack if the data folder has one, else its bundled outline. */
  get(name: CityName): City {
    const city = this.opened.get(name) ?? openCity(name, { packDir: this.settings.packDir });
    this.opened.set(name, city);
    return city;
  }

  /** Refuses a point outside the city's service area, beside the named field if there is one. */
  requireServed(name: CityName, point: LatLng, field?: string): void {
    if (isServed(point, name)) return;
    throw field
      ? ApiError.atField(field, 'outsideServiceArea')
      : new ApiError('outsideServiceArea');
  }
}
