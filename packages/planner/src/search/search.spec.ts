import fc from 'fast-check';
import { anyProblem } from '../../test/problems';
import { countBits, listBits } from './bits';
import { Crossover } from './crossover';
import { copyLines, type LineCopy } from './line-copy';
import { Model } from './model';
import { Random } from './random';
import { repair } from './repair';
import { Search } from './search';

it('counts and lists the bits of any word', () =>
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(31), { size: 'max', maxLength: 32 }), (members) => {
      const word = members.reduce((bits, member) => bits | (1 << member), 0);
      expect(countBits(word)).toBe(members.length);
      expect(listBits(Int32Array.of(word))).toEqual(members.toSorted((a, b) => a - b));
    }),
    { seed: 1 },
  ));

it('keeps its riders, indexes and values equal to a recount, whichever steps it takes back', () =>
  fc.assert(
    fc.property(anyProblem({ stops: 12, riders: 70, metric: false }), fc.nat(), (problem, seed) => {
      const model = new Model(problem);
      fc.pre(model.reach.riderCount > 0);
      const search = new Search(model, seed);
      const { draft, objective } = search;
      repair(search);
      model.sketch.draw();
      search.load(copyLines(draft));
      objective.setFines(20, 0.1);
      for (let step = 0; step < 200; step++) search.step(step % 2 ? 50 : 0);

      const seated = draft.lines.flatMap((line) => listBits(line.riders));
      const waiting = listBits(draft.seating.waiting);
      expect([...seated, ...waiting].toSorted((a, b) => a - b)).toEqual([
        ...model.reach.original.keys(),
      ]);
      expect(draft.seating.waitingCount).toBe(waiting.length);
      draft.callers.count.forEach((count, stop) => {
        const start = draft.callers.start[stop];
        expect([...draft.callers.lines.slice(start, start + count).sort()]).toEqual(
          draft.lines.filter((line) => line.listStops().includes(stop)).map(({ id }) => id),
        );
      });
      for (const line of draft.lines) {
        expect(line.load).toBe(listBits(line.riders).length);
        expect(draft.faulty.has(line.id)).toBe(line.breaksLimits());
        draft.edit(line);
      }
      // A vehicle that a later step freed may suit a line better, so the fleet is held as it is.
      objective.fleetPinned = true;
      expect(objective.settle()).toBeCloseTo(0, 6);
    }),
    { seed: 1, numRuns: 60 },
  ));

describe('crossing two plans', () => {
  const line = (cost: number, ...riders: number[]): LineCopy => ({
    id: 0,
    type: 0,
    stops: [],
    riders,
    cost,
  });
  const plan = [line(100, 0, 1), line(100, 2, 3), line(100, 4, 5, 6, 7)];

  it('takes the district in which the donor is cheaper', () => {
    const donor = [line(120, 0, 1, 2, 3), line(90, 4, 5), line(90, 6, 7)];
    const costs = Array.from({ length: 20 }, (_, seed) => {
      const child = new Crossover(8, new Random(seed)).cross(plan, donor);
      return child?.seam.length === 0 && child.lines.reduce((sum, { cost }) => sum + cost, 0);
    });
    expect(costs.filter((cost) => cost === 220).length).toBeGreaterThan(10);
  });

  it('gives nothing for a copy', () => {
    expect(new Crossover(8, new Random(1)).cross(plan, [...plan])).toBeUndefined();
  });
});
