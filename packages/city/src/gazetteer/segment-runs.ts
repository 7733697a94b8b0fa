import { crossesRay, segmentGapM, type Spot } from './plane';

const RUN_LENGTH = 16;

/** A long line with a box around each run of its segments, so that a query skips most of them. */
export class SegmentRuns {
  /** West, south, east and north for each run. */
  private readonly boxes: Float32Array;

  /** `segments` holds `x1, y1, x2, y2` for each. */
  constructor(private readonly segments: Float32Array) {
    this.boxes = new Float32Array(4 * Math.ceil(segments.length / 4 / RUN_LENGTH));
    for (let box = 0; box < this.boxes.length; box += 4) {
      let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
      for (let at = box * RUN_LENGTH; at < 4 * this.endOf(box); at += 2) {
        west = Math.min(west, segments[at]);
        east = Math.max(east, segments[at]);
        south = Math.min(south, segments[at + 1]);
        north = Math.max(north, segments[at + 1]);
      }
      this.boxes.set([west, south, east, north], box);
    }
  }

  /** By the even-odd rule, taking the segments as closed rings. */
  contains(spot: Spot): boolean {
    const { boxes, segments } = this;
    let inside = false;
    for (let box = 0; box < boxes.length; box += 4) {
      if (spot.y < boxes[box + 1] || spot.y > boxes[box + 3] || spot.x > boxes[box + 2]) continue;
      for (let i = (box / 4) * RUN_LENGTH, end = this.endOf(box); i < end; i++)
        if (crossesRay(segments, i, spot)) inside = !inside;
    }
    return inside;
  }

  /** The distance to the nearest segment, or `limitM` if none is nearer. */
  gapM(spot: Spot, limitM: number): number {
    const { boxes, segments } = this;
    let leastM = limitM;
    for (let box = 0; box < boxes.length; box += 4) {
      const east = Math.max(0, boxes[box] - spot.x, spot.x - boxes[box + 2]);
      const north = Math.max(0, boxes[box + 1] - spot.y, spot.y - boxes[box + 3]);
      if (east * east + north * north >= leastM * leastM) continue;
      for (let i = (box / 4) * RUN_LENGTH, end = this.endOf(box); i < end; i++)
        leastM = Math.min(leastM, segmentGapM(segments, i, spot));
    }
    return leastM;
  }

  private endOf(box: number): number {
    return Math.min(this.segments.length / 4, (box / 4 + 1) * RUN_LENGTH);
  }
}
