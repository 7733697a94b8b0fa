export { planByClustering } from './baseline';
export { checkPlan, type PlanCheck } from './check-plan';
export { explainLowFill, type LowFill, type LowFillReason, WANTED_FILL } from './low-fill';
export { orderStops } from './order-stops';
export { listPlacements, type Placement } from './placements';
export { type BrokenLimit, type LinePrice, priceLine } from './price-line';
export * from './problem';
export { parseProblem, PROBLEM_LIMITS, ProblemError } from './problem-file';
export { solve } from './solve';
