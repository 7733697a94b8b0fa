import type { LatLng } from './city';

/** Metres east and north of the city's centre. */
export interface Point {
  x: number;
  y: number;
}

const METRES_A_DEGREE = 111_195;
const RADIANS_A_DEGREE = Math.PI / 180;

export const lengthOf = (dx: number, dy: number): number => Math.sqrt(dx * dx + dy * dy);

export const straightM = (a: Point, b: Point): number => lengthOf(a.x - b.x, a.y - b.y);

/** A flat stand-in for the city's patch of the globe, true to within half a percent. */
export class Plane {
  private readonly metresALng: number;

  constructor(readonly centre: LatLng) {
    this.metresALng = METRES_A_DEGREE * Math.cos(centre.lat * RADIANS_A_DEGREE);
  }

  x(lng: number): number {
    return (lng - this.centre.lng) * this.metresALng;
  }

  y(lat: number): number {
    return (lat - this.centre.lat) * METRES_A_DEGREE;
  }

  project({ lat, lng }: LatLng): Point {
    if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
      throw new RangeError(`${lat}, ${lng} is not a position.`);
    }
    return { x: this.x(lng), y: this.y(lat) };
  }

  /** Rounded to about a centimetre, which keeps paths short as JSON. */
  unproject(x: number, y: number): LatLng {
    return {
      lat: Math.round((this.centre.lat + y / METRES_A_DEGREE) * 1e7) / 1e7,
      lng: Math.round((this.centre.lng + x / this.metresALng) * 1e7) / 1e7,
    };
  }

  /** What a metre of `x` measures on the ground this far north. */
  eastScale(y: number): number {
    const lat = this.centre.lat + y / METRES_A_DEGREE;
    return (METRES_A_DEGREE * Math.cos(lat * RADIANS_A_DEGREE)) / this.metresALng;
  }
}
