import type { LatLng } from '@fleet/contracts';
import type { ReactElement } from 'react';
import type { ColorName } from '../../theme';
import type { IconName } from '../Icon';

export interface MapRoute {
  id: string;
  path: LatLng[];
  color?: ColorName;
  /** For a proposed line, or a walk. */
  dashed?: boolean;
}

export interface MapStop extends LatLng {
  id: string;
  look?: 'plain' | 'mine' | 'passed';
  color?: ColorName;
}

export interface MapPin extends LatLng {
  id: string;
  icon: IconName;
  label: string;
  color?: ColorName;
}

export interface MapVehicle extends LatLng {
  heading?: number | null;
  /** Greyed, since the position is old. */
  stale?: boolean;
}

/** South-west and north-east corners. */
export type Bounds = [LatLng, LatLng];

/** What the phone's map and the browser's each draw; `CityMap` does the rest for both. */
export interface CanvasProps {
  /** The camera moves whenever this is a new object. */
  camera: { bounds: Bounds; padding: { top: number; bottom: number; left: number; right: number } };
  routes: MapRoute[];
  /** The height that a sheet covers, which the map's credit has to clear. */
  coveredBottom: number;
  still?: boolean;
  /** The person has started to move the map. */
  onGesture: () => void;
  onCentreChange?: (centre: LatLng) => void;
  /** `CanvasMarker`s. */
  children: (ReactElement | ReactElement[] | undefined | null)[];
}

export interface CanvasMarkerProps {
  at: LatLng;
  /** Higher is drawn on top. */
  layer: number;
  children: ReactElement;
}
