import type { LatLng } from '@fleet/contracts';

export interface Place extends LatLng {
  label: string;
}
