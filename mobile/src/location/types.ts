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
  /** From Android 13 the notice is hidden unless alerts are allowed. Sharing works either way. */
  askToShowNotice(): Promise<void>;
  start(notice: SharingNotice): Promise<void>;
  stop(): Promise<void>;
}
