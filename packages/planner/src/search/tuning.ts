import { StopOrder } from './stop-queue';

/**
 * The search's settings. Temperatures, tolerances and late fines (for a minute) are multiples of what
 * a visit costs in the first plan, and seat fines of what a rider costs, so no currency is assumed.
 */
export const TUNING = {
  /** Whole plans are annealed for this share of the budget, and then bred. */
  foundingShare: 0.55,
  mostPlans: 24,
  /**
   * One of them takes the full steps for each visit. If a share of the budget is gone first, the fewest
   * will do, and with the longest share gone it ends in any case.
   */
  fullStepsPerVisit: 170,
  usualFounding: 0.17,
  fewestStepsPerVisit: 45,
  longestFounding: 0.75,
  foundingHeat: { temperature: 0.62, seatFine: 0.69, lateFine: 0.072, leniency: 7.5, growth: 0.14 },
  /** That growth suits a plan of this many lines. With more, each gets fewer steps in a round. */
  usualLines: 30,
  /** A line's fines fall back this much more slowly than they grow. */
  forgiveness: 0.077,
  /** Every run ends at this temperature, and with this share of a line's cost as the fine. */
  cold: 0.013,
  lastFine: 0.5,
  /** While somebody has no seat, this share of runs may not break a limit at all. */
  hardRate: 0.5,
  /** Added to any lateness, so that a few seconds of it are still worth removing. */
  lateBaseS: 30,

  /** Breeding starts again after about this many failures in a row, for each line. */
  patiencePerLine: 4,
  /** A child that costs within this of another plan is taken for its copy. */
  sameCost: 0.01,
  /** A run that is this far behind, less as it goes on, is given up once past its grace. */
  giveUp: 2.1,
  grace: 0.22,

  crossSteps: 450,
  crossHeat: { temperature: 0.06, seatFine: 1.3, lateFine: 0.32, leniency: 2.2, growth: 0.02 },
  /** How much dearer than its parent a child may typically be, and still take its place. */
  crossTolerance: 0.09,
  /** The best of this many exchanges is tried. One has at most these lines, of both plans together. */
  exchangeDraws: 4,
  mostExchanged: 24,
  exchangeNoise: 0.45,
  /** What an exchange is thought to cost for a rider it leaves out, and save for one it seats twice. */
  missingPrice: 0.9,
  doubledRefund: 0.62,
  /** How often the riders who are seated twice keep the donor's line. */
  donorWinRate: 0.33,

  /** The share of children that come of a change of vehicles, and not of two plans. */
  fleetChangeRate: 0.18,
  fleetSteps: 400,
  fleetHeat: { temperature: 0.19, seatFine: 1.2, lateFine: 0.42, leniency: 1.8, growth: 0 },
  fleetTolerance: 0.25,
  /** The share of those steps for which the new vehicles are kept, whatever they cost. */
  pinnedShare: 0.35,
  /** A new mix is tried if it costs at most this much more, and lacks at most these seats. */
  fleetSlack: 1.2,
  seatSlack: 4,

  /** How often a step works on a line that breaks a limit, and else on one that has just changed. */
  faultRate: 0.73,
  followRate: 0.25,

  /** A step removes a string of stops from this many lines, plus a share of the next, rounded down. */
  fewestStrings: 1.9,
  moreStrings: 2.15,
  longestString: 3,
  /** No further string is removed once this many riders are waiting. */
  enoughRiders: 21,
  splitStringRate: 0.3,
  alongRate: 0.35,
  tailSwapRate: 0.18,
  vehicleChangeRate: 0.02,
  lineDropRate: 0.014,

  orders: [
    StopOrder.Random,
    StopOrder.Random,
    StopOrder.BusiestFirst,
    StopOrder.FarFirst,
    StopOrder.FarFirst,
    StopOrder.FarFirst,
  ],
  /** How often a stop's first rider is any of its waiting, and not the one with the least choice. */
  anyRiderRate: 0.3,
  /** How many lines around the ruin, and from elsewhere, may take its riders. */
  nearLines: 8,
  farLines: 3,
  /** How many full lines are searched for a rider who can step over to another. */
  chainLines: 1,
  blinkRate: 0.01,
  /** The share of steps that use the exact roads, and try every stop at every position. */
  thoroughRate: 0.003,
  /** The share of steps that give up as soon as they have spent what their ruin saved. */
  thriftRate: 0.965,
  /** How much of the spread of a rider's stops is allowed for when one stands in for the rest. */
  leeway: 0.58,
} as const;
