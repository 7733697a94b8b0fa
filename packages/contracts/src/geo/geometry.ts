import { IsDecimal, IsText } from '../common';

export interface LatLng {
  lat: number;
  lng: number;
}

export class LatLngDto implements LatLng {
  @IsDecimal({ min: -90, max: 90 }) lat!: number;
  @IsDecimal({ min: -180, max: 180 }) lng!: number;
}

export class LabelledPointDto extends LatLngDto {
  @IsText({ max: 200 }) label!: string;
}

const earthRadiusM = 6_371_008.8;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** As the crow flies. */
export function straightM(a: LatLng, b: LatLng): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * earthRadiusM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Degrees clockwise from north, for points within one city. */
export function headingOf(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * Math.cos(radians(from.lat));
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

export function isInside({ lat, lng }: LatLng, ring: LatLng[]): boolean {
  let inside = false;
  ring.forEach((a, index) => {
    const b = ring[(index + 1) % ring.length];
    const spans = a.lat > lat !== b.lat > lat;
    if (spans && lng < a.lng + ((lat - a.lat) / (b.lat - a.lat)) * (b.lng - a.lng))
      inside = !inside;
  });
  return inside;
}
