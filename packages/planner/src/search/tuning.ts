/**
 * The search's settings. Temperatures, tolerances and late fines (for a minute) are multiples of what
 * a visit costs in the first plan, and seat fines of what a rider costs, so no currency is assumed.
 */
export const TUNING = {
  /** Annealing the whole plan ends at this share of the remaining budget, or after these steps. */
  annealShare: 0.75,
  annealStepsPerVisit: 200,
  hot: 0.35,
  cold: 0.012,
  seatFine: 1,
  lateFine: 0.35,
  /** Added to any lateness, so that a few seconds of it are still worth removing. */
  lateBaseS: 30,

  trialSteps: 500,
  trialHot: 0.18,
  trialSeatFine: 1.3,
  trialLateFine: 0.45,
  /** The share of a trial for which its new vehicles are kept, whatever they cost. */
  pinnedShare: 0.4,
  /** How much dearer a trial's result may typically be and still be kept. */
  trialTolerance: 0.2,
  /** A trial that is this far behind, less as it goes on, is given up. */
  giveUp: 4,
  /** The search starts again after this many failed trials in a row, for each line. */
  patiencePerLine: 4,
  /** A new mix is tried if it costs at most this much more, and lacks at most these seats. */
  fleetSlack: 1,
  seatSlack: 4,

  /** A step removes a string of stops from each of up to this many lines. */
  mostStrings: 4,
  longestString: 5,
  splitStringRate: 0.3,
  alongRate: 0.4,
  tailSwapRate: 0.08,
  vehicleChangeRate: 0.04,
  lineDropRate: 0.03,
  stepsPerCentre: 8,

  /** How many lines around the ruin, and from elsewhere, may take its riders. */
  nearLines: 6,
  farLines: 10,
  /** How many full lines are searched for a rider who can step over to another. */
  chainLines: 10,
  blinkRate: 0.01,
  /** How much of the spread of a rider's stops is allowed for when one stands in for the rest. */
  spread: 0.55,
} as const;
