import fc from 'fast-check';
import { crossesRay, segmentGapM } from './plane';
import { SegmentRuns } from './segment-runs';

const spot = fc.record({
  x: fc.integer({ min: 0, max: 999 }),
  y: fc.integer({ min: 0, max: 999 }),
});

it('answers as a look at every segment does', () => {
  const ring = fc.array(spot, { minLength: 3, maxLength: 70, size: 'max' });
  const property = fc.property(ring, spot, (points, probe) => {
    const segments = Float32Array.from(
      points.flatMap(({ x, y }, i) => [points.at(i - 1).x, points.at(i - 1).y, x, y]),
    );
    const runs = new SegmentRuns(segments);
    const crossings = points.filter((_, i) => crossesRay(segments, i, probe));
    expect(runs.contains(probe)).toBe(crossings.length % 2 === 1);
    const gapsM = points.map((_, i) => segmentGapM(segments, i, probe));
    expect(runs.gapM(probe, 100)).toBeCloseTo(Math.min(100, ...gapsM));
  });
  fc.assert(property, { seed: 1 });
});
