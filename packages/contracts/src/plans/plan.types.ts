import type { Names, ServiceDate } from '../common';
import type { LatLng } from '../geo';

export interface PlanVehicleType {
  name: string;
  seats: number;
  /** For one line for one day, both ways. */
  dayPiastres: number;
  kmPiastres: number;
  /** How many each shift may use. Null is no limit. */
  onHand: number | null;
}

export interface NamedPoint extends LatLng {
  name: string;
}

export interface PlanSettings {
  vehicleTypes: PlanVehicleType[];
  maxWalkM: number;
  maxRideMin: number;
  /** Buses reach the site this long before the shift starts. */
  arrivalMarginMin: number;
  /** Buses leave this long after the shift ends. */
  leaveMarginMin: number;
  dwellS: number;
  searchS: number;
  /** Whoever can walk to one of these boards there. */
  preferredStops: NamedPoint[];
  /** No stop is placed within `FORBIDDEN_RADIUS_M` of these. */
  forbiddenStops: NamedPoint[];
}

export interface PlanShift {
  id: string;
  name: string;
  startTime: string;
  endTime: string;
  days: number[];
  /** The hours that the same people work in the following weeks. Their lines hold for all. */
  rotatesWith: { startTime: string; endTime: string }[];
}

export interface PlanPerson {
  id: string;
  name: string;
  shiftId: string;
  home: LatLng | null;
  /** The home is only known to the street or district, so the walk is too. */
  approximate: boolean;
  /** Shared by siblings, who board at one stop. */
  household: string | null;
}

export interface PlannedStop extends LatLng {
  name: Names;
  time: string;
  riders: { id: string; walkM: number }[];
}

export interface PlannedLeg {
  distanceM: number;
  /** Driving, plus the wait at the stop that it leaves (to the site) or reaches (going home). */
  durationS: number;
  /** An encoded polyline: see `decodePath`. */
  path: string;
}

/** One direction of a line. The site is not among its stops. */
export interface PlannedRun {
  stops: PlannedStop[];
  siteTime: string;
  distanceM: number;
  /** The longest ride: between the site and the farthest stop. */
  rideS: number;
  /** In driving order, the one to or from the site included. */
  legs: PlannedLeg[];
}

export interface PlannedLine {
  /** Unique in the plan, and kept through edits. */
  number: number;
  shiftId: string;
  vehicleType: string;
  seats: number;
  riderCount: number;
  dayPiastres: number;
  toSite: PlannedRun;
  toHome: PlannedRun;
  /** Why a line under 70 % full exists. Null when it is fuller, or has been edited since. */
  lowFill: 'onlyLine' | 'noSeatsElsewhere' | 'rideTooLong' | 'couldMerge' | null;
  locked: boolean;
  /** The running line that this one continues, or became on approval. */
  lineId: string | null;
  approved: boolean;
}

export type NotPlacedReason =
  'noPin' | 'noStopInReach' | 'rideTooLong' | 'noVehicleLeft' | 'takenOff';

export interface NotPlaced {
  id: string;
  reason: NotPlacedReason;
  /** The ride limit that would take this person in. */
  neededRideMin?: number;
  /** The walk to the nearest kerb that a bus can use. */
  nearestStopM?: number;
}

export interface PlanResult {
  lines: PlannedLine[];
  unplaced: NotPlaced[];
}

/** Nearest-home clustering of the same people, with the same streets, rates and limits. */
export interface ClusteringCost {
  dayPiastres: number;
  lineCount: number;
  placed: number;
}

/** What a plan is made from, kept with it so that it can be compared and checked later. */
export interface PlanInputs {
  site: LatLng;
  shifts: PlanShift[];
  people: PlanPerson[];
  settings: PlanSettings;
  /** The first day of a week in which rotating crews work their own shift's hours. */
  rotationFrom: ServiceDate | null;
  /** Those who leave by this later date are left out, so its lines cannot start before it. */
  forDate?: ServiceDate | null;
}

export interface CostPoint {
  elapsedS: number;
  dayPiastres: number;
}
