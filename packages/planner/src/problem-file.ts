import { z } from 'zod';
import type { Problem } from './problem';

export const PROBLEM_LIMITS = {
  stops: 6000,
  riders: 20_000,
  optionsPerRider: 200,
  vehicleTypes: 32,
  seats: 200,
  /** For any distance, duration or price. */
  amount: 1e9,
} as const;

/** A problem file that cannot be used. The message starts with the faulty field. */
export class ProblemError extends Error {
  constructor(
    readonly field: string,
    fault: string,
  ) {
    super(`${field}: ${fault}`);
    this.name = 'ProblemError';
  }
}

const amount = z.number().min(0).max(PROBLEM_LIMITS.amount);

/** Counts a list before reading its items, so that an oversized one is refused at once. */
function listOf<Item extends z.ZodType>(item: Item, limit: number): z.ZodType<z.output<Item>[]> {
  const fits = (value: unknown): boolean => !Array.isArray(value) || value.length <= limit;
  return z.unknown().refine(fits, `at most ${limit} are allowed`).pipe(z.array(item));
}

const vehicleType = z.object({
  name: z.string().min(1),
  seats: z.int().min(1).max(PROBLEM_LIMITS.seats),
  fixedCost: amount,
  costPerKm: amount,
  count: z.int().min(0).optional(),
});

const walkOption = z.object({
  stop: z.int().min(1, 'must be 1 or more; stop 0 is the site'),
  walkM: amount,
});

const problemFile = z.object({
  maxRideS: amount.optional(),
  dwellS: amount,
  closedRoutes: z.boolean().optional(),
  oneLinePerStop: z.boolean().optional(),
  vehicleTypes: listOf(vehicleType, PROBLEM_LIMITS.vehicleTypes),
  stops: listOf(z.unknown(), PROBLEM_LIMITS.stops),
  stopCost: listOf(amount, PROBLEM_LIMITS.stops).optional(),
  riders: listOf(
    z.object({ options: listOf(walkOption, PROBLEM_LIMITS.optionsPerRider) }),
    PROBLEM_LIMITS.riders,
  ),
  distanceM: listOf(z.unknown(), PROBLEM_LIMITS.stops),
  durationS: listOf(z.unknown(), PROBLEM_LIMITS.stops),
});

/** Turns the parsed JSON of a problem file into a problem, or throws a `ProblemError`. */
export function parseProblem(json: unknown): Problem {
  const parsed = problemFile.safeParse(json);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw new ProblemError(z.core.toDotPath(path) || 'problem', message);
  }
  const { stops, distanceM, durationS, ...rest } = parsed.data;
  const stopCount = stops.length;
  if (stopCount === 0) throw new ProblemError('stops', 'must hold the site, as stop 0');
  if (rest.vehicleTypes.length === 0) throw new ProblemError('vehicleTypes', 'must not be empty');
  rest.vehicleTypes.forEach(({ name }, index, types) => {
    if (types.findIndex((other) => other.name === name) < index) {
      throw new ProblemError(`vehicleTypes[${index}].name`, `"${name}" is used twice`);
    }
  });
  rest.riders.forEach(({ options }, rider) => {
    const index = options.findIndex(({ stop }) => stop >= stopCount);
    if (index >= 0) {
      const field = `riders[${rider}].options[${index}].stop`;
      throw new ProblemError(field, `must be below the number of stops, ${stopCount}`);
    }
  });
  if (rest.stopCost) assertOneEach('stopCost', rest.stopCost, stopCount);
  return {
    ...rest,
    stopCount,
    distanceM: readMatrix('distanceM', distanceM, stopCount),
    durationS: readMatrix('durationS', durationS, stopCount),
  };
}

function assertOneEach(field: string, list: unknown, stopCount: number): asserts list is unknown[] {
  if (!Array.isArray(list) || list.length !== stopCount) {
    throw new ProblemError(field, `must be a list of ${stopCount}, one for each stop`);
  }
}

/** Read without the schema library, which is many times slower on millions of cells. */
function readMatrix(field: string, rows: unknown[], stopCount: number): Problem['distanceM'] {
  assertOneEach(field, rows, stopCount);
  const matrix = new Float64Array(stopCount * stopCount);
  let fitsSinglePrecision = true;
  rows.forEach((row, from) => {
    assertOneEach(`${field}[${from}]`, row, stopCount);
    for (let to = 0; to < stopCount; to++) {
      const value = row[to];
      if (typeof value !== 'number' || !(value >= 0 && value <= PROBLEM_LIMITS.amount)) {
        const fault = `must be a number from 0 to ${PROBLEM_LIMITS.amount}`;
        throw new ProblemError(`${field}[${from}][${to}]`, fault);
      }
      matrix[from * stopCount + to] = value;
      fitsSinglePrecision &&= Math.fround(value) === value;
    }
  });
  // Half the bytes means fewer cache misses in the search.
  return fitsSinglePrecision ? new Float32Array(matrix) : matrix;
}
