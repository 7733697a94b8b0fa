import { type Fix, inTimeOrder, pointsOf } from './position-filter';
import { type Progress, type Run, type Visit, advance, notUnderWay } from './progress';

/** All that has to be kept between one trip's fixes. */
export interface Tracker {
  /** The latest fixes, doubtful ones included: those after them may yet bear them out. */
  recent: Fix[];
  /** What the marker shows. It never goes back in time. */
  point: Fix | null;
  progress: Progress;
}

export const newTracker: Tracker = { recent: [], point: null, progress: notUnderWay };

const fixesKept = 6;

export interface TrackerStep {
  tracker: Tracker;
  /** The points that moved the marker, oldest first. */
  points: Fix[];
  visits: Visit[];
}

/** Takes fixes in any order. Those older than the marker leave it where it is. */
export function track(run: Run, before: Tracker, fixes: Fix[]): TrackerStep {
  const known = inTimeOrder([...before.recent, ...fixes]);
  const points = pointsOf(known).filter(({ atMs }) => atMs > (before.point?.atMs ?? 0));
  let { progress } = before;
  const visits = points.flatMap((point) => {
    const step = advance(run, progress, point);
    progress = step.progress;
    return step.visits;
  });
  const point = points.at(-1) ?? before.point;
  return { tracker: { recent: known.slice(-fixesKept), point, progress }, points, visits };
}
