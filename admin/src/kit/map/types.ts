import type { CityName, LatLng } from '@fleet/contracts';

export interface MapRoute {
  id: string;
  path: LatLng[];
  color?: string;
  /** For a line that is only proposed. */
  dashed?: boolean;
  /** Fades behind the one that is selected. */
  dimmed?: boolean;
}

/** Drawn on the graphics card, so thousands are fine. */
export interface MapDot extends LatLng {
  id: string;
  /** A `home` is a small dot, a `stop` a ring, a `site` a large disc. */
  kind: 'home' | 'stop' | 'site';
  color?: string;
  label?: string;
  dimmed?: boolean;
}

/** An element on top of the map, for the few places that are being edited. */
export interface MapPin extends LatLng {
  id: string;
  /** Its accessible name. */
  title: string;
  /** One or two characters inside the pin, such as a stop's number. */
  text?: string;
  color?: string;
}

export interface MapVehicle extends LatLng {
  id: string;
  heading: number | null;
  label?: string;
  color?: string;
  dimmed?: boolean;
}

export interface MapHit {
  layer: 'routes' | 'points' | 'vehicles';
  id: string;
}

/** A layer is redrawn when its array changes, so memoise the large ones. */
export interface MapViewProps {
  city: CityName;
  /** Pixels or any CSS height. */
  height?: number | string;
  routes?: MapRoute[];
  points?: MapDot[];
  /** Drawn over faded `routes` and `points`, which need no redrawing when it changes. */
  focus?: { routes: MapRoute[]; points: MapDot[] };
  pins?: MapPin[];
  vehicles?: MapVehicle[];
  /** The camera frames these, or else all that is drawn, at first and whenever `fitKey` changes. */
  fitTo?: LatLng[];
  fitKey?: string | number;
  /** How much ground the frame takes in at the least. A street by default. */
  closest?: 'street' | 'district';
  /** Makes the pins draggable. */
  onPinMove?: (id: string, to: LatLng) => void;
  /** `hit` is what was drawn under the pointer, if anything. */
  onClick?: (at: LatLng, hit: MapHit | null) => void;
}
