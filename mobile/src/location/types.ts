import type { LatLng } from '@fleet/contracts';

/** One reading of the phone's position. */
export interface Fix extends LatLng {
  /** By the phone's own clock. */
  atMs: number;
  /** Null where the phone does not know. */
  speedKmh: number | null;
  heading: number | null;
  accuracyM: number | null;
}

/** The words of the notice that Android shows for as long as the position is shared. */
export interface SharingNotice {
  title: string;
  body: string;
}

export interface Tracker {
  start(notice: SharingNotice): Promise<void>;
  stop(): Promise<void>;
}
