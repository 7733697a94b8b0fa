import { type CityName, type Names, cityNames } from '../common';
import { type LatLng, isInside } from './geometry';

const ring = (...corners: [number, number][]): LatLng[] =>
  corners.map(([lat, lng]) => ({ lat, lng }));

/** Greater Cairo from 6th of October to 10th of Ramadan; Alexandria from Borg El Arab to Abu Qir. */
export const serviceAreas: Record<CityName, LatLng[]> = {
  cairo: ring(
    [30.12, 30.8],
    [30.25, 31.08],
    [30.27, 31.3],
    [30.34, 31.5],
    [30.42, 31.72],
    [30.38, 31.9],
    [30.1, 31.92],
    [29.88, 31.85],
    [29.88, 31.5],
    [29.73, 31.42],
    [29.73, 31.22],
    [29.82, 31.05],
    [29.82, 30.76],
    [29.98, 30.74],
  ),
  alexandria: ring(
    [31.0, 29.42],
    [31.14, 29.7],
    [31.25, 29.86],
    [31.36, 30.06],
    [31.32, 30.16],
    [31.17, 30.12],
    [31.05, 29.98],
    [30.84, 29.86],
    [30.78, 29.6],
    [30.82, 29.45],
  ),
};

export const cityCentres: Record<CityName, LatLng> = {
  cairo: { lat: 30.0444, lng: 31.2357 },
  alexandria: { lat: 31.2001, lng: 29.9187 },
};

export const cityLabels: Record<CityName, Names> = {
  cairo: { ar: 'القاهرة', en: 'Cairo' },
  alexandria: { ar: 'الإسكندرية', en: 'Alexandria' },
};

export const isServed = (point: LatLng, city: CityName): boolean =>
  isInside(point, serviceAreas[city]);

export const findCityAt = (point: LatLng): CityName | undefined =>
  cityNames.find((city) => isServed(point, city));
