export interface VehicleType {
  name: string;
  seats: number;
  fixedCost: number;
  costPerKm: number;
  /** How many are on hand. No limit when left out. */
  count?: number;
}

export interface Rider {
  options: { stop: number; walkM: number }[];
}

/** Stop 0 is the site. Matrices are square and row-major: `[from * stopCount + to]`. */
export interface Problem {
  stopCount: number;
  distanceM: Float32Array | Float64Array;
  durationS: Float32Array | Float64Array;
  riders: Rider[];
  vehicleTypes: VehicleType[];
  dwellS: number;
  /** Driving, plus `dwellS` for each visit, from the first stop to the site. */
  maxRideS?: number;
  /** Also pay the distance from the site to the first stop. */
  closedRoutes?: boolean;
  /** No stop is visited twice. */
  oneLinePerStop?: boolean;
  /** By stop: a charge for each visit, to steer the choice of stops. Not part of a plan's cost. */
  stopCost?: ArrayLike<number>;
}

export interface Visit {
  stop: number;
  riders: number[];
}

export interface PlanLine {
  vehicleType: string;
  visits: Visit[];
  /** After re-planning: the index, in the starting plan, of the line that this one continues. */
  startLine?: number;
}

export type UnplacedReason = 'noStopInReach' | 'rideTooLong' | 'noVehicleLeft';

export interface Plan {
  cost: number;
  lines: PlanLine[];
  unplaced: { rider: number; reason: UnplacedReason }[];
}

/** Re-planning: the lines to start from, and what it costs to change them. */
export interface StartingPlan {
  lines: (PlanLine & { locked?: boolean })[];
  /** Charged for each rider who ends up on another line or at another stop. */
  moveCost: number;
}

export interface SolveOptions {
  seed: number;
  budget: { seconds: number } | { iterations: number };
  /** Searches run side by side, one on the calling thread and the rest on workers. Default 1. */
  threads?: number;
  start?: StartingPlan;
  /** Called with the first valid plan, and with better ones a few times a second. */
  onProgress?: (best: Plan, elapsedS: number) => void;
  /** Polled often; true ends the search with its best plan. */
  shouldStop?: () => boolean;
}
