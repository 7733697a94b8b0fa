import { timeBandAt } from '@fleet/city';
import { type CityName, type LatLng, type Names, clockToMinute } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import type { StopDraft } from './line-draft';

const dwellS = 60;

@Injectable()
export class LineRouter {
  constructor(private readonly cities: CitiesService) {}

  /** Joins the points by road, at the speeds of the hour when the bus leaves. */
  route(city: CityName, points: (LatLng & { name: Names })[], departTime: string): StopDraft[] {
    const band = timeBandAt(clockToMinute(departTime));
    let [offsetS, alongM] = [0, 0];
    return points.map(({ name, lat, lng }, index) => {
      this.cities.requireServed(city, { lat, lng });
      if (index === 0) return { name, lat, lng, offsetS, alongM, path: [] };
      const leg = this.cities.get(city).route(points[index - 1], { lat, lng }, band);
      offsetS += dwellS + leg.durationS;
      alongM += leg.distanceM;
      return { name, lat, lng, offsetS, alongM, path: leg.path };
    });
  }
}
