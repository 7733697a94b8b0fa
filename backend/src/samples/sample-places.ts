import { type City, openCity } from '@fleet/city';
import type { CityName, LatLng, Names } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import { LineRouter } from '../lines/line-router';
import type { SampleLine } from './sample-cities';
import type { Ways } from './sample-timetables';

/** Finds the sample's places by name in the bundled outline, and puts them on the city's kerbs. */
@Injectable()
export class SamplePlaces {
  private readonly outlines: Partial<Record<CityName, City>> = {};

  constructor(
    private readonly cities: CitiesService,
    private readonly router: LineRouter,
  ) {}

  locate(city: CityName, places: string[]): (LatLng & { name: Names })[] {
    const served = this.cities.get(city);
    const outline = (this.outlines[city] ??= served.info.pack ? openCity(city) : served);
    return places.map((place) => {
      const { best } = outline.geocode(place);
      if (!best) throw new Error(`The outline of ${city} has no ${place}.`);
      const { lat, lng } = served.kerbsNear(best, 400)[0] ?? best;
      return { name: best.label, lat, lng };
    });
  }

  route(city: CityName, { stops }: SampleLine): Ways {
    const points = this.locate(city, stops);
    return {
      toSite: this.router.route(city, points, '08:00'),
      toHome: this.router.route(city, points.toReversed(), '17:00'),
    };
  }
}
