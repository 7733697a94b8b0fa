import fc from 'fast-check';
import { van } from '../test/problems';
import { parseProblem, PROBLEM_LIMITS, ProblemError } from '.';

const file = {
  dwellS: 60,
  vehicleTypes: [van],
  stops: [
    [30, 31],
    [30.1, 31.1],
  ],
  riders: [{ home: [30.1, 31.1], options: [{ stop: 1, walkM: 40 }] }],
  distanceM: [
    [0, 900],
    [1000, 0],
  ],
  durationS: [
    [0, 90.1],
    [100, 0],
  ],
};

describe('parseProblem', () => {
  it('flattens the matrices by row and loses no precision', () => {
    const problem = parseProblem(file);
    expect([...problem.distanceM]).toEqual([0, 900, 1000, 0]);
    expect([...problem.durationS]).toEqual([0, 90.1, 100, 0]);
  });

  it.each([
    ['dwellS', { dwellS: '60' }],
    ['stops', { stops: [] }],
    ['vehicleTypes', { vehicleTypes: [] }],
    ['vehicleTypes[0].seats', { vehicleTypes: [{ ...van, seats: 0 }] }],
    ['vehicleTypes[1].name', { vehicleTypes: [van, van] }],
    ['riders', { riders: new Array(PROBLEM_LIMITS.riders + 1).fill(null) }],
    ['riders[0].options[0].stop', { riders: [{ options: [{ stop: 2, walkM: 1 }] }] }],
    ['riders[0].options[0].stop', { riders: [{ options: [{ stop: 0, walkM: 1 }] }] }],
    ['distanceM', { distanceM: [[0, 1]] }],
    ['distanceM[1]', { distanceM: [[0, 1], [0]] }],
    [
      'durationS[1][0]',
      {
        durationS: [
          [0, 1],
          [null, 0],
        ],
      },
    ],
    ['stopCost', { stopCost: [1] }],
  ])('names %s', (field, change) => {
    expect(() => parseProblem({ ...file, ...change })).toThrow(`${field}: `);
  });

  it('refuses any other value in a field with a ProblemError', () => {
    const fields = fc.constantFrom('stops', 'distanceM', 'durationS', 'vehicleTypes');
    fc.assert(
      fc.property(fields, fc.jsonValue(), (field, value) => {
        fc.pre(!(field === 'stops' && Array.isArray(value) && value.length === 2));
        expect(() => parseProblem({ ...file, [field]: value })).toThrow(ProblemError);
      }),
      { seed: 1 },
    );
  });
});
