/**
 * The search's settings. Temperatures, tolerances and late fines (for a minute) are multiples of what
 * a visit costs in the first plan, and seat fines of what a rider costs, so no currency is assumed.
 */
export const TUNING = {
  /** Annealing the whole plan ends at this share of the remaining budget, or after these steps. */
  annealShare: 0.75,
  annealStepsPerVisit: 180,
  hot: 0.4,
  cold: 0.025,
  seatFine: 0.8,
  lateFine: 0.28,
  /** Added to any lateness, so that a few seconds of it are still worth removing. */
  lateBaseS: 30,

  trialSteps: 400,
  trialHot: 0.28,
  trialSeatFine: 1.2,
  trialLateFine: 0.42,
  /** The share of a trial for which its new vehicles are kept, whatever they cost. */
  pinnedShare: 0.35,
  /** How much dearer a trial's result may typically be and still be kept. */
  trialTolerance: 0.25,
  /** A trial that is this far behind, less as it goes on, is given up. */
  giveUp: 2.2,
  /** The search starts again after this many failed trials in a row, for each line. */
  patiencePerLine: 5,
  /** A new mix is tried if it costs at most this much more, and lacks at most these seats. */
  fleetSlack: 1.2,
  seatSlack: 4,

  /** How often a step works on a line that breaks a limit, and else on one that has just changed. */
  faultRate: 0.6,
  followRate: 0.5,

  /** A step removes a string of stops from each of up to this many lines. */
  mostStrings: 4,
  longestString: 4,
  /** No further string is removed once this many riders are waiting. */
  enoughRiders: 25,
  splitStringRate: 0.3,
  alongRate: 0.5,
  tailSwapRate: 0.13,
  vehicleChangeRate: 0.04,
  lineDropRate: 0.03,

  /** How many lines around the ruin, and from elsewhere, may take its riders. */
  nearLines: 6,
  farLines: 16,
  /** How many full lines are searched for a rider who can step over to another. */
  chainLines: 3,
  blinkRate: 0.01,
  /** The share of steps that use the exact matrices, and try every stop at every position. */
  thoroughRate: 0.01,
  /** The share of steps that give up as soon as they have spent what their ruin saved. */
  thriftRate: 0.9,
  /** How much of the spread of a rider's stops is allowed for when one stands in for the rest. */
  spread: 0.55,
} as const;
